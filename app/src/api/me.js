import { me } from "@osr/domain/accounts";
import { currentSession } from "../redux/store";
import { api } from "./client";
import { ApiError } from "./errors";
import { identify } from "./session";

/** Moves the session on if the person has become a member, or stopped being one, meanwhile. */
export async function fetchMe() {
  const asked = currentSession();
  const reply = await api.get("/me", me);
  const userId = reply.user?.id ?? null;
  if (userId === asked.userId) return reply;
  if (asked === currentSession()) await identify(userId);
  throw new ApiError("unauthorized");
}
