import { z } from "zod";
import { text } from "./fields.js";

/** The printed documents that can have a code and a version of their own. */
export const DOCUMENTS = [
  "caseFile",
  "investigation",
  "overview",
  "pack",
  "check",
  "checkList",
  "attendance",
  "notice",
  "poster",
  "slips",
];

/** `side` (the longest) and JPEG `quality` are what is kept. */
export const LOGO_LIMITS = { megabytes: 2, side: 600, quality: 92 };

export const documentParams = z.object({ document: z.enum(DOCUMENTS) });

export const documentMarkChange = z.object({
  code: text(0, 30).optional(),
  version: text(0, 20).optional(),
});

export const letterhead = z.object({
  logo: z.string().nullable().describe("A JPEG as a data: address"),
  documents: z.array(z.object({ document: z.string(), code: z.string(), version: z.string() })),
});
