import { can } from "@osr/domain/access";
import { ROLES } from "@osr/domain/model";

const TRIAGE_ROLES = ROLES.filter((role) => can({ role }, "triage"));

export const idsOf = (users) => users.map((user) => user.id);

/** The organisation's active managers, and who is in charge of each area, from one query. */
export async function loadStaff(tx) {
  const staff = await tx.db
    .selectFrom("users")
    .select(["id", "role", "areaIds"])
    .where("orgId", "=", tx.org.id)
    .where("role", "in", TRIAGE_ROLES)
    .where("active", "=", true)
    .execute();
  const managers = staff.filter((user) => can(user, "seeAllAreas"));
  const byArea = new Map();

  /** Those assigned to the area; with no supervisor among them, it falls to every manager. */
  function inChargeOf(areaId) {
    if (!byArea.has(areaId)) {
      const assigned = staff.filter((user) => user.areaIds.includes(areaId));
      const attended = assigned.some((user) => user.role === "supervisor");
      byArea.set(areaId, { attended, users: attended ? assigned : managers });
    }
    return byArea.get(areaId);
  }
  return { managers, inChargeOf };
}
