import { addressChange, addressCodeRequest } from "@osr/domain/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, FormSheet, Text, TextField, toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { CodeField, PasswordField } from "../../signIn";
import { useAddressCode, useChangeAddress } from "../hooks/useAccount";

/** Takes a new address, and then the code that was sent to it. */
export function AddressSheet({ onClose }) {
  const { t } = useTranslation("account");
  const { user, hasPassword, sendsMail } = useMe();
  const [sentTo, setSentTo] = useState(null);
  const request = useAddressCode();
  const change = useChangeAddress();

  async function askForCode(input) {
    await request.mutateAsync(input);
    setSentTo(input.email);
  }

  async function confirm(input) {
    await change.mutateAsync(input);
    onClose();
    toast.success(t("address.saved", input));
  }

  const form = useForm({
    schema: sentTo ? addressChange : addressCodeRequest,
    initial: { email: (!user.emailConfirmed && user.email) || "", currentPassword: "", code: "" },
    onSubmit: sentTo ? confirm : askForCode,
  });
  const input = (name) => ({ ...form.field(name), onSubmitEditing: form.submit });

  return (
    <FormSheet
      title={t("address.title")}
      form={form}
      dirty={form.dirty || Boolean(sentTo)}
      submitLabel={sentTo ? t("address.confirm") : t("signIn.submit.email")}
      onClose={onClose}
    >
      {sentTo ? (
        <>
          <Text>{t(sendsMail ? "address.sent" : "address.inTerminal", { email: sentTo })}</Text>
          <CodeField autoFocus {...input("code")} />
          <Button variant="plain" label={t("address.again")} onPress={() => setSentTo(null)} />
        </>
      ) : (
        <>
          <TextField
            label={t(user.emailConfirmed ? "address.new" : "email")}
            help={t("address.help")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...input("email")}
          />
          {hasPassword && (
            <PasswordField label={t("password.current")} {...input("currentPassword")} />
          )}
        </>
      )}
    </FormSheet>
  );
}
