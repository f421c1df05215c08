import { sql } from "kysely";
import { bytesOf, pageSizeOf } from "../db/by-bytes.js";
import { prepared } from "../db/prepared.js";
import {
  assessedAfter,
  describeHazards,
  placeOf,
  unassessed,
  unassessedAfter,
  withHazardColumns,
} from "./queries.js";
import { toPage } from "../http/paging.js";

const reportsBySeq = prepared((db, seqs) =>
  withHazardColumns(db.selectFrom("reports")).where("reports.seq", "in", seqs),
);

async function reportsAt(db, places) {
  const seqs = places.map(({ seq }) => seq);
  if (seqs.length === 0) return [];
  const rows = await reportsBySeq(db, seqs);
  return rows.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq));
}

/**
 * One page of the matrix, or of the hazards that lack an assessment, and how many of those there are.
 * @public A worker thread calls it by name.
 */
export async function findHazards(db, { asker, after }) {
  const { assessed, limit } = asker.query;
  const rest = (assessed ? assessedAfter : unassessedAfter)(db, asker, after);
  const sized = await rest
    .select(bytesOf("reports.answers").as("bytes"))
    .limit(sql.lit(limit + 1))
    .execute();
  const { items: places, nextCursor } = toPage(sized, pageSizeOf(sized.slice(0, limit)), placeOf);
  const items = await reportsAt(db, places);
  const { count } = await unassessed(db, asker)
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return { items: await describeHazards(db, items), nextCursor, unassessed: count };
}
