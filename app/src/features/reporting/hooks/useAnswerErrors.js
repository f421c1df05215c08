import { useState } from "react";
import { useTranslation } from "react-i18next";
import { checkContent } from "../../queue";

/**
 * The message under each question. Those of a check stay until the answer is right, and the
 * server's until it is changed. `check()` gives the first question that blocks sending, if any.
 */
export function useAnswerErrors(start, content) {
  const { t } = useTranslation();
  const [flagged, setFlagged] = useState([]);
  const { problems } = checkContent(content);
  const fromServer = Object.entries(start.fieldErrors ?? {});
  const isQuestion = (id) => content.template.questions.some((question) => question.id === id);

  const errors = Object.fromEntries([
    ...fromServer.filter(([id]) => content.values[id] === start.content.values[id]),
    ...flagged.filter((id) => problems[id]).map((id) => [id, t(problems[id].key, problems[id])]),
  ]);
  return {
    errors,
    /** The server's reason, when it is about no one question. */
    refusal: fromServer.find(([name]) => !isQuestion(name))?.[1],
    check() {
      setFlagged(Object.keys(problems));
      return Object.keys(problems)[0];
    },
  };
}
