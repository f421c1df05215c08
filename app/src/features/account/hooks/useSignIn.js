import { codeRequest, signInRequest } from "@osr/domain/accounts";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useLinkingURL } from "expo-linking";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../../api/errors";
import { fixedServer, invitationIn, serverAddress } from "../../../helpers/server";
import { useForm } from "../../../hooks/useForm";
import { useSession } from "../../../hooks/useSession";
import { finishSignOut, requestCode, signIn } from "../api/account";

const RETRY_MS = 10_000;

const withServer = { server: serverAddress };
const askForCode = codeRequest.extend(withServer);
const verify = signInRequest.safeExtend(withServer);

/** What each step sends besides the address. A step with `next` asks for a code and moves on. */
const STEPS = {
  email: { next: "code", fields: [] },
  code: { fields: ["code"] },
  // A phone may close the app while its owner reads the mail.
  received: { fields: ["code"] },
  password: { fields: ["password"] },
  forgot: { next: "reset", fields: [] },
  reset: { fields: ["code", "newPassword"] },
};

export function useSignIn() {
  const { t } = useTranslation("account");
  const session = useSession();
  const [step, setStep] = useState("email");
  const { next, fields } = STEPS[step];

  function explain(error) {
    const { kind, reason } = error;
    if (kind === "unauthorized") throw new ApiError(kind, { fields: { [fields[0]]: reason } });
    if (kind === "offline") throw new ApiError(kind, { reason: t("signIn.offline") });
    if (kind === "notApi" && !fixedServer()) {
      throw new ApiError(kind, { fields: { server: t("signIn.notOurServer") } });
    }
    throw error;
  }

  const form = useForm({
    schema: next ? askForCode : verify,
    initial: { server: session.server ?? "", email: "", code: "", password: "", newPassword: "" },
    toInput: (values) =>
      Object.fromEntries(["server", "email", ...fields].map((name) => [name, values[name]])),
    onSubmit: async (input) => {
      if (!next) return signIn(input).catch(explain);
      try {
        await requestCode(input);
        goTo(next);
      } catch (error) {
        // Someone else may have used up the requests, and the code that they caused works as well.
        if (error.code === "code_already_sent") goTo(next);
        explain(error);
      }
    },
  });

  function goTo(another) {
    form.set("code", "");
    form.clearErrors();
    setStep(another);
  }

  const link = useLinkingURL();
  const accept = useEffectEvent(({ server, email }) => {
    if (server && !fixedServer()) form.set("server", server);
    if (email) form.set("email", email);
  });
  useEffect(() => accept(invitationIn(link)), [link]);

  const resend = useMutation({
    mutationFn: () => requestCode(askForCode.parse(form.values)).catch(explain),
  });

  useQuery({
    queryKey: ["signOut"],
    queryFn: () => finishSignOut(session.server),
    refetchInterval: ({ state }) => state.status === "error" && RETRY_MS,
    refetchIntervalInBackground: true,
  });

  return { step, goTo, form, resend, endedBecause: session.endedBecause };
}
