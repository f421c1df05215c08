import { accessToken } from "../../../api/client";
import { fetchMe } from "../../../api/me";
import { restoreSession } from "../../../api/session";
import { logError } from "../../../helpers/log";
import { restoreLanguage } from "../../../locales/preference";
import { currentSession } from "../../../redux/store";
import { hearWhileClosed, silence } from "../../reminders";
import { sendWaiting } from "./sendWaiting";

/** Asking who is signed in also renews a token that has lapsed. */
async function signedInUser() {
  const session = currentSession();
  if (!session.userId) return null;
  const { user } = await fetchMe();
  const token = await accessToken();
  return session === currentSession() ? { user, pass: { ...session, token } } : null;
}

async function hear(signingIn, sending) {
  try {
    const { user } = (await signingIn) ?? {};
    if (user) await hearWhileClosed(user, sending);
    return true;
  } catch (error) {
    logError("hearing with the app closed", error);
    return false;
  } finally {
    if (!currentSession().userId) await silence();
  }
}

/** What a phone does each time that it wakes the closed app. Gives whether all of it worked. */
export async function runPhoneTask() {
  // An app that is merely out of sight has its session already, and the task must share that one.
  if (!currentSession().server) await Promise.all([restoreSession(), restoreLanguage()]);
  const signingIn = signedInUser();
  const sending = sendWaiting(signingIn.then((signedIn) => signedIn?.pass));
  return (await Promise.all([sending, hear(signingIn, sending)])).every(Boolean);
}
