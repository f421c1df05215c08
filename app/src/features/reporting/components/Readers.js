import { useTranslation } from "react-i18next";
import { Card, SwitchRow, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { isForManagement } from "../../queue";

/** Managers stand in wherever no supervisor would get the report. */
function recipientsOf(content, area) {
  if (content.template.managementOnly) return "managementForm";
  if (isForManagement(content)) return "managementOnly";
  if (!area) return "management";
  if (!area.name) return "unknownArea";
  return area.supervised === false ? "unsupervised" : "supervisor";
}

/** Who is sending, who gets the report, and whether they see the name. `place` is from usePlace. */
export function Readers({ place, draft }) {
  const { t } = useTranslation("reporting");
  const { user } = useMe();
  const { content } = draft;
  const { confidential, template } = content;
  const sentences = [
    t(`readers.${recipientsOf(content, place.area)}`, { area: place.area?.name }),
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
        onChange={draft.setConfidential}
      />
      {!template.managementOnly && (
        <SwitchRow
          flush
          icon={content.managementOnly ? "lock-closed" : "people"}
          tone={content.managementOnly ? "purple" : "grey"}
          label={t("form.managementOnly")}
          hint={t("form.managementOnlyHint")}
          value={content.managementOnly}
          onChange={draft.setManagementOnly}
        />
      )}
      <Text variant="caption" color="muted" aria-live="polite">
        {sentences.filter(Boolean).join(" ")}
      </Text>
    </Card>
  );
}
