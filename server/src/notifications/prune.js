import { setImmediate as letOthersRun } from "node:timers/promises";
import { DAY } from "../time.js";

const KEPT_FOR = 180 * DAY;
const BATCH = 1000;
// A long backlog is left for the next run, so that it cannot hold up a shutdown.
const READERS_A_RUN = 500;

// Ids rise with time, so the primary key finds a person's oldest notifications. An index for this
// would slow every write.
const oldestOf = (db, userId, count) =>
  db.selectFrom("notifications").where("userId", "=", userId).orderBy("id").limit(count);

/** Removes old notifications, read or not. What they told of stays on the report's timeline. */
export async function pruneNotifications(ctx) {
  const before = ctx.now() - KEPT_FOR;
  const readers = await ctx.db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb(oldestOf(eb, eb.ref("users.id"), 1).select("at"), "<", before))
    .limit(READERS_A_RUN)
    .execute();
  for (const { id } of readers) {
    await ctx.write(null, ({ db }) =>
      db
        .deleteFrom("notifications")
        .where("userId", "=", id)
        .where("id", "in", oldestOf(db, id, BATCH).select("id"))
        .where("at", "<", before)
        .execute(),
    );
    await letOthersRun();
  }
}
