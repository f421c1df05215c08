import { can } from "@osr/domain/access";
import { useTranslation } from "react-i18next";
import { Card, Stack, SwitchRow, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { isForManagement } from "../../queue";
import { OnBehalf } from "./OnBehalf";

/** Managers stand in wherever no supervisor would get the report. */
function recipientsOf(content, area) {
  if (content.template.managementOnly) return "managementForm";
  if (isForManagement(content)) return "managementOnly";
  if (!area) return "management";
  if (!area.name) return "unknownArea";
  return area.supervised === false ? "unsupervised" : "supervisor";
}

function namingOf(user, { confidential, onBehalfOf }) {
  if (user.guest) return "guests:form.nameOptional";
  if (onBehalfOf) return confidential ? "guests:behalf.hidden" : "guests:behalf.named";
  return confidential ? "form.nameHidden" : "readers.nameShown";
}

const joined = (sentences) => sentences.filter(Boolean).join(" ");

/** Who is sending, who gets the report, and whether they see the name. `place` is from usePlace. */
export function Readers({ place, draft }) {
  const { t } = useTranslation("reporting");
  const { user, org } = useMe();
  const { content } = draft;
  const { confidential, template, onBehalfOf } = content;
  const recipients = t(`readers.${recipientsOf(content, place.area)}`, { area: place.area?.name });
  const naming = t(namingOf(user, content));
  const leftOut = place.homeAreaLeftOut && t("readers.areaLeftOut");
  const committee = org.hasCommittee && !isForManagement(content) && t("readers.committee");
  const warning = !onBehalfOf && !user.emailConfirmed && t("account:resets.warning");
  // A hidden name needs more said, and what matters most then comes first.
  const paragraphs = confidential
    ? [[naming], [recipients, leftOut, committee], [warning]]
    : [[recipients, leftOut, naming, committee]];
  const entersForOthers = can(user, "triage") && !template.sensitive;
  return (
    <Card style={[{ gap: 0, paddingTop: 4 }, entersForOthers && { paddingBottom: 0 }]}>
      {!user.guest && (
        <SwitchRow
          flush
          icon={confidential ? "eye-off" : "person"}
          tone="grey"
          label={t(onBehalfOf ? "guests:behalf.hideName" : "form.hideName")}
          hint={t(onBehalfOf ? "guests:behalf.for" : "signedInAs", {
            name: (onBehalfOf ?? user).displayName,
          })}
          value={confidential}
          onChange={draft.setConfidential}
        />
      )}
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
      <Stack gap={8} aria-live="polite">
        {paragraphs
          .map(joined)
          .filter(Boolean)
          .map((text) => (
            <Text key={text} variant="caption" color="muted">
              {text}
            </Text>
          ))}
      </Stack>
      {entersForOthers && (
        <OnBehalf
          person={onBehalfOf}
          onChange={(person) => draft.setSender({ onBehalfOf: person })}
        />
      )}
    </Card>
  );
}
