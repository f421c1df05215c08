import assert from "node:assert/strict";
import { sql } from "kysely";
import { dangerTimer, timesBeside } from "../../bench/crowds.js";
import { withDatabase } from "../../server/src/cli/storage.js";
import { lastingDatabase, spawnServer } from "../../server/test/support/process.js";
import { cpuSeconds, peakMiB } from "../../server/test/support/usage.js";
import { createWorld } from "./world.js";

const HEAP_CAP = "--max-old-space-size=160";
// Half of what the app waits. How fast it really is, the benchmark says.
const LONGEST_DANGER_MS = 10_000;

async function storedBytes(database) {
  const size = database.url
    ? sql`select pg_database_size(current_database()) as bytes`
    : sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  const { rows } = await withDatabase({ ...database, readonly: true }, (db) => size.execute(db));
  return rows[0].bytes;
}

/** A real server with default settings and a capped heap, and an organisation on it. */
export async function watchedServer(t) {
  const { database, env } = await lastingDatabase(t);
  const server = await spawnServer(t, ["serve"], { env: { ...env, NODE_OPTIONS: HEAP_CAP } });
  const world = await createWorld(server);
  const inDanger = () => world.submission({ danger: true });
  const timeDanger = dangerTimer(server.guest, world.otherEmployee, inDanger);

  /** What `work()` gives and costs the server, while a colleague keeps reporting danger. */
  async function watch(name, work) {
    const [cpu, stored] = [cpuSeconds(server.pid), await storedBytes(database)];
    const { result, times } = await timesBeside(work(), timeDanger);
    const slowest = Math.max(...times);
    assert.ok(slowest < LONGEST_DANGER_MS, `beside ${name}, danger took ${slowest} ms`);
    const grown = (await storedBytes(database)) - stored;
    return { result, slowest, grown, seconds: cpuSeconds(server.pid) - cpu };
  }

  function assertMemoryUnder(mebibytes) {
    const peak = Math.round(peakMiB(server.pid));
    t.diagnostic(`peak memory: ${peak} MiB`);
    assert.ok(peak < mebibytes, `the server held ${peak} MiB`);
  }
  return { server, world, watch, assertMemoryUnder };
}
