import { newOrganisation } from "@osr/domain/accounts";
import { getCalendars, getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { Button, FieldError, QueryState, Text, TextField } from "../../components";
import { SignOutButton } from "../../features/account";
import { WelcomeFrame } from "../../features/signIn";
import { PlaceFields, useCreateOrganisation, usePlaces } from "../../features/organisation";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useMe";

function fromDevice({ likelyCountry }) {
  const timezone = getCalendars()[0].timeZone ?? "UTC";
  return { country: likelyCountry(timezone, getLocales()[0].regionCode), timezone };
}

export default function CreateOrganisationScreen() {
  const { t } = useTranslation("admin");
  const { email } = useMe();
  return (
    <WelcomeFrame title={t("create.title")} subtitle={t("create.subtitle")}>
      <QueryState query={usePlaces()}>{(places) => <Form places={places} />}</QueryState>
      <Text variant="caption" color="muted" center>
        {t("create.notInvited", { email })}
      </Text>
      <SignOutButton />
    </WelcomeFrame>
  );
}

function Form({ places }) {
  const { t } = useTranslation("admin");
  const create = useCreateOrganisation();
  const form = useForm({
    schema: newOrganisation,
    initial: { name: "", firstArea: "", ...fromDevice(places), displayName: "" },
    toInput: (values) => ({ ...values, displayName: values.displayName.trim() || undefined }),
    onSubmit: create.mutateAsync,
  });
  return (
    <>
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
    </>
  );
}
