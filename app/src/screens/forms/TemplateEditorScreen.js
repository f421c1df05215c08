import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, LoadingState, QueryState, Screen } from "../../components";
import { FormEditor } from "../../features/formEditor";
import { useTemplates } from "../../features/forms";

export default function TemplateEditorScreen({ route, navigation }) {
  const { t } = useTranslation("forms");
  const id = route.params?.id;
  const templates = useTemplates({ withRetired: true });
  const latest = templates.data?.find((template) => template.id === id);
  if (!id) return <FormEditor onDone={navigation.goBack} />;
  if (latest) return <SavedFormEditor key={id} latest={latest} onDone={navigation.goBack} />;
  const toList = { label: t("list.title"), onPress: () => navigation.popTo("Templates") };
  return (
    <Screen title={t("editor.editTitle")}>
      <QueryState query={templates}>
        {() =>
          templates.isFetching ? (
            <LoadingState />
          ) : (
            <EmptyState title={t("editor.missing")} action={toList} />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** Keeps to the version that was opened, so that a refetch never replaces what is being typed. */
function SavedFormEditor({ latest, onDone }) {
  const [base, setBase] = useState(latest);
  return (
    <FormEditor
      key={base.version}
      {...{ base, latest, onDone }}
      onUseLatest={() => setBase(latest)}
    />
  );
}
