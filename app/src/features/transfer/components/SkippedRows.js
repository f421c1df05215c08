import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton, Row, RowGroup, Section, toast } from "../../../components";
import { saveFile } from "../../../helpers/saveFile";
import { useCramped } from "../../../hooks/useWide";

const REASONS_AT_A_TIME = 25;
const MOST_ROWS_NAMED = 8;

/** Each reason once, with its rows: one unknown site can be the reason for hundreds. */
function byReason(skipped) {
  const rowsOf = new Map(skipped.map(({ reason }) => [reason, []]));
  for (const { row, reason } of skipped) rowsOf.get(reason).push(row);
  return [...rowsOf];
}

function rowsText(t, rows) {
  if (rows.length === 1) return t("row", { row: rows[0] });
  const named = rows.slice(0, MOST_ROWS_NAMED).join(", ");
  return t("rows", {
    total: rows.length,
    rows: rows.length > MOST_ROWS_NAMED ? `${named}…` : named,
  });
}

export function SkippedRows({ skipped }) {
  const { t } = useTranslation("transfer");
  const [shown, setShown] = useState(REASONS_AT_A_TIME);
  const reasons = byReason(skipped);
  const cramped = useCramped();
  function save() {
    const data = skipped.map(({ row, reason }) => `${t("row", { row })}: ${reason}\r\n`).join("");
    const name = `${t("fileName.skipped")}.txt`;
    saveFile({ name, mimeType: "text/plain", data }).catch(toast.error);
  }
  const saving = { icon: "download", label: t("saveList"), onPress: save };
  return (
    <Section
      title={t("skippedRows")}
      action={cramped ? <IconButton {...saving} /> : <Button variant="plain" {...saving} />}
    >
      <RowGroup>
        {reasons.slice(0, shown).map(([reason, rows]) => (
          <Row key={reason} label={rowsText(t, rows)} hint={reason} />
        ))}
      </RowGroup>
      {shown < reasons.length && (
        <Button
          variant="secondary"
          label={t("common:showMore")}
          onPress={() => setShown(shown + REASONS_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
