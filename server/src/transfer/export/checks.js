import { isChecklist } from "@osr/domain/checklists";
import { checksMatching, withCheckSummary } from "../../checklists/queries.js";
import { bytesOf } from "../../db/by-bytes.js";
import { authorOf, withAnswerColumns } from "./register.js";

const COLUMNS = {
  submitted: (row, say) => say.moment(row.submittedAt),
  form: (row) => row.formTitle,
  area: (row, say) => row.areaName ?? say.t("domain:noArea"),
  author: authorOf,
  result: (row, say) => say.t(row.reportId ? "checks:result.failed" : "checks:result.passed"),
  summary: (row) => row.summary,
  report: (row) => row.reportNumber,
};

const checksAfter = (db, asker, after) =>
  checksMatching(db, asker, asker.query, { after })
    .orderBy("checks.submittedAt")
    .orderBy("checks.seq");

export const checkList = {
  ...withAnswerColumns(COLUMNS, isChecklist),
  recordsAfter: checksAfter,
  start: null,
  bytes: bytesOf("checks.answers").as("bytes"),
  select: (checks) => withCheckSummary(checks).select("checks.answers"),
};
