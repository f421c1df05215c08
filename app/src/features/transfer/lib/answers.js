import { ORDER_FIELDS } from "@osr/domain/transfer";

/** A date column's order: the one chosen, or else the one that its dates settle. */
export const orderOf = (choices, { field, order }) => choices[ORDER_FIELDS[field]] ?? order;

/** What a wording stands for. It is undefined for a severity that is still to be matched. */
export function valueOf(choices, field, { word, value, known }) {
  const chosen = choices.words?.[field] ?? {};
  if (Object.hasOwn(chosen, word)) return chosen[word];
  return field === "severity" && !known ? undefined : value;
}

export const isAnswered = (choices, review) =>
  review.dates.every((column) => orderOf(choices, column)) &&
  (review.words.severity ?? []).every(
    (wording) => valueOf(choices, "severity", wording) !== undefined,
  );

/** The choices with every order that the screen shows, so that the import takes just those. */
export const withOrders = (choices, review) => ({
  ...choices,
  ...Object.fromEntries(
    review.dates.map((column) => [ORDER_FIELDS[column.field], orderOf(choices, column)]),
  ),
});

export const hasQuestions = ({ dates, words }) =>
  dates.length > 0 || Object.values(words).some((wordings) => wordings.length > 0);

/** The choices without the answers that were given about the column of `field`. */
export const withoutAnswers = (choices, field) => ({
  ...choices,
  ...(ORDER_FIELDS[field] && { [ORDER_FIELDS[field]]: undefined }),
  ...(field === "severity" && { worstLevel: undefined }),
  words: { ...choices.words, [field]: undefined },
});
