import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "../../src/time.js";
import { TABLE } from "../core/access-table.js";
import { createScene, prepareCall } from "../core/scene.js";
import { startServer } from "../support/server.js";

const newKey = () => ({ "idempotency-key": randomUUID() });
// Files carry no key, a founder is not a member yet, and a deleted person is not one any more.
const WITHOUT_RECEIPT = /^GET|\/photos\/|\/imports\/|^POST \/orgs|^POST \/me\/deletion/;

test("a write that is tried again with its key", async (t) => {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z", rateLimit: false });
  const scene = await createScene(server);
  const { admin, manager, supervisor, employee, make } = scene;

  await t.test("gets the first reply on every route, also while that is under way", async () => {
    for (const row of TABLE.filter(([route]) => !WITHOUT_RECEIPT.test(route))) {
      const send = await prepareCall(scene, row[1].ok[0], row);
      const key = newKey();
      const [first, ...repeats] = [...(await Promise.all([send(key), send(key)])), await send(key)];
      assert.ok(first.status < 300, row[0]);
      for (const { status, body } of repeats) {
        assert.deepEqual([status, body], [first.status, first.body], row[0]);
      }
    }
  });

  await t.test("makes no second record from changed text, and names the first", async () => {
    const key = newKey();
    const path = `/reports/${await make.report()}`;
    const body = { ...scene.newAction, clientId: randomUUID() };
    const { id } = await supervisor.post(`${path}/actions`, body, key);
    const again = await supervisor.send("POST", `${path}/actions`, { ...body, title: "New" }, key);
    const { code, savedId } = again.body.error;
    assert.deepEqual([again.status, code, savedId], [409, "already_saved", id]);
    assert.equal((await supervisor.get(path)).actions.length, 1);
  });

  await t.test("applies a changed edit, or says that the first try was saved", async () => {
    const key = newKey();
    const path = `/actions/${await make.action()}`;
    await supervisor.patch(path, { title: "First" }, key);
    assert.equal((await supervisor.patch(path, { title: "Second" }, key)).title, "Second");
    await supervisor.patch(path, { status: "done", doneNote: "Done" }, key);
    const late = await supervisor.send("PATCH", path, { status: "done", doneNote: "More" }, key);
    assert.equal(late.body.error.code, "already_saved");
  });

  await t.test("is made anew after a refusal, by another person, or a day later", async () => {
    const key = newKey();
    const add = (person, body) => person.send("POST", "/schedules", body, key);
    assert.equal(
      (await add(admin, { ...scene.newSchedule, templateId: randomUUID() })).status,
      422,
    );
    const replies = [await add(admin, scene.newSchedule), await add(manager, scene.newSchedule)];
    server.clock.advance(DAY + 1);
    await server.runJobs();
    replies.push(await add(admin, scene.newSchedule));
    assert.equal(new Set(replies.map(({ body }) => body.id)).size, 3);
  });

  await t.test("leaves nothing readable in the database", async () => {
    const key = newKey();
    await employee.patch("/me", { displayName: "Elena Unmistakable" }, key);
    const kept = JSON.stringify(await server.ctx.db.selectFrom("receipts").selectAll().execute());
    assert.match(kept, /sealed/);
    for (const text of ["Unmistakable", employee.user.id, ...Object.values(key)]) {
      assert.ok(!kept.includes(text));
    }
  });
});

test("an edit changes only what it names", async (t) => {
  const server = await startServer(t, { rateLimit: false });
  const { admin, manager, make, newSchedule } = await createScene(server);

  await t.test("among the response times", async () => {
    await admin.put("/response-times", { hours: { 5: 1 } });
    const { hours } = await manager.put("/response-times", { hours: { 1: 24 } });
    assert.deepEqual(hours, { 1: 24, 2: 72, 3: 48, 4: 24, 5: 1 });
  });

  await t.test("and may name nothing", async () => {
    const records = { areas: "area", users: "invitee", schedules: "schedule", reports: "report" };
    const paths = ["/me", "/org", `/actions/${await make.action()}`];
    for (const [list, record] of Object.entries(records)) {
      paths.push(`/${list}/${await make[record]()}`);
    }
    for (const path of paths) assert.equal((await admin.send("PATCH", path, {})).status, 200, path);
  });

  await t.test("but a note with no correction is refused, not dropped", async () => {
    const reply = await admin.send("PATCH", `/reports/${await make.report()}`, { note: "Bay 2" });
    assert.deepEqual([reply.status, Object.keys(reply.body.error.fields)], [422, ["note"]]);
  });

  await t.test("a schedule sent again with its clientId is made once", async () => {
    const body = { ...newSchedule, clientId: randomUUID() };
    const replies = await Promise.all([1, 2, 3].map(() => admin.send("POST", "/schedules", body)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
    assert.equal(new Set(replies.map((reply) => reply.body.id)).size, 1);
    const unfinished = await admin.send("POST", "/schedules", { ...body, weekday: null });
    assert.deepEqual(Object.keys(unfinished.body.error.fields), ["weekday"]);
  });
});
