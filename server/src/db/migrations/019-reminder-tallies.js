import { sql } from "kysely";
import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";
import { insertRows } from "../insert.js";

/*
 * Reminder figures move from a row for each person to a count for each group. Earlier versions did
 * not keep anyone's area at the due time, so past reminders are grouped by the areas of today.
 */

async function groupByPresentArea(db) {
  await createTable(db, "presentAreas", { userId: "id", areaId: "key" });
  const users = await db
    .selectFrom("users")
    .select(["id", "areaIds"])
    .where("joinedAt", "is not", null)
    .execute();
  const placed = users.filter(({ areaIds }) => areaIds.length > 0);
  const rows = placed.map(({ id, areaIds }) => ({ userId: id, areaId: areaIds[0] }));
  await insertRows(db, "presentAreas", rows);
  await sql`update "reminderDues" set "areaId" =
    (select "areaId" from "presentAreas" where "userId" = "reminderDues"."userId")`.execute(db);
  await db.schema.dropTable("presentAreas").execute();
}

export async function up(db) {
  const { key } = dialectOf(db).types;
  await db.schema.dropIndex("reminderDues_orgId_dueAt_userId_answeredOpenly").execute();
  await db.schema.alterTable("reminderDues").dropColumn("answeredOpenly").execute();
  await db.schema.alterTable("reminderDues").addColumn("areaId", key).execute();
  await db.schema.alterTable("schedules").addColumn("openDueAt", "bigint").execute();
  await createTable(
    db,
    "reminderTallies",
    {
      ...{ orgId: "key", scheduleId: "key", dueAt: "time", areaId: "key" },
      ...{ due: "integer", answered: "integer" },
    },
    ["scheduleId", "dueAt", "areaId"],
  );
  await createIndex(db, "reminderTallies", ["orgId", "dueAt"]);

  // An early answer used to make its row ahead of delivery. `reminderAnswers` holds it as well.
  await sql`delete from "reminderDues" where exists (select 1 from schedules
    where id = "scheduleId" and ("dueAt" > "deliverAt"
      or ("dueAt" = "deliverAt" and "userId" > "deliveredTo")))`.execute(db);
  await groupByPresentArea(db);
  await sql`update schedules set "openDueAt" = (select max("dueAt") from "reminderDues"
    where "scheduleId" = schedules.id and "dueAt" >= "startsAt") where active`.execute(db);
  await sql`insert into "reminderTallies" ("orgId", "scheduleId", "dueAt", "areaId", due, answered)
    select dues."orgId", "scheduleId", "dueAt", "areaId", count(*), count(*) filter (where fulfilled)
    from "reminderDues" as dues
    left join "reminderAnswers" using ("scheduleId", "dueAt", "userId")
    join schedules on schedules.id = "scheduleId"
    where "areaId" is not null and ("openDueAt" is null or "dueAt" < "openDueAt")
    group by dues."orgId", "scheduleId", "dueAt", "areaId"
    having count(*) >= 5`.execute(db);
}
