import { can, narrowToPlace, readingReach, readsAsCommittee, sentReport } from "@osr/domain/access";
import { verbsOn } from "../http/guard.js";
import { presentPerson } from "../reports/present.js";
import { within } from "../reports/scope.js";
import { addDays, startOfDay, toIso } from "../time.js";

// A check keeps the day that it was made on. No change of time zone moves a day further than this.
const DAYS_OF_SLACK = 2;

/** The checks that a user reads and a filter picks. Someone who oversees none gets their own. */
export function checksMatching(db, { user, org }, filter) {
  const { templateId, category, from, to, passed, questionId } = filter;
  const own = filter.mine || !can(user, "viewAnalytics");
  const reach = own
    ? { orgId: org.id, areaIds: null, withManagementOnly: true }
    : readingReach(user);
  const moment = (day, days) => startOfDay(addDays(day, days), org.timezone);
  const conditions = [
    own && ["checks.authorId", "=", user.id],
    templateId && ["checks.templateId", "=", templateId],
    category && ["checks.category", "=", category],
    from && ["checks.day", ">=", from],
    from && ["checks.submittedAt", ">=", moment(from, -DAYS_OF_SLACK)],
    to && ["checks.day", "<=", to],
    to && ["checks.submittedAt", "<", moment(to, 1 + DAYS_OF_SLACK)],
    passed === true && ["checks.reportId", "is", null],
    (passed === false || questionId) && ["checks.reportId", "is not", null],
    questionId && ["checks.failedIds", "like", `%${questionId}%`],
  ];
  return db
    .selectFrom("checks")
    .where(within(narrowToPlace(reach, filter), "checks"))
    .where((eb) => eb.and(conditions.filter(Boolean).map((condition) => eb(...condition))));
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
