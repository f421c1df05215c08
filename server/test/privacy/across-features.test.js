import assert from "node:assert/strict";
import { test } from "node:test";
import { suggestWords } from "@osr/domain/board-words";
import { activateWith, hireWorker, realPlant } from "../accounts/helpers.js";
import { addTrainingForm } from "../actions/support.js";
import { addChecklist } from "../checklists/support.js";
import { addPoster, enterAsGuest } from "../guests/support.js";
import { startWithEvents } from "../incidents/support.js";
import { createClient } from "../support/server.js";
import { startPlant } from "../triage/support.js";

/* What one feature keeps from a person must not reach them through another. */

test("a check for management only reaches neither another author nor their supervisor", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, supervisor, manager, read } = plant;
  const { check } = await addChecklist(plant);
  const fail = (person, remark) =>
    check(person, { brakes: false, remark }, { managementOnly: true });
  const report = { id: (await fail(employee, "Soft pedal")).reportId };
  assert.equal((await fail(employee, "Still soft")).reportId, report.id);
  await fail(colleague, "Sara makes us drive it");

  await manager.post(`/reports/${report.id}/pass-on/request`);
  await employee.post(`/reports/${report.id}/pass-on/agreement`);
  for (const reader of [employee, supervisor]) {
    assert.doesNotMatch(JSON.stringify(await read(reader, report)), /Carlos|makes us/);
  }
});

test("a failed check is not added to a guest's report", async (t) => {
  const plant = await startPlant(t);
  const { server, employee, supervisor, read } = plant;
  const { check } = await addChecklist(plant);
  const guest = await enterAsGuest(server, await addPoster(plant));
  const original = await plant.report(guest);
  const { reportId } = await check(employee, { brakes: false });
  await supervisor.post(`/reports/${reportId}/duplicate`, { originalId: original.id });
  await check(employee, { brakes: false, remark: "Carlos drove it last" });
  assert.doesNotMatch(JSON.stringify(await read(guest, original)), /Carlos/);
});

test("a follow-up entered on someone's behalf cannot test who wrote a hidden report", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, supervisor, warehouse: area, report } = plant;
  async function followUpsAfterGuessing({ user }) {
    const hidden = await report(employee, { confidential: true, area });
    await plant.resolve(hidden);
    const guess = { confidential: true, area, onBehalfOfId: user.id, followUpOfId: hidden.id };
    await report(supervisor, guess);
    const failed = { to: "closed", fixWorked: false, note: "It is back" };
    return (await supervisor.post(`/reports/${hidden.id}/status`, failed)).links.length;
  }
  assert.equal(await followUpsAfterGuessing(employee), await followUpsAfterGuessing(colleague));
});

test("a stored reply does not connect a hidden report with an account that was reset", async (t) => {
  const { server, plant } = await realPlant(t);
  const person = { workerId: "1020304050", role: "employee", areaIds: [] };
  const worker = await hireWorker(server, plant.admin, person);
  const key = { "idempotency-key": "1" };
  const hidden = await worker.post("/reports", plant.submission({ confidential: true }), key);
  const { status, body } = await (
    await worker.reset()
  ).send("POST", "/reports", plant.submission(), key);
  assert.equal(status, 201);
  assert.notEqual(body.id, hidden.id);
});

test("a sending pass that sends a report again does not read what was said on it since", async (t) => {
  const { server, plant } = await realPlant(t);
  const { supervisor, employee, manager } = plant;
  const pass = createClient(server.url, (await supervisor.post("/me/sending-pass")).token);
  const body = plant.submission({ onBehalfOfId: employee.user.id });
  const { id, number } = await pass.post("/reports", body);
  const path = `/reports/${id}`;
  await manager.post(`${path}/comments`, { text: "Since: a note", internal: true });
  await manager.put(`${path}/incident`, { type: "near_miss", occurredOn: "2027-02-27" });
  await manager.post(`${path}/status`, { to: "rejected", note: "Since: a reason" });
  const again = await pass.post("/reports", body);
  assert.deepEqual([again.id, again.number, again.clientId], [id, number, body.clientId]);
  assert.doesNotMatch(JSON.stringify(again), /Since|near_miss|Marta/);
});

test("a seat on the committee shows no injury for management only until it is an accident", async (t) => {
  const { admin, manager, supervisor, reportInjury } = await startWithEvents(t);
  await admin.patch(`/users/${supervisor.user.id}`, { committee: true });
  const { id } = await reportInjury({ managementOnly: true });
  async function marchFor(reader) {
    const { accidents, unrecorded } = (await reader.get("/analytics/indicators?year=2026"))
      .months[2];
    return { accidents, unrecorded };
  }
  assert.deepEqual(await marchFor(manager), { accidents: 0, unrecorded: 1 });
  assert.deepEqual(await marchFor(supervisor), { accidents: 0, unrecorded: 0 });
  await manager.put(`/reports/${id}/incident`, { type: "accident", occurredOn: "2026-03-20" });
  assert.deepEqual(await marchFor(supervisor), { accidents: 1, unrecorded: 0 });
});

test("a guest's name is not suggested for the board", async (t) => {
  const plant = await startPlant(t);
  const { server, supervisor, read } = plant;
  const guest = await enterAsGuest(server, await addPoster(plant));
  const report = await plant.report(guest, { guestName: "Ana Ruiz" });
  for (const title of ["Mend the step that Ruiz fell on", "Fit a handrail"]) {
    const action = { title, ownerId: supervisor.user.id, dueDate: "2027-03-05" };
    await supervisor.post(`/reports/${report.id}/actions`, action);
  }
  assert.deepEqual(
    suggestWords(await read(supervisor, report), ({ title }) => title),
    { title: "Fit a handrail", text: "Fit a handrail" },
  );
});

test("no hidden report waits in an account for whoever uses its first activation code", async (t) => {
  const { server, plant } = await realPlant(t);
  const { admin, supervisor, warehouse: area } = plant;
  const person = { workerId: "1020304050", role: "employee", areaIds: [area.id] };
  const { id: onBehalfOfId, workerId, activationCode } = await admin.post("/users", person);
  const enter = (confidential) =>
    supervisor.send("POST", "/reports", plant.submission({ onBehalfOfId, confidential, area }));
  const refused = await enter(true);
  assert.equal(refused.status, 422);
  assert.match(refused.body.error.fields.onBehalfOfId, /has not signed in yet/);
  assert.equal((await enter(false)).status, 201);

  const holder = await activateWith(server, { workerId, activationCode });
  const { items } = await holder.get("/reports?mine=true");
  assert.deepEqual(
    items.map(({ confidential }) => confidential),
    [false],
  );
  assert.equal((await enter(true)).status, 201);
});

test("a person's download lists their checks, their Me too and the courses they attended", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, supervisor } = plant;
  await (await addChecklist(plant)).check(employee);
  const need = await (await addTrainingForm(plant))(colleague, "fire");
  const course = await supervisor.post("/training/courses", {
    ...{ title: "Fire drill", date: "2027-03-01" },
    ...{ ownerId: supervisor.user.id, reportIds: [need.id] },
  });
  const attendeeIds = [employee.user.id];
  await supervisor.patch(`/training/courses/${course.id}`, { status: "done", attendeeIds });
  const open = await plant.report(colleague);
  const entry = await supervisor.post("/board", { reportId: open.id, title: "Wet floor" });
  await employee.put(`/board/${entry.id}/me-too`);

  async function listsOf(person) {
    const { checks, meToo, coursesAttended } = await person.get("/exports/my-data.json");
    return [checks.map(({ form }) => form), meToo, coursesAttended];
  }
  assert.deepEqual(await listsOf(employee), [
    ["Forklift check"],
    [{ title: "Wet floor" }],
    [{ title: "Fire drill", date: "2027-03-01" }],
  ]);
  assert.deepEqual(await listsOf(colleague), [[], [], []]);
});
