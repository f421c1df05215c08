import { audiencesOfReach, audiencesOfReport, readingReach } from "@osr/domain/access";

/* A signal holds only the name of what changed; the app then asks the API, which checks scope. */

const rooms = {
  user: (id) => `user:${id}`,
  members: (orgId) => `members:${orgId}`,
  role: (orgId, role) => `${role}:role:${orgId}`,
};

/** The committee hears of settings as a role does. */
export const COMMITTEE = "committee";

export const roomOfUser = rooms.user;

export const roomsOfUser = (user) => [
  rooms.user(user.id),
  rooms.members(user.orgId),
  rooms.role(user.orgId, user.role),
  ...(user.committee ? [rooms.role(user.orgId, COMMITTEE)] : []),
  ...audiencesOfReach(readingReach(user)),
];

export const roomsOfRoles = (orgId, roles) => roles.map((role) => rooms.role(orgId, role));

/** Everyone who can see the report. */
export const roomsOfReport = (report) => [
  ...audiencesOfReport(report),
  ...(report.authorId ? [rooms.user(report.authorId)] : []),
];

const signalRooms = (tx, to, resources) =>
  tx.afterCommit(() => tx.ctx.events.emit("liveSignal", to, resources));

/** Once `tx` commits, tells these users' open apps that the resources have changed. */
export const signal = (tx, userIds, ...resources) =>
  signalRooms(tx, userIds.map(rooms.user), resources);

export const signalReport = (tx, report, ...resources) =>
  signalRooms(tx, roomsOfReport(report), resources);

export const signalMembers = (tx, ...resources) =>
  signalRooms(tx, [rooms.members(tx.org.id)], resources);

/** Once `tx` commits, sends a named event to the user's open apps. */
export const sendEvent = (tx, userId, name, payload) =>
  tx.afterCommit(() => tx.ctx.events.emit("liveEvent", rooms.user(userId), name, payload));

/** Once `tx` commits, makes these users' apps connect again, and so hear what is now theirs to see. */
export function dropConnections(tx, userIds) {
  for (const userId of userIds) tx.afterCommit(() => tx.ctx.events.emit("userChanged", userId));
}

/**
 * Call when these people's role or areas change, or they leave. Their apps start afresh, and before
 * `tx` commits they lose the reports and covers that they can no longer have.
 */
export function announceAccess(tx, userIds) {
  for (const userId of userIds) tx.accessChanged.add(userId);
  dropConnections(tx, userIds);
  signal(tx, userIds, "me");
}
