import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/basics";

export function CodeField(field) {
  const { t } = useTranslation("account");
  return (
    <TextField
      label={t("signIn.code")}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
    />
  );
}
