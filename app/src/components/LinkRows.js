import { can } from "@osr/domain/access";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMe } from "../hooks/useMe";
import { Row, RowGroup, Section } from ".";

const LINKS = {
  AdminSetup: { icon: "business", tone: "brand", needs: "manageOrganisation" },
  Users: { icon: "people", tone: "blue", needs: "manageOrganisation" },
  Payroll: { icon: "id-card", tone: "purple", needs: "manageOrganisation" },
  Areas: { icon: "location", tone: "green", needs: "manageOrganisation" },
  Sites: { icon: "map", tone: "teal", needs: "manageOrganisation" },
  Templates: { icon: "document-text", tone: "brand", needs: "manageForms" },
  NoticeEditor: { icon: "shield-checkmark", tone: "purple", needs: "manageOrganisation" },
  Letterhead: { icon: "print", tone: "blue", needs: "manageOrganisation" },
  Posters: { icon: "qr-code", tone: "teal", needs: "manageForms" },
  Schedules: { icon: "alarm", tone: "amber", needs: "manageSchedules" },
  ResponseTimes: { icon: "timer", tone: "red", needs: "setResponseTimes" },
  Import: { icon: "cloud-upload", tone: "grey", needs: "importReports" },
  Actions: { icon: "construct", tone: "purple", needs: "triage", params: { view: "all" } },
  Covers: { icon: "calendar", tone: "teal", needs: "triage" },
  Training: { icon: "school", tone: "blue", needs: "triage" },
};

export function LinkRow({ name }) {
  const { t } = useTranslation("admin");
  const navigation = useNavigation();
  const { icon, tone, params } = LINKS[name];
  return (
    <Row
      icon={icon}
      tone={tone}
      label={t(`link.${name}.label`)}
      hint={t(`link.${name}.hint`)}
      onPress={() => navigation.navigate(name, params)}
    />
  );
}

/** A group of rows that lead to those of `screens` that the user's role may open. */
export function LinkRows({ title, screens }) {
  const { user } = useMe();
  const allowed = screens.filter((name) => can(user, LINKS[name].needs));
  if (allowed.length === 0) return null;
  return (
    <Section quiet title={title}>
      <RowGroup>
        {allowed.map((name) => (
          <LinkRow key={name} name={name} />
        ))}
      </RowGroup>
    </Section>
  );
}
