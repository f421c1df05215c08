import { sql } from "kysely";
import { fixed, prepared } from "../db/prepared.js";
import { inAreas } from "../reports/scope.js";
import { asksForFailed, holdsId, inSpan, reachAskedFor, spanOf } from "./queries.js";

/*
 * A series is the checks that agree in area, form, category, who may read them and whether they
 * passed. The index `checks_series` holds each series in the order of time, and a list is merged
 * from the newest checks of those that its filter picks. That is the same work for any number of
 * checks, however few of them match.
 */

// The index serves a query only if it spells this the same way. PostgreSQL would respell a boolean.
const OUTCOME = sql`(case when checks."reportId" is null then 1 else 0 end)`;
const [FAILED, PASSED] = [0, 1];

/** The newest checks first. Each field of `series` is a value or an expression. */
const checksOf = (db, series, { span, questionId }) =>
  db
    .selectFrom("checks")
    .where(inAreas("checks.areaId", [series.areaId]))
    .where("checks.templateId", "=", series.templateId)
    .where("checks.category", "=", series.category)
    .where("checks.managementOnly", "=", series.managementOnly)
    .where(OUTCOME, "=", series.outcome)
    .where(inSpan(span))
    .where(holdsId("checks.failedIds", questionId))
    .orderBy("checks.submittedAt", "desc")
    .orderBy("checks.seq", "desc");

/** The organisation's forms, once for each category that they have had. */
const formsOf = (db, { orgId, templateId, category, questionId }) =>
  db
    .selectFrom("templates")
    .innerJoin("templateVersions as form", "form.templateId", "templates.id")
    .select(["form.templateId", "form.category"])
    .distinct()
    .where((eb) => eb.and({ orgId, id: templateId, category }))
    .where(holdsId(sql`cast(questions as text)`, questionId));

function tableOf(name, values) {
  const rows = values.map((value) => sql`select ${sql.lit(value)} as value`);
  return sql`(${sql.join(rows, sql` union all `)})`.as(name);
}

/** Each series of these areas with the time of its `newest` check, which is null if it has none. */
const seriesIn = prepared((db, areaIds, wanted) => {
  const inNoArea = areaIds?.[0] === null;
  const series = {
    areaId: inNoArea ? null : sql.ref("area.id"),
    templateId: sql.ref("form.templateId"),
    category: sql.ref("form.category"),
    managementOnly: sql.ref("hidden.value"),
    outcome: sql.ref("outcome.value"),
  };
  const areas = db
    .selectFrom("areas")
    .select("id")
    .where("orgId", "=", wanted.orgId)
    .$if(areaIds !== null, (query) => query.where(inAreas("id", areaIds)));
  return db
    .selectFrom(formsOf(db, wanted).as("form"))
    .$if(!inNoArea, (query) => query.crossJoin(areas.as("area")))
    .crossJoin(tableOf("hidden", wanted.hidden))
    .crossJoin(tableOf("outcome", wanted.outcomes))
    .select(Object.entries(series).map(([name, value]) => (value ?? sql`null`).as(name)))
    .select(checksOf(db, series, wanted).select("submittedAt").limit(sql.lit(1)).as("newest"));
});

const newestIn = prepared((db, series, wanted, most) =>
  checksOf(db, series, wanted).select(["submittedAt", "seq"]).limit(sql.lit(most)),
);

/** The `seq` of the first `most` checks that a filter picks among those that a user oversees. */
export async function newestOfSeries(db, { user, org }, filter, { before, most }) {
  const { orgId, areaIds, withManagementOnly } = reachAskedFor(user, filter);
  const { templateId, category, questionId, passed } = filter;
  const outcomes = [...(passed ? [] : [FAILED]), ...(asksForFailed(filter) ? [] : [PASSED])];
  if (outcomes.length === 0) return [];
  const wanted = {
    ...{ orgId, templateId, category, questionId, span: spanOf(org, filter, { before }) },
    hidden: withManagementOnly ? [false, true] : [false],
    outcomes: fixed(outcomes),
  };
  const series = [
    ...(await seriesIn(db, areaIds, wanted)),
    ...(areaIds === null ? await seriesIn(db, [null], wanted) : []),
  ].filter(({ newest }) => newest !== null);

  let found = [];
  for (const { newest, ...one } of series.sort((a, b) => b.newest - a.newest)) {
    if (found[most - 1]?.submittedAt > newest) break;
    found = [...found, ...(await newestIn(db, one, wanted, fixed(most)))]
      .sort((a, b) => b.submittedAt - a.submittedAt || b.seq - a.seq)
      .slice(0, most);
  }
  return found.map(({ seq }) => seq);
}
