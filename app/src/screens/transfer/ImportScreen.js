import { ENCODINGS, IMPORT_FIELDS } from "@osr/domain/transfer";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errors";
import {
  Banner,
  Button,
  Card,
  ChoiceButtons,
  Row,
  RowGroup,
  Screen,
  Section,
} from "../../components";
import {
  ColumnMatcher,
  FileIntro,
  ImportOutcome,
  ImportProgress,
  useImport,
} from "../../features/transfer";

const SHOWN_BY_THEIR_FIELD = [...IMPORT_FIELDS, "dateOrder", "encoding"];

function Actions({ flow, navigation }) {
  const { t } = useTranslation("transfer");
  const { step, busy } = flow;
  const aside = (label, onPress) => (
    <Button grow variant="secondary" label={t(label)} disabled={busy} onPress={onPress} />
  );
  const main = (label, onPress, more) => (
    <Button grow label={t(label)} busy={busy} onPress={onPress} {...more} />
  );
  if (step === "file") return main("chooseFile", flow.pick, { icon: "folder-open" });
  const [first, second] = {
    columns: [
      aside("otherFile", flow.pick),
      main("preview", flow.preview, { disabled: !flow.choices.date }),
    ],
    preview: [
      aside("changeColumns", flow.back),
      main("import", flow.confirm, { disabled: !flow.result?.imported }),
    ],
    done: [
      aside("otherFile", flow.pick),
      main("seeAnalytics", () => navigation.navigate("Analytics", { ...flow.result.range })),
    ],
  }[step];
  return (
    <>
      {first}
      {second}
    </>
  );
}

function EncodingQuestion({ flow }) {
  const { t } = useTranslation("transfer");
  return (
    <Card tone="amber">
      <ChoiceButtons
        stacked
        label={t("encoding.label")}
        help={t("encoding.help")}
        value={flow.choices.encoding}
        onChange={(encoding) => flow.reread({ encoding })}
        options={ENCODINGS.slice(1).map((value) => ({ value, label: t(`encoding.${value}`) }))}
      />
    </Card>
  );
}

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation("transfer");
  const flow = useImport();
  const { step, file, result, error, storing } = flow;
  const problems = error?.fields ?? {};
  const failure = !SHOWN_BY_THEIR_FIELD.some((field) => problems[field]) && error;
  const scroller = useRef();
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step, storing, failure, problems.dateOrder, problems.encoding]);

  return (
    <Screen
      title={t("title")}
      onBack={step === "preview" && !storing ? flow.back : undefined}
      scrollRef={scroller}
      offlineMessage={t("offline")}
      footer={<Actions {...{ flow, navigation }} />}
    >
      {file && (
        <RowGroup>
          <Row icon="document-text" tone="green" label={file.name} hint={flow.table?.sheet} />
        </RowGroup>
      )}
      {failure ? <Banner tone="red" icon="alert-circle" message={errorText(failure)} /> : null}
      {problems.encoding && <EncodingQuestion flow={flow} />}
      {storing && <ImportProgress progress={flow.progress} />}
      {!file && <FileIntro />}
      {step === "columns" && (
        <Section title={t("matchColumns")}>
          <ColumnMatcher
            {...{ problems }}
            table={flow.table}
            choices={flow.choices}
            orderQuestion={flow.orderQuestion}
            onChoose={flow.choose}
            onSheet={(sheet) => flow.reread({ sheet })}
          />
        </Section>
      )}
      {step === "preview" && !storing && (
        <Section title={t(result.imported > 0 ? "checkFirst" : "nothingNew")}>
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
