import { pageOf } from "@osr/domain/fields";
import { incident } from "@osr/domain/incidents";
import { reportCounts, reportSummary } from "@osr/domain/reports";
import { MOST_COUNTED_AT_ONCE, similarCounts } from "@osr/domain/similar";
import { STEPS } from "@osr/domain/steps";
import { comment, reportDetail as wholeReport } from "@osr/domain/triage";
import { api } from "../../../api/client";

// Reports are saved on the device, so an event's health details are dropped as they arrive.
const reportDetail = wholeReport.extend({
  incident: incident.omit({ injured: true, investigation: true }).nullable().default(null),
});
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

/** This is loaded ahead and saved on the device, so it comes without sensitive answers. */
export const fetchReport = (id) =>
  api.get(`/reports/${id}`, reportDetail, { params: { sensitive: false } });

export const fetchSimilar = async (id) =>
  (await api.get(`/reports/${id}/similar`, similarReports)).items;

// Long enough for a list's reload to bring its new cards, and for a card to be scrolled past.
const GATHER_MS = 200;
let gathering = null;

async function sendGathered(asks) {
  await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  if (gathering?.asks === asks) gathering = null;
  const ids = asks.filter(({ signal }) => !signal.aborted).map(({ id }) => id);
  if (ids.length === 0) return {};
  const params = paramsOf({ ids });
  return (await api.get("/reports/similar-counts", similarCounts, { params })).counts;
}

/** The cards of a list each ask for their own, and those that ask together share one request. */
export async function fetchSimilarCount(id, signal) {
  if (!gathering || gathering.asks.length === MOST_COUNTED_AT_ONCE) {
    const asks = [];
    gathering = { asks, counts: sendGathered(asks) };
  }
  gathering.asks.push({ id, signal });
  return (await gathering.counts)[id] ?? 0;
}

const STEP_CALLS = {
  confirm: ["post", "/confirmation"],
  duplicate: ["post", "/duplicate"],
  link_repeat: ["post", "/repeat"],
  change_handler: ["put", "/handler"],
  correct: ["patch", ""],
  assess_risk: ["put", "/risk"],
  assess_remaining_risk: ["put", "/remaining-risk"],
  find_cause: ["put", "/cause"],
  ask_to_pass_on: ["post", "/pass-on/request"],
  pass_on: ["post", "/pass-on/agreement"],
  keep_with_management: ["post", "/pass-on/refusal"],
  second_look: ["post", "/appeal"],
};

/** A move names the status that it starts from, so one made from a stale screen is refused. */
export function sendStep(id, name, body = {}) {
  const { during, to } = STEPS[name] ?? {};
  const [method, path] = to ? ["post", "/status"] : STEP_CALLS[name];
  const move = to && { from: during[0], to };
  return api[method](`/reports/${id}${path}`, { ...body, ...move }, reportDetail);
}

export const addComment = (id, body) => api.post(`/reports/${id}/comments`, body, comment);
