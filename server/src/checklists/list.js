import { narrowToPlace, readingReach } from "@osr/domain/access";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import {
  asksForFailed,
  asksForOwn,
  checksMatching,
  presentCheck,
  withCheckSummary,
} from "./queries.js";

/** Splits a filter by area, since a few areas' checks can be rare among the organisation's. */
function partsOf(user, filter) {
  const { areaIds } = narrowToPlace(readingReach(user), filter);
  if (asksForOwn(user, filter) || asksForFailed(filter) || !(areaIds?.length > 1)) return [filter];
  return areaIds.map((areaId) => ({ ...filter, areaId }));
}

/**
 * At least the first `most` checks of a list, newest first.
 * @public A worker thread calls it by name.
 */
export async function newestChecks(db, { asker, filter, before, most }) {
  const newestOf = (part) =>
    withCheckSummary(checksMatching(db, asker, part, { before }))
      .orderBy("checks.submittedAt", "desc")
      .orderBy("checks.seq", "desc")
      .limit(most)
      .execute();
  const rows = (await Promise.all(partsOf(asker.user, filter).map(newestOf))).flat();
  return rows.sort((a, b) => b.submittedAt - a.submittedAt || b.seq - a.seq);
}

export async function listChecks(ctx, viewer, { limit, cursor, ...filter }) {
  const { user, org } = viewer;
  const before = readCursor(cursor, z.tuple([z.int(), z.int()]));
  const input = { asker: { user, org }, filter, before, most: limit + 1 };
  // A filter that few checks meet leads through many, which must not hold up a report.
  const sifts = filter.category || filter.templateId || asksForFailed(filter);
  const rows = await (sifts && !asksForOwn(user, filter)
    ? ctx.offload(import.meta.url, "newestChecks", input)
    : newestChecks(ctx.db, input));
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.submittedAt, row.seq]);
  return { items: items.map((row) => presentCheck(viewer, row)), nextCursor };
}
