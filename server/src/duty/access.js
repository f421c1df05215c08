import { loadStaff } from "../notifications/staff.js";
import { coversOf, removeCovers } from "./covers.js";
import { releaseReport, reportsHeldBy } from "./handlers.js";
import { announceAccess } from "../live/signals.js";

/** What follows, in the same transaction, once `announceAccess` has named anyone. */
export async function followAccess(tx) {
  const covers = await coversOf(tx.db, tx.org.id).execute();
  const coverIds = covers
    .filter(({ userId }) => tx.accessChanged.has(userId))
    .map(({ coverId }) => coverId);
  announceAccess(tx, coverIds);

  const staff = await loadStaff(tx);
  const isVoid = ({ userId, coverId }) => !staff.find(userId) || !staff.find(coverId);
  await removeCovers(tx, covers.filter(isVoid));

  const remaining = await loadStaff(tx);
  const holders = await holdersAmong(tx, tx.accessChanged);
  for (const report of holders.length > 0 ? await reportsHeldBy(tx.db, holders) : []) {
    if (remaining.handlersAmong([report.handlerId], report).length > 0) continue;
    await releaseReport(tx, remaining, report);
  }
}

/** A payroll file can change thousands of people, of whom few have ever had a report. */
async function holdersAmong({ db, org }, userIds) {
  const rows = await db
    .selectFrom("heldCounts")
    .select("handlerId")
    .distinct()
    .where("orgId", "=", org.id)
    .execute();
  return rows.map(({ handlerId }) => handlerId).filter((id) => userIds.has(id));
}
