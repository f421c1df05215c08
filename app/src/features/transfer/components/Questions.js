import { DATE_ORDERS, ORDER_FIELDS, WORD_FIELDS, WORST_LEVELS } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { Card, ChoiceButtons, Section } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { orderOf } from "../lib/answers";
import { WordMatcher } from "./WordMatcher";

function OrderQuestion({ column, flow, error }) {
  const { t } = useTranslation("transfer");
  const { written } = column.example;
  const value = orderOf(flow.choices, column);
  const options = DATE_ORDERS.map((order) => {
    const day = column.example[order];
    const hint = day
      ? t("dateOrder.means", { written, day: formatDay(day) })
      : t("dateOrder.impossible", { written });
    return { value: order, label: t(`dateOrder.${order}`), hint };
  });
  return (
    <Card tone={value ? undefined : "amber"}>
      <ChoiceButtons
        label={t("dateOrder.label", { column: column.column })}
        help={column.question ?? undefined}
        onChange={(order) => flow.choose(ORDER_FIELDS[column.field], order)}
        {...{ options, value, error }}
      />
    </Card>
  );
}

function WorstQuestion({ flow }) {
  const { t } = useTranslation("transfer");
  const { worstLevel } = flow.choices;
  return (
    <Card tone={worstLevel ? undefined : "amber"}>
      <ChoiceButtons
        stacked
        label={t("worst.label")}
        value={worstLevel}
        disabled={flow.busy}
        onChange={flow.chooseWorst}
        options={WORST_LEVELS.map((value) => ({
          value,
          label: t(`worst.${value}`),
          hint: t(`worst.${value}Hint`),
        }))}
      />
    </Card>
  );
}

/** How the file's dates and wordings will be read. All can be changed, and some must be chosen. */
export function Questions({ flow, problems }) {
  const { t } = useTranslation("transfer");
  const { dates, words, openEnded } = flow.review;
  return (
    <>
      {dates.length > 0 && (
        <Section title={t("dateOrder.title")}>
          {dates.map((column) => (
            <OrderQuestion
              key={column.field}
              {...{ column, flow }}
              error={problems[ORDER_FIELDS[column.field]]}
            />
          ))}
        </Section>
      )}
      {WORD_FIELDS.filter((field) => words[field]?.length > 0).map((field) => (
        <Section key={field} title={t(`field.${field}`)}>
          {field === "severity" && openEnded && <WorstQuestion flow={flow} />}
          <WordMatcher {...{ field, flow }} wordings={words[field]} />
        </Section>
      ))}
    </>
  );
}
