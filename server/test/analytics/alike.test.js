import assert from "node:assert/strict";
import { test } from "node:test";
import { cumsum } from "d3-array";
import fc from "fast-check";
import { createStemIndex } from "../../src/analytics/alike.js";
import { wordingLikeness } from "../../src/reports/wording.js";

const KINDS = 12;
const list = fc.uniqueArray(fc.nat(KINDS - 1), { maxLength: 9 });

test("the index finds what comparing every pair would find", () => {
  const agrees = (lists) => {
    const starts = [0, ...cumsum(lists, ({ length }) => length)];
    const index = createStemIndex({ stems: lists.flat(), starts, kinds: KINDS });
    // From the last list to the first, so that the order of adding is not that of the lists.
    for (let added = lists.length - 1; added >= 0; added--) {
      index.add(added);
      lists.forEach((sought, self) => {
        const isAlike = (other) => wordingLikeness(new Set(sought), new Set(other)) >= 0.6;
        const expected = lists.findIndex(
          (other, at) => at >= added && at !== self && isAlike(other),
        );
        assert.equal(index.lastAlike(self), expected);
      });
    }
  };
  fc.assert(fc.property(fc.array(list, { maxLength: 20 }), agrees), { seed: 7, numRuns: 500 });
});
