import {
  areasInFilter,
  handlingReach,
  isEverything,
  narrowToPlace,
  readingReach,
} from "@osr/domain/access";
import { SENT_STATUSES } from "@osr/domain/model";
import { sql } from "kysely";
import { fixed } from "../db/prepared.js";
import { inAreas, outside, rowByRow, within } from "./scope.js";

// Only a report in this status has open actions.
const PLANNED = "action_planned";

/**
 * Which reports a viewer's `reportFilter` asks for, as plain data. They are those within `reach`
 * and those written by `authorId`, either of which can be null, that also meet the other fields.
 * `withoutOwn` leaves out the reports that the viewer sees only as their author.
 */
export function selectionOf({ user, today }, filter) {
  const { status, category, severity, overdue, mine, inbox, withoutOwn } = filter;
  const reach = inbox ? handlingReach(user) : readingReach(user);
  const addsOwn = mine || !(inbox || withoutOwn || isEverything(reach));
  return {
    orgId: user.orgId,
    reach: mine ? null : narrowToPlace(reach, filter),
    authorId: addsOwn ? user.id : null,
    areaIds: areasInFilter(filter),
    criteria: { status, category, severity, overdue, withoutHandler: filter.handler === "nobody" },
    templateId: filter.templateId ?? null,
    handlerId: filter.handler === "me" ? user.id : null,
    today,
  };
}

/** Whether a selection's reach holds no report, as an employee's does. */
export const isEmpty = (reach) => !reach || reach.areaIds?.length === 0;

/** A selection as the argument of a prepared query, whose text depends on the criteria. */
export const asArgument = (selection) => ({ ...selection, criteria: fixed(selection.criteria) });

/** The statuses that a report which meets the criteria can have. */
export const statusesOf = ({ status = SENT_STATUSES, overdue }) =>
  overdue ? status.filter((one) => one === PLANNED) : status;

/**
 * The condition that a report belongs to a selection. Its status and category are literals: an index
 * has a condition on them, so SQLite would plan the query again whenever they were bound.
 */
export const isSelected =
  ({ reach, authorId, areaIds, criteria, templateId, handlerId, today }) =>
  (eb) => {
    const { status, category, severity, overdue, withoutHandler } = criteria;
    const sources = [reach && within(reach)(eb), authorId && eb("reports.authorId", "=", authorId)];
    return eb.and(
      [
        eb.or(sources.filter(Boolean)),
        areaIds && inAreas("reports.areaId", areaIds)(eb),
        status && eb("reports.status", "in", status.map(sql.lit)),
        category && eb("reports.category", "=", sql.lit(category)),
        severity && eb("reports.severity", "=", severity),
        templateId && rowByRow(() => eb("reports.templateId", "=", templateId))(eb),
        handlerId && eb("reports.handlerId", "=", handlerId),
        withoutHandler && eb("reports.handlerId", "is", null),
        overdue && eb("reports.status", "=", sql.lit(PLANNED)),
        overdue && eb("reports.nextDueDate", "<", today),
      ].filter(Boolean),
    );
  };

/** The part of a selection that is there only because the viewer wrote it. */
export const isSelectedAsOwn = (selection) => (eb) => {
  const own = isSelected({ ...selection, reach: null })(eb);
  return isEmpty(selection.reach) ? own : eb.and([own, outside(selection.reach)(eb)]);
};

/** The condition that the viewer sees a report and that it matches a `reportFilter`. */
export const matchesFilter = (viewer, filter) => isSelected(selectionOf(viewer, filter));

/** A filter as the word index's `orgId` and `hints`. They speed a search up and decide nothing. */
export function hintsFor(user, filter) {
  const { category, areaId, severity } = filter;
  const status = filter.overdue ? [PLANNED] : filter.status;
  const { areaIds } = readingReach(user);
  // Each hint slows the search, and within one of the user's own areas this one rules out nothing.
  const scope = areaIds && !areaIds.includes(areaId) && [...areaIds, user.id];
  const site = filter.siteAreaIds?.length > 0 && filter.siteAreaIds;
  const hints = [
    scope,
    site,
    status,
    ...[category, areaId, severity].map((value) => value && [value]),
  ];
  return { orgId: user.orgId, hints: hints.filter(Boolean) };
}
