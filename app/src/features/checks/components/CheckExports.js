import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, Sheet } from "../../../components";
import { FormatField, useExport } from "../../transfer";
import { usePrintChecks } from "../hooks/useChecks";
import { MOST_PRINTED } from "../lib/printChecks";

/** Prints or saves the checks that `filter` picks. `scope` says the same in words. */
export function CheckExports({ filter, scope }) {
  const { t } = useTranslation("checks");
  const [open, setOpen] = useState(false);
  const exporting = useExport();
  const printing = usePrintChecks();
  const closing = (run) => () => {
    setOpen(false);
    run();
  };
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("share")}
        busy={printing.isPending || Boolean(exporting.busy)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("share")} onClose={() => setOpen(false)}>
        <Row
          flush
          icon="print"
          tone="brand"
          label={t("print")}
          hint={t("printHint", { count: MOST_PRINTED })}
          onPress={closing(() => printing.mutate({ filter, scope }))}
        />
        <Row
          flush
          icon="grid"
          tone="green"
          label={t("export")}
          hint={t("exportHint")}
          onPress={closing(() => exporting.save("checks", filter))}
        />
        <FormatField {...exporting.choice} />
      </Sheet>
    </>
  );
}
