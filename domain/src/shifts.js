import { z } from "zod";
import { placeName } from "./areas.js";
import { id } from "./fields.js";

export const shiftName = z.object({ name: placeName });

export const shift = z.object({ id, orgId: id, name: z.string() });
