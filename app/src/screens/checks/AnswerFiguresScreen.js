import { kindOf } from "@osr/domain/question-kinds";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryState, Screen } from "../../components";
import { useFilter } from "../../features/analytics";
import { answerCharts, FiguresScreen, useAnswerFigures } from "../../features/checks";
import { useTemplates } from "../../features/forms";

const hasFigures = ({ sensitive, questions }) =>
  !sensitive && questions.some((question) => kindOf(question).passesBy === "values");

export default function AnswerFiguresScreen({ route }) {
  const { t } = useTranslation("checks");
  const [shared, onFilter] = useFilter();
  const templates = useTemplates();
  const forms = templates.data?.filter(hasFigures) ?? [];
  const filter = { ...shared, templateId: route.params?.templateId ?? forms[0]?.id };
  const query = useAnswerFigures(filter);
  const title = t("answers.title");
  if (filter.templateId) {
    return <FiguresScreen chartsOf={answerCharts} {...{ title, query, filter, onFilter, forms }} />;
  }
  return (
    <Screen title={title}>
      <QueryState query={templates}>
        {() => <EmptyState icon="list" title={t("answers.noForms")} />}
      </QueryState>
    </Screen>
  );
}
