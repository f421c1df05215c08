import { entry } from "../facts/counts.js";
import { PERIOD_FIGURES } from "./period.js";

const newRow = () => ({ count: 0, secondLooks: { waiting: 0, takenUp: 0, upheld: 0 } });

/** For each area that has any: its rejected reports, and its second looks by their outcome. */
export function createRejections() {
  const areas = new Map();
  return {
    add(fact) {
      if (PERIOD_FIGURES.rejected(fact)) entry(areas, fact.areaId, newRow).count++;
      const outcome = PERIOD_FIGURES.secondLook(fact);
      if (outcome) entry(areas, fact.areaId, newRow).secondLooks[outcome]++;
    },
    result: () => [...areas].map(([areaId, row]) => ({ areaId, ...row })),
  };
}
