import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, RowGroup, Sheet } from "../../../components";
import { FIVE_YEARS } from "../../analytics";
import { FormatField, useExport } from "../../transfer";

/** A hazard stays in the matrix long after its report, so this keeps the place and not the range. */
export function MatrixLink({ filter: { siteId, areaId } }) {
  const { t } = useTranslation("hazards");
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="warning"
        tone="amber"
        label={t("title")}
        hint={t("hint")}
        onPress={() => navigation.navigate("Hazards", { siteId, areaId, days: FIVE_YEARS })}
      />
    </RowGroup>
  );
}

export function MatrixExport({ filter }) {
  const { t } = useTranslation("analytics");
  const [open, setOpen] = useState(false);
  const exporting = useExport();
  function save() {
    setOpen(false);
    exporting.save("hazards", filter);
  }
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("export.title")}
        busy={Boolean(exporting.busy)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("export.title")} onClose={() => setOpen(false)}>
        <Row
          flush
          icon="warning"
          tone="amber"
          label={t("export.hazards")}
          hint={t("export.hazardsHint")}
          onPress={save}
        />
        <FormatField {...exporting.choice} />
      </Sheet>
    </>
  );
}
