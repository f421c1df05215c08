import { factsOf } from "@osr/domain/answers";

/** The columns of a report that follow from its form and its checked answers. */
export const contentOf = (template, answers) => ({
  templateId: template.id,
  templateVersion: template.version,
  category: template.category,
  ...factsOf(template, answers),
  answers,
});
