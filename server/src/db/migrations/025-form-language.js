import { dialectOf } from "../dialect.js";

const SPANISH_TITLES = [
  "Condición insegura",
  "Peligro",
  "Necesidad de capacitación",
  "Incidente",
  "Revisión semanal de condiciones",
];

/** A ready-made form's first version still has the title that it came with. */
async function noteLanguages(db) {
  const readyMade = db.updateTable("templates").where("starter", "!=", "import");
  const inSpanish = db
    .selectFrom("templateVersions")
    .select("templateId")
    .where("version", "=", 1)
    .where("title", "in", SPANISH_TITLES);
  await readyMade.set({ language: "en" }).execute();
  await readyMade.set({ language: "es" }).where("id", "in", inSpanish).execute();
}

const isOptionalDanger = ({ meaning, required }) => meaning === "danger_now" && !required;

/** As a new version, so that a report that is waiting on a phone is still accepted. */
async function requireHazardsDanger(db) {
  const forms = await db
    .selectFrom("templates")
    .innerJoin("templateVersions as form", (join) =>
      join.onRef("templateId", "=", "id").onRef("form.version", "=", "templates.version"),
    )
    .selectAll("form")
    .where("starter", "=", "hazard")
    .execute();
  for (const form of forms.filter(({ questions }) => questions.some(isOptionalDanger))) {
    const version = form.version + 1;
    const questions = form.questions.map((question) =>
      isOptionalDanger(question) ? { ...question, required: true } : question,
    );
    await db
      .insertInto("templateVersions")
      .values({ ...form, version, questions: JSON.stringify(questions) })
      .execute();
    await db.updateTable("templates").set({ version }).where("id", "=", form.templateId).execute();
  }
}

export async function up(db) {
  await db.schema.alterTable("templates").addColumn("language", dialectOf(db).types.key).execute();
  await noteLanguages(db);
  await requireHazardsDanger(db);
}
