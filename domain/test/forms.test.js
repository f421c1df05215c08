import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { meaningsOf, visibleQuestions } from "../src/answers.js";
import { fieldProblems } from "../src/fields.js";
import * as drafts from "../src/form-draft.js";
import { templateInput } from "../src/forms.js";

const { canSwap, newOption, newQuestion, swapped, toDraft, toInput, withoutQuestion } = drafts;

const question = (more) => ({ ...newQuestion(randomUUID()), label: "Ask", ...more });
const inputOf = (questions) => toInput({ title: "Form", category: "general", questions });

function topicForm() {
  const options = [newOption("a", "Heights", "heights"), newOption("b", "Fire", "fire")];
  const topic = question({ kind: "choice", meaning: "topic", options });
  const followUp = question({ showIf: { questionId: topic.id, values: ["b"] } });
  return toDraft(templateInput.parse(inputOf([topic, followUp]))).questions;
}

test("rewording and moving an option keeps its code and its follow-up", () => {
  const [topic, followUp] = topicForm();
  // The harshest rewording: each option takes the other's words.
  const reworded = topic.options.map((option, at) => ({
    ...option,
    label: topic.options[1 - at].label,
  }));
  const { questions } = inputOf([{ ...topic, options: swapped(reworded, 0) }, followUp]);
  const values = { [topic.id]: "Heights" };
  assert.equal(meaningsOf(questions, values).topic.code, "fire");
  assert.equal(visibleQuestions(questions, values).length, 2);
  assert.equal(visibleQuestions(questions, { [topic.id]: "Fire" }).length, 1);
});

test("a follow-up that loses its answers stops the save; changing back restores it", () => {
  const [topic, followUp] = topicForm();
  const changed = { ...topic, kind: "yes_no" };
  const { error } = templateInput.safeParse(inputOf([changed, followUp]));
  assert.deepEqual(Object.keys(fieldProblems(error)), ["questions.1.showIf"]);
  assert.deepEqual(inputOf([{ ...changed, kind: "choice" }, followUp]), inputOf([topic, followUp]));
});

const pick = (list, number) => list[number % list.length];
const changing = (change) => (questions, at, number) =>
  questions.with(at, { ...questions[at], ...change(questions, questions[at], number) });

/** What the editor offers, each as (questions, the place of one, any number) => questions. */
const STEPS = [
  (questions, at, number) => {
    const options = ["A", "B", "C"].map((label) => newOption(label, label));
    const added = question({ options });
    return [...questions, { ...added, kind: pick(drafts.kindsFor(questions, added), number) }];
  },
  (questions, at) => (canSwap(questions, at) ? swapped(questions, at) : questions),
  (questions, at) => (questions.length > 1 ? withoutQuestion(questions, questions[at]) : questions),
  changing((questions, asked, number) => ({
    meaning: pick([null, ...drafts.meaningsFor(questions, asked)], number),
  })),
  changing((questions, asked, number) => ({
    options: asked.options.map((option, at) => ({
      ...option,
      label: `${option.label}${number}`,
      code: pick(drafts.codesOf(asked), number + at) ?? option.code,
    })),
  })),
  changing((questions, asked, number) => {
    const parent = pick(drafts.parentsFor(questions, asked), number);
    const values = parent && [pick(drafts.triggersOf(parent), number).key];
    return { showIf: parent ? { questionId: parent.id, values } : null };
  }),
];

test("whatever the editor offers leaves a valid form, which reopens unchanged", () => {
  const step = fc.tuple(fc.constantFrom(STEPS[0], ...STEPS), fc.nat(20), fc.nat(50));
  function play(steps) {
    let questions = topicForm();
    for (const [take, at, number] of steps)
      questions = take(questions, at % questions.length, number);
    const saved = templateInput.parse(inputOf(questions));
    assert.deepEqual(toInput(toDraft(saved)).questions, saved.questions);
  }
  fc.assert(fc.property(fc.array(step, { maxLength: 40, size: "max" }), play), {
    seed: 3,
    numRuns: 300,
  });
});
