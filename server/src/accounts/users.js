import { plainWorkerId } from "@osr/domain/accounts";
import { shorten } from "@osr/domain/text";
import { sql } from "kysely";
import { v7 } from "uuid";
import { noteCommittee } from "./committee.js";
import { expireSessions } from "./sessions.js";
import { announceNames } from "../live/names.js";
import { announceAccess, signal } from "../live/signals.js";
import { invalid, notFound, Refusal } from "../refusal.js";
import { checkShifts } from "../shifts/shifts.js";
import { translatorFor } from "../texts.js";
import { announcePeople } from "./announce.js";
import { checkAreaIds } from "../areas/areas.js";
import { nameKeyOf, pageByName } from "../areas/by-name.js";
import { checkSiteIds, resolveSites } from "../areas/sites.js";

/** A condition on `users`. Guests have rows there too, and belong in no list or count of people. */
export const isMember = (eb) => eb("users.guestKey", "is", null);

/** A condition on `users`. An address that is not confirmed was typed by an admin, and may be wrong. */
export const hasOwnAddress = (eb) => eb.and({ "users.active": true, "users.emailConfirmed": true });

/** A condition on `users`, for mail that is not urgent. */
export const wantsMail = (eb) => hasOwnAddress(eb).and("users.pushEnabled", "=", true);

export const usersOf = (db, orgId) =>
  db.selectFrom("users").where("orgId", "=", orgId).where("deletedAt", "is", null).where(isMember);

/** Colleagues see a name, so a worker id never serves as one. */
export const nameFor = ({ displayName, workerId }) =>
  displayName && plainWorkerId(displayName) !== workerId ? displayName : undefined;

/** A row for `users`, invited but not yet signed in. `language` is for a person with no name. */
export function newUserRow(orgId, now, person, language) {
  const { email = null, workerId = null, role, areaIds = [], active = true } = person;
  const id = v7();
  const name =
    nameFor(person) ??
    nameFor({ workerId, displayName: email && shorten(email.split("@")[0], 80) }) ??
    translatorFor(language)("accounts:unnamed", { mark: id.slice(-4).toUpperCase() });
  return {
    id,
    orgId,
    authSubject: null,
    email,
    workerId,
    displayName: name,
    nameKey: nameKeyOf(name),
    role,
    areaIds: JSON.stringify(areaIds),
    siteIds: JSON.stringify(person.siteIds ?? []),
    shiftId: person.shiftId ?? null,
    active,
    pushEnabled: true,
    language: null,
    createdAt: now,
    joinedAt: null,
  };
}

export async function findUser({ db, org }, id) {
  const user = await usersOf(db, org.id).selectAll().where("id", "=", id).executeTakeFirst();
  if (!user) throw notFound();
  return user;
}

const contains = (column, part) =>
  sql`${column} like ${`%${part.replace(/[!%_]/g, "!$&")}%`} escape '!'`;

/** A condition on `users`: belongs to this area. */
export const inArea = (areaId) => contains(sql`cast(users."areaIds" as text)`, areaId);

/** `searched` lists the columns in which each word of `q` is looked for. */
export function listUsers(db, orgId, { q = "", role, areaId, active, invited, ...page }, searched) {
  let query = usersOf(db, orgId);
  if (role) query = query.where("role", "=", role);
  if (areaId) query = query.where(inArea(areaId));
  if (active !== undefined) query = query.where("active", "=", active);
  if (invited !== undefined) query = query.where("joinedAt", invited ? "is" : "is not", null);
  for (const word of nameKeyOf(q).split(" ").filter(Boolean)) {
    const inColumn = (name) =>
      contains(sql.ref(name), (name === "workerId" && plainWorkerId(word)) || word);
    query = query.where((eb) => eb.or(searched.map(inColumn)));
  }
  return pageByName(query, page);
}

const othersThan = ({ db }, user) =>
  usersOf(db, user.orgId)
    .select("id")
    .where("id", "!=", user.id)
    .where("active", "=", true)
    .limit(1);

/** Invited people count, since they would join an organisation that nobody runs. */
export const hasOtherMember = (tx, user) => othersThan(tx, user).executeTakeFirst();

// An invitation may have gone to a mistyped address, and then nobody could ever manage users again.
const isActiveAdmin = ({ role, active, joinedAt }) =>
  role === "admin" && active && joinedAt !== null;

/** Refuses to let the last active admin go. `leavingIds` names all who go at the same time. */
export async function keepAnAdmin(tx, user, leavingIds = [user.id]) {
  if (!isActiveAdmin(user)) return;
  const admins = othersThan(tx, user)
    .where("role", "=", "admin")
    .where("joinedAt", "is not", null)
    .where("id", "not in", leavingIds);
  if (!(await admins.executeTakeFirst())) throw new Refusal(409, "accounts:last_admin");
}

export function workerIdTaken() {
  const key = "accounts:worker_id_taken";
  return new Refusal(409, key, { fields: { workerId: { key } } });
}

export const hasWorkerId = ({ db, org }, workerId) =>
  usersOf(db, org.id).select("id").where("workerId", "=", workerId).executeTakeFirst();

/** Refuses any area, site or shift that is not the organisation's. */
export async function checkPlacement(tx, { areaIds, siteIds, shiftId }) {
  await checkAreaIds(tx, areaIds);
  await checkSiteIds(tx, siteIds);
  await checkShifts(tx, shiftId, "shiftId");
}

export async function changeUser(tx, id, { email, ...change }) {
  const before = await findUser(tx, id);
  // Whoever could change an address could sign in as its owner, and read their confidential reports.
  if (email && email !== before.email) {
    throw invalid({ email: { key: "accounts:problem.fixed_address" } });
  }
  const user = { ...before, ...change };
  await checkPlacement(tx, change);
  if (user.workerId !== before.workerId && (await hasWorkerId(tx, user.workerId))) {
    throw workerIdTaken();
  }
  if (!isActiveAdmin(user)) await keepAnAdmin(tx, before);
  await tx.db
    .updateTable("users")
    .set({
      ...change,
      nameKey: nameKeyOf(user.displayName),
      areaIds: JSON.stringify(user.areaIds),
      siteIds: JSON.stringify(user.siteIds),
    })
    .where("id", "=", id)
    .execute();
  if (before.active && !user.active) await expireSessions(tx, user);
  const differs = (name) => user[name] !== before[name];
  if (change.role || change.areaIds || change.siteIds || ["active", "committee"].some(differs)) {
    announceAccess(tx, [id]);
  }
  if (differs("committee") || (user.committee && differs("active"))) await noteCommittee(tx);
  signal(tx, [id], "me");
  if (user.shiftId !== before.shiftId) signal(tx, [id], "reminders");
  announcePeople(tx, before, user);
  if (user.displayName !== before.displayName || user.active !== before.active) {
    await announceNames(tx);
  }
  await resolveSites(tx.db, [user]);
  return user;
}
