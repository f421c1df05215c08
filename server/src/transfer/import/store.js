import { addArea } from "../../areas/areas.js";
import { contentOf } from "../../reports/content.js";
import { insertReports } from "../../reports/store.js";
import { createTemplate } from "../../templates/service.js";
import { findTemplateVersion } from "../../templates/versions.js";
import { areaFinder, storedAreas } from "./areas.js";

const STARTER = "import";
const QUESTION_KINDS = { text: "text", ownCategory: "text", severity: "severity", area: "area" };
const ANSWERED = Object.keys(QUESTION_KINDS);

/** The form, never offered to anyone, under which an organisation's imported reports are kept. */
async function importForm(tx, t) {
  const found = await tx.db
    .selectFrom("templates")
    .select("id")
    .where("orgId", "=", tx.org.id)
    .where("starter", "=", STARTER)
    .executeTakeFirst();
  if (found) return findTemplateVersion(tx.db, tx.org.id, found.id, 1);
  const questions = ANSWERED.map((name) => ({
    kind: QUESTION_KINDS[name],
    label: t(`transfer:form.${name}`),
    required: false,
  }));
  const input = { title: t("transfer:form.title"), category: "general", questions };
  const form = await createTemplate(tx, input, STARTER);
  await tx.db.updateTable("templates").set({ active: false }).where("id", "=", form.id).execute();
  return form;
}

/** Those of `rows` that no earlier import has stored. */
export async function unstored(db, rows) {
  if (rows.length === 0) return rows;
  const ids = rows.map(({ id }) => id);
  const found = await db.selectFrom("reports").select("id").where("id", "in", ids).execute();
  const stored = new Set(found.map(({ id }) => id));
  return rows.filter(({ id }) => !stored.has(id));
}

/** Stores the rows that are new as closed reports with no author, and gives those rows. */
export async function storeRows(tx, given, t) {
  const rows = await unstored(tx.db, given);
  if (rows.length === 0) return rows;
  const form = await importForm(tx, t);
  const areas = areaFinder(await storedAreas(tx.db, tx.org.id));
  const reports = [];
  for (const row of rows) {
    const name = row.area;
    const area = name && (areas.find(name) ?? areas.add(await addArea(tx.db, tx.org.id, { name })));
    const values = { ...row, area: area?.id ?? null };
    const answers = form.questions
      .map(({ id }, at) => ({ questionId: id, value: values[ANSWERED[at]] }))
      .filter(({ value }) => value !== null);
    const { id, category, submittedAt, resolvedAt } = row;
    const history = { id, category, submittedAt, resolvedAt, imported: true, status: "closed" };
    reports.push(Object.assign(contentOf(form, answers), history));
  }
  await insertReports(tx, reports);
  return rows;
}

/** Kept in the database, since another server process may be the one that is asked. */
export const recordProgress = (tx, id, progress) =>
  tx.db
    .insertInto("imports")
    .values({ orgId: tx.org.id, id, ...progress })
    .onConflict((conflict) => conflict.columns(["orgId", "id"]).doUpdateSet(progress))
    .execute();

export const findProgress = (db, orgId, id) =>
  db
    .selectFrom("imports")
    .select(["rows", "done"])
    .where("orgId", "=", orgId)
    .where("id", "=", id)
    .executeTakeFirst();
