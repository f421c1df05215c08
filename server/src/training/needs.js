import { COURSE_SIZE } from "@osr/domain/training";
import { sql } from "kysely";
import { presentSummary, withSummary } from "../reports/present.js";
import { handledBy } from "../reports/scope.js";
import { toIso } from "../time.js";

const MOST_TOPICS = 100;

// Word for word the condition of the index `reports_trainingNeeds`, or SQLite would not use it.
const UNANSWERED = sql`category = 'training_need' and (status in ('submitted', 'in_review') or "needsAction")`;

const needsOf = (db, user) => db.selectFrom("reports").where(UNANSWERED).where(handledBy(user));

/** Training needs that no action answers yet, by topic, the most asked for first. */
export async function listNeeds(db, user) {
  const rows = await needsOf(db, user)
    .select(({ fn }) => [
      "topic",
      fn.min("topicLabel").as("label"),
      fn.countAll().as("count"),
      fn.min("submittedAt").as("since"),
    ])
    .groupBy("topic")
    .orderBy("count", "desc")
    .orderBy("since")
    .limit(MOST_TOPICS)
    .execute();
  return rows.map((row) => ({ ...row, waitingSince: toIso(row.since) }));
}

/** The oldest reports of one topic, as many as a course can answer. */
export async function listRequests(db, viewer, topic) {
  const rows = await withSummary(needsOf(db, viewer.user))
    .where("topic", topic ? "=" : "is", topic || null)
    .orderBy("submittedAt")
    .limit(COURSE_SIZE)
    .execute();
  return rows.map((row) => presentSummary(viewer, row));
}
