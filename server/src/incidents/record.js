import { isDeepStrictEqual } from "node:util";
import { isHistory } from "@osr/domain/status";
import { signalReport } from "../live/signals.js";
import { invalid, Refusal } from "../refusal.js";
import { findReport, insertEvents } from "../reports/store.js";
import { dayOf } from "../time.js";
import { lastDaysOf, setAlerts } from "./clocks.js";
import { findIncident } from "./present.js";
import { deadlinesOf, saveSetting } from "./settings.js";

const asJson = (value) => (value ? JSON.stringify(value) : null);

async function store(tx, report, incident) {
  const row = {
    ...incident,
    injured: asJson(incident.injured),
    investigation: asJson(incident.investigation),
  };
  await tx.db
    .insertInto("incidents")
    .values(row)
    .onConflict((conflict) => conflict.column("reportId").doUpdateSet(row))
    .execute();
  await setAlerts(tx, incident);
  signalReport(tx, report, "reports");
}

/** The timeline says who changed the record and when, and nothing of what it holds. */
async function change(tx, user, report, before, patch, kind) {
  // A rejected report gets no new record, but the details in an earlier one can still be cleared.
  if (report.status === "rejected" && !before.type) {
    throw new Refusal(409, "incidents:report_rejected");
  }
  const after = { ...before, ...patch };
  if (isDeepStrictEqual({ ...before }, after)) return;
  await store(tx, report, after);
  await insertEvents(tx, [{ reportId: report.id, kind, byUserId: user.id }]);
}

function checkDay(tx, field, day, earliest = day) {
  if (!day) return;
  if (day > dayOf(tx.now, tx.org.timezone)) throw invalid({ [field]: { key: "incidents:future" } });
  if (day < earliest) throw invalid({ [field]: { key: "incidents:before_event" } });
}

/** Imported history can be given its accidents, for the indicators, but no clock runs for it. */
const lastDaysFor = async (tx, report, event) =>
  isHistory(report)
    ? { notifyBy: null, investigateBy: null }
    : lastDaysOf(event, tx.org.country, await deadlinesOf(tx.db, tx.org));

export async function recordEvent(tx, user, report, { injured, ...event }) {
  checkDay(tx, "occurredOn", event.occurredOn);
  const before = (await findIncident(tx.db, report.id)) ?? {
    reportId: report.id,
    orgId: report.orgId,
  };
  if ([before.notifiedOn, before.investigatedOn].some((day) => day && day < event.occurredOn)) {
    throw invalid({ occurredOn: { key: "incidents:after_steps" } });
  }
  const kept = injured === undefined ? (before.injured ?? null) : injured;
  const patch = {
    ...event,
    ...(await lastDaysFor(tx, report, event)),
    injured: event.type === "accident" ? kept : null,
  };
  await change(tx, user, report, before, patch, "event_recorded");
}

async function requireIncident(tx, report) {
  const incident = await findIncident(tx.db, report.id);
  if (!incident) throw new Refusal(409, "incidents:event_first");
  return incident;
}

export async function recordNotice(tx, user, report, { notifiedOn, filingNumber }) {
  const before = await requireIncident(tx, report);
  checkDay(tx, "notifiedOn", notifiedOn, before.occurredOn);
  const patch = { notifiedOn, filingNumber: (notifiedOn && filingNumber) || null };
  await change(tx, user, report, before, patch, "insurer_notice");
}

export async function recordInvestigation(tx, user, report, { finishedOn, ...investigation }) {
  const before = await requireIncident(tx, report);
  checkDay(tx, "finishedOn", finishedOn, before.occurredOn);
  const kind = finishedOn && !before.investigatedOn ? "investigated" : "investigation_saved";
  await change(tx, user, report, before, { investigation, investigatedOn: finishedOn }, kind);
}

/** New deadlines apply to the clocks that have not been met, on reports that have not ended. */
export async function moveClocks(tx) {
  const deadlines = await deadlinesOf(tx.db, tx.org);
  const open = await tx.db
    .selectFrom("incidents")
    .innerJoin("reports", "reports.id", "reportId")
    .selectAll("incidents")
    .where("incidents.orgId", "=", tx.org.id)
    .where("status", "not in", ["closed", "rejected"])
    .execute();
  for (const incident of open) {
    const { notifyBy, investigateBy } = lastDaysOf(incident, tx.org.country, deadlines);
    await store(tx, await findReport(tx.db, incident.reportId), {
      ...incident,
      ...(!incident.notifiedOn && { notifyBy }),
      ...(!incident.investigatedOn && { investigateBy }),
    });
  }
}

export async function changeDeadlines(tx, deadlines) {
  if ((await deadlinesOf(tx.db, tx.org)).fixed) throw new Refusal(409, "incidents:deadlines_fixed");
  await saveSetting(tx, "deadlines", deadlines);
  await moveClocks(tx);
  return { ...deadlines, fixed: false };
}
