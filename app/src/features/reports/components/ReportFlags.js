import { OPEN_STATUSES } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { Chip, SeverityChip, StatusChip } from "../../../components";

export const riskTone = { I: "red", II: "red", III: "amber", IV: "green" };

/** A duplicate is stored as rejected, but its author did nothing wrong. */
export function ReportStatusChip({ report }) {
  const { t } = useTranslation("triage");
  if (report.duplicate) return <Chip label={t("flag.duplicate")} tone="teal" />;
  return <StatusChip status={report.status} />;
}

/** The chips that say how pressing a report is. Warnings go once it is no longer open. */
export function ReportFlags({ report }) {
  const { t } = useTranslation("triage");
  const open = OPEN_STATUSES.includes(report.status);
  const { riskLevel: level, risk } = report;
  const riskLabel = [t("flag.risk", { level }), risk?.score].filter(Boolean).join(" · ");
  return (
    <>
      <SeverityChip severity={report.severity} />
      {open && report.dangerNow && <Chip label={t("flag.dangerNow")} tone="red" />}
      {report.hurt && <Chip label={t("flag.hurt")} tone="red" />}
      {level && <Chip label={riskLabel} tone={riskTone[level]} />}
      {report.overdue && <Chip label={t("flag.overdue")} tone="red" />}
      {open && report.disputed && <Chip label={t("flag.disputed")} tone="amber" />}
      {report.fixFailed && <Chip label={t("flag.fixFailed")} tone="amber" />}
      {report.noFix && !report.fixFailed && <Chip label={t("flag.noFix")} />}
      {report.needsAction && <Chip label={t("flag.needsAction")} tone="amber" />}
      {report.secondLook && <Chip label={t("flag.secondLook")} tone="purple" />}
      {report.managementOnly && (
        <Chip icon="lock-closed" label={t("flag.managementOnly")} tone="purple" />
      )}
      {report.guest && <Chip label={t("guests:guest")} />}
      {report.imported && <Chip label={t("flag.imported")} />}
    </>
  );
}
