import {
  BASIC_CAUSES,
  IMMEDIATE_CAUSES,
  INVESTIGATION_LISTS,
  investigationInput,
} from "@osr/domain/incidents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  DateField,
  FormScreen,
  IconButton,
  RowGroup,
  Section,
  SwitchRow,
  Text,
  TextField,
} from "../../../components";
import { printDocument } from "../../../helpers/print";
import { useMe } from "../../../hooks/useMe";
import { ActionSection } from "../../actions";
import { eventTitle } from "../../reports";
import { useCaseForm } from "../hooks/useCase";
import { investigationPaper } from "../lib/investigationPaper";

const eachList = (valueOf) =>
  Object.fromEntries(INVESTIGATION_LISTS.map((name) => [name, valueOf(name)]));

/** Each list is typed as one text, with an item on each line. */
const valuesOf = ({ incident: { investigation, investigatedOn } }) => ({
  ...eachList((name) => investigation?.[name].join("\n") ?? ""),
  account: investigation?.account ?? "",
  finishedOn: investigatedOn,
});

const toInput = (values) => ({
  ...values,
  ...eachList((name) => values[name].split("\n").filter((line) => line.trim())),
});

export function InvestigationForm({ title, report, today }) {
  const { t } = useTranslation("incidents");
  const { org } = useMe();
  const navigation = useNavigation();
  const { incident } = report;
  const { form, save } = useCaseForm(report, "investigation", {
    schema: investigationInput,
    valuesOf,
    toInput,
  });
  const finished = form.values.finishedOn !== null;
  // What is printed and signed must be what is on record, so changes are saved first.
  const print = () =>
    form.submitTo(async () =>
      printDocument(investigationPaper(t, org, form.dirty ? await save() : report)),
    );
  // A missing cause is flagged on the first field of its pair, and either field mends that.
  function setCause(name, text) {
    form.clearErrors();
    form.set(name, text);
  }
  const fields = (names, set = form.set) => (
    <Card style={{ gap: 14 }}>
      {names.map((name) => (
        <TextField
          key={name}
          multiline
          label={t(`field.${name}`)}
          help={t(`help.${name}`)}
          {...form.field(name)}
          onChange={(text) => set(name, text)}
        />
      ))}
    </Card>
  );
  return (
    <FormScreen
      {...{ title, form }}
      submitLabel={t("common:save")}
      right={<IconButton icon="print-outline" label={t("paper.print")} onPress={print} />}
    >
      <Text color="muted">{`#${report.number} · ${eventTitle(incident)}`}</Text>
      {fields(["team", "account", "witnesses"])}
      <Section title={t("immediateCauses")}>{fields(IMMEDIATE_CAUSES, setCause)}</Section>
      <Section title={t("basicCauses")}>{fields(BASIC_CAUSES, setCause)}</Section>
      <ActionSection report={report} />
      {report.steps.includes("add_action") && (
        <Button
          variant="secondary"
          icon="add"
          label={t("triage:step.add_action")}
          onPress={() => navigation.navigate("ActionEditor", { reportId: report.id })}
        />
      )}
      <RowGroup>
        <SwitchRow
          label={t("finished")}
          hint={t("help.finished")}
          value={finished}
          onChange={(on) => form.set("finishedOn", on ? (incident.investigatedOn ?? today) : null)}
        />
      </RowGroup>
      {finished && (
        <DateField
          label={t("field.finishedOn")}
          min={incident.occurredOn}
          max={today}
          {...form.field("finishedOn")}
        />
      )}
    </FormScreen>
  );
}
