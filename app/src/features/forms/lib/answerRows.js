import { valuesOf, visibleQuestions } from "@osr/domain/answers";
import { i18n } from "../../../locales/i18n";

/** An answer in words; not for areas, whose names a question does not know. */
export function answerText(kind, value) {
  if (kind === "yes_no") return i18n.t(value ? "domain:yes" : "domain:no");
  return kind === "severity" ? `${value} ${i18n.t(`domain:severity.${value}`)}` : value;
}

/** The questions that a report's author was asked, each with its answer in words or null. */
export function answerRows(report) {
  const values = valuesOf(report.answers);
  const areaName = report.original?.areaName ?? report.areaName;
  const asked = visibleQuestions(report.template.questions, values);
  return asked.map(({ id, kind, label }) => {
    if (!(id in values)) return { id, label, text: null };
    const followedUp = asked.some(({ showIf }) => showIf?.questionId === id);
    return {
      id,
      label,
      followedUp,
      text: kind === "area" ? areaName : answerText(kind, values[id]),
    };
  });
}
