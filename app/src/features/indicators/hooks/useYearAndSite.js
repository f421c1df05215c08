import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { useSites } from "../../areas";

/** The year and site in the address, as a `filter`, and the name of that place. */
export function useYearAndSite() {
  const { t } = useTranslation("indicators");
  const thisYear = todayIn(useMe().org.timezone).slice(0, 4);
  const { year = thisYear, siteId } = useRoute().params ?? {};
  const sites = useSites().data ?? [];
  const place = siteId ? sites.find(({ id }) => id === siteId)?.name : t("allSites");
  return { filter: { year, siteId }, thisYear, sites, place };
}
