import { userChange } from "@osr/domain/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import {
  Button,
  Dialog,
  FieldError,
  FormSheet,
  Inline,
  TextField,
  toast,
} from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { useChangeUser, useResendInvitation, useWithdrawInvitation } from "../hooks/useUsers";
import { PlacementFields } from "./PlacementFields";

export function UserSheet({ user, onClose }) {
  const { t } = useTranslation("admin");
  const { displayName, role, areaIds } = user;
  const change = useChangeUser();
  const form = useForm({
    schema: userChange,
    initial: { displayName, role, areaIds },
    onSubmit: (changes) => change.mutateAsync({ id: user.id, ...changes }).then(onClose),
  });
  return (
    <FormSheet title={user.email} form={form} onClose={onClose}>
      <TextField label={t("users.name")} {...form.field("displayName")} />
      <PlacementFields form={form} />
      <AccessButtons user={user} onDone={onClose} />
    </FormSheet>
  );
}

function AccessButtons({ user, onDone }) {
  const { t } = useTranslation("admin");
  const { sendsMail } = useMe();
  const [confirming, setConfirming] = useState(false);
  const change = useChangeUser();
  const resend = useResendInvitation();
  const withdraw = useWithdrawInvitation();
  const named = { name: user.displayName };

  const run = (mutation, input, step) =>
    mutation.mutate(input, {
      onSuccess: () => {
        onDone();
        toast.success(t(`users.${step}.done`, named));
      },
    });
  const setActive = (active, step) => run(change, { id: user.id, active }, step);
  const removal = user.invited
    ? { step: "withdraw", mutation: withdraw, run: () => run(withdraw, user.id, "withdraw") }
    : { step: "deactivate", mutation: change, run: () => setActive(false, "deactivate") };
  const failure = user.active ? resend.error : change.error;

  return (
    <Inline wrap>
      {!user.active && (
        <Button
          grow
          variant="secondary"
          label={t("users.reactivate.label")}
          busy={change.isPending}
          onPress={() => setActive(true, "reactivate")}
        />
      )}
      {user.active && user.invited && sendsMail && (
        <Button
          grow
          variant="secondary"
          label={t("users.resend.label")}
          busy={resend.isPending}
          onPress={() => run(resend, user.id, "resend")}
        />
      )}
      {user.active && (
        <Button
          grow
          variant="plainDanger"
          label={t(`users.${removal.step}.label`)}
          onPress={() => setConfirming(true)}
        />
      )}
      <FieldError message={failure && errorText(failure)} />
      <Dialog
        visible={confirming}
        icon="person-remove"
        tone="red"
        title={t(`users.${removal.step}.title`, named)}
        message={t(`users.${removal.step}.message`)}
        error={removal.mutation.error && errorText(removal.mutation.error)}
        confirmLabel={t(`users.${removal.step}.confirm`)}
        busy={removal.mutation.isPending}
        onConfirm={removal.run}
        onClose={() => setConfirming(false)}
      />
    </Inline>
  );
}
