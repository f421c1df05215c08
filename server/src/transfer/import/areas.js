import { newArea } from "@osr/domain/areas";
import { areasOf, nameInSite } from "../../areas/areas.js";
import { nameKeyOf } from "../../areas/by-name.js";
import { sitesOf } from "../../areas/sites.js";

// Numbers stay whole and keep a minus sign: "Line 1-1" is not "Line 11", nor "Floor -1" "Floor 1".
const PIECES = /(?<!\S)-\d+|\d+|[^\s\p{Pd}]/gu;
const looseKeyOf = (nameKey) => nameKey.replace(/\.$/, "").match(PIECES)?.join(" ");

export const storedPlaces = async (db, orgId) => ({
  areas: await areasOf(db, orgId).select(["id", "name", "ownName", "siteId"]).execute(),
  sites: await sitesOf(db, orgId).select(["id", "name"]).execute(),
});

/**
 * Finds what a file's wording stands for: the thing of that name, or else the only one whose name
 * differs from it in no more than spaces, hyphens and a final full stop.
 */
function createNames() {
  const exact = new Map();
  const loose = new Map();
  const put = (map, key, thing) => map.set(key, map.has(key) ? null : thing);
  return {
    add(name, thing) {
      put(exact, nameKeyOf(name), thing);
      put(loose, looseKeyOf(nameKeyOf(name)), thing);
    },
    find: (name) => exact.get(nameKeyOf(name)) ?? loose.get(looseKeyOf(nameKeyOf(name))),
  };
}

/** A row's area and site as one wording, which is how an area that has a namesake is shown. */
export const placeWording = (area, site) =>
  area && site && !nameKeyOf(area).endsWith(`(${nameKeyOf(site)})`) ? nameInSite(area, site) : area;

/** Reads wordings such as "Warehouse" and "Warehouse (North)" against `storedPlaces`. */
export function areaFinder({ areas, sites }) {
  const [siteNames, fullNames, shortNames] = [createNames(), createNames(), createNames()];
  for (const site of sites) siteNames.add(site.name, site);

  // A name with no site means only what was there before the file, whatever the order of its rows.
  for (const area of areas) if (area.siteId) shortNames.add(area.ownName, area);

  function add(area) {
    const site = sites.find(({ id }) => id === area.siteId);
    fullNames.add(site ? nameInSite(area.ownName, site.name) : area.ownName, area);
    return area;
  }
  areas.forEach(add);

  /** The `name` and the `site`, if any, in a wording. Either can hold brackets of its own. */
  function split(wording) {
    for (const { index } of wording.endsWith(")") ? wording.matchAll(/\(/g) : []) {
      const site = siteNames.find(wording.slice(index + 1, -1));
      if (site) return { name: wording.slice(0, index), site };
    }
    return { name: wording };
  }

  /** Undefined if no area has this name, and null if several sites have one. */
  const find = (wording) => fullNames.find(wording) ?? shortNames.find(wording);

  return {
    add,
    find,
    findInFull: fullNames.find,
    hasSite: (name) => Boolean(siteNames.find(name)),
    needsSite: (wording) => find(wording) === null,
    /** What `addArea` takes to make the area that a wording names, unless the name is unusable. */
    read(wording) {
      const { name, site } = split(wording);
      return newArea.safeParse({ name: name.replace(/\s+/g, " "), siteId: site?.id }).data;
    },
  };
}

const UNSTORED = "new:";

/** An area that the file names and that is created only once it is needed. */
export const unstoredArea = (wording, { name, siteId }) => ({
  ...{ id: UNSTORED + wording, name: wording },
  ...{ ownName: name, siteId },
});

export const unstoredNameOf = (areaId) =>
  areaId?.startsWith(UNSTORED) ? areaId.slice(UNSTORED.length) : null;
