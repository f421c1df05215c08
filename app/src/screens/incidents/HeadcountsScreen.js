import { headcountsByMonth } from "@osr/domain/indicators";
import { useTranslation } from "react-i18next";
import { Text, WhenLoaded } from "../../components";
import {
  NumbersForm,
  useHeadcounts,
  useSaveHeadcount,
  useYearAndSite,
} from "../../features/indicators";
import { formatDay } from "../../helpers/dates";

const monthsOf = (year) =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`);

export default function HeadcountsScreen() {
  const { t } = useTranslation("indicators");
  const { filter, sites, place } = useYearAndSite();
  const { year, siteId } = filter;
  const saving = useSaveHeadcount();
  const title = t("headcounts.title");
  const numbersIn = (items) =>
    Object.fromEntries(
      monthsOf(year).map((month) => [month, items.find((item) => item.month === month)?.workers]),
    );
  async function save(changes) {
    for (const [month, workers] of Object.entries(changes))
      await saving.mutateAsync({ month, workers, siteId });
  }
  return (
    <WhenLoaded title={title} query={useHeadcounts(filter)}>
      {({ items }) => (
        <NumbersForm
          title={title}
          schema={headcountsByMonth}
          numbers={numbersIn(items)}
          wordsOf={(month) => ({ label: formatDay(`${month}-01`, "MMMM YYYY") })}
          onSave={save}
        >
          <Text variant="heading">{place}</Text>
          <Text color="muted">{t("headcounts.intro")}</Text>
          {!siteId && sites.length > 0 && <Text color="muted">{t("headcounts.sumOfSites")}</Text>}
        </NumbersForm>
      )}
    </WhenLoaded>
  );
}
