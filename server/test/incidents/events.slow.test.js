import assert from "node:assert/strict";
import { test } from "node:test";
import { incidentFor } from "../../src/incidents/present.js";
import { startWithEvents } from "./support.js";

const lastDays = ({ incident }) => [incident.notifyBy, incident.investigateBy];
const ACCIDENT = { type: "accident", occurredOn: "2026-03-20" };
const FINDINGS = {
  team: ["Sara, supervisor"],
  account: "The blade slipped.",
  unsafeConditions: ["No guard", "Poor light"],
  workFactors: ["No maintenance plan"],
};

test("Colombia's clocks count from the event, over holidays and a year's end", async (t) => {
  const { record, manager } = await startWithEvents(t, "2026-04-10T15:00:00Z");
  assert.deepEqual(lastDays(await record("2026-03-20")), ["2026-03-25", "2026-04-04"]);
  // Maundy Thursday and Good Friday are 2 and 3 April.
  assert.deepEqual(lastDays(await record("2026-03-31")), ["2026-04-06", "2026-04-15"]);
  assert.deepEqual(lastDays(await record("2025-12-30")), ["2026-01-02", "2026-01-14"]);
  const nearMiss = await record("2026-03-20", { type: "near_miss" });
  assert.deepEqual(lastDays(nearMiss), [null, "2026-04-04"]);
  const own = { notifyDays: 9, investigateDays: 9 };
  assert.equal((await manager.send("PUT", "/incident-deadlines", own)).status, 409);
});

test("elsewhere the deadlines are settings, empty by default", async (t) => {
  const { record, admin, read } = await startWithEvents(t);
  await admin.patch("/org", { country: "ES" });
  const report = await record("2026-03-20");
  assert.deepEqual(lastDays(report), [null, null]);
  await admin.put("/incident-deadlines", { notifyDays: 2, investigateDays: 10 });
  assert.deepEqual(lastDays(await read(admin, report)), ["2026-03-24", "2026-03-30"]);
});

test("a change of country moves the clocks that are not met", async (t) => {
  const { record, admin, read } = await startWithEvents(t);
  await admin.patch("/org", { country: "ES" });
  const report = await record("2026-03-20");
  await admin.patch("/org", { country: "CO" });
  assert.deepEqual(lastDays(await read(admin, report)), ["2026-03-25", "2026-04-04"]);
  await admin.put(`/reports/${report.id}/insurer-notice`, { notifiedOn: "2026-03-21" });
  await admin.patch("/org", { country: "ES" });
  assert.deepEqual(lastDays(await read(admin, report)), ["2026-03-25", null]);
});

test("marking a duplicate does not lose the only record of an accident", async (t) => {
  const { record, manager } = await startWithEvents(t);
  const original = await record("2026-03-20", { type: "near_miss" });
  const { id } = await record("2026-03-20");
  const mark = () => manager.send("POST", `/reports/${id}/duplicate`, { originalId: original.id });
  assert.match((await mark()).body.error.fields.originalId, /Only this report records/);
  await manager.put(`/reports/${original.id}/incident`, ACCIDENT);
  assert.equal((await mark()).status, 200);
  assert.equal((await manager.get("/analytics/indicators")).accidents, 1);
});

test("a rejected report gets no new event, but its injured person can be cleared", async (t) => {
  const { record, report, move, manager, employee } = await startWithEvents(t);
  const recorded = await record("2026-03-20", { injured: { person: "Pedro Pérez" } });
  async function clearOnceRejected({ id }) {
    await move(manager, { id }, { to: "rejected", note: "Not at work" });
    return manager.send("PUT", `/reports/${id}/incident`, { ...ACCIDENT, injured: null });
  }
  assert.equal((await clearOnceRejected(recorded)).body.incident.injured, null);
  assert.equal((await clearOnceRejected(await report(employee))).status, 409);
});

test("an injury alerts management at once, and comes first in the Inbox", async (t) => {
  const plant = await startWithEvents(t);
  await plant.report(plant.employee, { severity: 4 });
  const report = await plant.reportInjury();
  for (const person of [plant.supervisor, plant.manager]) {
    assert.deepEqual(await plant.notified(person, report), ["urgent_report"]);
  }
  const [first] = (await plant.supervisor.get("/reports")).items;
  assert.deepEqual([first.id, first.hurt], [report.id, true]);
});

test("only handlers get the injured person's details and the investigation", async (t) => {
  const { record, read, supervisor, employee, colleague, server, stored } =
    await startWithEvents(t);
  const injured = { person: "Pedro Pérez", injury: "Cut" };
  const report = await record("2026-03-20", { injured });
  const path = `/reports/${report.id}`;
  await supervisor.put(`${path}/investigation`, { ...FINDINGS, account: "Pedro was cutting." });
  const event = { type: "accident", occurredOn: "2026-03-20", lostDays: 5 };
  const { incident } = await supervisor.put(`${path}/incident`, event);
  assert.equal(incident.injured.person, "Pedro Pérez");

  const forAuthor = await read(employee, report);
  assert.equal(forAuthor.incident, null);
  const reader = { ...colleague.user, committee: true };
  const forReader = await incidentFor(server.ctx.db, reader, await stored(report));
  assert.equal(forReader.notifyBy, "2026-03-25");
  const listed = await supervisor.get("/accidents?from=2026-03-01&to=2026-03-31");
  assert.equal(listed.total, 1);
  assert.doesNotMatch(JSON.stringify([forAuthor, forReader, listed]), /Pedro|Cut/);
});

test("a kept reply is not given again to someone who has stopped handling reports", async (t) => {
  const { record, supervisor, admin } = await startWithEvents(t);
  const { id } = await record("2026-03-20", { injured: { person: "Pedro Pérez" } });
  const key = { "idempotency-key": "the-same-for-every-try" };
  const save = () => supervisor.send("PUT", `/reports/${id}/incident`, ACCIDENT, key);
  await save();
  assert.equal((await save()).body.incident.injured.person, "Pedro Pérez");
  await admin.patch(`/users/${supervisor.user.id}`, { role: "employee", committee: true });
  const { status, body } = await save();
  assert.deepEqual([status, body.error.code], [409, "already_saved"]);
});

test("what cannot be true is refused by field", async (t) => {
  const { record, supervisor } = await startWithEvents(t);
  const { id } = await record("2026-03-20");
  async function refused(path, body) {
    const reply = await supervisor.send("PUT", `/reports/${id}/${path}`, body);
    return Object.keys(reply.body.error.fields);
  }
  const future = { type: "accident", occurredOn: "2026-03-22" };
  assert.deepEqual(await refused("incident", future), ["occurredOn"]);
  const nearMiss = { type: "near_miss", occurredOn: "2026-03-20", lostDays: 1 };
  assert.deepEqual(await refused("incident", nearMiss), ["lostDays"]);
  assert.deepEqual(await refused("insurer-notice", { notifiedOn: "2026-03-19" }), ["notifiedOn"]);
  const unfinished = { ...FINDINGS, workFactors: [" "], finishedOn: "2026-03-21" };
  assert.deepEqual(await refused("investigation", unfinished), ["personalFactors"]);
});

test("each clock is reminded and escalated once, until it is met", async (t) => {
  const { record, server, supervisor, manager, notified } = await startWithEvents(t);
  const [late, met] = [await record("2026-03-20"), await record("2026-03-20")];
  await manager.put(`/reports/${met.id}/insurer-notice`, { notifiedOn: "2026-03-21" });
  await manager.put(`/reports/${met.id}/investigation`, { ...FINDINGS, finishedOn: "2026-03-21" });
  for (const day of ["03-24", "03-25", "03-26", "03-28", "04-03", "04-05", "04-07", "04-20"]) {
    server.clock.set(`2026-${day}T15:00:00Z`);
    await server.runJobs();
  }
  async function told(person, report) {
    const kinds = await notified(await server.signIn(person.email), report);
    return kinds.filter((kind) => /^(insurers|investigation)/.test(kind)).reverse();
  }
  assert.deepEqual(await told(supervisor, late), [
    "insurers_due_soon",
    "insurers_overdue",
    "investigation_due_soon",
    "investigation_overdue",
  ]);
  assert.deepEqual(await told(manager, late), ["insurers_escalated", "investigation_escalated"]);
  assert.deepEqual([await told(supervisor, met), await told(manager, met)], [[], []]);
});

test("an earlier incident form takes the new questions, and keeps its own", async (t) => {
  const { admin } = await startWithEvents(t);
  const fresh = await admin.post("/templates/starters", { starter: "incident", language: "es" });
  const [summary, hurt, when, ...rest] = fresh.questions;
  assert.deepEqual([hurt.meaning, when.meaning, when.format], ["hurt", "occurred_on", "date"]);
  const questions = [
    summary,
    ...rest,
    { ...hurt, meaning: null },
    { kind: "text", label: "Turno" },
  ];
  await admin.put(`/templates/${fresh.id}`, { ...fresh, questions });
  const accept = () => admin.post(`/templates/${fresh.id}/event-questions`, { language: "en" });
  const updated = await accept();
  const labelsOf = (form) => form.questions.map(({ label }) => label);
  assert.deepEqual(labelsOf(updated), [...labelsOf(fresh), "Turno"]);
  assert.deepEqual([updated.questions[1].id, updated.questions[1].meaning], [hurt.id, "hurt"]);
  assert.equal((await accept()).version, updated.version);
});
