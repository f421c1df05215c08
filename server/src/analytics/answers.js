import { kindOf, possibleAnswers } from "@osr/domain/question-kinds";
import { sql } from "kysely";
import { formOf, readMarks } from "../checklists/totals.js";
import { bytesOf, runsByBytes } from "../db/by-bytes.js";
import { entry } from "../facts/counts.js";
import { rowByRow, within } from "../reports/scope.js";
import { countAlike } from "./checks.js";
import { inCategory, spanOf } from "./view.js";

const REPORTS_A_READ = 1000;
const FEW_REPORTS = 5000;

const isCounted = (question) => kindOf(question).passesBy === "values";

/** An option that stands for a code is the same answer however it is worded. */
const answerKey = ({ options, optionCodes }, value) =>
  JSON.stringify([optionCodes[options.indexOf(value)] ?? value]);

/**
 * Counts answers by question. A question or answer keeps the wording and position with which it was
 * first counted.
 */
function createTally() {
  const questions = new Map();
  function add(question, value, count) {
    if (!isCounted(question)) return;
    const { id: questionId, label } = question;
    const row = entry(questions, questionId, () => ({
      ...{ questionId, label },
      ...{ answered: 0, answers: new Map() },
    }));
    row.answered += count;
    entry(row.answers, answerKey(question, value), () => ({ value, count: 0 })).count += count;
  }
  const result = () =>
    [...questions.values()].map((row) => ({ ...row, answers: [...row.answers.values()] }));
  return { add, result };
}

/** Whether a form's own reports are quicker to go through than those of a range of days. */
async function hasFewReports(db, templateId) {
  const oneTooMany = await db
    .selectFrom("reports")
    .select("seq")
    .where("templateId", "=", templateId)
    // The order of the form's index, so that PostgreSQL reads that and not the table.
    .orderBy("status")
    .limit(1)
    .offset(FEW_REPORTS)
    .executeTakeFirst();
  return !oneTooMany;
}

/**
 * The reports that people sent on a form. Those with no clientId repeat answers that are counted
 * already: a failed check's, a follow-up that a handler opened, and a second look.
 */
async function* sentReports(db, view, templateId) {
  const { start, end } = spanOf(view);
  const inOrder = (query) => query.orderBy("submittedAt").orderBy("seq");
  const byForm = await hasFewReports(db, templateId);
  const isNext = (after) => (eb) =>
    eb.and([
      within(view.reach)(eb),
      eb("submittedAt", "<", end),
      sql`("submittedAt", seq) > (${after[0]}, ${after[1]})`,
    ]);
  const sizesAfter = (after) =>
    inOrder(db.selectFrom("reports"))
      .select(["submittedAt", "seq", bytesOf("answers").as("bytes")])
      .where(byForm ? rowByRow(isNext(after)) : isNext(after))
      .where(inCategory(view))
      .where("templateId", "=", templateId)
      .where("clientId", "is not", null)
      .limit(REPORTS_A_READ);
  const contents = inOrder(db.selectFrom("reports")).select([
    "templateId",
    "templateVersion",
    "answers",
  ]);
  for (let after = [start, 0]; after;) {
    const found = await sizesAfter(after).execute();
    for (const run of runsByBytes(found)) {
      yield* await contents
        .where(
          "seq",
          "in",
          run.map(({ seq }) => seq),
        )
        .execute();
    }
    after = found.length === REPORTS_A_READ && [found.at(-1).submittedAt, found.at(-1).seq];
  }
}

/**
 * How each choice and yes/no question of `template` was answered, in reports and checks.
 * @public A worker thread calls it by name.
 */
export async function computeAnswerFigures(db, { view, template }) {
  const tally = createTally();
  for (const question of template.questions) {
    for (const value of possibleAnswers(question)) tally.add(question, value, 0);
  }
  for (const row of await countAlike(db, view, template.id)) {
    for (const { question, value } of readMarks(await formOf(db, view.orgId, row), row.marks)) {
      tally.add(question, value, row.total);
    }
  }
  for await (const report of sentReports(db, view, template.id)) {
    const { questions } = await formOf(db, view.orgId, report);
    for (const { questionId, value } of report.answers) {
      tally.add(
        questions.find(({ id }) => id === questionId),
        value,
        1,
      );
    }
  }
  return { from: view.from, to: view.to, questions: tally.result() };
}
