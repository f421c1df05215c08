import { wroteReport } from "@osr/domain/access";
import { worksOn } from "@osr/domain/actions";
import { verbsOn } from "../http/guard.js";
import { invalid, notFound } from "../refusal.js";
import { selectActions } from "./present.js";

export const findAction = (db, id) =>
  selectActions(db).where("actions.id", "=", id).executeTakeFirst();

/** For a route's `config.needs`: "read" or "work". */
export const onAction = verbsOn("action", findAction);

/** The action, or a 404 unless the user owns it or can see its report. */
export async function findVisibleAction(db, user, id) {
  const row = await selectActions(db).where("actions.id", "=", id).executeTakeFirst();
  if (!row || !(worksOn(user, row) || wroteReport(user, row))) throw notFound();
  return row;
}

export async function checkOwner(tx, ownerId) {
  const owner = await tx.db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.and({ id: ownerId, orgId: tx.org.id, active: true }))
    .executeTakeFirst();
  if (!owner) throw invalid({ ownerId: { key: "actions:not_a_member" } });
}
