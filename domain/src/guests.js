import { z } from "zod";
import { id, instant, text } from "./fields.js";

const key = text(1, 100).describe("From a poster's link");

export const posterKey = z.object({ key });

export const guestRequest = posterKey.extend({
  cookie: z.boolean().default(false).describe("Keep the refresh token in an HttpOnly cookie"),
});

export const newPoster = z.object({ areaId: id });

export const poster = z.object({ key: z.string(), areaId: id, createdAt: instant });

/** This tells a guest no more than is printed on the poster. */
export const posterPlace = z.object({ orgName: z.string(), areaName: z.string() });

export const sendingPass = z.object({
  token: z.string().describe("A bearer token that can only send reports and their photos"),
});

export const workerPass = sendingPass.extend({ userId: id });
