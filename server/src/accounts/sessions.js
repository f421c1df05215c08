import { v7 } from "uuid";
import { announceUser } from "./announce.js";
import { notSignedIn, Refusal } from "../refusal.js";
import { DAY } from "../time.js";
import { issueTokens, signSendingPass } from "./tokens.js";

const IDLE_LIFE = 90 * DAY;

// The account of a session whose own account has been deleted.
const DELETED = "deleted";

export const deactivated = () => new Refusal(403, "accounts:deactivated");

export function checkSession(ctx, session, user) {
  if (session.accountId === DELETED) throw new Refusal(401, "accounts:account_deleted");
  if (user && !user.active) throw deactivated();
  // This happens if the session began just as its account was reset or deleted.
  if (!user && !session.email) throw notSignedIn();
  const over = session.ended || session.expiresAt <= ctx.now();
  if (over && !ctx.config.standIn) throw notSignedIn();
}

async function addSession(ctx, user, founder) {
  const session = {
    id: v7(),
    ...(user ? { accountId: user.authSubject } : founder),
    generation: 0,
    expiresAt: ctx.now() + IDLE_LIFE,
  };
  await ctx.db.insertInto("sessions").values(session).execute();
  return session;
}

/** `founder` is the `{ accountId, email }` of someone who has no user yet. */
export async function startSession(ctx, user, founder) {
  const session = await addSession(ctx, user, founder);
  return { ...(await issueTokens(ctx, session)), userId: user?.id ?? null };
}

/** A pass has a session of its own, which outlives a sign-out and ends with the account's others. */
export const startSendingPass = async (ctx, user) =>
  signSendingPass(ctx, await addSession(ctx, user));

/**
 * `claim` is what a refresh token or a browser's cookies prove about a session, or null if they
 * prove nothing.
 */
const findSession = (ctx, claim) =>
  claim &&
  ctx.db
    .selectFrom("sessions")
    .leftJoin("users", "users.authSubject", "sessions.accountId")
    .selectAll("sessions")
    .select(["users.id as userId", "users.active"])
    .where("sessions.id", "=", claim.id)
    .executeTakeFirst();

const removeSession = (ctx, { id, userId }) =>
  ctx.write(null, async (tx) => {
    await tx.db.deleteFrom("sessions").where("id", "=", id).execute();
    if (userId) announceUser(tx, userId);
  });

/**
 * Records the generation after `current` and gives it. When nothing can be written, as on a full
 * disk, the session stays at its generation, so that people can go on reading.
 */
async function advanceSession(ctx, session, current) {
  const generation = current + 1;
  if (generation === session.generation) return generation;
  try {
    await ctx.db
      .updateTable("sessions")
      .set({ generation, expiresAt: ctx.now() + IDLE_LIFE })
      .where("id", "=", session.id)
      .where("generation", "<", generation)
      .execute();
    return generation;
  } catch ({ code }) {
    ctx.log.warn({ code }, "A session was renewed, but that could not be recorded");
    return current;
  }
}

const isSpent = (claim, session) => claim.signedOut || claim.generation + 1 < session.generation;

/**
 * A sending pass for a browser's service worker, which shares its cookies with any open page. It
 * neither renews nor ends the session, so no request of the worker's can sign that page out.
 */
export async function lendSendingPass(ctx, claim) {
  const session = await findSession(ctx, claim);
  if (!session?.userId || isSpent(claim, session)) throw notSignedIn();
  checkSession(ctx, session, { active: session.active });
  return { token: await signSendingPass(ctx, session), userId: session.userId };
}

/**
 * A refresh token is exchanged for the next one. It keeps giving the same next token until that has
 * been used, so a client can ask again after a lost reply. After that, only someone with a stolen
 * copy would present the old token.
 */
export async function renewSession(ctx, claim) {
  const session = await findSession(ctx, claim);
  if (!session) throw notSignedIn();
  checkSession(ctx, session, session.userId && { active: session.active });
  if (isSpent(claim, session)) {
    await removeSession(ctx, session);
    throw notSignedIn();
  }
  const generation = await advanceSession(ctx, session, claim.generation);
  return { ...(await issueTokens(ctx, { ...session, generation })), userId: session.userId };
}

export async function endSession(ctx, claim) {
  const session = await findSession(ctx, claim);
  if (session) await removeSession(ctx, session);
}

/**
 * Ends a user's sessions by marking them, so that no change of the clock can bring them back. The
 * rows stay for a while, so that a deactivated person can be told why they are shut out.
 */
export async function expireSessions(tx, user, keptSessionId = "") {
  await tx.db
    .updateTable("sessions")
    .set({ ended: true })
    .where("accountId", "=", user.authSubject)
    .where("id", "!=", keptSessionId)
    .execute();
  announceUser(tx, user.id);
}

/**
 * Cuts a user's sessions from their account before it is deleted. The rows name nobody, and let each
 * of that person's devices learn that it should erase what it holds.
 */
export const markSessionsDeleted = ({ db }, user) =>
  db
    .updateTable("sessions")
    .set({ accountId: DELETED, email: null, ended: true })
    .where("accountId", "=", user.authSubject)
    .execute();
