import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, CategoryTile, EmptyState, Row } from "../../../components";
import { QuestionList } from "../../forms";

/** A form as workers get it, to try out. */
export function FormPreview({ form: { title, description, category, questions } }) {
  const { t } = useTranslation("forms");
  const [values, setValues] = useState({});
  if (questions.length === 0) return <EmptyState icon="eye" title={t("editor.previewEmpty")} />;
  return (
    <Card>
      <Row flush left={<CategoryTile category={category} />} label={title} hint={description} />
      <QuestionList
        questions={questions}
        values={values}
        onChange={(id, value) => setValues((old) => ({ ...old, [id]: value }))}
      />
    </Card>
  );
}
