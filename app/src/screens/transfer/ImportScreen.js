import { IMPORT_FIELDS, ORDER_FIELDS } from "@osr/domain/transfer";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, RowGroup, Screen, Section } from "../../components";
import {
  ColumnMatcher,
  FileProblems,
  FileIntro,
  ImportOutcome,
  ImportProgress,
  isAnswered,
  PastImports,
  Questions,
  useImport,
} from "../../features/transfer";

const SHOWN_BY_THEIR_FIELD = {
  file: ["encoding"],
  columns: [...IMPORT_FIELDS, "keep", "encoding"],
  review: Object.values(ORDER_FIELDS),
};

const changesIn = (result) => result.imported + result.updated;

function Actions({ flow, navigation }) {
  const { t } = useTranslation("transfer");
  const { step, busy, choices, result } = flow;
  const aside = (label, onPress) => (
    <Button grow variant="secondary" label={t(label)} disabled={busy} onPress={onPress} />
  );
  const main = (label, onPress, more) => (
    <Button grow label={t(label)} busy={busy} onPress={onPress} {...more} />
  );
  if (step === "file") return main("chooseFile", flow.pick, { icon: "folder-open" });
  const [first, second] = {
    columns: () => [
      aside("otherFile", flow.pick),
      main("next", flow.examine, { disabled: !choices.date }),
    ],
    review: () => [
      aside("changeColumns", flow.back),
      main("preview", flow.preview, { disabled: !isAnswered(choices, flow.review) }),
    ],
    preview: () => [
      aside("change", flow.back),
      main("import", flow.confirm, { disabled: changesIn(result) === 0 }),
    ],
    done: () => [
      aside("past.title", flow.back),
      main("seeAnalytics", () => navigation.navigate("Analytics", { ...result.range })),
    ],
  }[step]();
  return (
    <>
      {first}
      {second}
    </>
  );
}

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation("transfer");
  const flow = useImport();
  const { step, file, result, error, storing } = flow;
  const problems = error?.fields ?? {};
  const failure = !SHOWN_BY_THEIR_FIELD[step]?.some((field) => problems[field]) && error;
  const scroller = useRef();
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step, storing, error]);

  return (
    <Screen
      title={t("title")}
      onBack={["review", "preview"].includes(step) && !flow.busy ? flow.back : undefined}
      scrollRef={scroller}
      offlineMessage={t("offline")}
      footer={<Actions {...{ flow, navigation }} />}
    >
      {file && (
        <RowGroup>
          <Row icon="document-text" tone="green" label={file.name} hint={flow.table?.sheet} />
        </RowGroup>
      )}
      <FileProblems {...{ flow, failure, problems }} />
      {storing && <ImportProgress progress={flow.progress} />}
      {!file && <FileIntro />}
      {!file && <PastImports />}
      {step === "columns" && (
        <Section title={t("matchColumns")}>
          <ColumnMatcher {...{ flow, problems }} />
        </Section>
      )}
      {step === "review" && <Questions {...{ flow, problems }} />}
      {step === "preview" && !storing && (
        <Section title={t(changesIn(result) > 0 ? "checkFirst" : "nothingNew")}>
          {result.imported > 0 && !flow.choices.text && (
            <Banner tone="amber" icon="warning" title={t("noText")} message={t("noTextHint")} />
          )}
          <ImportOutcome result={result} />
        </Section>
      )}
      {step === "done" && (
        <>
          <Banner
            tone="green"
            icon="checkmark-circle"
            title={t("done")}
            message={result.skipped.length > 0 ? t("doneMend") : undefined}
          />
          <ImportOutcome done result={result} />
        </>
      )}
    </Screen>
  );
}
