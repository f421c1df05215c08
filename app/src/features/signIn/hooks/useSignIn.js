import { codeRequest, signInRequest } from "@osr/domain/accounts";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useLinkingURL } from "expo-linking";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../../api/errors";
import { forgetLink } from "../../../helpers/incomingLink";
import { fixedServer, invitationIn, serverAddress } from "../../../helpers/server";
import { useForm } from "../../../hooks/useForm";
import { useSession } from "../../../hooks/useSession";
import { finishSignOut, requestCode, signIn } from "../api/signIn";

const RETRY_MS = 10_000;

const withServer = { server: serverAddress };
const askForCode = codeRequest.extend(withServer);
const verify = signInRequest.safeExtend(withServer);

const byEmail = (...secrets) => ({ fields: ["email", ...secrets], blamed: secrets[0] });

/**
 * What each step sends, and the field that is `blamed` if that proves wrong. A step with `next`
 * asks for a code and moves on.
 */
const STEPS = {
  email: { ...byEmail(), next: "code" },
  code: byEmail("code"),
  // A phone may close the app while its owner reads the mail.
  received: byEmail("code"),
  password: byEmail("password"),
  forgot: { ...byEmail(), next: "reset" },
  reset: byEmail("code", "newPassword"),
  worker: { fields: ["workerId", "password"], blamed: "password" },
  activate: { fields: ["workerId", "activationCode", "newPassword"], blamed: "activationCode" },
};

const BLANK = {
  email: "",
  workerId: "",
  code: "",
  activationCode: "",
  password: "",
  newPassword: "",
};

/** The worker id's field takes an address too, for someone who was invited by email and given a slip. */
function requestOf(values, fields) {
  const request = Object.fromEntries(["server", ...fields].map((name) => [name, values[name]]));
  const { workerId, ...rest } = request;
  return workerId?.includes("@") ? { ...rest, email: workerId } : request;
}

/** After a lost reply, or when an old slip is scanned again, the code is spent and the password works. */
async function signInOrActivate(input) {
  try {
    await signIn(input);
  } catch (error) {
    const { activationCode, newPassword, ...name } = input;
    if (!activationCode || error.kind !== "unauthorized") throw error;
    await signIn({ ...name, password: newPassword }).catch(() => Promise.reject(error));
  }
}

export function useSignIn() {
  const { t } = useTranslation("account");
  const session = useSession();
  const link = useLinkingURL();
  const [step, setStep] = useState("email");
  const { next, fields, blamed } = STEPS[step];

  function explain(error) {
    const { kind, reason } = error;
    if (kind === "unauthorized") throw new ApiError(kind, { fields: { [blamed]: reason } });
    if (kind === "offline") throw new ApiError(kind, { reason: t("signIn.offline") });
    if (kind === "notApi" && !fixedServer()) {
      throw new ApiError(kind, { fields: { server: t("signIn.notOurServer") } });
    }
    throw error;
  }

  const form = useForm({
    schema: next ? askForCode : verify,
    initial: { server: session.server ?? "", ...BLANK },
    toInput: (values) => requestOf(values, fields),
    onSubmit: async (input) => {
      // A slip's code should not stay in the address bar.
      if (invitationIn(link).activationCode) forgetLink();
      if (!next) return signInOrActivate(input).catch(explain);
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

  function fillFrom(anyLink) {
    const { server, email, activationCode } = invitationIn(anyLink);
    if (server && !fixedServer()) form.set("server", server);
    if (email) form.set("email", email);
    if (!activationCode) return;
    form.set("activationCode", activationCode);
    goTo("activate");
  }

  const followLink = useEffectEvent(fillFrom);
  useEffect(() => followLink(link), [link]);

  const resend = useMutation({
    mutationFn: () => requestCode(askForCode.parse(form.values)).catch(explain),
  });

  useQuery({
    queryKey: ["signOut"],
    queryFn: () => finishSignOut(session.server),
    refetchInterval: ({ state }) => state.status === "error" && RETRY_MS,
    refetchIntervalInBackground: true,
  });

  return { step, goTo, fillFrom, form, resend, endedBecause: session.endedBecause };
}
