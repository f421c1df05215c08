import { fieldProblems } from "@osr/domain/fields";
import { templateInput } from "@osr/domain/forms";
import { lacksEventQuestions } from "@osr/domain/incidents";
import { invalid } from "../refusal.js";
import { requireTemplate, supersede } from "./service.js";
import { starterForm } from "./starters.js";

const EVENT_MEANINGS = ["hurt", "occurred_on"];

/**
 * Gives an earlier incident form the starter's questions on injury and date, near its top. Its own
 * "Was anyone hurt?" is moved there and keeps its id; every other question stays as it is.
 */
export async function addEventQuestions(tx, id, { language }) {
  const form = await requireTemplate(tx, id);
  if (!lacksEventQuestions(form)) return form;
  const isMissing = ({ meaning }) =>
    EVENT_MEANINGS.includes(meaning) && !form.questions.some((own) => own.meaning === meaning);
  const twinOf = ({ kind, label }) =>
    form.questions.find((own) => own.kind === kind && own.label === label);
  const added = starterForm("incident", form.language ?? language)
    .questions.filter(isMissing)
    .map((question) => {
      const { id: questionId, required } = twinOf(question) ?? question;
      return { ...question, id: questionId, required };
    });
  const kept = form.questions.filter((own) => !added.some((question) => question.id === own.id));
  const questions = kept.toSpliced(kept[0]?.meaning === "summary" ? 1 : 0, 0, ...added);
  const { data, error } = templateInput.safeParse({ ...form, questions });
  if (error) throw invalid(fieldProblems(error));
  return supersede(tx, form, data);
}
