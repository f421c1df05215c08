import { IMPORT_FIELDS, IMPORT_LIMITS } from "@osr/domain/transfer";
import { areaFinder } from "./areas.js";
import { createOrderWitness } from "./dates.js";
import { askFor, overLimit } from "./refusals.js";
import { findColumn } from "./table.js";

function columnsOf({ names }, query) {
  const columns = {};
  for (const field of IMPORT_FIELDS.filter((name) => query[name])) {
    columns[field] = findColumn(names, query[field]);
    if (columns[field] >= 0) continue;
    const offered = names.filter(Boolean).slice(0, 20).join(", ");
    throw askFor(field, "no_such_column", { name: query[field], offered });
  }
  return columns;
}

/**
 * Reads the whole table before anything is stored, so that a file is refused whole or not at all.
 * Gives each field's column, the number of rows and the order of day and month.
 */
export async function survey(table, query, knownAreas) {
  const columns = columnsOf(table, query);
  const witness = createOrderWitness();
  const areas = areaFinder(knownAreas);
  let newAreas = 0;
  let rows = 0;
  for await (const { cells } of table.rows()) {
    rows += 1;
    if (rows > IMPORT_LIMITS.rows) throw overLimit("too_many_rows", IMPORT_LIMITS.rows);
    const [date, resolved, area] = [columns.date, columns.resolved, columns.area].map(
      (column) => cells[column],
    );
    if (!query.dateOrder) [date, resolved].filter(Boolean).forEach(witness.see);
    if (!area || areas.find(area)) continue;
    areas.add({ name: area });
    newAreas += 1;
    if (newAreas > IMPORT_LIMITS.newAreas) {
      throw askFor("area", "too_many_areas", { max: IMPORT_LIMITS.newAreas });
    }
  }
  const { order, doubtful } = witness.verdict();
  if (doubtful) throw askFor("dateOrder", "date_order", { value: doubtful });
  return { columns, rows, order: query.dateOrder ?? order };
}
