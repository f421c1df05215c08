import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { templateInput } from "@osr/domain/forms";
import fc from "fast-check";
import { createTemplate } from "../../src/templates/service.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

let server, plant, admin;
before(async () => {
  server = await startServer();
  plant = await createPlant(server);
  admin = plant.admin;
});
after(() => server.close());

const text = (more) => ({ kind: "text", label: "What?", ...more });
const choice = (more) => ({ kind: "choice", label: "Which?", options: ["A", "B"], ...more });
const formOf = (...questions) => ({ title: "Round", category: "general", questions });
const listed = async (person) => (await person.get("/templates")).items;
const pathOf = ({ id }) => `/templates/${id}`;

test("a form is stored trimmed and in order, with an id for each question", async () => {
  const given = formOf(text({ label: " Qué ", options: ["stray"], required: true }), choice());
  const { status, body } = await admin.send("POST", "/templates", given);
  assert.equal(status, 201);
  assert.deepEqual([body.version, body.active, body.orgId], [1, true, plant.org.id]);
  assert.deepEqual(
    body.questions.map(({ order, label, options, required }) => [order, label, options, required]),
    [
      [0, "Qué", [], true],
      [1, "Which?", ["A", "B"], false],
    ],
  );
  assert.deepEqual((await listed(plant.employee)).at(-1), body);
});

test("each broken rule is a worded error on its own field, in both languages", async () => {
  const id = randomUUID();
  const follows = (...values) => text({ showIf: { questionId: id, values } });
  const severity = { kind: "severity", label: "How bad?" };
  const area = { kind: "area", label: "Where?" };
  const cases = [
    ["title", { ...formOf(text()), title: "  " }],
    ["title", { ...formOf(text()), title: "a\ud800b" }],
    ["category", { ...formOf(text()), category: "gossip" }],
    ["questions", formOf()],
    ["questions", formOf(...Array(101).fill(text()))],
    ["questions.0", formOf(null)],
    ["questions.0.label", formOf(text({ label: "x".repeat(201) }))],
    ["questions.0.kind", formOf(text({ kind: "date" }))],
    ["questions.1.kind", formOf(severity, severity)],
    ["questions.1.kind", formOf(area, area)],
    ["questions.1.id", formOf(text({ id }), text({ id: id.toUpperCase() }))],
    ["questions.0.options", formOf(choice({ options: undefined }))],
    ["questions.0.options.1", formOf(choice({ options: ["Sí", " si"] }))],
    ["questions.0.meaning", formOf(text({ meaning: "danger_now" }))],
    ["questions.0.meaning", formOf(text({ meaning: "constructor" }))],
    ["questions.1.meaning", formOf(text({ meaning: "summary" }), text({ meaning: "summary" }))],
    ["questions.0.optionCodes.0", formOf(choice({ meaning: "topic", optionCodes: ["death"] }))],
    ["questions.0.showIf", formOf(follows("A"), choice({ id }))],
    ["questions.0.showIf", formOf(choice({ ...follows("A"), id, kind: "choice" }))],
    ["questions.1.showIf", formOf(text({ id }), follows("A"))],
    ["questions.1.showIf", formOf(choice({ id }), follows("C"))],
    ["questions.1.showIf", formOf(choice({ id }), follows())],
    ["questions.1.showIf", formOf({ ...severity, id }, follows("5"))],
  ];
  for (const [field, form] of cases) {
    const messages = new Set();
    for (const language of ["en", "es"]) {
      const reply = await admin.send("POST", "/templates", form, { "accept-language": language });
      assert.equal(reply.status, 422, field);
      assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
      messages.add(reply.body.error.fields[field]);
    }
    assert.equal(messages.size, 2, `${field} is worded in each language`);
  }
});

test("a question keeps its id when reworded, and when sent again without one", async () => {
  const first = await admin.post("/templates", formOf(text(), text(), choice()));
  const [one, two, three] = first.questions.map(({ id }) => id);
  const edit = formOf(choice(), text(), text({ id: one, label: "What now?" }), text());
  const ids = (await admin.put(pathOf(first), edit)).questions.map(({ id }) => id);
  assert.deepEqual(ids.slice(0, 3), [three, two, one]);
  assert.equal(new Set(ids).size, 4);
});

test("of two edits of one version, one is saved and the other gets 409", async () => {
  const form = await admin.post("/templates", formOf(text()));
  const replies = await Promise.all(
    ["Mine", "Yours"].map((title) =>
      admin.send("PUT", pathOf(form), { ...form, title, baseVersion: 1 }),
    ),
  );
  const [won, lost] = replies.toSorted((a, b) => a.status - b.status);
  assert.deepEqual([won.status, lost.status, lost.body.error.code], [200, 409, "form_changed"]);
  assert.deepEqual((await listed(admin)).at(-1), won.body);
});

test("a save that is sent again after a lost reply makes no second form and no conflict", async () => {
  const given = { ...formOf(text(), choice()), clientId: randomUUID() };
  const replies = await Promise.all([1, 2].map(() => admin.send("POST", "/templates", given)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(replies[0].body, replies[1].body);

  const typedOn = await admin.post("/templates", { ...given, title: "Night round" });
  assert.deepEqual(typedOn, { ...replies[0].body, title: "Night round", version: 2 });

  const edit = { ...typedOn, title: "Day round", baseVersion: 2 };
  const edited = await admin.put(pathOf(typedOn), edit);
  assert.deepEqual(await admin.put(pathOf(typedOn), edit), edited);
  assert.deepEqual((await listed(admin)).at(-1), edited);
});

test("a retired form is hidden, takes a waiting report, and can be restored", async () => {
  const template = await plant.addForm("Old round", "general");
  const isOffered = async () => (await listed(plant.employee)).some(({ id }) => id === template.id);
  await admin.delete(pathOf(template));
  assert.equal(await isOffered(), false);
  assert.equal((await listed(plant.manager)).at(-1).active, false);
  assert.equal((await plant.report(plant.employee, { template })).template.title, "Old round");
  assert.equal((await admin.put(pathOf(template), template)).active, false);
  await admin.post(`${pathOf(template)}/restore`);
  assert.equal(await isOffered(), true);
});

test("only an admin of its organisation changes a form, and nobody an import's", async () => {
  const outsider = (await createPlant(server, { domain: "south.example" })).admin;
  const internal = await server.ctx.write(plant.org.id, (tx) =>
    createTemplate(tx, templateInput.parse(formOf(text())), "import"),
  );
  for (const [person, form, expected] of [
    [plant.manager, plant.form, 403],
    [outsider, plant.form, 404],
    [admin, internal, 404],
  ]) {
    const replies = [
      await person.send("PUT", pathOf(form), formOf(text())),
      await person.send("DELETE", pathOf(form)),
      await person.send("POST", `${pathOf(form)}/restore`),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status),
      Array(3).fill(expected),
    );
  }
  assert.equal((await listed(outsider)).length, 1);
  assert.ok((await listed(admin)).every(({ id }) => id !== internal.id));
});

test("pages of forms join up to the whole list", async () => {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await admin.get(`/templates?limit=2&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(items, await listed(admin));
});

const words = fc.string({ unit: "grapheme", maxLength: 12 }).map((drawn) => `<${drawn}>`);
const edits = fc.record({
  title: words,
  labels: fc.array(words, { minLength: 1, maxLength: 4 }),
  retire: fc.boolean(),
});

test("after any edits, a report on any version shows that version's questions", async () => {
  async function play(history) {
    const versions = [await admin.post("/templates", formOf(text()))];
    for (const { title, labels, retire } of history) {
      const last = versions.at(-1);
      const questions = labels.map((label, at) => text({ label, id: last.questions[at]?.id }));
      const saved = await admin.put(pathOf(last), { ...formOf(...questions), title });
      assert.equal(saved.version, last.version + 1);
      assert.deepEqual(
        saved.questions.map(({ label }) => label),
        labels,
      );
      versions.push(saved);
      if (retire) await admin.delete(pathOf(saved));
    }
    for (const { id, version, title, category, questions } of versions) {
      const report = await plant.employee.post("/reports", {
        clientId: randomUUID(),
        templateId: id,
        templateVersion: version,
        answers: questions.map((question) => ({ questionId: question.id, value: "Seen" })),
      });
      const { template } = await plant.manager.get(`/reports/${report.id}`);
      assert.deepEqual(template, { id, title, category, questions });
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(edits, { maxLength: 4 }), play), {
    seed: 3,
    numRuns: 20,
  });
});

test("any value in any field of a question is saved or refused, never a 500", async () => {
  const field = fc.constantFrom(...Object.keys(plant.form.questions[0]));
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }));
  async function send(name, wrong) {
    const { status } = await admin.send(
      "PUT",
      pathOf(plant.form),
      formOf(choice({ [name]: wrong })),
    );
    assert.ok([200, 422].includes(status), `gave ${status}`);
  }
  await fc.assert(fc.asyncProperty(field, value, send), { seed: 3, numRuns: 150 });
});
