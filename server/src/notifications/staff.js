import { can } from "@osr/domain/access";
import { ROLES } from "@osr/domain/model";
import { prepared } from "../db/prepared.js";

const TRIAGE_ROLES = ROLES.filter((role) => can({ role }, "triage"));

export const idsOf = (users) => users.map((user) => user.id);

const staffOf = prepared((db, orgId) =>
  db
    .selectFrom("users")
    .select(["id", "role", "areaIds", "joinedAt"])
    .where("orgId", "=", orgId)
    .where("role", "in", TRIAGE_ROLES)
    .where("active", "=", true),
);

/** The organisation's active managers, and who is in charge of each area, from one query. */
export async function loadStaff(tx) {
  const staff = await staffOf(tx.db, tx.org.id);
  const managers = staff.filter((user) => can(user, "seeAllAreas"));
  const byArea = new Map();

  /** Those assigned to the area; until a supervisor among them has signed in, every manager too. */
  function inChargeOf(areaId) {
    if (!byArea.has(areaId)) {
      const assigned = staff.filter((user) => user.areaIds.includes(areaId));
      const attended = assigned.some(
        (user) => user.role === "supervisor" && user.joinedAt !== null,
      );
      byArea.set(areaId, { attended, users: attended ? assigned : [...assigned, ...managers] });
    }
    return byArea.get(areaId);
  }
  return { managers, inChargeOf };
}
