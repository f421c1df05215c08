import { passwordChange, profileChange } from "@osr/domain/accounts";
import { LANGUAGES } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { FormSheet, OptionSheet, Text, TextField, toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { chooseLanguage } from "../../../locales/preference";
import { PasswordField } from "../../signIn";
import { useChangePassword, useChangeProfile } from "../hooks/useAccount";

export function ProfileSheet({ onClose }) {
  const { t } = useTranslation("account");
  const { user } = useMe();
  const change = useChangeProfile();
  const form = useForm({
    schema: profileChange,
    record: { displayName: user.displayName },
    onSubmit: (changes) => change.mutateAsync(changes).then(onClose),
  });
  return (
    <FormSheet title={t("profile.title")} form={form} onClose={onClose}>
      <TextField
        label={t("profile.name")}
        help={t("profile.nameHelp")}
        autoComplete="name"
        onSubmitEditing={form.submit}
        {...form.field("displayName")}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }) {
  const { t } = useTranslation("account");
  const { user, hasPassword } = useMe();
  const change = useChangePassword();
  const form = useForm({
    schema: passwordChange,
    initial: { currentPassword: "", password: "" },
    onSubmit: async (passwords) => {
      await change.mutateAsync(passwords);
      onClose();
      toast.success(t("password.saved"));
    },
  });
  return (
    <FormSheet title={t("password.label")} form={form} onClose={onClose}>
      {hasPassword && (
        <PasswordField
          label={t("password.current")}
          help={user.emailConfirmed && t("password.currentHelp")}
          {...form.field("currentPassword")}
        />
      )}
      <PasswordField
        isNew
        label={t("password.new")}
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      <Text variant="caption" color="muted">
        {t("password.effect")}
      </Text>
    </FormSheet>
  );
}

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation("account");
  return (
    <OptionSheet
      title={t("language.label")}
      options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
      value={i18n.language}
      onChange={chooseLanguage}
      onClose={onClose}
    />
  );
}
