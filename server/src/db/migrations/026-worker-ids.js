import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  const users = db.schema.alterTable("users");
  await users.addColumn("workerId", dialectOf(db).types.key).execute();
  // Whether the person has entered a code that was sent to their address.
  await users.addColumn("emailConfirmed", "boolean").execute();
  // Whether a payroll file has ever listed the person.
  await users.addColumn("onPayroll", "boolean").execute();
  await createIndex(db, "users", ["workerId", "orgId"], { unique: true });
  await db
    .updateTable("users")
    .set({ emailConfirmed: true })
    .where("authSubject", "is not", null)
    .execute();

  await createTable(db, "activationCodes", {
    userId: "id",
    seed: "key",
    issuedById: "key",
    expiresAt: "time",
  });
  await createTable(db, "accountResets", { id: "id", userId: "key", byId: "key?", at: "time" });
  await createIndex(db, "accountResets", ["userId"]);
}
