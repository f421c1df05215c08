import { createBatches } from "../batches.js";
import { notifySubmitted } from "../notifications/reports.js";
import { fulfilReminders } from "../reminders/fulfil.js";
import { refusalOfConsent } from "../sensitive/consent.js";
import { answersIn, storeSealed } from "../sensitive/store.js";
import { withAnswers } from "../triage/disclosure.js";
import { detailOfNew, loadDetail } from "../triage/detail.js";
import { insertEvents, insertReports, submissionEvent } from "../reports/store.js";
import { reportFrom } from "./submission.js";
import { countForGuest, refusalForGuest } from "../posters/limits.js";
import { keyOf, LARGEST_BATCH, readSubmission, settingOf, storedIds } from "./batch.js";

async function refusalOf(tx, submission, outcome) {
  if (outcome instanceof Error) return outcome;
  const { template, user } = submission;
  const lacksConsent = template.sensitive && (await refusalOfConsent(tx, submission, outcome));
  return lacksConsent || refusalForGuest(tx, user, "reports");
}

async function storeBatch(tx, submissions) {
  const stored = await storedIds(tx.db, "reports", submissions);
  const today = await settingOf(tx);

  const accepted = new Map();
  const refusals = new Map();
  for (const submission of submissions) {
    const key = keyOf(submission);
    if (stored.has(key) || accepted.has(key)) continue;
    const outcome = reportFrom(submission, today);
    const refusal = await refusalOf(tx, submission, outcome);
    if (refusal) refusals.set(submission, refusal);
    else accepted.set(key, { submission, outcome });
  }

  const fresh = [...accepted.values()];
  const reports = await insertReports(
    tx,
    fresh.map(({ outcome }) => outcome),
  );
  for (const [index, report] of reports.entries()) {
    if (report.sensitive) await storeSealed(tx, report, fresh[index].submission);
  }
  const events = await insertEvents(tx, reports.map(submissionEvent));
  if (reports.length > 0) {
    const authors = submissions.map(({ author }) => author);
    const authorOf = ({ authorId }) => authors.find(({ id }) => id === authorId);
    const mayMail = (report) => !report.guest || countForGuest(tx, authorOf(report), "urgentMail");
    await notifySubmitted(tx, reports, { mayMail });
    await fulfilReminders(tx, reports, authors);
  }

  const created = new Map();
  reports.forEach((report, index) => {
    stored.set(keyOf(report), report.id);
    const areaName = today.areas.get(report.areaId)?.name ?? null;
    created.set(fresh[index].submission, { report, event: events[index], areaName });
  });
  return submissions.map(
    (submission) =>
      created.get(submission) ?? refusals.get(submission) ?? { id: stored.get(keyOf(submission)) },
  );
}

/** Gives `submit(viewer, body)`, which answers only once the report is on disk. */
export function createSubmit(ctx) {
  const store = createBatches(
    (orgId, submissions) => ctx.write(orgId, (tx) => storeBatch(tx, submissions)),
    LARGEST_BATCH,
  );

  return async function submit(viewer, body) {
    const { user } = viewer;
    const submission = await readSubmission(ctx.db, user, body);
    const { author, template } = submission;
    const { id, report, event, areaName } = await store(user.orgId, submission);
    if (!report) return { created: false, detail: await loadDetail(ctx.db, viewer, id) };
    const named = { authorName: author.displayName, authorActive: true, areaName, ...report };
    const detail = detailOfNew(viewer, { report: named, template, event });
    if (report.sensitive) withAnswers(detail, answersIn(submission));
    return { created: true, detail };
  };
}
