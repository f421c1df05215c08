import { useTranslation } from "react-i18next";
import { CategoryTile, Row, RowGroup, Section } from "../../../components";
import { linkLine, referenceLine, useSimilarReports } from "../../reports";

export function SimilarReports({ report, onOpen }) {
  const { t } = useTranslation("triage");
  const linked = report.links.map(({ id }) => id);
  const similar = (useSimilarReports(report.id).data ?? []).filter(
    ({ id }) => !linked.includes(id),
  );
  if (similar.length === 0) return null;
  return (
    <Section title={t("related.similar", { count: similar.length })}>
      <RowGroup>
        {similar.map((other) => (
          <Row
            key={other.id}
            left={<CategoryTile category={other.category} />}
            label={other.summary}
            hint={referenceLine(t, other)}
            onPress={() => onOpen(other)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LinkedReports({ report, onOpen }) {
  const { t } = useTranslation("triage");
  if (report.links.length === 0) return null;
  return (
    <Section title={t("related.title")}>
      <RowGroup>
        {report.links.map((link) => (
          <Row
            key={link.id}
            icon="link"
            tone="teal"
            label={linkLine(t, link)}
            hint={link.summary}
            onPress={() => onOpen(link)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
