import { lacksEventQuestions } from "@osr/domain/incidents";
import { useTranslation } from "react-i18next";
import { Banner, toast } from "../../../components";
import { useTemplates } from "../../forms";
import { useAddEventQuestions } from "../hooks/useTemplateChanges";

function Offer({ form: { id, title } }) {
  const { t, i18n } = useTranslation("incidents");
  const adding = useAddEventQuestions();
  const add = () =>
    adding
      .mutateAsync({ id, language: i18n.language })
      .then(() => toast.success(t("common:saved")), toast.error);
  return (
    <Banner
      tone="blue"
      icon="medkit"
      title={t("newWording.title", { title })}
      message={t("newWording.message")}
      action={{ label: t("newWording.use"), onPress: add, busy: adding.isPending }}
    />
  );
}

/** Offers the questions on injury and date for each incident form that was added without them. */
export function EventQuestionsOffer() {
  const forms = useTemplates().data ?? [];
  return forms.filter(lacksEventQuestions).map((form) => <Offer key={form.id} form={form} />);
}
