import { isAllClear } from "@osr/domain/answers";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useNothingToReport, useReminders } from "../../reminders";

const NARROW = { paddingHorizontal: 8 };

/** A check that found nothing answers its reminder first of all, since nobody could act on its report. */
export function FormButtons({ draft, busy, onSave, onSubmit, onNothingFound }) {
  const { t } = useTranslation("reporting");
  const { template, values } = draft.content;
  const reminder = useReminders().shown?.find(({ templateId }) => templateId === template.id);
  const nothingToReport = useNothingToReport();
  const found = draft.photos.length > 0 || busy || !isAllClear(template.questions, values);
  const submit = { label: t("form.submit"), onPress: onSubmit };
  const save = { label: t("form.saveDraft"), disabled: busy, onPress: onSave };
  const allWell = {
    label: t("reminders:nothingToReport"),
    busy: nothingToReport.isPending,
    onPress: () => nothingToReport.mutate(reminder, { onSuccess: onNothingFound }),
  };
  const [lesser, main] =
    reminder && !found ? [submit, allWell] : [save, { icon: "send", busy, ...submit }];
  return (
    <>
      <Button grow variant="secondary" style={NARROW} {...lesser} />
      <Button grow style={NARROW} {...main} />
    </>
  );
}
