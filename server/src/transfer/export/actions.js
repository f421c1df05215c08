import { isOverdue } from "@osr/domain/status";
import { selectActions } from "../../actions/present.js";
import { bytesOf } from "../../db/by-bytes.js";
import { headingsOf, rowMaker, wordingFor } from "./cells.js";
import { siteNamesOf, withSiteColumn } from "./sites.js";

const COLUMNS = {
  report: (row) => row.number,
  summary: (row) => row.summary,
  area: (row, say) => row.areaName ?? say.t("domain:noArea"),
  action: (row) => row.title,
  description: (row) => row.description,
  controlLevel: (row, say) => say.code("controlLevel", row.controlLevel),
  owner: (row, say) => say.person({ displayName: row.ownerName, active: row.ownerActive }),
  status: (row, say) => say.code("actionStatus", row.status),
  created: (row, say) => say.moment(row.createdAt),
  due: (row, say) => say.day(row.dueDate),
  firstDue: (row, say) => say.day(row.firstDueDate),
  overdue: (row, say) => say.flag(row.overdue),
  done: (row, say) => say.moment(row.doneAt),
  note: (row) => row.doneNote ?? row.cancelReason,
  purpose: (row, say) => say.code("purpose", row.purpose),
};

async function rows(db, viewer, reports, { start, end, siteNames }) {
  if (reports.length === 0) return [];
  const ids = reports.map(({ id }) => id);
  const inPeriod = new Set(
    reports
      .filter(({ submittedAt }) => submittedAt >= start && submittedAt < end)
      .map(({ id }) => id),
  );
  const actions = await selectActions(db)
    .where("actions.reportId", "in", ids)
    .orderBy("reports.submittedAt")
    .orderBy("reports.seq")
    .orderBy("actions.id")
    .execute();
  const cellsOf = rowMaker(withSiteColumn(COLUMNS, siteNames), wordingFor(viewer));
  return actions
    .filter(({ status, reportId }) => status === "open" || inPeriod.has(reportId))
    .map((action) => cellsOf({ ...action, overdue: isOverdue(action, viewer.today) }));
}

async function plan(db, { org, t }, period) {
  const siteNames = await siteNamesOf(db, org.id);
  const headings = headingsOf(withSiteColumn(COLUMNS, siteNames), t);
  return { headings, layout: { ...period, siteNames } };
}

export const actionList = {
  plan,
  bytes: (eb) =>
    eb
      .selectFrom("actions")
      .select(eb.fn.sum(bytesOf("title", "description", "doneNote", "reports.summary")).as("sum"))
      .whereRef("actions.reportId", "=", "reports.id")
      .as("bytes"),
  select: (reports) => reports.select("reports.id"),
  // Only a report in this status has open actions.
  outsidePeriod: (eb) => eb("reports.status", "=", "action_planned"),
  rows,
};
