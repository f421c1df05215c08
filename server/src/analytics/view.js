import { asksBeyond, can, handlingReach, narrowToPlace, readingReach } from "@osr/domain/access";
import { dayRange } from "@osr/domain/analytics";
import { fieldProblems } from "@osr/domain/fields";
import { NO_AREA } from "@osr/domain/reports";
import { invalid, notFound } from "../refusal.js";
import { within } from "../reports/scope.js";
import { addDays, DAY, startOfDay } from "../time.js";

async function reachInView(db, user, query) {
  if (asksBeyond(readingReach(user), query)) throw notFound();
  const reach = narrowToPlace(readingReach(user), query);
  const { areaId } = query;
  if (!areaId || areaId === NO_AREA) return reach;
  await db
    .selectFrom("areas")
    .select("id")
    .where("id", "=", areaId)
    .where("orgId", "=", user.orgId)
    .executeTakeFirstOrThrow(notFound);
  return reach;
}

/**
 * Describes what an analytics request looks at, as plain data that can be sent to a worker thread.
 * `reach` is the set of reports that the viewer reads, narrowed by the filter. `areas` lists its
 * areas, for the figures about people. `named` is set for a committee member who may not know every
 * author: it is the part of the reach whose authors they may know.
 */
export async function viewOf(db, { user, org, now, today }, query) {
  const to = query.to ?? today;
  const from = query.from ?? addDays(to, 1 - query.days);
  const { error } = dayRange.safeParse({ from: query.from ?? to, to });
  if (error) throw invalid(fieldProblems(error));
  const { areaId, siteId, category } = query;
  const reach = await reachInView(db, user, query);
  const place = { orgId: org.id, reach, areas: reach.areaIds, areaId, siteId };
  const seesMore = user.committee && !can(user, "handleAllAreas");
  const named = seesMore ? narrowToPlace(handlingReach(user), query) : null;
  return { ...place, named, zone: org.timezone, now, today, from, to, category };
}

/** The moments of whole local days: `start` included, `end` not. */
export const spanOf = ({ from, to, zone }) => ({
  start: startOfDay(from, zone),
  end: startOfDay(addDays(to, 1), zone),
});

export function periodBefore(view) {
  const days = (Date.parse(view.to) - Date.parse(view.from)) / DAY + 1;
  return { ...view, from: addDays(view.from, -days), to: addDays(view.from, -1) };
}

export const inCategory =
  ({ category }) =>
  (eb) =>
    eb.and(category ? [eb("reports.category", "=", category)] : []);

export function submittedInRange(view) {
  const { start, end } = spanOf(view);
  return (eb) => eb("reports.submittedAt", ">=", start).and("reports.submittedAt", "<", end);
}

export const reportsInView = (db, view) =>
  db.selectFrom("reports").where(within(view.reach)).where(inCategory(view));

/** The query string that asks for this view again. */
export const queryOf = ({ from, to, areaId, siteId, category }) => ({
  from,
  to,
  ...(areaId !== undefined && { areaId: areaId ?? NO_AREA }),
  ...(siteId && { siteId }),
  ...(category && { category }),
});
