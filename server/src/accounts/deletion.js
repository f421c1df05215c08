import { announceNames } from "../live/names.js";
import { dropMail } from "../mail/outbox.js";
import { announcePeople, announceUser } from "./announce.js";
import { hasOtherMember, keepAnAdmin } from "./users.js";

/** Leaves a row with nothing personal in it, which the person's reports show as "Former member". */
export async function eraseUser(tx, user) {
  if (await hasOtherMember(tx, user)) await keepAnAdmin(tx, user);
  for (const table of ["sessions", "signInCodes", "attempts", "passwords"]) {
    await tx.db.deleteFrom(table).where("accountId", "=", user.authSubject).execute();
  }
  for (const table of ["devices", "notifications"]) {
    await tx.db.deleteFrom(table).where("userId", "=", user.id).execute();
  }
  await dropMail(tx, user);
  await tx.db
    .updateTable("users")
    .set({
      authSubject: null,
      email: null,
      displayName: "",
      nameKey: "",
      areaIds: "[]",
      language: null,
      active: false,
      pushEnabled: false,
      deletedAt: tx.now,
    })
    .where("id", "=", user.id)
    .execute();
  announceUser(tx, user.id);
  announcePeople(tx, user);
  await announceNames(tx);
}
