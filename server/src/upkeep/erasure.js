import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";

/*
 * SQLite overwrites a row that is erased, but earlier copies of it can lie in pages that were split
 * or freed. VACUUM would remove them, and would also hold up every report for minutes. So the few
 * small tables that name people or hold their health answers are written anew, and the free pages are overwritten in steps.
 */
const PERSONAL_COLUMNS = ["email", "displayName", "workerId", "sealedAnswers", "injured"];
const PAGES_A_STEP = 256;

const run = (db, text) => sql.raw(text).execute(db);
const pragma = async (db, name) => (await run(db, `pragma ${name}`)).rows[0][name];

async function rewritePersonalTables(db) {
  const { rows } = await sql`select distinct tables.name from sqlite_schema as tables,
    pragma_table_info(tables.name) as columns
    where tables.type = 'table' and columns.name in (${sql.join(PERSONAL_COLUMNS)})`.execute(db);
  for (const { name } of rows) {
    await db.transaction().execute(async (transaction) => {
      await run(transaction, `create temp table rewritten as select * from "${name}"`);
      await run(transaction, `delete from "${name}"`);
      await run(transaction, `insert into "${name}" select * from rewritten`);
      await run(transaction, "drop table rewritten");
    });
    await nextTurn();
  }
}

/** Fills the free pages with zeros and frees them again. */
async function overwriteFreePages(db) {
  const pageSize = await pragma(db, "page_size");
  await run(db, "create table if not exists zeros (filling blob)");
  for (let free; (free = await pragma(db, "freelist_count")) > 0; await nextTurn()) {
    const bytes = Math.min(free, PAGES_A_STEP) * pageSize;
    await run(db, `insert into zeros values (zeroblob(${bytes}))`);
  }
  await run(db, "drop table zeros");
}

/** Copies the write-ahead log into the database and empties it, unless a long read still needs it. */
export const emptyLog = (db) =>
  db.connection().execute(async (connection) => {
    const { rows } = await run(connection, "pragma busy_timeout");
    await run(connection, "pragma busy_timeout = 0");
    await run(connection, "pragma wal_checkpoint(truncate)").finally(() =>
      run(connection, `pragma busy_timeout = ${rows[0].timeout}`),
    );
  });

/** Leaves no trace in a SQLite file of the names, addresses and health answers that have been erased from it. */
export async function overwriteErased(db) {
  await rewritePersonalTables(db);
  await overwriteFreePages(db);
}
