import { randomUUID } from "node:crypto";
import { v7 } from "uuid";
import { announceUser } from "../accounts/announce.js";
import { closeAccount } from "../accounts/deletion.js";
import { cutLoose } from "./cut-loose.js";

/**
 * For when someone gets into an account that is in use by a way that an admin controls: an
 * activation code that the admin `byId` issued, or else an address that an admin entered. It may be
 * the owner or that admin, and nothing can tell which. So the user gets a new account, with no
 * password, no sessions and nothing confidential, and a record that they cannot remove.
 */
export async function resetAccount(tx, user, byId) {
  await closeAccount(tx, user);
  await cutLoose(tx, user);
  const record = { id: v7(), userId: user.id, byId, at: tx.now };
  await tx.db.insertInto("accountResets").values(record).execute();
  const authSubject = randomUUID();
  await tx.db.updateTable("users").set({ authSubject }).where("id", "=", user.id).execute();
  announceUser(tx, user.id);
  return { ...user, authSubject };
}
