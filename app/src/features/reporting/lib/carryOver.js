import { changesIn, isSame } from "../../../helpers/changes";
import { withAnswer, withNameHidden } from "../../queue";

function meaningOf({ template }, id) {
  const question = template.questions.find((one) => one.id === id);
  return question && [question.kind, question.options];
}

/**
 * Moves what a person has done to the blank content `from` onto the blank content `to`. An answer
 * is left behind if its question has gone, or has another kind or other options.
 */
export function carryOver(content, from, to) {
  const { values, homeArea, ...settings } = changesIn(content, [from]);
  const answered = Object.entries(changesIn(content.values, [from.values]))
    .filter(([id]) => isSame(meaningOf(from, id), meaningOf(to, id)))
    .reduce((moved, [id, value]) => withAnswer(moved, id, value), { ...to, ...settings });
  return withNameHidden(answered, content.confidential);
}
