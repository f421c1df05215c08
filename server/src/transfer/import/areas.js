import { areasOf } from "../../areas/areas.js";
import { nameKeyOf } from "../../areas/by-name.js";

// Numbers stay whole and keep a minus sign: "Line 1-1" is not "Line 11", nor "Floor -1" "Floor 1".
const PIECES = /(?<!\S)-\d+|\d+|[^\s\p{Pd}]/gu;
const looseKeyOf = (nameKey) => nameKey.replace(/\.$/, "").match(PIECES)?.join(" ");

export const storedAreas = (db, orgId) => areasOf(db, orgId).select(["id", "name"]).execute();

/**
 * Finds the area that a file's wording stands for: the one of that name, or else the only one that
 * differs from it in no more than spaces, hyphens and a final full stop.
 */
export function areaFinder(areas) {
  const exact = new Map();
  const loose = new Map();
  function add(area) {
    const key = nameKeyOf(area.name);
    exact.set(key, area);
    loose.set(looseKeyOf(key), loose.has(looseKeyOf(key)) ? null : area);
    return area;
  }
  areas.forEach(add);
  return {
    add,
    find(name) {
      const key = nameKeyOf(name);
      return exact.get(key) ?? loose.get(looseKeyOf(key));
    },
  };
}

const UNSTORED = "new:";

/** An area that the file names and that is created only once a report needs it. */
export const unstoredArea = (name) => ({ id: UNSTORED + name, name });

export const unstoredNameOf = (areaId) =>
  areaId?.startsWith(UNSTORED) ? areaId.slice(UNSTORED.length) : null;
