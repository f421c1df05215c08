import { SEVERITIES } from "@osr/domain/model";
import { shorten } from "@osr/domain/text";
import { readDate, readTime } from "../sheets/dates.js";
import { plain } from "../sheets/heading.js";
import { categoryOf, levelOf, stateOf } from "./vocabulary.js";

const anyOf = (words) => new RegExp(`\\b(${words.split(/,\s+/).join("|")})\\b`);

const CLOSING =
  anyOf(`resolved, resolution, closed?, closing, closure, fixed, completed, completion,
  cierre, resuelt[oa], cerrad[oa], solucion, ejecucion`);
const DEADLINE = anyOf(`due, deadline, target, planned, expected, limite, plazo, compromiso,
  vencimiento, (previst|estimad|programad|propuest|maxim|tentativ)[oa]`);
const OTHER_DATE = anyOf("birth, hired?, review, nacimiento, ingreso, seguimiento, revision");

const most = (test) => (values) => values.filter(test).length * 2 >= values.length;
const withDigits = (values) => values.filter((value) => /\d/.test(value));
// "Pendiente" may stand in a column of closing dates.
const dates = (values) => most(readDate)(withDigits(values));
const onlyDates = (values) =>
  values.length > 0 && most((value) => /\D/.test(value) && readDate(value))(values);
const prose = most((value) => /\p{L}/u.test(value) && !readDate(value));
const names = most((value) => value.length <= 60 && !readDate(value));
const distinct = (values) => new Set(values).size === values.length;
const some = (test) => (values) => values.length > 0 && most(test)(values);

/**
 * Each is a field, what its heading holds, a test of its values, and what the heading must not hold.
 * The first rule that fits a column takes it, so "Date closed" is gone before "Date" is looked for.
 */
const RULES = [
  ["due", DEADLINE, dates, anyOf("dias, days, real, actual")],
  ["resolved", new RegExp(`^(?=.*\\b(real|actual)\\b).*${CLOSING.source}`), dates, DEADLINE],
  ["resolved", CLOSING, (values) => withDigits(values).length > 0 && dates(values), DEADLINE],
  ["resolved", new RegExp(`^(?=.*\\b(fecha|date)\\b).*${CLOSING.source}`), dates, DEADLINE],
  [
    "date",
    anyOf("submitted, enviado, received, reported, reporte, timestamp, marca temporal"),
    onlyDates,
  ],
  ["date", anyOf("date, dt, data, fecha, dia, day"), most(readDate), OTHER_DATE, CLOSING, DEADLINE],
  ["date", /./, onlyDates, OTHER_DATE, CLOSING, DEADLINE],
  [
    "time",
    anyOf("time, hour, hora"),
    some((value) => readTime(value) && !readDate(value)),
    CLOSING,
    anyOf("lost"),
  ],
  [
    "key",
    /^(|n|no|nro|num|numero|number|id|item|consecutivo|folio|ref|(report|case) (no|number|id))$/,
    distinct,
  ],
  [
    "action",
    anyOf("actions?, accion(es)?, medidas?"),
    prose,
    anyOf("tipo, type, estado, status, responsable, owner"),
  ],
  [
    "owner",
    anyOf("responsable, responsible, owner, assigned to, asignado a"),
    prose,
    anyOf("area, reporte"),
  ],
  ["status", anyOf("status, estado"), some(stateOf)],
  [
    "text",
    anyOf(
      `text, desc, description, narrative, summary, details?, texto, descripcion, resumen, detalles?`,
    ),
    prose,
  ],
  [
    "text",
    anyOf(`hallazgo, observacion(es)?, novedad(es)?, condicion, situacion, que (paso|vio|observo),
    what (happened|did you see)`),
    prose,
    anyOf("tipo, clase, type"),
  ],
  [
    "area",
    anyOf("area"),
    names,
    anyOf("jefe, lider, responsable, manager, cuerpo, body, afectada"),
  ],
  ["area", anyOf("location, place, department, local, lugar, ubicacion, seccion"), names],
  ["site", anyOf("site, sede, plant, planta"), names],
  ["area", anyOf("site, sede, zone, zona, region"), names],
  ["severity", anyOf("severity, gravedad, severidad"), names],
  [
    "severity",
    /^(nivel|level)$|\b(nivel|level)\b.*\b(riesgo|risk)\b|\b(risk|accident) level\b/,
    some((value) => SEVERITIES.includes(levelOf(value)?.level)),
  ],
  ["category", /^(category|categoria)$/, prose],
  [
    "category",
    anyOf("category, type, kind, categoria, tipo, clase, clasificacion"),
    some(categoryOf),
  ],
];

function suggest(columns, hasSites) {
  const free = new Set(columns);
  const suggested = {};
  for (const [field, heading, fits, ...unwanted] of RULES) {
    if (suggested[field] || (field === "site" && !(hasSites && suggested.area))) continue;
    const column = [...free].find(
      ({ words, values }) =>
        heading.test(words) && !unwanted.some((other) => other.test(words)) && fits(values),
    );
    if (free.delete(column)) suggested[field] = column.name;
  }
  return suggested;
}

/** A table's named columns with a few values each, and what those that leave no doubt stand for. */
export function describeColumns({ names: headings, sample, sheet, sheets }, t, hasSites) {
  const valuesAt = (at) => sample.map(({ cells }) => cells[at]).filter(Boolean);
  const columns = headings
    .map((name, at) => ({ name, words: plain(name), values: valuesAt(at) }))
    .filter(({ name }) => name);
  const samplesOf = (values) => [...new Set(values)].slice(0, 3).map((text) => shorten(text, 60));
  return {
    sheet,
    sheets,
    suggested: suggest(columns, hasSites),
    columns: columns.map(({ name, values }) => ({ name, samples: samplesOf(values) })),
    notice: sample.some((row) => row.dated) ? null : t("transfer:undated_sheet"),
  };
}
