import { createHash } from "node:crypto";
import { subjectKey } from "@osr/domain/checklists";
import { OPEN_STATUSES } from "@osr/domain/model";
import { insertRows } from "../db/insert.js";
import { prepared } from "../db/prepared.js";
import { signalReport } from "../live/signals.js";
import { notifyCorrected, notifySubmitted } from "../notifications/reports.js";
import {
  changeReport,
  findReport,
  insertEvents,
  insertReports,
  submissionEvent,
} from "../reports/store.js";

/*
 * A finding is a failed check: `{ id, sender, content, subject, failures, details }`, where
 * `content` is the report that it would open.
 */

/** Failures are the same if they agree in form, area, machine, question and way of failing. */
const keyOf = ({ content, subject }, { question, way }) =>
  createHash("sha256")
    .update(
      JSON.stringify([content.templateId, content.areaId, subjectKey(subject), question.id, way]),
    )
    .digest("base64url");

const reportsWithFailure = prepared((db, key) =>
  db
    .selectFrom("checkFailures")
    .innerJoin("reports", "reports.id", "checkFailures.reportId")
    .selectAll("reports")
    .where("key", "=", key)
    .orderBy("reports.number"),
);

/**
 * A report's author reads whatever is added to it, and can have it passed to the supervisor. So a
 * check never joins a guest's report, or someone else's that is for management only.
 */
const mayShare = ({ authorId }, report) =>
  report.authorId === authorId || !(report.managementOnly || report.guest);

/** A report that was moved elsewhere, or that others read, is not where this check's handlers look. */
const isOpenFor = (content, report) =>
  OPEN_STATUSES.includes(report.status) &&
  report.areaId === content.areaId &&
  report.managementOnly === content.managementOnly &&
  mayShare(content, report);

// A resolved report has not ended, since a dispute opens it again.
const hasEnded = ({ status }) => status === "closed" || status === "rejected";

/** The report that carries on one that has ended: its original, or the follow-up to a failed fix. */
async function heirOf(db, { id, orgId, duplicateOfId, fixWorked }) {
  if (duplicateOfId) return findReport(db, duplicateOfId);
  if (fixWorked !== false) return undefined;
  return db
    .selectFrom("reports")
    .selectAll()
    .where((eb) => eb.and({ orgId, followUpOfId: id }))
    .where("clientId", "is", null)
    .executeTakeFirst();
}

/** Hands a failure on from the reports that have ended, so that they are not read again. */
async function findOpenReport(db, key, content) {
  const reports = await reportsWithFailure(db, key);
  const ended = reports.find(hasEnded);
  if (!ended) return reports.find((report) => isOpenFor(content, report));
  await db
    .deleteFrom("checkFailures")
    .where((eb) => eb.and({ key, reportId: ended.id }))
    .execute();
  const heir = await heirOf(db, ended);
  if (heir && !hasEnded(heir) && !heir.sensitive) {
    await insertRows(db, "checkFailures", [{ key, reportId: heir.id }], "on conflict do nothing");
  }
  return findOpenReport(db, key, content);
}

async function openReport(tx, { content }, keys) {
  // The clientId stays with the check, which is what was sent and what answers the reminder.
  const [report] = await insertReports(tx, [{ ...content, clientId: null }]);
  await insertEvents(tx, [submissionEvent(report)]);
  await insertRows(
    tx.db,
    "checkFailures",
    keys.map((key) => ({ key, reportId: report.id })),
  );
  await notifySubmitted(tx, [report]);
  return report;
}

/** Only a finding that is worse than the report first was raises it, so a handler's correction holds. */
async function joinReport(tx, { id, sender, content, details }, report) {
  await insertEvents(tx, [
    {
      reportId: report.id,
      kind: "check_failed",
      byUserId: content.authorId,
      note: details || null,
      data: { checkId: id, title: content.summary },
      at: content.submittedAt,
    },
  ]);
  signalReport(tx, report, "reports");
  const isWorse = content.severity > Math.max(report.severity, report.original?.severity ?? 0);
  const after = await changeReport(tx, report, {
    severity: isWorse ? content.severity : report.severity,
    dangerNow: report.dangerNow || content.dangerNow,
  });
  if (after !== report) await notifyCorrected(tx, report, after, sender);
}

/** Adds a finding to the open reports that hold all its failures, or else opens one. Gives the report of the worst. */
export async function reportFinding(tx, finding) {
  const keys = finding.failures.map((failure) => keyOf(finding, failure));
  const open = [];
  for (const key of keys) open.push(await findOpenReport(tx.db, key, finding.content));
  if (!open.every(Boolean)) return openReport(tx, finding, keys);
  for (const report of new Map(open.map((one) => [one.id, one])).values()) {
    await joinReport(tx, finding, report);
  }
  return open[0];
}
