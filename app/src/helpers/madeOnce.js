/** Remembers what `make` gives for each list of plain values. Nothing is forgotten, so keep them few. */
export function madeOnce(make) {
  const made = new Map();
  return (...values) => {
    const key = values.join();
    if (!made.has(key)) made.set(key, make(...values));
    return made.get(key);
  };
}
