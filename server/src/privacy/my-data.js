import { setImmediate as nextTurn } from "node:timers/promises";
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

/** A query's rows, read a page at a time in the order of `columns`, which must tell them apart. */
async function* rowsBy(columns, query) {
  const places = columns.map((column, at) => `place${at}`);
  const ordered = columns
    .reduce((each, column, at) => each.select(`${column} as ${places[at]}`).orderBy(column), query)
    .limit(ROWS_AT_ONCE);
  for (let page = ordered; page; await nextTurn()) {
    const rows = await page.execute();
    for (const row of rows) {
      yield Object.fromEntries(Object.entries(row).filter(([name]) => !places.includes(name)));
    }
    const last = rows.length === ROWS_AT_ONCE && places.map((name) => rows.at(-1)[name]);
    page = last && ordered.where((eb) => eb(eb.refTuple(...columns), ">", eb.tuple(...last)));
  }
}

/** The rows that name a person, apart from their reports. */
const LISTS = {
  comments: (db, userId) =>
    rowsBy(
      ["comments.seq"],
      db
        .selectFrom("comments")
        .innerJoin("reports", "reports.id", "comments.reportId")
        .select(["number as report", "text", "at"])
        .where("comments.authorId", "=", userId),
    ),
  actions: (db, userId) =>
    rowsBy(
      ["actions.status", "dueDate", "actions.id"],
      db
        .selectFrom("actions")
        .innerJoin("reports", "reports.id", "actions.reportId")
        .select(["number as report", "title", "description", "actions.status"])
        .select(["dueDate", "doneAt", "doneNote"])
        .where("ownerId", "=", userId),
    ),
  meToo: (db, userId) =>
    rowsBy(
      ["entryId"],
      db
        .selectFrom("boardVoices")
        .innerJoin("boardEntries", "boardEntries.id", "entryId")
        .select("title")
        .where("userId", "=", userId),
    ),
  coursesAttended: (db, userId) =>
    rowsBy(
      ["id"],
      db
        .selectFrom("courses")
        .select(["title", "date"])
        .where(sql`cast("attendeeIds" as text)`, "like", `%${userId}%`),
    ),
  covers: (db, userId) =>
    rowsBy(["id"], db.selectFrom("covers").select(["from", "to"]).where("userId", "=", userId)),
  checks: (db, userId) =>
    rowsBy(
      ["checks.submittedAt", "checks.seq"],
      withCheckSummary(db.selectFrom("checks"))
        .clearSelect()
        .select(["form.title as form", "area.name as area", "checks.submittedAt"])
        .select(["checks.summary", "checks.answers", "reports.number as report"])
        .where("checks.authorId", "=", userId),
    ),
  remindersAnswered: (db, userId) =>
    rowsBy(
      ["dueAt", "scheduleId"],
      db
        .selectFrom("reminderAnswers")
        .select(["dueAt", "off"])
        .where((eb) => eb.and({ userId, fulfilled: true })),
    ),
  // Not which report each was about: the person may no longer see it.
  notifications: (db, userId) =>
    rowsBy(
      ["id"],
      db.selectFrom("notifications").select(["kind", "at"]).where("userId", "=", userId),
    ),
  devices: (db, userId) =>
    rowsBy(
      ["registeredAt", "token"],
      db.selectFrom("devices").select(["registeredAt", "wokeAt"]).where("userId", "=", userId),
    ),
  passwordResets: (db, userId) =>
    rowsBy(["id"], db.selectFrom("accountResets").select("at").where("userId", "=", userId)),
};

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
  for (const [name, rowsOf] of Object.entries(LISTS)) {
    yield* listChunks(name, rowsOf(ctx.db, viewer.user.id));
  }
  yield "\n}\n";
}
