import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { completedNotice } from "@osr/domain/privacy";
import { HOUR } from "../../src/time.js";
import { addPoster, enterAsGuest } from "../guests/support.js";
import { START, startPlant } from "../triage/support.js";
import { addHealth, holdsSecret, SECRET } from "./support.js";

const refusedFields = ({ status, body }) => [status, ...Object.keys(body.error.fields)];

test("the notice begins as a text to complete, and each change is a version that stays", async (t) => {
  const { admin, employee } = await startPlant(t);
  for (const [language, heading] of [
    ["en", "Who answers"],
    ["es", "Responsable"],
  ]) {
    const starting = await employee.get("/privacy-notice", undefined, {
      "accept-language": language,
    });
    assert.equal(starting.version, 0);
    assert.match(starting.text, RegExp(`^${heading}.*\nPlant North`));
    assert.equal(completedNotice.safeParse(starting).success, false);
    assert.ok(completedNotice.parse({ text: starting.text.replace(/\[\[.*?\]\]/g, "x") }));
  }
  const publish = (text, baseVersion) =>
    admin.send("PUT", "/privacy-notice", { text, baseVersion });
  const versions = [await publish("One", 0), await publish("One", 0), await publish("Two")];
  assert.deepEqual(
    versions.map(({ body }) => body.version),
    [1, 1, 2],
  );
  assert.equal((await publish("Mine", 1)).status, 409);
  assert.equal((await publish(" ")).status, 422);
  assert.equal((await employee.get("/privacy-notice")).text, "Two");
  assert.equal((await employee.get("/privacy-notice?version=1")).text, "One");
  assert.equal((await employee.send("GET", "/privacy-notice?version=3")).status, 404);
});

test("the health form is sensitive, and none of its questions needs an answer", async (t) => {
  const plant = await startPlant(t);
  const { form, send } = await addHealth(plant);
  assert.deepEqual([form.sensitive, form.managementOnly], [true, true]);
  assert.ok(form.questions.every(({ required }) => !required));
  assert.equal((await send(plant.employee, { answers: [] })).summary, "Health self-report");
});

test("a sensitive form needs consent to a published version, and the proof is kept", async (t) => {
  const plant = await startPlant(t);
  const { admin, employee, manager, server, read } = plant;
  const { body } = await addHealth(plant);
  for (const consentVersion of [undefined, 0, 2]) {
    const reply = await employee.send("POST", "/reports", body({ consentVersion }));
    assert.deepEqual(refusedFields(reply), [422, "consentVersion"]);
  }
  await admin.put("/privacy-notice", { text: "A newer notice" });
  server.clock.advance(HOUR);
  const waited = { submittedAt: "2020-01-01T10:00:00Z", sentAt: "2020-01-01T11:00:00Z" };
  const report = await employee.post("/reports", body(waited));
  const { disclosure } = await read(manager, report);
  assert.deepEqual(disclosure.consent, { version: 1, givenAt: START });
});

test("nobody can consent before there is a notice, as a guest, or for someone else", async (t) => {
  const plant = await startPlant(t);
  const { admin, employee, manager, form, submission } = plant;
  const template = await admin.put(`/templates/${form.id}`, { ...form, sensitive: true });
  const send = (person, given) =>
    person.send("POST", "/reports", submission({ template, consentVersion: 1, ...given }));
  assert.match((await send(employee)).body.error.fields.consentVersion, /has published/);
  await admin.put("/privacy-notice", { text: "Notice" });
  const guest = await enterAsGuest(plant.server, await addPoster(plant));
  assert.deepEqual((await guest.get("/templates")).items, []);
  assert.deepEqual(refusedFields(await send(guest)), [422, "templateId"]);
  const forEmployee = await send(manager, { onBehalfOfId: employee.user.id });
  assert.deepEqual(refusedFields(forEmployee), [422, "templateId"]);
  assert.equal((await send(employee)).status, 201);
});

test("any form can be made sensitive, which also covers a report that was waiting", async (t) => {
  const { admin, employee, supervisor, manager, form, report, read } = await startPlant(t);
  const path = `/templates/${form.id}`;
  await admin.put(path, { ...form, sensitive: true, managementOnly: false });
  const { title, category, questions } = form;
  const edited = await admin.put(path, { title, category, questions });
  assert.deepEqual([edited.sensitive, edited.managementOnly], [true, true]);

  const waiting = await report(employee, { text: SECRET, severity: 5, danger: true });
  assert.equal((await supervisor.send("GET", `/reports/${waiting.id}`)).status, 404);
  const [listed] = (await manager.get("/reports")).items;
  assert.deepEqual([listed.summary, listed.severity, listed.dangerNow], [title, 5, true]);
  assert.equal((await manager.get("/notifications")).items[0].kind, "urgent_report");
  const opened = await read(manager, waiting);
  assert.deepEqual([holdsSecret(opened), opened.disclosure.consent], [true, null]);
});

test("a report filled in before consent was withdrawn needs consent again", async (t) => {
  const plant = await startPlant(t);
  const { employee, server } = plant;
  const { body, send } = await addHealth(plant);
  const first = body();
  await employee.post("/reports", first);
  server.clock.advance(HOUR);
  await employee.delete("/consents");
  const waited = { submittedAt: "2020-01-01T10:30:00Z", sentAt: "2020-01-01T11:00:00Z" };
  const late = await employee.send("POST", "/reports", body(waited));
  assert.deepEqual(refusedFields(late), [422, "consentVersion"]);
  const repeat = await employee.send("POST", "/reports", first);
  assert.deepEqual([repeat.status, repeat.body.answers], [200, []]);
  assert.ok(holdsSecret(await plant.read(employee, await send(employee))));
});

test("no stored reply holds a health answer", async (t) => {
  const plant = await startPlant(t);
  const { employee, manager, server } = plant;
  const { body } = await addHealth(plant);
  const key = { "idempotency-key": randomUUID() };
  const report = await employee.post("/reports", body(), key);
  assert.ok(holdsSecret(report));
  assert.deepEqual(await server.ctx.db.selectFrom("receipts").selectAll().execute(), []);
  const step = await manager.post(`/reports/${report.id}/status`, { to: "in_review" }, key);
  assert.deepEqual([step.status, step.answers], ["in_review", []]);
});
