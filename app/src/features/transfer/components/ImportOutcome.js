import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  CategoryTile,
  FigureCard,
  Inline,
  Row,
  RowGroup,
  Section,
  SeverityChip,
  toast,
} from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { saveFile } from "../../../helpers/saveFile";

const ROWS_AT_A_TIME = 25;
const MOST_NAMED = 12;

const firstOf = (names) =>
  names.slice(0, MOST_NAMED).join(" · ") + (names.length > MOST_NAMED ? " …" : "");

function SkippedRows({ skipped }) {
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

function FirstReports({ preview }) {
  const { t } = useTranslation("transfer");
  return (
    <Section title={t("firstReports")}>
      <RowGroup>
        {preview.map(({ row, day, area, text, severity, category }) => (
          <Row
            key={row}
            left={<CategoryTile category={category} />}
            label={`${formatDay(day)} · ${area ?? t("domain:noArea")}`}
            hint={text ?? t(`domain:category.${category}`)}
            right={severity && <SeverityChip severity={severity} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** What an import would do or, when `done`, has done. */
export function ImportOutcome({ result, done }) {
  const { t } = useTranslation("transfer");
  const { imported, alreadyImported, otherCategories, newAreas, preview, skipped } = result;
  const figures = [
    [done ? "imported" : "toImport", imported, "checkmark-circle", "green"],
    ["skipped", skipped.length, "alert-circle", skipped.length > 0 ? "red" : "grey"],
    ["already", alreadyImported, "repeat", "blue"],
  ];
  return (
    <>
      <Inline wrap align="stretch">
        {figures.map(([name, count, icon, tone]) => (
          <FigureCard
            key={name}
            {...{ icon, tone }}
            label={t(`figure.${name}`)}
            value={formatNumber(count)}
          />
        ))}
      </Inline>
      {newAreas.length > 0 && (
        <Banner
          tone="blue"
          icon="location"
          title={t("newAreas", { count: newAreas.length })}
          message={firstOf(newAreas)}
        />
      )}
      {otherCategories > 0 && (
        <Banner
          tone="amber"
          title={t("otherCategories", { count: otherCategories })}
          message={t("otherWordings", { wordings: firstOf(result.otherWordings) })}
        />
      )}
      {!done && preview.length > 0 && <FirstReports preview={preview} />}
      {skipped.length > 0 && <SkippedRows skipped={skipped} />}
    </>
  );
}
