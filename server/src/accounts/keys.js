import { createHmac, timingSafeEqual } from "node:crypto";
import { LRUCache } from "lru-cache";

// Anyone may sign in to the stand-in, so its secret guards nothing and its tokens never change.
const STAND_IN_SECRET = "stand-in";

const keysByServer = new WeakMap();

/** What this installation signs with. Each purpose gets a key of its own from the one secret. */
export async function keysOf(ctx) {
  if (keysByServer.has(ctx)) return keysByServer.get(ctx);
  const stored = await secretRow(ctx.db).executeTakeFirstOrThrow();
  const secret = ctx.config.standIn ? STAND_IN_SECRET : stored.value;
  const digest = (...parts) =>
    createHmac("sha256", secret).update(parts.join("\n")).digest("base64url");
  const keys = {
    digest,
    /** Stands for an address wherever the address itself is not needed. */
    subjectOf: (email) => digest("subject", email).slice(0, 24),
    accessKey: Buffer.from(digest("access"), "base64url"),
    verifiedTokens: new LRUCache({ max: 10_000 }),
  };
  keysByServer.set(ctx, keys);
  return keys;
}

export const secretRow = (db) =>
  db.selectFrom("secrets").select("value").where("name", "=", "accounts");

export function sameSecret(given, expected) {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
