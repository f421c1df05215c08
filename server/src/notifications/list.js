import { readingReach } from "@osr/domain/access";
import { id } from "@osr/domain/fields";
import { MOST_UNREAD } from "@osr/domain/notifications";
import { sql } from "kysely";
import { z } from "zod";
import { prepared } from "../db/prepared.js";
import { readCursor, toPage } from "../http/paging.js";
import { signal } from "../live/signals.js";
import { followedBy, seenBy } from "../reports/scope.js";
import { toIso } from "../time.js";

/** A user's notifications, without those about what they can no longer see. */
const visibleTo = (db, user, reach) =>
  db
    .selectFrom("notifications as note")
    .leftJoin("reports", "reports.id", "note.reportId")
    .leftJoin("actions", "actions.id", "note.actionId")
    .where("note.userId", "=", user.id)
    .where((eb) =>
      eb
        .case()
        .when("note.entryId", "is not", null)
        .then(eb("reports.id", "is not", null))
        .when("note.actionId", "is", null)
        .then(seenBy(user, reach)(eb))
        .when("note.kind", "=", "action_withdrawn")
        .then(eb.lit(true))
        .else(followedBy(user, reach)(eb))
        .end(),
    );

/**
 * Someone who follows an entry of the board may not be allowed to read its report, so the
 * notification shows only what the entry says.
 */
const aboutEntry = ({ entryId, entryTitle, areaName }) =>
  entryTitle
    ? { entryId, subject: entryTitle, areaName }
    : { entryId: null, subject: "", areaName: null };

export async function listNotifications(db, user, { limit, cursor }) {
  const after = readCursor(cursor, z.tuple([id]));
  const rows = await visibleTo(db, user)
    .leftJoin("areas", "areas.id", "reports.areaId")
    .leftJoin("boardEntries", "boardEntries.id", "note.entryId")
    .selectAll("note")
    .select(["reports.number as reportNumber", "reports.summary", "areas.name as areaName"])
    .select(["actions.title", "actions.dueDate", "boardEntries.title as entryTitle"])
    .$if(Boolean(after), (query) => query.where("note.id", "<", after[0]))
    .orderBy("note.id", "desc")
    .limit(limit + 1)
    .execute();
  const items = rows.map((row) => ({
    ...row,
    ...row.data,
    subject: row.data?.title ?? row.title ?? row.summary,
    dueDate: row.kind === "action_withdrawn" ? null : (row.data?.dueDate ?? row.dueDate),
    read: !row.unread,
    at: toIso(row.at),
    ...(row.entryId && aboutEntry(row)),
  }));
  return toPage(items, limit, (item) => [item.id]);
}

const unreadOf = prepared((db, user, reach) =>
  db
    .selectFrom(
      visibleTo(db, user, reach)
        .select("note.reportId")
        .where("note.unread", "is not", null)
        .orderBy("note.reportId", "desc")
        .limit(sql.lit(MOST_UNREAD))
        .as("unread"),
    )
    .select(({ fn }) => fn.countAll().as("count")),
);

export const countUnread = async (db, user) =>
  (await unreadOf(db, { id: user.id }, readingReach(user)))[0];

/** Marks those of a user's notifications that have the columns in `which`. */
export async function markRead(tx, user, which) {
  const { numUpdatedRows } = await tx.db
    .updateTable("notifications")
    .set({ unread: null })
    .where((eb) => eb.and({ ...which, userId: user.id }))
    .where("unread", "is not", null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) signal(tx, [user.id], "notifications");
}
