import { useTranslation } from "react-i18next";
import { Banner, Button, Inline, Text, TextField, toast } from "../../components/basics";
import {
  CodeField,
  LanguageButton,
  OpenInApp,
  PasswordField,
  SlipScanner,
  StandInNotice,
  useAwaitsOperator,
  useServerFacts,
  useSignIn,
  WelcomeFrame,
} from "../../features/signIn";
import { fixedServer, serverAddress } from "../../helpers/server";
import { useOnline } from "../../hooks/useOnline";

/** The steps that each step's links lead to. */
const LINKS = {
  email: ["password", "received"],
  received: ["email", "activate"],
  password: ["email", "forgot"],
  forgot: ["password"],
  worker: ["activate", "email"],
  activate: ["worker", "email"],
};

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };

/** `notice` is shown above the fields, and `children` after the ways to sign in. */
export default function SignInScreen({ notice, children }) {
  const { t } = useTranslation("account");
  const { step, goTo, fillFrom, form, resend, endedBecause } = useSignIn();
  const awaitsCode = step === "code" || step === "reset";
  const byWorkerId = step === "worker" || step === "activate";
  const Fields = byWorkerId ? WorkerFields : AddressFields;
  // On a phone, only an address that has answered: not each one that is half typed.
  const server = fixedServer() ?? (awaitsCode && serverAddress.safeParse(form.values.server).data);
  const input = (name) => ({ ...form.field(name), pill: true, onSubmitEditing: form.submit });
  const sendAgain = () =>
    resend.mutate(undefined, {
      onSuccess: () => toast.success(t("signIn.resent")),
      onError: toast.error,
    });

  return (
    <WelcomeFrame title={t("common:appName")} subtitle={t("signIn.tagline")}>
      {endedBecause && <Banner tone="blue" message={t(`ended.${endedBecause}`)} />}
      {notice}
      {awaitsCode ? (
        <CodeFields
          server={server}
          email={form.values.email.trim()}
          input={input}
          resetting={step === "reset"}
        />
      ) : (
        <Fields input={input} step={step} errors={form.errors} onScan={fillFrom} />
      )}
      <Problem failure={form.failure} />
      <Button label={t(`signIn.submit.${step}`)} busy={form.busy} onPress={form.submit} />
      {step === "email" && (
        <Button
          variant="secondary"
          icon="id-card"
          label={t("signIn.noEmail")}
          onPress={() => goTo("worker")}
        />
      )}
      {step === "worker" && (
        <Text variant="caption" color="muted" center>
          {t("signIn.workerForgot")}
        </Text>
      )}
      <Inline wrap gap={0} style={{ justifyContent: "center" }}>
        {LINKS[step]?.map((to) => (
          <Button
            key={to}
            variant="plain"
            label={t(byWorkerId && to === "email" ? "signIn.useEmail" : `signIn.to.${to}`)}
            onPress={() => goTo(to)}
          />
        ))}
        {awaitsCode && (
          <>
            <Button
              variant="plain"
              label={t("signIn.resend")}
              busy={resend.isPending}
              onPress={sendAgain}
            />
            <Button variant="plain" label={t("signIn.changeEmail")} onPress={() => goTo("email")} />
          </>
        )}
      </Inline>
      {children}
      <StandInNotice server={server} />
      <OpenInApp />
      <LanguageButton />
    </WelcomeFrame>
  );
}

function ServerField(field) {
  const { t } = useTranslation("account");
  if (fixedServer()) return null;
  return (
    <TextField
      label={t("signIn.server")}
      help={t("signIn.serverHelp")}
      inputMode="url"
      {...AS_TYPED}
      {...field}
    />
  );
}

function WorkerFields({ input, step, errors, onScan }) {
  const { t } = useTranslation("account");
  const activating = step === "activate";
  return (
    <>
      {activating && <Text center>{t("signIn.activateHelp")}</Text>}
      <SlipScanner onScan={onScan} />
      <ServerField {...input("server")} />
      <TextField
        autoFocus={Boolean(fixedServer())}
        label={t("workerId")}
        help={t("signIn.workerIdHelp")}
        autoComplete="username"
        {...AS_TYPED}
        {...input("workerId")}
        error={errors.workerId ?? errors.email}
      />
      {activating ? (
        <>
          <TextField
            label={t("signIn.activationCode")}
            autoComplete="off"
            autoCapitalize="characters"
            autoCorrect={false}
            {...input("activationCode")}
          />
          <PasswordField isNew label={t("password.new")} {...input("newPassword")} />
        </>
      ) : (
        <PasswordField label={t("password.label")} {...input("password")} />
      )}
    </>
  );
}

function AddressFields({ input, step }) {
  const { t } = useTranslation("account");
  return (
    <>
      {step === "forgot" && <Text center>{t("signIn.forgotHelp")}</Text>}
      <ServerField {...input("server")} />
      <TextField
        label={t("email")}
        inputMode="email"
        autoComplete="email"
        {...AS_TYPED}
        {...input("email")}
      />
      {step === "password" && <PasswordField label={t("password.label")} {...input("password")} />}
      {step === "received" && <CodeField {...input("code")} />}
    </>
  );
}

function CodeFields({ server, email, input, resetting }) {
  const { t } = useTranslation("account");
  const { standIn, sendsMail } = useServerFacts(server);
  const usual = sendsMail ? "signIn.codeSent" : "signIn.codeInTerminal";
  const whereabouts = t(useAwaitsOperator(server) ? "signIn.founderCode" : usual, { email });
  return (
    <>
      <Text center>{standIn ? email : whereabouts}</Text>
      <CodeField autoFocus {...input("code")} />
      {resetting && <PasswordField isNew label={t("password.new")} {...input("newPassword")} />}
    </>
  );
}

function Problem({ failure }) {
  const { t } = useTranslation("account");
  const online = useOnline();
  const connect = t("signIn.offline");
  // On a phone, a server that does not answer may only be a mistyped address.
  const needsConnection = fixedServer() ? !online : failure === connect;
  if (needsConnection) {
    const message = fixedServer() ? null : t("signIn.offlineHelp");
    return <Banner tone="red" icon="cloud-offline" title={connect} message={message} />;
  }
  if (!failure || failure === connect) return null;
  return <Banner tone="red" icon="alert-circle" message={failure} />;
}
