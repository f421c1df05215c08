import { signalMembers } from "../live/signals.js";

/** Call when someone may have joined or left the committee. The form tells authors if there is one. */
export async function noteCommittee(tx) {
  const seated = await tx.db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.and({ orgId: tx.org.id, committee: true, active: true }))
    .executeTakeFirst();
  await tx.db
    .updateTable("orgs")
    .set({ hasCommittee: Boolean(seated) })
    .where("id", "=", tx.org.id)
    .execute();
  signalMembers(tx, "me");
}
