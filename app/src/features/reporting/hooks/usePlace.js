import { isAreaQuestion } from "@osr/domain/question-kinds";
import { areaOfReport, homeAreaOf } from "@osr/domain/routing";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../hooks/useMe";
import { isInUseAmong, useAreas } from "../../areas";
import { asksPlace } from "../../forms";
import { asksForArea, factsOfContent } from "../../queue";

// Named like the request's field, so that the server's error about it lands here.
const ADDED_AREA_QUESTION = "areaId";

/**
 * Where a draft will be filed, by the server's own rule, and the `questions`, `values` and
 * `setAnswer` with which the form shows that. A form that does not ask for the area gains a question
 * for it. `unplaced` is the question to point at when someone is in danger and nothing says where.
 */
export function usePlace({ content, setAnswer, setArea }) {
  const { t } = useTranslation("reporting");
  const { user } = useMe();
  const author = content.onBehalfOf ?? user;
  const areas = useAreas().data;
  const isInUse = isInUseAmong(areas);
  const { template, confidential } = content;
  const asked = asksForArea(content);
  const facts = factsOfContent(content);
  const chosenAreaId = asked ? facts.areaId : content.areaId;
  const areaId = areaOfReport({ chosenAreaId, confidential }, author, isInUse);
  const area = areaId && (areas?.find(({ id }) => id === areaId) ?? { id: areaId });

  const notes = [facts.dangerNow && t("form.whereDanger")];
  if (!area) notes.push(t("form.noArea"));
  else if (asked && !chosenAreaId) notes.push(t("form.ownArea"));
  else if (area.supervised === false) notes.push(t("readers.unsupervised", { area: area.name }));
  const note = notes.filter(Boolean).join(" ");
  const questions = useMemo(() => {
    const added = { id: ADDED_AREA_QUESTION, kind: "area", label: t("form.area") };
    const noted = (question) => ({ ...question, help: note || question.help });
    return [...template.questions, ...(asked ? [] : [added])].map((question) =>
      isAreaQuestion(question) ? noted(question) : question,
    );
  }, [template, asked, note, t]);

  const values = { ...content.values, [ADDED_AREA_QUESTION]: areaId };
  const placed = area || questions.some((one) => asksPlace(one) && values[one.id]?.trim());
  const areaQuestion = asked ? questions.find(isAreaQuestion) : questions.at(-1);
  return {
    area,
    homeAreaLeftOut: confidential && !area && homeAreaOf(author, isInUse) !== null,
    unplaced: facts.dangerNow && !placed ? areaQuestion.id : null,
    questions,
    values,
    setAnswer: useCallback(
      (id, value) => (id === ADDED_AREA_QUESTION ? setArea(value) : setAnswer(id, value)),
      [setAnswer, setArea],
    ),
  };
}
