import { changesReaders, readsComment } from "@osr/domain/access";
import { OPEN_STATUSES } from "@osr/domain/model";
import { isUrgent, responseLevel } from "@osr/domain/notifications";
import { insertRows } from "../db/insert.js";
import { prepared } from "../db/prepared.js";
import { signal, signalReport } from "../live/signals.js";
import { queueMail } from "../mail/outbox.js";
import { notifyRejected } from "./management.js";
import { idsOf, loadStaff } from "./staff.js";
import { notesFor, notify } from "./store.js";

function arrivalKind(report, attended) {
  if (isUrgent(report)) return "urgent_report";
  if (report.secondLookOfId) return "second_look";
  return attended || report.managementOnly ? "new_report" : "unattended_report";
}

const awaitedRow = (report) => ({
  orgId: report.orgId,
  level: responseLevel(report),
  since: report.receivedAt,
  reportId: report.id,
});

function urgencyOf({ dangerNow, hurt }) {
  if (dangerNow) return "danger_now";
  return hurt ? "hurt" : "critical";
}

/**
 * The server cannot control who reads a mail, so it holds only a number and a link, and nothing
 * that was typed.
 */
const mailsFor = (report, notes) =>
  notes.map(({ userId }) => ({
    userId,
    key: `notifications:${urgencyOf(report)}`,
    values: { number: report.number, reportId: report.id },
    urgent: true,
  }));

/** Whoever wrote an urgent report, managers hear of it too: its author may be the only one in charge. */
const alerted = (staff, report) =>
  idsOf([...staff.handlersOf(report), ...(isUrgent(report) ? staff.managers : [])]);

/**
 * Tells whoever is in charge of each new report, and starts its response time. `mayMail(report)`
 * can hold back an urgent report's mail, and leaves its notifications. The user whose id is `spared`
 * is told only if nobody else would be.
 */
export async function notifySubmitted(tx, reports, { mayMail = () => true, spared } = {}) {
  if (reports.length === 0) return;
  const staff = await loadStaff(tx);
  const notes = [];
  const mails = [];
  for (const report of reports) {
    const attended = staff.isAttended(report.areaId);
    const note = { kind: arrivalKind(report, attended), reportId: report.id };
    const all = notesFor(alerted(staff, report), report.enteredById ?? report.authorId, note);
    const others = all.filter(({ userId }) => userId !== spared);
    const own = others.length > 0 ? others : all;
    notes.push(...own);
    if (report.enteredById) notes.push({ ...note, kind: "on_behalf", userId: report.authorId });
    if (isUrgent(report) && (await mayMail(report))) mails.push(...mailsFor(report, own));
  }
  await notify(tx, notes);
  await queueMail(tx, mails);
  await insertRows(tx.db, "awaitedResponses", reports.map(awaitedRow));
}

export function notifyAuthors(tx, reports, kind) {
  const notes = reports.flatMap(({ id, authorId }) =>
    notesFor([authorId], null, { kind, reportId: id }),
  );
  return notify(tx, notes);
}

function newsKind({ status, duplicateOfId, fixWorked, noFix }) {
  if (duplicateOfId) return "duplicate";
  if (noFix && status === "resolved") return "no_fix";
  return fixWorked === false ? "fix_failed" : "status";
}

const withdrawNews = prepared((db, userId, reportId, at) =>
  db
    .deleteFrom("notifications")
    .where((eb) => eb.and({ userId, reportId, kind: "status", at }))
    .where("unread", "is not", null),
);

/** After a status move that the user `by` made. */
export async function notifyMoved(tx, before, after, by) {
  const about = { reportId: after.id, status: after.status };
  if (before.status === "resolved" && after.status === "in_review") {
    const users = (await loadStaff(tx)).handlersOf(after);
    await insertRows(
      tx.db,
      "awaitedResponses",
      [{ ...awaitedRow(after), since: tx.now }],
      "on conflict do nothing",
    );
    return notify(tx, notesFor(idsOf(users), by.id, { kind: "dispute", ...about }));
  }
  // One step can make several moves, and people are told only of the last. A new report has made none.
  if (before.status !== "submitted") await withdrawNews(tx.db, after.authorId, after.id, tx.now);
  await notify(tx, notesFor([after.authorId], by.id, { kind: newsKind(after), ...about }));
  if (after.status === "rejected") await notifyRejected(tx, after, by);
}

/** Tells the author, those in charge and the earlier commenters in `alsoIds` who still handle it. */
export async function notifyCommented(tx, report, comment, alsoIds = []) {
  const staff = await loadStaff(tx);
  const handlers = [...staff.handlersOf(report), ...staff.handlersAmong(alsoIds, report)];
  const tell = (userIds, kind) =>
    notify(tx, notesFor(userIds, comment.authorId, { kind, reportId: report.id }));
  if (!comment.internalTo) {
    signalReport(tx, report, "reports");
    return tell([report.authorId, ...idsOf(handlers)], "comment");
  }
  // The report's own signal would reach its author, so each reader of the note gets one instead.
  const readersAmong = (users) =>
    idsOf(users.filter((user) => readsComment(user, report, comment)));
  signal(tx, readersAmong(staff.everyone), "reports");
  await tell(readersAmong(handlers), "internal_note");
}

/** After a change of area, severity or "danger now". */
export async function notifyCorrected(tx, before, after, by) {
  const { since, ...waited } = awaitedRow(before);
  if (waited.level !== responseLevel(after)) {
    await tx.db
      .updateTable("awaitedResponses")
      .set({ level: responseLevel(after) })
      .where((eb) => eb.and(waited))
      .where("since", ">=", since)
      .execute();
  }
  const rerouted = changesReaders(before, after);
  const urgent = isUrgent(after) && OPEN_STATUSES.includes(after.status);
  const raised = urgent && !isUrgent(before);
  if (!rerouted && !raised) return;
  const staff = await loadStaff(tx);
  const readers = raised ? alerted(staff, after) : idsOf(staff.handlersOf(after));
  const kind = raised ? "urgent_report" : "rerouted";
  const notes = notesFor(readers, by.id, { kind, reportId: after.id });
  await notify(tx, notes);
  if (urgent) await queueMail(tx, mailsFor(after, notes));
}
