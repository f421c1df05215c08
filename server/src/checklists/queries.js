import { can, narrowToPlace, readingReach, readsAsCommittee, sentReport } from "@osr/domain/access";
import { sql } from "kysely";
import { verbsOn } from "../http/guard.js";
import { presentPerson } from "../reports/present.js";
import { inAreas, rowByRow, sifted, within } from "../reports/scope.js";
import { addDays, startOfDay, toIso } from "../time.js";

// A check keeps the day that it was made on. No change of time zone moves a day further than this.
const DAYS_OF_SLACK = 2;

export const asksForOwn = (user, { mine }) => mine || !can(user, "viewAnalytics");
export const asksForFailed = ({ passed, questionId }) => passed === false || Boolean(questionId);

/** The areas whose checks a filter asks for. A person's own checks can be anywhere. */
export const reachAskedFor = (user, filter) =>
  narrowToPlace(
    asksForOwn(user, filter)
      ? { orgId: user.orgId, areaIds: null, withManagementOnly: true }
      : readingReach(user),
    filter,
  );

/**
 * A filter's days as the moments from `start` until `end`, within which `day` is still to be
 * tested. `after` or `before` is a place in the order of time, as `[submittedAt, seq]`.
 */
export function spanOf({ timezone }, { from, to }, { after, before }) {
  const moment = (day, days) => startOfDay(addDays(day, days), timezone);
  const start = from ? moment(from, -DAYS_OF_SLACK) : 0;
  const end = to ? moment(to, 1 + DAYS_OF_SLACK) : Number.MAX_SAFE_INTEGER;
  return { start, end, from, to, after, before };
}

const allOf = (conditions) => (eb) =>
  eb.and(conditions.filter(Boolean).map((condition) => eb(...condition)));

export function inSpan({ start, end, from, to, after, before }) {
  const beyond = (sign, [time, seq]) => [
    sql`(checks."submittedAt", checks.seq)`,
    sign,
    sql`(${time}, ${seq})`,
  ];
  // SQLite seeks by only one bound on each side, and with none would pass over the index of failures.
  return allOf([
    after ? beyond(">", after) : ["checks.submittedAt", ">=", start],
    before ? beyond("<", before) : ["checks.submittedAt", "<", end],
    from && ["checks.day", ">=", from],
    to && ["checks.day", "<=", to],
  ]);
}

/** The condition that a text holds an id, if one is given. */
export const holdsId = (text, id) => allOf([id && [text, "like", sql`'%' || ${id} || '%'`]]);

/**
 * The checks that a user reads and a filter picks, found along the author's or the organisation's
 * index. Someone who oversees none gets their own. `place` is the `after` or `before` of `spanOf`.
 */
export function checksMatching(db, { user, org }, filter, place) {
  const { templateId, category, passed, questionId } = filter;
  const reach = reachAskedFor(user, filter);
  const indexed = allOf([
    asksForOwn(user, filter) ? ["checks.authorId", "=", user.id] : ["checks.orgId", "=", org.id],
    asksForFailed(filter) && ["checks.reportId", "is not", null],
  ]);
  // The organisation's index holds the area and the form, so other checks are passed over unread.
  const ofForm = allOf([templateId && ["checks.templateId", "=", templateId]]);
  const sieve = (eb) =>
    reach.areaIds ? eb.and([ofForm(eb), inAreas("checks.areaId", reach.areaIds)(eb)]) : ofForm(eb);
  const others = allOf([
    category && ["checks.category", "=", category],
    passed === true && ["checks.reportId", "is", null],
  ]);
  return db
    .selectFrom("checks")
    .where(indexed)
    .where(inSpan(spanOf(org, filter, place)))
    .where(sifted(db, sieve))
    .where(holdsId("checks.failedIds", questionId))
    .where(rowByRow((eb) => eb.and([within(reach, "checks")(eb), others(eb)])));
}

const SHOWN = `seq id orgId clientId templateId templateVersion authorId enteredById areaId
  managementOnly summary reportId submittedAt receivedAt`
  .split(/\s+/)
  .map((column) => `checks.${column}`);

/** Makes a query on `checks` give the rows that `presentCheck` takes. */
export const withCheckSummary = (query) =>
  query
    .leftJoin("users as author", "author.id", "checks.authorId")
    .leftJoin("areas as area", "area.id", "checks.areaId")
    .leftJoin("reports", "reports.id", "checks.reportId")
    .leftJoin("templateVersions as form", (join) =>
      join
        .onRef("form.templateId", "=", "checks.templateId")
        .onRef("form.version", "=", "checks.templateVersion"),
    )
    .select(SHOWN)
    .select(["author.displayName as authorName", "author.active as authorActive"])
    .select(["area.name as areaName", "form.title as formTitle", "reports.number as reportNumber"]);

export function presentCheck(viewer, row) {
  const writer = { id: row.authorId, displayName: row.authorName, active: row.authorActive };
  const author = presentPerson(viewer, writer, { hidden: readsAsCommittee(viewer.user, row) });
  return {
    ...row,
    clientId: sentReport(viewer.user, row) ? row.clientId : null,
    passed: row.reportId === null,
    author,
    authorId: author.id,
    submittedAt: toIso(row.submittedAt),
    receivedAt: toIso(row.receivedAt),
  };
}

export const findCheck = (db, id) =>
  withCheckSummary(db.selectFrom("checks"))
    .select("checks.answers")
    .where("checks.id", "=", id)
    .executeTakeFirst();

/** For a route's `config.needs`: "read" or "addPhoto". */
export const onCheck = verbsOn("check", findCheck);
