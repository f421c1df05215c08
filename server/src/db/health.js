import { sql } from "kysely";

// SQLite's codes, then PostgreSQL's, for stored data that cannot be read as it was written.
const DAMAGE = /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/;

const TABLES_OF_A_REPORT = [
  "orgs",
  "users",
  "sessions",
  "reports",
  "reportEvents",
  "notifications",
];

/** Rejects if the database takes no writes. It changes nothing, so it needs no room on the disk. */
export const requireWritable = (db) =>
  db.updateTable("orgs").set("name", "").where(sql.lit(false)).execute();

/** Knows whether the database could store a report. Damage, once met, counts until a restart. */
export function createHealth(db) {
  let damaged = false;

  function noteFailure(error) {
    damaged ||= DAMAGE.test(error.code);
  }

  async function isSound() {
    try {
      await requireWritable(db);
      for (const table of TABLES_OF_A_REPORT) {
        await db.selectFrom(table).selectAll().limit(1).execute();
      }
    } catch (error) {
      noteFailure(error);
      return false;
    }
    return !damaged;
  }

  return { noteFailure, isSound };
}
