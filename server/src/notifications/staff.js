import { assignedAreas, can, handlesReport } from "@osr/domain/access";
import { ROLES } from "@osr/domain/model";
import { withCovers } from "../accounts/covers.js";
import { resolveSites } from "../areas/sites.js";
import { prepared } from "../db/prepared.js";
import { dayOf } from "../time.js";

const TRIAGE_ROLES = ROLES.filter((role) => can({ role }, "triage"));

export const idsOf = (users) => users.map((user) => user.id);

const staffOf = prepared((db, orgId) =>
  db
    .selectFrom("users")
    .select(["id", "orgId", "displayName", "role", "areaIds", "siteIds", "joinedAt"])
    .where("orgId", "=", orgId)
    .where("role", "in", TRIAGE_ROLES)
    .where("active", "=", true),
);

const attends = (user) => user.role === "supervisor" && user.joinedAt !== null;

/** The organisation's active managers, and whom to tell about each report. */
export async function loadStaff({ db, org, now }) {
  const staff = await withCovers(db, org.id, await staffOf(db, org.id), dayOf(now, org.timezone));
  await resolveSites(db, staff);
  const managers = staff.filter((user) => can(user, "handleAllAreas"));
  const areasOf = staff.map(assignedAreas);
  const assignedTo = (areaId) => staff.filter((user, at) => areasOf[at].includes(areaId));

  return {
    everyone: staff,
    managers,

    /** Whether the area has a supervisor who has signed in. */
    isAttended: (areaId) => assignedTo(areaId).some(attends),

    find: (userId) => staff.find(({ id }) => id === userId),

    /**
     * Lists the report's handler and its area's supervisors. Every manager is added, unless one of
     * those has signed in.
     */
    handlersOf(report) {
      const assigned = assignedTo(report.areaId).filter((user) => handlesReport(user, report));
      const holding = staff.filter(({ id }) => id === report.handlerId);
      return [...new Set([...assigned, ...holding, ...(assigned.some(attends) ? [] : managers)])];
    },

    /** Those of these users who handle the report today. */
    handlersAmong: (userIds, report) =>
      staff.filter((user) => userIds.includes(user.id) && handlesReport(user, report)),
  };
}
