import { kindOf } from "./question-kinds.js";

/* Which of an organisation's forms a person is offered. */

/** The forms without the copies of a ready-made form that also exists in the person's language. */
export function formsInLanguage(templates, language) {
  const shownLanguageOf = (starter) => {
    const languages = templates.filter((one) => one.starter === starter).map((one) => one.language);
    return languages.includes(language) ? language : languages[0];
  };
  return templates.filter((one) => !one.language || one.language === shownLanguageOf(one.starter));
}

/** A checklist does not ask what was seen until one of its checks has been answered. */
const asksWhatWasSeen = ({ questions }) => {
  const first = questions.find((question) => !kindOf(question).fills);
  return questions.some(({ meaning }) => meaning === "summary") || (first && kindOf(first).isTyped);
};

/**
 * The form behind "Report an unsafe condition": the ready-made one, or else the only form of that
 * kind that is not a checklist. With neither it gives nothing, and the person chooses.
 */
export function mainFormOf(templates, language) {
  const ofKind = formsInLanguage(templates, language).filter(
    ({ category }) => category === "unsafe_condition",
  );
  const general = ofKind.filter(asksWhatWasSeen);
  const readyMade = ofKind.findLast(({ starter }) => starter === "unsafe_condition");
  return readyMade ?? (general.length === 1 ? general[0] : undefined);
}

/** The forms that staff can be sent to, by a reminder or a poster. Findings are management's. */
export const formsForStaff = (templates) =>
  templates.filter(({ starter }) => starter !== "finding");
