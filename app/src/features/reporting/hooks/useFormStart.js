import { isChecklist } from "@osr/domain/checklists";
import { isAreaQuestion } from "@osr/domain/question-kinds";
import { homeAreaOf } from "@osr/domain/routing";
import { useEffect, useEffectEvent, useState } from "react";
import { isSame } from "../../../helpers/changes";
import { useMe } from "../../../hooks/useMe";
import { isInUseAmong, useAreas } from "../../areas";
import { useTemplates } from "../../forms";
import { useLocalReports, withNameHidden } from "../../queue";

// On a connection that hangs, what is on the device is better than keeping a report waiting.
const PATIENCE_MS = 3000;

/** Loads these queries again. Gives "asking", then "confirmed" or "unconfirmed". */
function useConfirmation(queries, needed) {
  const [state, setState] = useState(needed ? "asking" : "unconfirmed");
  const reload = useEffectEvent(() =>
    Promise.all(queries.map(({ refetch }) => refetch({ cancelRefetch: false }))),
  );
  useEffect(() => {
    if (!needed) return;
    const timer = setTimeout(() => setState("unconfirmed"), PATIENCE_MS);
    reload().then((results) => {
      clearTimeout(timer);
      setState(results.every(({ isSuccess }) => isSuccess) ? "confirmed" : "unconfirmed");
    });
    return () => clearTimeout(timer);
  }, [needed]);
  return state;
}

/** An area that the device has not heard of may be new, so only the server can call it unknown. */
function givenAreaOf({ areaId: id, followUpOf }, areas, confirmed) {
  if (!id) return null;
  const area = areas?.find((one) => one.id === id);
  if (!area) return { id, trouble: confirmed ? "unknown" : null };
  const retired = followUpOf ? "retired" : "retiredPoster";
  return { id, name: area.name, trouble: area.active ? null : retired };
}

/** A check carries a member's name. What is asked for in confidence or as a follow-up is a report. */
const opensAsCheck = (template, params, user) =>
  isChecklist(template) &&
  !user.guest &&
  !params.followUpOf &&
  ![params.confidential, params.managementOnly].includes("true");

function blankDraft(template, params, givenArea, user, homeAreaId) {
  const areaId = givenArea && !givenArea.trouble ? givenArea.id : null;
  const question = template.questions.find(isAreaQuestion);
  const blank = {
    template,
    asCheck: opensAsCheck(template, params, user),
    values: question && areaId ? { [question.id]: areaId } : {},
    areaId,
    homeArea: question && !areaId && homeAreaId ? { [question.id]: homeAreaId } : null,
    managementOnly: params.managementOnly === "true",
    followUpOfId: params.followUpOf ?? null,
  };
  const content = withNameHidden(blank, params.confidential === "true");
  return { content, photos: [] };
}

/**
 * What Fill form opens with: the record that `clientId` names, or else a blank draft of
 * `templateId`.
 *
 * A link can be newer than the device's copy of the forms and areas, so both are loaded again.
 * Meanwhile `checking` is true, and the draft is made from the device's copy and must not be sent.
 * If the server then says otherwise, `start` changes once. After that it stays, whatever happens to
 * the form on the server. A form that was chosen from a list comes with its `version`, and needs no
 * checking.
 */
export function useFormStart(params) {
  const { user } = useMe();
  const { loaded, records } = useLocalReports();
  const templates = useTemplates();
  const areas = useAreas();
  const isChosen = ({ id, version }) =>
    id === params.templateId && version === Number(params.version);
  const [fromLink] = useState(
    Boolean(params.templateId || params.areaId) && !templates.data?.some(isChosen),
  );
  const confirmation = useConfirmation([templates, areas], fromLink);
  const [checking, confirmed] = [confirmation === "asking", confirmation === "confirmed"];
  const template = templates.data?.find(({ id }) => id === params.templateId);
  // Nobody is asked for consent on a form that may be about to change.
  const needsServer = params.templateId && (!template || template.sensitive);
  const waiting = !loaded || areas.isPending || Boolean(checking && needsServer);
  const givenArea = waiting ? null : givenAreaOf(params, areas.data, confirmed);
  const [opened, setOpened] = useState(null);

  const blank = () =>
    template &&
    blankDraft(template, params, givenArea, user, homeAreaOf(user, isInUseAmong(areas.data)));
  if (!opened && loaded) {
    const stored = records.find(({ clientId }) => clientId === params.clientId);
    if (stored) setOpened({ start: stored });
    else if (template && !waiting) setOpened({ start: blank(), unchecked: checking });
  } else if (opened?.unchecked && !checking) {
    const current = blank();
    setOpened({ start: isSame(current, opened.start) ? opened.start : current });
  }
  return { start: opened?.start, templates, givenArea, waiting, checking, confirmed };
}
