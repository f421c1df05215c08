import { randomUUID } from "node:crypto";
import { v7 } from "uuid";
import { signal } from "../live/signals.js";
import { posterClosed, requireOpenPoster } from "../posters/keys.js";
import { requireRoomForGuest } from "../posters/limits.js";
import { DAY } from "../time.js";

/*
 * A guest is a row of `users` with a `guestKey`, so that reports, comments and notifications work
 * as they do for an employee. The row has no name: a name is given, or not, with each report.
 */

const atPoster = ({ key, areaId }) => ({ guestKey: key, areaIds: JSON.stringify([areaId]) });

export async function addGuest(tx, poster) {
  await requireRoomForGuest(tx, { guestKey: poster.key }, "sessions");
  return tx.db
    .insertInto("users")
    .values({
      id: v7(),
      orgId: poster.orgId,
      authSubject: randomUUID(),
      displayName: "",
      nameKey: "",
      role: "employee",
      active: true,
      pushEnabled: false,
      createdAt: tx.now,
      joinedAt: tx.now,
      ...atPoster(poster),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A guest who scans another poster keeps their reports, and sends under the new key. */
export async function moveGuest(tx, guest, key) {
  const poster = await requireOpenPoster(tx.db, key);
  if (poster.orgId !== guest.orgId) throw posterClosed();
  await tx.db.updateTable("users").set(atPoster(poster)).where("id", "=", guest.id).execute();
  signal(tx, [guest.id], "me");
}

/** Removes the guests who sent nothing and whose session is gone. */
export function removeIdleGuests({ db, now }) {
  const none = (table, column, own) => (eb) =>
    eb.not(eb.exists(eb.selectFrom(table).select("id").whereRef(column, "=", own)));
  return db
    .deleteFrom("users")
    .where("guestKey", "is not", null)
    .where("createdAt", "<", now() - DAY)
    .where(none("sessions", "accountId", "users.authSubject"))
    .where(none("reports", "authorId", "users.id"))
    .execute();
}
