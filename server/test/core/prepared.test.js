import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { prepared } from "../../src/db/prepared.js";
import { startServer } from "../support/server.js";

const IDS = fc.sample(fc.uuid(), { seed: 1, numRuns: 3 });

const echo = (db, values) =>
  db.selectNoFrom([
    ...values.map((value, at) => sql`cast(${value} as text)`.as(`value${at}`)),
    sql.lit(new Set(values).size).as("different"),
  ]);

test("a prepared query gives what building it each time would, whatever its texts hold", async (t) => {
  const { db } = (await startServer(t)).ctx;
  const run = prepared(echo);
  const value = fc
    .array(fc.constantFrom(...IDS, '"', "\\", "$0", ","), { minLength: 1, maxLength: 3 })
    .map((parts) => parts.join(""));
  const agrees = async (values) =>
    assert.deepEqual(await run(db, values), await echo(db, values).execute());
  await fc.assert(fc.asyncProperty(fc.array(value, { maxLength: 3 }), agrees), {
    seed: 2,
    numRuns: 1000,
  });
});

test("inputs that differ only in their ids are built once", async (t) => {
  const { db } = (await startServer(t)).ctx;
  const build = t.mock.fn(echo);
  const run = prepared(build);
  for (const id of IDS) assert.equal((await run(db, [id, "open"]))[0].value0, id);
  assert.equal(build.mock.callCount(), 1);
});
