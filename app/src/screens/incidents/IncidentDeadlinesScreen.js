import { deadlineSettings } from "@osr/domain/incidents";
import { useTranslation } from "react-i18next";
import { Banner, Screen, Text, WhenLoaded } from "../../components";
import { NumbersForm, useDeadlines, useSaveDeadlines } from "../../features/indicators";

export default function IncidentDeadlinesScreen() {
  const { t } = useTranslation("indicators");
  const saving = useSaveDeadlines();
  const title = t("deadlines.title");
  const caveat = <Text color="muted">{t("deadlines.caveat")}</Text>;
  return (
    <WhenLoaded title={title} query={useDeadlines()}>
      {({ fixed, ...numbers }) =>
        fixed ? (
          <Screen title={title}>
            <Banner tone="blue" icon="time" message={t("deadlines.fixed", numbers)} />
            {caveat}
          </Screen>
        ) : (
          <NumbersForm
            {...{ title, numbers }}
            schema={deadlineSettings}
            wordsOf={(name) => ({ label: t(`deadlines.${name}`) })}
            onSave={(changes, whole) => saving.mutateAsync(whole)}
          >
            <Text color="muted">{t("deadlines.intro")}</Text>
            {caveat}
          </NumbersForm>
        )
      }
    </WhenLoaded>
  );
}
