import { toInput } from "@osr/domain/form-draft";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  FieldError,
  LeaveGuard,
  Screen,
  Segments,
  Sheet,
  Stack,
  Text,
  toast,
} from "../../../components";
import { useFormEditor } from "../hooks/useFormEditor";
import { FormBuilder } from "./FormBuilder";
import { FormPreview } from "./FormPreview";
import { RetireButton } from "./RetireButton";

const VIEWS = ["build", "preview"];
const SCROLL_MARGIN = 12;

/** Opening one question folds another, which would otherwise shift the opened one out of view. */
function useScrollToOpened(opened) {
  const scrollRef = useRef();
  const openRef = useRef();
  useEffect(() => {
    const scroller = scrollRef.current;
    openRef.current?.measureLayout(scroller.getInnerViewRef(), (x, y) =>
      scroller.scrollTo({ y: y - SCROLL_MARGIN, animated: false }),
    );
  }, [opened]);
  return { scrollRef, openRef };
}

/** Edits `base`, a version of the form that is now `latest`; neither is given for a new form. */
export function FormEditor({ base, latest, onUseLatest, onDone }) {
  const { t } = useTranslation("forms");
  const [view, setView] = useState("build");
  const [opened, setOpened] = useState({ id: null });
  const [comparing, setComparing] = useState(false);
  const { scrollRef, openRef } = useScrollToOpened(opened);
  const editor = useFormEditor({
    base,
    onConflict: () => setComparing(true),
    onSaved() {
      toast.success(t("editor.saved"));
      onDone();
    },
  });
  const { form } = editor;
  const overtaken = latest?.version > base?.version;
  const [firstProblem] = editor.questions.flatMap((asked, index) =>
    Object.values(editor.errorsOf(asked)).map((problem) =>
      t("editor.problem", { number: index + 1, problem }),
    ),
  );
  const untouched = !form.dirty && !form.busy;

  useEffect(() => {
    if (overtaken && untouched) onUseLatest();
  }, [overtaken, untouched, onUseLatest]);

  function save(version) {
    setComparing(false);
    setView("build");
    const wrongId = editor.save(version);
    if (wrongId) setOpened({ id: wrongId });
  }

  const footer = (
    <Stack grow gap={8}>
      <FieldError message={form.failure ?? firstProblem} />
      <Button icon="checkmark" label={t("editor.save")} busy={form.busy} onPress={save} />
    </Stack>
  );
  return (
    <Screen
      title={t(base ? "editor.editTitle" : "list.new")}
      offlineMessage={t("common:offlineForm")}
      {...{ scrollRef, footer }}
    >
      <LeaveGuard when={form.dirty} />
      {overtaken && form.dirty && !editor.matches(latest) && (
        <Banner
          tone="amber"
          icon="git-compare"
          title={t("conflict.title")}
          message={t("conflict.banner")}
          action={{ label: t("conflict.review"), onPress: () => setComparing(true) }}
        />
      )}
      {latest?.active === false && (
        <Banner tone="grey" icon="archive" message={t("editor.isRetired")} />
      )}
      <Segments
        label={t("editor.view")}
        options={VIEWS.map((value) => ({ value, label: t(`editor.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === "preview" ? (
        <>
          <Note>{t("editor.previewNote")}</Note>
          <FormPreview form={toInput(form.values)} />
        </>
      ) : (
        <>
          <FormBuilder
            {...{ editor, openRef }}
            openId={opened.id}
            onOpen={(id) => setOpened({ id })}
          />
          {latest && <Note>{t("editor.versionNote", { version: latest.version + 1 })}</Note>}
          {latest && <RetireButton template={latest} onRetired={() => untouched && onDone()} />}
        </>
      )}
      {comparing && overtaken && (
        <Sheet
          title={t("conflict.title")}
          onClose={() => setComparing(false)}
          footer={
            <>
              <Button grow variant="secondary" label={t("conflict.theirs")} onPress={onUseLatest} />
              <Button grow label={t("conflict.mine")} onPress={() => save(latest.version)} />
            </>
          }
        >
          <Text>{t("conflict.message", { version: latest.version })}</Text>
          <FormPreview form={latest} />
        </Sheet>
      )}
    </Screen>
  );
}

const Note = (props) => <Text variant="caption" color="muted" center {...props} />;
