import { assignedAreas, can, handlesReport } from "@osr/domain/access";
import { ROLES } from "@osr/domain/model";
import { prepared } from "../db/prepared.js";

const TRIAGE_ROLES = ROLES.filter((role) => can({ role }, "triage"));

export const idsOf = (users) => users.map((user) => user.id);

const staffOf = prepared((db, orgId) =>
  db
    .selectFrom("users")
    .select(["id", "orgId", "role", "areaIds", "joinedAt"])
    .where("orgId", "=", orgId)
    .where("role", "in", TRIAGE_ROLES)
    .where("active", "=", true),
);

const attends = (user) => user.role === "supervisor" && user.joinedAt !== null;

/** The organisation's active managers, and whom to tell about each report, from one query. */
export async function loadStaff(tx) {
  const staff = await staffOf(tx.db, tx.org.id);
  const managers = staff.filter((user) => can(user, "handleAllAreas"));
  const assignedTo = (areaId) => staff.filter((user) => assignedAreas(user).includes(areaId));

  return {
    everyone: staff,
    managers,

    /** Whether the area has a supervisor who has signed in. */
    isAttended: (areaId) => assignedTo(areaId).some(attends),

    /** Those of the report's area who handle it, and every manager unless one of those attends. */
    handlersOf(report) {
      const assigned = assignedTo(report.areaId).filter((user) => handlesReport(user, report));
      return assigned.some(attends) ? assigned : [...assigned, ...managers];
    },

    /** Those of these users who handle the report today. */
    handlersAmong: (userIds, report) =>
      staff.filter((user) => userIds.includes(user.id) && handlesReport(user, report)),
  };
}
