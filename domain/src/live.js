/*
 * A resource is the first word of a path of the API, such as "reports", and the first part of the
 * key of every query that reads it. A signal names the resource that has changed.
 */

/** "/response-times" is "responseTimes". */
export const resourceOf = (path) =>
  path.split(/[/?]/)[1].replace(/-(.)/g, (dash, letter) => letter.toUpperCase());

/**
 * The other signals that make each resource out of date, beside its own. A resource that is not
 * listed follows every signal, so forgetting one costs requests and never shows old data.
 */
const ALSO_FOLLOWS = {
  actions: [],
  board: [],
  areas: ["covers"],
  consents: ["reports"],
  covers: ["members"],
  handlers: ["members", "covers", "areas"],
  checks: ["reports"],
  headcounts: ["sites"],
  letterhead: [],
  me: [],
  members: [],
  notifications: ["actions"],
  posters: [],
  privacyNotice: [],
  reminders: [],
  reports: [],
  responseTimes: [],
  schedules: ["templates"],
  shifts: [],
  sites: ["areas"],
  targets: [],
  templates: [],
  training: ["members"],
  users: [],
};

export const outdates = (signal, resource) =>
  signal === resource || (ALSO_FOLLOWS[resource]?.includes(signal) ?? true);

/**
 * Sums up the parts of `GET /me` on which all of a person's other replies depend. Once this stamp
 * changes, a cached reply may hold a name that was removed or a record that they may no longer see.
 */
export const stampOf = ({ user, org }) =>
  JSON.stringify([
    org.namesVersion,
    org.timezone,
    user.role,
    Boolean(user.committee),
    user.areaIds,
    user.siteAreaIds ?? [],
    user.coveredAreaIds ?? [],
  ]);
