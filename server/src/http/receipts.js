import { createHash } from "node:crypto";
import { handlingReach, readingReach } from "@osr/domain/access";
import { CompactEncrypt, compactDecrypt } from "jose";
import { addBytesUsed } from "../db/allowances.js";
import { Refusal } from "../refusal.js";
import { DAY, HOUR } from "../time.js";

/*
 * A member's write may carry a key of the sender's own making. Its reply is then kept for a day, so
 * that the same key after a lost reply gets that reply and does not make the write again. A reply
 * can hold names and secrets, so it is encrypted with the key, which the server does not store.
 */

const digest = (...parts) => createHash("sha256").update(parts.join("\n")).digest();

const seal = (receipt, secret) =>
  new CompactEncrypt(Buffer.from(JSON.stringify(receipt)))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(secret);

async function findReceipt(db, { id, secret }) {
  const row = await db.selectFrom("receipts").select("sealed").where("id", "=", id).execute();
  return row[0] && JSON.parse(Buffer.from((await compactDecrypt(row[0].sealed, secret)).plaintext));
}

// The reply to one small step is the whole report, so large ones could fill the disk.
const LARGE_REPLY = 32 * 1024;
const LARGE_REPLIES_A_DAY = 20 * 1024 * 1024;

async function hasRoomFor(ctx, userId, { length }) {
  if (length <= LARGE_REPLY) return true;
  const allowance = { key: `replies ${userId}`, period: String(Math.floor(ctx.now() / DAY)) };
  return (await addBytesUsed(ctx.db, allowance, length)) <= LARGE_REPLIES_A_DAY;
}

async function keepReceipt(ctx, { id, secret, asked, sight, userId }, status, payload) {
  if (payload && !(await hasRoomFor(ctx, userId, payload))) return;
  const row = { sealed: await seal({ asked, sight, status, payload }, secret), at: ctx.now() };
  await ctx.db
    .insertInto("receipts")
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

/** What a person may read and handle. A kept reply about a record was written for that sight. */
const sightOf = (user) =>
  digest(JSON.stringify([readingReach(user), handlingReach(user)])).toString("base64url");

function attemptOf({ user, method, url, headers, body, routeOptions }) {
  const key = headers["idempotency-key"];
  if (!key || !user || method === "GET" || Buffer.isBuffer(body)) return null;
  // A reset gives the user a new account, which must not find the old one's replies.
  const derive = (purpose) => digest(purpose, user.authSubject, method, url, key);
  const asked = digest(JSON.stringify(body)).toString("base64url");
  return {
    id: derive("id").toString("base64url"),
    secret: derive("secret"),
    asked,
    sight: routeOptions.config.needs && sightOf(user),
    userId: user.id,
  };
}

const alreadySaved = ({ payload }, fields) =>
  new Refusal(409, "core:already_saved", { fields, savedId: payload && JSON.parse(payload).id });

/** An edit that is refused because the sender's own earlier try got there first says so. */
export function blameEarlierTry(error, { attempt }) {
  const refused = attempt?.earlier && [409, 422].includes(error.status);
  return refused ? alreadySaved(attempt.earlier, error.fields) : error;
}

/** For a reply that must not be stored at all, from a route that knows a repeat by itself. */
export function keepNoReceipt({ attempt }) {
  if (attempt) attempt.unkept = true;
}

export function keepReceipts(app) {
  const { ctx } = app;
  const underWay = new Map();
  app.decorateRequest("attempt", null);

  async function answerRepeat(request, reply, attempt) {
    // A sender who stopped waiting can try again while the first request is still being handled.
    while (underWay.has(attempt.id)) await underWay.get(attempt.id);
    underWay.set(attempt.id, new Promise((resolve) => (attempt.finish = resolve)));
    request.attempt = attempt;
    const earlier = (attempt.earlier = await findReceipt(ctx.db, attempt));
    if (earlier?.asked === attempt.asked) {
      if (earlier.sight !== attempt.sight) throw alreadySaved(earlier);
      attempt.repeated = true;
      if (earlier.payload) reply.type("application/json");
      return void reply.code(earlier.status).send(earlier.payload);
    }
    // A second edit goes on top of the first, but a second POST would make a second record.
    if (earlier && request.method === "POST") throw alreadySaved(earlier);
  }

  async function finish(attempt, { statusCode }, payload) {
    const saved = statusCode < 300 && !attempt.repeated && !attempt.unkept;
    // The write has committed, so a receipt that cannot be kept must not turn it into a failure.
    const note = (error) => ctx.log.error(error.stack);
    if (saved) await keepReceipt(ctx, attempt, statusCode, payload).catch(note);
    underWay.delete(attempt.id);
    attempt.finish();
  }

  app.addHook("preHandler", (request, reply, done) => {
    const attempt = attemptOf(request);
    if (!attempt) return done();
    answerRepeat(request, reply, attempt).then(() => attempt.repeated || done(), done);
  });
  app.addHook("onSend", ({ attempt }, reply, payload, done) => {
    if (!attempt) return done(null, payload);
    finish(attempt, reply, payload).then(() => done(null, payload));
  });
  ctx.jobs.add("old receipts", HOUR, () =>
    ctx.db
      .deleteFrom("receipts")
      .where("at", "<", ctx.now() - DAY)
      .execute(),
  );
}
