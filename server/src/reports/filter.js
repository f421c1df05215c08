import { handledAreas } from "@osr/domain/access";
import { SENT_STATUSES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { handledBy, seenBy } from "./scope.js";

// Only a report in this status has open actions.
const PLANNED = "action_planned";

/** All that a query needs of a viewer, as the input of a prepared one. */
export const scopeOf = ({ user: { id, orgId, role, areaIds }, today }) => ({
  user: { id, orgId, role, areaIds },
  today,
});

/** The statuses that a report which passes a filter can have. */
export const statusesOf = ({ status = SENT_STATUSES, overdue }) =>
  overdue ? status.filter((one) => one === PLANNED) : status;

/** The condition that a report is in the viewer's scope and passes a `reportFilter`. */
export const passes =
  ({ user, today }, { status, category, areaId, severity, overdue, mine, inbox }) =>
  (eb) =>
    eb.and(
      [
        mine ? eb("reports.authorId", "=", user.id) : (inbox ? handledBy : seenBy)(user)(eb),
        status && eb("reports.status", "in", status),
        category && eb("reports.category", "=", category),
        areaId === NO_AREA && eb("reports.areaId", "is", null),
        areaId && areaId !== NO_AREA && eb("reports.areaId", "=", areaId),
        severity && eb("reports.severity", "=", severity),
        overdue && eb("reports.status", "=", PLANNED).and("reports.nextDueDate", "<", today),
      ].filter(Boolean),
    );

/** The handled areas that a filter leaves; null for the whole organisation. */
export function filteredAreas(user, { areaId }) {
  const areas = handledAreas(user);
  if (!areaId) return areas;
  return areas === null || areas.includes(areaId) ? [areaId] : [];
}

/** Whether a list holds the user's own reports from areas that they do not handle. */
export const addsOwnReports = (user, { inbox }) => !inbox && handledAreas(user) !== null;

/** The condition that a report is in none of these areas. */
export const outside = (areas) => (eb) =>
  areas.length > 0 ? eb("areaId", "is", null).or("areaId", "not in", areas) : eb.lit(true);

/** A filter as the word index's `orgId` and `hints`. */
export function hintsFor(user, filter) {
  const { category, areaId, severity } = filter;
  const status = filter.overdue ? [PLANNED] : filter.status;
  const scope = handledAreas(user) && [...handledAreas(user), user.id];
  const hints = [scope, status, ...[category, areaId, severity].map((value) => value && [value])];
  return { orgId: user.orgId, hints: hints.filter(Boolean) };
}
