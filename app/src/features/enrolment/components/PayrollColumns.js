import { PAYROLL_FIELDS } from "@osr/domain/enrolment";
import { useTranslation } from "react-i18next";
import { Card, SelectField } from "../../../components";
import { useSites } from "../../areas";
import { columnOptions } from "../../transfer";

export function PayrollColumns({ flow, problems }) {
  const { t } = useTranslation("enrolment");
  const { table, choices } = flow;
  const hasSites = useSites().data?.length > 0;
  const columns = columnOptions(table);
  const samplesOf = (field) => columns.find(({ value }) => value === choices[field])?.hint;
  return (
    <Card style={{ gap: 14 }}>
      {table.sheets.length > 1 && (
        <SelectField
          label={t("transfer:sheet")}
          value={table.sheet}
          options={table.sheets.map((name) => ({ value: name, label: name }))}
          onChange={(sheet) => flow.reread({ sheet })}
        />
      )}
      {PAYROLL_FIELDS.filter((field) => field !== "site" || hasSites).map((field) => (
        <SelectField
          key={field}
          label={t(`payroll.field.${field}`)}
          options={[{ value: "", label: t("transfer:noColumn") }, ...columns]}
          value={choices[field] ?? ""}
          onChange={(name) => flow.choose(field, name)}
          help={samplesOf(field) || t(`payroll.fieldHelp.${field}`)}
          error={problems[field]}
        />
      ))}
    </Card>
  );
}
