import assert from "node:assert/strict";
import { test } from "node:test";
import { sum } from "d3-array";
import fc from "fast-check";
import { viewOf } from "../../src/analytics/view.js";
import { countingView, listAccidents, lostDaysIn } from "../../src/indicators/accidents.js";
import { addDays } from "../../src/time.js";
import { startWithEvents } from "./support.js";

const figuresFor = (person, query = "") => person.get(`/analytics/indicators?year=2026${query}`);
const march = async (person, query) => (await figuresFor(person, query)).months[2];

test("one accident with 3 lost days among 420 workers gives 0.24 and 0.71", async (t) => {
  const { record, manager, move } = await startWithEvents(t);
  await record("2026-03-20", { lostDays: 3 });
  await record("2026-03-20", { type: "near_miss" });
  await move(manager, await record("2026-03-20"), { to: "rejected", note: "Sent twice" });
  const unstaffed = await march(manager);
  assert.deepEqual(
    [unstaffed.workers, unstaffed.frequency, unstaffed.severity],
    [null, null, null],
  );
  await manager.put("/headcounts/2026-03", { workers: 420 });
  const { month, frequency, severity } = await march(manager);
  assert.deepEqual([month, frequency.toFixed(2), severity.toFixed(2)], ["2026-03", "0.24", "0.71"]);
});

test("lost days fall in their own months and years, and charged days in the event's", async (t) => {
  const { record, manager } = await startWithEvents(t);
  await record("2025-12-30", { lostDays: 4 });
  await record("2026-01-31", { lostDays: 30, chargedDays: 100 });
  await record("2026-03-02", { fatal: true, chargedDays: 6000 });
  const { months, previous, fatalShare } = await figuresFor(manager);
  const counts = (month) => [month.accidents, month.lostDays, month.chargedDays];
  assert.deepEqual([previous.months[11], ...months.slice(0, 3)].map(counts), [
    [1, 1, 0],
    [1, 3, 100],
    [0, 28, 0],
    [1, 2, 6000],
  ]);
  assert.deepEqual([fatalShare, previous.fatalShare], [50, 0]);
  const path = "/accidents?figure=days&from=2026-01-01&to=2026-01-31&limit=1";
  const first = await manager.get(path);
  const second = await manager.get(`${path}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((row) => row.daysInRange),
    [100, 3],
  );
  assert.equal(second.nextCursor, null);
});

test("however the calendar is cut, each lost day counts once", () => {
  const dayAt = (offset) => addDays("2024-01-01", offset);
  const holds = (event, lostDays, cut) => {
    const parts = [
      { from: dayAt(0), to: dayAt(cut) },
      { from: dayAt(cut + 1), to: dayAt(900) },
    ];
    return (
      sum(parts, (part) => lostDaysIn({ occurredOn: dayAt(event), lostDays }, part)) === lostDays
    );
  };
  fc.assert(fc.property(fc.nat(400), fc.nat(400), fc.nat(800), holds), { seed: 1 });
});

test("sites have their own rates, and add up to the organisation's", async (t) => {
  const { record, admin, supervisor, warehouse, workshop } = await startWithEvents(t);
  const north = await admin.post("/sites", { name: "North", areaIds: [warehouse.id] });
  const south = await admin.post("/sites", { name: "South", areaIds: [workshop.id] });
  await record("2026-03-20");
  await admin.put("/headcounts/2026-03", { workers: 50, siteId: north.id });
  assert.equal((await march(admin)).frequency, null);
  await admin.put("/headcounts/2026-03", { workers: 150, siteId: south.id });
  const rate = async (person, site) =>
    (await march(person, site && `&siteId=${site.id}`)).frequency;
  assert.deepEqual(
    [await rate(admin, north), await rate(admin, south), await rate(admin)],
    [2, 0, 0.5],
  );
  assert.deepEqual([await rate(supervisor, north), await rate(supervisor)], [2, null]);
  await admin.delete(`/sites/${south.id}`);
  assert.equal(await rate(admin), 0.5);
});

test("targets are met or missed, and silence meets none", async (t) => {
  const plant = await startWithEvents(t);
  const { manager } = plant;
  await manager.put("/targets", { frequency: 0.5, daysToClose: 5 });
  await manager.put("/targets", { actionsOnTime: 90, firstResponse: 24 });
  await manager.put("/headcounts/2026-03", { workers: 100 });
  const verdicts = async () => Object.entries((await march(manager)).verdicts).filter(([, v]) => v);
  assert.deepEqual(await verdicts(), []);
  await plant.resolve(await plant.report(plant.employee));
  const allMet = ["frequency", "daysToClose", "actionsOnTime", "firstResponse"];
  assert.deepEqual(
    await verdicts(),
    allMet.map((name) => [name, "met"]),
  );
  const { id } = await plant.reportInjury();
  const waiting = await march(manager);
  assert.deepEqual([waiting.unrecorded, waiting.verdicts.frequency], [1, null]);
  await manager.put(`/reports/${id}/incident`, { type: "accident", occurredOn: "2026-03-20" });
  assert.equal((await march(manager)).verdicts.frequency, "missed");
});

test("an accident for management only counts, unnamed, for those who read everywhere", async (t) => {
  const { record, supervisor, colleague, org, server } = await startWithEvents(t);
  await record("2026-03-20", {}, { managementOnly: true });
  assert.equal((await march(supervisor)).accidents, 0);
  const user = { ...colleague.user, committee: true };
  const view = await viewOf(server.ctx.db, { user, org }, { from: "2026-03-01", to: "2026-03-31" });
  const [row, ...others] = await listAccidents(server.ctx.db, countingView(user, view));
  assert.deepEqual(
    [row.on, row.reportId, row.number, row.areaName],
    ["2026-03-20", null, null, null],
  );
  assert.deepEqual(others, []);
});
