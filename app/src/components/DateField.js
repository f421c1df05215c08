import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { formatDay } from "../helpers/dates";
import { Button } from "./Button";
import { PickerBox } from "./PickerBox";
import { Sheet } from "./Sheet";

// The picker works in the phone's zone, so a day is read and written in that zone, never in UTC.
const toDate = (day) => (day ? dayjs(day).hour(12).toDate() : undefined);
const toDay = (date) => dayjs(date).format("YYYY-MM-DD");

/** `value`, `min` and `max` are calendar days, as YYYY-MM-DD. */
export function DateField({ value, onChange, min, max, ...box }) {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);
  const pick = (date) => {
    close();
    onChange(toDay(date));
  };
  const picker = { mode: "date", value: shown, minimumDate: toDate(min), maximumDate: toDate(max) };

  return (
    <>
      <PickerBox
        {...box}
        icon="calendar-outline"
        text={value ? formatDay(value) : ""}
        onPress={() => setShown(toDate(value) ?? new Date())}
      />
      {shown && Platform.OS === "android" && (
        <DateTimePicker {...picker} onValueChange={(_, date) => pick(date)} onDismiss={close} />
      )}
      {shown && Platform.OS === "ios" && (
        <Sheet
          title={box.label}
          onClose={close}
          footer={<Button grow label={t("done")} onPress={() => pick(shown)} />}
        >
          <DateTimePicker
            {...picker}
            display="inline"
            locale={i18n.language}
            onValueChange={(_, date) => setShown(date)}
          />
        </Sheet>
      )}
    </>
  );
}
