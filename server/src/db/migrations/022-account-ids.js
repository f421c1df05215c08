import { domainToUnicode } from "node:url";
import { createIndex } from "../columns.js";

/** A domain such as `xn--pea-8ma.example` is now stored as people write it, `peña.example`. */
async function spellOutDomains(db) {
  const encoded = db.selectFrom("users").select(["id", "email"]).where("email", "like", "%@%xn--%");
  for (const { id, email } of await encoded.execute()) {
    const [name, domain] = email.split("@");
    const spelt = `${name}@${domainToUnicode(domain) || domain}`;
    await db.updateTable("users").set({ email: spelt }).where("id", "=", id).execute();
  }
}

/*
 * An account's id used to be worked out from its address. The stored values stay, now as plain ids,
 * so every password and session goes on working.
 */
export async function up(db) {
  await spellOutDomains(db);
  await db.schema.dropIndex("sessions_subject").execute();
  for (const table of ["sessions", "signInCodes", "attempts", "passwords"]) {
    await db.schema.alterTable(table).renameColumn("subject", "accountId").execute();
  }
  await createIndex(db, "sessions", ["accountId"]);
  await createIndex(db, "sessions", ["email"], { whereSet: "email" });

  // A session used to be ended by moving its expiry to that moment.
  await db.schema.alterTable("sessions").addColumn("ended", "boolean").execute();
  await db
    .updateTable("sessions")
    .set({ ended: true })
    .where("expiresAt", "<=", Date.now())
    .execute();
}
