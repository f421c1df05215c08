import { signalMembers } from "../live/signals.js";

export const announcePeople = (tx) => signalMembers(tx, "users", "members");

/** Tells the rest of the server, once committed, that a user or one of their sessions changed. */
export function announceUser(tx, userId) {
  tx.afterCommit(() => tx.ctx.events.emit("userChanged", userId));
}
