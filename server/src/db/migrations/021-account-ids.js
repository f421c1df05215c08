import { createIndex } from "../columns.js";

/*
 * An account's id used to be worked out from its address. The stored values stay, now as plain ids,
 * so every password and session goes on working.
 */
export async function up(db) {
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
