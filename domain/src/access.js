const supervisor = ["triage", "viewAnalytics"];
const manager = [...supervisor, "seeAllAreas", "manageSchedules", "setResponseTimes"];
const admin = [...manager, "manageOrganisation", "manageForms", "importReports"];
const CAPABILITIES = { employee: [], supervisor, manager, admin };

export const can = (user, capability) => CAPABILITIES[user.role].includes(capability);

/** The areas whose reports a user handles; null stands for all of them, and "No area" too. */
export function handledAreas(user) {
  if (can(user, "seeAllAreas")) return null;
  return can(user, "triage") ? user.areaIds : [];
}

export const handlesReport = (user, report) =>
  user.orgId === report.orgId && (handledAreas(user)?.includes(report.areaId) ?? true);

export const wroteReport = (user, report) => report.authorId === user.id;

export const seesReport = (user, report) =>
  wroteReport(user, report) || handlesReport(user, report);
