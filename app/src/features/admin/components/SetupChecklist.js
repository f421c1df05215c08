import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip, Icon, Row, RowGroup, Section } from "../../../components";
import { useSetupSteps } from "../hooks/useSetupSteps";

export function SetupChecklist() {
  const { t } = useTranslation("admin");
  const navigation = useNavigation();
  const steps = useSetupSteps();
  if (!steps || steps.every(({ done }) => done)) return null;
  const progress = { done: steps.filter(({ done }) => done).length, total: steps.length };
  return (
    <Section quiet title={t("checklist.title", progress)}>
      <RowGroup>
        {steps.map(({ name, screen, done }) => (
          <Row
            key={name}
            left={
              <Icon
                name={done ? "checkmark-circle" : "ellipse-outline"}
                tone={done ? "green" : "grey"}
                size={26}
              />
            }
            label={t(`checklist.${name}.label`)}
            hint={!done && t(`checklist.${name}.hint`)}
            right={done && <Chip tone="green" label={t("checklist.done")} />}
            onPress={done ? undefined : () => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
