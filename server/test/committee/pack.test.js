import assert from "node:assert/strict";
import { test } from "node:test";
import { daysOfPeriod, namedPeriods } from "@osr/domain/periods";
import { DAY } from "../../src/time.js";
import { addChecklist } from "../checklists/support.js";
import { startWithEvents } from "../incidents/support.js";

test("periods follow the calendar over a year's end and a leap day", () => {
  const january = { lastMonth: "2026-12", thisYear: "2027", lastYear: "2026" };
  assert.deepEqual(namedPeriods("2027-01-01"), january);
  assert.equal(namedPeriods("2028-03-31").lastMonth, "2028-02");
  assert.deepEqual(daysOfPeriod("2028-02"), { from: "2028-02-01", to: "2028-02-29" });
  assert.deepEqual(daysOfPeriod("2026-12"), { from: "2026-12-01", to: "2026-12-31" });
});

test("the pack holds last month against the one before, and is the same for everyone", async (t) => {
  // Late on 28 February in Bogotá, and already March by UTC.
  const plant = await startWithEvents(t, "2027-03-01T03:00:00Z");
  const { admin, manager, supervisor, employee, colleague, otherEmployee: member } = plant;
  await admin.patch(`/users/${member.user.id}`, { committee: true });
  await plant.report(employee, { text: "Loose rail", severity: 5 });
  await plant.record("2027-02-26", { lostDays: 5 });

  plant.server.clock.advance(2 * DAY);
  const late = await plant.report(employee);
  await plant.addAction(late);
  const fixed = await plant.report(employee, { text: "Open pit", severity: 4 });
  await plant.resolve(fixed);
  await supervisor.post("/board", { reportId: fixed.id, title: "The pit has a cover" });
  const secret = { managementOnly: true, severity: 5, text: "My foreman pushed me" };
  const injured = { person: "Elena Employee", injury: "Broken wrist" };
  const hidden = await plant.record("2027-03-02", { lostDays: 4, injured }, secret);
  await plant.addAction(hidden, admin, manager);
  const need = await plant.report(employee, {
    template: await plant.addForm("Training", "training_need"),
  });
  const course = await manager.post("/training/courses", {
    ...{ title: "Lockout", ownerId: manager.user.id, date: "2027-03-02", reportIds: [need.id] },
  });
  const attendeeIds = [employee.user.id, colleague.user.id];
  await manager.patch(`/training/courses/${course.id}`, { status: "done", attendeeIds });
  const { check } = await addChecklist(plant);
  for (const oil of ["Full", "Full", "Low"]) await check(employee, { oil });
  await manager.put("/headcounts/2027-03", { workers: 50 });
  await manager.put("/targets", { frequency: 1 });

  plant.server.clock.advance(31 * DAY);
  const pack = await member.get("/pack");
  assert.deepEqual(await admin.get("/pack"), pack);
  assert.doesNotMatch(JSON.stringify(pack), /Elena|foreman|wrist/);

  const { current, previous } = pack;
  assert.deepEqual([current.period, current.reports, current.serious], ["2027-03", 4, 1]);
  assert.deepEqual([previous.period, previous.reports, previous.frequency], ["2027-02", 2, null]);
  assert.deepEqual([current.accidents, current.lostDays, current.frequency], [1, 3 + 4, 2]);
  assert.equal(current.verdicts.frequency, "missed");
  const accidents = pack.accidents.map(({ on, number }) => `${on} ${number}`);
  assert.deepEqual(accidents, ["2027-03-02 null", "2027-02-26 2"]);

  const column = ({ items }, name) => items.map((item) => item[name]);
  assert.deepEqual(column(pack.serious, "summary"), ["Loose rail", "Open pit"]);
  assert.deepEqual(column(pack.openActions, "reportNumber"), [late.number]);
  assert.deepEqual([pack.openActions.overdue, pack.doneActions.total], [1, 2]);
  assert.deepEqual(column(pack.fixes, "title"), ["The pit has a cover"]);
  assert.deepEqual(column(pack.courses, "attendeeCount"), [2]);
  assert.deepEqual([current.checks.total, pack.failingChecks[0].label], [3, "Oil"]);

  const year = await manager.get("/pack?period=2027");
  assert.deepEqual([year.current.reports, year.previous.period], [6, "2026"]);
  assert.deepEqual(
    year.months.map(({ accidents }) => accidents),
    [0, 1, 1, 0],
  );
  const site = await admin.post("/sites", { name: "South", areaIds: [plant.workshop.id] });
  const south = await member.get(`/pack?siteId=${site.id}`);
  assert.deepEqual([south.current.reports, south.openActions.total, south.accidents], [0, 0, []]);
  assert.equal((await manager.send("GET", "/pack?period=2027-13")).status, 422);
});
