import { problem } from "@osr/domain/fields";
import { rerouteActions } from "../actions/reroute.js";
import { notifyCorrected } from "../notifications/reports.js";
import { invalid } from "../refusal.js";
import { changeReport, insertEvents } from "../reports/store.js";
import { requireStep } from "./guard.js";

const CORRECTABLE = ["areaId", "category", "severity"];

const filingOf = ({ areaId, category, severity }, areas) => ({
  areaId,
  areaName: areas.find(({ id }) => id === areaId)?.name ?? null,
  category,
  severity,
});

/** Corrects area, category or severity. The answers stay as they were given. */
export async function correctReport(tx, user, report, { note, ...wanted }) {
  requireStep(tx, user, report, "correct");
  const changed = CORRECTABLE.filter((name) => name in wanted && wanted[name] !== report[name]);
  if (changed.length === 0) return;

  const areaIds = [report.areaId, wanted.areaId].filter(Boolean);
  const areas = await tx.db
    .selectFrom("areas")
    .select(["id", "name", "active"])
    .where("orgId", "=", report.orgId)
    .where((eb) => eb.or(areaIds.map((id) => eb("id", "=", id))))
    .execute();
  const rerouted = changed.includes("areaId");
  if (rerouted && !areas.some(({ id, active }) => active && id === wanted.areaId)) {
    throw invalid({ areaId: problem("answer_area") });
  }

  const before = filingOf(report, areas);
  const corrected = await changeReport(tx, report, {
    ...wanted,
    original: report.original ?? before,
  });
  await insertEvents(tx, [
    {
      reportId: report.id,
      kind: "corrected",
      byUserId: user.id,
      note: note || null,
      data: { changed, before, after: filingOf(corrected, areas) },
    },
  ]);
  await rerouteActions(tx, report, corrected);
  await notifyCorrected(tx, report, corrected, user);
}
