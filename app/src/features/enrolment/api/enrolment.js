import { payrollResult, rollOut, slip } from "@osr/domain/enrolment";
import { z } from "zod";
import { api } from "../../../api/client";
import { upload } from "../../transfer";

const slips = z.object({ slips: z.array(slip) });

export const fetchRollOut = () => api.get("/users/roll-out", rollOut);
export const issueCode = (userId) => api.post(`/users/${userId}/activation`, {}, slip);
export const makeSlips = async (areaId) =>
  (await api.post("/users/slips", { areaId }, slips, { timeout: 120_000 })).slips;
export const importPayroll = (bytes, choices) =>
  upload("/imports/people", bytes, payrollResult, choices);
export const deactivateAll = (leavers) => api.post("/users/deactivations", leavers, null);
