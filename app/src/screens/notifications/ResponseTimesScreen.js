import { SEVERITIES } from "@osr/domain/model";
import { DEFAULT_RESPONSE_HOURS, responseTimes } from "@osr/domain/notifications";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  FormScreen,
  SelectField,
  Text,
  toast,
  WhenLoaded,
} from "../../components";
import { useResponseTimes, useSaveResponseTimes } from "../../features/notifications";
import { useForm } from "../../hooks/useForm";

const USUAL_HOURS = [1, 2, 4, 8, 12, 24, 48, 72, 120, 168, 336, 720];

function optionsFor(t, chosen) {
  return [...new Set([...USUAL_HOURS, chosen])]
    .sort((a, b) => a - b)
    .map((hours) => ({
      value: hours,
      label:
        hours % 24 ? t("times.hours", { count: hours }) : t("times.days", { count: hours / 24 }),
    }));
}

function TimesForm({ hours, onSaved }) {
  const { t } = useTranslation("notifications");
  const save = useSaveResponseTimes();
  const form = useForm({
    schema: responseTimes.shape.hours,
    record: hours,
    async onSubmit(changes) {
      await save.mutateAsync({ hours: changes });
      toast.success(t("common:saved"));
      onSaved();
    },
  });
  const changed = SEVERITIES.filter((each) => form.values[each] !== DEFAULT_RESPONSE_HOURS[each]);
  return (
    <FormScreen title={t("times.title")} form={form} submitLabel={t("common:save")}>
      <Text color="muted">{t("times.intro")}</Text>
      <Card style={{ gap: 14 }}>
        {[...SEVERITIES].reverse().map((severity) => (
          <SelectField
            key={severity}
            {...form.field(severity)}
            label={`${severity} ${t(`domain:severity.${severity}`)}`}
            help={{ 5: t("times.alsoDanger"), 2: t("times.alsoUnrated") }[severity]}
            options={optionsFor(t, form.values[severity])}
            searchable={false}
          />
        ))}
      </Card>
      <Banner tone="blue" message={t("times.actions")} />
      {changed.length > 0 && (
        <Button
          variant="plain"
          label={t("times.reset")}
          onPress={() => changed.forEach((each) => form.set(each, DEFAULT_RESPONSE_HOURS[each]))}
        />
      )}
    </FormScreen>
  );
}

export default function ResponseTimesScreen({ navigation }) {
  const { t } = useTranslation("notifications");
  return (
    <WhenLoaded title={t("times.title")} query={useResponseTimes()}>
      {({ hours }) => <TimesForm hours={hours} onSaved={navigation.goBack} />}
    </WhenLoaded>
  );
}
