import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { useWrite } from "../../../hooks/useWrite";
import {
  addEventQuestions,
  addStarter,
  fetchStarters,
  restoreTemplate,
  retireTemplate,
  saveTemplate,
} from "../api/templateChanges";

const queryKey = ["templates"];

function withTemplate(templates, changed) {
  const known = templates.some(({ id }) => id === changed.id);
  if (!known) return [...templates, changed];
  return templates.map((template) => (template.id === changed.id ? changed : template));
}

function useTemplateChange(send, amend) {
  const client = useQueryClient();
  return useWrite(send, {
    changes: queryKey,
    amend,
    onSuccess(changed) {
      client.setQueryData(queryKey, (old) => old && withTemplate(old, changed));
    },
    // Awaited, so that whoever handles the conflict has the version that caused it.
    onError: (error) => error.status === 409 && client.invalidateQueries({ queryKey }),
  });
}

export const useSaveTemplate = () =>
  useTemplateChange(saveTemplate, ({ id, input }) =>
    saveTemplate({ ...input, id, baseVersion: (input.baseVersion ?? 0) + 1 }),
  );
export const useRetireTemplate = () => useTemplateChange(retireTemplate);
export const useRestoreTemplate = () => useTemplateChange(restoreTemplate);
export const useAddEventQuestions = () => useTemplateChange(addEventQuestions);
export const useAddStarter = () => useTemplateChange(addStarter);

export const useStarters = (language) =>
  useQuery({
    queryKey: ["starters", language],
    queryFn: () => fetchStarters(language),
    placeholderData: keepPreviousData,
  });
