import { IMPORT_LIMITS } from "@osr/domain/transfer";
import { announcePeople } from "../accounts/announce.js";
import { changeUser, newUserRow, usersOf } from "../accounts/users.js";
import { addArea } from "../areas/areas.js";
import { inBatches } from "../batches.js";
import { signalMembers } from "../live/signals.js";
import { addUsers, readdressInvitation } from "../organisation/invitations.js";
import { translatorFor } from "../texts.js";
import { areaFinder, storedPlaces, unstoredArea } from "../transfer/import/areas.js";
import { overLimit } from "../transfer/sheets/refusals.js";
import { findNamesakes, planRow } from "./plan.js";
import { skipFor } from "./rows.js";

// Other people's writes get their turn between batches.
const ROWS_A_WRITE = 100;
const PREVIEWED = { employees: 10, all: 200 };

function problemOfPlace(finder, { site, areaNames }) {
  if (site && !finder.hasSite(site)) return skipFor("bad_site", site);
  const unusable = areaNames.find((name) => !finder.read(name));
  if (unusable) return skipFor("bad_area", unusable);
  const repeated = areaNames.find(finder.needsSite);
  return repeated && skipFor("which_site", repeated);
}

/** Gives each sound row its `areaIds`, adding the areas that are new, and gives their names by id. */
async function placeRows(tx, rows, dryRun) {
  const known = await storedPlaces(tx.db, tx.org.id);
  const finder = areaFinder(known);
  const added = [];
  for (const row of rows) {
    row.problem ??= problemOfPlace(finder, row);
    const ids = new Set();
    for (const name of row.problem ? [] : row.areaNames) {
      if (!finder.find(name)) {
        if (added.length === IMPORT_LIMITS.newAreas)
          throw overLimit("too_many_areas", added.length);
        const details = finder.read(name);
        const area = dryRun ? unstoredArea(name, details) : await addArea(tx, details);
        added.push(finder.add({ ...area, name }));
      }
      ids.add(finder.find(name).id);
    }
    row.areaIds = [...ids];
  }
  if (added.length > 0 && !dryRun) signalMembers(tx, "areas");
  const areaNames = new Map([...known.areas, ...added].map(({ id, name }) => [id, name]));
  return { areaNames, newAreas: added.map(({ name }) => name) };
}

const asEmployee = (row) => ({ ...row, role: row.role ?? "employee" });

async function storePlans(tx, plans, language) {
  const sound = plans.filter(({ problem }) => !problem);
  const newcomers = sound.filter(({ user }) => !user).map(({ row }) => asEmployee(row));
  const listed = await addUsers(tx, newcomers, language);
  for (const { user, changes } of sound.filter((plan) => plan.user)) {
    const { email, ...rest } = changes;
    if (email) await readdressInvitation(tx, user, email, language);
    if (Object.keys(rest).length > 0) await changeUser(tx, user.id, rest);
    if (!user.onPayroll) listed.push(user);
  }
  if (listed.length === 0) return;
  const ids = listed.map(({ id }) => id);
  await tx.db.updateTable("users").set({ onPayroll: true }).where("id", "in", ids).execute();
  announcePeople(tx);
}

/** Those who a file is about to give or take authority from come first, then a few employees. */
function previewOf(plans, areaNames, language) {
  const people = plans.map(({ row, user, changes }) => {
    const { displayName, role, areaIds } = user
      ? { ...user, ...changes }
      : { ...newUserRow(null, 0, asEmployee(row), language), areaIds: row.areaIds };
    const formerRole = changes?.role ? user.role : null;
    const areas = areaIds.map((id) => areaNames.get(id)).filter(Boolean);
    return { row: row.number, isNew: !user, displayName, role, formerRole, areas };
  });
  const isPlain = ({ role, formerRole }) => role === "employee" && !formerRole;
  const employees = people.filter(isPlain).slice(0, PREVIEWED.employees);
  return [...people.filter((person) => !isPlain(person)), ...employees].slice(0, PREVIEWED.all);
}

async function findMissing(db, admin, rows) {
  const listed = new Set(rows.flatMap(({ workerId, email }) => [workerId, email]).filter(Boolean));
  const earlier = await usersOf(db, admin.orgId)
    .select(["id", "displayName", "role", "areaIds", "workerId", "email"])
    .where((eb) => eb.and({ onPayroll: true, active: true }))
    .where("id", "!=", admin.id)
    .orderBy("nameKey")
    .execute();
  return earlier.filter(({ workerId, email }) => !listed.has(workerId) && !listed.has(email));
}

/** Enrols the people who are new and updates the rest. Stopped halfway, it can simply be run again. */
export async function importPayroll(ctx, admin, rows, { dryRun, language }) {
  const write = (work) => ctx.write(admin.orgId, work);
  const { areaNames, newAreas } = await write((tx) => placeRows(tx, rows, dryRun));
  const plans = await inBatches(rows, ROWS_A_WRITE, (batch) =>
    write(async (tx) => {
      const namesakesOf = await findNamesakes(tx.db, admin.orgId, batch);
      const planned = batch.map((row) => ({
        row,
        ...(row.problem ? { problem: row.problem } : planRow(admin, row, namesakesOf(row))),
      }));
      if (!dryRun) await storePlans(tx, planned, language);
      return planned;
    }),
  );
  const t = translatorFor(language);
  const sound = plans.filter(({ problem }) => !problem);
  const touched = sound.filter(({ user, changes }) => !user || Object.keys(changes).length > 0);
  const imported = touched.filter(({ user }) => !user).length;
  return {
    imported,
    updated: touched.length - imported,
    unchanged: sound.length - touched.length,
    skipped: plans
      .filter(({ problem }) => problem)
      .map(({ row, problem }) => ({
        row: row.number,
        reason: t(problem.key, { replace: problem }),
      })),
    newAreas,
    preview: previewOf(touched, areaNames, language),
    missing: await findMissing(ctx.db, admin, rows),
  };
}
