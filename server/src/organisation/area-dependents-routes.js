import { areaDependents } from "@osr/domain/area-dependents";
import { OPEN_STATUSES } from "@osr/domain/model";
import { inArea, isMember } from "../accounts/users.js";
import { areasOf } from "../areas/areas.js";
import { idParams } from "../http/schemas.js";
import { notFound } from "../refusal.js";
import { runningSchedules } from "../reminders/queries.js";

const MOST_NAMES = 5;

async function dependentsOf(db, orgId, areaId) {
  const areas = await areasOf(db, orgId).select(["id", "active"]).execute();
  if (!areas.some(({ id }) => id === areaId)) throw notFound();
  const others = new Set(
    areas.filter(({ id, active }) => active && id !== areaId).map(({ id }) => id),
  );
  const members = await db
    .selectFrom("users")
    .select(["displayName", "areaIds"])
    .where((eb) => eb.and({ orgId, active: true }))
    .where(isMember)
    .where(inArea(areaId))
    .orderBy("nameKey")
    .execute();
  const stranded = members.filter(({ areaIds }) => !areaIds.some((id) => others.has(id)));
  async function countOpen(table, statuses) {
    const { count } = await db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll().as("count"))
      // The area's index serves this only if the query leaves the organisation out.
      .where("areaId", "=", areaId)
      .where("status", "in", statuses)
      .executeTakeFirst();
    return count;
  }
  const schedules = await runningSchedules(db, orgId);
  return {
    members: members.length,
    withNoOtherArea: {
      count: stranded.length,
      names: stranded.slice(0, MOST_NAMES).map(({ displayName }) => displayName),
    },
    openReports: await countOpen("reports", OPEN_STATUSES),
    openActions: await countOpen("actions", ["open"]),
    schedules: schedules
      .filter(({ areaIds }) => areaIds.includes(areaId))
      .map(({ templateTitle }) => templateTitle),
  };
}

export default async function areaDependentsRoutes(app) {
  app.get(
    "/areas/:id/dependents",
    {
      config: { access: "manageOrganisation" },
      schema: {
        summary: "Who and what still depends on a work area",
        params: idParams,
        response: { 200: areaDependents },
      },
    },
    ({ org, params }) => dependentsOf(app.ctx.db, org.id, params.id),
  );
}
