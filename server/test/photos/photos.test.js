import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { PHOTO_LIMITS } from "@osr/domain/photos";
import sharp from "sharp";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const plain = (width, height, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } });
const SMALL = await plain(40, 30).jpeg().toBuffer();

const upload = (person, place, bytes = SMALL, clientId = randomUUID()) =>
  person.send("PUT", `${place}/photos/${clientId}`, bytes);
const statusesOf = async (people, call) =>
  (await Promise.all(people.map(call))).map(({ status }) => status);

async function setUp(t, given) {
  const server = await startServer(t);
  const plant = await createPlant(server);
  const { id } = await plant.report(plant.employee, given);
  return { server, ...plant, report: `/reports/${id}` };
}

test("a portrait photo is stored upright, with no metadata", async (t) => {
  const { employee, supervisor, report } = await setUp(t);
  // Red on the left, with the note that its left is really its top.
  const sideways = await plain(4000, 2000, "blue")
    .composite([{ input: await plain(2000, 2000, "red").png().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Elena" }, IFD3: { GPSLatitude: "4/1 36/1 0/1" } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Elena</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  assert.ok(sideways.includes("Elena"));

  const { body: photo } = await upload(employee, report, sideways);
  assert.deepEqual([photo.width, photo.height], [800, 1600]);
  for (const [size, expected] of Object.entries({ full: [800, 1600], thumbnail: [240, 240] })) {
    const picture = await supervisor.get(`/photos/${photo.id}?size=${size}`);
    const { width, height, exif, xmp, icc, orientation } = await sharp(picture).metadata();
    assert.deepEqual([width, height], expected);
    assert.deepEqual([exif, xmp, icc, orientation].filter(Boolean), []);
    const topRight = { left: width - 5, top: 5, width: 1, height: 1 };
    const [red, , blue] = await sharp(picture).extract(topRight).raw().toBuffer();
    assert.ok(red > 200 && blue < 50, "the top is red");
  }
});

test("a photo is stored once however often it is sent, and five is the limit", async (t) => {
  const { employee, report } = await setUp(t);
  const clientId = randomUUID();
  const repeat = () => upload(employee, report, SMALL, clientId);
  const repeats = await Promise.all(Array.from({ length: 6 }, repeat));
  assert.deepEqual(repeats.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 201]);
  assert.equal(new Set(repeats.map(({ body }) => body.id)).size, 1);

  const more = await statusesOf(Array(6).fill(employee), (author) => upload(author, report));
  assert.deepEqual(more.sort(), [201, 201, 201, 201, 409, 409]);
  assert.equal((await repeat()).status, 200, "a retry is confirmed even when the report is full");
  assert.equal((await employee.get(report)).photos.length, 5);
});

test("only JPEG, PNG and WebP within the limits are taken", async (t) => {
  const { employee, report } = await setUp(t);
  const noise = { type: "gaussian", mean: 128, sigma: 40 };
  const whole = await sharp({
    create: { width: 300, height: 300, channels: 3, background: "grey", noise },
  })
    .jpeg()
    .toBuffer();
  const refused = {
    empty: [Buffer.alloc(0), 422],
    text: [Buffer.from("not a photo"), 422],
    json: [{ photo: true }, 422],
    svg: [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422],
    tiff: [await plain(9, 9).tiff().toBuffer(), 422],
    "only a header": [whole.subarray(0, 20), 422],
    "cut short": [whole.subarray(0, whole.length / 2), 422],
    "too many pixels": [await plain(7100, 7100).png({ compressionLevel: 1 }).toBuffer(), 413],
    "too many bytes": [Buffer.concat([SMALL], PHOTO_LIMITS.bytes + 1), 413],
  };
  for (const [name, [bytes, status]] of Object.entries(refused)) {
    assert.equal((await upload(employee, report, bytes)).status, status, name);
  }
  const accepted = [plain(9, 9).png(), plain(9, 9).webp(), plain(5000, 1).png()];
  for (const image of accepted) {
    assert.equal((await upload(employee, report, await image.toBuffer())).status, 201);
  }
  assert.equal((await employee.get(report)).photos.length, accepted.length);
});

test("the author adds photos, and those who see the report see them with no trace of a hidden author", async (t) => {
  const plant = await setUp(t);
  const { server, employee, supervisor, manager, colleague, otherSupervisor } = plant;
  const { id } = await employee.post(
    "/reports",
    plant.submission({ confidential: true, area: plant.warehouse }),
  );
  const report = `/reports/${id}`;
  const { admin: stranger } = await createPlant(server, { domain: "south.example" });
  const outsiders = [colleague, otherSupervisor, stranger, server.guest];
  assert.deepEqual(
    await statusesOf([supervisor, ...outsiders], (person) => upload(person, report)),
    [403, 404, 404, 404, 401],
  );

  const clientId = randomUUID();
  const { body: photo } = await upload(employee, report, SMALL, clientId);
  const view = (person) => person.send("GET", `/photos/${photo.id}`);
  assert.deepEqual(
    await statusesOf([employee, supervisor, manager, ...outsiders], view),
    [200, 200, 200, 404, 404, 404, 401],
  );
  assert.equal((await view(supervisor)).headers.get("cache-control"), "no-store");
  const seen = JSON.stringify(await manager.get(report));
  assert.ok(
    seen.includes(photo.id) && !seen.includes(employee.user.id) && !seen.includes(clientId),
  );
});

test("an action's owner adds and sees its photos, but not the report's", async (t) => {
  const { employee, supervisor, otherEmployee: owner, colleague, report } = await setUp(t);
  const { body: before } = await upload(employee, report);
  const { id } = await supervisor.post(`${report}/actions`, {
    title: "Clean it up",
    ownerId: owner.user.id,
    dueDate: "2030-01-01",
  });
  const action = `/actions/${id}`;
  assert.deepEqual(
    await statusesOf([supervisor, employee, colleague], (person) => upload(person, action)),
    [201, 403, 404],
  );

  const { body: after } = await upload(owner, action);
  assert.equal(after.actionId, id);
  assert.deepEqual(
    await statusesOf([owner, employee, colleague], (person) =>
      person.send("GET", `/photos/${after.id}`),
    ),
    [200, 200, 404],
  );
  assert.equal((await owner.send("GET", `/photos/${before.id}`)).status, 404);

  await supervisor.patch(action, { status: "cancelled", reason: "Not needed" });
  assert.equal((await upload(owner, action)).status, 409);
});
