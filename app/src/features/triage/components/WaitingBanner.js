import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { statusLook } from "../../../constants/appearance";
import { formatDay } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { useUnsupervised } from "../../areas";
import { wordingOf } from "../lib/outcome";

function whileActing(t, open, handler) {
  if (open.some(({ ownerLeft }) => ownerLeft)) {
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
  const disputed = wordingOf(report.actions.at(-1) ?? {});
  return { title: handler, message: t(`waiting.${next}`, { note, ...disputed }) };
}

function whileResolved(t, report, handler) {
  const count = report.disputeDaysLeft;
  const wording = wordingOf(report);
  if (report.confirmedAt || count === null) {
    const why = report.confirmedAt ? "toCloseConfirmed" : "toClose";
    return { title: handler, message: t(`waiting.${why}`, wording) };
  }
  const who = report.mine ? "yourSay" : "author";
  return {
    title: t(`waiting.${who}`, wording),
    message: t(`waiting.${who}Days`, { count, ...wording }),
  };
}

function whenEnded(t, report) {
  if (report.duplicate) {
    const outcome = report.entries.findLast(({ kind }) => kind === "original_ended")?.data.status;
    const message = t(outcome ? `timeline.original_${outcome}` : "ended.duplicate");
    const tone = [undefined, "resolved"].includes(outcome) ? "teal" : "amber";
    const unfixed = report.mine && ["rejected", "no_fix"].includes(outcome);
    if (unfixed) return { tone, icon: "copy", title: message, message: t("ended.stillThere") };
    return { tone, icon: "copy", message };
  }
  if (report.status === "rejected") {
    return {
      tone: "grey",
      icon: "close-circle",
      title: t("ended.rejected"),
      message: report.events.at(-1).note,
    };
  }
  if (report.imported && report.events.length === 0) {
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
    message: t(report.mine ? "ended.thanks" : "ended.closed", wordingOf(report)),
  };
}

const WORDING = { resolved: whileResolved, closed: whenEnded, rejected: whenEnded };

/** Who is being waited for, and for what; or how the report ended. */
export function WaitingBanner({ report }) {
  const { t } = useTranslation("triage");
  const toManagers = useUnsupervised(report.areaId) || !report.areaName || report.managementOnly;
  const { user } = useMe();
  const inCharge = report.handled ? "you" : toManagers ? "manager" : "supervisor";
  const who = report.handler && report.handler.id !== user.id ? "owners" : inCharge;
  const handler = t(`waiting.${who}`, {
    area: report.areaName,
    names: report.handler?.displayName,
  });
  const words = (WORDING[report.status] ?? whileOpen)(t, report, handler);
  return <Banner tone={statusLook[report.status].tone} icon="hourglass" {...words} />;
}
