import { createTemplate, supersede } from "../../templates/service.js";
import { findTemplateVersion } from "../../templates/versions.js";

/*
 * An organisation's imported reports are kept under one form that is never offered to anyone. Its
 * first questions are fixed, and each later version adds one for every newly kept column.
 */
const STARTER = "import";
const QUESTION_KINDS = { text: "text", ownCategory: "text", severity: "severity", areaId: "area" };
export const ANSWERED = Object.keys(QUESTION_KINDS);

/** The latest version of that form, if anything was ever imported. */
export async function findImportForm(db, orgId) {
  const found = await db
    .selectFrom("templates")
    .select(["id", "version"])
    .where((eb) => eb.and({ orgId, starter: STARTER }))
    .executeTakeFirst();
  return found && findTemplateVersion(db, orgId, found.id, found.version);
}

async function createImportForm(tx, t) {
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

/** The form, with a question for each detail of these records. */
export async function importFormFor(tx, records, t) {
  const form = (await findImportForm(tx.db, tx.org.id)) ?? (await createImportForm(tx, t));
  const labels = new Set(records.flatMap(({ details }) => details.map(([label]) => label)));
  for (const { label } of form.questions.slice(ANSWERED.length)) labels.delete(label);
  if (labels.size === 0) return form;
  const added = [...labels].map((label) => ({ kind: "text", label, required: false }));
  return supersede(tx, form, { ...form, questions: [...form.questions, ...added] });
}
