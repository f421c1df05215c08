import { setImmediate } from "node:timers/promises";
import { dialectOf } from "../db/dialect.js";

const BLOCKS_A_READ = 64;

/**
 * Reads an organisation's rows of a table that keeps `bytes` and one other `column` for each block
 * of report numbers. It calls `visit(row, block)` for each of `blocks` in turn, and waits for it.
 * `row` is undefined for a block that has none.
 */
export async function eachBlock(db, { table, column, orgId, blocks }, visit) {
  const { bulkBytes } = dialectOf(db);
  const partFrom = (first) => blocks.slice(first, first + BLOCKS_A_READ);
  async function read(part) {
    if (part.length === 0) return [];
    return db
      .selectFrom(table)
      .select(["block", column, bulkBytes.select("bytes")])
      .where("orgId", "=", orgId)
      .where("block", "in", part)
      .execute();
  }
  async function visitAll(part, rows) {
    // Lets the next read go out first, so that PostgreSQL works on it meanwhile.
    await setImmediate();
    for (const block of part) {
      const row = rows.find((each) => each.block === block);
      await visit(row && { ...row, bytes: bulkBytes.decode(row.bytes) }, block);
    }
  }
  let rows = await read(partFrom(0));
  for (let first = 0; first < blocks.length; first += BLOCKS_A_READ) {
    const next = read(partFrom(first + BLOCKS_A_READ));
    [rows] = await Promise.all([next, visitAll(partFrom(first), rows)]);
  }
}
