import { insertionSort } from "./sorting.js";

const LEAST_LIKENESS = 0.6;

const areAlike = (shared, size, otherSize) =>
  shared / Math.sqrt(size * otherSize) >= LEAST_LIKENESS;

/**
 * An index of the lists of stems of one group that `readStems` gives. `add(list)` puts a list in.
 * `lastAlike(list)` gives the last other one added that has a high enough cosine similarity with
 * it, or -1.
 *
 * A search goes through the lists that hold the rarest of its stems, then the next rarest, and so
 * on. A list that has not come up yet can share only the stems that are left. Soon those are too
 * few, so the many lists that hold only the common stems are never looked at.
 */
export function createStemIndex({ stems, starts, kinds }) {
  const added = [];
  // The lists that hold a stem form a chain, from the latest back. A link is two numbers in `links`:
  // the list's place in `added`, and where the next link is. A chain ends at 0.
  const links = new Int32Array(2 * starts.at(-1) + 2);
  const [latest, counts] = [new Int32Array(kinds), new Int32Array(kinds)];
  const [sought, isSought] = [new Int32Array(kinds), new Uint8Array(kinds)];
  let lastLink = 0;
  let shortest = Infinity;

  const sizeOf = (list) => starts[list + 1] - starts[list];

  /** The place of the last list that holds `stem` and is alike to `list`, if that is after `found`. */
  function lastWith(stem, list, least, found) {
    for (let link = latest[stem]; link > 0 && links[link] > found; link = links[link + 1]) {
      const other = added[links[link]];
      const end = starts[other + 1];
      let shared = 0;
      for (let at = starts[other]; at < end; at++) shared += isSought[stems[at]];
      if (shared < least || other === list) continue;
      if (areAlike(shared, sizeOf(list), sizeOf(other))) return links[link];
    }
    return found;
  }

  return {
    add(list) {
      if (sizeOf(list) === 0) return;
      for (let at = starts[list]; at < starts[list + 1]; at++) {
        const stem = stems[at];
        lastLink += 2;
        links[lastLink] = added.length;
        links[lastLink + 1] = latest[stem];
        latest[stem] = lastLink;
        counts[stem]++;
      }
      added.push(list);
      shortest = Math.min(shortest, sizeOf(list));
    },
    lastAlike(list) {
      const size = sizeOf(list);
      for (let at = 0; at < size; at++) sought[at] = stems[starts[list] + at];
      insertionSort(sought, counts, size);
      // No list is alike that shares fewer stems than this.
      let least = size + 1;
      while (areAlike(least - 1, size, Math.max(least - 1, shortest))) least--;
      let found = -1;
      for (let at = 0; at < size; at++) isSought[sought[at]] = 1;
      for (let at = 0; at <= size - least; at++) found = lastWith(sought[at], list, least, found);
      for (let at = 0; at < size; at++) isSought[sought[at]] = 0;
      return found < 0 ? -1 : added[found];
    },
  };
}
