import assert from "node:assert/strict";
import { test } from "node:test";
import { CATEGORIES, CAUSES, CONTROL_LEVELS, RISK_LEVELS } from "@osr/domain/model";
import fc from "fast-check";
import { DateTime } from "luxon";
import { insertRows } from "../../src/db/insert.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import {
  addActions,
  addReports,
  allRecords,
  changeReports,
  localDay,
  queryString,
} from "./history.js";
import { countsIn, recount } from "./recount.js";

const HOUR = 3_600_000;
const NOW = "2026-11-10T03:30:00Z";

// Days on which the zones below change their clocks; Santiago's change skips a midnight.
const CHANGES = ["2026-03-29", "2026-04-05", "2026-09-06", "2026-10-04", "2026-10-25"];
const ZONES = ["America/Bogota", "Europe/Madrid", "America/Santiago", "Australia/Lord_Howe"];

const maybe = (...values) => fc.constantFrom(null, ...values);
const near = (days) =>
  fc
    .tuple(fc.constantFrom(...days), fc.integer({ min: -8, max: 1 }))
    .map(([day, shift]) => DateTime.fromISO(day).plus({ days: shift }).toISODate());
const day = near([...CHANGES, "2026-08-12", "2026-10-11", "2026-11-08"]);

/** Mostly the very first and last moments of local days. */
const moment = (zone) =>
  fc
    .tuple(day, fc.constantFrom(-1, 0, 1, HOUR, 13 * HOUR))
    .map(([date, offset]) => DateTime.fromISO(date, { zone }).toMillis() + offset);

function reportsOf(plant, zone) {
  const areaId = maybe(plant.warehouse.id, plant.warehouse.id, plant.workshop.id);
  const category = fc.constantFrom(...CATEGORIES);
  const severity = maybe(1, 2, 3, 4, 5);
  const authors = [plant.employee, plant.colleague, plant.otherEmployee];
  const wait = fc.integer({ min: 0, max: 900 * HOUR });
  return fc.record({
    sent: fc.record({
      ...{ areaId, category, severity },
      submittedAt: moment(zone),
      authorId: fc.constantFrom(...authors.map(({ user }) => user.id)),
      confidential: fc.constantFrom(true, false, false),
      hazardClass: maybe("chemical", "heights"),
      topic: maybe(null, "fire", "welding fumes"),
    }),
    fate: fc.constantFrom(..."new rejected planned resolved closed disputed imported".split(" ")),
    waits: fc.tuple(wait, wait),
    found: fc.record({ riskLevel: maybe(...RISK_LEVELS), cause: maybe(...CAUSES) }),
    fixWorked: maybe(true, false),
    correction: fc.record({ areaId, category, severity }, { requiredKeys: [] }),
    action: fc.record({
      dueDate: day,
      firstDueDate: day,
      doneOn: fc.option(day, { freq: 2 }),
      controlLevel: maybe(...CONTROL_LEVELS),
    }),
  });
}

/** What becomes of a report after it is sent, as changes in their order. */
function stepsOf({ sent, fate, waits, found, fixWorked, correction }) {
  const firstResponseAt = sent.submittedAt + waits[0];
  const planned = { status: "action_planned", firstResponseAt, ...found };
  const resolved = { status: "resolved", resolvedAt: firstResponseAt + waits[1] };
  return {
    new: [correction],
    imported: [],
    rejected: [{ status: "rejected", firstResponseAt }],
    planned: [planned, correction],
    resolved: [planned, resolved],
    closed: [correction, { ...planned, ...resolved }, { status: "closed", fixWorked }],
    disputed: [
      { ...planned, ...resolved },
      { status: "in_review", resolvedAt: null, round: 2 },
    ],
  }[fate];
}

function asImported({ sent, fixWorked, waits }) {
  const resolvedAt = fixWorked ? sent.submittedAt + waits[0] : null;
  const history = { imported: true, status: "closed", authorId: null, confidential: false };
  return { ...sent, ...history, resolvedAt, topic: null };
}

async function addReminders(server, plant, zone, seed) {
  const schedule = await plant.manager.post("/schedules", {
    ...{ templateId: plant.form.id, areaIds: [], timezone: zone },
    ...{ rule: "weekly", weekday: 5, hourLocal: 9 },
  });
  const times = fc.uniqueArray(moment(zone), { minLength: 12, maxLength: 12 });
  const coming = server.clock.now() + 1;
  const rows = [plant.warehouse, plant.workshop].flatMap((area, place) =>
    [...fc.sample(times, { seed: seed + place, numRuns: 1 })[0], coming].map((dueAt, index) => ({
      ...{ orgId: plant.org.id, scheduleId: schedule.id, areaId: area.id, dueAt },
      ...{ due: 5 + place, answered: index % 4 },
    })),
  );
  await insertRows(server.ctx.db, "reminderTallies", rows);
  return rows.map((row) => ({ ...row, day: localDay(row.dueAt, zone) }));
}

async function createWorld(server, plant, zone, seed) {
  // More than one block of facts, written in two batches.
  const lives = fc.sample(reportsOf(plant, zone), { seed, numRuns: 540, unbiased: true });
  const sent = lives.map((life) => (life.fate === "imported" ? asImported(life) : life.sent));
  const reports = [
    ...(await addReports(server, plant, sent.slice(0, 300))),
    ...(await addReports(server, plant, sent.slice(300))),
  ];
  const acted = lives.flatMap(({ fate, action }, index) =>
    ["planned", "disputed"].includes(fate)
      ? [{ ...action, status: action.doneOn ? "done" : "open", report: reports[index] }]
      : [],
  );
  const actions = await addActions(server, plant, acted);
  for (const step of [0, 1, 2]) {
    const changes = lives
      .map((life, index) => [reports[index], stepsOf(life)[step]])
      .filter(([, patch]) => patch);
    for (const report of await changeReports(server, plant, changes)) {
      reports[report.number - 1] = report;
    }
  }
  return {
    ...{ zone, now: server.clock.now(), actions },
    reports: reports.map((report) => ({ ...report, day: localDay(report.submittedAt, zone) })),
    staff: (await plant.admin.get("/users")).items,
    reminders: await addReminders(server, plant, zone, seed),
  };
}

const queries = (plant) =>
  fc.record({
    asker: fc.constantFrom("manager", "manager", "supervisor"),
    range: fc.option(
      fc.tuple(day, day).map((days) => days.toSorted()),
      { nil: [] },
    ),
    areaId: fc.constantFrom(undefined, undefined, plant.warehouse.id, "none"),
    category: fc.constantFrom(undefined, undefined, "hazard", "training_need"),
  });

function assertClose(actual, expected) {
  const [found, wanted] = [actual, expected].map((times) => Object.values(times).flat());
  const close = (value, at) => value === found[at] || Math.abs(found[at] / value - 1) < 1e-9;
  assert.ok(wanted.every(close), `${found} should be ${wanted}`);
}

const timesIn = ({ avgDaysToClose, hoursToRespond }) => ({
  mean: avgDaysToClose,
  responding: [hoursToRespond.median, hoursToRespond.p90],
});
const nonZero = (counts) => Object.fromEntries(counts.filter(([, count]) => count > 0));
// Reminders are listed by occurrence, each with its number of answers.
const listed = (records) =>
  records
    .flatMap(({ id, dueAt, answered = 1 }) => Array(answered).fill(id ?? +new Date(dueAt)))
    .sort();
const authors = (reports) => reports.map(({ authorId }) => authorId).sort();

function compare(overview, expected) {
  const counts = expected.figures.map(([name, , , records]) => [name, records.length]);
  assert.deepEqual(nonZero(countsIn(overview)), nonZero(counts));
  assert.deepEqual(
    overview.perWeek.map((week) => week.weekStart),
    expected.weeks,
  );
  const closing = [overview.daysToClose.median, overview.daysToClose.p90];
  assertClose({ ...timesIn(overview), closing }, expected.times);
  assert.equal(overview.previous.total, expected.before.total);
  const { mean, responding } = expected.before.times;
  assertClose(timesIn(overview.previous), { mean, responding });
  assert.equal(overview.openActions, expected.openActions);
  const staff = overview.participation.map((row) => [
    row.areaId,
    [row.reporters.of, row.reminders.of],
  ]);
  assert.deepEqual(Object.fromEntries(staff), expected.staff);
}

for (const [seed, zone] of ZONES.entries()) {
  test(`every figure equals a naive recount, and opens those very records, in ${zone}`, async (t) => {
    const server = await startServer(t, { at: NOW, rateLimit: false });
    const plant = await createPlant(server, { timezone: zone });
    const world = await createWorld(server, plant, zone, seed);
    let turn = 0;
    const agrees = async ({ asker, range: [from, to], areaId, category }) => {
      fc.pre(asker === "manager" || areaId !== "none");
      const client = plant[asker];
      const query = { from, to, areaId, category };
      const expected = recount(world, client.user, query);
      compare(await client.get(`/analytics?${queryString(query)}`), expected);
      // A sixth of the drill-downs each time, so that all kinds get their turn.
      for (const [name, kind, drill, records] of expected.figures) {
        if (turn++ % 6 !== 0) continue;
        const { items, total } = await allRecords(client, kind, { ...query, ...drill });
        assert.equal(total, records.length, name);
        const identify = drill.figure === "reporters" ? authors : listed;
        assert.deepEqual(identify(items), identify(records), name);
      }
    };
    await fc.assert(fc.asyncProperty(queries(plant), agrees), {
      seed,
      numRuns: 12,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  });
}
