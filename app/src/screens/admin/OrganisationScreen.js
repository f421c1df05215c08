import { organisationChange } from "@osr/domain/accounts";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  FieldError,
  LeaveGuard,
  Screen,
  Section,
  Text,
  TextField,
  toast,
} from "../../components";
import { PlaceFields } from "../../components/admin/PlaceFields";
import { useMe } from "../../hooks/account/useMe";
import { useChangeOrganisation } from "../../hooks/admin/useOrganisation";
import { useForm } from "../../hooks/useForm";

export default function OrganisationScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { org } = useMe();
  const change = useChangeOrganisation();
  const form = useForm({
    schema: organisationChange,
    initial: org,
    onSubmit: async (changes) => {
      await change.mutateAsync(changes);
      toast.success(t("common:saved"));
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={t("organisation.title")}
      footer={
        <>
          <FieldError message={form.failure} />
          <Button grow label={t("common:save")} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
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
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}
