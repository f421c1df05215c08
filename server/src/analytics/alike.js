const LEAST_LIKENESS = 0.6;
const NONE = [];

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
  // For each stem, the places in `added` of the lists that hold it.
  const holders = Array(kinds).fill(NONE);
  const isSought = new Uint8Array(kinds);
  let shortest = Infinity;

  const sizeOf = (list) => starts[list + 1] - starts[list];

  function mark(list, value) {
    for (let at = starts[list]; at < starts[list + 1]; at++) isSought[stems[at]] = value;
  }

  /** The holders of each of a list's stems, most first. On so few, `sort` is several times slower. */
  function holdersOf(list) {
    const runs = [];
    for (let at = starts[list]; at < starts[list + 1]; at++) {
      const run = holders[stems[at]];
      let place = runs.push(run) - 1;
      for (; place > 0 && runs[place - 1].length < run.length; place--) {
        runs[place] = runs[place - 1];
      }
      runs[place] = run;
    }
    return runs;
  }

  /** The last of `places` that is after `found` and alike to the marked `list`, or else `found`. */
  function lastAmong(places, list, found) {
    const size = sizeOf(list);
    for (let step = places.length - 1; step >= 0 && places[step] > found; step--) {
      const other = added[places[step]];
      const end = starts[other + 1];
      let shared = 0;
      for (let at = starts[other]; at < end; at++) shared += isSought[stems[at]];
      if (areAlike(shared, size, sizeOf(other)) && other !== list) return places[step];
    }
    return found;
  }

  return {
    add(list) {
      if (sizeOf(list) === 0) return;
      for (let at = starts[list]; at < starts[list + 1]; at++) {
        if (holders[stems[at]] === NONE) holders[stems[at]] = [];
        holders[stems[at]].push(added.length);
      }
      added.push(list);
      shortest = Math.min(shortest, sizeOf(list));
    },
    lastAlike(list) {
      const runs = holdersOf(list);
      let found = -1;
      mark(list, 1);
      for (let left = runs.length; areAlike(left, runs.length, Math.max(left, shortest)); left--) {
        found = lastAmong(runs[left - 1], list, found);
      }
      mark(list, 0);
      return found < 0 ? -1 : added[found];
    },
  };
}
