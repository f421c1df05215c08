import { handOverEntry } from "../board/follow.js";
import { signalReport } from "../live/signals.js";
import { notifyAuthors } from "../notifications/reports.js";
import { changeReport, insertEvents } from "../reports/store.js";

export const duplicatesOf = (tx, report) =>
  tx.db
    .selectFrom("reports")
    .selectAll()
    .where("orgId", "=", report.orgId)
    .where("duplicateOfId", "=", report.id)
    .execute();

/**
 * Makes the duplicates of one report those of another, so that their authors hear its outcome.
 * Its entry on the board goes along, for those who said "Me too".
 */
export async function handOverDuplicates(tx, from, to) {
  await handOverEntry(tx, from, to);
  const moved = [];
  for (const duplicate of await duplicatesOf(tx, from)) {
    moved.push(await changeReport(tx, duplicate, { duplicateOfId: to.id }));
  }
  return moved;
}

/** How a report that is no longer open ended, as its duplicates' authors are to hear it. */
export function outcomeOf({ status, noFix }) {
  if (status === "rejected") return status;
  return noFix ? "no_fix" : "resolved";
}

/** Tells the authors of duplicates the original's outcome, or that it was reopened, and no more. */
export async function tellOutcome(tx, duplicates, status, by) {
  await insertEvents(
    tx,
    duplicates.map(({ id }) => ({
      reportId: id,
      kind: "original_ended",
      byUserId: by.id,
      data: { status },
    })),
  );
  for (const duplicate of duplicates) signalReport(tx, duplicate, "reports");
  await notifyAuthors(tx, duplicates, `original_${status}`);
}
