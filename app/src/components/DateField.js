import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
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
  const limits = { mode: "date", minimumDate: toDate(min), maximumDate: toDate(max) };

  function open() {
    const start = toDate(value) ?? new Date();
    if (Platform.OS !== "android") return setShown(start);
    const onValueChange = (_, date) => onChange(toDay(date));
    DateTimePickerAndroid.open({ ...limits, value: start, onValueChange });
  }

  function confirm() {
    close();
    onChange(toDay(shown));
  }

  return (
    <>
      <PickerBox
        {...box}
        icon="calendar-outline"
        text={value ? formatDay(value) : ""}
        onPress={open}
      />
      {shown && (
        <Sheet
          title={box.label}
          onClose={close}
          footer={<Button grow label={t("done")} onPress={confirm} />}
        >
          <DateTimePicker
            {...limits}
            value={shown}
            display="inline"
            locale={i18n.language}
            onValueChange={(_, date) => setShown(date)}
          />
        </Sheet>
      )}
    </>
  );
}
