import { privacyNotice } from "@osr/domain/privacy";
import { reportDetail } from "@osr/domain/triage";
import { api } from "../../../api/client";

export const fetchNotice = (version) =>
  api.get("/privacy-notice", privacyNotice, { params: { version } });

/** The report with its sensitive answers and photos. The server records this as a reading. */
export const fetchDisclosed = (id) => api.get(`/reports/${id}`, reportDetail);
