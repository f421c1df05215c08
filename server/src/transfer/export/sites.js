import { areasOf } from "../../areas/areas.js";
import { sitesOf } from "../../areas/sites.js";

/** Each area's site name by the area's id, or null in an organisation that has no sites. */
export async function siteNamesOf(db, orgId) {
  const sites = await sitesOf(db, orgId).select(["id", "name"]).execute();
  if (sites.length === 0) return null;
  const areas = await areasOf(db, orgId).select(["id", "siteId"]).execute();
  const nameOf = (siteId) => sites.find(({ id }) => id === siteId)?.name;
  return Object.fromEntries(areas.map(({ id, siteId }) => [id, nameOf(siteId)]));
}

/** An export's columns, with the site before the area if there are `siteNames`. */
export function withSiteColumn(columns, siteNames) {
  if (!siteNames) return columns;
  const entries = Object.entries(columns);
  const site = ["site", (row) => siteNames[row.areaId]];
  return Object.fromEntries(entries.flatMap((one) => (one[0] === "area" ? [site, one] : [one])));
}
