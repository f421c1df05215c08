import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Dialog } from "../../../components";
import { useForm } from "../../../hooks/useForm";

const NO_INPUT = z.object({});

/** A manager's request to pass a report to the supervisor, and its author's agreement. */
export function PassOnDialog({ report, step, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const form = useForm({ schema: NO_INPUT, initial: {}, onSubmit: onSend });
  const context = report.confidential ? "hidden" : undefined;
  return (
    <Dialog
      icon="lock-open"
      tone="purple"
      title={t(`${step}.title`)}
      message={t(`${step}.message`, { area: report.areaName, context })}
      error={form.failure}
      confirmLabel={t(`${step}.confirm`)}
      busy={form.busy}
      onConfirm={form.submit}
      onClose={onClose}
    />
  );
}
