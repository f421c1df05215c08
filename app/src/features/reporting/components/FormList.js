import { can } from "@osr/domain/access";
import { formsInLanguage } from "@osr/domain/form-choice";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, CategoryTile, EmptyState, Row, RowGroup } from "../../../components";
import { useMe } from "../../../hooks/useMe";

/** A row for each form that can be filled in. A ready-made form shows once, unless more are asked for. */
export function FormList({ templates, onChoose }) {
  const { t, i18n } = useTranslation("reporting");
  const navigation = useNavigation();
  const { user } = useMe();
  const [everyLanguage, setEveryLanguage] = useState(false);
  const shown = everyLanguage ? templates : formsInLanguage(templates, i18n.language);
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
      {shown.map((template) => (
        <Row
          key={template.id}
          left={<CategoryTile category={template.category} />}
          label={template.title}
          hint={template.description ?? t("home.questions", { count: template.questions.length })}
          onPress={() => onChoose(template)}
        />
      ))}
      {shown.length < templates.length && (
        <Button
          variant="plain"
          icon="language"
          label={t("home.otherLanguages")}
          onPress={() => setEveryLanguage(true)}
        />
      )}
    </RowGroup>
  );
}
