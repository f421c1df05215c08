import { IMPORT_FIELDS, OPEN_WORK_FIELDS, ORDER_FIELDS } from "@osr/domain/transfer";
import { usersOf } from "../../accounts/users.js";
import { Refusal } from "../../refusal.js";
import { readDate } from "../sheets/dates.js";
import { askFor } from "../sheets/refusals.js";
import { requireColumn } from "../sheets/table.js";
import { areaFinder, storedPlaces } from "./areas.js";
import { createOrderWitness, usualOrderIn } from "./orders.js";
import { cellReader, isOpen, spillsOver, statusWordOf } from "./row.js";
import { createWords } from "./words.js";

function columnsOf(table, query) {
  const read = (field) => query[field] && (query.openRows || !OPEN_WORK_FIELDS.includes(field));
  const placed = (field) => [field, requireColumn(table, field, query[field])];
  return Object.fromEntries(IMPORT_FIELDS.filter(read).map(placed));
}

const activePeople = (db, orgId) =>
  usersOf(db, orgId).select(["id", "displayName", "email"]).where("active", "=", true).execute();

function judgeOrder(field, witness, { query, column, usual }) {
  const given = query[ORDER_FIELDS[field]];
  const inherited = field === "date" ? undefined : query.dateOrder;
  const { order, doubt } = witness.verdict({ given, inherited, usual });
  const problem = doubt && { ...doubt, key: `transfer:${doubt.name}`, column };
  return { field, column, order, problem, example: witness.example() };
}

/**
 * Reads the whole table before anything is stored, so that a file is refused whole or not at all.
 * Gives each field's column, the number of rows, the date columns' orders and the file's wordings.
 */
export async function survey(db, org, table, query) {
  const columns = columnsOf(table, query);
  const kept = (query.keep ?? []).map((name) => requireColumn(table, "keep", name));
  const [places, people] = [await storedPlaces(db, org.id), await activePeople(db, org.id)];
  const words = createWords(query, { places, people });
  const { hasSite } = areaFinder(places);
  const witnesses = Object.keys(ORDER_FIELDS)
    .filter((field) => field in columns)
    .map((field) => [field, createOrderWitness()]);
  let [rows, dated] = [0, false];
  for await (const { number, cells } of table.rows()) {
    rows += 1;
    const cell = cellReader(columns, cells);
    // A row that will be left out, such as one of totals, raises no question.
    if (!readDate(cell("date"))) continue;
    dated = true;
    if (spillsOver(table, cells) || (cell("site") && !hasSite(cell("site")))) continue;
    const open = query.openRows && isOpen(cell, words);
    for (const [field, witness] of witnesses) {
      if (cell(field) && (open || field !== "due")) witness.see(cell(field), number);
    }
    for (const field of ["severity", "category", "area"]) {
      if (cell(field)) words.count(field, cell(field));
    }
    if (query.openRows && statusWordOf(cell)) words.count("status", statusWordOf(cell));
    if (open && cell("owner")) words.count("owner", cell("owner"));
  }
  const nameOf = (field) => table.names[columns[field]];
  if (rows > 0 && !dated) {
    throw askFor("date", "no_dates", { column: nameOf("date") });
  }
  const usual = usualOrderIn(org.country);
  const dates = witnesses.map(([field, witness]) =>
    judgeOrder(field, witness, { query, usual, column: nameOf(field) }),
  );
  return { columns, kept, rows, dates, words, areas: places.areas, people, hasSite };
}

/** Refuses the import, with every question at once, while anything would have to be guessed. */
export function requireAnswers({ dates, words }) {
  const orders = dates
    .filter(({ problem }) => problem)
    .map(({ field, problem }) => [ORDER_FIELDS[field], problem]);
  const fields = { ...Object.fromEntries(orders), ...words.questions() };
  const [first] = Object.values(fields);
  if (first) throw new Refusal(422, first.key, { values: { replace: first }, fields });
}

export const presentDates = ({ dates }, t) =>
  dates
    .filter(({ example }) => example)
    .map(({ problem, ...column }) => ({
      ...column,
      question: problem ? t(problem.key, { replace: problem }) : null,
    }));

export const presentReview = (surveyed, t) => ({
  dates: presentDates(surveyed, t),
  openEnded: surveyed.words.isOpenEnded(),
  words: surveyed.words.lists(),
});
