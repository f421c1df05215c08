import { can } from "@osr/domain/access";
import { namedPeriods } from "@osr/domain/periods";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, Sheet } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { usePrintPack } from "../hooks/usePrintPack";
import { periodName } from "../lib/words";

/** A row for each pack on offer. `printing` is from `usePrintPack`, which must outlive the sheet. */
export function PackRows({ printing, onChosen }) {
  const { t } = useTranslation("committee");
  const { user, org } = useMe();
  if (!can(user, "seeAllAreas")) return null;
  return Object.entries(namedPeriods(todayIn(org.timezone))).map(([name, period]) => (
    <Row
      key={name}
      flush
      icon={name === "lastMonth" ? "people" : "calendar"}
      tone="teal"
      label={t(name === "lastMonth" ? "choice.month" : "choice.year", {
        period: periodName(period),
      })}
      hint={t(`choice.${name}`)}
      onPress={() => {
        onChosen();
        printing.mutate(period);
      }}
    />
  ));
}

export function PackButton() {
  const { t } = useTranslation("committee");
  const [open, setOpen] = useState(false);
  const printing = usePrintPack();
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="print-outline"
        label={t("print")}
        busy={printing.isPending}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("print")} onClose={close}>
        <PackRows printing={printing} onChosen={close} />
      </Sheet>
    </>
  );
}
