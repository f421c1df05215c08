import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkAnswers } from "../src/answers.js";
import { failuresOf, isChecklist } from "../src/checklists.js";
import { newOption, newQuestion, toDraft, toInput } from "../src/form-draft.js";
import { templateInput } from "../src/forms.js";

const ID = "00000000-0000-4000-8000-000000000001";

const saved = (question) =>
  templateInput.safeParse(
    toInput({
      ...toDraft(),
      title: "Round",
      questions: [{ ...newQuestion(ID), label: "Reading", ...question }],
    }),
  );

test("a number fails exactly when it is outside its range, with either decimal mark", () => {
  const tenths = fc.integer({ min: -300, max: 300 }).map((count) => count / 10);
  const marks = fc.constantFrom(".", ",");
  const property = fc.property(tenths, tenths, tenths, marks, (one, other, reading, mark) => {
    const typed = (number) => String(number).replace(".", mark);
    const [low, high] = [Math.min(one, other), Math.max(one, other)];
    const form = saved({ format: "number", passMin: typed(low), passMax: typed(high) }).data;
    const { answers } = checkAnswers(form.questions, { [ID]: typed(reading) });
    assert.deepEqual(answers, [{ questionId: ID, value: String(reading) }]);
    assert.equal(failuresOf(form, answers).length, Number(reading < low || reading > high));
  });
  fc.assert(property, { seed: 18, examples: [[0, 0, 0, "."]] });
});

test("a passing option stays so when it is reworded, and not when the kind changes", () => {
  const options = [newOption("Full", "Topped up"), newOption("Low", "Low")];
  const choice = { kind: "choice", options, passValues: ["Full"], failSeverity: 2 };
  assert.deepEqual(saved(choice).data.questions[0].passValues, ["Topped up"]);
  for (const kind of ["text", "yes_no"]) {
    assert.equal(isChecklist(saved({ ...choice, kind }).data), false);
  }
});

test("a bound that is no number is refused at its field", () => {
  const [issue] = saved({ format: "number", passMax: "ten" }).error.issues;
  assert.deepEqual(issue.path, ["questions", 0, "passMax"]);
  assert.equal(issue.params.key, "domain:problem.answer_number");
});
