import { renewActivationCodes } from "../accounts/activation-codes.js";
import { inArea, usersOf } from "../accounts/users.js";
import { inBatches } from "../batches.js";
import { toIso } from "../time.js";

const CODES_A_WRITE = 500;

const activeUsers = (db, orgId) => usersOf(db, orgId).where("active", "=", true);

/** What goes on the slips of everyone who has not signed in yet, or of those in one area. */
export async function makeSlips(ctx, admin, areaId) {
  const waiting = await activeUsers(ctx.db, admin.orgId)
    .select(["id", "displayName", "areaIds", "workerId"])
    .where("joinedAt", "is", null)
    .$if(Boolean(areaId), (query) => query.where(inArea(areaId)))
    .orderBy("nameKey")
    .execute();
  return inBatches(waiting, CODES_A_WRITE, (batch) =>
    ctx.write(admin.orgId, async (tx) => {
      // Someone may have signed in meanwhile, and a code would then reset their account.
      const still = await activeUsers(tx.db, admin.orgId)
        .select("id")
        .where("joinedAt", "is", null)
        .where(
          "id",
          "in",
          batch.map(({ id }) => id),
        )
        .execute();
      const ids = new Set(still.map(({ id }) => id));
      const people = batch.filter(({ id }) => ids.has(id));
      if (people.length === 0) return [];
      const codes = await renewActivationCodes(
        tx,
        admin,
        people.map(({ id }) => id),
      );
      return people.map((person, at) => presentSlip(person, codes[at]));
    }),
  );
}

export const presentSlip = ({ id, displayName, areaIds, workerId }, code) => ({
  userId: id,
  displayName,
  areaIds,
  usesEmail: !workerId,
  activationCode: code.activationCode,
  expiresAt: toIso(code.expiresAt),
});

/** How many active people there are and how many have not signed in yet, in all and by area. */
export async function countRollOut(db, orgId) {
  const everyone = activeUsers(db, orgId);
  const { people } = await everyone
    .select(({ fn }) => fn.countAll().as("people"))
    .executeTakeFirst();
  const waiting = await everyone.select("areaIds").where("joinedAt", "is", null).execute();
  const byArea = new Map();
  for (const id of waiting.flatMap(({ areaIds }) => areaIds)) {
    byArea.set(id, (byArea.get(id) ?? 0) + 1);
  }
  const areas = [...byArea].map(([areaId, count]) => ({ areaId, waiting: count }));
  return { people, waiting: waiting.length, areas };
}
