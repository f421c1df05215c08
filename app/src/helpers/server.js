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

/** The `server` and `email` of an invitation link, where it has them. */
export function invitationIn(link) {
  const query = new URLSearchParams(link?.split("?")[1]);
  return { server: query.get("server"), email: query.get("email") };
}
