import { v7 } from "uuid";
import { admitsFounders, adoptSessions } from "../accounts/joining.js";
import { secretRow } from "../accounts/keys.js";
import { dialectOf } from "../db/dialect.js";
import { insertRows } from "../db/insert.js";
import { moveClocks } from "../incidents/record.js";
import { signalMembers } from "../live/signals.js";
import { Refusal } from "../refusal.js";
import { moveSchedulesTo } from "../reminders/schedules.js";
import { addArea, presentArea } from "../areas/areas.js";
import { newUserRow } from "../accounts/users.js";

export async function createOrganisation(tx, identity, details) {
  const { ctx, db, now } = tx;
  // There is no organisation to lock yet, and two first people must not both get to make one.
  await dialectOf(db).lockRows(secretRow(db)).execute();
  const open = await admitsFounders(db, ctx.config);
  const { firstArea, displayName, ...fields } = details;
  const org = await db
    .insertInto("orgs")
    .values({ id: v7(), ...fields, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const founder = {
    ...newUserRow(org.id, now, { email: identity.email, role: "admin", displayName }),
    authSubject: identity.accountId,
    emailConfirmed: true,
    joinedAt: now,
  };
  const [added] = await insertRows(db, "users", [founder], "on conflict do nothing returning id");
  if (!added) throw new Refusal(409, "accounts:already_member");
  if (!open) throw new Refusal(403, "accounts:no_new_organisations");
  await adoptSessions(db, founder);
  return { org, area: presentArea(await addArea({ ...tx, org }, { name: firstArea })) };
}

export async function changeOrganisation(tx, change) {
  const blankAsNull = ([name, value]) => [name, value || null];
  const fields = Object.fromEntries(Object.entries(change).map(blankAsNull));
  const org = { ...tx.org, ...fields };
  await tx.db
    .updateTable("orgs")
    .set({ name: org.name, ...fields })
    .where("id", "=", org.id)
    .execute();
  if (org.timezone !== tx.org.timezone || org.country !== tx.org.country) {
    await moveSchedulesTo(tx, org);
  }
  if (org.country !== tx.org.country) await moveClocks({ ...tx, org });
  signalMembers(tx, "me");
  return org;
}
