import { announcePeople } from "./announce.js";

export const userByEmail = (db, email) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

/** Whether an address that nobody invited may sign in and create an organisation. */
export async function admitsFounders(db, { standIn, allowNewOrgs }) {
  if (standIn || allowNewOrgs) return true;
  return !(await db.selectFrom("orgs").select("id").limit(1).executeTakeFirst());
}

/** Once an address has a user, that row is the only place that holds it. */
export const forgetSessionAddress = (db, subject) =>
  db.updateTable("sessions").set({ email: null }).where("subject", "=", subject).execute();

/** Ties a proven address to the user invited under it, if there is one, and gives that user. */
export async function acceptInvitation(ctx, { subject, email }) {
  const found = await userByEmail(ctx.db, email);
  if (!found || (found.authSubject === subject && found.joinedAt !== null)) return found;
  return ctx.write(found.orgId, async (tx) => {
    await forgetSessionAddress(tx.db, subject);
    announcePeople(tx, found);
    return tx.db
      .updateTable("users")
      .set({ authSubject: subject, joinedAt: found.joinedAt ?? tx.now })
      .where("id", "=", found.id)
      .where("email", "=", email)
      .returningAll()
      .executeTakeFirst();
  });
}
