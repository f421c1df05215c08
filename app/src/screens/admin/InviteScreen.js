import { invitation, invitations, profileChange } from "@osr/domain/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, FormScreen, Segments, Text, TextField, toast } from "../../components";
import { LinkRows } from "../../components/LinkRows";
import {
  addressesIn,
  InvitePreview,
  MailTrouble,
  NoMailNotice,
  PlacementFields,
  useInviteMany,
  useInviteOne,
  WorkerIdField,
} from "../../features/admin";
import { SlipSheet } from "../../features/enrolment";
import { useForm } from "../../hooks/useForm";

const ADDRESS_INPUT = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" };

const MODES = {
  one: { schema: invitation, read: () => ({ workerId: undefined }) },
  many: { schema: invitations, read: ({ emails }) => ({ emails: addressesIn(emails) }) },
  worker: {
    schema: invitation.safeExtend({ displayName: profileChange.shape.displayName.unwrap() }),
    read: () => ({ email: undefined }),
  },
};

const linesOf = (skipped) => skipped.map(({ email }) => email).join("\n");

export default function InviteScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const [mode, setMode] = useState("one");
  const inviteOne = useInviteOne();
  const inviteMany = useInviteMany();
  const [slip, setSlip] = useState(null);
  const many = mode === "many";
  const byWorkerId = mode === "worker";

  function finish(count) {
    toast.success(t("invite.done", { count }));
    navigation.goBack();
  }

  const form = useForm({
    schema: MODES[mode].schema,
    initial: {
      email: "",
      workerId: "",
      displayName: "",
      emails: "",
      role: "employee",
      areaIds: [],
      siteIds: [],
      shiftId: null,
    },
    toInput: (values) => ({ ...values, ...MODES[mode].read(values) }),
    onSubmit: async (input) => {
      if (byWorkerId) {
        const enrolled = await inviteOne.mutateAsync(input);
        return setSlip({ ...enrolled, usesEmail: false });
      }
      if (!many) return inviteOne.mutateAsync(input).then(() => finish(1));
      const outcome = await inviteMany.mutateAsync(input);
      if (outcome.skipped.length === 0) return finish(outcome.invited.length);
      if (outcome.invited.length > 0)
        toast.success(t("invite.done", { count: outcome.invited.length }));
      // What is left in the field is what still needs mending.
      form.set("emails", linesOf(outcome.skipped));
    },
  });
  const skipped = many ? (inviteMany.data?.skipped ?? []) : [];
  const onlySkippedRemain = skipped.length > 0 && form.values.emails === linesOf(skipped);

  return (
    <FormScreen
      title={t("invite.title")}
      form={form}
      submitLabel={t(byWorkerId ? "invite.enrol" : "invite.submit")}
      unsaved={form.dirty && !onlySkippedRemain}
    >
      <Segments
        label={t("invite.howMany")}
        options={Object.keys(MODES).map((value) => ({ value, label: t(`invite.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {skipped.length > 0 && <Outcome {...inviteMany.data} />}
      <Card style={{ gap: 14 }}>
        {many ? (
          <>
            <TextField
              required
              multiline
              label={t("invite.addresses")}
              help={t("invite.addressesHelp")}
              {...ADDRESS_INPUT}
              {...form.field("emails")}
            />
            {!onlySkippedRemain && <InvitePreview pasted={form.values.emails} />}
          </>
        ) : (
          <>
            {byWorkerId ? (
              <WorkerIdField required {...form.field("workerId")} />
            ) : (
              <TextField
                required
                label={t("account:email")}
                inputMode="email"
                {...ADDRESS_INPUT}
                {...form.field("email")}
              />
            )}
            <TextField
              required={byWorkerId}
              label={t("users.name")}
              autoComplete="off"
              {...form.field("displayName")}
            />
          </>
        )}
        <PlacementFields form={form} />
      </Card>
      {mode !== "one" && <LinkRows title={t("invite.wholeWorkforce")} screens={["Payroll"]} />}
      {!byWorkerId && <NoMailNotice />}
      {!byWorkerId && <MailTrouble />}
      {slip && <SlipSheet slip={slip} onClose={navigation.goBack} />}
    </FormScreen>
  );
}

function Outcome({ invited, skipped }) {
  const { t } = useTranslation("admin");
  const counts = { invited: invited.length, skipped: skipped.length };
  return (
    <Banner tone="red" icon="alert-circle" title={t("invite.partly", counts)}>
      {skipped.map(({ email, reason }, index) => (
        <Text key={index} variant="caption" tone="red">
          {`${email}: ${reason}`}
        </Text>
      ))}
    </Banner>
  );
}
