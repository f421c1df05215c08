import { randomBytes } from "node:crypto";
import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await createTable(db, "secrets", { name: "key", value: "text" }, ["name"]);
  await db
    .insertInto("secrets")
    .values({ name: "accounts", value: randomBytes(32).toString("base64url") })
    .execute();

  await createTable(db, "sessions", {
    id: "id",
    subject: "key",
    // Only until the address belongs to a user.
    email: "key?",
    generation: "integer",
    expiresAt: "time",
  });
  await createIndex(db, "sessions", ["subject"]);

  await createTable(
    db,
    "signInCodes",
    { subject: "key", digest: "key", tries: "integer", expiresAt: "time" },
    ["subject"],
  );
  await createTable(
    db,
    "attempts",
    { subject: "key", kind: "key", count: "integer", expiresAt: "time" },
    ["subject", "kind"],
  );
  await createTable(db, "passwords", { subject: "key", hash: "text" }, ["subject"]);

  await db.schema
    .alterTable("users")
    .addColumn("nameKey", dialectOf(db).types.key, (column) => column.notNull().defaultTo(""))
    .execute();
  await createIndex(db, "users", ["orgId", "nameKey", "id"]);
}
