import { signal, signalMembers } from "../live/signals.js";

/** `changed` are the users as they were and are. An area shows whether it has a supervisor. */
export function announcePeople(tx, ...changed) {
  signalMembers(tx, "users", "members");
  if (changed.some(({ role }) => role === "supervisor")) signalMembers(tx, "areas");
}

/** Tells the rest of the server, once committed, that a user or one of their sessions changed. */
export function announceUser(tx, userId) {
  tx.afterCommit(() => tx.ctx.events.emit("userChanged", userId));
}

/**
 * Call when these people's role or areas change, or they leave. Their apps start afresh, and before
 * `tx` commits they lose the reports and covers that they can no longer have.
 */
export function announceAccess(tx, userIds) {
  for (const userId of userIds) {
    tx.accessChanged.add(userId);
    announceUser(tx, userId);
  }
  signal(tx, userIds, "me");
}
