import { meaningsOf, valuesOf } from "@osr/domain/answers";
import { OPEN_STATUSES } from "@osr/domain/model";
import { group } from "d3-array";
import { sql } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { matchesFilter } from "../reports/filter.js";
import { periodOf } from "../reports/period.js";
import { withSummary } from "../reports/present.js";
import { rowByRow } from "../reports/scope.js";

// The index reports_worstFirst serves a query only if it spells this the same way.
const RISK_RANK = sql`(0 - coalesce(cast(reports.assessment -> 'risk' ->> 'score' as integer), 0))`;
const HAZARD_CATEGORIES = ["hazard", "unsafe_condition"];

function reportsAskedFor(db, asker) {
  const { start, end } = periodOf(asker);
  const inPeriod = (eb) =>
    eb("reports.submittedAt", ">=", start).and("reports.submittedAt", "<", end);
  // The period is usually years long, and the index of dates would lead through every report.
  return db
    .selectFrom("reports")
    .where(matchesFilter(asker, { ...asker.query, withoutOwn: true }))
    .where(dialectOf(db).hasStatistics ? inPeriod : rowByRow(inPeriod));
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
    reportsAskedFor(db, asker)
      .where("reports.riskLevel", "is not", null)
      .where("reports.status", "!=", "rejected"),
    after,
  );

/** Only an open report can still be assessed. */
export const unassessed = (db, asker) =>
  reportsAskedFor(db, asker)
    .where("reports.status", "in", OPEN_STATUSES)
    .where("reports.category", "in", HAZARD_CATEGORIES)
    .where("reports.riskLevel", "is", null);

/** Those, with the most severe first. */
export const unassessedAfter = (db, asker, after) =>
  inOrderOf(sql`(0 - coalesce(reports.severity, 0))`, unassessed(db, asker), after);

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
  const versions = await db
    .selectFrom("templateVersions")
    .select(["templateId", "version", "questions"])
    .where("templateId", "in", [...new Set(reports.map(({ templateId }) => templateId))])
    .execute();
  const forms = new Map(versions.map((form) => [`${form.templateId} ${form.version}`, form]));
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
  return reports.map(({ answers, assessment, ...report }) => ({
    ...report,
    ...answersThatMatter(
      forms.get(`${report.templateId} ${report.templateVersion}`).questions,
      answers,
    ),
    risk: assessment?.risk ?? null,
    remainingRisk: assessment?.remainingRisk ?? null,
    measures: measures.get(report.id) ?? [],
  }));
}
