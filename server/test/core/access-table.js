import { randomUUID } from "node:crypto";
import { checkRows } from "../checklists/access-rows.js";
import { incidentRows } from "../incidents/access-rows.js";
import { letterheadRows } from "../letterhead/access-rows.js";
import { exportRows } from "../transfer/access-rows.js";

/*
 * Every route, and the status that each person must get. The records are Warehouse's: `author` wrote
 * the reports and `owner`, from Workshop, owns the actions. Anyone not named under `ok` or `hidden`
 * (404) is refused with 403; signed out is 401.
 */
const MANAGERS = ["manager", "admin"];
const HANDLERS = ["supervisor", ...MANAGERS];
const TRIAGERS = [...HANDLERS, "otherSupervisor", "foreignAdmin"];
export const MEMBERS = [...TRIAGERS, "author", "colleague", "owner"];
export const OUTSIDERS = ["colleague", "otherSupervisor", "foreignAdmin"];

const members = { ok: MEMBERS };
const triagers = { ok: TRIAGERS };
const managers = { ok: [...MANAGERS, "foreignAdmin"] };
const admins = { ok: ["admin", "foreignAdmin"] };
const ownMembers = {
  ok: MEMBERS.filter((name) => name !== "foreignAdmin"),
  hidden: ["foreignAdmin"],
};
const ownManagers = { ok: MANAGERS, hidden: ["foreignAdmin"] };
const ownAdmin = { ok: ["admin"], hidden: ["foreignAdmin"] };
const readers = { ok: [...HANDLERS, "author"], hidden: [...OUTSIDERS, "owner"] };
const handlers = { ...readers, ok: HANDLERS };
const author = { ...readers, ok: ["author"] };
const management = { ok: MANAGERS, hidden: [...readers.hidden, "supervisor"] };
const authorPastSupervisor = { ...management, ok: ["author"] };
const actionReaders = { ok: [...HANDLERS, "author", "owner"], hidden: OUTSIDERS };
const actionWorkers = { ...actionReaders, ok: [...HANDLERS, "owner"] };
const courseWorkers = { ok: [...HANDLERS, "owner"], hidden: [...OUTSIDERS, "author"] };

const RISK = { deficiency: "high", exposure: "frequent", consequence: "time_off" };
const FORM = {
  title: "Check",
  category: "general",
  questions: [{ kind: "yes_no", label: "Well?", required: true }],
};
const CSV = Buffer.from("Date\n2026-01-20\n");
const address = () => `${randomUUID()}@new.example`;

/** `[route, who, record that {id} names, body or query]`; the last may depend on the scene and caller. */
export const TABLE = [
  ["GET /me", { ok: [...MEMBERS, "newcomer"] }],
  ["PATCH /me", members, null, { pushEnabled: true }],
  ["PUT /me/devices/{id}", members, "anyId"],
  ["DELETE /me/devices/{id}", members, "anyId"],
  ["PATCH /org", admins, null, { country: "CO" }],
  ...letterheadRows({ members, admins }),
  ["GET /upkeep", admins],
  ["GET /pack", managers],
  ["GET /urgent-reach", admins],
  ["GET /reminders/calendar.ics", members],
  ["GET /areas", members],
  ["POST /areas", admins, null, () => ({ name: randomUUID() })],
  ["GET /areas/{id}/dependents", ownAdmin, "area"],
  ["PATCH /areas/{id}", ownAdmin, "area", { active: true }],
  ["GET /sites", members],
  ["POST /sites", admins, null, () => ({ name: randomUUID() })],
  ["PATCH /sites/{id}", ownAdmin, "site", (scene) => ({ areaIds: [scene.workshop.id] })],
  ["DELETE /sites/{id}", ownAdmin, "site"],
  ["GET /shifts", members],
  ["POST /shifts", admins, null, () => ({ name: randomUUID() })],
  ["PATCH /shifts/{id}", ownAdmin, "shift", () => ({ name: randomUUID() })],
  ["DELETE /shifts/{id}", ownAdmin, "shift"],
  ["GET /members", triagers],
  ["GET /users", admins],
  ["POST /users", admins, null, () => ({ email: address(), role: "employee", areaIds: [] })],
  [
    "POST /users/invitations",
    admins,
    null,
    () => ({ emails: [address()], role: "employee", areaIds: [] }),
  ],
  ["PATCH /users/{id}", ownAdmin, "invitee", { role: "supervisor" }],
  ["POST /users/{id}/invitation", ownAdmin, "invitee"],
  ["DELETE /users/{id}/invitation", ownAdmin, "invitee"],
  ["POST /users/{id}/activation", ownAdmin, "invitee"],
  ["GET /users/roll-out", admins],
  ["POST /users/slips", admins, null, {}],
  [
    "POST /users/deactivations",
    ownAdmin,
    null,
    async (scene) => ({ userIds: [await scene.make.invitee()] }),
  ],
  [
    "POST /imports/people?workerId=Id&area=Area",
    admins,
    null,
    () => Buffer.from(`Id,Area\n${randomUUID().slice(0, 8)},Yard\n`),
  ],

  ["GET /posters", admins],
  [
    "POST /posters",
    { ok: ["admin"], invalid: ["foreignAdmin"] },
    null,
    (scene) => ({ areaId: scene.warehouse.id }),
  ],
  ["DELETE /posters/{key}", ownAdmin, "poster"],
  [
    "PUT /me/poster",
    { ok: ["visitor"] },
    null,
    async (scene) => ({ key: await scene.make.poster() }),
  ],
  ["POST /me/sending-pass", members],

  ["GET /privacy-notice", members],
  ["PUT /privacy-notice", admins, null, () => ({ text: randomUUID() })],
  ["GET /consents", members],
  ["DELETE /consents", members],
  ["GET /exports/my-data.json", members],

  ["GET /templates", members],
  ["POST /templates", admins, null, FORM],
  ["GET /templates/starters", admins],
  ["POST /templates/starters", admins, null, { starter: "hazard", language: "en" }],
  ["PUT /templates/{id}", ownAdmin, "form", FORM],
  ["DELETE /templates/{id}", ownAdmin, "form"],
  ["POST /templates/{id}/restore", ownAdmin, "form"],

  [
    "POST /reports",
    { ok: MEMBERS.filter((name) => name !== "foreignAdmin"), invalid: ["foreignAdmin"] },
    null,
    (scene) => scene.submission({ text: "Unrelated" }),
  ],
  ["GET /reports", members],
  ["GET /reports/counts", members],
  ["GET /reports/similar-counts", members],
  ["GET /reports/{id}", readers, "report"],
  ["GET /reports/{id}/similar", readers, "report"],
  ["PATCH /reports/{id}", handlers, "report", { severity: 5 }],
  ["POST /reports/{id}/status", handlers, "report", { to: "in_review" }],
  ["POST /reports/{id}/status", handlers, "resolved", { to: "closed" }],
  ["POST /reports/{id}/status", author, "resolved", { to: "in_review", note: "Still there" }],
  ["POST /reports/{id}/confirmation", author, "resolved"],
  [
    "POST /reports/{id}/duplicate",
    handlers,
    "report",
    async (scene) => ({ originalId: await scene.make.report() }),
  ],
  [
    "POST /reports/{id}/repeat",
    handlers,
    "report",
    async (scene) => ({ earlierId: await scene.make.resolved() }),
  ],
  ["POST /reports/{id}/no-fix", handlers, "reviewed", { note: "Within limits" }],
  ["PUT /reports/{id}/risk", handlers, "planned", RISK],
  ["PUT /reports/{id}/remaining-risk", handlers, "resolved", RISK],
  ["PUT /reports/{id}/cause", handlers, "planned", { cause: "design", whys: [] }],
  ["POST /reports/{id}/comments", readers, "report", { text: "Noted" }],
  ["POST /reports/{id}/comments", handlers, "report", { text: "Noted", internal: true }],
  ["POST /reports/{id}/appeal", author, "rejected", { note: "It is still there" }],
  ["POST /reports/{id}/pass-on/request", management, "forManagement"],
  ["POST /reports/{id}/pass-on/agreement", authorPastSupervisor, "askedToPassOn"],
  ["POST /reports/{id}/pass-on/refusal", authorPastSupervisor, "askedToPassOn"],
  ["PUT /reports/{id}/photos/{clientId}", author, "report", (scene) => scene.picture],
  ["GET /photos/{id}", readers, "reportPhoto"],
  ["GET /photos/{id}", actionReaders, "actionPhoto"],

  ["POST /reports/{id}/actions", handlers, "report", (scene) => scene.newAction],
  ["POST /reports/{id}/spot-fix", handlers, "report", { title: "Wiped up" }],
  ["GET /actions", members],
  ["GET /actions/counts", members],
  ["GET /actions/{id}", actionReaders, "action"],
  ["PATCH /actions/{id}", actionWorkers, "action", { status: "done", doneNote: "Done" }],
  [
    "PATCH /actions/{id}",
    { ...actionReaders, ok: HANDLERS },
    "action",
    { status: "cancelled", reason: "Not needed" },
  ],
  ["PUT /actions/{id}/photos/{clientId}", actionWorkers, "action", (scene) => scene.picture],
  ["GET /training/needs", triagers],
  ["GET /training/requests", triagers, null, { topic: "heights" }],
  ["GET /training/courses", members],
  [
    "POST /training/courses",
    { ok: HANDLERS, hidden: ["otherSupervisor", "foreignAdmin"] },
    null,
    (scene, caller) => scene.newCourse(caller),
  ],
  ["GET /training/courses/{id}", courseWorkers, "course"],
  ["GET /training/courses/{id}/members", courseWorkers, "course"],
  ["PATCH /training/courses/{id}", courseWorkers, "course", { status: "done", attendeeIds: [] }],

  ["GET /board", members],
  [
    "POST /board",
    { ok: HANDLERS, hidden: ["otherSupervisor", "foreignAdmin"] },
    null,
    async (scene) => ({ reportId: await scene.make.resolved(), title: "Floor cleaned" }),
  ],
  ["GET /board/{id}", ownMembers, "entry"],
  ["PATCH /board/{id}", { ...ownMembers, ok: HANDLERS }, "entry", { title: "Another title" }],
  ["DELETE /board/{id}", { ...ownMembers, ok: HANDLERS }, "entry"],
  ["PUT /board/{id}/me-too", ownMembers, "entry"],
  ["DELETE /board/{id}/me-too", ownMembers, "entry"],
  ["GET /reports/{id}/board", readers, "report"],
  ["PUT /reports/{id}/board/agreement", author, "posted", { agree: false }],
  ["GET /handlers", triagers],
  [
    "PUT /reports/{id}/handler",
    handlers,
    "report",
    (scene) => ({ handlerId: scene.manager.user.id }),
  ],
  ["GET /covers", triagers],
  ["POST /covers", { ok: HANDLERS, invalid: ["foreignAdmin"] }, null, (scene) => scene.newCover()],
  ["DELETE /covers/{id}", { ok: HANDLERS, hidden: ["foreignAdmin"] }, "cover"],
  ["GET /workload", ownAdmin, null, (scene) => ({ userId: scene.supervisor.user.id })],
  ["POST /users/{id}/handover", ownAdmin, "invitee", (scene) => ({ toId: scene.manager.user.id })],

  ...incidentRows({ handlers, triagers, managers, ownAdmin }),

  ["GET /notifications", members],
  ["GET /notifications/unread", members],
  ["POST /notifications/read", members, null, {}],
  ["GET /response-times", triagers],
  ["PUT /response-times", managers, null, async (scene) => scene.admin.get("/response-times")],

  ["GET /schedules", managers],
  [
    "POST /schedules",
    { ok: MANAGERS, invalid: ["foreignAdmin"] },
    null,
    (scene) => scene.newSchedule,
  ],
  ["PATCH /schedules/{id}", ownManagers, "schedule", { hourLocal: 8 }],
  ["DELETE /schedules/{id}", ownManagers, "schedule"],
  ["GET /reminders", members],
  ["GET /reminders/coming", members],
  [
    "POST /reminders/{id}/nothing-to-report",
    { ok: ["author"], hidden: MEMBERS.filter((name) => name !== "author") },
    "reminder",
  ],

  ...checkRows({ MEMBERS, HANDLERS, members, triagers, readers, author }),

  ["GET /analytics", triagers],
  [
    "GET /analytics",
    { ok: HANDLERS, hidden: ["otherSupervisor", "foreignAdmin"] },
    null,
    (scene) => ({ areaId: scene.warehouse.id }),
  ],
  ["GET /analytics/reports", triagers, null, { figure: "total" }],
  ["GET /analytics/actions", triagers, null, { figure: "overdue" }],
  ["GET /analytics/reminders", triagers, null, { figure: "answered" }],
  ...exportRows({ triagers }),
  ["POST /imports/columns", admins, null, CSV],
  ["POST /imports/reports?date=Date&dryRun=true", admins, null, CSV],
  ["POST /imports/review?date=Date", admins, null, CSV],
  ["GET /imports", admins],
  ["GET /imports/{id}", ownAdmin, "imported"],
  ["DELETE /imports/{id}", ownAdmin, "imported"],

  // These change the caller, so they come last.
  ["POST /me/email/code", members, null, () => ({ email: address() })],
  ["PUT /me/email", members, null, () => ({ email: address(), code: "000000" })],
  ["PUT /me/password", members, null, { password: "a long enough password" }],
  [
    "POST /orgs",
    { ok: ["newcomer"], conflict: MEMBERS },
    null,
    { name: "New", country: "CO", firstArea: "Yard" },
  ],
  [
    "POST /me/deletion",
    {
      ok: [...MEMBERS.filter((name) => !/admin/i.test(name)), "newcomer"],
      conflict: ["admin", "foreignAdmin"],
    },
  ],
];

export const PUBLIC = [
  "GET /health",
  "GET /auth/options",
  "GET /auth/guest",
  "POST /auth/guest",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /auth/refresh",
  "POST /auth/sending-pass",
  "POST /auth/sign-out",
  "POST /digest/{id}/{signature}",
];
