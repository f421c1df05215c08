import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";

// Times and counts are bigint, sums numeric; all of them fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres({ url }) {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // A lost connection fails the query that uses it, and the pool replaces it. Unheard, its error
  // event would also end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
