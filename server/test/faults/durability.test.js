import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { inFolder } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";

const FULL = 2;

// Killing the server cannot show this: only a power cut loses what the system has yet to write.
test(
  "SQLite waits for the disk at every commit, which its driver's default does not",
  onSqlite,
  async (t) => {
    const { ctx } = await startServer(t, { database: inFolder().database });
    const { rows } = await sql`pragma synchronous`.execute(ctx.db);
    assert.deepEqual(rows, [{ synchronous: FULL }]);
  },
);
