import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import test from "node:test";
import { lastingDatabase } from "../accounts/helpers.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { dueOnHome, march, MONDAY, storedDues, withFridayCheck } from "./friday.js";

/** What these servers hand to the live connection from now on. */
function watchPushes(...servers) {
  const pushes = [];
  for (const { ctx } of servers)
    ctx.events.on("liveEvent", (room, name, push) => pushes.push(push));
  return pushes;
}

const register = (person, token = randomUUID()) => person.put(`/me/devices/${token}`);

async function runAt(server, time) {
  server.clock.set(time);
  await server.runJobs();
}

test("at its time a reminder is pushed once, to those who still owe it and want it", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const plant = await withFridayCheck(server);
  const { employee, colleague, supervisor, otherEmployee, warehouse } = plant;
  const gone = await plant.invite("gone", "employee", [warehouse]);
  await Promise.all(
    [employee, colleague, supervisor, otherEmployee, gone].map((one) => register(one)),
  );
  await colleague.patch("/me", { pushEnabled: false });
  await plant.admin.patch(`/users/${gone.user.id}`, { active: false });
  const pushes = watchPushes(server);

  await runAt(server, march(5, "08:59"));
  await plant.check(supervisor);
  assert.deepEqual(pushes, []);
  await runAt(server, march(5));
  await runAt(server, march(5, "09:01"));
  assert.deepEqual(pushes, (await employee.get("/reminders")).items);
  assert.equal(pushes.length, 1);
  assert.deepEqual(await dueOnHome(colleague), [march(5)]);
  assert.equal((await storedDues(server)).length, 3);
});

test("a phone that changes hands is pushed only its new user's reminders", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const { employee, colleague } = await withFridayCheck(server);
  const token = randomUUID();
  await register(employee, token);
  await register(colleague, token);
  await employee.delete(`/me/devices/${token}`);
  const pushes = watchPushes(server);
  await runAt(server, march(5));
  await colleague.delete(`/me/devices/${token}`);
  await runAt(server, march(12));
  assert.deepEqual(
    pushes.map(({ userId }) => userId),
    [colleague.user.id],
  );
});

test("after downtime only the latest missed occurrence is delivered, and only once", async (t) => {
  const start = await lastingDatabase(t);
  const first = await start({ at: MONDAY });
  await register((await withFridayCheck(first)).employee);
  await first.close();
  for (const expected of [[march(19)], []]) {
    const server = await start({ at: march(20) });
    const pushes = watchPushes(server);
    await server.runJobs();
    assert.deepEqual(
      pushes.map(({ dueAt }) => dueAt),
      expected,
    );
    assert.equal((await storedDues(server)).length, 3);
    await server.close();
  }
});

test("two servers deliver to many people in steps, each once, also after a failed step", async (t) => {
  const start = await lastingDatabase(t, { at: MONDAY });
  const server = await start();
  const { admin, warehouse } = await withFridayCheck(server);
  const emails = Array.from({ length: 300 }, (_, index) => `worker${index}@north.example`);
  const { invited } = await admin.post("/users/invitations", { emails, areaIds: [warehouse.id] });
  const devices = invited.map(({ id }) => ({ token: id, userId: id, registeredAt: 0 }));
  await server.ctx.db.insertInto("devices").values(devices).execute();
  // SQLite serves one process, so there the two runs share a server.
  const second = server.ctx.config.database.url ? await start() : server;
  const pushes = watchPushes(...new Set([server, second]));

  const { write } = server.ctx;
  server.ctx.write = (orgId, work) =>
    write(orgId, async (tx) => {
      const result = await work(tx);
      if (pushes.length > 100) throw new Error("The process died");
      return result;
    });
  await assert.rejects(runAt(server, march(5)), /died/);
  server.ctx.write = write;
  assert.ok(pushes.length < 200);

  await Promise.all([server, second].map((one) => runAt(one, march(5))));
  assert.deepEqual(pushes.map(({ userId }) => userId).sort(), invited.map(({ id }) => id).sort());
  assert.equal((await storedDues(server)).length, 303);
});

test("a retired form pauses its schedules", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const { admin, manager, employee, template, fridays, check } = await withFridayCheck(server);
  await check(employee);
  await admin.delete(`/templates/${template.id}`);
  await runAt(server, march(5));
  assert.deepEqual([await dueOnHome(employee), await storedDues(server)], [[], []]);
  const [{ formRetired, nextDueAt }] = (await manager.get("/schedules")).items;
  assert.deepEqual([formRetired, nextDueAt], [true, null]);
  assert.equal((await manager.send("POST", "/schedules", fridays)).status, 422);
});

test("a deleted schedule stops and leaves Home, and its past reminders still count", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const plant = await withFridayCheck(server);
  const { manager, employee, colleague, schedule, check } = plant;
  for (const name of ["fourth", "fifth"]) await plant.invite(name, "employee", [plant.warehouse]);
  await runAt(server, march(5));
  await check(employee);
  await runAt(server, march(12));
  await check(employee);
  await manager.delete(`/schedules/${schedule.id}`);
  await runAt(server, march(19));

  assert.deepEqual([await dueOnHome(colleague), (await manager.get("/schedules")).items], [[], []]);
  const revived = await manager.send("PATCH", `/schedules/${schedule.id}`, { active: true });
  assert.equal(revived.status, 404);
  const { items } = await manager.get("/analytics/reminders?figure=answered");
  assert.deepEqual(
    items.map(({ due, answered }) => [due, answered]),
    [[5, 1]],
  );
});

test("a day-31 reminder is pushed at 09:00 on each month's last day in Madrid", async (t) => {
  const server = await startServer(t, { at: "2027-01-15T12:00Z" });
  const { manager, employee, form } = await createPlant(server, { timezone: "Europe/Madrid" });
  await manager.post("/schedules", {
    templateId: form.id,
    rule: "monthly",
    dayOfMonth: 31,
    hourLocal: 9,
  });
  await register(employee);
  const pushes = watchPushes(server);
  for (const time of [
    "2027-01-31T09:00+01:00",
    "2027-02-28T09:00+01:00",
    "2027-03-31T09:00+02:00",
  ]) {
    await runAt(server, Date.parse(time) - 1);
    assert.deepEqual(pushes, []);
    await runAt(server, time);
    assert.deepEqual(
      pushes.splice(0).map(({ dueAt }) => Date.parse(dueAt)),
      [Date.parse(time)],
    );
  }
});

for (const [name, wrongTime] of [
  ["a month ahead", "2027-04-10T12:00Z"],
  ["a month behind", "2027-02-10T12:00Z"],
]) {
  test(`a clock that was ${name} for a moment loses no reminder and no figure`, async (t) => {
    const server = await startServer(t, { at: MONDAY });
    const plant = await withFridayCheck(server);
    const { manager, employee, colleague, check } = plant;
    for (const name of ["fourth", "fifth"]) await plant.invite(name, "employee", [plant.warehouse]);
    await register(employee);
    await runAt(server, march(5));
    await runAt(server, march(12));
    await check(colleague);
    await runAt(server, wrongTime);
    await runAt(server, march(13));
    assert.deepEqual(await dueOnHome(employee), [march(12)]);
    await check(employee);

    const pushes = watchPushes(server);
    const fridays = [march(19), march(26), "2027-04-02T14:00:00.000Z", "2027-04-09T14:00:00.000Z"];
    for (const friday of fridays) await runAt(server, friday);
    assert.deepEqual(
      pushes.map(({ dueAt }) => dueAt),
      fridays,
    );
    const { items } = await manager.get("/analytics/reminders?figure=answered&to=2027-03-12");
    assert.deepEqual(
      items.map(({ dueAt, due, answered }) => [dueAt, due, answered]),
      [
        [march(12), 5, 2],
        [march(5), 5, 0],
      ],
    );
  });
}

test("someone invited while the clock was ahead is reminded from the next occurrence on", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const plant = await withFridayCheck(server);
  await runAt(server, march(5));
  server.clock.set("2027-04-10T12:00Z");
  const newcomer = await plant.invite("newcomer", "employee", [plant.warehouse]);
  await runAt(server, march(6));
  assert.deepEqual(await dueOnHome(newcomer), []);
  await runAt(server, march(12));
  assert.deepEqual(await dueOnHome(newcomer), [march(12)]);
  await plant.check(newcomer);
  assert.deepEqual(await dueOnHome(newcomer), []);
});

test("a schedule made while the clock was ahead starts when the clock is corrected", async (t) => {
  const server = await startServer(t, { at: MONDAY });
  const { manager, employee, form } = await createPlant(server);
  await register(employee);
  server.clock.set("2027-04-10T12:00Z");
  await manager.post("/schedules", { templateId: form.id, rule: "daily", hourLocal: 9 });
  await runAt(server, march(1, "10:00"));
  const pushes = watchPushes(server);
  await runAt(server, march(2));
  assert.deepEqual(
    pushes.map(({ dueAt }) => dueAt),
    [march(2)],
  );
});
