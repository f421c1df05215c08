import { createAdapter } from "@socket.io/postgres-adapter";
import { CompiledQuery } from "kysely";
import pg from "pg";

// Every message fits a NOTIFY, so the adapter's table for larger ones is neither made nor swept.
const NEVER = 2 ** 31 - 1;

/**
 * Carries signals between the processes that share a PostgreSQL database. The adapter never hands
 * back a connection that was lost, which would drain a pool, so it listens on one of its own.
 */
export function linkProcesses(ctx) {
  let listener = null;
  let closed = false;

  async function connect() {
    // A refusal would only make the adapter try again.
    if (closed) return new Promise(() => {});
    listener?.end();
    listener = new pg.Client({
      connectionString: ctx.config.database.url,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    const client = Object.assign(listener, { release() {} }).on("error", () => {});
    await client.connect();
    return client;
  }

  // One at a time, so that signals keep their order and a burst takes one connection of the pool.
  let earlier = Promise.resolve();
  function query(text, values) {
    const result = earlier.then(() => ctx.db.executeQuery(CompiledQuery.raw(text, values)));
    earlier = result.catch(() => {});
    return result;
  }
  const errorHandler = (error) => ctx.log.warn(`A live signal was lost: ${error.message}`);
  return {
    adapter: createAdapter({ connect, query }, { cleanupInterval: NEVER, errorHandler }),
    async close() {
      closed = true;
      await listener?.removeAllListeners("end").end();
    },
  };
}
