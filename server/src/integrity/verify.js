import { createHash } from "node:crypto";
import { sql } from "kysely";
import { connect } from "../db/connect.js";
import { dialectOf } from "../db/dialect.js";
import { migrate } from "./migrate.js";
import { derive, REBUILT_TABLES } from "./rebuild.js";

const COLUMN_NAMES = { inboxKey: "Inbox order", words: "search words" };

const lacking = (table, column, parent) => sql`${sql.id(table)} as child
  where ${sql.id(column)} is not null
  and not exists (select 1 from ${sql.id(parent)} as parent where parent.id = child.${sql.id(column)})`;

const LAST_MOVE = sql`(select "to" from "reportEvents" where "reportId" = reports.id
  and kind = 'status' order by seq desc limit 1)`;

/** Rows that cannot exist in whole data. No rebuild can put these right. */
const IMPOSSIBLE = {
  "Reports whose organisation is missing": lacking("reports", "orgId", "orgs"),
  "Reports whose author is missing": lacking("reports", "authorId", "users"),
  "Reports whose area is missing": lacking("reports", "areaId", "areas"),
  "Reports whose form is missing": sql`reports where not exists (select 1 from "templateVersions"
    as form where form."templateId" = reports."templateId" and version = "templateVersion")`,
  "Reports whose timeline does not end in their status": sql`reports
    where not imported and status <> coalesce(${LAST_MOVE}, '')`,
  "Timeline entries whose report is missing": lacking("reportEvents", "reportId", "reports"),
  "Comments whose report is missing": lacking("comments", "reportId", "reports"),
  "Actions whose report is missing": lacking("actions", "reportId", "reports"),
  "Sensitive reports whose answers or consent are missing": sql`reports where sensitive
    and not exists (select 1 from consents where "reportId" = reports.id and "erasedAt" is not null)
    and not exists (select 1 from consents join "sensitiveAnswers" using ("reportId")
      where "reportId" = reports.id)`,
  "Checks whose author is missing": lacking("checks", "authorId", "users"),
  "Checks whose area is missing": lacking("checks", "areaId", "areas"),
  "Failed checks whose report is missing": lacking("checks", "reportId", "reports"),
  "Photos whose report is missing": lacking("photos", "reportId", "reports"),
};

/** What has been lost from the records themselves, in words for the operator. */
export async function findLosses(db) {
  const losses = [];
  for (const [what, rows] of Object.entries(IMPOSSIBLE)) {
    const [{ count }] = (await sql`select count(*) as count from ${rows}`.execute(db)).rows;
    if (count > 0) losses.push(`${what}: ${count}`);
  }
  return losses;
}

const shortened = (text) =>
  text.length > 200 ? createHash("sha256").update(text).digest("hex") : text;

async function meaningsIn(db, { table, describeRow }) {
  const rows = await db.selectFrom(table).selectAll().execute();
  return new Set(rows.map((row) => shortened(describeRow(row) || "")).filter(Boolean));
}

async function agrees(db, fresh, derived) {
  const [kept, expected] = [await meaningsIn(db, derived), await meaningsIn(fresh, derived)];
  if (!derived.keepsMore && kept.size !== expected.size) return false;
  return [...expected].every((meaning) => kept.has(meaning));
}

/** The names of the derived data that a rebuild would change. It only reads `db`. */
export async function findStaleDerived(db) {
  const stale = new Set();
  const fresh = await connect({});
  try {
    await migrate(fresh);
    await derive(db, fresh, (report, columns) => {
      for (const name of Object.keys(columns)) stale.add(COLUMN_NAMES[name] ?? name);
    });
    for (const derived of REBUILT_TABLES) {
      if (!(await agrees(db, fresh, derived))) stale.add(derived.name);
    }
  } finally {
    await fresh.destroy();
  }
  if (!(await dialectOf(db).isWordIndexSound(db))) stale.add("word index");
  return [...stale];
}
