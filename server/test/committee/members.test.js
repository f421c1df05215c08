import assert from "node:assert/strict";
import { test } from "node:test";
import { startPlant } from "../triage/support.js";

const seat = ({ admin }, person, committee = true) =>
  admin.patch(`/users/${person.user.id}`, { committee });

test("a seat gives sight at once, leaves the role alone, and can be taken back", async (t) => {
  const plant = await startPlant(t);
  const { otherEmployee: member, employee } = plant;
  const report = await plant.report(employee);
  const reading = async () => (await member.send("GET", `/reports/${report.id}`)).status;
  const hasCommittee = async () => (await employee.get("/me")).org.hasCommittee;
  assert.deepEqual([await reading(), await hasCommittee()], [404, false]);

  const { role, committee } = await seat(plant, member);
  assert.deepEqual([role, committee], ["employee", true]);
  assert.deepEqual([await reading(), await hasCommittee()], [200, true]);
  assert.equal((await member.get("/me")).user.committee, true);

  await seat(plant, member, false);
  assert.deepEqual([await reading(), await hasCommittee()], [404, false]);
  assert.equal((await member.send("GET", "/analytics")).status, 403);
});

test("a member keeps the names that their role or their own pen gives them", async (t) => {
  const plant = await startPlant(t);
  const { supervisor, manager, employee, otherEmployee } = plant;
  for (const person of [supervisor, manager, employee]) await seat(plant, person);
  for (const author of [employee, otherEmployee]) await plant.report(author);
  const authors = async (reader) =>
    (await reader.get("/reports")).items
      .sort((a, b) => a.number - b.number)
      .map(({ author }) => author.displayName);
  assert.deepEqual(await authors(employee), ["Elena Employee", "Name hidden"]);
  assert.deepEqual(await authors(supervisor), ["Elena Employee", "Name hidden"]);
  assert.deepEqual(await authors(manager), ["Elena Employee", "Esteban Employee"]);

  const reporters = async (reader) =>
    (await reader.get("/analytics")).participation.map((row) => [row.name, row.reporters.count]);
  assert.deepEqual(await reporters(employee), []);
  assert.deepEqual(await reporters(supervisor), [["Warehouse", 1]]);
  assert.equal((await reporters(manager)).length, 2);
});

test("management is offered the Finding form, and a finding is followed like any report", async (t) => {
  const plant = await startPlant(t);
  const { admin, manager, supervisor, employee, colleague, warehouse } = plant;
  await seat(plant, colleague);
  const { id, questions } = await admin.post("/templates/starters", { starter: "finding" });
  const isOffered = async (person) =>
    (await person.get("/templates")).items.some((form) => form.id === id);
  const offered = await Promise.all([admin, manager, supervisor, employee].map(isOffered));
  assert.deepEqual(offered, [true, true, false, false]);

  const values = ["No record of the drill", "An audit", 3, warehouse.id];
  const finding = await manager.post("/reports", {
    ...plant.submission({ template: { id, version: 1, questions } }),
    answers: values.map((value, place) => ({ questionId: questions[place].id, value })),
  });
  const action = await plant.addAction(finding);
  assert.equal(action.purpose, null);
  const mark = (person, purpose) => person.send("PATCH", `/actions/${action.id}`, { purpose });
  assert.equal((await mark(supervisor, "punitive")).status, 422);
  assert.equal((await mark(colleague, "improvement")).status, 403);
  await mark(supervisor, "preventive");
  assert.equal((await plant.read(colleague, finding)).actions[0].purpose, "preventive");
  assert.match(String(await manager.get("/exports/actions.csv")), /Type of action.*Preventive/s);
});
