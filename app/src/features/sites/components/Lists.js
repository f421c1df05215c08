import { newShift } from "@osr/domain/shifts";
import { newSite } from "@osr/domain/sites";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "../../../components";
import { areaOptions, useAreaNames, useAreas, useSites } from "../../areas";
import { useShifts } from "../../shifts";
import { NamedList } from "./NamedList";

function SiteFields({ form }) {
  const { t } = useTranslation("siteSetup");
  const areas = useAreas().data ?? [];
  return (
    <>
      <SelectField
        multiple
        label={t("admin:link.Areas.label")}
        help={t("sites.areasHelp")}
        options={areaOptions(areas, form.values.areaIds)}
        {...form.field("areaIds")}
      />
      <TextField
        label={t("admin:organisation.phone")}
        help={t("sites.emergencyHelp")}
        inputMode="tel"
        {...form.field("emergencyPhone")}
      />
      <TextField
        multiline
        label={t("admin:organisation.instruction")}
        help={t("sites.emergencyHelp")}
        {...form.field("emergencyInstruction")}
      />
    </>
  );
}

const SITES = {
  resource: "sites",
  look: { icon: "business", tone: "green" },
  schema: newSite,
  blank: { name: "", areaIds: [], emergencyPhone: "", emergencyInstruction: "" },
  Fields: SiteFields,
};

const SHIFTS = {
  resource: "shifts",
  look: { icon: "time", tone: "purple" },
  schema: newShift,
  blank: { name: "" },
};

export function SiteList() {
  const { t } = useTranslation("siteSetup");
  const areaNames = useAreaNames();
  const hintOf = ({ areaIds, emergencyPhone }) =>
    [areaNames(areaIds).join(", ") || t("sites.noAreas"), emergencyPhone]
      .filter(Boolean)
      .join("\n");
  return <NamedList kind={SITES} query={useSites()} hintOf={hintOf} />;
}

export function ShiftList() {
  return <NamedList kind={SHIFTS} query={useShifts()} />;
}
