import { useTranslation } from "react-i18next";
import { Button, FigureCard, Inline } from "../../components";
import { useFilter } from "../../features/analytics";
import { checkCharts, checkHeadlines, FiguresScreen, useCheckFigures } from "../../features/checks";
import { useChecklists } from "../../features/forms";

export default function CheckFiguresScreen({ route, navigation }) {
  const { t } = useTranslation("checks");
  const [shared, onFilter] = useFilter();
  const filter = { ...shared, templateId: route.params?.templateId };
  const query = useCheckFigures(filter);
  const forms = [{ title: t("allChecklists") }, ...useChecklists()];

  function onOpen(drill) {
    // While another filter loads, the old figures no longer match what would open.
    if (query.isPlaceholderData) return;
    const { from, to } = query.data;
    navigation.navigate("Checks", { ...filter, days: undefined, from, to, ...drill });
  }
  const above = (figures) => (
    <>
      <Inline wrap align="stretch">
        {checkHeadlines(figures).map(({ drill, ...figure }) => (
          <FigureCard key={figure.label} {...figure} onPress={() => onOpen(drill)} />
        ))}
      </Inline>
      <Button variant="secondary" icon="list" label={t("browse")} onPress={() => onOpen({})} />
    </>
  );
  return (
    <FiguresScreen
      title={t("title")}
      chartsOf={checkCharts}
      {...{ query, filter, onFilter, forms, above, onOpen }}
    />
  );
}
