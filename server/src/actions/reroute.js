import { changesReaders } from "@osr/domain/access";
import { signal, signalReport } from "../live/signals.js";

/** Takes a report's actions along to its new readers. */
export async function rerouteActions(tx, before, after) {
  if (!changesReaders(before, after)) return;
  const moved = await tx.db
    .updateTable("actions")
    .set({ areaId: after.areaId, managementOnly: after.managementOnly })
    .where("reportId", "=", after.id)
    .returning("ownerId")
    .execute();
  if (moved.length === 0) return;
  signal(
    tx,
    moved.map((action) => action.ownerId),
    "actions",
  );
  for (const report of [before, after]) signalReport(tx, report, "actions");
}
