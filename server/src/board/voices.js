import { v4 as randomId } from "uuid";
import { insertRows } from "../db/insert.js";
import { signal, signalReport } from "../live/signals.js";
import { notesFor, notify } from "../notifications/store.js";
import { Refusal } from "../refusal.js";

/* Who said "Me too" is stored only to tell them the outcome. No reply holds more than a count. */

function announceVoices(tx, user, entry) {
  signal(tx, [user.id], "board");
  signalReport(tx, entry, "board", "reports");
}

export async function addVoice(tx, user, entry) {
  if (entry.state !== "planned") throw new Refusal(409, "board:no_longer_open");
  const voice = { entryId: entry.id, userId: user.id };
  await insertRows(tx.db, "boardVoices", [voice], "on conflict do nothing");
  announceVoices(tx, user, entry);
}

export async function removeVoice(tx, user, entry) {
  await tx.db
    .deleteFrom("boardVoices")
    .where((eb) => eb.and({ entryId: entry.id, userId: user.id }))
    .execute();
  announceVoices(tx, user, entry);
}

export async function followersOf(db, entry) {
  const rows = await db
    .selectFrom("boardVoices")
    .innerJoin("users", "users.id", "boardVoices.userId")
    .select("users.id")
    .where("entryId", "=", entry.id)
    .where("users.active", "=", true)
    .execute();
  return rows.map(({ id }) => id);
}

export const tellFollowers = (tx, userIds, entry, kind) =>
  notify(tx, notesFor(userIds, null, { kind, reportId: entry.reportId, entryId: entry.id }));

/** Removes an entry's voices, and gives them to the `heir` if there is one. */
export async function clearVoices({ db }, entry, heir) {
  const voices = await db
    .deleteFrom("boardVoices")
    .where("entryId", "=", entry.id)
    .returning("userId")
    .execute();
  if (!heir) return;
  const moved = voices.map(({ userId }) => ({ entryId: heir.id, userId }));
  await insertRows(db, "boardVoices", moved, "on conflict do nothing");
}

/** Parts a person from their voices. Each still counts, since a count that fell would name them. */
export async function disownVoices({ db }, user) {
  await db
    .updateTable("boardVoices")
    .set({ userId: randomId() })
    .where("userId", "=", user.id)
    .execute();
}
