import { userChange } from "@osr/domain/accounts";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Dialog,
  FormSheet,
  Inline,
  SwitchRow,
  TextField,
  toast,
} from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { HandoverButton, HeirField, useHandover } from "../../duty";
import { SlipSheet, useIssueCode } from "../../enrolment";
import { useChangeUser, useResendInvitation, useWithdrawInvitation } from "../hooks/useUsers";
import { PlacementFields, WorkerIdField } from "./PlacementFields";

/** `onDirty` is told whether there are unsaved changes, since beside a table nothing covers the list. */
export function UserSheet({ user, inPane, onDirty, onClose }) {
  const { t } = useTranslation("admin");
  const { displayName, role, areaIds, siteIds = [], shiftId = null, committee } = user;
  const change = useChangeUser();
  const [slip, setSlip] = useState(null);
  const save = (changes) => change.mutateAsync({ id: user.id, ...changes });
  const form = useForm({
    schema: userChange,
    record: {
      displayName,
      workerId: user.workerId ?? "",
      role,
      areaIds,
      siteIds,
      shiftId,
      committee,
    },
    // An id can be added or corrected. Emptying it would shut its owner out, so that is refused.
    toInput: (values) => ({
      ...values,
      workerId: values.workerId || (user.workerId ? "" : undefined),
    }),
    onSubmit: (changes) => save(changes).then(onClose),
  });
  useEffect(() => onDirty(form.dirty), [onDirty, form.dirty]);
  if (slip) return <SlipSheet slip={slip} onClose={onClose} />;
  return (
    <FormSheet title={user.email ?? displayName} {...{ form, inPane, onClose }}>
      <TextField label={t("users.name")} {...form.field("displayName")} />
      <WorkerIdField {...form.field("workerId")} />
      <PlacementFields form={form} />
      <SwitchRow
        flush
        label={t("committee:seat.label")}
        hint={t("committee:seat.hint")}
        value={form.values.committee}
        onChange={(value) => form.set("committee", value)}
      />
      <AccessButtons user={user} form={form} save={save} onDone={onClose} onSlip={setSlip} />
    </FormSheet>
  );
}

/** Each button saves what has been entered in the sheet along with its own step. */
function AccessButtons({ user, form, save, onDone, onSlip }) {
  const { t } = useTranslation("admin");
  const { sendsMail } = useMe();
  // Kept while the dialog is open, since a step whose reply was lost changes the user beneath it.
  const [removal, setRemoval] = useState(null);
  const resend = useResendInvitation();
  const withdraw = useWithdrawInvitation();
  const issueCode = useIssueCode();
  const [askingCode, setAskingCode] = useState(false);
  const handover = useHandover(user);
  const named = { name: user.displayName };

  const steps = {
    reactivate: (changes) => save({ ...changes, active: true }),
    async deactivate(changes) {
      // Deactivating leaves their reports with nobody, so the handover comes first.
      await handover.giveTo(handover.heir);
      await save({ ...changes, active: false });
    },
    withdraw: () => withdraw.mutateAsync(user.id),
    async resend(changes) {
      if (form.dirty) await save(changes);
      await resend.mutateAsync(user.id);
    },
  };
  const take = (step) =>
    form.submitTo(async (changes) => {
      await steps[step](changes);
      onDone();
      toast.success(t(`users.${step}.done`, named));
    });
  const button = (step, props) => (
    <Button
      grow
      variant="secondary"
      label={t(`users.${step}.label`)}
      onPress={() => take(step)}
      {...props}
    />
  );
  const showCode = () =>
    form.submitTo(async (changes) => {
      if (form.dirty) await save(changes);
      onSlip(await issueCode.mutateAsync(user.id));
    });
  const removing = user.invited ? "withdraw" : "deactivate";

  return (
    <Inline wrap>
      {!user.active && button("reactivate")}
      {user.active && user.invited && sendsMail && button("resend")}
      {user.active &&
        !user.emailConfirmed &&
        button("code", { onPress: () => setAskingCode(true) })}
      <HandoverButton handover={handover} />
      {user.active &&
        button(removing, { variant: "plainDanger", onPress: () => setRemoval(removing) })}
      <Dialog
        visible={askingCode}
        icon="key"
        title={t("users.code.title", named)}
        message={t(user.invited ? "users.code.first" : "users.code.reset")}
        error={form.failure ?? Object.values(form.errors)[0]}
        confirmLabel={t("users.code.confirm")}
        busy={form.busy}
        onConfirm={showCode}
        onClose={() => setAskingCode(false)}
      />
      {removal && (
        <Dialog
          icon="person-remove"
          tone="red"
          title={t(`users.${removal}.title`, named)}
          message={t(`users.${removal}.message`)}
          error={form.failure ?? Object.values(form.errors)[0]}
          confirmLabel={t(`users.${removal}.confirm`)}
          busy={form.busy}
          onConfirm={() => take(removal)}
          onClose={() => setRemoval(null)}
        >
          {removal === "deactivate" && <HeirField handover={handover} />}
        </Dialog>
      )}
    </Inline>
  );
}
