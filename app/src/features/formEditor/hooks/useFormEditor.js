import { fieldProblems } from "@osr/domain/fields";
import { toDraft, toInput } from "@osr/domain/form-draft";
import { templateInput } from "@osr/domain/forms";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { newId } from "../../../helpers/newId";
import { useForm } from "../../../hooks/useForm";
import { useSaveTemplate } from "./useTemplateChanges";

/** For each question's id, its problems by field, such as `label` or `options.2`. */
function problemsByQuestion(draft) {
  const { error } = templateInput.safeParse(toInput(draft));
  const problems = {};
  for (const [path, found] of Object.entries(error ? fieldProblems(error) : {})) {
    const [, index, field] = path.match(/^questions\.(\d+)\.(.+)/) ?? [];
    if (field) (problems[draft.questions[index].id] ??= {})[field] = found;
  }
  return problems;
}

/** Edits `base`, or a new form. `onConflict` runs if the form was saved by someone else meanwhile. */
export function useFormEditor({ base, onSaved, onConflict }) {
  const { t } = useTranslation();
  const saving = useSaveTemplate();
  const replaces = useRef();
  const [clientId] = useState(newId);
  // A question added since the last try is not marked wrong before it has been written.
  const [checkedIds, setCheckedIds] = useState([]);
  const form = useForm({
    schema: templateInput,
    initial: toDraft(base),
    toInput,
    async onSubmit(input) {
      const which = base ? { id: base.id, baseVersion: replaces.current } : { clientId };
      await saving.mutateAsync({ ...input, ...which }).catch((error) => {
        if (error.status === 409) onConflict();
        throw error;
      });
      onSaved();
    },
  });
  const { questions } = form.values;
  const problems = checkedIds.length > 0 ? problemsByQuestion(form.values) : {};

  function errorsOf({ id }) {
    const found = Object.entries((checkedIds.includes(id) && problems[id]) || {});
    return Object.fromEntries(found.map(([field, problem]) => [field, t(problem.key, problem)]));
  }

  /** Gives the id of the first question that stops the save, if any. */
  function save(version = base?.version) {
    replaces.current = version;
    setCheckedIds(questions.map(({ id }) => id));
    form.submit();
    const found = problemsByQuestion(form.values);
    return questions.find(({ id }) => id in found)?.id;
  }

  /** Whether a stored version is what the editor shows, as after a save whose reply was lost. */
  function matches(template) {
    const [stored, typed] = [toDraft(template), form.values].map((draft) =>
      JSON.stringify(templateInput.safeParse(toInput(draft)).data),
    );
    return stored === typed;
  }

  return {
    form,
    matches,
    questions,
    setQuestions: (next) => form.set("questions", next),
    errorsOf,
    save,
  };
}
