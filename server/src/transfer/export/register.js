import { kindOf } from "@osr/domain/question-kinds";
import { bytesOf } from "../../db/by-bytes.js";
import { areasOf } from "../../areas/areas.js";
import { withNames } from "../../reports/present.js";
import { overseenBy } from "../../reports/scope.js";
import { headingsOf, rowMaker, wordingFor } from "./cells.js";
import { siteNamesOf, withSiteColumn } from "./sites.js";

// A file gets passed on, so it hides a confidential report's author even from that author.
export function authorOf(row, say) {
  if (row.imported) return null;
  if (say.hidesAuthor(row)) return say.t("domain:nameHidden");
  if (row.guest) return say.guest(row);
  return say.person({ displayName: row.authorName, active: row.authorActive });
}

const COLUMNS = {
  number: (row) => row.number,
  submitted: (row, say) => say.moment(row.submittedAt),
  category: (row, say) => say.code("category", row.category),
  area: (row, say) => row.areaName ?? say.t("domain:noArea"),
  severity: (row) => row.severity,
  status: (row, say) => say.code("status", row.status),
  author: authorOf,
  form: (row) => row.formTitle,
  riskLevel: (row) => row.riskLevel,
  cause: (row, say) => say.code("cause", row.cause),
  firstResponse: (row, say) => say.moment(row.firstResponseAt),
  resolved: (row, say) => say.moment(row.resolvedAt),
  fixWorked: (row, say) => say.flag(row.fixWorked),
  imported: (row, say) => say.flag(row.imported),
  summary: (row) => row.summary,
  duplicateOf: (row, say) =>
    row.duplicateOfId && (row.originalNumber ?? say.t("transfer:original_elsewhere")),
};

const SELECTED =
  `number areaId category severity status confidential imported guest guestName riskLevel cause
  orgId authorId managementOnly
  firstResponseAt resolvedAt fixWorked summary duplicateOfId templateId templateVersion answers`
    .split(/\s+/)
    .map((column) => `reports.${column}`);

// Not `seenBy`: the number of an original that the asker sees only as its author would give them away.
const originalNumber = (user) => (eb) =>
  eb
    .selectFrom("reports as original")
    .select("original.number")
    .whereRef("original.id", "=", "reports.duplicateOfId")
    .where(overseenBy(user, "original"))
    .as("originalNumber");

const select = (reports, user) => withNames(reports).select(SELECTED).select(originalNumber(user));

/**
 * A question's column has its latest wording, and is shared by the forms that word one alike. `layout`
 * gives each version's title and its questions' columns.
 */
async function plan(db, { org, t }, fixedColumns, isListed) {
  const all = await db
    .selectFrom("templateVersions")
    .innerJoin("templates", "templates.id", "templateId")
    .select(["templateId", "templateVersions.version", "title", "sensitive", "questions"])
    .where("orgId", "=", org.id)
    .orderBy("templateId")
    .orderBy("templateVersions.version")
    .execute();
  const versions = all.filter(isListed);
  const siteNames = await siteNamesOf(db, org.id);
  const fixed = headingsOf(withSiteColumn(fixedColumns, siteNames), t);
  const headings = [...fixed];
  const latestLabels = new Map(
    versions.flatMap(({ templateId, questions }) =>
      questions.map(({ id, label }) => [templateId + id, label]),
    ),
  );
  const forms = {};
  for (const { templateId, version, title, questions } of versions) {
    const taken = new Set(fixed);
    const columns = {};
    for (const { id, kind, format } of questions) {
      const label = latestLabels.get(templateId + id);
      let heading = label;
      for (let copy = 2; taken.has(heading); copy += 1) heading = `${label} (${copy})`;
      taken.add(heading);
      if (!headings.includes(heading)) headings.push(heading);
      columns[id] = { kind, format, place: headings.indexOf(heading) };
    }
    (forms[templateId] ??= [])[version] = { title, columns };
  }
  return { headings, layout: { forms, siteNames, width: headings.length } };
}

async function rows(db, viewer, reports, { forms, siteNames, width }, fixedColumns) {
  const say = wordingFor(viewer);
  const cellsOf = rowMaker(withSiteColumn(fixedColumns, siteNames), say);
  const areas = await areasOf(db, viewer.org.id).select(["id", "name"]).execute();
  const areaNames = new Map(areas.map(({ id, name }) => [id, name]));
  const wording = { t: say.t, areaName: (id) => areaNames.get(id) };
  const formOf = (report) => forms[report.templateId]?.[report.templateVersion];
  // A report on a form that was saved after the heading went out arrived too late for this file.
  return reports.filter(formOf).map((report) => {
    const { title, columns } = formOf(report);
    report.formTitle = title;
    const cells = cellsOf(report);
    cells.length = width;
    for (const { questionId, value } of report.answers) {
      const column = columns[questionId];
      cells[column.place] = kindOf(column).inCell(value, wording);
    }
    return cells;
  });
}

/** A sheet's `plan` and `rows`: its fixed columns, then the questions of each version that `isListed`. */
export const withAnswerColumns = (fixedColumns, isListed = () => true) => ({
  plan: (db, viewer) => plan(db, viewer, fixedColumns, isListed),
  rows: (db, viewer, records, layout) => rows(db, viewer, records, layout, fixedColumns),
});

export const register = {
  ...withAnswerColumns(COLUMNS),
  bytes: bytesOf("reports.answers").as("bytes"),
  select,
};
