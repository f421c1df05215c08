import { can, narrowToPlace, readingReach, readsAsCommittee, sentReport } from "@osr/domain/access";
import { sql } from "kysely";
import { verbsOn } from "../http/guard.js";
import { presentPerson } from "../reports/present.js";
import { rowByRow, within } from "../reports/scope.js";
import { addDays, startOfDay, toIso } from "../time.js";

// A check keeps the day that it was made on. No change of time zone moves a day further than this.
const DAYS_OF_SLACK = 2;

export const asksForOwn = (user, { mine }) => mine || !can(user, "viewAnalytics");
export const asksForFailed = ({ passed, questionId }) => passed === false || Boolean(questionId);

/** The one condition whose index is to be read. Left to choose, SQLite would take any. */
function narrowestOf(user, reach, filter) {
  if (asksForOwn(user, filter)) return ["checks.authorId", "=", user.id];
  const inOrg = ["checks.orgId", "=", user.orgId];
  if (asksForFailed(filter)) return inOrg;
  if (reach.areaIds?.length === 1) {
    return ["checks.areaId", reach.areaIds[0] ? "=" : "is", reach.areaIds[0]];
  }
  return filter.templateId ? ["checks.templateId", "=", filter.templateId] : inOrg;
}

/**
 * The checks that a user reads and a filter picks. Someone who oversees none gets their own.
 * `after` or `before` is a place in the order of time, as `[submittedAt, seq]`.
 */
export function checksMatching(db, { user, org }, filter, { after, before }) {
  const { templateId, category, from, to, passed, questionId } = filter;
  const reach = narrowToPlace(
    asksForOwn(user, filter)
      ? { orgId: org.id, areaIds: null, withManagementOnly: true }
      : readingReach(user),
    filter,
  );
  const moment = (day, days) => startOfDay(addDays(day, days), org.timezone);
  const start = from ? moment(from, -DAYS_OF_SLACK) : 0;
  const end = to ? moment(to, 1 + DAYS_OF_SLACK) : Number.MAX_SAFE_INTEGER;
  const beyond = (sign, [time, seq]) => [
    sql`(checks."submittedAt", checks.seq)`,
    sign,
    sql`(${time}, ${seq})`,
  ];
  // SQLite seeks by only one bound on each side, and with none would pass over the index of failures.
  const indexed = [
    narrowestOf(user, reach, filter),
    after ? beyond(">", after) : ["checks.submittedAt", ">=", start],
    before ? beyond("<", before) : ["checks.submittedAt", "<", end],
    asksForFailed(filter) && ["checks.reportId", "is not", null],
  ];
  const others = [
    templateId && ["checks.templateId", "=", templateId],
    category && ["checks.category", "=", category],
    from && ["checks.day", ">=", from],
    to && ["checks.day", "<=", to],
    passed === true && ["checks.reportId", "is", null],
    questionId && ["checks.failedIds", "like", `%${questionId}%`],
  ];
  const all = (eb, conditions) => conditions.filter(Boolean).map((condition) => eb(...condition));
  return db
    .selectFrom("checks")
    .where((eb) => eb.and(all(eb, indexed)))
    .where(rowByRow((eb) => eb.and([within(reach, "checks")(eb), ...all(eb, others)])));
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
