import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../src/time.js";
import { kindsOf, openPlant } from "../actions/support.js";

const unread = async (person) => (await person.get("/notifications/unread")).count;

test("a new report is announced to whoever is in charge of it", async (t) => {
  const plant = await openPlant(t);
  const { manager, admin, supervisor, otherSupervisor } = plant;
  await plant.newReport();
  await plant.report(supervisor);
  assert.deepEqual(await kindsOf(supervisor), ["new_report"]);
  for (const other of [manager, otherSupervisor, plant.employee]) {
    assert.deepEqual(await kindsOf(other), []);
  }

  await plant.newReport({ confidential: true });
  await plant.editUser(otherSupervisor, { active: false });
  await plant.report(plant.otherEmployee);
  for (const person of [manager, admin]) {
    assert.deepEqual(await kindsOf(person), ["unattended_report", "unattended_report"]);
  }
});

test("danger reaches managers too, so it is heard when the only supervisor reports it", async (t) => {
  const plant = await openPlant(t);
  await plant.newReport({ danger: true });
  await plant.report(plant.supervisor, { danger: true });
  assert.deepEqual(await kindsOf(plant.supervisor), ["urgent_report"]);
  assert.deepEqual(await kindsOf(plant.manager), ["urgent_report", "urgent_report"]);
});

test("an area falls to the managers until its invited supervisor has signed in", async (t) => {
  const { server, admin, manager, newReport } = await openPlant(t);
  const area = await admin.post("/areas", { name: "Yard" });
  const email = "invited@north.example";
  await admin.post("/users", { email, role: "supervisor", areaIds: [area.id] });
  await newReport({ area });
  const supervised = async () => (await admin.get("/areas")).items.map((each) => each.supervised);
  assert.deepEqual(await supervised(), [true, true, false]);
  const invited = await server.signIn(email);
  assert.deepEqual(await supervised(), [true, true, true]);
  await newReport({ area });
  assert.deepEqual(await kindsOf(manager), ["unattended_report"]);
  assert.deepEqual(await kindsOf(invited), ["unattended_report", "new_report"]);
});

test("each step tells the people it concerns, and never the one who took it", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, otherSupervisor, employee, colleague, otherEmployee } = plant;
  const report = await plant.newReport({ confidential: true, area: plant.warehouse });
  const path = `/reports/${report.id}`;
  const copy = await plant.report(otherEmployee, { area: plant.warehouse, text: "Puddle" });
  await supervisor.post(`/reports/${copy.id}/duplicate`, { originalId: report.id });

  const dropped = await plant.assign(report);
  await plant.change(dropped, { dueDate: "2027-03-20", reason: "Late part" });
  await plant.change(dropped, { status: "cancelled", reason: "Wrong part" });
  await supervisor.post(`${path}/comments`, { text: "Which dock?" });
  await employee.post(`${path}/comments`, { text: "Dock 2" });
  plant.server.clock.advance(1000);
  await supervisor.post(`${path}/spot-fix`, { title: "Mopped" });
  await employee.post(`${path}/status`, { to: "in_review", note: "It is back" });

  assert.deepEqual(await kindsOf(supervisor), ["new_report", "new_report", "comment", "dispute"]);
  assert.deepEqual(await kindsOf(colleague), ["assignment", "action_changed", "action_cancelled"]);
  const { items } = await employee.get("/notifications");
  assert.deepEqual(
    items.map((item) => item.status ?? item.kind),
    ["resolved", "comment", "action_planned"],
  );
  const told = await otherEmployee.get("/notifications");
  assert.deepEqual(
    told.items.map(({ kind, subject }) => `${kind} ${subject}`),
    ["original_reopened Puddle", "original_resolved Puddle", "duplicate Puddle"],
  );
  assert.doesNotMatch(JSON.stringify(told), new RegExp(report.id));
  const shown = JSON.stringify(await supervisor.get("/notifications"));
  assert.doesNotMatch(shown, new RegExp(`Elena|${employee.user.id}`));

  await supervisor.patch(path, { areaId: plant.workshop.id });
  assert.deepEqual(await kindsOf(otherSupervisor), ["rerouted"]);
});

test("confirming a fix tells those in charge, once", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, employee, manager } = plant;
  const path = `/reports/${(await plant.newReport()).id}`;
  await supervisor.post(`${path}/spot-fix`, { title: "Mopped" });
  await employee.post(`${path}/confirmation`);
  await employee.post(`${path}/confirmation`);
  assert.deepEqual(await kindsOf(supervisor), ["new_report", "confirmation"]);
  assert.deepEqual(await kindsOf(manager), []);
});

test("notifications are removed after 180 days, read or not", async (t) => {
  const plant = await openPlant(t);
  const { server, supervisor, employee } = plant;
  await plant.newReport();
  server.clock.advance(2 * DAY);
  await plant.report(await server.signIn(employee.email), { danger: true });
  server.clock.advance(179 * DAY);
  await server.runJobs();
  assert.deepEqual(await kindsOf(await server.signIn(supervisor.email)), ["urgent_report"]);
});

test("what a person can no longer see leaves their list and count", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, colleague } = plant;
  const [moved, kept] = [await plant.newReport(), await plant.newReport()];
  const action = await plant.assign(kept);
  assert.deepEqual([await unread(supervisor), await unread(colleague)], [2, 1]);

  await plant.change(action, { ownerId: plant.employee.user.id });
  assert.deepEqual([await kindsOf(colleague), await unread(colleague)], [["action_withdrawn"], 1]);
  await supervisor.patch(`/reports/${moved.id}`, { areaId: plant.workshop.id });
  assert.equal(await unread(supervisor), 1);
  await plant.editUser(supervisor, { role: "employee" });
  assert.deepEqual([await kindsOf(supervisor), await unread(supervisor)], [[], 0]);
});

test("notifications page, and are marked read by one, by report or all at once", async (t) => {
  const plant = await openPlant(t);
  const { supervisor, manager } = plant;
  const reports = await Promise.all(Array.from({ length: 104 }, () => plant.newReport()));
  const first = await supervisor.get("/notifications?limit=100");
  const rest = await supervisor.get(`/notifications?cursor=${first.nextCursor}`);
  assert.equal(new Set([...first.items, ...rest.items].map((item) => item.reportId)).size, 104);
  assert.equal(await unread(supervisor), 100);

  const mark = async (body, by = supervisor) => (await by.post("/notifications/read", body)).count;
  await mark({ id: first.items[0].id }, manager);
  for (const { id } of rest.items) await mark({ id });
  assert.equal(await mark({ id: first.items[0].id }), 99);
  const report = reports.find(({ id }) => id === first.items[1].reportId);
  assert.equal(await mark({ reportId: report.id }), 98);
  const { items } = await supervisor.get("/notifications?limit=3");
  assert.deepEqual(
    items.map((item) => item.read),
    [true, true, false],
  );
  assert.equal(await mark({}), 0);
});
