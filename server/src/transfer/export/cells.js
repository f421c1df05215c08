import { hidesAuthor } from "@osr/domain/access";
import { presentAuthor, presentPerson } from "../../reports/present.js";
import { localIso } from "../../time.js";

/* A cell is text, a number, nothing, or `{ date }`: a local "YYYY-MM-DD", with or without " HH:mm". */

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
    moment: (time) =>
      time && { date: localIso(time, viewer.org.timezone).slice(0, 16).replace("T", " ") },
    day: (date) => date && { date },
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
