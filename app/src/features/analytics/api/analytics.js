import { overview, recordPages } from "@osr/domain/analytics";
import { api } from "../../../api/client";

export const fetchOverview = (params, signal) =>
  api.get("/analytics", overview, { params, signal });

/** One page of the records behind a figure. `kind` is "reports", "actions" or "reminders". */
export const fetchRecords = (kind, params, signal) =>
  api.get(`/analytics/${kind}`, recordPages[kind], { params, signal });
