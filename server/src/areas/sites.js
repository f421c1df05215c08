import { prepared } from "../db/prepared.js";
import { notFound } from "../refusal.js";
import { checkOwned } from "./by-name.js";

/* No report holds a site. A site is resolved to its areas, here, whenever it is asked for. */

export const sitesOf = (db, orgId) => db.selectFrom("sites").where("orgId", "=", orgId);

export const findSite = (db, orgId, id) =>
  sitesOf(db, orgId).selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

/** Refuses `field` unless each id is a site of this organisation. */
export const checkSiteIds = (tx, given, field = "siteIds") =>
  checkOwned(tx, "sites", given, field, { key: "sites:unknown_site" });

const placedAreas = prepared((db, orgId) =>
  db
    .selectFrom("areas")
    .select(["id", "siteId"])
    .where("orgId", "=", orgId)
    .where("siteId", "is not", null)
    .orderBy("id"),
);

/** Gives a function from the ids of some sites to the ids of their areas, retired ones too. */
export async function loadSiteAreas(db, orgId) {
  const areas = await placedAreas(db, orgId);
  return (siteIds) => areas.filter(({ siteId }) => siteIds.includes(siteId)).map(({ id }) => id);
}

/** Adds the `siteAreaIds` that the rule of access reads to those of one organisation's users who have sites. */
export async function resolveSites(db, users) {
  const placed = users.filter(({ siteIds }) => siteIds.length > 0);
  if (placed.length === 0) return;
  const areasIn = await loadSiteAreas(db, placed[0].orgId);
  for (const user of placed) user.siteAreaIds = areasIn(user.siteIds);
}

/** The users who were given any of these sites. */
export async function supervisorsOfSites({ db, org }, siteIds) {
  if (siteIds.length === 0) return [];
  const users = await db
    .selectFrom("users")
    .select(["id", "siteIds", "areaIds"])
    .where("orgId", "=", org.id)
    .where((eb) => eb(eb.cast("siteIds", "text"), "!=", "[]"))
    .execute();
  return users.filter((user) => user.siteIds.some((id) => siteIds.includes(id)));
}

/** Wherever a route's query takes `siteId`, adds the `siteAreaIds` that `areasInFilter` reads. */
export function resolveSiteFilters(app) {
  async function resolve({ org, query }) {
    if (!query.siteId) return;
    await findSite(app.ctx.db, org.id, query.siteId);
    query.siteAreaIds = (await loadSiteAreas(app.ctx.db, org.id))([query.siteId]);
  }
  app.addHook("onRoute", (route) => {
    if (!route.schema?.querystring?.shape?.siteId) return;
    route.preHandler = [resolve, route.preHandler ?? []].flat();
  });
}
