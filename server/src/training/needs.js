import { valuesOf } from "@osr/domain/answers";
import { LIMITS } from "@osr/domain/model";
import { isAreaQuestion, kindOf } from "@osr/domain/question-kinds";
import { shorten } from "@osr/domain/text";
import { COURSE_SIZE } from "@osr/domain/training";
import { sql } from "kysely";
import { presentSummary, withSummary } from "../reports/present.js";
import { handledBy } from "../reports/scope.js";
import { findTemplateVersion } from "../templates/versions.js";
import { toIso } from "../time.js";

const MOST_TOPICS = 100;
const MOST_ANSWERS = 6;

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

/** What a request says beside its topic and area: for which task, how soon, for whom. */
async function askedIn(db, { orgId, templateId, templateVersion, answers }) {
  const { questions } = await findTemplateVersion(db, orgId, templateId, templateVersion);
  const values = valuesOf(answers);
  return questions
    .filter((question) => question.id in values && !isAreaQuestion(question))
    .filter(({ meaning }) => !["topic", "own_topic"].includes(meaning))
    .slice(0, MOST_ANSWERS)
    .map(({ id, kind, meaning, label }) => ({
      ...{ kind, meaning, label },
      value: kindOf({ kind }).isTyped ? shorten(values[id], LIMITS.summary) : values[id],
    }));
}

/** The oldest reports of one topic, as many as a course can answer. */
export async function listRequests(db, viewer, topic) {
  const rows = await withSummary(needsOf(db, viewer.user))
    .select("reports.answers")
    .where("topic", topic ? "=" : "is", topic || null)
    .orderBy("submittedAt")
    .limit(COURSE_SIZE)
    .execute();
  const requests = [];
  for (const row of rows) {
    requests.push({ ...presentSummary(viewer, row), asked: await askedIn(db, row) });
  }
  return requests;
}
