import { insertRows } from "../db/insert.js";
import { signal } from "../live/signals.js";
import { isFor, openOccurrences } from "./audience.js";
import { keyOf, rowsAbout, runningSchedules } from "./queries.js";

/** Rows of one table about the occurrences that `answers` can fulfil, saved only if changed. */
async function openLedger(db, table, answers) {
  const occurrences = answers.flatMap(({ last, coming }) => [last, coming]).filter(Boolean);
  const rows = await rowsAbout(db, table, occurrences);
  const changed = new Map();
  return {
    get: (occurrence) => rows.get(keyOf(occurrence)),
    /** An answer fulfils one occurrence: the last if that is still open, else the coming one. */
    firstWithout: (flag, { last, coming }) =>
      [last, coming].find((occurrence) => occurrence && !rows.get(keyOf(occurrence))?.[flag]),
    put(row) {
      rows.set(keyOf(row), row);
      changed.set(keyOf(row), row);
    },
    async save(...columns) {
      const updates = columns.map((column) => `"${column}" = excluded."${column}"`);
      const upsert = `on conflict ("scheduleId", "dueAt", "userId") do update set ${updates}`;
      const saved = [...changed.values()];
      await insertRows(db, table, saved, upsert);
      return saved;
    },
  };
}

async function clearReminders(tx, answers) {
  const ledger = await openLedger(tx.db, "reminderAnswers", answers);
  for (const answer of answers) {
    const fulfilled = ledger.firstWithout("fulfilled", answer);
    if (fulfilled)
      ledger.put({ ...fulfilled, fulfilled: true, fulfilledByReportId: answer.reportId });
    if (answer.coming && !ledger.get(answer.coming)) {
      ledger.put({ ...answer.coming, fulfilled: false, fulfilledByReportId: null });
    }
  }
  const changed = await ledger.save("fulfilled", "fulfilledByReportId");
  if (changed.length > 0)
    signal(
      tx,
      changed.map(({ userId }) => userId),
      "reminders",
    );
}

async function countAnswers(tx, answers) {
  const ledger = await openLedger(tx.db, "reminderDues", answers);
  for (const answer of answers) {
    const fulfilled = ledger.firstWithout("answeredOpenly", answer);
    if (fulfilled) ledger.put({ ...fulfilled, orgId: tx.org.id, answeredOpenly: true });
  }
  await ledger.save("answeredOpenly");
}

/**
 * Each answer is `{ last, coming, reportId, confidential }`. The figures apply the same rule on
 * their own, without the confidential ones, and so come out as if those had never been sent.
 */
export async function recordAnswers(tx, answers) {
  await clearReminders(tx, answers);
  await countAnswers(
    tx,
    answers.filter(({ confidential }) => !confidential),
  );
}

/** `authors` are the users who sent these reports. */
export async function fulfilReminders(tx, reports, authors) {
  const schedules = await runningSchedules(tx.db, tx.org.id);
  const answers = reports.flatMap(({ id, authorId, templateId, submittedAt, confidential }) => {
    const author = authors.find((user) => user.id === authorId);
    return schedules
      .filter((schedule) => schedule.templateId === templateId && isFor(schedule, author))
      .map((schedule) => ({
        ...openOccurrences(schedule, author, submittedAt),
        reportId: id,
        confidential,
      }));
  });
  await recordAnswers(tx, answers);
}
