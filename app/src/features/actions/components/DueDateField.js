import { useTranslation } from "react-i18next";
import { ChoiceChips, DateField, Stack } from "../../../components";
import { addDays, todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";

const SHORTCUTS = { today: 0, tomorrow: 1, week: 7 };

export function DueDateField(field) {
  const { t } = useTranslation("actions");
  const today = todayIn(useMe().org.timezone);
  const past = Boolean(field.value) && field.value < today;
  const options = Object.entries(SHORTCUTS).map(([name, days]) => ({
    value: addDays(today, days),
    label: t(`shortcut.${name}`),
  }));
  return (
    <Stack gap={2}>
      <DateField required {...field} help={past ? t("editor.pastDate") : field.help} />
      <ChoiceChips
        label={t("shortcut.label")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
