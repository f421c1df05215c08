import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

/** It is Tuesday of Holy Week, at ten in Bogotá. */
async function start(t) {
  const server = await startServer(t, { at: "2026-03-31T15:00:00Z" });
  const plant = await createPlant(server);
  const daily = { templateId: plant.form.id, rule: "daily", hourLocal: 6 };
  const addDaily = (given) => plant.manager.post("/schedules", { ...daily, ...given });
  const addShift = (name) => plant.admin.post("/shifts", { name });
  async function runAt(instant) {
    server.clock.set(instant);
    await server.runJobs();
  }
  return { ...plant, server, daily, addDaily, addShift, runAt };
}

const dueDays = async (client, path = "/reminders/coming?limit=4") =>
  (await client.get(path)).items.map(({ dueDay }) => dueDay.slice(5));

test("a daily reminder keeps to its weekdays, and skips the holidays of the organisation's country", async (t) => {
  const { admin, manager, employee, addDaily, runAt } = await start(t);
  const { id, weekdays } = await addDaily({ weekdays: [5, 1, 2, 3, 4] });
  assert.deepEqual(weekdays, [1, 2, 3, 4, 5]);
  assert.deepEqual(await dueDays(employee), ["04-01", "04-02", "04-03", "04-06"]);
  await manager.patch(`/schedules/${id}`, { skipHolidays: true });
  assert.deepEqual(await dueDays(employee), ["04-01", "04-06", "04-07", "04-08"]);

  await runAt("2026-04-01T11:00:00Z");
  await runAt("2026-04-05T11:00:00Z");
  // A change that leaves the timing alone keeps what is owed.
  const kept = await manager.patch(`/schedules/${id}`, { weekdays });
  assert.deepEqual([kept.skipHolidays, kept.nextDueAt], [true, "2026-04-06T11:00:00.000Z"]);
  assert.deepEqual(await dueDays(employee, "/reminders"), ["04-01"]);

  // Easter Monday is a holiday in Germany.
  await admin.patch("/org", { country: "DE" });
  assert.deepEqual(await dueDays(employee), ["04-07", "04-08", "04-09", "04-10"]);
});

test("weekdays and holidays belong to daily schedules, and at least one day is needed", async (t) => {
  const { manager, daily, addDaily } = await start(t);
  for (const weekdays of [[], [0], [8]]) {
    assert.equal((await manager.send("POST", "/schedules", { ...daily, weekdays })).status, 422);
  }
  const { id } = await addDaily({ weekdays: [1], skipHolidays: true });
  const weekly = await manager.patch(`/schedules/${id}`, { rule: "weekly", weekday: 5 });
  assert.deepEqual(
    [weekly.weekdays, weekly.skipHolidays, weekly.nextDueAt],
    [null, false, "2026-04-03T11:00:00.000Z"],
  );
});

test("a reminder goes to its shift, which people change themselves", async (t) => {
  const { server, admin, employee, colleague, addDaily, addShift, runAt } = await start(t);
  const [early, night] = [await addShift("Early"), await addShift("Night")];
  const schedule = await addDaily({ shiftIds: [early.id] });
  await employee.patch("/me", { shiftId: early.id });
  await admin.patch(`/users/${colleague.user.id}`, { shiftId: night.id });
  await runAt("2026-04-01T11:00:00Z");
  const owed = () => Promise.all([employee, colleague, admin].map((c) => dueDays(c, "/reminders")));
  assert.deepEqual(await owed(), [["04-01"], [], []]);

  await employee.patch("/me", { shiftId: night.id });
  await colleague.patch("/me", { shiftId: early.id });
  assert.deepEqual(await owed(), [[], [], []]);
  await runAt("2026-04-02T11:00:00Z");
  assert.deepEqual(await owed(), [[], ["04-02"], []]);

  const foreign = await createPlant(server, { domain: "other.example" });
  assert.equal((await foreign.employee.send("PATCH", "/me", { shiftId: early.id })).status, 422);
  assert.equal((await admin.send("POST", "/shifts", { name: "early" })).status, 409);
  assert.equal((await admin.send("DELETE", `/shifts/${early.id}`)).status, 409);
  await admin.delete(`/schedules/${schedule.id}`);
  await admin.delete(`/shifts/${early.id}`);
  assert.equal((await colleague.get("/me")).user.shiftId, null);
});

test("a shift of fewer than five in an area is in no figure, and changing shift counts nobody twice", async (t) => {
  const { admin, warehouse, invite, addDaily, addShift, runAt } = await start(t);
  const [early, late] = [await addShift("Early"), await addShift("Late")];
  const crew = [];
  for (const shift of [...Array(5).fill(early), ...Array(4).fill(late)]) {
    crew.push(await invite(`crew${crew.length}`, "employee", [warehouse]));
    await crew.at(-1).patch("/me", { shiftId: shift.id });
  }
  await addDaily({ shiftIds: [early.id] });
  await addDaily({ shiftIds: [late.id], hourLocal: 14 });
  await runAt("2026-04-01T11:00:00Z");
  await crew[0].patch("/me", { shiftId: late.id });
  for (const instant of ["01T19", "02T11", "02T19"]) await runAt(`2026-04-${instant}:00:00Z`);
  const { participation } = await admin.get("/analytics");
  assert.equal(participation.find(({ areaId }) => areaId === warehouse.id).reminders.of, 5);
});
