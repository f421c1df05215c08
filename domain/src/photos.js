import { z } from "zod";
import { id, instant } from "./fields.js";

/** `side` (the longest) and JPEG `quality` are what is kept; the app shrinks to them before sending. */
export const PHOTO_LIMITS = {
  bytes: 10 * 1024 * 1024,
  /** What one person may store in a day: about 500 photos. */
  bytesADay: 250 * 1024 * 1024,
  pixels: 50_000_000,
  side: 1600,
  quality: 80,
};

/** It says nothing of who sent it: that is never stored. */
export const photo = z.object({
  id,
  reportId: id,
  actionId: id.nullable().describe("Set when it shows a corrective action's result"),
  width: z.number(),
  height: z.number(),
  at: instant,
});

export const photoUploadParams = z.object({ id, clientId: id });

export const photoQuery = z.object({ size: z.enum(["full", "thumbnail"]).default("full") });
