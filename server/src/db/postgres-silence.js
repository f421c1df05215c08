import pg from "pg";

/*
 * After a failover, or when a network drops packets, a connection can go silent without closing.
 * Its query would wait for ever, and every later write of that organisation behind it. A plain time
 * limit would also end a long migration, so the database is asked whether it is still at work.
 */
const SILENCE_MS = 10_000;

// The database is told to give up on a silent connection too. Otherwise a lost transaction would
// keep the organisation's lock.
const GREETING = `select pg_backend_pid() as pid,
  set_config('idle_in_transaction_session_timeout', '${2 * SILENCE_MS}', false)`;

const AT_WORK = `select from pg_stat_activity
  where pid = $1 and state = 'active' and wait_event_type is distinct from 'Client'`;

async function isAtWork(settings, pid) {
  const asker = new pg.Client({ ...settings, query_timeout: SILENCE_MS }).on("error", () => {});
  try {
    await asker.connect();
    return (await asker.query(AT_WORK, [pid])).rowCount > 0;
  } catch (error) {
    // An error from the database, such as "too many connections", shows that it is still running.
    return error instanceof pg.DatabaseError;
  } finally {
    asker.end();
  }
}

/** Makes a new connection fail its query once the database no longer knows of it. */
export async function watchForSilence(client, settings) {
  const socket = client.connection.stream;
  let pid = null;
  socket.setTimeout(SILENCE_MS).on("timeout", async () => {
    if (client.readyForQuery) return;
    const heard = socket.bytesRead;
    if ((await isAtWork(settings, pid)) || socket.bytesRead > heard) socket.setTimeout(SILENCE_MS);
    else socket.destroy(new Error("The connection to PostgreSQL went silent"));
  });
  [{ pid }] = (await client.query(GREETING)).rows;
}
