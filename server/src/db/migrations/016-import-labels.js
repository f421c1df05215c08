/* These answers hold what a row was matched to, which need not be what its file said. */
const LABELS = {
  "Category in the file": "Other category",
  "Severity in the file": "Severity as imported",
  "Work area in the file": "Work area as imported",
  "Categoría en el archivo": "Otra categoría",
  "Gravedad en el archivo": "Gravedad al importar",
  "Área de trabajo en el archivo": "Área de trabajo al importar",
};

export async function up(db) {
  const forms = await db
    .selectFrom("templateVersions")
    .innerJoin("templates", "templates.id", "templateId")
    .select(["templateId", "questions"])
    .where("starter", "=", "import")
    .where("templateVersions.version", "=", 1)
    .execute();
  for (const { templateId, questions } of forms) {
    const renamed = questions.map((one) => ({ ...one, label: LABELS[one.label] ?? one.label }));
    await db
      .updateTable("templateVersions")
      .set({ questions: JSON.stringify(renamed) })
      .where("templateId", "=", templateId)
      .where("version", "=", 1)
      .execute();
  }
}
