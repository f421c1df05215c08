import { IMPORT_LIMITS } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, Text } from "../../../components";
import { formatNumber } from "../../../helpers/numbers";

const POINTS = { file: "document-text", history: "arrow-undo", again: "repeat" };

export function FileIntro() {
  const { t } = useTranslation("transfer");
  const limits = { ...IMPORT_LIMITS, rows: formatNumber(IMPORT_LIMITS.rows) };
  return (
    <>
      <Text color="muted">{t("intro.lead")}</Text>
      <RowGroup>
        {Object.entries(POINTS).map(([point, icon]) => (
          <Row
            key={point}
            icon={icon}
            label={t(`intro.${point}`)}
            hint={t(`intro.${point}Hint`, limits)}
          />
        ))}
      </RowGroup>
    </>
  );
}
