import { clockOf, insurerNotice } from "@osr/domain/incidents";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, DateField, FormScreen, Text, TextField } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { clockText, eventTitle } from "../../reports";
import { useSavePart } from "../hooks/useCase";

export function NoticeForm({ title, report: { id, incident }, today }) {
  const { t } = useTranslation("incidents");
  const inColombia = useMe().org.country === "CO";
  const { onSubmit } = useSavePart(id, "insurer-notice");
  const form = useForm({
    schema: insurerNotice,
    record: { notifiedOn: incident.notifiedOn ?? today, filingNumber: incident.filingNumber ?? "" },
    onSubmit,
  });
  const takeBack = () => form.submitTo((changes) => onSubmit(changes, { notifiedOn: null }));
  const whom = incident.serious || incident.fatal ? "notice.colombiaSerious" : "notice.colombia";
  return (
    <FormScreen {...{ title, form }} submitLabel={t("notice.save")}>
      <Banner
        tone="blue"
        icon="time"
        title={eventTitle(incident)}
        message={clockText(clockOf(incident, "insurers", today), today)}
      />
      <Text color="muted">{`${inColombia ? `${t(whom)} ` : ""}${t("notice.intro")}`}</Text>
      <Card style={{ gap: 14 }}>
        <DateField
          required
          label={t("field.notifiedOn")}
          min={incident.occurredOn}
          max={today}
          {...form.field("notifiedOn")}
        />
        <TextField label={t("field.filingNumber")} {...form.field("filingNumber")} />
      </Card>
      {incident.notifiedOn && (
        <Button variant="plain" label={t("notice.takeBack")} onPress={takeBack} />
      )}
    </FormScreen>
  );
}
