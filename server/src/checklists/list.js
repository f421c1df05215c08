import { isEverything } from "@osr/domain/access";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import {
  asksForFailed,
  asksForOwn,
  checksMatching,
  presentCheck,
  reachAskedFor,
  withCheckSummary,
} from "./queries.js";
import { newestOfSeries } from "./series.js";

/** Whether the checks that a filter picks can be rare among the organisation's. */
const picksFew = (user, filter) =>
  !isEverything(reachAskedFor(user, filter)) ||
  Boolean(filter.templateId || filter.category || filter.questionId);

/**
 * The first `most` checks of a list, newest first.
 * @public A worker thread calls it by name.
 */
export async function newestChecks(db, { asker, filter, before, most }) {
  const inOrder = (checks) =>
    withCheckSummary(checks).orderBy("checks.submittedAt", "desc").orderBy("checks.seq", "desc");
  if (asksForOwn(asker.user, filter) || !picksFew(asker.user, filter)) {
    return inOrder(checksMatching(db, asker, filter, { before }))
      .limit(most)
      .execute();
  }
  const seqs = await newestOfSeries(db, asker, filter, { before, most });
  if (seqs.length === 0) return [];
  return inOrder(db.selectFrom("checks").where("checks.seq", "in", seqs)).execute();
}

export async function listChecks(ctx, viewer, { limit, cursor, ...filter }) {
  const { user, org } = viewer;
  const before = readCursor(cursor, z.tuple([z.int(), z.int()]));
  const input = { asker: { user, org }, filter, before, most: limit + 1 };
  // These filters can lead to every area's series, which must not hold up a report.
  const sifts = filter.category || filter.templateId || asksForFailed(filter);
  const rows = await (sifts && !asksForOwn(user, filter)
    ? ctx.offload(import.meta.url, "newestChecks", input)
    : newestChecks(ctx.db, input));
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.submittedAt, row.seq]);
  return { items: items.map((row) => presentCheck(viewer, row)), nextCursor };
}
