import { meaningsOf, valuesOf } from "@osr/domain/answers";
import { day } from "@osr/domain/fields";
import { EVENT_TYPES, eventInput, INJURY_FIELDS } from "@osr/domain/incidents";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Card,
  ChoiceButtons,
  DateField,
  FormScreen,
  RowGroup,
  Section,
  SwitchRow,
  Text,
  TextField,
} from "../../../components";
import { dayIn } from "../../../helpers/dates";
import { typedNumber } from "../../../helpers/numbers";
import { useMe } from "../../../hooks/useMe";
import { useCaseForm } from "../hooks/useCase";

/** What the report's own answers already say of the event. */
function suggestedBy({ template, answers, hurt, submittedAt }, zone) {
  const meanings = meaningsOf(template.questions, valuesOf(answers));
  const otherwise = meanings.hurt ? "near_miss" : null;
  return {
    type: hurt ? "accident" : otherwise,
    occurredOn: day.safeParse(meanings.occurred_on?.value).data ?? dayIn(submittedAt, zone),
  };
}

const valuesFor = ({ type, occurredOn, lostDays, chargedDays, serious, fatal, injured }) => ({
  type,
  occurredOn,
  lostDays: String(lostDays || ""),
  chargedDays: String(chargedDays || ""),
  serious: Boolean(serious),
  fatal: Boolean(fatal),
  // Each is a field of its own, so that two people can fill in different ones at once.
  ...Object.fromEntries(INJURY_FIELDS.map((name) => [`injured.${name}`, injured?.[name] ?? ""])),
});

function toInput({ type, occurredOn, lostDays, chargedDays, serious, fatal, ...rest }) {
  if (type !== "accident") return { type, occurredOn };
  const days = { lostDays: typedNumber(lostDays) ?? 0, chargedDays: typedNumber(chargedDays) ?? 0 };
  const injured = Object.fromEntries(INJURY_FIELDS.map((name) => [name, rest[`injured.${name}`]]));
  return { type, occurredOn, ...days, serious, fatal, injured };
}

function AccidentFields({ form }) {
  const { t } = useTranslation("incidents");
  const words = (name) => ({ label: t(`field.${name}`), hint: t(`help.${name}`) });
  return (
    <>
      <Card style={{ gap: 14 }}>
        {["lostDays", "chargedDays"].map((name) => (
          <TextField
            key={name}
            inputMode="numeric"
            label={t(`field.${name}`)}
            help={t(`help.${name}`)}
            {...form.field(name)}
          />
        ))}
      </Card>
      <RowGroup>
        {["serious", "fatal"].map((name) => (
          <SwitchRow
            key={name}
            {...words(name)}
            value={form.values[name]}
            onChange={(value) => form.set(name, value)}
          />
        ))}
      </RowGroup>
      <Section title={t("injured")}>
        <Banner tone="purple" icon="lock-closed" message={t("healthData")} />
        <Card style={{ gap: 14 }}>
          {INJURY_FIELDS.map((name) => (
            <TextField
              key={name}
              autoComplete="off"
              label={t(`field.${name}`)}
              help={t(`help.${name}`)}
              {...form.field(`injured.${name}`)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function EventForm({ title, report, today }) {
  const { t } = useTranslation("incidents");
  const { org } = useMe();
  const { form } = useCaseForm(report, "incident", {
    schema: eventInput,
    valuesOf: (latest) => valuesFor(latest.incident ?? suggestedBy(latest, org.timezone)),
    toInput,
  });
  const accident = form.values.type === "accident";
  const types = EVENT_TYPES.map((value) => ({
    value,
    label: t(`events:kind.${value}`),
    hint: t(`help.${value}`),
  }));
  return (
    <FormScreen {...{ title, form }} submitLabel={t("common:save")}>
      <Text color="muted">{`#${report.number} · ${report.summary}`}</Text>
      <Card style={{ gap: 14 }}>
        <ChoiceButtons required label={t("field.type")} options={types} {...form.field("type")} />
        <DateField
          required
          label={t("field.occurredOn")}
          max={today}
          {...form.field("occurredOn")}
        />
      </Card>
      {accident && <AccidentFields form={form} />}
      {!accident && report.incident?.type === "accident" && (
        <Banner tone="amber" message={t("becomesNearMiss")} />
      )}
    </FormScreen>
  );
}
