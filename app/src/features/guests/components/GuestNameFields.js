import { GUEST_NAME_LENGTH } from "@osr/domain/reports";
import { useTranslation } from "react-i18next";
import { Card, TextField } from "../../../components";

const FIELDS = { guestName: "name", guestCompany: "organization" };

/** What a guest may add to one report's `content`. */
export function GuestNameFields({ content, onChange }) {
  const { t } = useTranslation("guests");
  return (
    <Card>
      {Object.entries(FIELDS).map(([name, autoComplete]) => (
        <TextField
          key={name}
          label={t(`form.${name}`)}
          autoComplete={autoComplete}
          maxLength={GUEST_NAME_LENGTH}
          value={content[name]}
          onChange={(typed) => onChange({ [name]: typed })}
        />
      ))}
    </Card>
  );
}
