/** The value under `key`, made first if it is not there. */
export function entry(map, key, make) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** Adds up rows' `count` by `keyOf(row)`, as `{ key, count }`, highest first. */
export function ranked(rows, keyOf = (row) => row.key) {
  const totals = new Map();
  for (const row of rows) totals.set(keyOf(row), (totals.get(keyOf(row)) ?? 0) + row.count);
  return [...totals]
    .map(([key, count]) => ({ key, count }))
    .sort((a, b) => b.count - a.count || String(a.key).localeCompare(String(b.key)));
}

export const sumOf = (rows) => rows.reduce((total, row) => total + row.count, 0);

/**
 * Returns `{ count, of }`: the total count of the rows that meet a condition, and that of all rows.
 */
export const shareOf = (rows, condition) => ({
  count: sumOf(rows.filter(condition)),
  of: sumOf(rows),
});

/** A count for each of `keys`, in their order, zeros included. */
export const inOrder = (keys, rows) =>
  keys.map(String).map((key) => ({ key, count: sumOf(rows.filter((row) => row.key === key)) }));

/** A copy of a typed array with room for `length` items, and as many again. */
export function enlarged(array, length) {
  const larger = new array.constructor(2 * length);
  larger.set(array);
  return larger;
}
