import { completedNotice } from "@osr/domain/privacy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, FormScreen, TextField, toast, WhenLoaded } from "../../components";
import { NoticeText, useNotice } from "../../features/consent";
import { usePublishNotice } from "../../features/privacy";
import { useForm } from "../../hooks/useForm";

function NoticeForm({ notice, onPublished }) {
  const { t } = useTranslation("privacy");
  const publishing = usePublishNotice();
  // The version from which the text in the field began, once it has been typed in.
  const [typedOver, setTypedOver] = useState(null);
  const form = useForm({
    schema: completedNotice,
    record: { text: notice.text },
    async onSubmit(changes, { text }) {
      const { version } = await publishing.mutateAsync({ text, baseVersion: notice.version });
      toast.success(t("editor.published", { version }));
      onPublished();
    },
  });
  const field = form.field("text");
  function onChange(text) {
    setTypedOver((version) => version ?? notice.version);
    field.onChange(text);
  }
  const overtaken = form.dirty && typedOver !== null && typedOver < notice.version;
  return (
    <FormScreen title={t("consent:notice.title")} form={form} submitLabel={t("editor.publish")}>
      <Banner
        tone="blue"
        message={notice.version === 0 ? t("editor.first") : t("editor.next", notice)}
      />
      {overtaken && (
        <>
          <Banner tone="amber" message={t("editor.overtaken")} />
          <NoticeText notice={notice} />
        </>
      )}
      <Card>
        <TextField multiline required label={t("editor.text")} {...field} onChange={onChange} />
      </Card>
    </FormScreen>
  );
}

export default function NoticeEditorScreen({ navigation }) {
  const { t } = useTranslation("consent");
  return (
    <WhenLoaded title={t("notice.title")} query={useNotice()}>
      {(notice) => <NoticeForm notice={notice} onPublished={navigation.goBack} />}
    </WhenLoaded>
  );
}
