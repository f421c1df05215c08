import { z } from "zod";
import { areaIdList } from "./accounts.js";
import { emergencyFields, placeName, siteInArea } from "./areas.js";
import { id } from "./fields.js";

export const siteChange = z
  .object({
    name: placeName,
    ...emergencyFields,
    areaIds: areaIdList.describe("All its areas. Those of another site move to this one."),
  })
  .partial();

export const newSite = siteChange.required({ name: true });

export const site = siteInArea.extend({ orgId: id, areaIds: z.array(id) });
