import { problem } from "@osr/domain/fields";
import { rerouteActions } from "../actions/reroute.js";
import { notifyCorrected } from "../notifications/reports.js";
import { loadStaff } from "../notifications/staff.js";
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

const areasWith = (tx, ...ids) =>
  tx.db
    .selectFrom("areas")
    .select(["id", "name", "active"])
    .where("orgId", "=", tx.org.id)
    .where((eb) => eb.or(ids.filter(Boolean).map((id) => eb("id", "=", id))))
    .execute();

/** A handler keeps a report unless it leaves their areas. */
async function handlerAfter(tx, report) {
  const kept = report.handlerId && (await loadStaff(tx)).handlersAmong([report.handlerId], report);
  return kept?.length > 0 ? report.handlerId : null;
}

/** Changes how a report is filed, keeps what its author sent, and tells whoever must know. */
async function refile(tx, user, report, { patch, areas, kind, note }) {
  const changed = Object.keys(patch);
  const before = filingOf(report, areas);
  const after = await changeReport(tx, report, {
    ...patch,
    original: report.original ?? before,
    handlerId: await handlerAfter(tx, { ...report, ...patch }),
  });
  const data = { changed, before, after: filingOf(after, areas) };
  await insertEvents(tx, [
    { reportId: report.id, kind, byUserId: user.id, note: note || null, data },
  ]);
  await rerouteActions(tx, report, after);
  await notifyCorrected(tx, report, after, user);
}

/** Corrects area, category or severity. The answers stay as they were given. */
export async function correctReport(tx, user, report, { note, ...wanted }) {
  requireStep(tx, user, report, "correct");
  const changed = CORRECTABLE.filter((name) => name in wanted && wanted[name] !== report[name]);
  if (changed.length === 0 && note) throw invalid({ note: { key: "triage:nothing_corrected" } });
  if (changed.length === 0) return;

  const areas = await areasWith(tx, report.areaId, wanted.areaId);
  const rerouted = changed.includes("areaId");
  if (rerouted && !areas.some(({ id, active }) => active && id === wanted.areaId)) {
    throw invalid({ areaId: problem("answer_area") });
  }
  const patch = Object.fromEntries(changed.map((name) => [name, wanted[name]]));
  await refile(tx, user, report, { patch, areas, kind: "corrected", note });
}

/** The severity, injury and "danger now" of a report's `duplicate` where those are higher, or else null. */
export function higherUrgency(report, duplicate) {
  const patch = {
    ...(duplicate.severity > report.severity && { severity: duplicate.severity }),
    ...(duplicate.dangerNow && !report.dangerNow && { dangerNow: true }),
    ...(duplicate.hurt && !report.hurt && { hurt: true }),
  };
  return Object.keys(patch).length > 0 ? patch : null;
}

export async function raiseUrgency(tx, user, report, duplicate) {
  const patch = higherUrgency(report, duplicate);
  if (!patch) return;
  const areas = await areasWith(tx, report.areaId);
  await refile(tx, user, report, { patch, areas, kind: "urgency_raised" });
}
