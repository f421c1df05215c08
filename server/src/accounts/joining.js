import { userByEmail } from "./accounts.js";
import { dropActivationCode } from "./activation-codes.js";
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

/** A user's first sign-in, at which `accountId` becomes the id of their account. */
export async function join(tx, invitee, accountId) {
  const joining = { authSubject: accountId, joinedAt: invitee.joinedAt ?? tx.now };
  await tx.db.updateTable("users").set(joining).where("id", "=", invitee.id).execute();
  announcePeople(tx, invitee);
  return { ...invitee, ...joining };
}

/** From then on the person resets their own password, and an admin's code no longer lets anyone in. */
export async function confirmAddress(db, user) {
  await db.updateTable("users").set({ emailConfirmed: true }).where("id", "=", user.id).execute();
  await dropActivationCode(db, user.id);
  return { ...user, emailConfirmed: true };
}

/**
 * Gives the user of a proven address, who gets `accountId` at their first sign-in. It gives nothing
 * for an account that was opened with an activation code, since its holder may be someone else.
 */
export async function acceptInvitation(ctx, { accountId, email }) {
  const found = await userByEmail(ctx.db, email);
  if (!found) return undefined;
  return ctx.write(found.orgId, async (tx) => {
    const invitee = await userByEmail(tx.db, email);
    if (invitee?.id !== found.id) return undefined;
    if (invitee.authSubject && !invitee.emailConfirmed) return undefined;
    const user = invitee.authSubject
      ? invitee
      : await confirmAddress(tx.db, await join(tx, invitee, accountId));
    await adoptSessions(tx.db, user);
    return user;
  });
}
