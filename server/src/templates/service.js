import { v7 as newId } from "uuid";
import { signalMembers } from "../live/signals.js";
import { notFound, Refusal } from "../refusal.js";
import { currentTemplates, findTemplate } from "./queries.js";
import { storedQuestions } from "./questions.js";
import { starterForm } from "./starters.js";

async function requireTemplate(tx, id) {
  const found = await findTemplate(tx.db, tx.org.id, id);
  if (!found) throw notFound();
  return found;
}

const updateTemplate = (tx, id, columns) =>
  tx.db.updateTable("templates").set(columns).where("id", "=", id).execute();

async function addVersion(tx, template, input) {
  const content = {
    title: input.title,
    description: input.description || null,
    category: input.category,
    questions: storedQuestions(template.id, input.questions, template.questions),
  };
  await tx.db
    .insertInto("templateVersions")
    .values({
      ...content,
      questions: JSON.stringify(content.questions),
      templateId: template.id,
      version: template.version,
      createdAt: tx.now,
    })
    .execute();
  signalMembers(tx, "templates");
  return { ...template, ...content };
}

/** `input` has passed `templateInput`. */
export async function createTemplate(tx, input, starter = null) {
  const template = { id: newId(), orgId: tx.org.id, version: 1, active: true, starter };
  await tx.db
    .insertInto("templates")
    .values({ ...template, createdAt: tx.now })
    .execute();
  return addVersion(tx, template, input);
}

/** A second tap finds the form that the first one added. */
export async function addStarter(tx, { starter, language }) {
  const input = starterForm(starter, language);
  const existing = await currentTemplates(tx.db, tx.org.id)
    .where("starter", "=", starter)
    .where("title", "=", input.title)
    .where("active", "=", true)
    .executeTakeFirst();
  return { added: !existing, form: existing ?? (await createTemplate(tx, input, starter)) };
}

export async function editTemplate(tx, id, { baseVersion, ...input }) {
  const current = await requireTemplate(tx, id);
  if (baseVersion !== undefined && baseVersion !== current.version) {
    throw new Refusal(409, "forms:form_changed");
  }
  const version = current.version + 1;
  await updateTemplate(tx, id, { version });
  return addVersion(tx, { ...current, version }, input);
}

/** Even a form without reports is only retired: some phone may hold one that is yet to be sent. */
export async function setTemplateActive(tx, id, active) {
  const current = await requireTemplate(tx, id);
  await updateTemplate(tx, id, { active });
  signalMembers(tx, "templates", "schedules", "reminders");
  return { ...current, active };
}
