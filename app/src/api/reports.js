import { pageOf } from "@osr/domain/fields";
import { reportCounts, reportSummary } from "@osr/domain/reports";
import { comment, reportDetail } from "@osr/domain/triage";
import { api } from "./client";

const reportPage = pageOf(reportSummary);
const similarReports = reportPage.pick({ items: true });

/** Leaves out what is not set; a list, such as `status`, goes with commas. */
const paramsOf = (filter) =>
  Object.fromEntries(
    Object.entries(filter)
      .filter(([, value]) => value)
      .map(([name, value]) => [name, String(value)]),
  );

export const fetchReports = (filter, signal) =>
  api.get("/reports", reportPage, { params: paramsOf(filter), signal });

export const fetchReportCounts = (filter) =>
  api.get("/reports/counts", reportCounts, { params: paramsOf(filter) });

export const fetchReport = (id) => api.get(`/reports/${id}`, reportDetail);

export const fetchSimilar = async (id) =>
  (await api.get(`/reports/${id}/similar`, similarReports)).items;

const step =
  (method, path = "") =>
  (id, body) =>
    api[method](`/reports/${id}${path}`, body, reportDetail);

export const moveReport = step("post", "/status");
export const confirmFix = step("post", "/confirmation");
export const markDuplicate = step("post", "/duplicate");
export const correctReport = step("patch");
export const saveRisk = step("put", "/risk");
export const saveRemainingRisk = step("put", "/remaining-risk");
export const saveCause = step("put", "/cause");

export const addComment = (id, body) => api.post(`/reports/${id}/comments`, body, comment);
