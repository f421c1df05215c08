import { checkSettingsOf, kindOf } from "@osr/domain/question-kinds";
import { v7 as newId } from "uuid";

/** Checked input as a version stores it. A question sent without an id keeps that of its twin in `previous`. */
export function storedQuestions(templateId, given, previous = []) {
  const taken = new Set(given.map(({ id }) => id));

  function idFor({ kind, label }) {
    const twin = previous.find(
      (old) => old.kind === kind && old.label === label && !taken.has(old.id),
    );
    const id = twin?.id ?? newId();
    taken.add(id);
    return id;
  }

  return given.map((question, order) => {
    const options = kindOf(question).hasOptions ? question.options : [];
    const besideOptions = (list) => options.map((option, index) => list?.[index] || null);
    return {
      id: question.id ?? idFor(question),
      templateId,
      order,
      kind: question.kind,
      label: question.label,
      help: question.help || null,
      required: question.required,
      options,
      optionCodes: besideOptions(question.optionCodes),
      optionHints: besideOptions(question.optionHints),
      meaning: question.meaning ?? null,
      showIf: question.showIf ?? null,
      ...checkSettingsOf(question),
    };
  });
}
