import { useTranslation } from "react-i18next";
import { Banner, Button, Inline, Text, TextField, toast } from "../../components";
import {
  CodeField,
  PasswordField,
  StandInNotice,
  useAwaitsOperator,
  useServerFacts,
  useSignIn,
  WelcomeFrame,
} from "../../features/account";
import { fixedServer, serverAddress } from "../../helpers/server";
import { useOnline } from "../../hooks/useOnline";
import { chooseLanguage } from "../../locales/preference";

/** The steps that each step's links lead to. */
const LINKS = {
  email: ["password", "received"],
  received: ["email"],
  password: ["email", "forgot"],
  forgot: ["password"],
};

export default function SignInScreen() {
  const { t, i18n } = useTranslation("account");
  const { step, goTo, form, resend, endedBecause } = useSignIn();
  const awaitsCode = step === "code" || step === "reset";
  const otherLanguage = i18n.language === "en" ? "es" : "en";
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
      {awaitsCode ? (
        <CodeFields
          server={server}
          email={form.values.email.trim()}
          input={input}
          resetting={step === "reset"}
        />
      ) : (
        <AddressFields input={input} step={step} />
      )}
      <Problem failure={form.failure} />
      <Button label={t(`signIn.submit.${step}`)} busy={form.busy} onPress={form.submit} />
      <Inline wrap gap={0} style={{ justifyContent: "center" }}>
        {LINKS[step]?.map((to) => (
          <Button key={to} variant="plain" label={t(`signIn.to.${to}`)} onPress={() => goTo(to)} />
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
      <StandInNotice server={server} />
      <Button
        variant="plain"
        icon="language"
        label={t(`language.${otherLanguage}`)}
        onPress={() => chooseLanguage(otherLanguage)}
      />
    </WelcomeFrame>
  );
}

function AddressFields({ input, step }) {
  const { t } = useTranslation("account");
  const plain = { autoCapitalize: "none", autoCorrect: false };
  return (
    <>
      {step === "forgot" && <Text center>{t("signIn.forgotHelp")}</Text>}
      {!fixedServer() && (
        <TextField
          label={t("signIn.server")}
          help={t("signIn.serverHelp")}
          inputMode="url"
          {...plain}
          {...input("server")}
        />
      )}
      <TextField
        label={t("email")}
        inputMode="email"
        autoComplete="email"
        {...plain}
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
