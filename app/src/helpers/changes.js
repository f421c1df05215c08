export const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** The fields of `now` that differ from at least one of the `earlier` versions. */
export const changesIn = (now, earlier) =>
  Object.fromEntries(
    Object.entries(now).filter(([name, value]) => earlier.some((old) => !isSame(old[name], value))),
  );
