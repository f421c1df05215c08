import { newArea } from "@osr/domain/accounts";
import { textProblem } from "@osr/domain/fields";
import { CATEGORIES, LANGUAGES, LIMITS, SEVERITIES } from "@osr/domain/model";
import { shorten } from "@osr/domain/text";
import { translatorFor } from "../../texts.js";
import { DAY, dayOf } from "../../time.js";
import { momentOf, readDate } from "../sheets/dates.js";
import { plain } from "../sheets/heading.js";

const inEveryLanguage = (key) => LANGUAGES.map((language) => plain(translatorFor(language)(key)));
const lookup = (values, wordsFor) =>
  new Map(values.flatMap((value) => wordsFor(value).map((word) => [word, value])));

const ROMAN = ["i", "ii", "iii", "iv", "v"];
// The three- and five-step scales of a risk matrix, with both genders in Spanish.
const GRADES = {
  1: ["very low", "muy baja", "muy bajo"],
  2: ["low", "baja", "bajo"],
  3: ["medium", "media", "medio", "moderado"],
  4: ["high", "alta", "alto"],
  5: ["very high", "muy alta", "muy alto", "muy grave", "critico"],
};
const SEVERITY_WORDS = lookup(SEVERITIES, (severity) => [
  ROMAN[severity - 1],
  ...GRADES[severity],
  ...inEveryLanguage(`domain:severity.${severity}`),
]);
const SHORT_FORMS = {
  unsafe_condition: ["unsafe", "condition", "condicion", "cond insegura"],
  training_need: ["training", "capacitacion", "formacion", "entrenamiento"],
};
// Drops a last "e" too, so that "incidente" and "incidentes" meet.
const stemsOf = (text) => plain(text).replace(/e?s?\b/g, "");
const CATEGORY_WORDS = lookup(CATEGORIES, (category) =>
  [
    category,
    ...inEveryLanguage(`domain:category.${category}`),
    ...(SHORT_FORMS[category] ?? []),
  ].map(stemsOf),
);
const NO_AREA_WORDS = inEveryLanguage("domain:noArea");
const PLACEHOLDER = /^([-–—]+|#?n\/?a)$/i;

/** Why a row is left out: a key of `transfer:skip` and what its message needs. */
export class Skip {
  constructor(name, written = "", values = {}) {
    this.key = `transfer:skip.${name}`;
    this.values = { value: shorten(written, 40), ...values };
  }
}

function severityOf(written) {
  // "4", "4.0", "IV", "Serious", and a level followed by its name: "4 - High".
  const [, level = written] = /^(\d|[iv]+)(?:[.,]0+|\W+\p{L}{4}[\p{L} )]*)?$/iu.exec(written) ?? [];
  const severity = SEVERITY_WORDS.get(plain(level)) ?? (/^\d$/.test(level) && Number(level));
  if (!SEVERITIES.includes(severity)) throw new Skip("severity", written);
  return severity;
}

function areaOf(written) {
  if (NO_AREA_WORDS.includes(plain(written))) return null;
  const parsed = newArea.shape.name.safeParse(written.replace(/\s+/g, " "));
  if (!parsed.success) throw new Skip("area", written);
  return parsed.data;
}

function textOf(written) {
  const found = textProblem(written, 0, LIMITS.answer);
  if (found) throw new Skip(found.max ? "too_long" : "characters", written, { max: found.max });
  return written;
}

/**
 * Gives a function from a row's cells to the facts of a report; it throws a Skip for a row that
 * cannot be taken. `columns` holds each field's position, and `width` is the header's.
 */
export function rowReader({ columns, width, order, zone, now }) {
  const today = dayOf(now, zone);

  function whenOf(written, field) {
    const date = readDate(written);
    if (!date?.[order]) throw new Skip(field, written);
    if (date[order] > today) throw new Skip("future", written);
    const at = momentOf(date[order], date.time, zone);
    if (!(at >= DAY)) throw new Skip(field, written);
    return Math.min(at, now);
  }

  function resolvedOf(written, submittedAt) {
    const at = whenOf(written, "resolved");
    if (dayOf(at, zone) < dayOf(submittedAt, zone)) throw new Skip("resolved_early", written);
    return Math.max(at, submittedAt);
  }

  return (cells) => {
    // In CSV, cells past the header come from an unquoted separator, which has cut a text short.
    if (cells.slice(width).some(Boolean)) throw new Skip("extra_cells");
    const optional = (field, read) => {
      const written = cells[columns[field]];
      return written && (field === "text" || !PLACEHOLDER.test(written)) ? read(written) : null;
    };
    const submittedAt = optional("date", (written) => whenOf(written, "date"));
    if (submittedAt === null) throw new Skip("no_date");
    const wording = optional("category", textOf);
    const category = wording ? CATEGORY_WORDS.get(stemsOf(wording)) : "general";
    return {
      submittedAt,
      resolvedAt: optional("resolved", (written) => resolvedOf(written, submittedAt)),
      area: optional("area", areaOf),
      text: optional("text", textOf),
      severity: optional("severity", severityOf),
      category: category ?? "general",
      ownCategory: category ? null : wording,
    };
  };
}
