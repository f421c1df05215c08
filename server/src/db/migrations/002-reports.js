import { sql } from "kysely";
import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

const HINTED = ["orgId", "areaId", "authorId", "status", "category", "severity"];
const HINTS = HINTED.map((column) => `' _' || coalesce(new."${column}", 'none')`).join(" || ");
const rowIdOf = (row) => `(cast("${row}"."inboxKey" as integer) << 26 | "${row}"."seq")`;
const ADD_ENTRY = `insert into "reportWords" (rowid, words)
  values (${rowIdOf("new")}, new.words || replace(${HINTS}, '-', ''))`;

/** The index of reports' words as it was released. Today's form of it is in dialect-words.js. */
const WORD_INDEX = {
  sqlite: [
    `create virtual table "reportWords" using fts5(words, content = '',
      contentless_delete = 1, detail = none, tokenize = "ascii tokenchars '_'")`,
    `create trigger "reportWordsAdd" after insert on reports begin ${ADD_ENTRY}; end`,
    `create trigger "reportWordsMove"
      after update of "inboxKey", ${HINTED.map((column) => `"${column}"`).join(", ")} on reports
      begin delete from "reportWords" where rowid = ${rowIdOf("old")}; ${ADD_ENTRY}; end`,
  ],
  postgres: [
    `create index "reportWords" on reports using gin (array_to_tsvector(string_to_array(words, ' ')))`,
    `create index "reportOrder" on reports ("inboxKey", seq)`,
  ],
};

export async function up(db) {
  await createTable(db, "reports", {
    seq: "seq",
    id: "key",
    orgId: "key",
    number: "integer",
    clientId: "key?",
    templateId: "key",
    templateVersion: "integer",
    authorId: "key?",
    confidential: "boolean",
    imported: "boolean",
    areaId: "key?",
    category: "key",
    severity: "integer?",
    status: "key",
    inboxKey: "bigint",
    dangerNow: "boolean",
    hazardClass: "key?",
    topic: "key?",
    submittedAt: "time",
    receivedAt: "time",
    firstResponseAt: "time?",
    resolvedAt: "time?",
    confirmedAt: "time?",
    round: "integer",
    needsAction: "boolean",
    nextDueDate: "key?",
    fixWorked: "boolean?",
    riskLevel: "key?",
    cause: "key?",
    duplicateOfId: "key?",
    followUpOfId: "key?",
    topicLabel: "text?",
    summary: "text",
    assessment: "json?",
    original: "json?",
    words: "text",
    answers: "json",
  });
  await createIndex(db, "reports", ["id"], { unique: true });
  await createIndex(db, "reports", ["orgId", "number"], { unique: true });
  await createIndex(db, "reports", ["authorId", "clientId"], { unique: true });
  await createIndex(db, "reports", ["authorId", "submittedAt", "seq", "status"]);
  await createIndex(db, "reports", ["orgId", "submittedAt", "seq"]);
  const inbox = ["status", "inboxKey", "seq", "category", "nextDueDate"];
  await createIndex(db, "reports", ["orgId", ...inbox]);
  await createIndex(db, "reports", ["areaId", ...inbox]);
  for (const column of ["duplicateOfId", "followUpOfId"]) {
    await createIndex(db, "reports", ["orgId", column], { whereSet: column });
  }
  for (const statement of WORD_INDEX[dialectOf(db).name]) await sql.raw(statement).execute(db);
  await createTable(db, "vocabulary", { orgId: "key", word: "key" }, ["orgId", "word"]);

  await createTable(db, "reportEvents", {
    seq: "seq",
    id: "key",
    reportId: "key",
    kind: "key",
    from: "key?",
    to: "key?",
    byUserId: "key",
    asAuthor: "boolean",
    note: "text?",
    data: "json?",
    at: "time",
  });
  await createIndex(db, "reportEvents", ["reportId"]);

  await createTable(
    db,
    "reportCounts",
    {
      orgId: "key",
      areaKey: "key",
      category: "key",
      severity: "integer",
      submitted: "integer",
      in_review: "integer",
      action_planned: "integer",
      resolved: "integer",
      closed: "integer",
      rejected: "integer",
    },
    ["orgId", "areaKey", "category", "severity"],
  );
}
