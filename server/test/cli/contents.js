import { withDatabase } from "../../src/cli/storage.js";

const NOT_DATA = /^(kysely_|reportWords|sqlite_)/;

/** Every row of every table, in a form that is the same on both databases. */
export const contentsOf = (database) =>
  withDatabase(database, async (db) => {
    const contents = {};
    for (const { name } of await db.introspection.getTables()) {
      if (NOT_DATA.test(name)) continue;
      const rows = await db.selectFrom(name).selectAll().execute();
      contents[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return contents;
  });
