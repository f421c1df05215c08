import { OPEN_STATUSES } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { Banner, Button, Inline } from "../../../components";

/** Offers a second look at a rejected report, or says why this report is one. */
export function SecondLookBanner({ report, steps }) {
  const { t } = useTranslation("triage");
  if (report.secondLook) {
    const words = { title: t("second_look.why"), message: report.events[0].note };
    return <Banner tone="purple" icon="eye" {...words} />;
  }
  if (report.secondLookDaysLeft === null) return null;
  return (
    <Banner
      tone="purple"
      icon="eye"
      title={t("second_look.offer")}
      message={t("second_look.daysLeft", { count: report.secondLookDaysLeft })}
      action={{ label: t("step.second_look"), onPress: () => steps.take("second_look") }}
    />
  );
}

/** Where management's wish to pass a report to the supervisor stands, and the author's answers. */
export function PassOnBanner({ report, steps }) {
  const { t } = useTranslation("triage");
  const { passOn, status, mine, areaName: area } = report;
  if (!["asked", "declined"].includes(passOn) || !OPEN_STATUSES.includes(status)) return null;
  const answers = ["keep_with_management", "pass_on"].filter((name) => report.steps.includes(name));
  const said = mine ? `${passOn}You` : passOn;
  return (
    <Banner
      tone="purple"
      icon="lock-closed"
      title={t(`passOn.${said}`, { area })}
      message={t(`passOn.${said}Hint`)}
    >
      {answers.length > 0 && (
        <Inline wrap align="stretch">
          {answers.map((name) => (
            <Button
              key={name}
              grow
              variant="secondary"
              label={t(`step.${name}`)}
              busy={steps.isBusy(name)}
              onPress={() => steps.take(name)}
            />
          ))}
        </Inline>
      )}
    </Banner>
  );
}
