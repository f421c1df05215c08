import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet, Row, RowGroup, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useChangeProfile } from "../../account";
import { useShiftOptions } from "../hooks/useShifts";

/** Where people change their own shift. */
export function MyShiftRow() {
  const { t } = useTranslation("sites");
  const { shiftId = null } = useMe().user;
  const shifts = useShiftOptions();
  const change = useChangeProfile();
  const [open, setOpen] = useState(false);
  if (shifts.length === 0) return null;
  const options = [...shifts, { value: null, label: t("noShift") }];
  const current = shifts.find(({ value }) => value === shiftId);
  return (
    <>
      <RowGroup>
        <Row
          icon="time"
          tone="purple"
          label={t("myShift")}
          hint={current?.label ?? t("chooseShift")}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && (
        <OptionSheet
          title={t("myShift")}
          options={options}
          value={shiftId}
          onChange={(chosen) => change.mutateAsync({ shiftId: chosen }).catch(toast.error)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
