import { valuesOf, visibleQuestions } from "@osr/domain/answers";
import { failureOf } from "@osr/domain/checklists";
import { canFail, kindOf } from "@osr/domain/question-kinds";
import { i18n } from "../../../locales/i18n";

/** An answer in words. A question does not know the names of areas, so the caller gives that one. */
export const answerText = (question, value, areaName) =>
  kindOf(question).inWords(value, { t: (key) => i18n.t(key), areaName: () => areaName }, question);

/** The questions that a report's author was asked, each with its answer in words or null. */
export function answerRows(report) {
  const values = valuesOf(report.answers);
  const areaName = report.original?.areaName ?? report.areaName;
  const asked = visibleQuestions(report.template.questions, values);
  return asked.map((question) => {
    const { id, label } = question;
    if (!(id in values)) return { id, label, text: null };
    const followedUp = asked.some(({ showIf }) => showIf?.questionId === id);
    const failed = canFail(question) && failureOf(question, values[id]) !== null;
    return { id, label, followedUp, failed, text: answerText(question, values[id], areaName) };
  });
}
