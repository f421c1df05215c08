import { v7 } from "uuid";
import { announceNames } from "../live/names.js";
import { dropMail } from "../mail/outbox.js";
import { withdrawConsent } from "../sensitive/consent.js";
import { announcePeople } from "./announce.js";
import { noteCommittee } from "./committee.js";
import { markSessionsDeleted } from "./sessions.js";
import { hasOtherMember, keepAnAdmin } from "./users.js";
import { announceAccess } from "../live/signals.js";

/** Removes all that lets anyone into a user's account or reaches their devices. */
export async function closeAccount({ db }, user) {
  for (const table of ["sessions", "signInCodes", "attempts", "passwords"]) {
    await db.deleteFrom(table).where("accountId", "=", user.authSubject).execute();
  }
  for (const table of ["devices", "activationCodes"]) {
    await db.deleteFrom(table).where("userId", "=", user.id).execute();
  }
}

const erasedAt = (deletedAt) => ({
  authSubject: null,
  email: null,
  workerId: null,
  displayName: "",
  nameKey: "",
  areaIds: "[]",
  siteIds: "[]",
  shiftId: null,
  language: null,
  active: false,
  pushEnabled: false,
  deletedAt,
});

/** Adds a row like the one that a deleted account leaves, and gives its id. */
export async function addFormerMember({ db, org, now }) {
  const row = { id: v7(), orgId: org.id, role: "employee", createdAt: now, ...erasedAt(now) };
  await db.insertInto("users").values(row).execute();
  return row.id;
}

/** Leaves a row with nothing personal in it, which the person's reports show as "Former member". */
export async function eraseUser(tx, user) {
  if (await hasOtherMember(tx, user)) await keepAnAdmin(tx, user);
  await markSessionsDeleted(tx, user);
  await closeAccount(tx, user);
  for (const table of ["notifications", "accountResets"]) {
    await tx.db.deleteFrom(table).where("userId", "=", user.id).execute();
  }
  await withdrawConsent(tx, user);
  await dropMail(tx, user);
  await tx.db.updateTable("users").set(erasedAt(tx.now)).where("id", "=", user.id).execute();
  if (user.committee) await noteCommittee(tx);
  announceAccess(tx, [user.id]);
  announcePeople(tx, user);
  await announceNames(tx);
}

/**
 * A guest's names are on their reports. Their own row holds none and stays as it is: if it changed,
 * the reports without a name would change at the same moment as those with one.
 */
export async function eraseGuest(tx, guest) {
  await closeAccount(tx, guest);
  await tx.db.deleteFrom("notifications").where("userId", "=", guest.id).execute();
  await withdrawConsent(tx, guest);
  const { numUpdatedRows } = await tx.db
    .updateTable("reports")
    .set({ guestName: null })
    .where("authorId", "=", guest.id)
    .where("guestName", "is not", null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await announceNames(tx);
}
