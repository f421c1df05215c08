import { dropConnections, signalMembers } from "../live/signals.js";

/** `changed` are the users as they were and are. An area shows whether it has a supervisor. */
export function announcePeople(tx, ...changed) {
  signalMembers(tx, "users", "members");
  if (changed.some(({ role }) => role === "supervisor")) signalMembers(tx, "areas");
}

/** Tells the rest of the server, once committed, that a user or one of their sessions changed. */
export function announceUser(tx, userId) {
  dropConnections(tx, [userId]);
}
