import { visibleQuestions } from "@osr/domain/answers";
import { isAreaQuestion } from "@osr/domain/question-kinds";

export const saysDanger = ({ meaning }, value) => meaning === "danger_now" && value === true;

export const asksPlace = (question) => isAreaQuestion(question) || question.meaning === "spot";

/** Where the trailing optional questions begin. A follow-up stays with what precedes it. */
function startOfExtras(questions) {
  const lastRequired = questions.findLastIndex(({ required }) => required);
  const first = questions.findIndex(
    (question, index) => index > lastRequired && !question.showIf && !isAreaQuestion(question),
  );
  return lastRequired < 0 || first < 0 ? questions.length : first;
}

/**
 * The questions to show: the `main` ones, and the optional `extras` that end the form. The area is
 * never an extra. When someone is in danger, the questions about the place come straight after.
 */
export function askingOrder(questions, values) {
  const visible = visibleQuestions(questions, values);
  const trailing = new Set(questions.slice(startOfExtras(questions)));
  const isExtra = (one) => trailing.has(one) && (one.showIf || !isAreaQuestion(one));
  const dangerAt = visible.findIndex((one) => saysDanger(one, values[one.id]));
  const place =
    dangerAt < 0 ? [] : visible.slice(dangerAt).filter((one) => asksPlace(one) && !one.showIf);
  const withPlace = (some) =>
    some
      .filter((one) => !place.includes(one))
      .flatMap((one) => (one === visible[dangerAt] ? [one, ...place] : [one]));
  return {
    main: withPlace(visible.filter((one) => !isExtra(one))),
    extras: withPlace(visible.filter(isExtra)),
  };
}
