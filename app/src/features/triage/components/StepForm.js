import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useReportStep } from "../../reports";
import { successorOf } from "../lib/outcome";
import { CauseSheet } from "./CauseSheet";
import { CorrectionSheet } from "./CorrectionSheet";
import { DuplicateSheet } from "./DuplicateSheet";
import { CloseSheet, NoteDialog } from "./MoveForms";
import { PassOnDialog } from "./PassOnDialog";
import { RiskSheet } from "./RiskSheet";

const FORMS = {
  reject: NoteDialog,
  dispute: NoteDialog,
  second_look: NoteDialog,
  ask_to_pass_on: PassOnDialog,
  pass_on: PassOnDialog,
  close: CloseSheet,
  duplicate: DuplicateSheet,
  correct: CorrectionSheet,
  assess_risk: RiskSheet,
  assess_remaining_risk: RiskSheet,
  find_cause: CauseSheet,
};

/** The dialog or sheet of a step. It stays open on a failure, even once the step is no longer possible. */
export function StepForm({ report, step, onClose, onOpen, onLeave }) {
  const { t } = useTranslation("triage");
  const mutation = useReportStep(report.id, step);
  const Form = FORMS[step];

  async function send(body) {
    const changed = await mutation.mutateAsync(body);
    const gone = !changed.handled && !changed.mine;
    const reopened = step === "close" && changed.fixWorked === false && !successorOf(report);
    const outcome = gone ? "rerouted" : reopened ? "reopened" : step;
    toast.success(t(`done.${outcome}`, { area: changed.areaName }));
    onClose();
    if (gone) onLeave();
    else if (changed.id !== report.id) onOpen(changed);
  }

  return Form ? <Form report={report} step={step} onSend={send} onClose={onClose} /> : null;
}
