import { isPastResponseTime } from "@osr/domain/notifications";
import { MOST_SIMILAR } from "@osr/domain/reports";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components";
import { useNow } from "../../../hooks/useNow";
import { useResponseTimes } from "../../notifications";
import { useSimilarCount } from "../../reports";
import { useNeeds } from "../../training";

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

/** That others have said the same. */
const Echo = ({ id, topic }) => (topic ? <Asked topic={topic} /> : <Similar id={id} />);

export function LateChip({ report }) {
  const { t } = useTranslation("triage");
  const hours = useResponseTimes().data?.hours;
  const now = useNow();
  return (
    hours && isPastResponseTime(report, hours, now) && <Chip label={t("flag.late")} tone="red" />
  );
}

/** What the Inbox adds to a report's card. */
export const InboxChips = ({ report }) => (
  <>
    {report.status === "submitted" && <LateChip report={report} />}
    {report.status === "submitted" && <Echo id={report.id} topic={report.topic} />}
    {report.handler && <Chip icon="person" label={report.handler.displayName} />}
  </>
);
