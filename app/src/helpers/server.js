import { addProblem } from "@osr/domain/fields";
import { Platform } from "react-native";
import { z } from "zod";

/** The web app talks to the server that served it. A phone has to be told. */
export const fixedServer = () => (Platform.OS === "web" ? globalThis.location.origin : null);

function originOf(typed) {
  try {
    const url = new URL(typed.includes("://") ? typed : `https://${typed}`);
    return /^https?:$/.test(url.protocol) ? url.origin.toLowerCase() : null;
  } catch {
    return null;
  }
}

/** What a person types or pastes, such as a host or a whole link, as the server's origin. */
export const serverAddress = z
  .string()
  .trim()
  .transform((typed, context) => {
    const origin = /\s/.test(typed) ? null : originOf(typed);
    if (!origin) addProblem(context, { key: "account:signIn.badServer" });
    return origin;
  });

/** The code follows a `#`, which a browser does not send, so that no proxy's log holds it. */
export const slipLink = (server, activationCode) =>
  `${server}/app/sign-in#activation=${activationCode}`;

/** The `server`, `email` and `activationCode` of an invitation's or a slip's link, where it has them. */
export function invitationIn(link) {
  const [address, rest] = link?.split(/[?#]/) ?? [];
  const query = new URLSearchParams(rest);
  const activationCode = query.get("activation");
  const server = query.get("server") ?? (activationCode && originOf(address));
  return { server, email: query.get("email"), activationCode };
}

/** Whether no other device can reach the server at this address. */
export const isLocalOnly = (server) =>
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/.test(server);
