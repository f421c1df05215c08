import assert from "node:assert/strict";
import { test } from "node:test";
import { findStaleDerived } from "../../src/integrity/verify.js";
import { fillStems } from "../../src/reports/stems.js";
import { removeReports } from "../../src/reports/store.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addActions, addReports, allRecords, changeReports } from "./history.js";

const NOW = Date.parse("2026-11-10T20:00:00Z");
const DAY = 86_400_000;
const ago = (days) => Math.round(NOW - days * DAY);

/** Reports at even gaps, `weekly` a week, from `first` until `last` days ago. */
function steady(weekly, first, last, report) {
  const length = Math.round(((first - last) * weekly) / 7);
  return Array.from({ length }, (_, index) => ({
    submittedAt: ago(first - (7 * (index + 0.5)) / weekly),
    ...report,
  }));
}

async function start(t) {
  const server = await startServer(t, { at: NOW });
  const plant = await createPlant(server);
  /** The patterns of a kind, each checked to lead to as many reports as it says. */
  async function patterns(kind, query = "", client = plant.manager) {
    const overview = await client.get(`/analytics?${query}`);
    const found = overview.patterns.filter((pattern) => pattern.kind === kind);
    for (const pattern of found) {
      pattern.reports = (await allRecords(client, "reports", pattern.records)).items;
      assert.equal(pattern.reports.length, pattern.count);
    }
    return found;
  }
  return { server, plant, patterns, add: (...lists) => addReports(server, plant, lists.flat()) };
}

test("a rise is judged against the year before it, whatever range is on screen", async (t) => {
  const { plant, patterns, add } = await start(t);
  await add(
    steady(2, 420, 27.5),
    steady(8, 27.5, 0),
    steady(2, 420, 0, { category: "incident" }),
    steady(8, 420, 0, { areaId: plant.workshop.id }),
  );
  for (const query of ["", "days=7", "from=2020-01-01", "to=2027-03-01", "category=hazard"]) {
    const [rising, ...others] = await patterns("rising", query);
    assert.deepEqual(others, []);
    assert.deepEqual(
      [rising.areaId, rising.category, rising.count, Math.round(rising.usual)],
      [plant.warehouse.id, "hazard", 31, 8],
    );
  }
  assert.deepEqual(await patterns("rising", "to=2026-10-01"), []);
  assert.deepEqual(await patterns("rising", "", plant.otherSupervisor), []);
});

test("rejected reports and a newly started area make no rise", async (t) => {
  const { plant, patterns, add } = await start(t);
  await add(
    steady(2, 420, 0),
    steady(10, 27, 0, { status: "rejected" }),
    steady(10, 70, 0, { areaId: plant.workshop.id }),
  );
  assert.deepEqual(await patterns("rising"), []);
});

test("an area that used to report and has stopped is silent, until it is retired", async (t) => {
  const { plant, patterns, add } = await start(t);
  await add(steady(2, 300, 42, { areaId: plant.workshop.id }), steady(0.1, 300, 42));
  const [silent, ...others] = await patterns("silent");
  assert.deepEqual(others, []);
  assert.deepEqual([silent.name, silent.quietDays, Math.round(silent.usual)], ["Workshop", 43, 12]);
  await plant.admin.patch(`/areas/${plant.workshop.id}`, { active: false });
  assert.deepEqual(await patterns("silent"), []);
});

test("a problem recurs when it is reported in the same area after its fix", async (t) => {
  const { plant, patterns, add } = await start(t);
  const fixed = { status: "closed", submittedAt: ago(120), resolvedAt: ago(30) };
  const [leak] = await add([
    { ...fixed, summary: "Oil is leaking from the forklift charger" },
    { ...fixed, summary: "Working at heights", category: "training_need" },
    { ...fixed, summary: plant.form.title },
  ]);
  const again = { submittedAt: ago(3), summary: "The forklift charger leaks oil again" };
  const [back] = await add([
    again,
    { ...again, submittedAt: ago(40) },
    { ...again, areaId: plant.workshop.id },
    { ...again, status: "rejected" },
    { ...again, summary: "The forklift horn is broken" },
    { ...again, summary: "Working at heights", category: "training_need" },
    { ...again, summary: plant.form.title },
  ]);
  const [recurring, ...others] = await patterns("recurring");
  assert.deepEqual(others, []);
  assert.deepEqual([recurring.summary, recurring.times], [again.summary, 1]);
  assert.deepEqual(
    recurring.reports.map(({ id }) => id),
    [back.id, leak.id],
  );
});

test("a linked repeat in another area counts where the problem was fixed, if that is in view", async (t) => {
  const { plant, patterns, add } = await start(t);
  const [fixed] = await add({ status: "closed", submittedAt: ago(20), resolvedAt: ago(10) });
  await add({ submittedAt: ago(1), repeatOfId: fixed.id, areaId: plant.workshop.id });
  assert.deepEqual(
    (await patterns("recurring")).map(({ name }) => name),
    ["Warehouse"],
  );
  assert.deepEqual(await patterns("recurring", "", plant.otherSupervisor), []);
});

test("a follow-up recurs in any words, unless its link would name a hidden author", async (t) => {
  const { patterns, add } = await start(t);
  const fixed = { status: "closed", submittedAt: ago(20), resolvedAt: ago(10), summary: "Noise" };
  const [named, hidden] = await add([fixed, { ...fixed, confidential: true }]);
  const followUp = (earlier, summary) => ({
    submittedAt: ago(1),
    followUpOfId: earlier.id,
    summary,
  });
  await add([followUp(named, "Still too loud"), followUp(hidden, "Deafening")]);
  assert.deepEqual(
    (await patterns("recurring")).map(({ summary }) => summary),
    ["Still too loud"],
  );
});

test("an area is stalled by old serious reports and overdue actions, whatever the range", async (t) => {
  const { server, plant, patterns, add } = await start(t);
  const old = { submittedAt: ago(200), severity: 4 };
  const [late] = await add([
    { submittedAt: ago(9), severity: 1, status: "action_planned", nextDueDate: "2026-11-09" },
    ...[old, { ...old, severity: 5, submittedAt: ago(8) }],
    ...[{ submittedAt: ago(7) }, { severity: 3 }, { status: "resolved" }].map((differs) => ({
      ...old,
      ...differs,
    })),
    ...Array(2).fill({ ...old, areaId: plant.workshop.id }),
  ]);
  const dates = { dueDate: "2026-11-09", firstDueDate: "2026-11-09" };
  await addActions(server, plant, [{ report: late, status: "open", ...dates }]);
  const [stalled, ...others] = await patterns("stalled", "days=1");
  assert.deepEqual(others, []);
  assert.deepEqual(
    [stalled.name, stalled.count, stalled.serious, stalled.overdue],
    ["Warehouse", 3, 2, 1],
  );
});

test("a repeat is found however many reports came between, and since", async (t) => {
  const { server, plant, patterns, add } = await start(t);
  const found = async () => (await patterns("recurring")).map(({ summary }) => summary);
  const others = (length, given) =>
    Array.from({ length }, (_, index) => ({ ...given, summary: String(10_000 + index * 10) }));
  const fixed = { status: "closed", submittedAt: ago(300), resolvedAt: ago(290) };
  const reports = await add(
    { ...fixed, summary: "The press guard is loose" },
    others(1100, fixed),
    { submittedAt: ago(80), summary: "Loose guard on the press" },
    Array(400).fill({ submittedAt: ago(2), summary: "Blocked exit" }),
  );
  assert.deepEqual(await found(), ["Loose guard on the press"]);

  // So many reports have their stems stored, which must follow an import's rewording and its Undo.
  await changeReports(server, plant, [
    [reports[700], { summary: "The exit is blocked", answers: [] }],
  ]);
  assert.deepEqual(await found(), ["Blocked exit", "Loose guard on the press"]);
  await server.ctx.write(plant.org.id, (tx) =>
    removeReports(tx, [reports[5], ...reports.slice(1020)]),
  );
  await add(Array(3).fill({ submittedAt: ago(1), summary: "A guard of the press came loose" }));
  assert.deepEqual(await found(), ["A guard of the press came loose"]);

  const { db } = server.ctx;
  const stored = () => db.selectFrom("reportStems").selectAll().orderBy("block").execute();
  const kept = await stored();
  assert.equal(kept.length, 2);
  assert.deepEqual(await findStaleDerived(db), []);
  await db.deleteFrom("reportStems").execute();
  await fillStems(db);
  assert.deepEqual(await stored(), kept);
});

test("a reload follows new reports, a reworded import and the viewer's own areas", async (t) => {
  const { server, plant, patterns, add } = await start(t);
  const found = async (client) =>
    (await patterns("recurring", "", client)).map(({ summary }) => summary);
  const fixed = { status: "closed", submittedAt: ago(30), resolvedAt: ago(20) };
  const [imported] = await add(
    { ...fixed, imported: true, authorId: null, summary: "Mistyped" },
    { ...fixed, summary: "Blocked exit" },
    { submittedAt: ago(3), summary: "Loose guard" },
  );
  assert.deepEqual(await found(), []);
  await add({ submittedAt: ago(2), summary: "The exit is blocked" });
  await changeReports(server, plant, [[imported, { summary: "The guard is loose" }]]);
  assert.deepEqual(await found(), ["The exit is blocked", "Loose guard"]);
  assert.deepEqual(await found(plant.otherSupervisor), []);
});
