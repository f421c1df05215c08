import { findSite, sitesOf } from "../areas/sites.js";
import { signalMembers } from "../live/signals.js";

const WHOLE = "";

export const typedHeadcounts = (db, orgId, siteId) =>
  db
    .selectFrom("headcounts")
    .select(["month", "workers"])
    .where((eb) => eb.and({ orgId, siteKey: siteId ?? WHOLE }))
    .orderBy("month");

/** The sum over the sites, for each month in which every site has a headcount. */
async function sumsOfSites(db, orgId) {
  const sites = await sitesOf(db, orgId).select("id").execute();
  return db
    .selectFrom("headcounts")
    .select(["month", (eb) => eb.cast(eb.fn.sum("workers"), "integer").as("workers")])
    .where("orgId", "=", orgId)
    .where("siteKey", "!=", WHOLE)
    .groupBy("month")
    .having((eb) => eb.fn.countAll(), "=", sites.length)
    .execute();
}

/** Workers by month. The organisation has its own number where one was typed, or else its sites' sum. */
export async function workersByMonth(db, orgId, siteId) {
  const sums = siteId ? [] : await sumsOfSites(db, orgId);
  const typed = await typedHeadcounts(db, orgId, siteId).execute();
  return new Map([...sums, ...typed].map(({ month, workers }) => [month, workers]));
}

export async function saveHeadcount(tx, month, { workers, siteId }) {
  if (siteId) await findSite(tx.db, tx.org.id, siteId);
  const key = { orgId: tx.org.id, month, siteKey: siteId ?? WHOLE };
  await tx.db
    .deleteFrom("headcounts")
    .where((eb) => eb.and(key))
    .execute();
  if (workers)
    await tx.db
      .insertInto("headcounts")
      .values({ ...key, workers })
      .execute();
  signalMembers(tx, "headcounts");
}

/** Before a site is deleted. Its accidents stay in the organisation's past, so its workers must too. */
export async function dropHeadcounts(tx, siteId) {
  for (const [month, workers] of await workersByMonth(tx.db, tx.org.id)) {
    await saveHeadcount(tx, month, { workers });
  }
  await tx.db
    .deleteFrom("headcounts")
    .where((eb) => eb.and({ orgId: tx.org.id, siteKey: siteId }))
    .execute();
}
