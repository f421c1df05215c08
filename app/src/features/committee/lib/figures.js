import { INDICATORS } from "@osr/domain/indicators";
import { CATEGORIES } from "@osr/domain/model";
import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { indicatorText, targetText } from "../../indicators";
import { listing, marked, note, section, subheading, table, withDetail } from "./paper";
import { isMonth, periodName, say } from "./words";

/* The sections of the pack that set a period's figures beside those of the one before. */

const VERDICT_TONES = { met: "green", missed: "red" };

const periodColumns = ({ current, previous }, textOf, width) =>
  [current, previous].map((figures) => [
    periodName(figures.period),
    (row) => textOf(figures, row),
    width,
  ]);

/** `rows` are `[label, valueOf(figures)]`. */
const compared = (pack, rows) =>
  table(rows, [
    [say("column.figure"), ([label]) => label, 56],
    ...periodColumns(pack, (figures, [, valueOf]) => formatNumber(valueOf(figures)), 22),
  ]);

const rowsOf = (names, holderOf = (figures) => figures) =>
  names.map((name) => [say(`figure.${name}`), (figures) => holderOf(figures)[name]]);

export function summary(pack) {
  const ofCategory = (category) => [
    `– ${say(`domain:category.${category}`)}`,
    ({ byCategory }) => byCategory.find((row) => row.category === category)?.count ?? 0,
  ];
  return section(
    "summary",
    compared(pack, [
      ...rowsOf(["reports"]),
      ...CATEGORIES.map(ofCategory),
      ...rowsOf(["serious", "rejected", "accidents", "lostDays", "chargedDays", "workers"]),
    ]),
  );
}

const byMonth = ({ months }) => [
  subheading("months"),
  table(months, [
    [say("column.month"), ({ from }) => formatDay(from, "MMM"), 10],
    ...["reports", "accidents", "lostDays", "workers"].map((name) => [
      say(`figure.${name}`),
      (month) => formatNumber(month[name]),
      15,
    ]),
    ...["frequency", "severity"].map((name) => [
      say(`indicators:name.${name}`),
      (month) => indicatorText(name, month[name]),
      15,
    ]),
  ]),
];

export function indicators(pack) {
  const { current, targets } = pack;
  const described = (name) =>
    withDetail(say(`indicators:name.${name}`), say(`indicators:definition.${name}`));
  function judged(name) {
    if (targets[name] === null) return formatNumber(null);
    const verdict = current.verdicts[name];
    const words = verdict && marked(say(`indicators:verdict.${verdict}`), VERDICT_TONES[verdict]);
    return withDetail(words, targetText(name, targets[name]));
  }
  return section(
    "indicators",
    table(INDICATORS, [
      [say("column.indicator"), described, 48],
      ...periodColumns(pack, (figures, name) => indicatorText(name, figures[name]), 17),
      [say("column.target"), judged, 18],
    ]),
    current.unrecorded > 0 && note(say("indicators:unrecorded", { count: current.unrecorded })),
    note(say("indicators:silence")),
    !isMonth(current.period) && byMonth(pack),
  );
}

export function checks(pack) {
  if ([pack.current, pack.previous].every(({ checks: { total, due } }) => total + due === 0)) {
    return section("checks", note(say("none")));
  }
  const places = ({ byArea }) => byArea.map(({ name, failed }) => `${name} (${failed})`).join(", ");
  return section(
    "checks",
    compared(
      pack,
      rowsOf(["total", "passed", "due", "done"], (figures) => figures.checks),
    ),
    subheading("failing"),
    listing({ items: pack.failingChecks }, [
      [say("column.question"), ({ label, formTitle }) => withDetail(label, formTitle), 56],
      [say("column.failed"), ({ failed, answered }) => say("outOf", { failed, answered }), 14],
      [say("column.area"), places, 30],
    ]),
  );
}
