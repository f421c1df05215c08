import { isDeepStrictEqual } from "node:util";
import { v7 as newId } from "uuid";
import { signalMembers } from "../live/signals.js";
import { notFound, Refusal } from "../refusal.js";
import { currentTemplates, findTemplate } from "./queries.js";
import { storedQuestions } from "./questions.js";
import { starterForm } from "./starters.js";

export async function requireTemplate(tx, id) {
  const found = await findTemplate(tx.db, tx.org.id, id);
  if (!found) throw notFound();
  return found;
}

const updateTemplate = (tx, id, columns) =>
  tx.db.updateTable("templates").set(columns).where("id", "=", id).execute();

function protectionOf(template, input) {
  const chosen = (flag) => input[flag] ?? template[flag] ?? false;
  const sensitive = chosen("sensitive");
  return { sensitive, managementOnly: sensitive || chosen("managementOnly") };
}

const contentOf = (template, input) => ({
  title: input.title,
  description: input.description || null,
  category: input.category,
  ...protectionOf(template, input),
  questions: storedQuestions(template.id, input.questions, template.questions),
});

const holdsAlready = (template, input) =>
  isDeepStrictEqual(template, { ...template, ...contentOf(template, input) });

async function addVersion(tx, template, input) {
  const content = contentOf(template, input);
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

export async function supersede(tx, current, input) {
  const version = current.version + 1;
  await updateTemplate(tx, current.id, { version });
  return addVersion(tx, { ...current, version }, input);
}

/** `input` has passed `templateInput`. */
export async function createTemplate(tx, input, starter = null, language = null) {
  const template = { id: newId(), orgId: tx.org.id, version: 1, active: true, starter, language };
  await tx.db
    .insertInto("templates")
    .values({ ...template, clientId: input.clientId, createdAt: tx.now })
    .execute();
  return addVersion(tx, template, input);
}

/** After a lost reply the same form comes again, perhaps with more typed into it. */
export async function addTemplate(tx, input) {
  const existing =
    input.clientId &&
    (await currentTemplates(tx.db, tx.org.id)
      .where("clientId", "=", input.clientId)
      .executeTakeFirst());
  if (!existing) return { added: true, form: await createTemplate(tx, input) };
  const form = holdsAlready(existing, input) ? existing : await supersede(tx, existing, input);
  return { added: false, form };
}

/** A second tap finds the form that the first one added. */
export async function addStarter(tx, { starter, language }) {
  const input = starterForm(starter, language);
  const existing = await currentTemplates(tx.db, tx.org.id)
    .where("starter", "=", starter)
    .where("title", "=", input.title)
    .where("active", "=", true)
    .executeTakeFirst();
  return {
    added: !existing,
    form: existing ?? (await createTemplate(tx, input, starter, language)),
  };
}

export async function editTemplate(tx, id, { baseVersion, ...input }) {
  const current = await requireTemplate(tx, id);
  if (baseVersion === undefined || baseVersion === current.version) {
    return supersede(tx, current, input);
  }
  // The newer version may be this very edit, whose reply was lost.
  if (holdsAlready(current, input)) return current;
  throw new Refusal(409, "forms:form_changed");
}

/** Even a form without reports is only retired: some phone may hold one that is yet to be sent. */
export async function setTemplateActive(tx, id, active) {
  const current = await requireTemplate(tx, id);
  await updateTemplate(tx, id, { active });
  signalMembers(tx, "templates", "schedules", "reminders");
  return { ...current, active };
}
