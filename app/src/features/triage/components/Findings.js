import { useTranslation } from "react-i18next";
import { Row, RowGroup, Section } from "../../../components";
import { findingsOf, riskTone } from "../../reports";

export function Findings({ report }) {
  const { t } = useTranslation("triage");
  const findings = findingsOf(t, report);
  if (findings.length === 0) return null;
  return (
    <Section title={t("findings.title")}>
      <RowGroup>
        {findings.map(({ title, lines, level }) => (
          <Row
            key={title}
            icon={level ? "speedometer" : "git-branch"}
            tone={riskTone[level] ?? "purple"}
            label={title}
            hint={lines.join("\n")}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
