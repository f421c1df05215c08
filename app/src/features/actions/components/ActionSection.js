import { reliesOnEquipment } from "@osr/domain/actions";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Inline, Section, Text } from "../../../components";
import { ActionCard } from "./ActionCard";
import { EquipmentNudge } from "./ControlField";
import { NoFixDialog } from "./NoFixDialog";

const cardsOf = (actions, { photos }) =>
  actions.map((action) => (
    <ActionCard
      key={action.id}
      action={action}
      photoCount={photos.filter(({ actionId }) => actionId === action.id).length}
      inReport
    />
  ));

/** A report's corrective actions. "Add action" is the screen's own button; the other ways are here. */
export function ActionSection({ report }) {
  const { t } = useTranslation("actions");
  const navigation = useNavigation();
  const [checking, setChecking] = useState(false);
  const canAdd = report.steps.includes("add_action");
  if (report.actions.length === 0 && !canAdd) return null;

  const current = report.actions.filter((action) => action.round === report.round);
  const earlier = report.actions.filter((action) => action.round !== report.round);
  const total = current.filter((action) => action.status !== "cancelled").length;
  const done = current.filter((action) => action.status === "done").length;
  return (
    <Section title={total > 0 ? t("section.progress", { done, total }) : t("section.title")}>
      {canAdd && total === 0 && report.actions.length > 0 && (
        <Banner
          tone="amber"
          icon="alert-circle"
          title={t("section.needsAction")}
          message={t(current.length > 0 ? "section.allCancelled" : "section.disputed")}
        />
      )}
      {report.actions.length === 0 && <Text color="muted">{t("section.none")}</Text>}
      {cardsOf(current, report)}
      {canAdd && reliesOnEquipment(current) && <EquipmentNudge />}
      {canAdd && (
        <Inline wrap align="stretch">
          {report.category === "training_need" && total === 0 && (
            <Button
              grow
              variant="secondary"
              icon="school"
              label={t("training.plan")}
              onPress={() => navigation.navigate("CourseEditor", { topic: report.topic ?? "" })}
            />
          )}
          <Button
            grow
            variant="secondary"
            icon="flash"
            label={t("spot.title")}
            onPress={() => navigation.navigate("SpotFix", { reportId: report.id })}
          />
        </Inline>
      )}
      {report.steps.includes("no_fix") && (
        <Button
          variant="secondary"
          icon="checkmark-done"
          label={t("noFix.title")}
          onPress={() => setChecking(true)}
        />
      )}
      {checking && <NoFixDialog report={report} onClose={() => setChecking(false)} />}
      {earlier.length > 0 && (
        <Text variant="label" color="muted">
          {t("section.earlier")}
        </Text>
      )}
      {cardsOf(earlier, report)}
    </Section>
  );
}
