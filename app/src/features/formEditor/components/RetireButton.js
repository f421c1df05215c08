import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Button, Dialog, toast } from "../../../components";
import { useRetireTemplate } from "../hooks/useTemplateChanges";

export function RetireButton({ template, onRetired }) {
  const { t } = useTranslation("forms");
  const [asking, setAsking] = useState(false);
  const retiring = useRetireTemplate();

  function close() {
    setAsking(false);
    retiring.reset();
  }

  function onSuccess() {
    close();
    toast.success(t("editor.retiredDone"));
    onRetired();
  }

  return (
    <>
      {template.active && (
        <Button
          variant="plainDanger"
          icon="archive-outline"
          label={t("editor.retire")}
          onPress={() => setAsking(true)}
        />
      )}
      <Dialog
        visible={asking}
        icon="archive"
        tone="red"
        title={t("editor.retireTitle")}
        message={t("editor.retireMessage")}
        confirmLabel={t("editor.retireConfirm")}
        busy={retiring.isPending}
        error={retiring.error && errorText(retiring.error)}
        onClose={close}
        onConfirm={() => retiring.mutate(template.id, { onSuccess })}
      />
    </>
  );
}
