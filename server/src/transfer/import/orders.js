import { readDate } from "../sheets/dates.js";

const OTHER = { dmy: "mdy", mdy: "dmy" };

/** The order in which a country's main language writes a date. */
export function usualOrderIn(country) {
  const { language } = new Intl.Locale("und", { region: country }).maximize();
  const [first] = new Intl.DateTimeFormat(`${language}-${country}`).formatToParts(0);
  return first.type === "month" ? "mdy" : "dmy";
}

/** Watches one column's dates, to learn whether they put the day or the month first. */
export function createOrderWitness() {
  const seen = { dmy: { count: 0 }, mdy: { count: 0 }, either: { count: 0 } };

  function see(written, row) {
    const date = readDate(written);
    if (!date || date.dmy === date.mdy) return;
    const kind = seen[date.dmy && date.mdy ? "either" : date.dmy ? "dmy" : "mdy"];
    kind.count += 1;
    kind.first ??= { row, written, dmy: date.dmy, mdy: date.mdy };
  }

  const doubt = (name, { first }) => ({
    order: null,
    doubt: { name, row: first.row, value: first.written },
  });

  function verdictOnGiven(given, expected) {
    const [fitting, against] = [seen[given], seen[OTHER[given]]];
    // One date against the expected order is a slip, and its row is left out by name.
    const slip = against.count === 1 && given === expected;
    return against.count > fitting.count && !slip
      ? doubt("order_contradicted", against)
      : { order: given };
  }

  /**
   * `{ order }`, or a null order with the `doubt` to ask about. `given` is the order asked for this
   * column, `inherited` the one asked for the report's date, and `usual` the country's.
   */
  function verdict({ given, inherited, usual }) {
    const expected = inherited ?? usual;
    if (given) return verdictOnGiven(given, expected);
    const shown = Object.keys(OTHER).filter((order) => seen[order].count > 0);
    if (shown.length === 0) {
      return seen.either.count === 0 || inherited
        ? { order: expected }
        : doubt("date_order", seen.either);
    }
    const [rarer, commoner] = Object.keys(OTHER).sort((a, b) => seen[a].count - seen[b].count);
    if (shown.length === 2) {
      return inherited === commoner ? { order: commoner } : doubt("orders_mixed", seen[rarer]);
    }
    const lone = seen[commoner].count === 1 && commoner !== expected && seen.either.count > 0;
    return lone ? doubt("order_of_one_row", seen[commoner]) : { order: commoner };
  }

  return {
    see,
    verdict,
    /** A date whose meaning depends on the order, if the column has one. */
    example: () => seen.either.first ?? seen.dmy.first ?? seen.mdy.first,
  };
}
