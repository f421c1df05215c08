import { useTranslation } from "react-i18next";
import { Button } from "../../../components";

const NARROW = { paddingHorizontal: 8 };

/** While the form is being checked against the server's, it can be filled in but not yet sent. */
export function FormButtons({ busy, checking, onSave, onSubmit }) {
  const { t } = useTranslation("reporting");
  return (
    <>
      <Button
        grow
        variant="secondary"
        style={NARROW}
        label={t("form.saveDraft")}
        disabled={busy || checking}
        onPress={onSave}
      />
      <Button
        grow
        icon="send"
        style={NARROW}
        label={checking ? t("form.checking") : t("form.submit")}
        busy={busy || checking}
        onPress={onSubmit}
      />
    </>
  );
}
