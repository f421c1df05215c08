import { z } from "zod";
import { id, instant } from "./fields.js";

/** `disk` and `backup` are null where the server does not look after them, as on PostgreSQL. */
export const upkeepState = z.object({
  disk: z.object({ freeBytes: z.number(), low: z.boolean() }).nullable(),
  backup: z
    .object({ madeAt: instant.nullable(), trouble: z.enum(["no_room", "failed"]).nullable() })
    .nullable(),
  mail: z.object({
    server: z.object({ since: instant, reply: z.string() }).nullable(),
    people: z.array(
      z.object({
        userId: id,
        displayName: z.string(),
        email: z.string(),
        cause: z.enum(["bad_address", "full_mailbox", "server"]),
      }),
    ),
  }),
});
