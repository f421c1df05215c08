import { handledAreas } from "@osr/domain/access";
import { dayRange } from "@osr/domain/analytics";
import { fieldProblems } from "@osr/domain/fields";
import { NO_AREA } from "@osr/domain/reports";
import { invalid, notFound } from "../refusal.js";
import { addDays, DAY, startOfDay } from "../time.js";

async function areasInView(db, user, areaId) {
  const handled = handledAreas(user);
  if (!areaId) return handled;
  if (handled && !handled.includes(areaId)) throw notFound();
  if (areaId === NO_AREA) return [null];
  await db
    .selectFrom("areas")
    .select("id")
    .where("id", "=", areaId)
    .where("orgId", "=", user.orgId)
    .executeTakeFirstOrThrow(notFound);
  return [areaId];
}

/**
 * What a request looks at, as plain data that a worker thread can take. `areas` is the viewer's
 * scope narrowed by the filter: null for all, `[null]` for "No area".
 */
export async function viewOf(db, { user, org, now, today }, query) {
  const to = query.to ?? today;
  const from = query.from ?? addDays(to, 1 - query.days);
  const { error } = dayRange.safeParse({ from: query.from ?? to, to });
  if (error) throw invalid(fieldProblems(error));
  const areas = await areasInView(db, user, query.areaId);
  const { areaId, category } = query;
  return { orgId: org.id, zone: org.timezone, now, today, from, to, areas, areaId, category };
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

/** The view's areas, as a condition on a table with `areaId`. */
export const inAreas =
  ({ areas }, table) =>
  (eb) => {
    if (areas === null) return eb.and([]);
    if (areas[0] === null) return eb(`${table}.areaId`, "is", null);
    return areas.length > 0 ? eb(`${table}.areaId`, "in", areas) : eb.lit(false);
  };

export const inCategory =
  ({ category }) =>
  (eb) =>
    eb.and(category ? [eb("reports.category", "=", category)] : []);

export function submittedInRange(view) {
  const { start, end } = spanOf(view);
  return (eb) => eb("reports.submittedAt", ">=", start).and("reports.submittedAt", "<", end);
}

export const reportsInView = (db, view) =>
  db
    .selectFrom("reports")
    .where("reports.orgId", "=", view.orgId)
    .where(inAreas(view, "reports"))
    .where(inCategory(view));

/** The query string that asks for this view again. */
export const queryOf = ({ from, to, areaId, category }) => ({
  from,
  to,
  ...(areaId !== undefined && { areaId: areaId ?? NO_AREA }),
  ...(category && { category }),
});
