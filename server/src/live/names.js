import { signalMembers } from "./signals.js";

/**
 * Call when a name that other records show has changed or gone. Every app of the organisation then
 * drops what it has kept, at once or when it next connects. All are told alike, since telling only
 * those who had seen the name would point at a hidden author's reports.
 */
export async function announceNames(tx) {
  await tx.db
    .updateTable("orgs")
    .set((eb) => ({ namesVersion: eb("namesVersion", "+", 1) }))
    .where("id", "=", tx.org.id)
    .execute();
  signalMembers(tx, "me");
}
