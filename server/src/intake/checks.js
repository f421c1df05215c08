import { isChecklist } from "@osr/domain/checklists";
import { createBatches } from "../batches.js";
import { findCheck } from "../checklists/queries.js";
import { insertChecks } from "../checklists/store.js";
import { invalid, notAllowed } from "../refusal.js";
import { fulfilReminders } from "../reminders/fulfil.js";
import { keyOf, LARGEST_BATCH, readSubmission, settingOf, storedIds } from "./batch.js";
import { reportFrom } from "./submission.js";

/**
 * Returns the report content that a check's answers give, or a refusal that says why they cannot be
 * stored as a check.
 */
function contentFrom(submission, setting) {
  const content = reportFrom(submission, setting);
  if (content instanceof Error) return content;
  if (content.confidential) return invalid({ confidential: { key: "checks:needs_name" } });
  if (content.sensitive || !isChecklist(submission.template)) {
    return invalid({ templateId: { key: "checks:not_a_checklist" } });
  }
  return content;
}

async function storeBatch(tx, submissions) {
  const known = await storedIds(tx.db, "checks", submissions);
  const setting = await settingOf(tx);
  const results = new Map();
  const accepted = new Map();
  for (const submission of submissions) {
    const key = keyOf(submission);
    if (known.has(key) || accepted.has(key)) continue;
    const content = contentFrom(submission, setting);
    if (content instanceof Error) results.set(submission, content);
    else accepted.set(key, { ...submission, submission, content, sender: submission.user });
  }

  const fresh = [...accepted.values()];
  const stored = await insertChecks(tx, fresh);
  if (stored.length > 0) {
    const answers = stored.map(({ row }) => ({ ...row, id: row.reportId }));
    const authors = fresh.map(({ author }) => author);
    await fulfilReminders(tx, answers, authors);
  }
  stored.forEach(({ row, reportNumber }, index) => {
    known.set(keyOf(row), row.id);
    results.set(fresh[index].submission, { check: Object.assign(row, { reportNumber }) });
  });
  return submissions.map((one) => results.get(one) ?? { id: known.get(keyOf(one)) });
}

/** Gives `submitCheck(user, body, language)`, which answers only once the check is on disk. */
export function createSubmitCheck(ctx) {
  const store = createBatches(
    (orgId, submissions) => ctx.write(orgId, (tx) => storeBatch(tx, submissions)),
    LARGEST_BATCH,
  );

  return async function submitCheck(user, body, language) {
    // A check carries a member's name. A guest's sending pass gets this far.
    if (user.guestKey) throw notAllowed();
    const submission = await readSubmission(ctx.db, user, body);
    const { id, check } = await store(user.orgId, Object.assign(submission, { language }));
    const row = check ?? (await findCheck(ctx.db, id));
    return { created: Boolean(check), receipt: Object.assign(row, { passed: !row.reportId }) };
  };
}
