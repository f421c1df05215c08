import { shorten } from "@osr/domain/text";
import { DAY, dayOf, localIso } from "../../time.js";
import { plain } from "../sheets/heading.js";
import { unstoredNameOf } from "./areas.js";
import { isWritten } from "./plan.js";
import { statusOf } from "./record.js";

const PREVIEW_ROWS = 5;
const MOST_WORDINGS = 20;
const LONGEST_SHOWN = 200;

function previewOf({ number, row, record, stored }, { areas, people }, zone) {
  const { submittedAt, resolvedAt, areaId, action } = record;
  const momentOf = (at, given) => ({
    day: dayOf(at, zone),
    time: given?.timed ? localIso(at, zone).slice(11, 16) : null,
  });
  const owner = people.find(({ id }) => id === action?.ownerId)?.displayName ?? "";
  return {
    ...momentOf(submittedAt, row.sent),
    row: number,
    updates: stored?.report.number ?? null,
    key: row.key,
    area: unstoredNameOf(areaId) ?? areas.find(({ id }) => id === areaId)?.name ?? null,
    text: record.text && shorten(record.text, LONGEST_SHOWN),
    severity: record.severity,
    category: record.category,
    status: statusOf(record),
    resolved: resolvedAt && momentOf(resolvedAt, row.closed),
    action: action && { ...action, owner },
    details: record.details.map(([label, text]) => ({ label, text: shorten(text, LONGEST_SHOWN) })),
  };
}

/** Adds up what an import does, for its reply. */
export function createTally(surveyed, zone) {
  const counts = {
    imported: 0,
    updated: 0,
    alreadyImported: 0,
    workedOn: 0,
    open: 0,
    actionsWithoutOwner: 0,
    actionsWithoutDate: 0,
    otherCategories: 0,
  };
  const [skipped, preview, newAreas, wordings] = [[], [], new Set(), new Map()];
  const span = { first: Infinity, last: -Infinity };
  const closing = { count: 0, time: 0 };

  function countWritten(plan) {
    const { row, record, stored } = plan;
    counts[stored ? "updated" : "imported"] += 1;
    if (record.open) counts.open += 1;
    if (record.action && !stored?.action) {
      if (!row.action.ownerId) counts.actionsWithoutOwner += 1;
      if (!row.action.dueDate) counts.actionsWithoutDate += 1;
    }
    if (row.ownCategory) counts.otherCategories += 1;
    if (row.ownCategory && wordings.size < MOST_WORDINGS && !wordings.has(plain(row.ownCategory))) {
      wordings.set(plain(row.ownCategory), shorten(row.ownCategory, 40));
    }
    if (unstoredNameOf(record.areaId)) newAreas.add(unstoredNameOf(record.areaId));
    if (preview.length < PREVIEW_ROWS) preview.push(previewOf(plan, surveyed, zone));
  }

  return {
    span,
    skip: (row, reason) => skipped.push({ row, reason }),
    /** Every row that can be read counts toward the file's own figures. */
    read({ sent, closed }) {
      span.first = Math.min(span.first, sent.at);
      span.last = Math.max(span.last, sent.at);
      if (!closed) return;
      closing.count += 1;
      closing.time += closed.at - sent.at;
    },
    count(plan) {
      if (isWritten(plan)) return countWritten(plan);
      counts.alreadyImported += 1;
      if (plan.outcome === "workedOn") counts.workedOn += 1;
    },
    result: () => ({
      ...counts,
      skipped,
      preview,
      newAreas: [...newAreas],
      otherWordings: [...wordings.values()],
      avgDaysToClose: closing.count > 0 ? closing.time / closing.count / DAY : null,
      range:
        span.first <= span.last
          ? { from: dayOf(span.first, zone), to: dayOf(span.last, zone) }
          : null,
    }),
  };
}
