import { isDeepStrictEqual } from "node:util";
import { assessRisk } from "@osr/domain/risk";
import { changeReport, insertEvents } from "../reports/store.js";
import { requireStep } from "./guard.js";

/** Keeps the latest finding on the report and every earlier one on its timeline. */
async function record(tx, user, report, { kind, data, found, columns }) {
  const patch = { ...columns, assessment: { ...report.assessment, ...found } };
  if (isDeepStrictEqual({ ...report, ...patch }, { ...report })) return;
  await changeReport(tx, report, patch);
  await insertEvents(tx, [{ reportId: report.id, kind, byUserId: user.id, data }]);
}

export function saveRisk(tx, user, report, factors) {
  requireStep(tx, user, report, "assess_risk");
  const risk = assessRisk(factors);
  const columns = { riskLevel: risk.level };
  return record(tx, user, report, { kind: "risk", data: risk, found: { risk }, columns });
}

export function saveRemainingRisk(tx, user, report, factors) {
  requireStep(tx, user, report, "assess_remaining_risk");
  const data = assessRisk(factors);
  return record(tx, user, report, { kind: "remaining_risk", data, found: { remainingRisk: data } });
}

export function saveCause(tx, user, report, data) {
  requireStep(tx, user, report, "find_cause");
  const { cause, whys } = data;
  return record(tx, user, report, { kind: "cause", data, found: { whys }, columns: { cause } });
}
