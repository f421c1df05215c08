import { createTable } from "../columns.js";

export async function up(db) {
  await createTable(db, "mailFailures", { email: "id", cause: "key", reply: "key", since: "time" });
}
