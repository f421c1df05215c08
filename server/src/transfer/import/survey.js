import { IMPORT_FIELDS, IMPORT_LIMITS } from "@osr/domain/transfer";
import { areaFinder } from "./areas.js";
import { createOrderWitness } from "../sheets/dates.js";
import { askFor } from "../sheets/refusals.js";
import { requireColumn } from "../sheets/table.js";

function columnsOf(table, query) {
  const columns = {};
  for (const field of IMPORT_FIELDS.filter((name) => query[name])) {
    columns[field] = requireColumn(table, field, query[field]);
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
