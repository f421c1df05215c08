import { Kysely, PostgresDialect } from "kysely";
import { LRUCache } from "lru-cache";
import pg from "pg";
import { watchForSilence } from "./postgres-silence.js";

// Times and counts are bigint, sums numeric; all of them fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const MOST_PREPARED = 300;
const LONGEST_PREPARED = 8000;

/** Prepares a query that comes a second time: planning a short one takes longer than running it. */
class PreparingClient extends pg.Client {
  #seen = new LRUCache({ max: MOST_PREPARED });
  #names = new Map();

  query(text, values, ...rest) {
    if (!values?.length || text.length > LONGEST_PREPARED)
      return super.query(text, values, ...rest);
    if (!this.#names.has(text) && this.#seen.has(text) && this.#names.size < MOST_PREPARED) {
      this.#names.set(text, `q${this.#names.size}`);
    }
    this.#seen.set(text, true);
    return super.query({ text, name: this.#names.get(text) }, values, ...rest);
  }
}

export function openPostgres({ url, readonly }) {
  const settings = { connectionString: url, connectionTimeoutMillis: 5000 };
  // A lost connection fails the query that uses it, and the pool replaces it. If nothing listened
  // for its error event, that event would also end the process.
  const ignore = () => {};
  const pool = new pg.Pool({
    ...settings,
    // A long read deserves a plan made for its own values.
    Client: readonly ? pg.Client : PreparingClient,
    maxLifetimeSeconds: 600,
    async onConnect(client) {
      await watchForSilence(client.on("error", ignore), settings);
      // PostgreSQL would compile each query that it expects to be long, which takes 50 ms or more.
      await client.query("set jit = off");
      // Starting a parallel worker takes 5 ms, several times as long as a request's whole query.
      if (!readonly) await client.query("set max_parallel_workers_per_gather = 0");
    },
  }).on("error", ignore);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
