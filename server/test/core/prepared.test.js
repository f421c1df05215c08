import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { fixed, prepared } from "../../src/db/prepared.js";
import { startServer } from "../support/server.js";

const IDS = fc.sample(fc.uuid(), { seed: 1, numRuns: 3 });

const echo = (db, values, different = new Set(values).size) =>
  db.selectNoFrom([
    ...values.map((value, at) => sql`cast(${value} as text)`.as(`value${at}`)),
    sql.lit(different).as("different"),
  ]);

test("a prepared query gives what building it each time would, whatever its texts hold", async (t) => {
  const { db } = (await startServer(t)).ctx;
  const run = prepared(echo);
  const value = fc
    .array(fc.constantFrom(...IDS, '"', "\\", "$0", ","), { minLength: 1, maxLength: 3 })
    .map((parts) => parts.join(""));
  const agrees = async (values) =>
    assert.deepEqual(
      await run(db, values, fixed(new Set(values).size)),
      await echo(db, values).execute(),
    );
  await fc.assert(fc.asyncProperty(fc.array(value, { maxLength: 3 }), agrees), {
    seed: 2,
    numRuns: 1000,
  });
});

test("inputs that differ only in their ids are built once", async (t) => {
  const { db } = (await startServer(t)).ctx;
  const build = t.mock.fn(echo);
  const run = prepared(build);
  for (const id of IDS) assert.equal((await run(db, [id, "open"], fixed(2)))[0].value0, id);
  assert.equal(build.mock.callCount(), 1);
});

test("a caller never gets an earlier caller's id, wherever in the arguments it stood", async (t) => {
  const { db } = (await startServer(t)).ctx;
  const ways = [
    [(id) => ({ [id]: true }), (given) => Object.keys(given)[0]],
    [(id) => ({ nested: [{ id }] }), (given) => given.nested[0].id],
    [(id) => fixed({ id }), (given) => given.id],
  ];
  for (const [wrap, unwrap] of ways) {
    const run = prepared((builder, given) => echo(builder, [unwrap(given)]));
    for (const id of IDS) assert.equal((await run(db, wrap(id)))[0].value0, id);
  }
});

test("a builder that reads a parameter fails, and does not cache what it read", async (t) => {
  const { db } = (await startServer(t)).ctx;
  for (const read of [(id) => `%${id}%`, (id) => Object.keys({ [id]: true })[0]]) {
    const run = prepared((builder, id) => echo(builder, [read(id)]));
    await assert.rejects(run(db, IDS[0]), /Pass it as fixed/);
  }
});
