import { DEFAULT_RANGE_DAYS } from "@osr/domain/analytics";
import { NO_AREA } from "@osr/domain/reports";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAreaNames, useSiteNames } from "../../areas";

/** The overview's filter and a way to change it. It lives in the address, so a reload or a link keeps it. */
export function useFilter() {
  const navigation = useNavigation();
  const {
    days = String(DEFAULT_RANGE_DAYS),
    from,
    to,
    siteId,
    areaId,
    category,
  } = useRoute().params ?? {};
  const range = from && to ? { from, to } : { days };
  return [{ ...range, siteId, areaId, category }, navigation.setParams];
}

/** What a filter's site, area and category are called; undefined where it has none. */
export function useFilterNames({ siteId, areaId, category }) {
  const { t } = useTranslation("domain");
  const [name] = useAreaNames()([areaId]);
  const [site] = useSiteNames()([siteId]);
  return {
    site,
    area: areaId === NO_AREA ? t("noArea") : name,
    category: category && t(`category.${category}`),
  };
}
