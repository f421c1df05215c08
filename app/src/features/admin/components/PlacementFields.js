import { ROLES } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { QueryState, SelectField, TextField } from "../../../components";
import { areaOptions, namedOption, useAreas, useSites } from "../../areas";
import { useShiftOptions } from "../../shifts";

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

/** The `role`, `areaIds`, `siteIds` and `shiftId` fields of a form. */
export function PlacementFields({ form }) {
  const { t } = useTranslation("admin");
  const areas = useAreas();
  const sites = (useSites().data ?? []).map(namedOption);
  const shifts = useShiftOptions();
  const { role, areaIds, siteIds } = form.values;
  const supervisesNothing = role === "supervisor" && areaIds.length + siteIds.length === 0;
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
      {sites.length > 0 && (role === "supervisor" || siteIds.length > 0) && (
        <SelectField
          multiple
          label={t("siteSetup:user.sites")}
          placeholder={t("siteSetup:user.noSites")}
          help={t("siteSetup:user.sitesHelp")}
          options={sites}
          {...form.field("siteIds")}
        />
      )}
      {shifts.length > 0 && (
        <SelectField
          label={t("siteSetup:user.shift")}
          options={[...shifts, { value: null, label: t("sites:noShift") }]}
          {...form.field("shiftId")}
        />
      )}
    </>
  );
}
