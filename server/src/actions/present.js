import { handlesReport, seesReport, worksOn } from "@osr/domain/access";
import { isOverdue } from "@osr/domain/status";
import { prepared } from "../db/prepared.js";
import { presentPerson } from "../reports/present.js";
import { ACCESS_COLUMNS } from "../reports/scope.js";
import { toIso } from "../time.js";

/** Actions with what `presentAction` needs of their report, area and owner. */
export const selectActions = (db) =>
  db
    .selectFrom("actions")
    .leftJoin("reports", "reports.id", "actions.reportId")
    .leftJoin("users as owner", "owner.id", "actions.ownerId")
    .leftJoin("areas as area", "area.id", "actions.areaId")
    .selectAll("actions")
    .select(["reports.number", "reports.summary", ...ACCESS_COLUMNS, "area.name as areaName"])
    .select(["owner.displayName as ownerName", "owner.active as ownerActive"]);

export function presentAction(viewer, row) {
  const { user } = viewer;
  const open = row.status === "open";
  const visible = seesReport(user, row);
  const holder = { id: row.ownerId, displayName: row.ownerName, active: row.ownerActive };
  const owner = presentPerson(viewer, holder);
  return {
    id: row.id,
    reportId: row.reportId,
    reportNumber: row.number,
    reportSummary: visible ? row.summary : null,
    areaId: row.areaId,
    areaName: row.areaName,
    courseId: row.courseId,
    round: row.round,
    title: row.noFix ? viewer.t("actions:no_fix_title") : row.title,
    description: row.description,
    controlLevel: row.controlLevel,
    purpose: row.purpose,
    ownerId: owner.id,
    owner,
    ownerLeft: !row.ownerActive,
    dueDate: row.dueDate,
    firstDueDate: row.firstDueDate,
    overdue: isOverdue(row, viewer.today),
    status: row.status,
    onTheSpot: row.onTheSpot,
    noFix: Boolean(row.noFix),
    doneNote: row.doneNote,
    doneAt: toIso(row.doneAt),
    cancelReason: row.cancelReason,
    createdAt: toIso(row.createdAt),
    mine: row.ownerId === user.id,
    seesReport: visible,
    worksOn: worksOn(user, row),
    canFinish: open && worksOn(user, row),
    canEdit: open && handlesReport(user, row),
  };
}

const rowsOfReport = prepared((db, reportId) =>
  selectActions(db).where("actions.reportId", "=", reportId).orderBy("actions.id"),
);

/** The actions of a report that the viewer can see, oldest first. */
export async function actionsOfReport(db, viewer, report) {
  return (await rowsOfReport(db, report.id)).map((row) => presentAction(viewer, row));
}
