import { CATEGORIES, LANGUAGES, SEVERITIES } from "@osr/domain/model";
import { fold } from "@osr/domain/text";
import { translatorFor } from "../../texts.js";
import { plain } from "../sheets/heading.js";

/* The words of a register that need no question, in English and Spanish. */

export const inEveryLanguage = (key) =>
  LANGUAGES.map((language) => plain(translatorFor(language)(key)));

const lookup = (values, wordsFor) =>
  new Map(values.flatMap((value) => wordsFor(value).map((word) => [word, value])));

const ROMAN = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x"];
// The three- and five-step scales of a risk matrix, with both genders in Spanish.
const GRADES = {
  1: ["very low", "muy baja", "muy bajo"],
  2: ["low", "baja", "bajo"],
  3: ["medium", "media", "medio", "moderado"],
  4: ["high", "alta", "alto"],
  5: ["very high", "muy alta", "muy alto", "muy grave", "critico"],
};
const SEVERITY_WORDS = lookup(SEVERITIES, (severity) => [
  ...GRADES[severity],
  ...inEveryLanguage(`domain:severity.${severity}`),
]);
// "4", "4.0", "IV", and a level followed by its name: "4 - High".
const LEVEL = /^(\d+|[ivx]+)(?:[.,]0+|\W+(\p{L}{2}[\p{L} )]*))?$/u;

/** A severity's wording as `{ level, counted, roman }`, where the level may lie off the scale. */
export function levelOf(written) {
  const [, count, name] = LEVEL.exec(fold(written)) ?? [];
  const roman = ROMAN.indexOf(count) + 1;
  const level = roman || Number(count);
  const named = SEVERITY_WORDS.get(plain(count ? (name ?? "") : written));
  if (Number.isNaN(level)) return named && { level: named };
  // In "1 - Critical" the scale runs the other way.
  if (!roman && Math.abs(level - named) > 2) return undefined;
  return { level, counted: true, roman: roman > 0 };
}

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

export const categoryOf = (written) => CATEGORY_WORDS.get(stemsOf(written));

const STATES = {
  closed:
    /^(closed|resolved|done|completed?|fixed|rejected|cancell?ed|yes|si|ok|(cerrad|resuelt|ejecutad|cumplid|finalizad|terminad|solucionad|corregid|realizad|rechazad|cancelad)[oa])$/,
  open: /^(open|pending|in (progress|review)|ongoing|overdue|submitted|action planned|no|pendiente|abiert[oa]|vencid[oa]|en (proceso|curso|ejecucion|revision)|sin cerrar|enviado)$/,
};

/** "open" or "closed", if the wording says which. */
export const stateOf = (written) =>
  Object.keys(STATES).find((state) => STATES[state].test(plain(written)));

const PLACEHOLDER = /^([-–—]+|n\/?a|no aplica)$/i;

export const isPlaceholder = (written) => PLACEHOLDER.test(written);
