import { can } from "@osr/domain/access";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, CategoryTile, EmptyState, Row, RowGroup } from "../../../components";
import { useMe } from "../../../hooks/useMe";

/** A row for each form that can be filled in. */
export function FormList({ templates, onChoose }) {
  const { t } = useTranslation("reporting");
  const navigation = useNavigation();
  const { user } = useMe();
  if (templates.length === 0) {
    const add = { label: t("home.addForms"), onPress: () => navigation.navigate("Templates") };
    const forAdmin = can(user, "manageForms") && { message: t("home.addFormsHint"), action: add };
    return (
      <Card>
        <EmptyState icon="clipboard" title={t("home.noForms")} {...forAdmin} />
      </Card>
    );
  }
  return (
    <RowGroup>
      {templates.map((template) => (
        <Row
          key={template.id}
          left={<CategoryTile category={template.category} />}
          label={template.title}
          hint={template.description ?? t("home.questions", { count: template.questions.length })}
          onPress={() => onChoose(template)}
        />
      ))}
    </RowGroup>
  );
}
