import { may } from "@osr/domain/access";
import { CompiledQuery } from "kysely";
import { createBatches } from "../batches.js";
import { dialectOf } from "../db/dialect.js";
import { prepared } from "../db/prepared.js";
import { notifySubmitted } from "../notifications/reports.js";
import { fulfilReminders } from "../reminders/fulfil.js";
import { refusalOfConsent } from "../sensitive/consent.js";
import { answersIn, storeSealed } from "../sensitive/store.js";
import { managementForms } from "../templates/queries.js";
import { findTemplateVersion } from "../templates/versions.js";
import { detailOfNew, loadDetail } from "../triage/detail.js";
import { withAnswers } from "../triage/disclosure.js";
import { findReport, insertEvents, insertReports } from "../reports/store.js";
import { reportFrom } from "./submission.js";
import { countForGuest, refusalForGuest } from "../posters/limits.js";
import { findAuthor } from "./on-behalf.js";

const LARGEST_BATCH = 64;

const keyOf = ({ authorId, clientId }) => authorId + clientId;

async function storedIds(db, submissions) {
  const key = ["authorId", "clientId"];
  const stored = new Map();
  for (const { source, values } of dialectOf(db).rowSources("reports", key, submissions)) {
    const text = `with sent (author, client) as (${source}) select id, "authorId", "clientId"
      from sent cross join reports where "authorId" = author and "clientId" = client`;
    const { rows } = await db.executeQuery(CompiledQuery.raw(text, values));
    for (const row of rows) stored.set(keyOf(row), row.id);
  }
  return stored;
}

const areasOf = prepared((db, orgId) =>
  db.selectFrom("areas").select(["id", "name", "active"]).where("orgId", "=", orgId),
);

async function refusalOf(tx, submission, outcome) {
  if (outcome instanceof Error) return outcome;
  const { template, user } = submission;
  const lacksConsent = template.sensitive && (await refusalOfConsent(tx, submission, outcome));
  return lacksConsent || refusalForGuest(tx, user, "reports");
}

async function storeBatch(tx, submissions) {
  const stored = await storedIds(tx.db, submissions);
  const areas = new Map((await areasOf(tx.db, tx.org.id)).map((area) => [area.id, area]));
  const today = { areas, managementForms: await managementForms(tx.db, tx.org.id), now: tx.now };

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
  const events = await insertEvents(
    tx,
    reports.map(({ id, authorId, enteredById, submittedAt }) => ({
      reportId: id,
      from: "draft",
      to: "submitted",
      byUserId: enteredById ?? authorId,
      asAuthor: !enteredById,
      data: enteredById && { reason: "on_behalf" },
      at: submittedAt,
    })),
  );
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
    const areaName = areas.get(report.areaId)?.name ?? null;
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
    const { clientId, templateId, templateVersion, followUpOfId } = body;
    const template = await findTemplateVersion(ctx.db, user.orgId, templateId, templateVersion);
    const earlier = followUpOfId && (await findReport(ctx.db, followUpOfId));
    const seesEarlier = earlier && may(user, "takePart", "report", earlier);
    const author = await findAuthor(ctx.db, user, body.onBehalfOfId);
    const submission = { authorId: author.id, clientId, user, author, body, template, seesEarlier };
    const { id, report, event, areaName } = await store(user.orgId, submission);
    if (!report) return { created: false, detail: await loadDetail(ctx.db, viewer, id) };
    const named = { authorName: author.displayName, authorActive: true, areaName, ...report };
    const detail = detailOfNew(viewer, { report: named, template, event });
    if (report.sensitive) withAnswers(detail, answersIn(submission));
    return { created: true, detail };
  };
}
