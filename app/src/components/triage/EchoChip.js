import { MOST_SIMILAR } from "@osr/domain/reports";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "..";
import { useNeeds } from "../../hooks/actions/useTraining";
import { useSimilarCount } from "../../hooks/triage/useReport";

// A card that is only scrolled past asks the server nothing.
const AT_REST_MS = 150;
// Live updates reload the needs, so one more card is no reason to.
const SHARED = { staleTime: 60_000 };

function Similar({ id }) {
  const { t } = useTranslation("triage");
  const count = useSimilarCount(id);
  const key = count < MOST_SIMILAR ? "flag.similar" : "flag.similarOrMore";
  return count > 0 && <Chip label={t(key, { count })} />;
}

function Asked({ topic }) {
  const { t } = useTranslation("triage");
  const count = useNeeds(SHARED).data?.pages[0].items.find((need) => need.topic === topic)?.count;
  return count > 1 && <Chip label={t("flag.asked", { count })} />;
}

/** Tells a triager that others have said the same as a new report. */
export function EchoChip({ report: { id, status, topic } }) {
  const [atRest, setAtRest] = useState(false);
  const isNew = status === "submitted";
  useEffect(() => {
    if (!isNew) return undefined;
    const timer = setTimeout(() => setAtRest(true), AT_REST_MS);
    return () => clearTimeout(timer);
  }, [isNew]);
  if (!isNew || !atRest) return null;
  return topic ? <Asked topic={topic} /> : <Similar id={id} />;
}
