import assert from "node:assert/strict";
import test from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { dueOnHome, march, MONDAY, withFridayCheck } from "./friday.js";

async function setUp(t) {
  const server = await startServer(t, { at: MONDAY });
  return { server, clock: server.clock, ...(await withFridayCheck(server)) };
}

const firstComing = async (person) => (await person.get("/reminders/coming")).items[0];

test("a reminder shows from three days ahead, to its areas, until its form is sent", async (t) => {
  const { clock, employee, colleague, otherEmployee, report, check } = await setUp(t);
  const coming = await firstComing(employee);
  clock.set(march(2, "08:59"));
  assert.deepEqual(await dueOnHome(employee), []);
  clock.set(march(2));
  assert.deepEqual((await employee.get("/reminders")).items, [coming]);
  assert.deepEqual([coming.dueAt, coming.dueDay], [march(5), "2027-03-05"]);
  assert.deepEqual(await dueOnHome(otherEmployee), []);

  clock.set(march(6));
  await report(employee);
  await check(colleague);
  assert.deepEqual((await employee.get("/reminders")).items, [{ ...coming, isDue: true }]);
  await check(employee);
  assert.deepEqual(await dueOnHome(employee), []);
});

test("Home's reminders page like any list, also when two are due together", async (t) => {
  const { clock, manager, employee, fridays } = await setUp(t);
  await manager.post("/schedules", fridays);
  await manager.post("/schedules", { ...fridays, weekday: 4 });
  clock.set(march(3));
  assert.deepEqual(await dueOnHome(employee), [march(4), march(5), march(5)]);
  const first = await employee.get("/reminders?limit=2");
  const second = await employee.get(`/reminders?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items.length, second.nextCursor], [2, null]);
  assert.deepEqual([...first.items, ...second.items], (await employee.get("/reminders")).items);
});

test("a report fulfils the coming occurrence only within its lead time", async (t) => {
  const { clock, employee, colleague, check } = await setUp(t);
  await check(employee);
  clock.set(march(3));
  await check(colleague);
  assert.equal((await firstComing(employee)).dueAt, march(5));
  assert.equal((await firstComing(colleague)).dueAt, march(12));
  clock.set(march(5));
  assert.deepEqual([await dueOnHome(employee), await dueOnHome(colleague)], [[march(5)], []]);
});

test("a late report fulfils one occurrence, yet clears Home until the next is due", async (t) => {
  const { clock, employee, colleague, check } = await setUp(t);
  clock.set(march(11));
  assert.deepEqual(await dueOnHome(employee), [march(5)]);
  await Promise.all([check(employee), check(colleague), check(colleague)]);
  assert.deepEqual(await dueOnHome(employee), []);
  clock.set(march(12));
  assert.deepEqual([await dueOnHome(employee), await dueOnHome(colleague)], [[march(12)], []]);
});

test("a report that waited offline fulfils the occurrence of when it was submitted", async (t) => {
  const { server, clock, employee, check } = await setUp(t);
  clock.set(march(13));
  await check(employee, { submittedAt: march(6), sentAt: march(13) });
  assert.deepEqual(await dueOnHome(employee), [march(12)]);
  const [answer] = await server.ctx.db.selectFrom("reminderAnswers").selectAll().execute();
  assert.deepEqual([answer.dueAt, answer.fulfilled], [Date.parse(march(5)), true]);
});

test("Nothing to report fulfils one reminder, however often sent, and makes no report", async (t) => {
  const { clock, employee, colleague, manager } = await setUp(t);
  clock.set(march(11));
  const [{ id }] = (await employee.get("/reminders")).items;
  const path = `/reminders/${id}/nothing-to-report`;
  assert.equal((await colleague.send("POST", path)).status, 404);
  await Promise.all([employee.post(path), employee.post(path)]);
  assert.deepEqual(await dueOnHome(employee), []);
  assert.equal((await firstComing(employee)).dueAt, march(12));
  assert.deepEqual((await manager.get("/reports")).items, []);
});

test("joining a schedule's audience makes nobody late for an occurrence from before", async (t) => {
  const { server, clock, admin, manager, employee, otherEmployee, ...plant } = await setUp(t);
  const { schedule, warehouse, workshop, check } = plant;
  const moved = await plant.invite("moved", "employee", []);
  clock.set(march(5));
  await server.runJobs();
  clock.set(march(6));
  await manager.patch(`/schedules/${schedule.id}`, { areaIds: [warehouse.id, workshop.id] });
  await admin.patch(`/users/${moved.user.id}`, { areaIds: [warehouse.id] });
  const homes = () => Promise.all([employee, otherEmployee, moved].map(dueOnHome));
  assert.deepEqual(await homes(), [[march(5)], [], []]);

  clock.set(march(10));
  assert.deepEqual(await homes(), [[march(5)], [march(12)], [march(12)]]);
  await check(otherEmployee, { confidential: true });
  clock.set(march(12));
  await server.runJobs();
  assert.deepEqual(await homes(), [[march(12)], [], [march(12)]]);
});

test("a daily reminder shows three hours ahead, and a phone gets the nearest 60", async (t) => {
  const { clock, manager, employee, form } = await setUp(t);
  await manager.post("/schedules", { templateId: form.id, rule: "daily", hourLocal: 14 });
  assert.deepEqual(await dueOnHome(manager), []);
  clock.set(march(1, "11:00"));
  assert.deepEqual(await dueOnHome(manager), [march(1, "14:00")]);
  const times = (await employee.get("/reminders/coming")).items.map(({ dueAt }) => dueAt);
  assert.equal(new Set(times).size, 60);
  assert.deepEqual(times.slice(3, 6), [march(4, "14:00"), march(5), march(5, "14:00")]);
});

test("nothing is owed from before an invitation, a pause or a new time", async (t) => {
  const { clock, manager, employee, warehouse, schedule, invite } = await setUp(t);
  const change = (fields) => manager.patch(`/schedules/${schedule.id}`, fields);
  clock.set(march(6));
  assert.deepEqual(await dueOnHome(await invite("new", "employee", [warehouse])), []);
  await change({ areaIds: [] });
  assert.deepEqual(await dueOnHome(employee), [march(5)]);

  assert.equal((await change({ active: false })).nextDueAt, null);
  assert.deepEqual([await dueOnHome(employee), await firstComing(employee)], [[], undefined]);
  clock.set(march(13));
  await change({ active: true });
  assert.deepEqual(await dueOnHome(employee), []);
  clock.set(march(20));
  assert.equal((await change({ hourLocal: 7 })).nextDueAt, march(26, "07:00"));
  assert.deepEqual(await dueOnHome(employee), []);
});

test("a schedule is checked field by field, and follows the organisation's time zone", async (t) => {
  const { server, admin, manager, fridays, schedule } = await setUp(t);
  const south = await createPlant(server, { domain: "south.example" });
  for (const [given, field] of [
    [{ weekday: null }, "weekday"],
    [{ rule: "monthly" }, "dayOfMonth"],
    [{ hourLocal: 24 }, "hourLocal"],
    [{ timezone: "+05:00" }, "timezone"],
    [{ templateId: south.form.id }, "templateId"],
    [{ areaIds: [south.warehouse.id] }, "areaIds"],
  ]) {
    const added = await manager.send("POST", "/schedules", { ...fridays, ...given });
    const changed = await manager.send("PATCH", `/schedules/${schedule.id}`, given);
    for (const { body } of [added, changed])
      assert.deepEqual(Object.keys(body.error.fields), [field]);
  }

  await manager.post("/schedules", { ...fridays, timezone: "America/Lima" });
  await admin.patch("/org", { timezone: "Europe/Madrid" });
  const { items } = await manager.get("/schedules");
  assert.deepEqual(
    items.map(({ nextDueAt }) => nextDueAt),
    ["2027-03-05T08:00:00.000Z", march(5)],
  );
});
