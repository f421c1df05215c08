import { bisectLeft } from "d3-array";
import { stemsOf } from "../reports/wording.js";
import { entry } from "../facts/counts.js";

const LEAST_LIKENESS = 0.6;

const newList = () => [];

/** Gives `stems(text)`, a text's distinct stems as numbers. It works on each different word once. */
export function createStemmer() {
  const numbers = new Map();
  const words = new Map();
  const numberOf = (stem) => entry(numbers, stem, () => numbers.size);
  const stemsOfWord = (word) => words.set(word, [...stemsOf(word)].map(numberOf)).get(word);
  return (text) => {
    const stems = [];
    for (const word of text.split(" ")) {
      for (const stem of words.get(word) ?? stemsOfWord(word)) {
        if (!stems.includes(stem)) stems.push(stem);
      }
    }
    return stems;
  };
}

/**
 * Indexes lists of stems, and returns `lastAlike(stems, end)`. That finds the last index before
 * `end` whose list has a high enough cosine similarity with `stems`, or -1. It looks only at lists
 * that share a stem, by going backwards through the positions of all the stems together.
 */
export function indexStems(lists) {
  const holders = new Map();
  lists.forEach((stems, place) => {
    for (const stem of stems) entry(holders, stem, newList).push(place);
  });
  return (stems, end) => {
    const runs = stems.map((stem) => holders.get(stem)).filter(Boolean);
    const left = runs.map((run) => bisectLeft(run, end));
    for (let place = end; place >= 0;) {
      let shared = 0;
      let next = -1;
      for (let at = 0; at < runs.length; at++) {
        if (left[at] > 0 && runs[at][left[at] - 1] === place) {
          shared++;
          left[at]--;
        }
        if (left[at] > 0) next = Math.max(next, runs[at][left[at] - 1]);
      }
      if (shared > 0 && shared / Math.sqrt(stems.length * lists[place].length) >= LEAST_LIKENESS) {
        return place;
      }
      place = next;
    }
    return -1;
  };
}
