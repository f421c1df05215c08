import { useTranslation } from "react-i18next";
import { Card, SwitchRow, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";

/** Managers stand in wherever no supervisor would get the report. */
function recipientsOf(area) {
  if (!area) return "management";
  if (!area.name) return "unknownArea";
  return area.supervised === false ? "unsupervised" : "supervisor";
}

/** Who is sending, who gets the report, and whether they see the name. `place` is from usePlace. */
export function Readers({ place, confidential, onConfidential }) {
  const { t } = useTranslation("reporting");
  const { user } = useMe();
  const sentences = [
    t(`readers.${recipientsOf(place.area)}`, { area: place.area?.name }),
    place.homeAreaLeftOut && t("readers.areaLeftOut"),
    t(confidential ? "form.nameHidden" : "readers.nameShown"),
    confidential && !user.emailConfirmed && t("account:resets.warning"),
  ];
  return (
    <Card style={{ gap: 0, paddingTop: 4 }}>
      <SwitchRow
        flush
        icon={confidential ? "eye-off" : "person"}
        tone="grey"
        label={t("form.hideName")}
        hint={t("signedInAs", { name: user.displayName })}
        value={confidential}
        onChange={onConfidential}
      />
      <Text variant="caption" color="muted" aria-live="polite">
        {sentences.filter(Boolean).join(" ")}
      </Text>
    </Card>
  );
}
