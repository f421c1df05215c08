import { ROLES } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { QueryState, SelectField, TextField } from "../../../components";
import { areaOptions, useAreas } from "../../areas";

export function WorkerIdField(field) {
  const { t } = useTranslation("admin");
  return (
    <TextField
      label={t("account:workerId")}
      help={t("users.workerIdHelp")}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}

/** The `role` and `areaIds` fields of a form. */
export function PlacementFields({ form }) {
  const { t } = useTranslation("admin");
  const areas = useAreas();
  const { role, areaIds } = form.values;
  const supervisesNothing = role === "supervisor" && areaIds.length === 0;
  return (
    <>
      <SelectField
        label={t("users.role")}
        help={t(`roleHint.${role}`)}
        options={ROLES.map((value) => ({
          value,
          label: t(`domain:role.${value}`),
          hint: t(`roleHint.${value}`),
        }))}
        {...form.field("role")}
      />
      <QueryState query={areas}>
        {(list) => (
          <SelectField
            multiple
            label={t("link.Areas.label")}
            placeholder={t("users.noAreas")}
            help={supervisesNothing && t("users.supervisorNeedsArea")}
            options={areaOptions(list, areaIds)}
            {...form.field("areaIds")}
          />
        )}
      </QueryState>
    </>
  );
}
