import { useState } from "react";
import { useTranslation } from "react-i18next";
import { checkContent } from "../../queue";

/**
 * The message under each question. Those of a check stay until the answer is right, and the
 * server's until it is changed. `check()` gives the first question that blocks sending, if any.
 * The `unplaced` question is pointed out once, and after that does not hold up an emergency.
 */
export function useAnswerErrors(start, content, unplaced) {
  const { t } = useTranslation();
  const [flagged, setFlagged] = useState([]);
  const { problems } = checkContent(content);
  const askedWhere = flagged.includes(unplaced);
  const whereProblem = unplaced && !problems[unplaced] && { key: "reporting:form.sayWhere" };
  const shown = { ...problems, ...(whereProblem && { [unplaced]: whereProblem }) };
  const fromServer = Object.entries(start.fieldErrors ?? {});
  const isQuestion = (id) => content.template.questions.some((question) => question.id === id);

  const errors = Object.fromEntries([
    ...fromServer.filter(([id]) => content.values[id] === start.content.values[id]),
    ...flagged.filter((id) => shown[id]).map((id) => [id, t(shown[id].key, shown[id])]),
  ]);
  return {
    errors,
    /** The server's reason, when it is about no one question. */
    refusal: fromServer.find(([name]) => !isQuestion(name))?.[1],
    check() {
      setFlagged(Object.keys(shown));
      return Object.keys(askedWhere ? problems : shown)[0];
    },
  };
}
