import { BACKLOG_AGES } from "@osr/domain/analytics";
import { areasOf } from "../areas/areas.js";
import { countActions } from "./actions.js";
import { BACKLOG_FIGURES, countOpenReports, isWaiting } from "./backlog.js";
import { inOrder, ranked, sumOf } from "../facts/counts.js";
import { eachFact } from "../facts/facts.js";
import { findPatterns } from "./patterns.js";
import { countParticipation, countTopics } from "./people.js";
import { createCharts, createHeadlines } from "./period.js";
import { createRejections } from "./rejections.js";
import { createSiteFigures } from "./sites.js";
import { periodBefore, queryOf, spanOf } from "./view.js";

const LEAST_STALLED = 3;

/** The figures that come from the reports' facts, in one pass over them. */
async function readFacts(db, view, sites) {
  const before = periodBefore(view);
  const { start, end } = spanOf(view);
  const [current, previous] = [createHeadlines(view), createHeadlines(before)];
  const charts = createCharts(view);
  const rejections = createRejections();
  await eachFact(db, view, { start: spanOf(before).start, end }, (fact) => {
    if (fact.submittedAt < start) return previous.add(fact);
    current.add(fact);
    charts.add(fact);
    rejections.add(fact);
    sites.add(fact);
  });
  return {
    ...current.result(),
    ...charts.result(),
    rejections: rejections.result(),
    daysToClose: current.daysToClose(),
    previous: previous.result(),
  };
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

/** The organisation's areas. `noArea` is the name for reports without one. */
async function loadAreas(db, view, noArea) {
  const rows = await areasOf(db, view.orgId).selectAll().execute();
  const areas = new Map(rows.map((area) => [area.id, area]));
  return {
    rows,
    isActive: (areaId) => Boolean(areas.get(areaId)?.active),
    named: (row) => ({ ...row, name: areas.get(row.areaId)?.name ?? noArea }),
  };
}

/* The overview is these two halves, which run at once, each in a worker thread. */

/** @public A worker thread calls it by name. */
export async function computePatterns(db, { view, noArea }) {
  const { isActive, named } = await loadAreas(db, view, noArea);
  const { until, rising, recurring, silent } = await findPatterns(db, view, isActive);
  return {
    until,
    rising: rising.map(named),
    recurring: recurring.map(named),
    silent: silent.map(named),
  };
}

/** @public A worker thread calls it by name. */
export async function computeFigures(db, { view, noArea }) {
  const { rows: areaRows, isActive, named } = await loadAreas(db, view, noArea);
  const sites = await createSiteFigures(db, view, areaRows);
  const [facts, open, actions, topics, participation] = await Promise.all([
    readFacts(db, view, sites),
    countOpenReports(db, view),
    countActions(db, view),
    countTopics(db, view),
    countParticipation(db, view),
  ]);
  const byName = (a, b) => a.name.localeCompare(b.name);
  const byCount = (a, b) => b.count - a.count || byName(a, b);
  const areaRanking = (rows) =>
    rows.map(({ key, count }) => named({ areaId: key, count })).sort(byCount);
  const { overdueByArea, ...actionFigures } = actions;
  return {
    ...facts,
    ...actionFigures,
    today: view.today,
    byArea: areaRanking(facts.byArea),
    bySite: sites.result(open, overdueByArea),
    rejections: facts.rejections.map(named).sort(byCount),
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
    stalled: findStalled(view, open, overdueByArea).map(named),
  };
}
