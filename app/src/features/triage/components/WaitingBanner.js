import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { statusLook } from "../../../constants/appearance";
import { formatDay } from "../../../helpers/dates";
import { useUnsupervised } from "../../areas";

function whileActing(t, open, handler) {
  if (open.some(({ ownerId }) => !ownerId)) {
    return { tone: "amber", title: handler, message: t("waiting.toReassign") };
  }
  const names = [...new Set(open.map(({ owner }) => owner.displayName))].join(", ");
  const [soonest] = open.map(({ dueDate }) => dueDate).sort();
  return {
    title: open.every(({ mine }) => mine) ? t("waiting.you") : t("waiting.owners", { names }),
    message: t("waiting.toFinish", { count: open.length, day: formatDay(soonest) }),
  };
}

function whileOpen(t, report, handler) {
  const open = report.actions.filter(({ status }) => status === "open");
  if (report.status === "action_planned" && open.length > 0) return whileActing(t, open, handler);
  const { from, note } = report.events.at(-1);
  const first = report.handled ? "toTriage" : "toReview";
  const next = { draft: first, resolved: "disputed" }[from] ?? "toPlan";
  return { title: handler, message: t(`waiting.${next}`, { note }) };
}

function whileResolved(t, report, handler) {
  const count = report.disputeDaysLeft;
  if (report.confirmedAt || count === null) {
    const why = report.confirmedAt ? "toCloseConfirmed" : "toClose";
    return { title: handler, message: t(`waiting.${why}`) };
  }
  const who = report.mine ? "yourSay" : "author";
  return { title: t(`waiting.${who}`), message: t(`waiting.${who}Days`, { count }) };
}

function whenEnded(t, report) {
  if (report.duplicate) {
    const outcome = report.entries.findLast(({ kind }) => kind === "original_ended")?.data.status;
    const message = t(outcome ? `timeline.original_${outcome}` : "ended.duplicate");
    return { tone: outcome === "reopened" ? "amber" : "teal", icon: "copy", message };
  }
  if (report.status === "rejected") {
    return {
      tone: "grey",
      icon: "close-circle",
      title: t("ended.rejected"),
      message: report.events.at(-1).note,
    };
  }
  if (report.imported) {
    const day = report.resolvedAt && formatDay(report.resolvedAt);
    return {
      icon: "archive",
      message: t(day ? "ended.importedResolved" : "ended.imported", { day }),
    };
  }
  if (report.fixWorked === false) {
    return { tone: "amber", icon: "refresh-circle", message: t("ended.fixFailed") };
  }
  return {
    tone: "green",
    icon: "checkmark-circle",
    message: t(report.mine ? "ended.thanks" : "ended.closed"),
  };
}

const WORDING = { resolved: whileResolved, closed: whenEnded, rejected: whenEnded };

/** Who is being waited for, and for what; or how the report ended. */
export function WaitingBanner({ report }) {
  const { t } = useTranslation("triage");
  const toManagers = useUnsupervised(report.areaId) || !report.areaName;
  const who = report.handled ? "you" : toManagers ? "manager" : "supervisor";
  const handler = t(`waiting.${who}`, { area: report.areaName });
  const words = (WORDING[report.status] ?? whileOpen)(t, report, handler);
  return <Banner tone={statusLook[report.status].tone} icon="hourglass" {...words} />;
}
