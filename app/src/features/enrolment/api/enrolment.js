import { rollOut, slip } from "@osr/domain/enrolment";
import { z } from "zod";
import { api } from "../../../api/client";

const slips = z.object({ slips: z.array(slip) });

export const fetchRollOut = () => api.get("/users/roll-out", rollOut);
export const issueCode = (userId) => api.post(`/users/${userId}/activation`, {}, slip);
export const makeSlips = async (areaId) =>
  (await api.post("/users/slips", { areaId }, slips, { timeout: 120_000 })).slips;
