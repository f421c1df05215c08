import { LIMITS, SEVERITIES } from "@osr/domain/model";
import { lengthOf } from "@osr/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ChoiceButtons, DateField, SelectField, Text, TextField } from "../../../components";
import { addDays, todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { namedOption, useAreas } from "../../areas";

const MOST_BUTTONS = 4;
const EARLIER = "earlier";
const SHORT_LABEL = 14;
const ONE_LINE_MEANINGS = ["spot", "task", "own_topic"];

/** A second tap takes back the answer to an optional question. */
function Buttons({ onChange, ...field }) {
  const choose = (value) => onChange(!field.required && value === field.value ? null : value);
  return <ChoiceButtons {...field} onChange={choose} />;
}

function Select({ options, ...field }) {
  const { t } = useTranslation("reporting");
  const clearable = !field.required && field.value != null;
  const blank = clearable ? [{ value: null, label: t("form.leaveBlank") }] : [];
  return <SelectField {...field} options={[...options, ...blank]} />;
}

function YesNoField({ question, ...field }) {
  const { t } = useTranslation("domain");
  const options = [
    { value: true, label: t("yes") },
    { value: false, label: t("no") },
  ];
  return <Buttons {...field} options={options} />;
}

function ChoiceField({ question, ...field }) {
  const options = question.options.map((label, index) => ({
    value: label,
    label,
    hint: question.optionHints?.[index],
  }));
  if (options.length > MOST_BUTTONS) return <Select {...field} options={options} />;
  const stacked = options.some(({ label, hint }) => hint || label.length > SHORT_LABEL);
  return <Buttons {...field} options={options} stacked={stacked} />;
}

function SeverityField({ question, help, ...field }) {
  const { t } = useTranslation("reporting");
  const wordOf = (level) => t(`domain:severity.${level}`);
  const meaningOf = (level) => t(`domain:severityMeaning.${level}`);
  const options = SEVERITIES.map((level) => ({
    value: level,
    label: String(level),
    name: `${level} ${wordOf(level)}: ${meaningOf(level)}`,
  }));
  const meaning = field.value ? (
    <>
      <Text variant="label">{`${wordOf(field.value)}: `}</Text>
      {meaningOf(field.value)}
    </>
  ) : (
    t("form.severityScale", { lowest: wordOf(1), highest: wordOf(5) })
  );
  const lines = (
    <>
      {meaning}
      {help ? `\n${help}` : null}
    </>
  );
  return <Buttons {...field} options={options} help={lines} />;
}

function AnswerField({ question, help, ...field }) {
  const { t } = useTranslation("reporting");
  const max = LIMITS.answer;
  const long = field.value?.length > max * 0.9;
  return (
    <TextField
      {...field}
      multiline={!ONE_LINE_MEANINGS.includes(question.meaning)}
      help={long ? t("form.length", { length: lengthOf(field.value), max }) : help}
    />
  );
}

/** A browser's decimal keypad may have no minus sign, which a range near or below zero needs. */
const keypadFor = ({ passMin, passMax }) =>
  Platform.select({
    ios: { keyboardType: "numbers-and-punctuation" },
    android: { keyboardType: "numeric" },
    default: { inputMode: (passMin ?? passMax ?? 1) > 0 ? "decimal" : "text" },
  });

function NumberField({ question, label, help, ...field }) {
  const { t } = useTranslation("checking");
  const { unit, passMin: min, passMax: max } = question;
  const range = [min != null && "From", max != null && "To"].filter(Boolean).join("");
  const passing = range && t(`passes${range}`, { min, max });
  return (
    <TextField
      {...field}
      {...keypadFor(question)}
      label={unit ? `${label} (${unit})` : label}
      help={[help, passing].filter(Boolean).join(" ") || undefined}
    />
  );
}

/** Most events are reported within a day, so those two days take one tap. */
function EventDayField(field) {
  const { t } = useTranslation("events");
  const today = todayIn(useMe().org.timezone);
  const recent = { [today]: "today", [addDays(today, -1)]: "yesterday" };
  const [picking, setPicking] = useState(Boolean(field.value) && !recent[field.value]);
  if (picking) return <DateField {...field} max={today} />;
  const options = [...Object.entries(recent), [EARLIER, EARLIER]].map(([value, word]) => ({
    value,
    label: t(word),
  }));
  function choose(value) {
    setPicking(value === EARLIER);
    field.onChange(value === EARLIER ? null : value);
  }
  return <Buttons {...field} options={options} onChange={choose} />;
}

function DayField({ question, ...field }) {
  return question.meaning === "occurred_on" ? (
    <EventDayField {...field} />
  ) : (
    <DateField {...field} />
  );
}

function AreaField({ question, ...field }) {
  const { t } = useTranslation("reporting");
  const { areaIds } = useMe().user;
  const isOwn = ({ id }) => Number(areaIds.includes(id));
  const options = (useAreas().data ?? [])
    .filter(({ id, active }) => active || id === field.value)
    .sort((a, b) => isOwn(b) - isOwn(a))
    .map(namedOption);
  return <Select {...field} options={options} valueLabel={field.value && t("form.areaChosen")} />;
}

/** The field for each kind of question, and for each format of a text. */
export const QUESTION_FIELDS = {
  yes_no: YesNoField,
  choice: ChoiceField,
  text: AnswerField,
  number: NumberField,
  date: DayField,
  severity: SeverityField,
  area: AreaField,
};
