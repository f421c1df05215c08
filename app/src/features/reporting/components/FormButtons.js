import { useTranslation } from "react-i18next";
import { Button } from "../../../components";

const NARROW = { paddingHorizontal: 8 };

export function FormButtons({ busy, onSave, onSubmit }) {
  const { t } = useTranslation("reporting");
  return (
    <>
      <Button
        grow
        variant="secondary"
        style={NARROW}
        label={t("form.saveDraft")}
        disabled={busy}
        onPress={onSave}
      />
      <Button
        grow
        icon="send"
        style={NARROW}
        label={t("form.submit")}
        busy={busy}
        onPress={onSubmit}
      />
    </>
  );
}
