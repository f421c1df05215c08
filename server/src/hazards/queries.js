import { meaningsOf, valuesOf } from "@osr/domain/answers";
import { group } from "d3-array";
import { sql } from "kysely";
import { matchesFilter } from "../reports/filter.js";
import { periodOf } from "../reports/period.js";
import { withSummary } from "../reports/present.js";
import { sifted } from "../reports/scope.js";
import { findTemplateVersion } from "../templates/versions.js";

// The index reports_worstFirst serves a query only if it spells this the same way.
const RISK_RANK = sql`(0 - coalesce(cast(reports.assessment -> 'risk' ->> 'score' as integer), 0))`;
// The same holds for reports_unassessed and these two. Only an open report can still be assessed.
const SEVERITY_RANK = sql`(0 - coalesce(reports.severity, 0))`;
const IS_UNASSESSED = sql`reports."riskLevel" is null
  and reports.category in ('hazard', 'unsafe_condition')
  and reports.status not in ('resolved', 'closed', 'rejected')`;

const isAskedFor = (asker) => matchesFilter(asker, { ...asker.query, withoutOwn: true });

/** The period is usually years long. */
function reportsOfPeriod(db, asker) {
  const { start, end } = periodOf(asker);
  const inPeriod = (eb) =>
    eb("reports.submittedAt", ">=", start).and("reports.submittedAt", "<", end);
  return db.selectFrom("reports").where(sifted(db, inPeriod));
}

function inOrderOf(rank, reports, after) {
  const ordered = reports
    .select([rank.as("rank"), "reports.seq"])
    .orderBy(rank)
    .orderBy("reports.seq");
  if (!after) return ordered;
  // SQLite seeks by the first condition, and not by the second alone.
  return ordered
    .where(rank, ">=", after[0])
    .where(sql`(${rank}, reports.seq) > (${after[0]}, ${after[1]})`);
}

/** A row's place in either list below, to go on `after`. */
export const placeOf = ({ rank, seq }) => [rank, seq];

/** The matrix: assessed reports, worst first. A duplicate is a rejected report. */
export const assessedAfter = (db, asker, after) =>
  inOrderOf(
    RISK_RANK,
    reportsOfPeriod(db, asker)
      .where(isAskedFor(asker))
      .where("reports.riskLevel", "is not", null)
      .where("reports.status", "!=", "rejected"),
    after,
  );

/** The open hazards that lack an assessment. */
export const unassessed = (db, asker) =>
  reportsOfPeriod(db, asker)
    .where("reports.orgId", "=", asker.user.orgId)
    .where(IS_UNASSESSED)
    .where(sifted(db, isAskedFor(asker)));

/** Those, with the most severe first. */
export const unassessedAfter = (db, asker, after) =>
  inOrderOf(SEVERITY_RANK, unassessed(db, asker), after);

/** Makes a query on `reports` give the rows that `describeHazards` takes. */
export const withHazardColumns = (reports) =>
  withSummary(reports).select(["reports.assessment", "reports.answers"]);

function answersThatMatter(questions, answers) {
  const values = valuesOf(answers);
  const { spot, task, controls, people_exposed: people } = meaningsOf(questions, values);
  const controlsId = questions.find(({ meaning }) => meaning === "controls")?.id;
  const details = questions
    .filter(({ showIf }) => showIf && showIf.questionId === controlsId)
    .map(({ id }) => values[id])
    .filter((value) => typeof value === "string");
  return {
    spot: spot?.value ?? null,
    task: task?.value ?? null,
    controls: controls ? [controls.value, ...details].join(": ") : null,
    peopleExposed: people?.value ?? null,
  };
}

/** Adds to each row what the matrix takes from its answers, its assessment and its actions. */
export async function describeHazards(db, reports) {
  if (reports.length === 0) return [];
  const actions = await db
    .selectFrom("actions")
    .select(["id", "reportId", "title", "status", "controlLevel"])
    .where(
      "reportId",
      "in",
      reports.map(({ id }) => id),
    )
    .where("status", "!=", "cancelled")
    .orderBy("id")
    .execute();
  const measures = group(actions, ({ reportId }) => reportId);
  const hazards = [];
  for (const { answers, assessment, ...report } of reports) {
    const { orgId, templateId, templateVersion } = report;
    const { questions } = await findTemplateVersion(db, orgId, templateId, templateVersion);
    hazards.push({
      ...report,
      ...answersThatMatter(questions, answers),
      risk: assessment?.risk ?? null,
      remainingRisk: assessment?.remainingRisk ?? null,
      measures: measures.get(report.id) ?? [],
    });
  }
  return hazards;
}
