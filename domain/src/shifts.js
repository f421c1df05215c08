import { z } from "zod";
import { placeName } from "./areas.js";
import { id } from "./fields.js";

export const newShift = z.object({ name: placeName });
export const shiftChange = newShift.partial();

export const shift = z.object({ id, orgId: id, name: z.string() });
