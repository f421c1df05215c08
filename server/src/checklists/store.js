import { valuesOf } from "@osr/domain/answers";
import { failureInWords, failuresOf, subjectOf } from "@osr/domain/checklists";
import { LIMITS } from "@osr/domain/model";
import { kindOf } from "@osr/domain/question-kinds";
import { shorten } from "@osr/domain/text";
import { v7 as newId } from "uuid";
import { insertRows } from "../db/insert.js";
import { signalReport } from "../live/signals.js";
import { translatorFor } from "../texts.js";
import { dayOf } from "../time.js";
import { reportFinding } from "./failures.js";
import { countChecks } from "./totals.js";

/** What the person typed, other than the name of what they checked. */
function detailsOf({ questions }, answers) {
  const values = valuesOf(answers);
  const typed = questions.filter((one) => kindOf(one).isTyped && one.meaning !== "spot");
  const texts = typed.map(({ id }) => values[id]).filter(Boolean);
  return shorten(texts.join(" · "), LIMITS.note);
}

async function checkFrom(tx, { template, content, sender, language }) {
  const { answers } = content;
  const id = newId();
  const failures = failuresOf(template, answers, content.severity);
  const subject = subjectOf(template, answers);
  const wording = failures.length > 0 && { t: translatorFor(language) };
  // The failures must fit in a heading, however long the subject is.
  const parts = [
    subject && shorten(subject, LIMITS.summary / 4),
    ...failures.map((failure) => failureInWords(failure, wording)),
  ];
  const summary = shorten(parts.filter(Boolean).join(" · "), LIMITS.summary) || null;
  const report =
    failures.length > 0 &&
    (await reportFinding(tx, {
      ...{ id, sender, subject, failures, details: detailsOf(template, answers) },
      content: { ...content, summary, severity: failures[0].severity },
    }));
  const row = {
    id,
    orgId: tx.org.id,
    clientId: content.clientId,
    authorId: content.authorId,
    enteredById: content.enteredById,
    templateId: template.id,
    templateVersion: template.version,
    category: template.category,
    areaId: content.areaId,
    managementOnly: content.managementOnly,
    day: dayOf(content.submittedAt, tx.org.timezone),
    submittedAt: content.submittedAt,
    receivedAt: tx.now,
    summary,
    answers,
    failedIds: failures.map(({ question }) => question.id).join() || null,
    reportId: report ? report.id : null,
  };
  return { row, reportNumber: report ? report.number : null };
}

/**
 * Stores checks, and reports their failures. Each is `{ template, content, sender, language }`,
 * where `content` is what the same answers would make of a report. Gives `{ row, reportNumber }`.
 */
export async function insertChecks(tx, given) {
  const stored = [];
  for (const one of given) stored.push(await checkFrom(tx, one));
  const rows = stored.map(({ row }) => row);
  await insertRows(
    tx.db,
    "checks",
    rows.map((row) => ({ ...row, answers: JSON.stringify(row.answers) })),
  );
  await countChecks(tx.db, tx.db, rows);
  for (const row of rows) signalReport(tx, row, "checks");
  return stored;
}
