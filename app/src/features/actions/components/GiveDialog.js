import { handover } from "@osr/domain/duty";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { NOBODY, OwnerField } from "./PeopleField";

/** Asks whom some work goes to, and calls `onGive({ id, displayName })`. */
export function GiveDialog({ without, onGive, onClose, ...words }) {
  const { t } = useTranslation("duty");
  const [person, setPerson] = useState(NOBODY);
  const form = useForm({
    schema: handover,
    initial: { toId: null },
    onSubmit: () => onGive(person).then(onClose),
  });
  function choose(chosen) {
    setPerson(chosen);
    form.set("toId", chosen.id);
  }
  return (
    <Dialog
      {...words}
      icon="swap-horizontal"
      error={form.failure}
      confirmLabel={t("handOver")}
      busy={form.busy}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <OwnerField
        label={t("handler.give")}
        without={without}
        error={form.errors.toId}
        value={person}
        onChange={choose}
      />
    </Dialog>
  );
}
