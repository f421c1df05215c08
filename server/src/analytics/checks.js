import { canFail } from "@osr/domain/question-kinds";
import { NO_AREA } from "@osr/domain/reports";
import { sql } from "kysely";
import { DateTime } from "luxon";
import { formOf, readMarks, totalsInView } from "../checklists/totals.js";
import { entry } from "../facts/counts.js";
import { currentTemplates } from "../templates/queries.js";
import { addDays, DAY } from "../time.js";
import { ANSWER_COUNTS, reminderTallies } from "./people.js";

const SUMS = [sql`sum(passed + failed)`.as("total"), sql`sum(passed)`.as("passed")];

/** How many checks of each version were answered alike in each area, the earliest version first. */
export const countAlike = (db, view, templateId) =>
  totalsInView(db, view, templateId)
    .select(["templateId", "templateVersion", "areaKey", "marks", ...SUMS])
    .groupBy(["templateId", "templateVersion", "areaKey", "marks"])
    .orderBy("templateId")
    .orderBy("templateVersion")
    .execute();

function periodLength({ from, to }) {
  const days = (Date.parse(to) - Date.parse(from)) / DAY;
  if (days < 14) return "day";
  if (days < 183) return "week";
  return days < 1096 ? "month" : "year";
}

/** The range in days, weeks from Monday, months or years, with the empty ones too. */
async function countPeriods(db, view, templateId) {
  const days = await totalsInView(db, view, templateId)
    .select(["day", ...SUMS])
    .groupBy("day")
    .orderBy("day", "desc")
    .execute();
  const periods = [];
  for (let from = view.from; from <= view.to;) {
    const end = DateTime.fromISO(from, { zone: "utc" }).endOf(periodLength(view)).toISODate();
    const period = { from, to: end < view.to ? end : view.to, total: 0, passed: 0 };
    while (days.at(-1)?.day <= period.to) addOutcomes(period, days.pop());
    periods.push(period);
    from = addDays(period.to, 1);
  }
  return periods;
}

function addOutcomes(sum, { total, passed }) {
  sum.total += total;
  sum.passed += passed;
}

/**
 * Counts from the tallies of reminders, which are kept in a way that cannot reveal a hidden author.
 */
function countDue(db, view, templateId) {
  const forms = currentTemplates(db, view.orgId)
    .clearSelect()
    .select("templates.id")
    .$if(Boolean(templateId), (query) => query.where("templates.id", "=", templateId))
    .$if(Boolean(view.category), (query) => query.where("category", "=", view.category))
    .$if(!view.reach.withManagementOnly, (query) => query.where("managementOnly", "=", false));
  const schedules = db.selectFrom("schedules").select("id").where("templateId", "in", forms);
  return reminderTallies(db, view, view.areas)
    .where("ofChecks", "=", true)
    .where("scheduleId", "in", schedules)
    .select(["areaId", ...ANSWER_COUNTS])
    .groupBy("areaId")
    .execute();
}

/** A question keeps its id from version to version, and shows its latest wording in view. */
async function countQuestions(db, view, rows) {
  const questions = new Map();
  for (const row of rows) {
    const form = await formOf(db, view.orgId, row);
    for (const { question, failed } of readMarks(form, row.marks)) {
      if (!failed && !canFail(question)) continue;
      const counted = entry(questions, form.id + question.id, () => ({
        ...{ templateId: form.id, questionId: question.id },
        ...{ answered: 0, failed: 0, areas: new Map() },
      }));
      counted.formTitle = form.title;
      counted.label = question.label;
      counted.answered += row.total;
      if (!failed) continue;
      counted.failed += row.total;
      counted.areas.set(row.areaKey, (counted.areas.get(row.areaKey) ?? 0) + row.total);
    }
  }
  return [...questions.values()].sort((a, b) => b.failed - a.failed);
}

/**
 * The checks view. `noArea` is the name for checks without an area.
 * @public A worker thread calls it by name.
 */
export async function computeCheckFigures(db, { view, templateId, noArea }) {
  const [alike, periods, tallies, areaRows] = await Promise.all([
    countAlike(db, view, templateId),
    countPeriods(db, view, templateId),
    countDue(db, view, templateId),
    db.selectFrom("areas").select(["id", "name"]).where("orgId", "=", view.orgId).execute(),
  ]);
  const names = new Map(areaRows.map(({ id, name }) => [id, name]));
  const areaOf = (key) => ({
    areaId: key === NO_AREA ? null : key,
    name: names.get(key) ?? noArea,
  });
  const zeros = () => ({ total: 0, passed: 0, due: 0, done: 0 });
  const [whole, areas] = [zeros(), new Map()];
  const sumsFor = (key) => [whole, entry(areas, key, () => ({ ...areaOf(key), ...zeros() }))];
  for (const row of alike) for (const sum of sumsFor(row.areaKey)) addOutcomes(sum, row);
  for (const { areaId, due, answered } of tallies) {
    for (const sum of sumsFor(areaId)) {
      sum.due += due;
      sum.done += answered;
    }
  }
  const byName = (a, b) => a.name.localeCompare(b.name);
  const questions = (await countQuestions(db, view, alike)).map(({ areas: failedIn, ...rest }) => ({
    ...rest,
    byArea: [...failedIn]
      .map(([key, failed]) => ({ ...areaOf(key), failed }))
      .sort((a, b) => b.failed - a.failed || byName(a, b)),
  }));
  const byArea = [...areas.values()].sort(byName);
  return { from: view.from, to: view.to, ...whole, periods, byArea, questions };
}
