import { bytesOf, pageSizeOf } from "../db/by-bytes.js";
import {
  assessedAfter,
  describeHazards,
  placeOf,
  unassessed,
  unassessedAfter,
  withHazardColumns,
} from "./queries.js";
import { toPage } from "../http/paging.js";

/**
 * One page of the matrix, or of the hazards that lack an assessment, and how many of those there are.
 * @public A worker thread calls it by name.
 */
export async function findHazards(db, { asker, after }) {
  const { assessed, limit } = asker.query;
  const rest = (assessed ? assessedAfter : unassessedAfter)(db, asker, after);
  const sized = await rest.select(bytesOf("reports.answers").as("bytes")).limit(limit).execute();
  const size = pageSizeOf(sized);
  const rows = await withHazardColumns(rest.limit(size + 1)).execute();
  const { items, nextCursor } = toPage(rows, size, placeOf);
  const { count } = await unassessed(db, asker)
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return { items: await describeHazards(db, items), nextCursor, unassessed: count };
}
