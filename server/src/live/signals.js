import { handledAreas } from "@osr/domain/access";

/* A signal holds only the name of what changed; the app then asks the API, which checks scope. */

const rooms = {
  user: (id) => `user:${id}`,
  members: (orgId) => `members:${orgId}`,
  managers: (orgId) => `managers:${orgId}`,
  role: (orgId, role) => `${role}:role:${orgId}`,
  area: (id) => `area:${id}`,
};

export const roomOfUser = rooms.user;

export const roomsOfUser = (user) => [
  rooms.user(user.id),
  rooms.members(user.orgId),
  rooms.role(user.orgId, user.role),
  ...(handledAreas(user)?.map(rooms.area) ?? [rooms.managers(user.orgId)]),
];

export const roomsOfRoles = (orgId, roles) => roles.map((role) => rooms.role(orgId, role));

/** Everyone who can see the report. */
export const roomsOfReport = ({ orgId, areaId, authorId }) =>
  [rooms.managers(orgId), areaId && rooms.area(areaId), authorId && rooms.user(authorId)].filter(
    Boolean,
  );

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
