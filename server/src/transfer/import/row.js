import { LONGEST_TITLE } from "@osr/domain/actions";
import { textProblem } from "@osr/domain/fields";
import { LIMITS } from "@osr/domain/model";
import { shorten, tidy } from "@osr/domain/text";
import { DAY, dayOf } from "../../time.js";
import { momentOf, readDate, readTime } from "../sheets/dates.js";
import { placeWording } from "./areas.js";
import { isPlaceholder } from "./vocabulary.js";

const SHORTEST_TITLE = 3;
const LONGEST_KEY = 100;
const WHOLE_NUMBER = /^(\d+)[.,]0$/;
const LAST_DUE_DATE = "2099-12-31";
// The export puts an apostrophe before whatever a spreadsheet would run as a formula.
const GUARDED = /^'(?=[=+\-@])/;

/** Why a row is left out: a key of `transfer:skip` and what its message needs. */
export class Skip {
  constructor(name, written = "", values = {}) {
    this.key = `transfer:skip.${name}`;
    this.values = { value: shorten(written, 40), ...values };
  }
}

/** In CSV, cells past the heading come from an unquoted separator, which has shifted the others. */
export const spillsOver = ({ sheet, names }, cells) =>
  sheet === null && cells.slice(names.length).some(Boolean);

const cleaned = (cell) => (cell ? tidy(cell).replace(GUARDED, "") : "");

/** Gives a function from a field to what the row says for it, which is "" if nothing. */
export const cellReader = (columns, cells) => {
  function read(field) {
    const written = cleaned(cells[columns[field]]);
    return field !== "text" && isPlaceholder(written) ? "" : written;
  }
  return (field) => (field === "area" ? placeWording(read("area"), read("site")) : read(field));
};

// A word such as "Pendiente" can stand where a date is yet to come.
const triesDate = (written) => /\d/.test(written);

/** The wording that says whether a row with no closing date is closed. */
export const statusWordOf = (cell) =>
  triesDate(cell("resolved")) ? "" : cell("status") || cell("resolved");

export function isOpen(cell, words) {
  const word = statusWordOf(cell);
  return word ? words.match("status", word).value === "open" : !triesDate(cell("resolved"));
}

function textOf(written, max = LIMITS.answer) {
  const found = textProblem(written, 0, max);
  if (found) throw new Skip(found.max ? "too_long" : "characters", written, { max: found.max });
  return written || null;
}

function dateReader({ dates }, zone, now) {
  const orders = Object.fromEntries(dates.map(({ field, order }) => [field, order]));
  const today = dayOf(now, zone);
  function dateOf(field, written) {
    const date = readDate(written);
    if (!date) throw new Skip(field, written);
    const day = date[orders[field]];
    if (!day) throw new Skip(`not_${orders[field]}`, written);
    if (day < "1970" || day > LAST_DUE_DATE) throw new Skip(field, written);
    return { day, time: date.time };
  }
  /** `timed` is false for a bare day, and for the midnight that programs write in its place. */
  function pastMoment(field, written, hour) {
    const { day, time: own } = dateOf(field, written);
    if (day > today) throw new Skip("future", written);
    const time = hour ? readTime(hour) : own;
    if (hour && !time) throw new Skip("time", hour);
    const at = momentOf(day, time, zone);
    if (!(at >= DAY)) throw new Skip(field, written);
    return { at: Math.min(at, now), timed: Boolean(hour || (time && time !== "00:00:00")) };
  }
  return { dateOf, pastMoment };
}

/**
 * Gives a function from a row's cells to what it says of a report, in the shape of `record.js` but
 * with null wherever the row is silent. It throws a Skip for a row that cannot be taken.
 */
export function rowReader(table, surveyed, { openRows, zone, now, t }) {
  const { columns, kept, words, hasSite } = surveyed;
  const { dateOf, pastMoment } = dateReader(surveyed, zone, now);

  function closingOf(written, sent) {
    if (!triesDate(written)) return null;
    const closed = pastMoment("resolved", written);
    if (dayOf(closed.at, zone) < dayOf(sent.at, zone)) throw new Skip("resolved_early", written);
    return { ...closed, at: Math.max(closed.at, sent.at) };
  }

  function actionOf(cell) {
    const written = textOf(cell("action"));
    if (textProblem(written ?? "", SHORTEST_TITLE, LIMITS.answer)) return null;
    const title = shorten(written, LONGEST_TITLE);
    const ownerId = cell("owner") ? words.match("owner", cell("owner")).value : null;
    const notes = [
      title !== written && written,
      cell("owner") &&
        !ownerId &&
        t("transfer:owner_in_file", { name: shorten(cell("owner"), 80) }),
    ];
    const dueDate = triesDate(cell("due")) ? dateOf("due", cell("due")).day : null;
    const description = textOf(notes.filter(Boolean).join("\n"));
    return { title, description, ownerId, dueDate };
  }

  return (cells) => {
    if (spillsOver(table, cells)) throw new Skip("extra_cells");
    const cell = cellReader(columns, cells);
    const matched = (field) => (cell(field) ? words.match(field, cell(field)) : null);
    if (!cell("date")) throw new Skip("no_date");
    const sent = pastMoment("date", cell("date"), cell("time"));
    if (cell("site") && !hasSite(cell("site"))) throw new Skip("site", cell("site"));
    const [area, severity, category] = ["area", "severity", "category"].map(matched);
    if (area?.needsSite) throw new Skip("which_site", cell("area"));
    if (area && !area.known && !area.value) throw new Skip("area", cell("area"));
    const open = openRows && isOpen(cell, words);
    const action = open ? actionOf(cell) : null;
    // What the report has no place for stays on it in the file's own words.
    const unplaced = [
      ...(cell("site") && !area?.value ? ["site"] : []),
      ...(severity?.value === null ? ["severity"] : []),
      ...(open && !action ? ["owner", "due"].filter(cell) : []),
    ];
    const details = [...unplaced.map((field) => columns[field]), ...kept]
      .map((at) => [table.names[at], textOf(cleaned(cells[at]))])
      .filter(([, text]) => text);
    return {
      sent,
      closed: closingOf(cell("resolved"), sent),
      open: openRows && (open || statusWordOf(cell)) ? open : null,
      key: textOf(cell("key").replace(WHOLE_NUMBER, "$1"), LONGEST_KEY),
      areaId: area?.value ?? null,
      text: textOf(cell("text")),
      severity: severity?.value ?? null,
      category: category?.value ?? null,
      ownCategory: category?.known === false ? textOf(cell("category")) : null,
      details,
      action,
    };
  };
}
