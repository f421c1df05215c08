import { userByEmail } from "./accounts.js";
import { announcePeople } from "./announce.js";

const hasOrganisation = (db) => db.selectFrom("orgs").select("id").limit(1).executeTakeFirst();

const isOpenToAll = ({ standIn, allowNewOrgs }) => standIn || allowNewOrgs;

/** Whether the server is new and only its operator, who can read its terminal, may claim it. */
export const awaitsOperator = async (db, config) =>
  !isOpenToAll(config) && !(await hasOrganisation(db));

/** Whether an address that nobody invited may sign in and create an organisation. */
export const admitsFounders = async (db, config) =>
  isOpenToAll(config) || !(await hasOrganisation(db));

/** Moves the sessions that an address began before it had a user to that user's account. */
export const adoptSessions = (db, { authSubject, email }) =>
  db
    .updateTable("sessions")
    .set({ accountId: authSubject, email: null })
    .where("email", "=", email)
    .execute();

/**
 * Gives the user of a proven address, if there is one. At that user's first sign-in, `accountId`
 * becomes the id of their account.
 */
export async function acceptInvitation(ctx, { accountId, email }) {
  const found = await userByEmail(ctx.db, email);
  if (!found || found.authSubject === accountId) return found;
  return ctx.write(found.orgId, async (tx) => {
    const current = await userByEmail(tx.db, email);
    if (current?.id !== found.id) return undefined;
    const joining = {
      authSubject: current.authSubject ?? accountId,
      joinedAt: current.joinedAt ?? tx.now,
    };
    await tx.db.updateTable("users").set(joining).where("id", "=", current.id).execute();
    const user = { ...current, ...joining };
    await adoptSessions(tx.db, user);
    announcePeople(tx, user);
    return user;
  });
}
