import { z } from "zod";
import { addProblem, flag, id, instant, person, text } from "./fields.js";

export const MOST_READINGS = 100;

export const privacyNotice = z.object({
  text: z.string(),
  version: z.number().describe("0 while the text is the starting one, to which nobody can consent"),
  publishedAt: instant.nullable(),
});

export const noticeQuery = z.object({
  version: z.coerce.number().pipe(z.int32().min(1)).optional().describe("An earlier version"),
});

export const noticeEdit = z.object({
  text: text(1, 20_000),
  baseVersion: z
    .int32()
    .optional()
    .describe("Gives 409 if the notice is no longer at this version"),
});

// The starting text leaves what only the organisation knows between double brackets.
const BLANK = /\[\[[^\]]{0,200}\]\]/;

/** The app asks for more than the API demands: that the starting text's blanks are filled in. */
export const completedNotice = z.object({
  text: noticeEdit.shape.text.superRefine((value, context) => {
    const [blank] = BLANK.exec(value) ?? [];
    if (blank) addProblem(context, { key: "privacy:editor.blankLeft", blank });
  }),
});

/** The proof that is stored with a sensitive report. */
const consent = z.object({
  version: z.number().describe("Of the privacy notice"),
  givenAt: instant,
});

export const detailQuery = z.object({
  sensitive: flag
    .default(true)
    .describe("False leaves out a sensitive report's answers and photos, and records no reading"),
});

/** What comes with the answers of a sensitive report. */
export const disclosure = z.object({
  state: z
    .enum(["held", "erased", "locked"])
    .describe("Locked to its author's account, since an administrator helped to reset that"),
  consent: consent.nullable().describe("Null if the form became sensitive while this one waited"),
  readings: z
    .array(z.object({ by: person, at: instant }))
    .nullable()
    .describe(`For the author only: the latest ${MOST_READINGS}`),
  readingCount: z.number().nullable(),
});

export const heldReport = z.object({
  reportId: id,
  number: z.number(),
  formTitle: z.string(),
  submittedAt: instant,
  consentVersion: z.number().nullable(),
});
