import { invitation } from "@osr/domain/accounts";
import { MOST_PAYROLL_ROWS, PAYROLL_FIELDS } from "@osr/domain/enrolment";
import { shorten, tidy } from "@osr/domain/text";
import { placeWording } from "../transfer/import/areas.js";
import { plain } from "../transfer/sheets/heading.js";
import { overLimit } from "../transfer/sheets/refusals.js";
import { requireColumn } from "../transfer/sheets/table.js";

const MOST_AREAS = 20;

const ROLE_WORDS = Object.entries({
  employee: /^(employee|worker|collaborator|emplead[oa]|trabajadora?|colaboradora?|operari[oa])$/,
  supervisor: /^supervisora?$/,
  manager: /^(manager|gerente)$/,
  admin: /^(admin|administrator|administradora?)$/,
});

/** Why a row is skipped: the name of a message, and the text that it quotes. */
export const skipFor = (name, value = "") => ({
  key: `transfer:payroll.${name}`,
  value: shorten(String(value), 60),
});

function readRow(cell) {
  const { shape } = invitation;
  const problems = [];
  /** An empty cell gives undefined, and so does an unusable one, which is noted as `problem`. */
  function read(text, problem, parse) {
    const value = text ? parse(text) : undefined;
    if (text && value === undefined) problems.push(skipFor(problem, text));
    return value;
  }
  const by = (schema) => (text) => schema.safeParse(text).data;
  const roleOf = (text) => ROLE_WORDS.find(([, words]) => words.test(plain(text)))?.[0];
  const name = `${cell("name")} ${cell("surname")}`.replace(/\s+/g, " ").trim();
  const areas = cell("area").split(/[;|\n]/, MOST_AREAS);
  const row = {
    workerId: read(cell("workerId"), "bad_id", by(shape.workerId)),
    email: read(cell("email"), "bad_email", by(shape.email)),
    displayName: read(name, "bad_name", by(shape.displayName)),
    role: read(cell("role"), "bad_role", roleOf),
    site: cell("site"),
    areaNames: areas.map((text) => placeWording(text.trim(), cell("site"))).filter(Boolean),
  };
  if (!row.workerId && !row.email) problems.push(skipFor("nobody"));
  return { ...row, problem: problems[0] };
}

/**
 * Each row as `{ number, workerId, email, displayName, role, site, areaNames, problem }`. A skipped row
 * keeps what could be read of it, so that its person is not taken to have left.
 */
export async function readPayroll(table, query) {
  const named = PAYROLL_FIELDS.filter((field) => query[field]);
  const positions = new Map(
    named.map((field) => [field, requireColumn(table, field, query[field])]),
  );
  const firstRows = new Map();
  const rows = [];
  for await (const { number, cells } of table.rows()) {
    if (rows.length === MOST_PAYROLL_ROWS) throw overLimit("too_many_rows", MOST_PAYROLL_ROWS);
    const row = readRow((field) => tidy(cells[positions.get(field)] ?? ""));
    const names = [row.workerId, row.email].filter(Boolean);
    const earlier = names.map((name) => firstRows.get(name)).find(Boolean);
    if (earlier) row.problem ??= skipFor("repeated", earlier);
    if (!row.problem) for (const name of names) firstRows.set(name, number);
    rows.push({ number, ...row });
  }
  return rows;
}
