import { entryChange } from "@osr/domain/board";
import { suggestWords } from "@osr/domain/board-words";
import { useTranslation } from "react-i18next";
import { Banner, Card, FormScreen, Text, TextField, toast } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { useForm } from "../../../hooks/useForm";
import { useSaveEntry } from "../hooks/useEntries";
import { SIDES } from "../lib/sides";
import { PhotoChoice } from "./PhotoChoice";

function startingValues(t, report, state) {
  const { title, text } = suggestWords(report, (action) =>
    t("publishing:editor.planLine", { title: action.title, day: formatDay(action.dueDate) }),
  );
  const kind = t(`domain:category.${report.category}`);
  // An action names the cure. People know an open problem by the problem, which needs new words.
  const fixedTitle = title || t("publishing:editor.fixedTitle", { kind });
  return {
    title: state === "fixed" ? fixedTitle : "",
    text,
    beforePhotoId: null,
    afterPhotoId: null,
  };
}

/** Writes a report's entry, which is or will be in this `state`. `onBoard` holds it once it exists. */
export function EntryEditor({ report, state, onBoard: { entry, chosen }, onSaved }) {
  const { t } = useTranslation("publishing");
  const saving = useSaveEntry();
  const form = useForm({
    schema: entryChange,
    initial: startingValues(t, report, state),
    record: entry ? { title: entry.title, text: entry.text, ...chosen } : undefined,
    async onSubmit(body) {
      await saving.mutateAsync({
        ...body,
        ...(entry ? { id: entry.id } : { reportId: report.id }),
      });
      toast.success(t(entry ? "common:saved" : "editor.posted"));
      onSaved();
    },
  });
  const sides = Object.entries(SIDES).filter(
    ([side, field]) => side === "before" || state === "fixed" || chosen?.[field],
  );
  return (
    <FormScreen
      title={t(entry ? "tools.edit" : `board:post.${state}`)}
      form={form}
      icon="megaphone"
      submitLabel={t(entry ? "common:save" : "editor.publish")}
    >
      <Banner tone="blue" icon="people" message={t("editor.everyone")} />
      <Card style={{ gap: 14 }}>
        <TextField required wraps label={t(`editor.title.${state}`)} {...form.field("title")} />
        <TextField multiline label={t(`editor.text.${state}`)} {...form.field("text")} />
        {report.photos.length > 0 && (
          <>
            {sides.map(([side, field]) => (
              <PhotoChoice
                key={side}
                label={t(sides.length > 1 ? `editor.photo.${side}` : "editor.photo.now")}
                photos={report.photos}
                {...form.field(field)}
              />
            ))}
            <Text variant="caption" color="muted">
              {t(report.confidential ? "editor.askAuthor" : "editor.noFaces")}
            </Text>
          </>
        )}
      </Card>
    </FormScreen>
  );
}
