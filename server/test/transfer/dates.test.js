import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DateTime } from "luxon";
import { createOrderWitness, usualOrderIn } from "../../src/transfer/import/orders.js";
import { readDate } from "../../src/transfer/sheets/dates.js";

const DAY_FIRST = ["d/M/yyyy", "dd-MM-yy", "dd.MM.yyyy HH:mm", "d/M/yyyy, h:mm:ss a"];
const MONTH_FIRST = ["M/d/yyyy", "MM/dd/yy h:mm a"];
const PLAIN = [
  "yyyy-MM-dd",
  "yyyy/M/d H:mm",
  "yyyyMMdd",
  "yyyy-MM-dd'T'HH:mm:ss.SSSZZ",
  "dd-MMM-yy",
  "ddMMMyyyy",
  "MMM d, yyyy",
  "d 'de' MMMM 'de' yyyy",
  "EEEE, d MMMM yyyy",
  "EEE, d MMM yyyy",
];

test("every spelling of a day reads back as that day, in English and Spanish", () => {
  const spelling = fc.constantFrom(
    ...[...DAY_FIRST, ...PLAIN].map((format) => [format, "dmy"]),
    ...[...MONTH_FIRST, ...PLAIN].map((format) => [format, "mdy"]),
  );
  const minutes = fc.integer({ min: 0, max: 60 * 365 * 24 * 60 });
  const property = fc.property(minutes, spelling, fc.constantFrom("en", "es-CO"), (...given) => {
    const [minute, [format, order], locale] = given;
    const moment = DateTime.fromMillis(minute * 60_000, { zone: "utc", locale });
    const date = readDate(moment.toFormat(format));
    assert.equal(date?.[order], moment.toISODate(), moment.toFormat(format));
    if (format.includes("mm")) assert.equal(date.time.slice(0, 5), moment.toFormat("HH:mm"));
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});

test("what is not a date is not read as one", () => {
  const texts = ["31/02/2024", "2024-13-01", "2024-01-01 25:00", "3/2024", "12", "soon", "1 2 foo"];
  for (const text of texts) assert.equal(readDate(text), null, text);
});

test("the order of day and month is taken only from dates that settle it", () => {
  function orderOf(dates, setting) {
    const witness = createOrderWitness();
    dates.forEach(witness.see);
    return witness.verdict({ usual: usualOrderIn("CO"), ...setting }).order;
  }
  assert.equal(orderOf(["01/02/2024", "13/02/2024"]), "dmy");
  assert.equal(orderOf(["01/02/2024", "02/13/2024", "02/14/2024"]), "mdy");
  assert.equal(orderOf(["01/02/2024", "02/13/2024"]), null);
  assert.equal(orderOf(["01/02/2024", "02/13/2024"], { usual: usualOrderIn("US") }), "mdy");
  assert.equal(orderOf(["2024-02-13", "01/02/2024"]), null);
  assert.equal(orderOf(["01/02/2024"], { inherited: "mdy" }), "mdy");
  assert.equal(orderOf(["13/02/2024", "02/13/2024"]), null);
  assert.equal(orderOf(["01/02/2024", "13/02/2024"], { given: "mdy" }), null);
  assert.ok(orderOf(["05/05/2024", "2024-01-02"]));
});
