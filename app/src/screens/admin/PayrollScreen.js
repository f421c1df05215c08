import { PAYROLL_FIELDS } from "@osr/domain/enrolment";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, RowGroup, Screen, Section } from "../../components";
import { PayrollColumns, PayrollOutcome, usePayroll } from "../../features/enrolment";
import { FileProblems } from "../../features/transfer";

const SHOWN_BY_THEIR_FIELD = [...PAYROLL_FIELDS, "encoding"];
const INTRO = { file: "document-text", slips: "qr-code", again: "repeat" };

function Actions({ flow, navigation }) {
  const { t } = useTranslation("transfer");
  const [aside, main] = {
    file: [null, ["chooseFile", flow.pick]],
    columns: [
      ["otherFile", flow.pick],
      ["preview", flow.preview],
    ],
    preview: [
      ["changeColumns", flow.back],
      ["import", flow.confirm],
    ],
    done: [
      ["otherFile", flow.pick],
      ["enrolment:payroll.printSlips", () => navigation.navigate("Slips")],
    ],
  }[flow.step];
  const button = ([label, onPress], more) => (
    <Button grow label={t(label)} onPress={onPress} {...more} />
  );
  return (
    <>
      {aside && button(aside, { variant: "secondary", disabled: flow.busy })}
      {button(main, { busy: flow.busy })}
    </>
  );
}

export default function PayrollScreen({ navigation }) {
  const { t } = useTranslation("enrolment");
  const flow = usePayroll();
  const { step, file, result, error } = flow;
  const problems = error?.fields ?? {};
  const failure = !SHOWN_BY_THEIR_FIELD.some((field) => problems[field]) && error;
  const scroller = useRef();
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step, error]);

  return (
    <Screen
      title={t("admin:link.Payroll.label")}
      onBack={step === "preview" ? flow.back : undefined}
      scrollRef={scroller}
      offlineMessage={t("transfer:offline")}
      footer={<Actions {...{ flow, navigation }} />}
    >
      <RowGroup>
        {file ? (
          <Row icon="document-text" tone="green" label={file.name} hint={flow.table?.sheet} />
        ) : (
          Object.entries(INTRO).map(([name, icon]) => (
            <Row
              key={name}
              icon={icon}
              label={t(`payroll.intro.${name}`)}
              hint={t(`payroll.intro.${name}Hint`)}
            />
          ))
        )}
      </RowGroup>
      <FileProblems {...{ flow, failure, problems }} />
      {step === "columns" && (
        <Section title={t("transfer:matchColumns")}>
          <PayrollColumns {...{ flow, problems }} />
        </Section>
      )}
      {step === "preview" && (
        <Section title={t("transfer:checkFirst")}>
          <PayrollOutcome result={result} />
        </Section>
      )}
      {step === "done" && (
        <>
          <Banner tone="green" icon="checkmark-circle" title={t("payroll.done")} />
          <PayrollOutcome done result={result} />
        </>
      )}
    </Screen>
  );
}
