import { sql } from "kysely";
import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await createTable(
    db,
    "reportFacts",
    {
      orgId: "key",
      block: "integer",
      earliest: "time",
      latest: "time",
      codes: "json",
      bytes: "bytes",
    },
    ["orgId", "block"],
  );
  if (dialectOf(db).name === "postgres") {
    // A block is rewritten with every batch of reports; compressing it would cost more than it saves.
    await sql`alter table "reportFacts" alter bytes set storage external`.execute(db);
  }

  const asked = ["submittedAt", "topic", "authorId", "confidential", "number", "areaId"];
  await createIndex(db, "reports", ["orgId", ...asked], { whereSet: "topic" });
  const done = ["doneOn", "areaId", "controlLevel", "firstDueDate"];
  await createIndex(db, "actions", ["orgId", ...done], { whereSet: "doneOn" });
  await createIndex(db, "reminderDues", ["orgId", "dueAt", "userId", "answeredOpenly"]);
}
