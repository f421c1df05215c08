import { stateToPostAs } from "@osr/domain/board";
import { v7 as newId } from "uuid";
import { signal, signalMembers, signalReport } from "../live/signals.js";
import { notifyAuthors } from "../notifications/reports.js";
import { notFound, Refusal } from "../refusal.js";
import { chosenPhotosOf, requireOwnPhotos, shownPhotosOf, unansweredPhotosOf } from "./photos.js";
import { entryOfReport, findEntry } from "./queries.js";
import { clearVoices, followersOf, tellFollowers } from "./voices.js";

export function announceEntry(tx, entry) {
  signalMembers(tx, "board");
  signalReport(tx, entry, "reports");
}

const asShown = (entry) =>
  JSON.stringify({ ...entry, ...shownPhotosOf(entry), photoAnswers: null });

/** Writes these columns, and gives the entry as it now stands. */
export async function updateEntry(tx, before, { photoAnswers, ...columns }) {
  const { id } = before;
  await tx.db
    .updateTable("boardEntries")
    .set({ id, ...columns, photoAnswers: photoAnswers && JSON.stringify(photoAnswers) })
    .where("id", "=", id)
    .execute();
  const entry = await findEntry(tx.db, id);
  // A hidden author's "no" changes nothing on the board, and is nobody else's business.
  if (asShown(entry) === asShown(before)) signalReport(tx, entry, "reports");
  else announceEntry(tx, entry);
  return entry;
}

async function askAboutNewPhotos(tx, entry, alreadyAsked = []) {
  if (unansweredPhotosOf(entry).every((id) => alreadyAsked.includes(id))) return;
  await notifyAuthors(tx, [{ id: entry.reportId, authorId: entry.authorId }], "photo_request");
}

export async function postEntry(tx, report, { text = "", ...given }) {
  const state = stateToPostAs(report);
  if (!state) throw new Refusal(409, `board:${report.managementOnly ? "private" : "not_fixed"}`);
  if (await entryOfReport(tx.db, report.id)) throw new Refusal(409, "board:already_posted");
  await requireOwnPhotos(tx.db, report.id, given);
  const id = newId();
  await tx.db
    .insertInto("boardEntries")
    .values({
      ...given,
      id,
      orgId: tx.org.id,
      text,
      state,
      wordedAs: state,
      at: tx.now,
      photoAnswers: "{}",
    })
    .execute();
  const entry = await findEntry(tx.db, id);
  announceEntry(tx, entry);
  await askAboutNewPhotos(tx, entry);
  return entry;
}

export async function editEntry(tx, entry, change) {
  await requireOwnPhotos(tx.db, entry.reportId, change);
  const reworded = change.text !== undefined && entry.state !== "ended";
  const edited = await updateEntry(tx, entry, {
    ...change,
    ...(reworded && { wordedAs: entry.state }),
  });
  await askAboutNewPhotos(tx, edited, unansweredPhotosOf(entry));
  signal(tx, await followersOf(tx.db, entry), "notifications");
  return edited;
}

/** A yes covers only the photos that the author was shown. A no takes every yes back. */
export async function answerAboutPhotos(tx, report, { agree, photoIds }) {
  const entry = await entryOfReport(tx.db, report.id);
  if (!entry) throw notFound();
  if (!entry.confidential) throw new Refusal(409, "board:no_agreement_needed");
  const chosen = chosenPhotosOf(entry);
  const answered = agree
    ? chosen.filter((id) => photoIds.includes(id))
    : [...chosen, ...Object.keys(entry.photoAnswers)];
  const answers = Object.fromEntries(answered.map((id) => [id, agree]));
  await updateEntry(tx, entry, { photoAnswers: { ...entry.photoAnswers, ...answers } });
}

/** Its voices go to the `heir`. With none, those who were waiting hear that no more news will come. */
export async function removeEntry(tx, entry, heir) {
  const followers = await followersOf(tx.db, entry);
  if (!heir && entry.state === "planned") {
    await tellFollowers(tx, followers, entry, "board_removed");
  }
  await clearVoices(tx, entry, heir);
  await tx.db.deleteFrom("boardEntries").where("id", "=", entry.id).execute();
  signal(tx, followers, "notifications");
  announceEntry(tx, entry);
}
