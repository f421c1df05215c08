import { IMPORT_LIMITS, OPEN_WORK_FIELDS, REPORT_FIELDS } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { Banner, Card, SelectField, SwitchRow } from "../../../components";
import { useSites } from "../../areas";
import { columnOptions } from "../lib/columnOptions";

const FIELD_GAP = { gap: 14 };

export function ColumnMatcher({ flow, problems }) {
  const { t } = useTranslation("transfer");
  const { table, choices } = flow;
  const hasSites = useSites().data?.length > 0;
  const columns = columnOptions(table);
  const none = { value: "", label: t("noColumn") };
  const selectFor = (field) => (
    <SelectField
      key={field}
      label={t(`field.${field}`)}
      required={field === "date"}
      options={field === "date" ? columns : [none, ...columns]}
      value={choices[field] ?? ""}
      onChange={(name) => flow.chooseColumn(field, name)}
      help={columns.find(({ value }) => value === choices[field])?.hint || t(`fieldHelp.${field}`)}
      error={problems[field]}
    />
  );
  const keep = choices.keep ?? [];
  const matched = REPORT_FIELDS.map((field) => choices[field]);
  const others = columns.filter(({ value }) => keep.includes(value) || !matched.includes(value));
  return (
    <>
      {table.notice && <Banner tone="amber" icon="calendar" message={table.notice} />}
      <Card style={FIELD_GAP}>
        {table.sheets.length > 1 && (
          <SelectField
            label={t("sheet")}
            help={t("sheetHelp")}
            value={table.sheet}
            options={table.sheets.map((name) => ({ value: name, label: name }))}
            onChange={(sheet) => flow.reread({ sheet })}
          />
        )}
        {REPORT_FIELDS.filter((field) => field !== "site" || hasSites).map(selectFor)}
      </Card>
      <Card style={FIELD_GAP}>
        <SwitchRow
          flush
          label={t("openRows.label")}
          hint={t("openRows.hint")}
          value={choices.openRows}
          onChange={(on) => flow.choose("openRows", on)}
        />
        {choices.openRows && OPEN_WORK_FIELDS.map(selectFor)}
      </Card>
      {others.length > 0 && (
        <Card>
          <SelectField
            multiple
            label={t("keep.label")}
            help={t("keep.help", IMPORT_LIMITS)}
            options={others}
            value={keep}
            valueLabel={t("noColumn")}
            onChange={(names) => flow.choose("keep", names)}
            error={problems.keep}
          />
        </Card>
      )}
    </>
  );
}
