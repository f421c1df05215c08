import { PASSWORD_LENGTH } from "@osr/domain/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, TextField } from "../../../components/basics";

export function PasswordField({ isNew, ...field }) {
  const { t } = useTranslation("account");
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      help={isNew && t("password.rule", PASSWORD_LENGTH)}
      right={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          color="muted"
          label={shown ? t("password.hide") : t("password.show")}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
