import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { findLosses, findStaleDerived } from "../../src/integrity/verify.js";
import { DAY } from "../../src/time.js";
import { hireWorker } from "../accounts/helpers.js";
import { inFolder } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";
import { START, startPlant } from "../triage/support.js";
import { addHealth, addPhoto, holdsSecret, pictureIn, SECRET } from "./support.js";

const ENDINGS = {
  "withdrawing consent": (person) => person.delete("/consents"),
  "deleting the account": (person) => person.post("/me/deletion"),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`${ending} erases that person's answers and photos, in copies too`, async (t) => {
    const plant = await startPlant(t);
    const { employee, colleague, manager, read, server } = plant;
    const { send } = await addHealth(plant);
    const [report, others] = [await send(employee), await send(colleague)];
    const ordinary = await plant.report(employee);
    const photos = [await addPhoto(employee, report), await addPhoto(employee, ordinary)];
    await plant.move(manager, report, { to: "rejected", note: "Not work related" });
    const copy = await employee.post(`/reports/${report.id}/appeal`, { note: "It is" });
    const before = await read(manager, copy);
    assert.ok(holdsSecret(before));
    photos.push(...before.photos);

    await end(employee);
    for (const erased of [report, copy]) {
      const { answers, disclosure, photos: left } = await read(manager, erased);
      assert.deepEqual([answers, left, disclosure.state], [[], [], "erased"]);
      assert.deepEqual(disclosure.consent, { version: 1, givenAt: START });
    }
    const { db } = server.ctx;
    const idsIn = (table) => db.selectFrom(table).select("reportId").execute();
    assert.deepEqual(await idsIn("sensitiveAnswers"), [{ reportId: others.id }]);
    assert.deepEqual(await idsIn("photos"), [{ reportId: ordinary.id }]);
    assert.deepEqual([await findLosses(db), await findStaleDerived(db)], [[], []]);
    await db.deleteFrom("sensitiveAnswers").execute();
    assert.match((await findLosses(db)).join(), /^Sensitive reports .*: 1$/);
  });
}

test("after a withdrawal nothing is listed as held, and a late photo is refused", async (t) => {
  const plant = await startPlant(t);
  const { employee } = plant;
  const { send } = await addHealth(plant);
  const [older, newer] = [await send(employee), await send(employee)];
  const first = await employee.get("/consents?limit=1");
  const second = await employee.get(`/consents?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].reportId, second.items[0].reportId], [newer.id, older.id]);
  await employee.delete("/consents");
  assert.deepEqual((await employee.get("/consents")).items, []);
  const path = `/reports/${older.id}/photos/${randomUUID()}`;
  const late = await employee.send("PUT", path, await pictureIn("red"));
  assert.equal(late.body.error.code, "consent_withdrawn");
});

const isOnDisk = ({ file }) =>
  readdirSync(dirname(file)).some((name) =>
    readFileSync(join(dirname(file), name)).includes(SECRET),
  );

test(
  "an injured person's cleared details leave the database's files within a day",
  onSqlite,
  async (t) => {
    const { database } = inFolder();
    const { server, manager, employee, report } = await startPlant(t, {
      database,
      rateLimit: false,
    });
    const record = ({ id }, injury) =>
      manager.put(`/reports/${id}/incident`, {
        ...{ type: "accident", occurredOn: "2020-03-20" },
        injured: { injury },
      });
    const reports = await Promise.all(Array.from({ length: 60 }, () => report(employee)));
    const cleared = reports.filter((each, place) => place % 2);
    for (const each of reports) await record(each, cleared.includes(each) ? SECRET : "Cut");
    // Rows that grow make their pages split, which leaves copies of their neighbours behind.
    for (const { id } of reports.filter((each) => !cleared.includes(each))) {
      await manager.put(`/reports/${id}/investigation`, { account: "It slipped. ".repeat(60) });
    }
    assert.ok(isOnDisk(database));
    for (const each of cleared) await record(each, "");
    server.clock.advance(DAY);
    await server.runJobs();
    assert.ok(!isOnDisk(database));
  },
);

test("erased answers leave the database's files within a day", onSqlite, async (t) => {
  const { database } = inFolder();
  const plant = await startPlant(t, { database, rateLimit: false });
  const { employee, colleague, server } = plant;
  const { send, form } = await addHealth(plant);
  const others = { answers: [{ questionId: form.questions[0].id, value: false }] };
  for (let count = 0; count < 40; count++) {
    await Promise.all([send(employee), send(colleague, others)]);
  }
  assert.ok(isOnDisk(database));
  await employee.delete("/consents");
  server.clock.advance(DAY);
  await server.runJobs();
  assert.ok(!isOnDisk(database));
  const [{ reportId: id }] = (await colleague.get("/consents")).items;
  assert.equal((await plant.read(colleague, { id })).answers[0].value, false);
});

test(
  "a restart neither repeats the day's overwriting nor puts off the next",
  onSqlite,
  async (t) => {
    const { database } = inFolder();
    // Overwriting makes and drops a table, which SQLite counts.
    async function schemaChangesAfter(time) {
      const server = await startServer(null, { database });
      server.clock.advance(time);
      await server.runJobs();
      const { rows } = await sql`pragma schema_version`
        .execute(server.ctx.db)
        .finally(server.close);
      return rows[0].schema_version;
    }
    const first = await schemaChangesAfter(0);
    assert.equal(await schemaChangesAfter(DAY / 2), first);
    assert.ok((await schemaChangesAfter(DAY)) > first);
  },
);

test("an account that an admin reset cannot read its health answers, but can erase them", async (t) => {
  const plant = await startPlant(t);
  const { server, admin, manager, warehouse, read } = plant;
  const person = { workerId: "1020304", role: "employee", areaIds: [warehouse.id] };
  const worker = await hireWorker(server, admin, { ...person, displayName: "Wilson" });
  const { send } = await addHealth(plant);
  const [named, hidden] = [await send(worker), await send(worker, { confidential: true })];
  const photo = await addPhoto(worker, named);
  await plant.move(manager, named, { to: "rejected", note: "Not work related" });

  const holder = await worker.reset();
  const copy = await holder.post(`/reports/${named.id}/appeal`, { note: "Show me" });
  for (const report of [named, copy]) {
    const { answers, photos, disclosure } = await read(holder, report);
    assert.deepEqual([answers, photos, disclosure.state], [[], [], "locked"]);
  }
  for (const path of [`/photos/${photo.id}`, `/reports/${hidden.id}`]) {
    assert.equal((await holder.send("GET", path)).status, 404);
  }
  assert.ok(!holdsSecret(await holder.get("/exports/my-data.json")));
  assert.ok(holdsSecret(await read(manager, named)));
  assert.ok(holdsSecret(await read(holder, await send(holder))));

  await holder.delete("/consents");
  assert.ok(!holdsSecret(await read(manager, named)));
  assert.ok(holdsSecret(await read(manager, hidden)), "erasing it would tell whose it was");
});

test("a person's download holds their own data, in words, and nobody else's", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, manager, supervisor } = plant;
  const health = await (await addHealth(plant)).send(employee);
  const photo = await addPhoto(employee, health);
  await plant.read(manager, health);
  const { id } = await plant.report(employee, { area: plant.warehouse, confidential: true });
  await employee.post(`/reports/${id}/comments`, { text: "Still there" });
  await supervisor.post(`/reports/${id}/comments`, { text: "Only for us", internal: true });
  await plant.addAction(await plant.report(colleague, { text: "Not mine" }), employee);

  const data = await employee.get("/exports/my-data.json");
  assert.deepEqual([data.profile.email, data.profile.areas], [employee.email, ["Warehouse"]]);
  const [first, second] = data.reports;
  assert.deepEqual(
    [first, second].map(({ answers }) => answers.map(({ answer }) => answer)),
    [
      ["Yes", SECRET],
      ["Oil on the floor", "3 Moderate", "Warehouse"],
    ],
  );
  assert.deepEqual(first.photos, [`/photos/${photo.id}`]);
  assert.deepEqual(first.sensitive, {
    state: "held",
    consent: { version: 1, givenAt: START },
    readings: [{ by: "Marta Manager", at: START }],
  });
  assert.deepEqual(data.comments, [{ report: 2, text: "Still there", at: START }]);
  assert.equal(data.actions[0].title, "Replace the seal");
  assert.doesNotMatch(JSON.stringify(data), /Only for us|Not mine/);
  assert.ok(!holdsSecret(await manager.get("/exports/my-data.json")));
});
