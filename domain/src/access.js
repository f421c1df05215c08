import { NO_AREA } from "./reports.js";

/*
 * The one rule of access. `server/src/reports/scope.js` says `isWithin` again in SQL, and nothing
 * else decides who sees a report or acts on it.
 */

const supervisor = ["triage", "viewAnalytics"];
const manager = [
  ...supervisor,
  "seeAllAreas",
  "handleAllAreas",
  "seeManagementOnly",
  "manageSchedules",
  "setResponseTimes",
  "setTargets",
  "recordFindings",
];
const admin = [...manager, "manageOrganisation", "manageForms", "importReports"];
const CAPABILITIES = { employee: [], supervisor, manager, admin };

const COMMITTEE = ["sitOnCommittee", "seeAllAreas", "viewAnalytics"];

/**
 * A person has the capabilities of their role. A seat on the committee lets them read more, but not
 * change more.
 */
export const can = (user, capability) =>
  CAPABILITIES[user.role].includes(capability) ||
  (Boolean(user.committee) && COMMITTEE.includes(capability));

/** A committee member with no role, area or report of their own, for what all members may read. */
export const anyCommitteeMember = (orgId) => ({
  id: "",
  orgId,
  role: "employee",
  areaIds: [],
  committee: true,
});

/** The areas that are in a person's own charge, singly or by site. Someone who does not triage has none. */
export const ownAreas = (user) =>
  can(user, "triage") ? [...new Set([...user.areaIds, ...(user.siteAreaIds ?? [])])] : [];

/** A person's own areas, together with those of the colleagues whom they cover today. */
export const assignedAreas = (user) =>
  user.coveredAreaIds?.length > 0 && can(user, "triage")
    ? [...new Set([...ownAreas(user), ...user.coveredAreaIds])]
    : ownAreas(user);

/** Managers arrange anyone's cover, and a supervisor their own. */
export const arrangesCover = (user, { userId }) =>
  userId === user.id || can(user, "handleAllAreas");

/** The colleague who covers may call it off too. */
export const endsCover = (user, cover) => cover.coverId === user.id || arrangesCover(user, cover);

/**
 * A reach is a set of an organisation's reports, as plain data.
 * @typedef {object} Reach
 * @property {string} orgId
 * @property {(string | null)[] | null} areaIds null for every report; `[null]` for "No area"
 * @property {boolean} withManagementOnly whether it holds reports that are for management only
 */
const reachOf = (user, everyArea) => ({
  orgId: user.orgId,
  areaIds: everyArea ? null : assignedAreas(user),
  withManagementOnly: can(user, "seeManagementOnly"),
});

/** The reports that a person reads, whoever wrote them. */
export const readingReach = (user) => reachOf(user, can(user, "seeAllAreas"));

/** The reports that a person acts on. It never goes beyond what they read. */
export const handlingReach = (user) => reachOf(user, can(user, "handleAllAreas"));

/** The ids that are in both lists, where null stands for every area. */
const inBoth = (some, others) => some?.filter((id) => others?.includes(id) ?? true) ?? others;

/**
 * The areas that a filter asks for, or null for all. `areaId` is an area's id or `NO_AREA`, and
 * `siteAreaIds` are the areas of the filter's site.
 */
export const areasInFilter = ({ areaId, siteAreaIds = null }) =>
  inBoth(areaId ? [areaId === NO_AREA ? null : areaId] : null, siteAreaIds);

/** Narrows a reach to the area and the site that a filter asks for. */
export const narrowToPlace = (reach, filter) => ({
  ...reach,
  areaIds: inBoth(areasInFilter(filter), reach.areaIds),
});

/** Whether a filter names an area or a site of which the reach holds nothing. */
export const asksBeyond = (reach, filter) =>
  Boolean(filter.areaId || (filter.siteId && reach.areaIds)) &&
  narrowToPlace(reach, filter).areaIds.length === 0;

/** Whether a reach leaves none of its organisation's reports out. */
export const isEverything = (reach) => reach.areaIds === null && reach.withManagementOnly;

/** The fields of a report that the rule reads. Whatever stands in for a report must carry them. */
export const ACCESS_FIELDS = ["orgId", "areaId", "authorId", "managementOnly"];

export const isWithin = (reach, report) =>
  reach.orgId === report.orgId &&
  (reach.areaIds?.includes(report.areaId) ?? true) &&
  (reach.withManagementOnly || !report.managementOnly);

/** Whether a change to a report alters who may read it, its author aside. */
export const changesReaders = (before, after) =>
  before.areaId !== after.areaId || before.managementOnly !== after.managementOnly;

const forManagement = (audience) => `management:${audience}`;

/**
 * An audience is the name of a group that gets a live signal. A report is within a reach exactly
 * when the two share an audience.
 */
export function audiencesOfReach({ orgId, areaIds, withManagementOnly }) {
  const places = areaIds?.map((areaId) => `area:${areaId}`) ?? [`everyArea:${orgId}`];
  return withManagementOnly ? [...places, ...places.map(forManagement)] : places;
}

export function audiencesOfReport({ orgId, areaId, managementOnly }) {
  const places = [`everyArea:${orgId}`, ...(areaId ? [`area:${areaId}`] : [])];
  return managementOnly ? places.map(forManagement) : places;
}

export const wroteReport = (user, report) => report.authorId === user.id;

/** Whether the user wrote the report, or entered it on the author's behalf. */
export const sentReport = (user, report) =>
  wroteReport(user, report) || report.enteredById === user.id;

export const overseesReport = (user, report) => isWithin(readingReach(user), report);

export const handlesReport = (user, report) => isWithin(handlingReach(user), report);

export const seesReport = (user, report) =>
  wroteReport(user, report) || overseesReport(user, report);

/** Whether this person can read the report only because they sit on the committee. */
export const readsAsCommittee = (user, report) =>
  Boolean(user.committee) && !wroteReport(user, report) && !handlesReport(user, report);

/** Whether the author's name is withheld: from all if it is confidential, and from the committee. */
export const hidesAuthor = (user, report) => report.confidential || readsAsCommittee(user, report);

/**
 * An internal note is for the report's handlers, but never for its author, unless they wrote the
 * note too. One written while the report was for management only stays so if it is passed on.
 */
export function readsComment(user, report, { internalTo, authorId }) {
  if (!internalTo) return true;
  if (wroteReport(user, report) && authorId !== user.id) return false;
  return handlesReport(user, { ...report, managementOnly: internalTo === "management" });
}

/** A supervisor to whom a report is passed on is not shown that its author first went past them. */
export const readsEvent = (user, report, { kind }) =>
  !kind.startsWith("pass_on_") || wroteReport(user, report) || can(user, "seeManagementOnly");

/* An action is judged together with its report's `ACCESS_FIELDS`. */
const ownsAction = (user, action) => action.ownerId === user.id;

export const worksOn = (user, action) => ownsAction(user, action) || handlesReport(user, action);

/** Whether an action is in the person's lists. A report's author finds it only on the report. */
export const followsAction = (user, action) =>
  ownsAction(user, action) || overseesReport(user, action);

const seesAction = (user, action) => ownsAction(user, action) || seesReport(user, action);

/** A course stays its planner's wherever its reports go, for as long as they handle reports at all. */
const plannedBy = (user, course) => course.plannerId === user.id && can(user, "triage");

/** Whether a rule holds for all of a course's open `actions`, or for all of them once none is open. */
function onEveryAction(rule, user, { actions }) {
  const open = actions.filter((action) => action.status === "open");
  return (open.length > 0 ? open : actions).every((action) => rule(user, action));
}

const seesCourse = (user, course) =>
  course.ownerId === user.id ||
  plannedBy(user, course) ||
  course.actions.some((action) => followsAction(user, action));

/** Those who attend a course are mostly those who asked for it, so the committee gets their number. */
export const seesAttendees = (user, course) => seesCourse({ ...user, committee: false }, course);

const handlesCourse = (user, course) =>
  plannedBy(user, course) || onEveryAction(handlesReport, user, course);

const worksOnCourse = (user, course) =>
  course.ownerId === user.id || plannedBy(user, course) || onEveryAction(worksOn, user, course);

/** The board is for every member, and not for a guest. An entry carries its report's fields. */
const seesBoard = (user, { orgId }) => user.orgId === orgId && !user.guestKey;

/**
 * The verbs that a route can require on each kind of record. Seeing a record allows only `read`.
 */
const VERBS = {
  report: {
    read: seesReport,
    handle: handlesReport,
    actAsAuthor: wroteReport,
    addPhoto: sentReport,
    takePart: (user, report) => wroteReport(user, report) || handlesReport(user, report),
  },
  // A check carries the fields that the rule reads of a report.
  check: { read: seesReport, addPhoto: sentReport },
  action: { read: seesAction, work: worksOn },
  course: { read: seesCourse, work: worksOnCourse, handle: handlesCourse },
  // A photo carries the `ownerId` of the action that it shows, if it shows one.
  photo: {
    read: (user, photo) => seesAction(user, photo) || (photo.onBoard && seesBoard(user, photo)),
  },
  entry: { read: seesBoard, handle: handlesReport },
};

export const may = (user, verb, kind, record) => VERBS[kind][verb](user, record);
