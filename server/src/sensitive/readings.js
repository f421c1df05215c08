import { overseesReport, wroteReport } from "@osr/domain/access";
import { v7 as newId } from "uuid";
import { signal } from "../live/signals.js";
import { notFound, Refusal } from "../refusal.js";
import { MINUTE } from "../time.js";
import { findAnswers, findConsent } from "./store.js";

/* The only ways to a sensitive report's answers and photos. The user must be one who sees it. */

// The photos that follow the answers onto a screen are part of the same reading.
const ONE_SITTING = 10 * MINUTE;

/** Photos of what an action did are the handlers' own, and are not sealed. */
export const isSealedPhoto = (report, photo) => Boolean(report.sensitive) && !photo.actionId;

const readsAsAuthor = (user, report, consent) =>
  wroteReport(user, report) && !consent.lockedToAuthor;

function stateFor(user, report, consent) {
  if (consent.erasedAt !== null) return "erased";
  return readsAsAuthor(user, report, consent) || overseesReport(user, report) ? "held" : "locked";
}

async function recordReading(tx, user, { id, authorId }) {
  const row = { id: newId(), reportId: id, readerId: user.id, at: tx.now };
  await tx.db.insertInto("readings").values(row).execute();
  // An author who is reading as a manager would otherwise be told to read again, without end.
  if (authorId !== user.id) signal(tx, [authorId], "reports");
}

/** `{ state, consent, answers }`. Unless the user reads as the author, the reading is recorded. */
export async function readAnswers(tx, user, report) {
  const consent = await findConsent(tx.db, report.id);
  const state = stateFor(user, report, consent);
  if (state !== "held") return { state, consent, answers: [] };
  if (!readsAsAuthor(user, report, consent)) await recordReading(tx, user, report);
  return { state, consent, answers: await findAnswers(tx.db, report.id) };
}

/** Lets the user have a sealed photo, which carries its report's `ACCESS_FIELDS`, or gives 404. */
export async function admitToPhoto(tx, user, photo) {
  const report = { ...photo, id: photo.reportId };
  const consent = await findConsent(tx.db, report.id);
  if (stateFor(user, report, consent) !== "held") throw notFound();
  if (readsAsAuthor(user, report, consent)) return;
  const recent = await tx.db
    .selectFrom("readings")
    .select("id")
    .where((eb) => eb.and({ reportId: report.id, readerId: user.id }))
    .where((eb) => eb.between("at", tx.now - ONE_SITTING, tx.now))
    .executeTakeFirst();
  if (!recent) await recordReading(tx, user, report);
}

/** A photo can still be on its way when consent is withdrawn. */
export async function requireConsentInForce(db, report) {
  const { erasedAt } = await findConsent(db, report.id);
  if (erasedAt !== null) throw new Refusal(409, "privacy:consent_withdrawn");
}

/** A query for the report's readings, newest first, each with its reader's name. */
export const readingsOf = (db, reportId) =>
  db
    .selectFrom("readings")
    .innerJoin("users", "users.id", "readerId")
    .select(["users.id", "displayName", "active", "at"])
    .where("reportId", "=", reportId)
    .orderBy("at", "desc")
    .orderBy("readings.id", "desc");
