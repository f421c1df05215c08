import { NO_AREA } from "@osr/domain/reports";
import { formatNumber } from "../../../helpers/numbers";
import { i18n } from "../../../locales/i18n";
import { formatRange, formatShare } from "../../analytics";

const t = (key, values) => i18n.t(`checks:${key}`, values);

const outOf = (part, whole) => t("outOf", { part: formatNumber(part), whole: formatNumber(whole) });

/** A row that shows a part of a whole. `drill` is the filter that lists its checks. */
const shareRow = (label, part, whole, more) => ({
  label,
  value: formatShare({ count: part, of: whole }),
  hint: outOf(part, whole),
  share: whole && part / whole,
  ...more,
});

const inArea = ({ areaId }) => ({ areaId: areaId ?? NO_AREA });

export const checkHeadlines = ({ total, passed, due, done }) => [
  {
    label: t("total"),
    value: formatNumber(total),
    hints: [t("failedCount", { part: formatNumber(total - passed) })],
    drill: {},
  },
  {
    label: t("passRate"),
    value: formatShare({ count: passed, of: total }),
    hints: [outOf(passed, total)],
    drill: { passed: "true" },
  },
  {
    label: t("doneOfDue"),
    value: formatShare({ count: done, of: due }),
    hints: [outOf(done, due)],
    drill: {},
  },
];

function failureRows(questions) {
  const failing = questions.filter(({ failed }) => failed > 0);
  const drillOf = ({ templateId, questionId, label }) => ({ templateId, questionId, about: label });
  const row = (label, failed, hint, drill) => ({
    ...{ label, failed, drill, definition: hint, tone: "red" },
    ...{ value: formatNumber(failed), share: failed / failing[0].failed },
  });
  return {
    failing: failing.map((one) =>
      row(
        one.label,
        one.failed,
        `${one.formTitle} · ${outOf(one.failed, one.answered)}`,
        drillOf(one),
      ),
    ),
    failingByArea: failing
      .flatMap((one) =>
        one.byArea.map((area) =>
          row(area.name, area.failed, one.label, { ...drillOf(one), ...inArea(area) }),
        ),
      )
      .sort((a, b) => b.failed - a.failed),
  };
}

export function checkCharts({ periods, byArea, questions }) {
  const { failing, failingByArea } = failureRows(questions);
  const passRow = (label, { passed, total }, drill) =>
    shareRow(label, passed, total, { tone: "green", drill });
  const chart = (name, rows, empty) => ({
    ...{ id: name, rows, empty },
    ...{ title: t(name), definition: t(`${name}Definition`) },
  });
  const checked = ({ total }) => total > 0;
  const overTime = periods
    .filter(checked)
    .map(({ from, to, ...counts }) => passRow(formatRange({ from, to }), counts, { from, to }));
  const areas = byArea.filter(checked).map((area) => passRow(area.name, area, inArea(area)));
  const due = byArea
    .filter((area) => area.due > 0)
    .map((area) => shareRow(area.name, area.done, area.due, { drill: inArea(area) }));
  const lowestFirst = (a, b) => a.share - b.share;
  return [
    chart("failing", failing, t("noFailures")),
    chart("failingByArea", failingByArea, t("noFailures")),
    chart("overTime", overTime.reverse(), t("empty")),
    chart("byArea", areas.sort(lowestFirst), t("empty")),
    chart("doneOfDue", due.sort(lowestFirst), t("noneDue")),
  ];
}

const wordOf = (value) =>
  typeof value === "boolean" ? i18n.t(value ? "domain:yes" : "domain:no") : value;

export const answerCharts = ({ questions }) =>
  questions.map(({ questionId, label, answered, answers }) => ({
    id: questionId,
    title: label,
    definition: t("answers.answered", { count: answered }),
    rows: [...answers]
      .sort((a, b) => b.count - a.count)
      .map(({ value, count }) => shareRow(wordOf(value), count, answered)),
  }));
