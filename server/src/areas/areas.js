import { problem } from "@osr/domain/fields";
import { group } from "d3-array";
import { v7 } from "uuid";
import { announceNames } from "../live/names.js";
import { announceAccess } from "../live/signals.js";
import { notFound, Refusal } from "../refusal.js";
import { checkOwned, nameKeyOf, nameTaken } from "./by-name.js";
import { checkSiteIds, sitesOf, supervisorsOfSites } from "./sites.js";

/*
 * An area's `ownName` is what was typed, and is unique within its site. Its `name` is what lists,
 * posters and files show: the same, or "Warehouse (North)" while another site has a Warehouse too.
 * So `name` is unique in the organisation, and whatever shows it needs to know nothing of sites.
 */

export const areasOf = (db, orgId) => db.selectFrom("areas").where("orgId", "=", orgId);

export const presentArea = (row) => ({ ...row, name: row.ownName, label: row.name });

export const nameInSite = (name, siteName) => `${name} (${siteName})`;

function withShownNames(areas, sites) {
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
  const groups = group(areas, ({ ownName }) => nameKeyOf(ownName));
  return [...groups.values()].flatMap((namesakes) =>
    namesakes.map((area) => {
      const repeats = area.siteId && namesakes.length > 1;
      const name = repeats ? nameInSite(area.ownName, siteNames.get(area.siteId)) : area.ownName;
      return name === area.name ? area : { ...area, name, nameKey: nameKeyOf(name) };
    }),
  );
}

async function announce(tx, changes) {
  const moved = changes.filter(({ before, after }) => (before?.siteId ?? null) !== after.siteId);
  const siteIds = moved.flatMap(({ before, after }) => [before?.siteId, after.siteId]);
  const userIds = (await supervisorsOfSites(tx, siteIds.filter(Boolean))).map(({ id }) => id);
  announceAccess(tx, userIds);
  const showsOtherwise = ({ before, after }) =>
    before && (before.name !== after.name || before.siteId !== after.siteId);
  if (changes.some(showsOtherwise)) await announceNames(tx);
}

const namesakesMeet = () => new Refusal(409, "sites:namesakes.area_exists");

/** Stores new and changed areas, renames their namesakes to suit, and gives every area by id. */
export async function saveAreas(tx, changed = [], clash = namesakesMeet) {
  const { db, org } = tx;
  const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
  const stored = byId(await areasOf(db, org.id).selectAll().execute());
  const sites = await sitesOf(db, org.id).select(["id", "name"]).execute();
  const areas = withShownNames(byId([...stored.values(), ...changed]).values(), sites);
  if (new Set(areas.map(({ nameKey }) => nameKey)).size < areas.length) throw clash();
  const changes = areas
    .map((after) => ({ before: stored.get(after.id), after }))
    .filter(({ before, after }) => before !== after);
  const update = (id, values) => db.updateTable("areas").set(values).where("id", "=", id).execute();
  // One area may be taking the name that another gives up, so each first lets go of its key.
  for (const { before } of changes) if (before) await update(before.id, { nameKey: before.id });
  for (const { before, after } of changes) {
    await (before ? update(after.id, after) : db.insertInto("areas").values(after).execute());
  }
  await announce(tx, changes);
  return byId(areas);
}

async function saveArea(tx, area) {
  await checkSiteIds(tx, area.siteId, "siteId");
  return (await saveAreas(tx, [area], () => nameTaken("accounts:area_exists"))).get(area.id);
}

export const addArea = (tx, { name, active = true, siteId = null }) =>
  saveArea(tx, { id: v7(), orgId: tx.org.id, ownName: name, active, siteId });

export async function changeArea(tx, id, { name, ...change }) {
  const { db, org } = tx;
  const before = await areasOf(db, org.id).selectAll().where("id", "=", id).executeTakeFirst();
  if (!before) throw notFound();
  return saveArea(tx, { ...before, ...change, ownName: name ?? before.ownName });
}

/** Refuses the field `areaIds` unless each is an area of this organisation. */
export const checkAreaIds = (tx, areaIds) =>
  checkOwned(tx, "areas", areaIds, "areaIds", problem("answer_area"));
