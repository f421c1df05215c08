import { sitesOf } from "../areas/sites.js";
import { sumOf } from "../facts/counts.js";
import { BACKLOG_FIGURES } from "./backlog.js";
import { createHeadlines } from "./period.js";

/** The main figures once more for each site that has an area in view. `add` takes the facts in range. */
export async function createSiteFigures(db, view, areas) {
  const inView = areas.filter(({ id }) => view.areas?.includes(id) ?? true);
  const sites = (await sitesOf(db, view.orgId).selectAll().orderBy("nameKey").execute())
    .filter((site) => inView.some(({ siteId }) => siteId === site.id))
    .map(({ id, name }) => ({ id, name, headlines: createHeadlines(view) }));
  const siteOf = new Map(
    inView.map(({ id, siteId }) => [id, sites.find((one) => one.id === siteId)]),
  );
  return {
    add: (fact) => siteOf.get(fact.areaId)?.headlines.add(fact),
    result: (open, overdueByArea) =>
      sites.map((site) => {
        const holds = (areaId) => siteOf.get(areaId) === site;
        const { total, avgDaysToClose } = site.headlines.totals();
        return {
          ...{ siteId: site.id, name: site.name, count: total, avgDaysToClose },
          openSerious: sumOf(
            open.filter((row) => holds(row.areaId) && BACKLOG_FIGURES.openSerious(row)),
          ),
          overdueActions: sumOf(overdueByArea.filter(({ key }) => holds(key))),
        };
      }),
  };
}
