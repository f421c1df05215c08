import { NO_AREA } from "@osr/domain/reports";
import { say } from "./words";

/** Each area's rejections beside all its reports, as `{ name, share, drill }`. */
export const rejectionShares = ({ rejections, byArea }) =>
  rejections
    .filter(({ count }) => count > 0)
    .map(({ areaId, name, count }) => ({
      name,
      share: { count, of: byArea.find((area) => area.areaId === areaId).count },
      drill: { figure: "rejected", areaId: areaId ?? NO_AREA },
    }));

/** The areas that had second looks, most first, each with their outcomes in words. */
export const secondLooksByArea = ({ rejections }) =>
  rejections
    .map(({ areaId, name, secondLooks }) => {
      const outcomes = Object.entries(secondLooks).filter(([, count]) => count > 0);
      return {
        label: name,
        count: outcomes.reduce((sum, [, count]) => sum + count, 0),
        hint: outcomes.map(([key, count]) => say(`secondLook.${key}`, { count })).join(" · "),
        drill: { figure: "secondLook", areaId: areaId ?? NO_AREA },
      };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
