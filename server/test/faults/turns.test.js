import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { PHOTO_LIMITS } from "@osr/domain/photos";
import fc from "fast-check";
import { sql } from "kysely";
import sharp from "sharp";
import { createBatches } from "../../src/batches.js";
import { createLine } from "../../src/http/line.js";
import { HOUR } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { onPostgres, startServer } from "../support/server.js";
import { childrenOf } from "../support/usage.js";

const server = await startServer(null, { at: "2026-03-02T20:00:00Z", logger: false });
test.after(server.close);
const plant = await createPlant(server);
const { employee, colleague, supervisor } = plant;
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });
const PICTURE = await plain(40, 30).jpeg().toBuffer();
const photoPath = (report) => `/reports/${report.id}/photos/${randomUUID()}`;

test("a line keeps its limits and serves everyone who stays", async () => {
  const arrival = fc.record({
    key: fc.nat(3),
    weight: fc.nat({ max: 5 }).map((n) => n + 1),
    givesUp: fc.boolean(),
  });
  async function holds(arrivals) {
    const line = createLine({ each: 2, capacity: 8 });
    const inside = new Set();
    const places = arrivals.map((given) => ({ ...given }));
    for (const place of places) {
      place.leave = line.join(place.key, place.weight, () => {
        place.served = true;
        const all = [...inside.add(place)];
        assert.ok(all.filter(({ key }) => key === place.key).length <= 2);
        assert.ok(all.reduce((sum, { weight }) => sum + weight, 0) <= 8);
      });
    }
    for (const place of places) if (place.givesUp && !place.served) place.leave();
    await nextTurn();
    for (const place of inside) {
      inside.delete(place);
      place.leave();
      await nextTurn();
    }
    assert.ok(places.every(({ served, givesUp }) => served || givesUp));
  }
  await fc.assert(fc.asyncProperty(fc.array(arrival, { maxLength: 30 }), holds), { seed: 3 });
});

test("one person's fifty places do not stand in front of another's one", async () => {
  const line = createLine({ each: 1, capacity: 1 });
  const served = [];
  const join = (key) => line.join(key, 1, () => served.push(key));
  const [leaveFirst] = [...Array(50).fill("many"), "one"].map(join);
  leaveFirst();
  await nextTurn();
  assert.deepEqual(served, ["many", "one"]);
});

test("a report that the database refuses fails alone", async () => {
  await plant.report(employee, { text: "Only once" });
  await sql`create unique index once on reports (summary) where summary = 'Only once'`.execute(
    server.ctx.db,
  );
  const people = [employee, colleague, supervisor, plant.manager];
  const texts = Array.from({ length: 16 }, (_, at) => (at % 7 === 3 ? "Only once" : `Leak ${at}`));
  const replies = await Promise.all(
    texts.map((text, at) => people[at % 4].send("POST", "/reports", plant.submission({ text }))),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    texts.map((text) => (text === "Only once" ? 500 : 201)),
  );
  assert.equal((await plant.manager.get("/reports/counts")).submitted, 15);
});

test("a batch that fails whatever it holds is not tried item by item", async () => {
  const sizes = [];
  const add = createBatches(async (key, items) => {
    sizes.push(items.length);
    throw new Error("The database is down");
  }, 64);
  await Promise.all(Array.from({ length: 20 }, (_, at) => assert.rejects(add("org", at), /down/)));
  assert.deepEqual(sizes, [20, 0]);
});

function announcePhoto(person, path) {
  const headers = {
    authorization: `Bearer ${person.token}`,
    "content-type": "image/jpeg",
    "content-length": 9e6,
  };
  const sent = request(server.url + path, { method: "PUT", headers }).on("error", () => {});
  sent.flushHeaders();
  return sent;
}

async function replyBeforeBody(person, path) {
  const sent = announcePhoto(person, path);
  const [reply] = await once(sent, "response");
  sent.destroy();
  return reply;
}

test("a repeated, sixth or forbidden photo is answered before its body is read", async () => {
  const report = await plant.report(employee);
  const paths = Array.from({ length: 5 }, () => photoPath(report));
  for (const path of paths) await employee.put(path, PICTURE);
  const statuses = [];
  for (const [person, path] of [
    [employee, paths[0]],
    [employee, photoPath(report)],
    [colleague, paths[0]],
  ]) {
    statuses.push((await replyBeforeBody(person, path)).statusCode);
  }
  assert.deepEqual(statuses, [200, 409, 404]);
});

test("a photo of unannounced length is taken, or refused once it passes the limit", async () => {
  const report = await plant.report(employee);
  async function statusOf(bytes) {
    const headers = { authorization: `Bearer ${employee.token}`, "content-type": "image/jpeg" };
    const sent = request(server.url + photoPath(report), { method: "PUT", headers });
    sent.write(bytes);
    const [reply] = await once(sent.end(), "response");
    return reply.resume().statusCode;
  }
  assert.equal(await statusOf(Buffer.concat([PICTURE], 2 * PHOTO_LIMITS.bytes)), 413);
  assert.equal(await statusOf(PICTURE), 201);
});

test("an upload that hangs delays nobody else's photo, nor its sender's report", async () => {
  const hanging = announcePhoto(employee, photoPath(await plant.report(employee)));
  hanging.write(PICTURE);
  await colleague.put(photoPath(await plant.report(colleague)), PICTURE);
  const report = await plant.report(employee, { danger: true });
  hanging.destroy();
  assert.equal((await employee.send("PUT", photoPath(report), PICTURE)).status, 201);
});

test("past the day's allowance a photo waits for the organisation's midnight", async () => {
  const report = await plant.report(supervisor);
  const [first, last, late] = [photoPath(report), photoPath(report), photoPath(report)];
  await supervisor.put(first, PICTURE);
  await server.ctx.db
    .updateTable("allowances")
    .set({ bytes: PHOTO_LIMITS.bytesADay - 1 })
    .where("key", "=", `photos ${supervisor.user.id}`)
    .execute();
  await supervisor.put(last, PICTURE);
  const { statusCode, headers } = await replyBeforeBody(supervisor, late);
  assert.deepEqual([statusCode, headers["retry-after"]], [429, String(9 * 3600)]);
  assert.equal((await supervisor.send("PUT", last, PICTURE)).status, 200);
  await colleague.put(photoPath(await plant.report(colleague)), PICTURE);
  server.clock.advance(9 * HOUR);
  assert.equal((await supervisor.send("PUT", late, PICTURE)).status, 201);
});

test("a picture that could only be decoded in hundreds of megabytes is refused", async () => {
  const report = await plant.report(employee);
  const send = async (image) => employee.send("PUT", photoPath(report), await image.toBuffer());
  const { status, body } = await send(plain(400_000, 40).png({ compressionLevel: 1 }));
  assert.deepEqual([status, body.error.code], [413, "too_heavy"]);
  assert.equal((await send(plain(4000, 3000).jpeg({ progressive: true }))).status, 201);
});

test(
  "photos go on after the process that draws them is killed",
  { skip: process.platform !== "linux" },
  async () => {
    const report = await plant.report(employee);
    await employee.put(photoPath(report), PICTURE);
    const [drawer] = childrenOf(process.pid);
    process.kill(drawer, "SIGKILL");
    const path = photoPath(report);
    // The try that meets the death may fail.
    await employee.send("PUT", path, PICTURE);
    await employee.put(path, PICTURE);
    assert.equal((await employee.get(`/reports/${report.id}`)).photos.length, 2);
  },
);

test("one person can fill only their own share of a report, which can still be closed", async () => {
  const path = `/reports/${(await plant.report(employee)).id}`;
  const comment = (person) => person.send("POST", `${path}/comments`, { text: "👨‍👩‍👧‍👦".repeat(1000) });
  let [taken, reply] = [-1];
  do reply = await comment(supervisor);
  while (++taken < 200 && reply.status === 201);
  assert.deepEqual([taken, reply.status, reply.body.error.code], [166, 413, "report_full"]);
  assert.equal((await comment(employee)).status, 201);
  const { comments } = await supervisor.post(`${path}/status`, { to: "rejected", note: "Enough" });
  assert.equal(comments.length, taken + 1);
});

test("writes that wait for their turn leave connections for others", onPostgres, async (t) => {
  const server = await startServer(t);
  const { employee, org } = await createPlant(server);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const writes = Array.from({ length: 30 }, () => server.ctx.write(org.id, () => held));
  const { status } = await employee.send("GET", "/areas").finally(release);
  assert.equal(status, 200);
  await Promise.all(writes);
});
