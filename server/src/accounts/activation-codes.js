import { randomUUID } from "node:crypto";
import { insertRows } from "../db/insert.js";
import { Refusal } from "../refusal.js";
import { DAY } from "../time.js";
import { keysOf, sameSecret } from "./keys.js";
import { stillLasts } from "./lifetime.js";

const CODE_LIFE = 14 * DAY;
// Twelve of these 32 signs are 60 bits. I, L, O and U are left out, since they are misread.
const SIGNS = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 12;

/** A code is worked out from a stored seed, so a slip can be printed again without voiding it. */
function codeOf({ digest }, seed) {
  const bytes = Buffer.from(digest("activation", seed), "base64url").subarray(0, CODE_LENGTH);
  return Array.from(bytes, (byte) => SIGNS[byte % SIGNS.length]).join("");
}

const liveCodes = (db, now, userIds) =>
  db
    .selectFrom("activationCodes")
    .selectAll()
    .where("userId", "in", userIds)
    .where(stillLasts("activationCodes", now, CODE_LIFE))
    .execute();

const UPSERT = `on conflict ("userId") do update set seed = excluded.seed,
  "issuedById" = excluded."issuedById", "expiresAt" = excluded."expiresAt"`;

async function storeCodes(tx, issuer, seedsByUser) {
  const keys = await keysOf(tx.ctx, tx.db);
  const expiresAt = tx.now + CODE_LIFE;
  const rows = seedsByUser.map(([userId, seed]) => ({
    userId,
    seed,
    issuedById: issuer.id,
    expiresAt,
  }));
  await insertRows(tx.db, "activationCodes", rows, UPSERT);
  return rows.map(({ seed }) => ({
    activationCode: codeOf(keys, seed).match(/.{4}/g).join("-"),
    expiresAt,
  }));
}

/** Gives `{ activationCode, expiresAt }`. The user's earlier code stops working. */
export async function issueActivationCode(tx, issuer, user) {
  // An admin who could get a code for anyone could sign in as anyone.
  if (user.emailConfirmed) throw new Refusal(409, "accounts:signs_in_by_email");
  if (!user.active) throw new Refusal(409, "accounts:invitee_deactivated");
  const [code] = await storeCodes(tx, issuer, [[user.id, randomUUID()]]);
  return code;
}

/** A code for each user, in their order. One that still works is kept, and its time starts again. */
export async function renewActivationCodes(tx, issuer, userIds) {
  const live = await liveCodes(tx.db, tx.now, userIds);
  const seeds = new Map(live.map(({ userId, seed }) => [userId, seed]));
  return storeCodes(
    tx,
    issuer,
    userIds.map((id) => [id, seeds.get(id) ?? randomUUID()]),
  );
}

/**
 * Finds the stored code, among those of these users, that matches `typed`. `typed` must already
 * have been parsed by `signInRequest`.
 */
export async function findActivationCode(ctx, users, typed) {
  const keys = await keysOf(ctx);
  // The query runs even when there are no users, so that an unknown id is answered no faster.
  const live = await liveCodes(ctx.db, ctx.now(), ["", ...users.map(({ id }) => id)]);
  return live.find(({ seed }) => sameSecret(typed, codeOf(keys, seed)));
}

/** Whether the code was still there to be used. */
export async function spendActivationCode(db, { userId, seed }) {
  const code = db.deleteFrom("activationCodes").where((eb) => eb.and({ userId, seed }));
  return (await code.executeTakeFirst()).numDeletedRows > 0;
}

export const dropActivationCode = (db, userId) =>
  db.deleteFrom("activationCodes").where("userId", "=", userId).execute();
