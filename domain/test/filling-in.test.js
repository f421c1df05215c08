import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { organisationChange } from "../src/accounts.js";
import { formsInLanguage, mainFormOf } from "../src/form-choice.js";
import { QUESTION_KINDS } from "../src/model.js";
import { dialLink } from "../src/phone.js";
import { kindOf, possibleAnswers } from "../src/question-kinds.js";

const SEEDED = { seed: 1, numRuns: 300 };

test("an emergency number is dialled as it is meant, or refused", () => {
  for (const [emergencyPhone, link] of [
    ["123", "tel:123"],
    ["#888", "tel:%23888"],
    ["*611#", "tel:*611%23"],
    ["+57 (601) 555-0100", "tel:+576015550100"],
    ["601 555 0100 #45", "tel:6015550100,45"],
    ["601.555.0100 Ext. 45", "tel:6015550100,45"],
    ["601 555 0100,,45#", "tel:6015550100,,45%23"],
    ...["---", "#", "+", "( )", "12+3", ",123", "123 or 911"].map((typed) => [typed, null]),
  ]) {
    assert.equal(dialLink(emergencyPhone), link, emergencyPhone);
    assert.equal(organisationChange.safeParse({ emergencyPhone }).success, link !== null);
  }
  assert.ok(organisationChange.safeParse({ emergencyPhone: "" }).success);
});

test("a number that is accepted loses no digit, and nothing of it falls outside the link", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123456789012345 #*+,-()x"), maxLength: 20 });
  const keepsDigits = (number) => {
    const link = dialLink(number);
    if (!link) return;
    const digitsOf = (text) => text.replace(/\D/g, "");
    assert.equal(digitsOf(decodeURIComponent(new URL(link).pathname)), digitsOf(number));
  };
  fc.assert(fc.property(typed, keepsDigits), SEEDED);
});

test("every kind of question has a row of its own, and accepts each answer that it offers", () => {
  const questions = QUESTION_KINDS.map((kind) => ({ kind, options: ["Day", "Night"] }));
  assert.equal(new Set(questions.map(kindOf)).size, QUESTION_KINDS.length);
  for (const question of questions) {
    const { fits } = kindOf(question);
    assert.ok(possibleAnswers(question).every((answer) => fits(answer, question)));
    assert.equal(
      fits({}, question, () => true),
      false,
    );
  }
});

const form = (title, first, starter = null, language = null) => ({
  ...{ title, starter, language, category: starter ?? "unsafe_condition" },
  questions: [{ kind: "area" }, { kind: first }, { kind: "text" }],
});
const FORKLIFT = form("Forklift", "yes_no");
const OWN = form("Own", "text");
const ENGLISH = form("English", "text", "unsafe_condition", "en");
const SPANISH = form("Spanish", "text", "unsafe_condition", "es");
const HAZARD = form("Hazard", "choice", "hazard", "en");

test("a ready-made form is offered once, in the person's language if it exists in it", () => {
  const all = [FORKLIFT, ENGLISH, SPANISH, HAZARD];
  assert.deepEqual(formsInLanguage(all, "es"), [FORKLIFT, SPANISH, HAZARD]);
  assert.deepEqual(formsInLanguage(all, "en"), [FORKLIFT, ENGLISH, HAZARD]);
});

test("the main form is the ready-made one, and never a checklist or a guess between two", () => {
  assert.equal(mainFormOf([FORKLIFT, OWN, ENGLISH, SPANISH], "es"), SPANISH);
  assert.equal(mainFormOf([FORKLIFT, SPANISH, ENGLISH], "en"), ENGLISH);
  assert.equal(mainFormOf([FORKLIFT, ENGLISH], "es"), ENGLISH);
  assert.equal(mainFormOf([FORKLIFT, OWN], "en"), OWN);
  assert.equal(mainFormOf([FORKLIFT, HAZARD], "en"), undefined);
  assert.equal(mainFormOf([OWN, form("Another", "text")], "en"), undefined);
});
