import { v7 as newId } from "uuid";
import { insertRows } from "../db/insert.js";
import { signal } from "../live/signals.js";

/** Stores `{ userId, kind, reportId, actionId?, status?, data? }` notes, and signals their readers. */
export async function notify(tx, notes) {
  if (notes.length === 0) return;
  const rows = notes.map((note) => ({
    id: newId(),
    actionId: null,
    status: null,
    at: tx.now,
    unread: true,
    ...note,
    data: note.data ? JSON.stringify(note.data) : null,
  }));
  await insertRows(tx.db, "notifications", rows);
  signal(tx, [...new Set(notes.map((note) => note.userId))], "notifications");
}

/** The same note for each of these users, once, and none for whoever caused it. */
export const notesFor = (userIds, causeId, note) =>
  [...new Set(userIds)]
    .filter((userId) => userId && userId !== causeId)
    .map((userId) => ({ userId, ...note }));
