import * as z from "zod";
import { id, listOf } from "./fields.js";

export const MOST_COUNTED_AT_ONCE = 20;

export const similarCountsQuery = z.object({
  ids: listOf(id).pipe(z.array(id).max(MOST_COUNTED_AT_ONCE)).optional(),
});

export const similarCounts = z.object({
  counts: z.record(id, z.number()).describe("By id, for those that the caller may read"),
});
