import { domainTexts } from "@osr/domain/locales";
import { formatDay } from "../../../helpers/dates";
import { severityText } from "./options";

/* Words that the screens and the printed case file share. */

export const statusText = (t, report) =>
  report.duplicate ? t("flag.duplicate") : t(`domain:status.${report.status}`);

export const areaText = (t, { areaName }) => areaName ?? t("domain:noArea");

/** The title of a report's form, unless it only repeats the category in some language. */
export function formText({ formTitle, category }) {
  const plain = Object.values(domainTexts).some((words) => words.category[category] === formTitle);
  return plain ? null : formTitle;
}

/** Only its owner is sent a hidden name, and even their screen leaves it out: others may be looking. */
export const nameOnScreen = (t, person, hidden) =>
  hidden && person?.id ? t("youHidden") : person?.displayName;

/** "#214 · Resolved · Warehouse · 6 Jan 2027" */
export const referenceLine = (t, report) =>
  [
    `#${report.number}`,
    statusText(t, report),
    areaText(t, report),
    formatDay(report.submittedAt),
  ].join(" · ");

export const riskTitle = (t, { level, score }) =>
  score === null ? t("risk.level", { level }) : t("risk.levelAndScore", { level, score });

const riskFinding = (t, name, risk) => ({
  level: risk.level,
  title: t(`findings.${name}`, { value: riskTitle(t, risk) }),
  lines: [
    // "Stop the work" would be a wrong order once the fix is in.
    name !== "riskBefore" && t(`domain:riskLevel.${risk.level}`),
    ["deficiency", "exposure", "consequence"]
      .map((factor) => t(`domain:${factor}.${risk[factor]}`))
      .join(" · "),
  ].filter(Boolean),
});

/** Risk, cause and remaining risk as far as they are known, each a `title` over `lines`. */
export const findingsOf = (t, { risk, remainingRisk, cause, whys, resolvedAt, fixWorked, noFix }) =>
  [
    risk &&
      riskFinding(t, resolvedAt && fixWorked !== false && !noFix ? "riskBefore" : "risk", risk),
    cause && {
      title: t("findings.cause", { value: t(`domain:cause.${cause}`) }),
      lines: whys.map((why, index) => `${index + 1}. ${why}`),
    },
    remainingRisk && riskFinding(t, "remainingRisk", remainingRisk),
  ].filter(Boolean);

const FILING = {
  areaId: areaText,
  category: (t, { category }) => t(`domain:category.${category}`),
  severity: (t, { severity }) => (severity ? severityText(t, severity) : t("detail.noSeverity")),
};

/** The area, category or severity of a report, or of what it was before a correction. */
export const filingText = (t, name, filing) => FILING[name](t, filing);

/** What the author had put where triage has since corrected it; null if nothing differs. */
export function asSentText(t, report) {
  const { original } = report;
  const differing = Object.keys(FILING).filter(
    (name) => original && original[name] !== report[name],
  );
  if (differing.length === 0) return null;
  return t("detail.asSent", {
    values: differing.map((name) => filingText(t, name, original)).join(" · "),
  });
}

export function linkLine(t, { relation, number, status }) {
  const name = t(`related.${relation}`, { number });
  return relation === "duplicate" ? name : `${name} · ${t(`domain:status.${status}`)}`;
}
