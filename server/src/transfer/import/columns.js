import { shorten } from "@osr/domain/text";
import { readDate } from "../sheets/dates.js";
import { plain } from "../sheets/heading.js";

// In the order of choosing, so that "Date closed" is taken before "Date" is looked for.
const NAMES = {
  resolved: /\b(resolved|resolution|closed|fixed|cierre|resuelt[oa]|cerrad[oa]|solucion)\b/,
  date: /\b(date|dt|data|fecha|submitted|enviado|received|reported|dia|day)\b/,
  area: /\b(area|location|place|site|region|department|zone|local|lugar|sede|zona|ubicacion|seccion)\b/,
  severity: /\b(severity|level|gravedad|severidad|nivel)\b/,
  category: /\b(category|type|kind|categoria|tipo|clase)\b/,
  text: /\b(text|description|narrative|summary|details?|texto|descripcion|resumen|detalles?|hallazgo|observacion(es)?)\b/,
};
// These head the description only in a sheet that has no plainer one.
const VAGUER_NAMES = {
  text: /\b(novedad(es)?|condicion|situacion|que (paso|vio)|what happened)\b/,
};

/** A table's named columns with a few values each, and a guess at what each stands for. */
export function describeColumns({ names, sample, sheet, sheets }) {
  const columns = names
    .map((name, at) => ({ name, values: sample.map(({ cells }) => cells[at]).filter(Boolean) }))
    .filter(({ name }) => name);
  const free = new Set(columns);
  const suggested = {};
  const holdsDates = ({ values }) => values.length === 0 || values.some(readDate);
  for (const [field, pattern] of Object.entries(NAMES)) {
    const fitting = [...free].filter((column) =>
      field === "date" || field === "resolved" ? holdsDates(column) : true,
    );
    const named = (words) => fitting.find(({ name }) => words?.test(plain(name)));
    const column =
      named(pattern) ??
      named(VAGUER_NAMES[field]) ??
      fitting.find(({ values }) => field === "date" && values.length > 0);
    if (free.delete(column)) suggested[field] = column.name;
  }
  const samplesOf = (values) => [...new Set(values)].slice(0, 3).map((text) => shorten(text, 60));
  return {
    sheet,
    sheets,
    suggested,
    columns: columns.map(({ name, values }) => ({ name, samples: samplesOf(values) })),
  };
}
