/*
 * Sorts for the search for repeats, in which `Array.prototype.sort` would take a third of the time.
 * An item is an index into `keys`, and items with equal keys keep their order.
 */

/** Sorts in place a list that is short or nearly in order. */
export function insertionSort(items, keys, length = items.length) {
  for (let at = 1; at < length; at++) {
    const item = items[at];
    let place = at;
    for (; place > 0 && keys[items[place - 1]] > keys[item]; place--) {
      items[place] = items[place - 1];
    }
    items[place] = item;
  }
  return items;
}

/** Deals the items into as many equal spans of time, which leaves them nearly in order. */
export function inOrderOfTime(items, times) {
  const { length } = items;
  let [first, last] = [Infinity, -Infinity];
  for (let at = 0; at < length; at++) {
    first = Math.min(first, times[items[at]]);
    last = Math.max(last, times[items[at]]);
  }
  const scale = (length - 1) / (last - first + 1);
  const [spans, starts] = [new Int32Array(length), new Int32Array(length + 1)];
  for (let at = 0; at < length; at++) {
    spans[at] = Math.floor((times[items[at]] - first) * scale);
    starts[spans[at] + 1]++;
  }
  for (let span = 1; span < length; span++) starts[span] += starts[span - 1];
  const dealt = new Int32Array(length);
  for (let at = 0; at < length; at++) dealt[starts[spans[at]]++] = items[at];
  return insertionSort(dealt, times);
}
