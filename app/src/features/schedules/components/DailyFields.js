import { useTranslation } from "react-i18next";
import { ChoiceChips, Field, SwitchRow } from "../../../components";
import { weekdayOptions } from "../lib/scheduleWords";

/** The `weekdays` and `skipHolidays` fields of a daily schedule's form. */
export function DailyFields({ form }) {
  const { t } = useTranslation("siteSetup");
  const { value, onChange, error } = form.field("weekdays");
  const label = t("schedule.weekdays");
  return (
    <>
      <Field label={label} error={error}>
        <ChoiceChips multiple options={weekdayOptions()} {...{ label, value, onChange }} />
      </Field>
      <SwitchRow
        flush
        label={t("schedule.skipHolidays")}
        hint={t("schedule.skipHolidaysHint")}
        value={form.values.skipHolidays}
        onChange={(on) => form.set("skipHolidays", on)}
      />
    </>
  );
}
