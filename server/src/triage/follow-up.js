import { notifySubmitted } from "../notifications/reports.js";
import { insertEvents, insertReports } from "../reports/store.js";
import { handOverDuplicates, tellOutcome } from "../workflow/outcome.js";

const CARRIED = `templateId templateVersion authorId confidential areaId category severity
  hazardClass topic topicLabel summary original answers`.split(/\s+/);

/**
 * Opens a new report for a fix that did not work. It stays its first author's, hidden if they were,
 * so that they can follow it and judge the next fix; the timeline names who opened it.
 */
export async function openFollowUp(tx, user, earlier, note) {
  const carried = Object.fromEntries(CARRIED.map((column) => [column, earlier[column]]));
  const reports = await insertReports(tx, [
    { ...carried, submittedAt: tx.now, followUpOfId: earlier.id },
  ]);
  await insertEvents(tx, [
    {
      reportId: reports[0].id,
      from: "draft",
      to: "submitted",
      byUserId: user.id,
      note: note || null,
      data: { reason: "fix_failed" },
    },
  ]);
  await notifySubmitted(tx, reports);
  await tellOutcome(tx, await handOverDuplicates(tx, earlier, reports[0]), "reopened", user);
}
