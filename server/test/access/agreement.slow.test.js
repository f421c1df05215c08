import assert from "node:assert/strict";
import { test } from "node:test";
import {
  can,
  followsAction,
  handlesReport,
  may,
  overseesReport,
  seesReport,
  wroteReport,
} from "@osr/domain/access";
import { ROLES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { roomsOfUser } from "../../src/live/signals.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { everyItem } from "../upgrade/record.js";

/*
 * People get random roles and areas, and send random reports. Every way of learning of a report
 * must then give each of them exactly what the rule for one record allows.
 */

const NAMES = ["manager", "supervisor", "otherSupervisor", "employee", "colleague"];
// The Inbox reads the reports of someone with more than eight areas in another way.
const AREAS = 10;

const name = fc.constantFrom(...NAMES);
const area = fc.nat(AREAS - 1);
const placement = fc.record({
  role: fc.constantFrom(...ROLES, "supervisor", "employee"),
  areas: fc.subarray([...Array(AREAS).keys()]),
  wholeSite: fc.boolean(),
  committee: fc.constantFrom(false, false, true),
});
const story = fc.record({
  author: name,
  area: fc.option(area, { freq: 4 }),
  confidential: fc.boolean(),
  managementOnly: fc.boolean(),
  danger: fc.boolean(),
  training: fc.boolean(),
  owner: fc.option(name, { freq: 2 }),
  movedTo: fc.option(area, { freq: 2 }),
});
const round = fc.record({
  placements: fc.tuple(...NAMES.map(() => placement)),
  stories: fc.array(story, { minLength: 2, maxLength: 4 }),
  siteAreas: fc.subarray([...Array(AREAS).keys()], { maxLength: 4 }),
  filterBy: fc.option(area, { freq: 3 }),
});

const sorted = (rows, key = "id") => rows.map((row) => String(row[key])).sort();
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function createWorld(t) {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z", rateLimit: false });
  const plant = await createPlant(server);
  const foreign = await createPlant(server, { domain: "south.example" });
  for (const where of [foreign.warehouse, undefined]) {
    await foreign.report(foreign.manager, { area: where });
  }
  const areas = [];
  while (areas.length < AREAS) {
    areas.push(await plant.admin.post("/areas", { name: `Bay ${areas.length}` }));
  }
  const site = await plant.admin.post("/sites", { name: "North" });
  const trainingForm = await plant.addForm("Training", "training_need");
  const signals = [];
  server.ctx.events.on("liveSignal", (rooms, resources) => signals.push({ rooms, resources }));
  const all = (table) => server.ctx.db.selectFrom(table).selectAll().execute();
  const users = async () =>
    (await all("users")).map((user) => ({
      ...user,
      siteAreaIds: user.siteIds.length > 0 ? site.areaIds : [],
    }));

  /** The stored records, in the form that the rule judges. */
  async function records() {
    const reports = await all("reports");
    const reportOf = ({ reportId }) => reports.find(({ id }) => id === reportId);
    const actions = (await all("actions")).map((action) => ({ ...reportOf(action), ...action }));
    const actionsOf = ({ id }) => actions.filter(({ courseId }) => courseId === id);
    const courses = (await all("courses")).map((each) => ({ ...each, actions: actionsOf(each) }));
    return { reports, actions, courses, notes: await all("notifications") };
  }
  return { ...plant, areas, site, trainingForm, signals, users, records };
}

function mayBeTold(user, note, { reports, actions }) {
  const has = (id) => (record) => record.id === id;
  if (note.actionId) return followsAction(user, actions.find(has(note.actionId)));
  return seesReport(user, reports.find(has(note.reportId)));
}

/** Sends a report, and checks who is signalled and notified of it before anything else happens. */
async function send(
  world,
  { author, area: index, training, confidential, managementOnly, danger },
) {
  world.signals.length = 0;
  const template = training ? world.trainingForm : world.form;
  const given = { area: world.areas[index], template, confidential, managementOnly, danger };
  const { id } = await world.report(world[author], given);
  const stored = await world.records();
  const report = stored.reports.find((each) => each.id === id);
  const rooms = world.signals.flatMap((one) =>
    one.resources.includes("reports") ? one.rooms : [],
  );
  for (const user of await world.users()) {
    const signalled = roomsOfUser(user).some((room) => rooms.includes(room));
    assert.equal(signalled, seesReport(user, report), "signal");
    const notified = stored.notes.some((note) => note.reportId === id && note.userId === user.id);
    assert.ok(!notified || handlesReport(user, report), "notification of a new report");
  }
  return report;
}

async function play(world, given) {
  const { admin, areas } = world;
  const { id } = await send(world, given);
  const task = given.owner && { title: "Put it right", ownerId: world[given.owner].user.id };
  if (task && given.training) {
    await admin.post("/training/courses", { ...task, date: "2026-03-01", reportIds: [id] });
  } else if (task) {
    await admin.post(`/reports/${id}/actions`, { ...task, dueDate: "2026-03-01" });
  }
  if (given.movedTo !== null)
    await admin.patch(`/reports/${id}`, { areaId: areas[given.movedTo].id });
}

async function checkReports(client, user, { reports }, areaId, site) {
  const inArea = (report) => (report.areaId ?? NO_AREA) === areaId;
  const places = {
    "": () => true,
    [`areaId=${areaId}`]: inArea,
    [`siteId=${site.id}`]: (report) => site.areaIds.includes(report.areaId),
  };
  const rules = { "": seesReport, "inbox=true": handlesReport, "mine=true": wroteReport };
  for (const [whose, rule] of Object.entries(rules)) {
    for (const [place, isThere] of Object.entries(places)) {
      const query = `${whose}&${place}`;
      const expected = reports.filter((each) => rule(user, each) && isThere(each));
      for (const search of [query, `${query}&q=oil`]) {
        assert.deepEqual(
          sorted(await everyItem(client, "/reports", search)),
          sorted(expected),
          search,
        );
      }
      const counts = await client.get(`/reports/counts?${query}`);
      assert.equal(sum(Object.values(counts)), expected.length, `counts ${query}`);
    }
  }
  const seen = reports.filter((report) => seesReport(user, report));
  for (const report of [...reports.slice(0, 2), ...reports.slice(-4)]) {
    const { status } = await client.send("GET", `/reports/${report.id}`);
    assert.equal(status, seen.includes(report) ? 200 : 404);
  }
  if (seen.length === 0) return;
  const { items } = await client.get(`/reports/${seen[0].id}/similar`);
  assert.equal(items.length > 0, seen.length > 1, "similar");
  for (const { id } of items) assert.ok(sorted(seen).includes(id), "similar");
}

async function checkWork(client, user, stored) {
  const { reports, actions, courses, notes } = stored;
  const gives = async (path, query, expected) =>
    assert.deepEqual(sorted(await everyItem(client, path, query)), sorted(expected), path + query);
  const handled = actions.filter((action) => handlesReport(user, action));
  await gives(
    "/actions",
    "",
    actions.filter((action) => followsAction(user, action)),
  );
  await gives("/actions", "handled=true", handled);
  assert.equal((await client.get("/actions/counts?handled=true")).all.open, handled.length);
  await gives(
    "/training/courses",
    "status=open",
    courses.filter((each) => may(user, "read", "course", each)),
  );
  const own = notes.filter((note) => note.userId === user.id && mayBeTold(user, note, stored));
  await gives("/notifications", "", own);
  assert.equal((await client.get("/notifications/unread")).count, own.length);
  if (!can(user, "triage")) return;
  const needs = reports.filter(
    (each) => each.category === "training_need" && each.status === "submitted",
  );
  const listed = (await client.get("/training/needs")).items.map(({ count }) => count);
  assert.equal(sum(listed), needs.filter((report) => handlesReport(user, report)).length, "needs");
}

async function checkFigures(client, user, stored) {
  const reports = stored.reports.filter((report) => overseesReport(user, report));
  const actions = stored.actions.filter((action) => overseesReport(user, action));
  const overview = await client.get("/analytics");
  assert.equal(sum(overview.byArea.map(({ count }) => count)), reports.length, "by area");
  assert.equal(sum(overview.backlog.map(({ count }) => count)), reports.length, "backlog");
  assert.equal(overview.openActions, actions.length, "open actions");
  for (const [kind, figure, expected] of [
    ["reports", "total", reports],
    ["actions", "overdue", actions],
  ]) {
    const listed = await everyItem(client, `/analytics/${kind}`, `figure=${figure}`);
    assert.deepEqual(sorted(listed), sorted(expected), `analytics of ${kind}`);
    const lines = parse(await client.get(`/exports/${kind}.csv`), {
      bom: true,
      from: 2,
      delimiter: [",", ";"],
    });
    assert.deepEqual(sorted(lines, 0), sorted(expected, "number"), `export of ${kind}`);
  }
  const unassessed = await everyItem(client, "/analytics/hazards", "assessed=false");
  const hazards = reports.filter(({ category }) => category === "unsafe_condition");
  assert.deepEqual(sorted(unassessed), sorted(hazards), "hazards to assess");
}

test("every list, count, search, signal, notification, figure and export follows the one rule", async (t) => {
  const world = await createWorld(t);
  async function holds({ placements, stories, siteAreas, filterBy }) {
    world.site.areaIds = siteAreas.map((at) => world.areas[at].id);
    await world.admin.patch(`/sites/${world.site.id}`, { areaIds: world.site.areaIds });
    for (const [index, { role, areas, wholeSite, committee }] of placements.entries()) {
      const { id } = world[NAMES[index]].user;
      await world.admin.patch(`/users/${id}`, {
        role,
        committee,
        siteIds: wholeSite ? [world.site.id] : [],
        areaIds: areas.map((at) => world.areas[at].id),
      });
    }
    for (const given of stories) await play(world, given);
    const [stored, users] = [await world.records(), await world.users()];
    for (const client of NAMES.map((each) => world[each])) {
      const user = users.find(({ id }) => id === client.user.id);
      await checkReports(client, user, stored, world.areas[filterBy]?.id ?? NO_AREA, world.site);
      await checkWork(client, user, stored);
      if (can(user, "viewAnalytics")) await checkFigures(client, user, stored);
    }
  }
  // Each round builds on the last, so a failing one cannot be replayed smaller.
  await fc.assert(fc.asyncProperty(round, holds), { seed: 15, numRuns: 8, endOnFailure: true });
});
