import { factsOf } from "@osr/domain/answers";
import { wordsOf } from "@osr/domain/text";

// Longer runs of letters are not words, and would overflow an index entry.
const LONGEST_WORD = 40;

export const searchWordsOf = (text) =>
  wordsOf(text).map((word) => word.slice(0, LONGEST_WORD).replace(/\p{Cs}$/u, ""));

/** The columns of a report that follow from its form and its checked answers. */
export function contentOf(template, answers) {
  const areaQuestion = template.questions.find(({ kind }) => kind === "area");
  const texts = answers
    .filter(({ questionId, value }) => typeof value === "string" && questionId !== areaQuestion?.id)
    .map(({ value }) => value);
  const facts = factsOf(template, answers);
  return {
    templateId: template.id,
    templateVersion: template.version,
    category: template.category,
    ...facts,
    answers,
    words: searchWordsOf(texts.join(" ") || facts.summary).join(" "),
  };
}
