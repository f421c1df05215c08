import { signalReport } from "../live/signals.js";
import { insertEvents } from "../reports/store.js";

export const duplicatesOf = (tx, report) =>
  tx.db
    .selectFrom("reports")
    .selectAll()
    .where("orgId", "=", report.orgId)
    .where("duplicateOfId", "=", report.id)
    .execute();

/** Tells the authors of duplicates how the original ended, and nothing else about it. */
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
}
