import { z } from "zod";
import { id, instant, pageQuery, text } from "./fields.js";
import { CATEGORIES, OPEN_STATUSES } from "./model.js";

/**
 * The board lists entries in these states. If a report `ended` with no fix, only those who follow
 * its entry still see it.
 */
const LISTED_STATES = ["planned", "fixed"];

/** What the board says of a report as it stands. A fix that did not work leaves the problem open. */
export function boardStateOf({ status, noFix, fixWorked }) {
  if (OPEN_STATUSES.includes(status) || fixWorked === false) return "planned";
  return status === "rejected" || noFix ? "ended" : "fixed";
}

/** The state in which an entry for this report would start, or null if it may not be posted. */
export function stateToPostAs(report) {
  if (report.managementOnly || report.fixWorked === false) return null;
  const state = boardStateOf(report);
  return LISTED_STATES.includes(state) ? state : null;
}

const wording = {
  title: text(3, 120),
  text: text(0, 1000),
  beforePhotoId: id.nullable().describe("One of the report's photos, or of its actions'"),
  afterPhotoId: id.nullable(),
};

export const entryChange = z.object(wording).partial();

export const newEntry = entryChange.extend({ reportId: id, title: wording.title });

export const boardQuery = pageQuery.extend({
  state: z.enum(LISTED_STATES).optional(),
  areaId: id.optional(),
});

/** It names nobody: not the author, not who posted it, and not who said "Me too". */
export const entry = z.object({
  id,
  state: z.enum([...LISTED_STATES, "ended"]),
  wordedAs: z.enum(LISTED_STATES).describe("Whether the text was written as a plan or as a fix"),
  title: z.string(),
  text: z.string(),
  category: z.enum(CATEGORIES),
  areaId: id.nullable(),
  areaName: z.string().nullable(),
  beforePhotoId: id.nullable(),
  afterPhotoId: id.nullable(),
  at: instant.describe("When it was posted, or last changed its state"),
  meToo: z.boolean().describe("Whether the caller follows it"),
  reportId: id.nullable().describe("Only for those who handle the report"),
  voices: z.number().nullable().describe('How many said "Me too"; only for its handlers'),
});

export const reportOnBoard = z.object({
  entry: entry.nullable(),
  chosen: z
    .object({ beforePhotoId: id.nullable(), afterPhotoId: id.nullable() })
    .nullable()
    .describe("The photos that were chosen, shown yet or not"),
  agreement: z
    .enum(["waiting", "agreed", "declined"])
    .nullable()
    .describe("A hidden author's answer about those photos; null if none is needed"),
});

export const photoAnswer = z.object({
  agree: z.boolean(),
  photoIds: z.array(id).max(2).default([]).describe("The photos that the author was shown"),
});
