import { loadStaff } from "../notifications/staff.js";
import { coversOf, removeCovers } from "./covers.js";
import { releaseReports, reportsHeldBy } from "./handlers.js";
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
  if (holders.length === 0) return;
  const held = await reportsHeldBy(tx.db, holders).selectAll().orderBy("seq").execute();
  const isLost = (report) => remaining.handlersAmong([report.handlerId], report).length === 0;
  await releaseReports(tx, remaining, held.filter(isLost));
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
