import { clockOf, insurerNotice } from "@osr/domain/incidents";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, DateField, FormScreen, Text, TextField } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { clockText, eventTitle } from "../../reports";
import { useCaseForm } from "../hooks/useCase";

export function NoticeForm({ title, report, today }) {
  const { t } = useTranslation("incidents");
  const { incident } = report;
  const inColombia = useMe().org.country === "CO";
  const { form, saveAndLeave } = useCaseForm(report, "insurer-notice", {
    schema: insurerNotice,
    valuesOf: ({ incident: { notifiedOn, filingNumber } }) => ({
      notifiedOn: notifiedOn ?? today,
      filingNumber: filingNumber ?? "",
    }),
  });
  const takeBack = () => form.submitTo(() => saveAndLeave({ notifiedOn: null, filingNumber: "" }));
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
