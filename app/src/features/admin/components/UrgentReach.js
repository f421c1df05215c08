import { URGENT_REACHES } from "@osr/domain/notifications";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, Section, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useHasTeam } from "../hooks/useSetupSteps";
import { useUrgentReach } from "../hooks/useUrgentReach";

const LOOKS = {
  nobody: { icon: "notifications-off", tone: "red" },
  phones: { icon: "hourglass", tone: "amber" },
  managers: { icon: "mail", tone: "amber" },
};

/** Names the areas where an urgent report could go unnoticed. Shows nothing while there are none. */
export function UrgentReach() {
  const { t } = useTranslation("upkeep");
  const { sendsMail } = useMe();
  const areas = useUrgentReach();
  // Until somebody is invited, the first steps already say what to do about it.
  const hasTeam = useHasTeam();
  if (!hasTeam || areas.length === 0) return null;
  const namesOf = (level) =>
    areas.filter(({ reaches }) => reaches === level).map(({ name }) => name);
  return (
    <Section quiet title={t("reach.title")}>
      <RowGroup>
        {URGENT_REACHES.filter((level) => namesOf(level).length > 0).map((level) => (
          <Row
            key={level}
            {...LOOKS[level]}
            label={t(`reach.${level}`)}
            hint={namesOf(level).join(", ")}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {t(sendsMail ? "reach.needsAddress" : "reach.needsMail")}
      </Text>
    </Section>
  );
}
