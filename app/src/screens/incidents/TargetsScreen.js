import { targets } from "@osr/domain/indicators";
import { useTranslation } from "react-i18next";
import { Text, WhenLoaded } from "../../components";
import { NumbersForm, useSaveTargets, useTargets } from "../../features/indicators";

export default function TargetsScreen() {
  const { t } = useTranslation("indicators");
  const saving = useSaveTargets();
  const title = t("targets.title");
  return (
    <WhenLoaded title={title} query={useTargets()}>
      {(numbers) => (
        <NumbersForm
          decimal
          {...{ title, numbers }}
          schema={targets}
          wordsOf={(name) => ({ label: t(`name.${name}`), help: t(`targets.${name}`) })}
          onSave={(changes) => saving.mutateAsync(changes)}
        >
          <Text color="muted">{t("targets.intro")}</Text>
        </NumbersForm>
      )}
    </WhenLoaded>
  );
}
