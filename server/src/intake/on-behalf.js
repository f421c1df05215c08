import { can } from "@osr/domain/access";
import { isMember } from "../accounts/users.js";
import { invalid, notAllowed } from "../refusal.js";

const refusal = (key) => invalid({ onBehalfOfId: { key } });

export const notOwnArea = () => refusal("guests:not_own_area");

/** An admin holds the code to an account that nobody has signed in to, and would find the report there. */
export const cannotHideYet = () => refusal("guests:cannot_hide_yet");

const notAMember = () => refusal("guests:not_a_member");

/** Whose report it is: the sender's, or that of the member on whose behalf they enter it. */
export async function findAuthor(db, sender, onBehalfOfId) {
  if (!onBehalfOfId || onBehalfOfId === sender.id) return sender;
  if (!can(sender, "triage")) throw notAllowed();
  return db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.and({ id: onBehalfOfId, orgId: sender.orgId, active: true }))
    .where(isMember)
    .executeTakeFirstOrThrow(notAMember);
}
