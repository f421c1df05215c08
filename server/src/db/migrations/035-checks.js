import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

const FORM = { templateId: "key", templateVersion: "integer", category: "key" };

async function createTables(db) {
  await createTable(db, "checks", {
    ...{ seq: "seq", id: "key", orgId: "key", clientId: "key", ...FORM },
    ...{ authorId: "key", enteredById: "key?", areaId: "key?", managementOnly: "boolean" },
    ...{ day: "key", submittedAt: "time", receivedAt: "time", summary: "text?" },
    // The failed questions with commas between them, and their report. Null if the check passed.
    ...{ failedIds: "text?", reportId: "key?", answers: "json" },
  });
  await createIndex(db, "checks", ["id"], { unique: true });
  await createIndex(db, "checks", ["authorId", "clientId"], { unique: true });
  for (const column of ["orgId", "areaId", "authorId", "templateId"]) {
    await createIndex(db, "checks", [column, "submittedAt", "seq"]);
  }
  await createIndex(db, "checks", ["orgId", "submittedAt", "seq", "reportId"], {
    whereSet: "reportId",
  });

  const key = { orgId: "key", day: "key", areaKey: "key", ...FORM };
  Object.assign(key, { managementOnly: "boolean", marks: "key" });
  const counts = { ...key, passed: "integer", failed: "integer" };
  await createTable(db, "checkCounts", counts, Object.keys(key));
  await createTable(db, "checkFailures", { key: "key", reportId: "key" }, ["key", "reportId"]);
}

/**
 * A question that still reads as it came passes on "Yes". One that was reworded or added passes on
 * the answer that calls up no follow-up, and is left alone if that does not tell.
 */
function passValuesOf(question, questions, first) {
  if (question.kind !== "yes_no") return null;
  if (first.some(({ label }) => label === question.label)) return [true];
  const followedUp = questions
    .filter(({ showIf }) => showIf?.questionId === question.id)
    .flatMap(({ showIf }) => showIf.values);
  const quiet = [true, false].filter((value) => !followedUp.includes(value));
  return quiet.length === 1 ? quiet : null;
}

/** As a new version, so that what is waiting on a phone still arrives as a report. */
async function giveWeeklyChecksPassingAnswers(db) {
  const forms = await db
    .selectFrom("templates")
    .select(["id", "version"])
    .where("starter", "=", "weekly_check")
    .execute();
  for (const { id, version } of forms) {
    const versionNumbered = (number) =>
      db
        .selectFrom("templateVersions")
        .selectAll()
        .where((eb) => eb.and({ templateId: id, version: number }))
        .executeTakeFirstOrThrow();
    const [first, latest] = [await versionNumbered(1), await versionNumbered(version)];
    const questions = latest.questions.map((question) => ({
      ...question,
      passValues: passValuesOf(question, latest.questions, first.questions),
    }));
    await db
      .insertInto("templateVersions")
      .values({ ...latest, version: version + 1, questions: JSON.stringify(questions) })
      .execute();
    await db
      .updateTable("templates")
      .set({ version: version + 1 })
      .where("id", "=", id)
      .execute();
  }
}

export async function up(db) {
  const add = (table, column, type) =>
    db.schema.alterTable(table).addColumn(column, type).execute();
  await createTables(db);
  await add("photos", "checkId", dialectOf(db).types.key);
  await add("reminderAnswers", "off", "boolean");
  await add("reminderTallies", "ofChecks", "boolean");
  await giveWeeklyChecksPassingAnswers(db);
}
