import { useTranslation } from "react-i18next";
import { QueryState, SelectField } from "../../../components";
import { usePlaces } from "../hooks/useOrganisation";

/** The `country` and `timezone` fields of a form. */
export function PlaceFields({ form }) {
  const { t, i18n } = useTranslation("admin");
  const places = usePlaces();
  return (
    <QueryState query={places}>
      {({ countryOptions, zoneOptions }) => (
        <>
          <SelectField
            label={t("organisation.country")}
            options={countryOptions(i18n.language)}
            {...form.field("country")}
          />
          <SelectField
            label={t("organisation.timezone")}
            help={t("organisation.timezoneHelp")}
            options={zoneOptions(form.values.country, form.values.timezone)}
            {...form.field("timezone")}
          />
        </>
      )}
    </QueryState>
  );
}
