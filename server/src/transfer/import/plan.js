import { isDeepStrictEqual } from "node:util";
import { findImportForm } from "./form.js";
import { applyRow, recordOf } from "./record.js";
import { workedOnAmong } from "./worked-on.js";

/** Imported reports by id, each as `{ report, action, record }`. */
export async function loadImported(db, orgId, ids) {
  if (ids.length === 0) return new Map();
  const form = await findImportForm(db, orgId);
  const reports = await db.selectFrom("reports").selectAll().where("id", "in", ids).execute();
  const actions = await db
    .selectFrom("actions")
    .selectAll()
    .where("reportId", "in", ids)
    .orderBy("id")
    .execute();
  return new Map(
    reports.map((report) => {
      const action = actions.find(({ reportId }) => reportId === report.id);
      return [report.id, { report, action, record: recordOf(form, report, action) }];
    }),
  );
}

/**
 * What each row of a page comes to: its `outcome` is "new", "updated", "same", or "workedOn" where
 * the app now knows better than the file. `record` is the result, and `stored` what is there now.
 */
export async function planPage(db, orgId, page, setting) {
  const ids = page.map(({ reportId }) => reportId).filter(Boolean);
  const found = await loadImported(db, orgId, ids);
  const workedOn = await workedOnAmong(db, ids);
  return page.map(({ number, row, reportId }) => {
    const stored = found.get(reportId);
    const record = applyRow(row, setting, stored?.record);
    const changes = workedOn.has(reportId) ? "workedOn" : "updated";
    const outcome = !stored ? "new" : isDeepStrictEqual(record, stored.record) ? "same" : changes;
    return { number, row, stored, record, outcome };
  });
}

export const isWritten = ({ outcome }) => outcome === "new" || outcome === "updated";
