import { hidesAuthor } from "@osr/domain/access";
import { presentAuthor, presentPerson } from "../../reports/present.js";
import { localIso } from "../../time.js";

const LIKE_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
// Both separators are quoted, since a spreadsheet may split on the one that was not chosen.
const NEEDS_QUOTES = /[",;\t\r\n]/;

function cellOf(value) {
  if (typeof value !== "string") return value ?? "";
  const text = LIKE_A_FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export const lineWriter = (separator) => (values) => `${values.map(cellOf).join(separator)}\r\n`;

function remembered(work) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key);
}

/** Words the values of one page. Looking a text up anew for each cell would take most of the time. */
export function wordingFor(viewer) {
  const t = remembered(viewer.t);
  const names = { ...viewer, t };
  return {
    t,
    code: (group, code) => code && t(`domain:${group}.${code}`),
    flag: (value) => (value === null ? null : t(value ? "domain:yes" : "domain:no")),
    moment: (time) => time && localIso(time, viewer.org.timezone).slice(0, 16).replace("T", " "),
    hidesAuthor: (report) => hidesAuthor(viewer.user, report),
    guest: (report) => presentAuthor(viewer, report, {}).displayName,
    person: (person) => presentPerson(names, person).displayName,
  };
}

/* `columns` maps a heading's key in `transfer:column` to a function of a row and the wording. */

export const headingsOf = (columns, t) =>
  Object.keys(columns).map((key) => t(`transfer:column.${key}`));

export function rowMaker(columns, say) {
  const getters = Object.values(columns);
  return (row) => getters.map((get) => get(row, say));
}
