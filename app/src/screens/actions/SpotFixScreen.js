import { spotFix, titleFrom } from "@osr/domain/actions";
import { useTranslation } from "react-i18next";
import { Card, FormScreen, Text, TextField, toast, WhenLoaded } from "../../components";
import { ControlField, ReportContext, useAddSpotFix } from "../../features/actions";
import { useReport } from "../../features/reports";
import { useForm } from "../../hooks/useForm";

function SpotFix({ report, onSaved }) {
  const { t } = useTranslation("actions");
  const add = useAddSpotFix(report.id);
  const form = useForm({
    schema: spotFix,
    initial: { title: "", controlLevel: null, doneNote: "" },
    async onSubmit(body) {
      await add(body);
      toast.success(t("spot.saved"));
      onSaved();
    },
  });
  const others = report.actions.filter((action) => action.round === report.round);
  const last = others.every((action) => action.status !== "open");
  function takeWords(said) {
    form.set("title", titleFrom(said));
    if (titleFrom(said) !== said) form.set("doneNote", said);
  }
  return (
    <FormScreen title={t("spot.title")} form={form} icon="checkmark" submitLabel={t("spot.save")}>
      <ReportContext report={report} meaning="done_on_spot" onUse={takeWords} />
      <Card style={{ gap: 14 }}>
        <TextField required autoFocus label={t("spot.what")} {...form.field("title")} />
        <ControlField others={others} {...form.field("controlLevel")} />
        <TextField multiline label={t("spot.note")} {...form.field("doneNote")} />
      </Card>
      <Text variant="caption" color="muted" center>
        {t(last ? "spot.resolves" : "spot.othersOpen")}
      </Text>
    </FormScreen>
  );
}

export default function SpotFixScreen({ route, navigation }) {
  const { t } = useTranslation("actions");
  return (
    <WhenLoaded title={t("spot.title")} query={useReport(route.params.reportId)}>
      {(report) => <SpotFix report={report} onSaved={navigation.goBack} />}
    </WhenLoaded>
  );
}
