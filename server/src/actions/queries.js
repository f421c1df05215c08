import { verbsOn } from "../http/guard.js";
import { invalid } from "../refusal.js";
import { selectActions } from "./present.js";
import { isMember } from "../accounts/users.js";

export const findAction = (db, id) =>
  selectActions(db).where("actions.id", "=", id).executeTakeFirst();

/** For a route's `config.needs`: "read" or "work". */
export const onAction = verbsOn("action", findAction);

export async function checkOwner(tx, ownerId, field = "ownerId") {
  const owner = await tx.db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.and({ id: ownerId, orgId: tx.org.id, active: true }))
    .where(isMember)
    .executeTakeFirst();
  if (!owner) throw invalid({ [field]: { key: "actions:not_a_member" } });
}
