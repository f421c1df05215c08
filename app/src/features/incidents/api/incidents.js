import { reportDetail } from "@osr/domain/triage";
import { api } from "../../../api/client";

export const fetchCase = (id) =>
  api.get(`/reports/${id}`, reportDetail, { params: { sensitive: false } });

/** `part` is "incident", "insurer-notice" or "investigation". */
export const savePart = (id, part, body) => api.put(`/reports/${id}/${part}`, body, reportDetail);
