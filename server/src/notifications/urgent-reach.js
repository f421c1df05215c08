import { hasOwnAddress } from "../accounts/users.js";
import { DAY } from "../time.js";
import { idsOf, loadStaff } from "./staff.js";

// If a phone has not checked for news in the background for this long, we assume that it no longer
// does.
const WOKE_WITHIN = 2 * DAY;

const idsFrom = async (query) => new Set(idsOf(await query.execute()));

async function waysToReach(ctx, orgId) {
  const staff = ctx.db
    .selectFrom("users")
    .select("users.id")
    .where("orgId", "=", orgId)
    .where("role", "!=", "employee");
  const failing = ctx.db.selectFrom("mailFailures").select("email");
  const byMail = staff.where(hasOwnAddress).where("email", "not in", failing);
  const byPhone = staff
    .innerJoin("devices", "devices.userId", "users.id")
    .where("pushEnabled", "=", true)
    .where("wokeAt", ">", ctx.now() - WOKE_WITHIN);
  return {
    byMail: ctx.config.smtpUrl ? await idsFrom(byMail) : new Set(),
    byPhone: await idsFrom(byPhone),
  };
}

/** The areas in use where no mail would tell those in charge of an urgent report, and who would hear. */
export async function urgentReachGaps(ctx, org) {
  const staff = await loadStaff({ db: ctx.db, org, now: ctx.now() });
  const { byMail, byPhone } = await waysToReach(ctx, org.id);
  const anyOf = (users, reached) => users.some(({ id }) => reached.has(id));

  function reachedIn(areaId) {
    const inCharge = staff.handlersOf({ orgId: org.id, areaId, managementOnly: false });
    if (anyOf(inCharge, byMail)) return null;
    if (anyOf(staff.managers, byMail)) return "managers";
    return anyOf([...inCharge, ...staff.managers], byPhone) ? "phones" : "nobody";
  }

  const areas = await ctx.db
    .selectFrom("areas")
    .select(["id", "name"])
    .where("orgId", "=", org.id)
    .where("active", "=", true)
    .orderBy("nameKey")
    .execute();
  return areas
    .map((area) => ({ ...area, reaches: reachedIn(area.id) }))
    .filter(({ reaches }) => reaches);
}
