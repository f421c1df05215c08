import { sql } from "kysely";
import { withCheckSummary } from "../checklists/queries.js";
import { toIso } from "../time.js";
import { ownReports } from "./own-reports.js";

const ROWS_AT_ONCE = 200;
const TIMES = [
  "at",
  "submittedAt",
  "dueAt",
  "doneAt",
  "createdAt",
  "joinedAt",
  "registeredAt",
  "wokeAt",
];

/** The rows that name a person, apart from their reports. Each query needs a fixed order. */
const LISTS = {
  comments: (db, userId) =>
    db
      .selectFrom("comments")
      .innerJoin("reports", "reports.id", "comments.reportId")
      .select(["number as report", "text", "at"])
      .where("comments.authorId", "=", userId)
      .orderBy("comments.seq"),
  actions: (db, userId) =>
    db
      .selectFrom("actions")
      .innerJoin("reports", "reports.id", "actions.reportId")
      .select(["number as report", "title", "description", "actions.status"])
      .select(["dueDate", "doneAt", "doneNote"])
      .where("ownerId", "=", userId)
      .orderBy("actions.id"),
  meToo: (db, userId) =>
    db
      .selectFrom("boardVoices")
      .innerJoin("boardEntries", "boardEntries.id", "entryId")
      .select("title")
      .where("userId", "=", userId)
      .orderBy("entryId"),
  coursesAttended: (db, userId) =>
    db
      .selectFrom("courses")
      .select(["title", "date"])
      .where(sql`cast("attendeeIds" as text)`, "like", `%${userId}%`)
      .orderBy("id"),
  covers: (db, userId) =>
    db.selectFrom("covers").select(["from", "to"]).where("userId", "=", userId).orderBy("id"),
  checks: (db, userId) =>
    withCheckSummary(db.selectFrom("checks"))
      .clearSelect()
      .select(["form.title as form", "area.name as area", "checks.submittedAt"])
      .select(["checks.summary", "checks.answers", "reports.number as report"])
      .where("checks.authorId", "=", userId)
      .orderBy("checks.submittedAt")
      .orderBy("checks.seq"),
  remindersAnswered: (db, userId) =>
    db
      .selectFrom("reminderAnswers")
      .select(["dueAt", "off"])
      .where((eb) => eb.and({ userId, fulfilled: true }))
      .orderBy("dueAt"),
  // Not which report each was about: the person may no longer see it.
  notifications: (db, userId) =>
    db
      .selectFrom("notifications")
      .select(["kind", "at"])
      .where("userId", "=", userId)
      .orderBy("id"),
  devices: (db, userId) =>
    db
      .selectFrom("devices")
      .select(["registeredAt", "wokeAt"])
      .where("userId", "=", userId)
      .orderBy("registeredAt"),
  passwordResets: (db, userId) =>
    db.selectFrom("accountResets").select("at").where("userId", "=", userId).orderBy("id"),
};

async function* rowsOf(query) {
  for (let offset = 0; ; offset += ROWS_AT_ONCE) {
    const rows = await query.limit(ROWS_AT_ONCE).offset(offset).execute();
    yield* rows;
    if (rows.length < ROWS_AT_ONCE) return;
  }
}

const toJson = (record) =>
  JSON.stringify(
    record,
    (key, value) => (TIMES.includes(key) && typeof value === "number" ? toIso(value) : value),
    2,
  );

async function* listChunks(name, records) {
  yield `,\n"${name}": [`;
  let separator = "\n";
  for await (const record of records) {
    yield separator + toJson(record);
    separator = ",\n";
  }
  yield "]";
}

async function profileOf(db, { user, org }) {
  const areas = await db
    .selectFrom("areas")
    .select(["id", "name"])
    .where("orgId", "=", org.id)
    .execute();
  const row = await db
    .selectFrom("users")
    .select(["displayName", "email", "workerId", "role", "language", "createdAt", "joinedAt"])
    .select((eb) =>
      eb.selectFrom("shifts").select("name").where("id", "=", user.shiftId).as("shift"),
    )
    .where("id", "=", user.id)
    .executeTakeFirstOrThrow();
  const own = areas.filter(({ id }) => user.areaIds.includes(id)).map(({ name }) => name);
  return { organisation: org.name, ...row, areas: own.sort() };
}

/** What is held about the viewer, as the pieces of one JSON document. */
export async function* myDataChunks(ctx, viewer) {
  yield `{\n"profile": ${toJson(await profileOf(ctx.db, viewer))}`;
  yield* listChunks("reports", ownReports(ctx, viewer));
  for (const [name, select] of Object.entries(LISTS)) {
    yield* listChunks(name, rowsOf(select(ctx.db, viewer.user.id)));
  }
  yield "\n}\n";
}
