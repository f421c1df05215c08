import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { STARTERS } from "@osr/domain/forms";
import { HAZARD_CLASSES, LANGUAGES } from "@osr/domain/model";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

let server, plant;
before(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
after(() => server.close());

const add = (starter, language) => plant.admin.post("/templates/starters", { starter, language });
const meaning = (form, name) => form.questions.find((question) => question.meaning === name);

function send(form, answers) {
  return plant.employee.send("POST", "/reports", {
    clientId: randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    answers: Object.entries(answers).map(([name, given]) => {
      const { id, options } = meaning(form, name);
      return { questionId: id, value: typeof given === "number" ? options.at(given) : given };
    }),
  });
}

test("a double tap adds a starter once, and a retired one can be added afresh", async () => {
  const [first, second] = await Promise.all([add("incident", "en"), add("incident", "en")]);
  assert.equal(first.id, second.id);
  await plant.admin.delete(`/templates/${first.id}`);
  assert.notEqual((await add("incident", "en")).id, first.id);
});

test("each starter asks the same in Spanish, with every word translated", async () => {
  const shapeOf = ({ questions }) =>
    questions.map(({ kind, required, meaning: name, optionCodes, showIf }) => [
      ...[kind, required, name, optionCodes],
      showIf?.values.length,
    ]);
  const wordsOf = ({ title, description, questions }) => [
    title,
    description,
    ...questions.flatMap((q) => [q.label, q.help, ...q.options, ...q.optionHints]),
  ];
  const { items } = await plant.admin.get("/templates/starters?language=es");
  for (const [place, starter] of STARTERS.entries()) {
    const [english, spanish] = [await add(starter, "en"), await add(starter, "es")];
    assert.deepEqual([english.language, spanish.language], ["en", "es"]);
    assert.equal(items[place].title, spanish.title);
    assert.deepEqual(shapeOf(spanish), shapeOf(english));
    const translated = wordsOf(spanish);
    for (const [index, words] of wordsOf(english).entries()) {
      assert.ok(words === null || (translated[index] && translated[index] !== words), words);
    }
  }
});

test("an unsafe condition needs one sentence and two taps, and they come first", async () => {
  const { questions } = await add("unsafe_condition", "en");
  assert.deepEqual(
    questions.filter(({ required }) => required).map(({ order, kind }) => [order, kind]),
    ["text", "severity", "yes_no"].map((kind, order) => [order, kind]),
  );
});

test("an incident's question about anyone's health is optional", async () => {
  const { questions } = await add("incident", "en");
  assert.equal(questions.find(({ label }) => label === "Was anyone hurt?").required, false);
});

for (const language of LANGUAGES) {
  test(`${language}: a hazard's class has examples, and reaches the report as its code`, async () => {
    const form = await add("hazard", language);
    const { optionCodes, optionHints } = meaning(form, "hazard_class");
    assert.deepEqual(optionCodes, HAZARD_CLASSES);
    assert.ok(optionHints.every(Boolean));
    const answers = { hazard_class: 1, summary: "Wires", exposure: 0, consequence: 0 };
    const unanswered = await send(form, answers);
    assert.deepEqual(Object.keys(unanswered.body.error.fields), [meaning(form, "danger_now").id]);
    const { body } = await send(form, { ...answers, danger_now: true });
    assert.deepEqual(
      [body.hazardClass, body.summary, body.dangerNow],
      ["electrical", "Wires", true],
    );
  });

  test(`${language}: a training topic is one of the list, or must be typed`, async () => {
    const form = await add("training_need", language);
    assert.equal((await send(form, { topic: 0, urgency: 0 })).body.topic, "heights");
    const refused = await send(form, { topic: -1, urgency: 0 });
    assert.deepEqual(Object.keys(refused.body.error.fields), [meaning(form, "own_topic").id]);
    const { body } = await send(form, { topic: -1, own_topic: "Grúas", urgency: 0 });
    assert.deepEqual([body.topic, body.summary], ["gruas", "Grúas"]);
  });
}
