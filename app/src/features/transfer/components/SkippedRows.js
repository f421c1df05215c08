import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, RowGroup, Section, toast } from "../../../components";
import { saveFile } from "../../../helpers/saveFile";

const ROWS_AT_A_TIME = 25;

export function SkippedRows({ skipped }) {
  const { t } = useTranslation("transfer");
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  function save() {
    const data = skipped.map(({ row, reason }) => `${t("row", { row })}: ${reason}\r\n`).join("");
    const name = `${t("fileName.skipped")}.txt`;
    saveFile({ name, mimeType: "text/plain", data }).catch(toast.error);
  }
  return (
    <Section
      title={t("skippedRows")}
      action={<Button variant="plain" icon="download" label={t("saveList")} onPress={save} />}
    >
      <RowGroup>
        {skipped.slice(0, shown).map(({ row, reason }) => (
          <Row key={row} label={t("row", { row })} hint={reason} />
        ))}
      </RowGroup>
      {shown < skipped.length && (
        <Button
          variant="secondary"
          label={t("common:showMore")}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
