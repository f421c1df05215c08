import { createHmac, timingSafeEqual } from "node:crypto";

// Anyone may sign in to the stand-in, so its secret guards nothing and its tokens never change.
const STAND_IN_SECRET = "stand-in";

const keysByServer = new WeakMap();

/**
 * What this installation signs with. `digest(purpose, ...parts)` can be worked out only with the
 * installation's secret, and one made for one purpose is of no use for another. Inside a
 * transaction, pass its `db`.
 */
export async function keysOf(ctx, db = ctx.db) {
  if (keysByServer.has(ctx)) return keysByServer.get(ctx);
  const stored = await secretRow(db).executeTakeFirstOrThrow();
  const secret = ctx.config.standIn ? STAND_IN_SECRET : stored.value;
  const digest = (...parts) =>
    createHmac("sha256", secret).update(parts.join("\n")).digest("base64url");
  keysByServer.set(ctx, { digest });
  return { digest };
}

export const secretRow = (db) =>
  db.selectFrom("secrets").select("value").where("name", "=", "accounts");

export function sameSecret(given, expected) {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
