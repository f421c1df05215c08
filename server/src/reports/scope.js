import { ACCESS_FIELDS, can, handlingReach, readingReach } from "@osr/domain/access";
import { sql } from "kysely";
import { dialectOf } from "../db/dialect.js";

/* The rule in `domain/src/access.js` as SQL. Every query that picks reports for a person starts here. */

/** What to select of `reports` so that the rule can judge a row. */
export const ACCESS_COLUMNS = ACCESS_FIELDS.map((field) => `reports.${field}`);

/** The condition that a column holds one of these areas; `[null]` stands for "No area". */
export const inAreas = (column, areaIds) => (eb) => {
  if (areaIds.length === 0) return eb.lit(false);
  if (areaIds[0] === null) return eb(column, "is", null);
  return areaIds.length === 1 ? eb(column, "=", areaIds[0]) : eb(column, "in", areaIds);
};

function placeOf(eb, { orgId, areaIds }, { table, areaColumn, byAreaIndex }) {
  const inOrg = eb(`${table}.orgId`, "=", orgId);
  if (areaIds === null) return inOrg;
  const inArea = inAreas(`${table}.${areaColumn}`, areaIds)(eb);
  if (!byAreaIndex || areaIds.length !== 1) return eb.and([inOrg, inArea]);
  // An area belongs to one organisation. "No area" does not, and `|| ''` keeps its index in use.
  return areaIds[0] ? inArea : inArea.and(sql`${sql.ref(`${table}.orgId`)} || ''`, "=", orgId);
}

/**
 * `isWithin` as a condition on `reports`, or on a table that copies what the rule reads of them.
 * `byAreaIndex` has a reach of one area read from that area's index, without a look at the
 * organisation: if the area came from a request, the caller must check the rows' organisation.
 */
export const within =
  (reach, table = "reports", { areaColumn = "areaId", byAreaIndex = false } = {}) =>
  (eb) => {
    const inPlace = placeOf(eb, reach, { table, areaColumn, byAreaIndex });
    if (reach.withManagementOnly) return inPlace;
    return eb.and([inPlace, eb.not(eb.ref(`${table}.managementOnly`))]);
  };

/**
 * Wraps a condition so that it is never null and the database cannot use an index for it. The
 * database then picks a better index for the query's other conditions.
 */
export const rowByRow = (condition) => (eb) => eb.fn.coalesce(condition(eb), eb.lit(false));

/** Like `rowByRow`, but leaves the choice of index to a database that has statistics. */
export const sifted = (db, condition) =>
  dialectOf(db).hasStatistics ? condition : rowByRow(condition);

/** The opposite of `within`, which a plain `not` would get wrong for a report with no area. */
export const outside = (reach) => (eb) => eb.not(rowByRow(within(reach))(eb));

/**
 * Splits a reach into conditions that do not overlap, each of which matches one range of an index.
 */
export function indexRangesOf(reach, table, mostAreas = Infinity) {
  if (reach.areaIds === null || reach.areaIds.length > mostAreas) return [within(reach, table)];
  return reach.areaIds.map((areaId) =>
    within({ ...reach, areaIds: [areaId] }, table, { byAreaIndex: true }),
  );
}

/** `handlesReport` as a condition, for lists of work to do. */
export const handledBy = (user, table) => within(handlingReach(user), table);

/** `overseesReport` as a condition. */
export const overseenBy = (user, table) => within(readingReach(user), table);

/** `seesReport` as a condition on `reports`. A prepared query gives the user's reading `reach`. */
export const seenBy =
  (user, reach = readingReach(user)) =>
  (eb) =>
    eb.or([within(reach)(eb), eb("reports.authorId", "=", user.id)]);

/** `followsAction` as a condition on `actions`, with a `reach` like that of `seenBy`. */
export const followedBy =
  (user, reach = readingReach(user)) =>
  (eb) =>
    eb.or([eb("actions.ownerId", "=", user.id), within(reach, "actions")(eb)]);

/** `seesCourse` as a condition on `courses`. */
export const courseSeenBy = (user) => (eb) => {
  const followedActions = eb
    .selectFrom("actions")
    .select("actions.id")
    .whereRef("actions.courseId", "=", "courses.id")
    .where(rowByRow(followedBy(user)));
  return eb.and([
    eb("courses.orgId", "=", user.orgId),
    eb.or([
      eb("courses.ownerId", "=", user.id),
      ...(can(user, "triage") ? [eb("courses.plannerId", "=", user.id)] : []),
      eb.exists(followedActions),
    ]),
  ]);
};
