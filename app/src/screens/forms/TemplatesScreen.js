import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  CategoryTile,
  IconButton,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  toast,
} from "../../components";
import { EventQuestionsOffer, StarterList, useRestoreTemplate } from "../../features/formEditor";
import { useTemplates } from "../../features/forms";
import { NoticeNeeded } from "../../features/privacy";

export default function TemplatesScreen({ navigation }) {
  const { t } = useTranslation("forms");
  const templates = useTemplates({ withRetired: true });
  const edit = (params) => navigation.navigate("TemplateEditor", params);
  return (
    <Screen
      title={t("list.title")}
      right={
        <IconButton
          icon="qr-code-outline"
          label={t("posters.title")}
          onPress={() => navigation.navigate("Posters")}
        />
      }
      footer={<Button grow icon="add" label={t("list.new")} onPress={edit} />}
      onRefresh={templates.refetch}
    >
      <NoticeNeeded />
      <EventQuestionsOffer />
      <QueryState query={templates}>{(all) => <FormLists all={all} onEdit={edit} />}</QueryState>
    </Screen>
  );
}

function FormLists({ all, onEdit }) {
  const { t } = useTranslation("forms");
  const inUse = all.filter(({ active }) => active);
  const retired = all.filter(({ active }) => !active);
  return (
    <>
      {inUse.length === 0 ? (
        <Banner icon="clipboard" title={t("list.empty")} message={t("list.emptyHelp")} />
      ) : (
        <Section title={t("list.inUse")}>
          <RowGroup>
            {inUse.map((form) => (
              <FormRow key={form.id} form={form} onPress={() => onEdit({ id: form.id })} />
            ))}
          </RowGroup>
        </Section>
      )}
      <StarterList inUse={inUse} />
      {retired.length > 0 && (
        <Section title={t("list.retired")}>
          <RowGroup>
            {retired.map((form) => (
              <FormRow key={form.id} form={form} right={<RestoreButton form={form} />} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function FormRow({ form: { title, category, version, questions }, ...row }) {
  const { t } = useTranslation("forms");
  const hint = `${t("list.questions", { count: questions.length })} · ${t("list.version", { version })}`;
  return <Row left={<CategoryTile category={category} />} label={title} hint={hint} {...row} />;
}

function RestoreButton({ form: { id, title } }) {
  const { t } = useTranslation("forms");
  const restoring = useRestoreTemplate();
  const restore = () =>
    restoring.mutateAsync(id).then(() => toast.success(t("list.restored", { title })), toast.error);
  return (
    <Button
      variant="secondary"
      label={t("list.restore")}
      aria-label={t("list.restoreForm", { title })}
      busy={restoring.isPending}
      onPress={restore}
    />
  );
}
