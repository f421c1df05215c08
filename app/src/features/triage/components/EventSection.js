import { clockOf, CLOCKS, isAboutEvent } from "@osr/domain/incidents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner, Row, RowGroup, Section } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { clockText, eventDaysText, eventTitle } from "../../reports";

const STEPS = {
  insurers: { icon: "business", screen: "InsurerNotice" },
  investigation: { icon: "search", screen: "Investigation" },
};
const TONES = { running: "amber", overdue: "red", done: "green", done_late: "green" };

/** A report's event and its two clocks. Health details are only on the screens that it opens. */
export function EventSection({ report }) {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const today = todayIn(useMe().org.timezone);
  const { incident, id: reportId } = report;
  const rejected = report.status === "rejected";
  const opening = (screen) =>
    report.handled ? () => navigation.navigate(screen, { reportId }) : undefined;

  if (!incident) {
    const onPress = !rejected && isAboutEvent(report) && opening("EventRecord");
    if (!onPress) return null;
    const tone = report.hurt ? "red" : "amber";
    return (
      <Banner icon="medkit" title={t("record")} message={t("recordHint")} {...{ tone, onPress }} />
    );
  }

  const accident = incident.type === "accident";
  const timed = rejected ? { ...incident, notifyBy: null, investigateBy: null } : incident;
  const names = Object.keys(CLOCKS).filter((name) => accident || name !== "insurers");
  return (
    <Section title={t("title")}>
      {rejected && <Banner tone="grey" message={t("uncounted")} />}
      <RowGroup>
        <Row
          icon={accident ? "medkit" : "alert-circle"}
          tone={accident ? "red" : "amber"}
          label={eventTitle(incident)}
          hint={eventDaysText(incident)}
          onPress={opening("EventRecord")}
        />
        {names.map((name) => {
          const clock = clockOf(timed, name, today);
          const filing = name === "insurers" && incident.filingNumber;
          return (
            <Row
              key={name}
              icon={clock?.doneOn ? "checkmark-circle" : STEPS[name].icon}
              tone={TONES[clock?.state] ?? "grey"}
              label={t(`clock.${name}`)}
              hint={[clockText(clock, today), filing && t("filing", { filing })]
                .filter(Boolean)
                .join("\n")}
              onPress={opening(STEPS[name].screen)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
