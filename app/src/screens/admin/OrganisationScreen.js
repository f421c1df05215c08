import { organisationChange } from "@osr/domain/accounts";
import { useTranslation } from "react-i18next";
import { Card, FormScreen, Section, Text, TextField, toast } from "../../components";
import { PlaceFields, useChangeOrganisation } from "../../features/organisation";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useMe";

export default function OrganisationScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { org } = useMe();
  const change = useChangeOrganisation();
  const form = useForm({
    schema: organisationChange,
    record: org,
    onSubmit: async (changes) => {
      await change.mutateAsync(changes);
      toast.success(t("common:saved"));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t("organisation.title")} form={form} submitLabel={t("common:save")}>
      <Card style={{ gap: 14 }}>
        <TextField required label={t("organisation.name")} {...form.field("name")} />
        <PlaceFields form={form} />
      </Card>
      <Section title={t("organisation.emergency")}>
        <Card style={{ gap: 14 }}>
          <Text variant="caption" color="muted">
            {t("organisation.emergencyHelp")}
          </Text>
          <TextField
            multiline
            label={t("organisation.instruction")}
            help={t("organisation.instructionExample")}
            {...form.field("emergencyInstruction")}
          />
          <TextField
            label={t("organisation.phone")}
            inputMode="tel"
            {...form.field("emergencyPhone")}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
