import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY, HOUR } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const NOW = "2026-03-10T15:00:00.000Z";

async function setUp(t) {
  const server = await startServer(t, { at: NOW });
  return { server, ...(await createPlant(server)) };
}

test("a report comes back numbered, trimmed, in its author's area, with its first event", async (t) => {
  const { employee, submission, warehouse } = await setUp(t);
  const { status, body } = await employee.send(
    "POST",
    "/reports",
    submission({ text: "  Loose rail \n", danger: false }),
  );
  assert.equal(status, 201);
  assert.deepEqual(
    [body.number, body.status, body.areaId, body.severity, body.submittedAt],
    [1, "submitted", warehouse.id, 3, NOW],
  );
  assert.deepEqual(
    body.answers.map(({ value }) => value),
    ["Loose rail", 3, false],
  );
  assert.deepEqual(
    body.events.map(({ from, to }) => [from, to]),
    [["draft", "submitted"]],
  );
  assert.deepEqual(await employee.get(`/reports/${body.id}`), body);
});

test("twenty parallel posts with one clientId make one report and one event", async (t) => {
  const { employee, manager, submission } = await setUp(t);
  const body = submission();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => employee.send("POST", "/reports", body)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(19).fill(200), 201]);
  assert.equal(new Set(replies.map((reply) => reply.body.id)).size, 1);
  const { items } = await manager.get("/reports");
  assert.equal(items.length, 1);
  assert.equal((await manager.get(`/reports/${items[0].id}`)).events.length, 1);
});

test("a clientId belongs to its author, and a repeat wins over its own errors", async (t) => {
  const { employee, colleague, submission } = await setUp(t);
  const body = submission();
  const first = await employee.post("/reports", body);
  assert.notEqual((await colleague.post("/reports", body)).id, first.id);
  assert.equal((await employee.post("/reports", { ...body, answers: [] })).id, first.id);
});

test("a bad report among good ones fails alone, and the numbers have no gaps", async (t) => {
  const { employee, submission } = await setUp(t);
  const severities = Array.from({ length: 150 }, (_, index) => (index % 3 ? 2 : 6));
  const replies = await Promise.all(
    severities.map((severity) => employee.send("POST", "/reports", submission({ severity }))),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    severities.map((severity) => (severity === 6 ? 422 : 201)),
  );
  assert.deepEqual(
    replies.flatMap(({ body }) => body.number ?? []).sort((a, b) => a - b),
    Array.from({ length: 100 }, (_, index) => index + 1),
  );
});

test("each wrong answer is named by its question, in the asker's language", async (t) => {
  const { server, employee, submission, form } = await setUp(t);
  const other = await createPlant(server, { domain: "south.example" });
  const [text, severity, area] = form.questions.map(({ id }) => id);
  const stray = randomUUID();
  const good = submission();
  const cases = [
    [submission({ text: " " }), { [text]: "Write an answer" }],
    [submission({ text: "x".repeat(2001) }), { [text]: "Use at most 2000 characters" }],
    [submission({ text: "a\ud800b" }), { [text]: "Remove the characters that cannot be shown" }],
    [submission({ severity: null }), { [severity]: "Choose a severity from 1 to 5" }],
    [submission({ severity: "3" }), { [severity]: "Choose a severity from 1 to 5" }],
    [submission({ area: other.warehouse }), { [area]: "Choose a work area" }],
    [submission({ areaId: other.warehouse.id }), { areaId: "Choose a work area" }],
    [submission({ template: other.form }), { templateId: "This form does not exist" }],
    [submission({ templateVersion: 2 }), { templateId: "This form does not exist" }],
    [submission({ submittedAt: NOW }), { sentAt: "Missing, or of the wrong type" }],
    [
      { ...good, answers: [...good.answers, good.answers[0]] },
      { [text]: "This question is answered twice" },
    ],
    [
      { ...good, answers: [...good.answers, { questionId: stray, value: 1 }] },
      { [stray]: "This question is not on the form" },
    ],
  ];
  for (const [body, fields] of cases) {
    const reply = await employee.send("POST", "/reports", body);
    assert.deepEqual([reply.status, reply.body.error.fields], [422, fields]);
  }
  const spanish = await employee.send("POST", "/reports", cases[0][0], {
    "accept-language": "es-CO",
  });
  assert.equal(spanish.body.error.fields[text], "Escriba una respuesta");
  assert.deepEqual((await employee.get("/reports")).items, []);
});

test("2,000 family emoji are 2,000 characters", async (t) => {
  const { employee, report } = await setUp(t);
  const text = "👨‍👩‍👧".repeat(2000);
  assert.equal((await report(employee, { text })).answers[0].value, text);
});

test("a report takes its author's area only if they have one and are not hidden", async (t) => {
  const { employee, manager, invite, report, warehouse, workshop } = await setUp(t);
  const roving = await invite("roving", "employee", [warehouse, workshop]);
  const areaOf = async (author, given) => (await report(author, given)).areaId;
  assert.equal(await areaOf(employee, { area: workshop }), workshop.id);
  assert.equal(await areaOf(employee, { areaId: workshop.id }), workshop.id);
  assert.equal(await areaOf(employee, { confidential: true }), null);
  assert.equal(await areaOf(roving), null);
  assert.equal(await areaOf(manager), null);
});

test("the server keeps how long a report waited, not the phone's time", async (t) => {
  const { employee, report } = await setUp(t);
  const now = Date.parse(NOW);
  const waitOf = async (pressed, sent) => {
    const [submittedAt, sentAt] = [pressed, sent].map((time) => new Date(time).toISOString());
    const stored = await report(employee, { submittedAt, sentAt });
    assert.equal(stored.receivedAt, NOW);
    return now - Date.parse(stored.submittedAt);
  };
  assert.equal(await waitOf(0, 2 * HOUR), 2 * HOUR);
  assert.equal(await waitOf(now + 365 * DAY, now + 368 * DAY), 3 * DAY);
  assert.equal(await waitOf(now - 90 * DAY, now), 90 * DAY);
  assert.equal(await waitOf(0, now), 0);
  assert.equal(await waitOf(now + 365 * DAY, now), 0);
});

test("a report from a retired area on an edited, retired form is accepted as asked", async (t) => {
  const { admin, employee, form, submission, workshop } = await setUp(t);
  const queued = submission({ area: workshop });
  const questions = [{ kind: "yes_no", label: "All well?", required: true }];
  await admin.put(`/templates/${form.id}`, { title: "Other", category: "general", questions });
  await admin.delete(`/templates/${form.id}`);
  await admin.patch(`/areas/${workshop.id}`, { active: false });
  const stored = await employee.post("/reports", queued);
  assert.deepEqual(
    [stored.templateVersion, stored.category, stored.areaId],
    [1, "unsafe_condition", workshop.id],
  );
});
