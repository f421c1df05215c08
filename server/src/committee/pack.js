import { CLOCKS } from "@osr/domain/incidents";
import { daysOfPeriod, previousPeriod } from "@osr/domain/periods";
import { computeCheckFigures } from "../analytics/checks.js";
import { countTopics } from "../analytics/people.js";
import { createCharts, createHeadlines } from "../analytics/period.js";
import { spanOf } from "../analytics/view.js";
import { eachFact } from "../facts/facts.js";
import { listAccidents } from "../indicators/accidents.js";
import { computeIndicators } from "../indicators/figures.js";
import { addDays } from "../time.js";
import { listCourses, listDoneActions, listFixes, listOpenActions, listSerious } from "./lists.js";

const MOST_QUESTIONS = 20;
// An accident with a step left to take stays in the pack for this long.
const PENDING_DAYS = 365;

async function figuresOf(db, counting, period, noArea) {
  const view = { ...counting, ...daysOfPeriod(period) };
  const tallies = [createHeadlines(view), createCharts(view)];
  await eachFact(db, view, spanOf(view), (fact) => tallies.forEach((tally) => tally.add(fact)));
  const [{ serious, rejected }, { byCategory }] = tallies.map((tally) => tally.result());
  const checks = await computeCheckFigures(db, { view, noArea });
  const indicators = await computeIndicators(db, { view });
  return { ...indicators, period, serious, rejected, byCategory, checks };
}

const hasStepLeft = ({ event }) =>
  Object.values(CLOCKS).some(({ due, done }) => event[due] && !event[done]);

async function accidentsOf(db, view) {
  const all = await listAccidents(db, { ...view, from: addDays(view.from, -PENDING_DAYS) });
  return all.filter((accident) => accident.on >= view.from || hasStepLeft(accident));
}

/**
 * The pack for a counting view of one `period`. `noArea` is the name for records without an area.
 * @public A worker thread calls it by name.
 */
export async function computePack(db, { view, period, noArea }) {
  const current = await figuresOf(db, view, period, noArea);
  return {
    today: view.today,
    current,
    previous: await figuresOf(db, view, previousPeriod(period), noArea),
    months: current.months.filter(({ from }) => from <= view.today),
    targets: current.targets,
    accidents: await accidentsOf(db, view),
    serious: await listSerious(db, view),
    openActions: await listOpenActions(db, view),
    doneActions: await listDoneActions(db, view),
    fixes: await listFixes(db, view),
    failingChecks: current.checks.questions.filter(({ failed }) => failed).slice(0, MOST_QUESTIONS),
    topics: await countTopics(db, view),
    courses: await listCourses(db, view),
  };
}
