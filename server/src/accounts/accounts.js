import { randomUUID } from "node:crypto";
import { keysOf } from "./keys.js";

/*
 * An account is what a person signs in to. Its id, which is the user's `authSubject`, is made at
 * the first sign-in and never changes. Passwords, sessions, codes and counts of attempts hang on
 * that id, and an email address or a worker id is only a way to find it.
 */

export const userByEmail = (db, email) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

// A password is checked against each, so their number has to be small.
const MOST_NAMESAKES = 5;

async function onlyOrgId(db) {
  const orgs = await db.selectFrom("orgs").select("id").limit(2).execute();
  return orgs.length === 1 ? orgs[0].id : undefined;
}

/** With several organisations and none named, `users` are those of any who have this worker id. */
async function findWorkers(db, workerId, namedOrgId) {
  const orgId = namedOrgId ?? (await onlyOrgId(db));
  const users = await db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.and({ workerId, orgId }))
    .orderBy("orgId")
    .limit(MOST_NAMESAKES)
    .execute();
  return { users, user: orgId && users[0], name: `${orgId} ${workerId}` };
}

/**
 * Gives `{ accountId, users }` for an address or a worker id. One with no account gets a lasting
 * substitute for the id, so that its codes and limits behave like anyone's and nobody can tell
 * which exist.
 */
export async function findAccount(ctx, { email, workerId, orgId }) {
  const { digest } = await keysOf(ctx);
  const {
    user,
    users = user ? [user] : [],
    name = email,
  } = workerId
    ? await findWorkers(ctx.db, workerId, orgId)
    : { user: await userByEmail(ctx.db, email) };
  return { users, accountId: user?.authSubject ?? digest("no account", name) };
}

/** On the stand-in an address starts with the same account, and so the same token, at every run. */
export async function newAccountId(ctx, email) {
  if (!ctx.config.standIn) return randomUUID();
  const fixed = (await keysOf(ctx)).digest("stand-in account", email);
  const holder = ctx.db.selectFrom("users").select("id").where("authSubject", "=", fixed);
  return (await holder.executeTakeFirst()) ? randomUUID() : fixed;
}
