import { useState } from "react";
import { useMe } from "../account/useMe";
import { useAreas } from "../admin/useAreas";
import { useTemplates } from "../forms/useTemplates";
import { useLocalReports } from "./useOutbox";

function blankDraft(template, params, user, areas) {
  const usable = (id) => id && (!areas || areas.some((area) => area.id === id && area.active));
  const areaId = usable(params.areaId) ? params.areaId : null;
  const own = user.areaIds.filter(usable);
  const suggested = areaId ?? (own.length === 1 ? own[0] : null);
  const question = template.questions.find(({ kind }) => kind === "area");
  const content = {
    template,
    values: question && suggested ? { [question.id]: suggested } : {},
    areaId,
    confidential: params.confidential === "true",
    followUpOfId: params.followUpOf ?? null,
  };
  return { content, photos: [] };
}

/**
 * What Fill form opens with: the record that `clientId` names, or else a blank draft of
 * `templateId`. Once found it stays, whatever happens to the form on the server.
 */
export function useFormStart(params) {
  const { user } = useMe();
  const { loaded, records } = useLocalReports();
  const templates = useTemplates();
  const areas = useAreas();
  const [start, setStart] = useState(null);

  function find() {
    const stored = records.find(({ clientId }) => clientId === params.clientId);
    if (stored) return stored;
    const template = templates.data?.find(({ id }) => id === params.templateId);
    return template && !areas.isPending ? blankDraft(template, params, user, areas.data) : null;
  }
  const found = !start && loaded && find();
  if (found) setStart(found);
  return { start, templates, waiting: !loaded || areas.isPending };
}
