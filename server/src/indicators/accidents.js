import { isWithin, readingReach } from "@osr/domain/access";
import { eventFacts, MOST_LOST_DAYS } from "@osr/domain/incidents";
import { spanOf } from "../analytics/view.js";
import { ACCESS_COLUMNS, rowByRow, within } from "../reports/scope.js";
import { addDays, DAY, dayOf } from "../time.js";

const EVENT_FIELDS = Object.keys(eventFacts.shape);

/**
 * The view in which a user counts accidents. For someone who reads across the organisation every
 * accident counts, also one whose report is for management only.
 */
export const countingView = (user, view) => ({
  ...view,
  counted: {
    ...view.reach,
    withManagementOnly: view.reach.withManagementOnly || readingReach(user).areaIds === null,
  },
});

const inRange = (day, { from, to }) => day >= from && day <= to;

/** Lost days are calendar days from the day after the event, each counted where it falls. */
export function lostDaysIn({ occurredOn, lostDays }, { from, to }) {
  const event = Date.parse(occurredOn) / DAY;
  const first = Math.max(event + 1, Date.parse(from) / DAY);
  return Math.max(0, Math.min(event + lostDays, Date.parse(to) / DAY) - first + 1);
}

export const chargedDaysIn = (row, range) => (inRange(row.on, range) ? row.chargedDays : 0);

const daysIn = (row, range) => lostDaysIn(row, range) + chargedDaysIn(row, range);

/** The rows that each figure counts. The indicators add them up and a drill-down lists them. */
export const ACCIDENT_FIGURES = {
  accidents: (row, range) => Boolean(row.type) && inRange(row.on, range),
  fatal: (row, range) => Boolean(row.fatal) && inRange(row.on, range),
  days: (row, range) => Boolean(row.type) && daysIn(row, range) > 0,
  unrecorded: (row, range) => !row.type && inRange(row.on, range),
};

const countedIn = (reach) => (query) =>
  query
    .leftJoin("areas", "areas.id", "reports.areaId")
    .select([...ACCESS_COLUMNS, "reports.id", "reports.number", "areas.name as areaName"])
    .where(rowByRow(within(reach)))
    .where("reports.status", "!=", "rejected");

/** The accidents that can bear on a counting view, and its reports of an injury that have no record. */
export async function loadAccidents(db, view) {
  const { start, end } = spanOf(view);
  const recorded = await db
    .selectFrom("incidents")
    .innerJoin("reports", "reports.id", "incidents.reportId")
    .select(EVENT_FIELDS.map((field) => `incidents.${field}`))
    .select("occurredOn as on")
    .where((eb) => eb.and({ "incidents.orgId": view.orgId, type: "accident" }))
    .where((eb) => eb.between("occurredOn", addDays(view.from, -MOST_LOST_DAYS), view.to))
    .$call(countedIn(view.counted))
    .execute();
  const unrecorded = await db
    .selectFrom("reports")
    .leftJoin("incidents", "incidents.reportId", "reports.id")
    .select("submittedAt")
    .where("reports.orgId", "=", view.orgId)
    // With "is true" in place of "=", the index of injuries would go unused.
    .where("hurt", "=", true)
    .where((eb) => eb.between("submittedAt", start, end - 1))
    .where("incidents.reportId", "is", null)
    // An injury that nobody has recorded as an accident is only a report, and counts where it is read.
    .$call(countedIn(view.reach))
    .execute();
  const dated = unrecorded.map((row) => ({ ...row, on: dayOf(row.submittedAt, view.zone) }));
  return [...recorded, ...dated];
}

/** The records behind a figure of a counting view, newest first, with nothing of the injured person. */
export async function listAccidents(db, view, figure = "accidents") {
  const rows = (await loadAccidents(db, view)).filter((row) => ACCIDENT_FIGURES[figure](row, view));
  rows.sort((a, b) => b.on.localeCompare(a.on) || b.number - a.number);
  return rows.map((row, place) => {
    const seen = isWithin(view.reach, row);
    return {
      place,
      reportId: seen ? row.id : null,
      number: seen ? row.number : null,
      areaName: seen ? row.areaName : null,
      on: row.on,
      event: row.type ? eventFacts.parse(row) : null,
      daysInRange: row.type ? daysIn(row, view) : 0,
    };
  });
}
