const time = Date.parse;

/**
 * Applies what the server does not know yet, reports waiting on this device, to its lists of
 * `shown` and `coming` reminders. `open` is every reminder that should still ring or stay in the
 * tray. `shown` gains those that fell due after `loadedAt`, so Home is right while offline.
 */
export function applyUnsent({ shown, coming }, unsent, { loadedAt, now }) {
  const reportsOn = ({ templateId }) => unsent.filter((report) => report.templateId === templateId);
  const stillOwed = (scheduleId) => shown.some((one) => one.scheduleId === scheduleId && one.isDue);

  function answeredEarly(reminder) {
    const later = reportsOn(reminder).filter(
      ({ submittedAt }) => time(submittedAt) >= time(reminder.opensAt),
    );
    // A report goes to an occurrence that is still owed before it goes to this one.
    const spent = stillOwed(reminder.scheduleId) ? 1 : 0;
    return later.length > 0 && reportsOn(reminder).length > spent;
  }

  const waiting = coming.filter((reminder) => !answeredEarly(reminder));
  const unanswered = shown.filter((reminder) => reportsOn(reminder).length === 0);
  const fellDue = waiting
    .filter(({ dueAt }) => loadedAt < time(dueAt) && time(dueAt) <= now)
    .filter(
      (one) => !reportsOn(one).some(({ submittedAt }) => time(submittedAt) >= time(one.dueAt)),
    )
    .map((reminder) => ({ ...reminder, isDue: true }));
  const lastBy = (field, list) => [...new Map(list.map((one) => [one[field], one])).values()];
  return {
    shown: lastBy("scheduleId", [...unanswered, ...fellDue]),
    open: lastBy("id", [...waiting, ...unanswered]),
  };
}

/** The server's lists without this reminder, and without the earlier ones that it had replaced. */
export function withoutAnswered({ shown, coming }, { scheduleId, dueAt }) {
  const remains = (one) => one.scheduleId !== scheduleId || time(one.dueAt) > time(dueAt);
  return { shown: shown.filter(remains), coming: coming.filter(remains) };
}
