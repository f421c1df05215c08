import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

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
  await dialectOf(db).createWordIndex(db);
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
