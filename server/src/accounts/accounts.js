import { randomUUID } from "node:crypto";
import { keysOf } from "./keys.js";

/*
 * An account is what a person signs in to. Its id, which is the user's `authSubject`, is made at
 * the first sign-in and never changes. Passwords, sessions, codes and counts of attempts hang on
 * that id, and an email address is only a way to find it.
 */

export const userByEmail = (db, email) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

/**
 * Gives `{ accountId, user }` for an address. One with no account gets a lasting substitute for the
 * id, so that its codes and limits behave like anyone's and nobody can tell which addresses exist.
 */
export async function findAccount(ctx, { email }) {
  const { digest } = await keysOf(ctx);
  const user = await userByEmail(ctx.db, email);
  return { user, accountId: user?.authSubject ?? digest("no account", email) };
}

/** On the stand-in an address starts with the same account, and so the same token, at every run. */
export async function newAccountId(ctx, email) {
  if (!ctx.config.standIn) return randomUUID();
  const fixed = (await keysOf(ctx)).digest("stand-in account", email);
  const holder = ctx.db.selectFrom("users").select("id").where("authSubject", "=", fixed);
  return (await holder.executeTakeFirst()) ? randomUUID() : fixed;
}
