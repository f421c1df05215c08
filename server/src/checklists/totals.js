import { valuesOf } from "@osr/domain/answers";
import { failureOf } from "@osr/domain/checklists";
import { possibleAnswers } from "@osr/domain/question-kinds";
import { NO_AREA } from "@osr/domain/reports";
import { bytesOf, pageSizeOf } from "../db/by-bytes.js";
import { addToTotals } from "../db/insert.js";
import { within } from "../reports/scope.js";
import { findTemplateVersion } from "../templates/versions.js";

/*
 * Analytics never reads checks, only how many were answered alike on each day in each area. Nearly
 * all are answered "fine" throughout, so a day's checks take a row or two.
 *
 * A row's `marks` has an entry for each question of its version: nothing if it was not answered,
 * else the place of the chosen answer (-1 for a typed one), and then "!" if it failed.
 */

const CHECKS_A_READ = 2000;

function marksOf({ questions }, answers) {
  const values = valuesOf(answers);
  const markOf = (question, value) =>
    possibleAnswers(question).indexOf(value) + (failureOf(question, value) === null ? "" : "!");
  return questions.map((one) => (one.id in values ? markOf(one, values[one.id]) : "")).join();
}

/** The answered questions of a row, as `{ question, value, failed }`. A typed answer has no value. */
export const readMarks = ({ questions }, marks) =>
  marks.split(",").flatMap((mark, place) => {
    if (mark === "") return [];
    const question = questions[place];
    const value = possibleAnswers(question)[parseInt(mark)];
    return { question, value, failed: mark.endsWith("!") };
  });

export const formOf = (db, orgId, { templateId, templateVersion }) =>
  findTemplateVersion(db, orgId, templateId, templateVersion);

/** Counts `checks` into `target`. Their forms are read from `source`. */
export async function countChecks(source, target, checks) {
  const steps = [];
  for (const check of checks) {
    const { orgId, day, templateId, templateVersion, managementOnly } = check;
    const form = await formOf(source, orgId, check);
    const key = {
      ...{ orgId, day, areaKey: check.areaId ?? NO_AREA, templateId, templateVersion },
      ...{ category: form.category, managementOnly, marks: marksOf(form, check.answers) },
    };
    steps.push({ key, column: check.reportId ? "failed" : "passed", amount: 1 });
  }
  await addToTotals(target, "checkCounts", ["passed", "failed"], steps);
}

/** For the rebuild and `osr check`: counts every check of `source` into the empty table of `target`. */
export async function recountChecks(source, target) {
  for (let last = 0; ;) {
    const rest = source.selectFrom("checks").where("seq", ">", last).orderBy("seq");
    const sizes = await rest.select(bytesOf("answers").as("bytes")).limit(CHECKS_A_READ).execute();
    if (sizes.length === 0) return;
    const checks = await rest.selectAll().limit(pageSizeOf(sizes)).execute();
    await countChecks(source, target, checks);
    last = checks.at(-1).seq;
  }
}

export const CHECK_TOTALS = {
  table: "checkCounts",
  name: "totals of checks",
  describeRow: (row) => JSON.stringify(row),
};

/** The rows of totals that an analytics view holds, of one form or of all. */
export function totalsInView(db, { reach, from, to, category }, templateId) {
  const areaIds = reach.areaIds?.map((areaId) => areaId ?? NO_AREA) ?? null;
  return db
    .selectFrom("checkCounts")
    .where(within({ ...reach, areaIds }, "checkCounts", { areaColumn: "areaKey" }))
    .where("day", ">=", from)
    .where("day", "<=", to)
    .where((eb) => eb.and({ ...(category && { category }), ...(templateId && { templateId }) }));
}
