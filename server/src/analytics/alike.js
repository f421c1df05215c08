import { stemsOf } from "../reports/wording.js";
import { entry } from "../facts/counts.js";

const LEAST_LIKENESS = 0.6;

const newList = () => [];

/** Gives `stems(text)`, a text's distinct stems as numbers. It works on each different word once. */
export function createStemmer() {
  const numbers = new Map();
  const words = new Map();
  const numberOf = (stem) => entry(numbers, stem, () => numbers.size);
  return (text) => {
    const stems = [];
    for (const word of text.split(" ")) {
      for (const stem of entry(words, word, () => [...stemsOf(word)].map(numberOf))) {
        if (!stems.includes(stem)) stems.push(stem);
      }
    }
    return stems;
  };
}

/**
 * Indexes lists of stems, and gives `alikeTo(stems)`: the places of those whose cosine with `stems`
 * is high enough. Only the lists that share a stem with it are looked at.
 */
export function indexStems(lists) {
  const holders = new Map();
  lists.forEach((stems, place) => {
    for (const stem of stems) entry(holders, stem, newList).push(place);
  });
  const shared = new Uint16Array(lists.length);
  return (stems) => {
    const touched = [];
    for (const stem of stems) {
      for (const place of holders.get(stem) ?? []) if (shared[place]++ === 0) touched.push(place);
    }
    return touched.filter((place) => {
      const likeness = shared[place] / Math.sqrt(stems.length * lists[place].length);
      shared[place] = 0;
      return likeness >= LEAST_LIKENESS;
    });
  };
}
