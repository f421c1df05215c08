import { useState } from "react";
import { useMe } from "../../../hooks/useMe";
import { useAreas } from "../../areas";
import { useTemplates } from "../../forms";
import { useLocalReports, withNameHidden } from "../../queue";

function blankDraft(template, params, user, areas) {
  const usable = (id) => id && (!areas || areas.some((area) => area.id === id && area.active));
  const areaId = usable(params.areaId) ? params.areaId : null;
  const own = user.areaIds.filter(usable);
  const question = template.questions.find(({ kind }) => kind === "area");
  const suggests = question && !areaId && own.length === 1;
  const blank = {
    template,
    values: question && areaId ? { [question.id]: areaId } : {},
    areaId,
    homeArea: suggests ? { [question.id]: own[0] } : null,
    followUpOfId: params.followUpOf ?? null,
  };
  const content = withNameHidden(blank, params.confidential === "true");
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
