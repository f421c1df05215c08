import { newOrganisation } from "@osr/domain/accounts";
import { getCalendars, getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { Button, FieldError, Text, TextField } from "../../components";
import { SignOutButton } from "../../components/account/SignOutButton";
import { WelcomeFrame } from "../../components/account/WelcomeFrame";
import { PlaceFields } from "../../components/admin/PlaceFields";
import { useMe } from "../../hooks/account/useMe";
import { useCreateOrganisation } from "../../hooks/admin/useOrganisation";
import { useForm } from "../../hooks/useForm";

const fromDevice = () => ({
  // A region can also be a number, such as 419 for Latin America.
  country: getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? "",
  timezone: getCalendars()[0].timeZone ?? "UTC",
});

export default function CreateOrganisationScreen() {
  const { t } = useTranslation("admin");
  const { email } = useMe();
  const create = useCreateOrganisation();
  const form = useForm({
    schema: newOrganisation,
    initial: { name: "", firstArea: "", ...fromDevice(), displayName: "" },
    toInput: (values) => ({ ...values, displayName: values.displayName.trim() || undefined }),
    onSubmit: create.mutateAsync,
  });
  return (
    <WelcomeFrame title={t("create.title")} subtitle={t("create.subtitle")}>
      <TextField required label={t("organisation.name")} {...form.field("name")} />
      <TextField
        required
        label={t("create.firstArea")}
        help={t("create.firstAreaHelp")}
        {...form.field("firstArea")}
      />
      <PlaceFields form={form} />
      <TextField
        label={t("account:profile.name")}
        autoComplete="name"
        {...form.field("displayName")}
      />
      <FieldError message={form.failure} />
      <Button label={t("create.submit")} busy={form.busy} onPress={form.submit} />
      <Text variant="caption" color="muted" center>
        {t("create.notInvited", { email })}
      </Text>
      <SignOutButton />
    </WelcomeFrame>
  );
}
