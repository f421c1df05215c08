import { userChange } from "@osr/domain/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, FormSheet, Inline, TextField, toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { useChangeUser, useResendInvitation, useWithdrawInvitation } from "../hooks/useUsers";
import { PlacementFields } from "./PlacementFields";

export function UserSheet({ user, onClose }) {
  const { t } = useTranslation("admin");
  const { displayName, role, areaIds } = user;
  const change = useChangeUser();
  const save = (changes) => change.mutateAsync({ id: user.id, ...changes });
  const form = useForm({
    schema: userChange,
    record: { displayName, role, areaIds },
    onSubmit: (changes) => save(changes).then(onClose),
  });
  return (
    <FormSheet title={user.email} form={form} onClose={onClose}>
      <TextField label={t("users.name")} {...form.field("displayName")} />
      <PlacementFields form={form} />
      <AccessButtons user={user} form={form} save={save} onDone={onClose} />
    </FormSheet>
  );
}

/** Each button saves what has been entered in the sheet along with its own step. */
function AccessButtons({ user, form, save, onDone }) {
  const { t } = useTranslation("admin");
  const { sendsMail } = useMe();
  // Kept while the dialog is open, since a step whose reply was lost changes the user beneath it.
  const [removal, setRemoval] = useState(null);
  const resend = useResendInvitation();
  const withdraw = useWithdrawInvitation();
  const named = { name: user.displayName };

  const steps = {
    reactivate: (changes) => save({ ...changes, active: true }),
    deactivate: (changes) => save({ ...changes, active: false }),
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
  const removing = user.invited ? "withdraw" : "deactivate";

  return (
    <Inline wrap>
      {!user.active && button("reactivate")}
      {user.active && user.invited && sendsMail && button("resend")}
      {user.active &&
        button(removing, { variant: "plainDanger", onPress: () => setRemoval(removing) })}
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
        />
      )}
    </Inline>
  );
}
