import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createStemmer, indexStems } from "../../src/analytics/alike.js";
import { stemsOf, wordingLikeness } from "../../src/reports/wording.js";

const WORDS = [
  "Leak,",
  "leaking",
  "the",
  "grúa",
  "GRUA",
  "guard/press",
  "loose",
  "oil",
  "door",
  "ramp",
];
const text = fc.array(fc.constantFrom(...WORDS), { maxLength: 6 }).map((words) => words.join(" "));

test("the index finds what comparing every pair would find", () => {
  const agrees = (texts, sought, skipped) => {
    const stems = createStemmer();
    const end = Math.max(0, texts.length - skipped);
    const expected = texts
      .slice(0, end)
      .findLastIndex((other) => wordingLikeness(stemsOf(sought), stemsOf(other)) >= 0.6);
    assert.equal(indexStems(texts.map(stems))(stems(sought), end), expected);
  };
  fc.assert(fc.property(fc.array(text, { maxLength: 20 }), text, fc.nat(5), agrees), {
    seed: 7,
    numRuns: 500,
  });
});
