import { ROLES } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { SelectField } from "..";
import { useAreas } from "../../hooks/admin/useAreas";

/** The `role` and `areaIds` fields of a form. */
export function PlacementFields({ form }) {
  const { t } = useTranslation("admin");
  const { data: areas = [] } = useAreas();
  const { role, areaIds } = form.values;
  const offered = areas.filter(({ id, active }) => active || areaIds.includes(id));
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
      <SelectField
        multiple
        label={t("link.Areas.label")}
        placeholder={t("users.noAreas")}
        help={supervisesNothing && t("users.supervisorNeedsArea")}
        options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field("areaIds")}
      />
    </>
  );
}
