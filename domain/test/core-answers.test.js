import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkAnswers, factsOf, valuesOf } from "../src/answers.js";
import { text } from "../src/fields.js";
import { lengthOf, shorten } from "../src/text.js";

const SEEDED = { seed: 1, numRuns: 300 };
const isArea = (id) => id === "warehouse";
const ask = (id, kind, more) => ({ id, kind, required: true, options: [], ...more });

const QUESTIONS = [
  ask("hurt", "yes_no"),
  ask("how", "choice", {
    options: ["Cut", "Burn"],
    showIf: { questionId: "hurt", values: [true] },
  }),
  ask("source", "text", { showIf: { questionId: "how", values: ["Burn"] } }),
  ask("severity", "severity", { required: false }),
  ask("area", "area", { required: false }),
];
const check = (values) => checkAnswers(QUESTIONS, values, isArea);
const wrong = (values) => Object.keys(check(values).problems);

test("No answers a required question, and blank text does not", () => {
  assert.deepEqual(wrong({}), ["hurt"]);
  assert.deepEqual(wrong({ hurt: false }), []);
  assert.deepEqual(wrong({ hurt: true, how: "Burn", source: " \n" }), ["source"]);
});

test("a follow-up of a hidden question is neither required nor kept", () => {
  assert.deepEqual(check({ hurt: false, how: "Burn", source: "Steam" }), {
    answers: [{ questionId: "hurt", value: false }],
    problems: {},
  });
});

test("each kind refuses what is not its own", () => {
  assert.deepEqual(wrong({ hurt: true, how: "cut", severity: 2.5, area: "yard" }), [
    "how",
    "severity",
    "area",
  ]);
  assert.deepEqual(wrong({ hurt: "true", severity: 0 }), ["hurt", "severity"]);
});

test("what the app keeps after checking passes the server's check unchanged", () => {
  const filled = fc.record({
    hurt: fc.boolean(),
    how: fc.constantFrom("Cut", "Burn"),
    source: fc.stringMatching(/^ ?[a-z]{1,9} ?$/),
    severity: fc.option(fc.integer({ min: 1, max: 5 })),
  });
  fc.assert(
    fc.property(filled, (values) => {
      const { answers } = check(values);
      assert.deepEqual(check(valuesOf(answers)), { answers, problems: {} });
    }),
    SEEDED,
  );
});

test("a text limit counts characters as people do", () => {
  const characters = fc.array(fc.constantFrom("a", "ñ", "n\u0303", "👷🏽‍♀️", "🇨🇴"), { maxLength: 12 });
  fc.assert(
    fc.property(characters, (typed) => {
      const fits = typed.length >= 3 && typed.length <= 8;
      assert.equal(text(3, 8).safeParse(typed.join("")).success, fits);
      assert.equal(lengthOf(shorten(typed.join(""), 8)), Math.min(typed.length, 8));
    }),
    SEEDED,
  );
});

test("facts follow meanings, not wording", () => {
  const questions = [
    ask("task", "text"),
    ask("topic", "choice", {
      meaning: "topic",
      options: ["Ladders", "Other"],
      optionCodes: ["heights", null],
    }),
    ask("own", "text", { meaning: "own_topic" }),
  ];
  const facts = (values) => {
    const answers = Object.entries(values).map(([questionId, value]) => ({ questionId, value }));
    const { summary, topic } = factsOf({ title: "Training", questions }, answers);
    return [summary, topic];
  };
  assert.deepEqual(facts({ task: "Roof", topic: "Ladders" }), ["Ladders", "heights"]);
  assert.deepEqual(facts({ topic: "Other", own: "Soldadura  ELÉCTRICA" }), [
    "Soldadura ELÉCTRICA",
    "soldadura electrica",
  ]);
  assert.deepEqual(facts({ task: "Roof" }), ["Roof", null]);
  assert.deepEqual(facts({}), ["Training", null]);
});

test("the worst likely harm gives a severity only where none was chosen", () => {
  const harm = ask("harm", "choice", {
    meaning: "consequence",
    options: ["Fatal"],
    optionCodes: ["death"],
  });
  const form = { title: "Hazard", questions: [harm, ask("severity", "severity")] };
  const answers = [{ questionId: "harm", value: "Fatal" }];
  assert.equal(factsOf(form, answers).severity, 5);
  assert.equal(factsOf(form, [...answers, { questionId: "severity", value: 2 }]).severity, 2);
});

const CHECKLIST = ["floor", "exit"].flatMap((id) => [
  ask(id, "yes_no"),
  ask(`${id}Fault`, "text", { showIf: { questionId: id, values: [false] } }),
]);

test("a checklist's summary holds every fault that it found", () => {
  const values = { floor: false, floorFault: "Boxes", exit: false, exitFault: "Padlocked" };
  const { answers } = checkAnswers(CHECKLIST, values, isArea);
  assert.equal(factsOf({ questions: CHECKLIST }, answers).summary, "Boxes · Padlocked");
});
