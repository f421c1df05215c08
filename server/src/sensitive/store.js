import { checkAnswers, valuesOf } from "@osr/domain/answers";

/*
 * A sensitive report's row holds no answers, so nothing that lists, searches, counts or exports
 * reports can show them. They are kept in a table that only this folder reads.
 */

/** What the row of a sensitive report holds in place of what follows from its answers. */
export const sealedContent = ({ title }) => ({
  sensitive: true,
  answers: [],
  summary: title,
  hazardClass: null,
  topic: null,
  topicLabel: null,
});

const insert = (db, table, row) => db.insertInto(table).values(row).execute();

const insertAnswers = (db, reportId, answers) =>
  insert(db, "sensitiveAnswers", { reportId, sealedAnswers: JSON.stringify(answers) });

/** The answers of a submission that has been accepted. */
export const answersIn = ({ template, body }) =>
  checkAnswers(template.questions, valuesOf(body.answers), () => true).answers;

/** Stores the answers of a new sensitive report, with the proof of its author's consent. */
export async function storeSealed({ db }, report, submission) {
  const asked = submission.template.sensitive;
  await insert(db, "consents", {
    reportId: report.id,
    noticeVersion: asked ? submission.body.consentVersion : null,
    givenAt: asked ? report.submittedAt : null,
    lockedToAuthor: false,
  });
  await insertAnswers(db, report.id, answersIn(submission));
}

export const findConsent = (db, reportId) =>
  db.selectFrom("consents").selectAll().where("reportId", "=", reportId).executeTakeFirstOrThrow();

/** For `readings.js`, which decides who may have them. */
export async function findAnswers(db, reportId) {
  const row = db.selectFrom("sensitiveAnswers").selectAll().where("reportId", "=", reportId);
  return (await row.executeTakeFirst())?.sealedAnswers ?? [];
}

/** A report that carries on a sensitive one holds its answers under the same consent. */
export async function copySealed({ db }, from, to) {
  const consent = await findConsent(db, from.id);
  await insert(db, "consents", { ...consent, reportId: to.id });
  if (consent.erasedAt === null) await insertAnswers(db, to.id, await findAnswers(db, from.id));
}
