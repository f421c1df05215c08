import { FIXED_STATUSES } from "@osr/domain/model";
import { notifySubmitted } from "../notifications/reports.js";
import { copyPhotos } from "../photos/copy.js";
import { insertEvents, insertReports } from "../reports/store.js";
import { handOverDuplicates, outcomeOf, tellOutcome } from "../workflow/outcome.js";

const CARRIED = `templateId templateVersion authorId confidential areaId category severity dangerNow
  riskLevel hazardClass topic topicLabel summary original answers imported managementOnly
  guest guestName`.split(/\s+/);

/**
 * The report in which the author has already taken a problem up again, if any. One that differs in
 * hiding the name is passed over: using it would show that both have the same author. So is one that
 * differs in being for management only, which a supervisor would notice by the missing follow-up.
 */
async function successorOf(tx, earlier) {
  const next = await tx.db
    .selectFrom("reports")
    .selectAll()
    .where("orgId", "=", earlier.orgId)
    .where("followUpOfId", "=", earlier.id)
    .execute();
  const found = next.findLast(
    ({ authorId, confidential, managementOnly, status }) =>
      authorId === earlier.authorId &&
      confidential === earlier.confidential &&
      managementOnly === earlier.managementOnly &&
      status !== "rejected",
  );
  return found?.fixWorked === false ? successorOf(tx, found) : found;
}

/**
 * The new report stays its first author's, hidden if they were, so that they can follow it and
 * judge the next fix; the timeline names who opened it.
 */
async function openFollowUp(tx, user, earlier, note) {
  const carried = Object.fromEntries(CARRIED.map((column) => [column, earlier[column]]));
  const risk = earlier.assessment?.risk;
  const assessment = risk ? { risk } : null;
  const passOn = earlier.passOn === "never" ? "never" : null;
  const [report] = await insertReports(tx, [
    { ...carried, passOn, assessment, submittedAt: tx.now, followUpOfId: earlier.id },
  ]);
  await insertEvents(tx, [
    {
      reportId: report.id,
      from: "draft",
      to: "submitted",
      byUserId: user.id,
      note: note || null,
      data: { reason: "fix_failed" },
    },
  ]);
  await copyPhotos(tx, earlier, report);
  await notifySubmitted(tx, [report]);
  return report;
}

/** Sees to it that one report carries on the problem of `earlier`, whose fix did not work. */
export async function carryOn(tx, user, earlier, note) {
  const next = (await successorOf(tx, earlier)) ?? (await openFollowUp(tx, user, earlier, note));
  const duplicates = await handOverDuplicates(tx, earlier, next);
  const outcome = FIXED_STATUSES.includes(next.status) ? outcomeOf(next) : "reopened";
  await tellOutcome(tx, duplicates, outcome, user);
}
