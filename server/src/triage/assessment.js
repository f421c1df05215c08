import { isDeepStrictEqual } from "node:util";
import { fieldProblems } from "@osr/domain/fields";
import { assessRisk } from "@osr/domain/risk";
import { causeAnalysis, riskFactors } from "@osr/domain/triage";
import { invalid } from "../refusal.js";
import { changeReport, insertEvents } from "../reports/store.js";
import { requireStep } from "./guard.js";

/** Keeps the latest finding on the report and every earlier one on its timeline. */
async function record(tx, user, report, { kind, data, found, columns }) {
  const patch = { ...columns, assessment: { ...report.assessment, ...found } };
  if (isDeepStrictEqual({ ...report, ...patch }, { ...report })) return;
  await changeReport(tx, report, patch);
  await insertEvents(tx, [{ reportId: report.id, kind, byUserId: user.id, data }]);
}

/** A field that a request leaves out keeps its saved value, so a colleague's change is not undone. */
function completed(schema, saved, changes) {
  const { data, error } = schema.safeParse({ ...saved, ...changes });
  if (error) throw invalid(fieldProblems(error));
  return data;
}

export function saveRisk(tx, user, report, factors) {
  requireStep(tx, user, report, "assess_risk");
  const risk = assessRisk(completed(riskFactors, report.assessment?.risk, factors));
  const columns = { riskLevel: risk.level };
  return record(tx, user, report, { kind: "risk", data: risk, found: { risk }, columns });
}

export function saveRemainingRisk(tx, user, report, factors) {
  requireStep(tx, user, report, "assess_remaining_risk");
  const data = assessRisk(completed(riskFactors, report.assessment?.remainingRisk, factors));
  return record(tx, user, report, { kind: "remaining_risk", data, found: { remainingRisk: data } });
}

export function saveCause(tx, user, report, changes) {
  requireStep(tx, user, report, "find_cause");
  const saved = { cause: report.cause, whys: report.assessment?.whys ?? [] };
  const data = completed(causeAnalysis, saved, changes);
  const { cause, whys } = data;
  return record(tx, user, report, { kind: "cause", data, found: { whys }, columns: { cause } });
}
