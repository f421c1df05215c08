import { v7 } from "uuid";
import { changeUser } from "../accounts/users.js";
import { areasOf, checkAreaIds, saveAreas } from "../areas/areas.js";
import { saveNamed } from "../areas/by-name.js";
import { findSite, loadSiteAreas, supervisorsOfSites } from "../areas/sites.js";
import { announceNames } from "../live/names.js";
import { signalMembers } from "../live/signals.js";
import { dropHeadcounts } from "./headcounts.js";

export async function presentSites(db, orgId, rows) {
  const areasIn = await loadSiteAreas(db, orgId);
  return rows.map((row) => ({ ...row, areaIds: areasIn([row.id]) }));
}

/** The areas that must change for the site to have just `areaIds`. */
async function movesFor(tx, siteId, areaIds) {
  await checkAreaIds(tx, areaIds);
  const areas = await areasOf(tx.db, tx.org.id).selectAll().execute();
  return areas
    .filter((area) => (area.siteId === siteId) !== areaIds.includes(area.id))
    .map((area) => ({ ...area, siteId: area.siteId === siteId ? null : siteId }));
}

async function saveSite(tx, { areaIds, emergencyInstruction, emergencyPhone, ...rest }) {
  const site = {
    ...rest,
    emergencyInstruction: emergencyInstruction || null,
    emergencyPhone: emergencyPhone || null,
  };
  await saveNamed(tx.db, "sites", site, "sites:site_exists");
  await saveAreas(tx, areaIds ? await movesFor(tx, site.id, areaIds) : []);
  signalMembers(tx, "areas");
  return (await presentSites(tx.db, tx.org.id, [site]))[0];
}

export const addSite = (tx, given) => saveSite(tx, { id: v7(), orgId: tx.org.id, ...given });

export async function changeSite(tx, id, change) {
  const before = await findSite(tx.db, tx.org.id, id);
  const site = await saveSite(tx, { ...before, ...change });
  if (site.name !== before.name) await announceNames(tx);
  return site;
}

/** Its areas stay, with no site, and whoever was given the site is given those areas instead. */
export async function deleteSite(tx, id) {
  await findSite(tx.db, tx.org.id, id);
  const released = await movesFor(tx, id, []);
  for (const user of await supervisorsOfSites(tx, [id])) {
    await changeUser(tx, user.id, {
      siteIds: user.siteIds.filter((siteId) => siteId !== id),
      areaIds: [...new Set([...user.areaIds, ...released.map((area) => area.id)])],
    });
  }
  await saveAreas(tx, released);
  await dropHeadcounts(tx, id);
  await tx.db.deleteFrom("sites").where("id", "=", id).execute();
  signalMembers(tx, "areas");
}
