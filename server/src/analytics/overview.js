import { BACKLOG_AGES } from "@osr/domain/analytics";
import { areasOf } from "../areas/areas.js";
import { countActions } from "./actions.js";
import { BACKLOG_FIGURES, countOpenReports, isWaiting } from "./backlog.js";
import { inOrder, ranked, sumOf } from "../facts/counts.js";
import { eachFact } from "../facts/facts.js";
import { countParticipation, countTopics } from "./people.js";
import { createCharts, createHeadlines, isAccepted } from "./period.js";
import { createRates, windowsOf } from "./rates.js";
import { createRecurring } from "./recurring.js";
import { createRejections } from "./rejections.js";
import { createSiteFigures } from "./sites.js";
import { periodBefore, queryOf, spanOf } from "./view.js";

const LEAST_STALLED = 3;

/** Everything that comes from the reports' facts, in one pass over them. */
async function readFacts(db, view, windows, sites) {
  const before = periodBefore(view);
  const { start, end } = spanOf(view);
  const previousStart = spanOf(before).start;
  const [current, previous] = [createHeadlines(view), createHeadlines(before)];
  const charts = createCharts(view);
  const rejections = createRejections();
  const rates = createRates(view, windows);
  const recurring = createRecurring(view, windows);
  await eachFact(db, view, { start: Math.min(previousStart, windows.start), end }, (fact) => {
    const time = fact.submittedAt;
    if (time >= start) {
      current.add(fact);
      charts.add(fact);
      rejections.add(fact);
      sites.add(fact);
    } else if (time >= previousStart) previous.add(fact);
    if (time >= windows.start && time < windows.end && isAccepted(fact)) {
      rates.add(fact);
      recurring.add(fact);
    }
  });
  const problems = recurring.patterns(db);
  const figures = {
    ...current.result(),
    ...charts.result(),
    rejections: rejections.result(),
    daysToClose: current.daysToClose(),
    previous: previous.result(),
  };
  return { figures, rates, recurring: await problems };
}

/** Areas where reports are held up: serious and open for over a week, or with an overdue action. */
function findStalled(view, open, overdueByArea) {
  const stalled = ranked(open.filter(BACKLOG_FIGURES.stalled), (row) => row.areaId);
  return stalled
    .map(({ key: areaId, count }) => ({
      kind: "stalled",
      ...{ areaId, category: view.category ?? null, count },
      serious: sumOf(open.filter((row) => row.areaId === areaId && isWaiting(row))),
      overdue: sumOf(overdueByArea.filter(({ key }) => key === areaId)),
      records: { figure: "stalled", ...queryOf({ ...view, areaId }) },
    }))
    .filter(({ count, overdue }) => Math.max(count, overdue) >= LEAST_STALLED);
}

/** The whole overview. It runs in a worker thread; `noArea` is the name for reports without an area. */
export async function computeOverview(db, { view, noArea }) {
  const windows = windowsOf(view);
  const areaRows = await areasOf(db, view.orgId).selectAll().execute();
  const sites = await createSiteFigures(db, view, areaRows);
  const [facts, open, actions, topics, participation] = await Promise.all([
    readFacts(db, view, windows, sites),
    countOpenReports(db, view),
    countActions(db, view),
    countTopics(db, view),
    countParticipation(db, view),
  ]);
  const areas = new Map(areaRows.map((area) => [area.id, area]));
  const isActive = (areaId) => Boolean(areas.get(areaId)?.active);
  const named = (row) => ({ ...row, name: areas.get(row.areaId)?.name ?? noArea });
  const byName = (a, b) => a.name.localeCompare(b.name);
  const byCount = (a, b) => b.count - a.count || byName(a, b);
  const areaRanking = (rows) =>
    rows.map(({ key, count }) => named({ areaId: key, count })).sort(byCount);
  const { overdueByArea, ...actionFigures } = actions;
  return {
    ...facts.figures,
    ...actionFigures,
    today: view.today,
    byArea: areaRanking(facts.figures.byArea),
    bySite: sites.result(open, overdueByArea),
    rejections: facts.figures.rejections.map(named).sort(byCount),
    openSerious: areaRanking(ranked(open.filter(BACKLOG_FIGURES.openSerious), (row) => row.areaId)),
    backlog: inOrder(
      Object.keys(BACKLOG_AGES),
      ranked(open, (row) => row.age),
    ),
    topics,
    participation: participation
      .filter(({ areaId }) => isActive(areaId))
      .map(named)
      .sort(byName),
    patternsUntil: windows.to,
    patterns: [
      ...facts.rates.rising(),
      ...findStalled(view, open, overdueByArea),
      ...facts.recurring,
      ...facts.rates.silent(isActive),
    ].map(named),
  };
}
