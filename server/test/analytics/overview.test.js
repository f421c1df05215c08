import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addReports, allRecords } from "./history.js";

const NOW = "2026-11-06T15:00:00Z";
const MINUTE = 60_000;

async function start(t, options) {
  const server = await startServer(t, { at: NOW, ...options });
  return { server, plant: await createPlant(server) };
}

test("an empty range has zero weeks, null averages and today's overdue actions", async (t) => {
  const { plant } = await start(t);
  const report = await plant.report(plant.employee);
  const action = { title: "Mop up", ownerId: plant.employee.user.id, dueDate: "2026-11-05" };
  await plant.supervisor.post(`/reports/${report.id}/actions`, action);
  const overview = await plant.manager.get("/analytics?from=2026-01-04&to=2026-01-05");
  assert.deepEqual(overview.perWeek, [
    { weekStart: "2025-12-29", count: 0 },
    { weekStart: "2026-01-05", count: 0 },
  ]);
  assert.deepEqual(
    [overview.total, overview.avgDaysToClose, overview.overdueActions],
    [0, null, 1],
  );
  const { from, to } = await plant.manager.get("/analytics");
  assert.deepEqual([from, to], ["2026-08-09", "2026-11-06"]);
});

test("figures follow a report through a fix, a dispute and a new area, from a worker thread", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), "osr-analytics-"));
  const onDisk = !process.env.TEST_DATABASE_URL && { database: { file: join(folder, "db") } };
  const { server, plant } = await start(t, { ...onDisk, readerThreads: 1 });
  t.after(() => rm(folder, { recursive: true }));
  const { id } = await plant.report(plant.employee, { severity: 4 });
  server.clock.advance(3 * MINUTE);
  await plant.supervisor.post(`/reports/${id}/spot-fix`, { title: "Mopped up" });
  const fixed = await plant.supervisor.get("/analytics");
  assert.deepEqual(
    [fixed.avgDaysToClose, fixed.hoursToRespond.median, fixed.disputes, fixed.actionsOnTime],
    [3 / 1440, 0.05, { count: 0, of: 1 }, { count: 1, of: 1 }],
  );

  await plant.employee.post(`/reports/${id}/status`, { to: "in_review", note: "Still wet" });
  await plant.manager.patch(`/reports/${id}`, { areaId: plant.workshop.id });
  const moved = await plant.otherSupervisor.get("/analytics");
  assert.deepEqual([moved.avgDaysToClose, moved.disputes], [null, { count: 1, of: 1 }]);
  assert.deepEqual(moved.openSerious, [{ areaId: plant.workshop.id, name: "Workshop", count: 1 }]);
  const left = await plant.supervisor.get("/analytics");
  assert.deepEqual([left.total, left.actionsOnTime.of, left.openSerious], [0, 0, []]);
});

test("a follow-up counts as taking part only when its author sent it", async (t) => {
  const { server, plant } = await start(t);
  const { id } = await plant.report(plant.employee);
  server.clock.set("2026-11-07T15:00:00Z");
  await plant.supervisor.post(`/reports/${id}/spot-fix`, { title: "Mopped up" });
  await plant.supervisor.post(`/reports/${id}/status`, { to: "closed", fixWorked: false });
  async function today() {
    const { total, participation } = await plant.supervisor.get("/analytics?days=1");
    return [total, participation[0].reporters.count];
  }
  assert.deepEqual(await today(), [1, 0]);
  await plant.report(plant.employee, { followUpOfId: id });
  assert.deepEqual(await today(), [2, 1]);
});

test("reopening a training need adds nobody to those asking", async (t) => {
  const { server, plant } = await start(t);
  const asking = { submittedAt: server.clock.now(), category: "training_need", topic: "fire" };
  const asked = await addReports(server, plant, [asking, { ...asking, confidential: true }]);
  for (const { id } of asked) {
    await plant.supervisor.post(`/reports/${id}/spot-fix`, { title: "Gave a talk" });
    await plant.supervisor.post(`/reports/${id}/status`, { to: "closed", fixWorked: false });
  }
  const { total, topics } = await plant.manager.get("/analytics");
  const { items } = await allRecords(plant.manager, "reports", { figure: "topic", key: "fire" });
  assert.deepEqual([total, topics[0].count, items.map(({ number }) => number)], [4, 2, [2, 1]]);
});

test("a report is unanswered until someone else replies, or its status moves", async (t) => {
  const { plant } = await start(t);
  const { employee, supervisor } = plant;
  const [waiting, answered] = [await plant.report(employee), await plant.report(employee)];
  const own = await plant.report(supervisor);
  await employee.post(`/reports/${waiting.id}/comments`, { text: "Anyone?" });
  await supervisor.post(`/reports/${answered.id}/comments`, { text: "On my way" });
  await supervisor.post(`/reports/${own.id}/status`, { to: "in_review" });
  const { unanswered } = await supervisor.get("/analytics");
  const { items } = await allRecords(supervisor, "reports", { figure: "unanswered" });
  assert.deepEqual([unanswered, items.map(({ id }) => id)], [1, [waiting.id]]);
});

test("areas outside one's scope are absent, and bad filters get a field error", async (t) => {
  const { server, plant } = await start(t, { allowNewOrgs: true });
  const other = await createPlant(server, { domain: "south.example" });
  await other.report(other.employee);
  await plant.report(plant.otherEmployee);
  const unassigned = await plant.invite("newcomer", "supervisor", []);
  const answers = [
    [plant.employee, "", 403],
    [plant.supervisor, `areaId=${plant.workshop.id}`, 404],
    [plant.supervisor, "areaId=none", 404],
    [plant.manager, `areaId=${other.warehouse.id}`, 404],
    [plant.manager, `areaId=${randomUUID()}`, 404],
    [plant.manager, "from=2026-02-02&to=2026-02-01", 422],
    [plant.manager, "from=2026-02-30", 422],
    [plant.manager, "from=1970-01-01&to=2099-12-31", 200],
    [plant.manager, "to=1970-01-01", 200],
    [unassigned, "", 200],
  ];
  const paths = [
    "?",
    "/reports?figure=total&",
    "/actions?figure=overdue&",
    "/reminders?figure=answered&",
  ];
  for (const [client, query, status] of answers) {
    for (const path of paths) {
      const reply = await client.send("GET", `/analytics${path}${query}`);
      assert.equal(reply.status, status, path + query);
    }
  }
  assert.equal((await plant.manager.get("/analytics")).total, 1);
  assert.equal((await unassigned.get("/analytics")).total, 0);
  const reporters = { figure: "reporters", key: plant.workshop.id };
  assert.equal((await allRecords(plant.manager, "reports", reporters)).total, 1);
  assert.equal((await allRecords(plant.supervisor, "reports", reporters)).total, 0);
});

test("no figure or list differs by who wrote a confidential report", async (t) => {
  async function seenWhenWrittenBy(name) {
    const { server, plant } = await start(t);
    const weekly = { rule: "weekly", weekday: 5, hourLocal: 10, timezone: "America/Bogota" };
    server.clock.advance(-MINUTE);
    await plant.manager.post("/schedules", { templateId: plant.form.id, areaIds: [], ...weekly });
    server.clock.advance(2 * MINUTE);
    await server.runJobs();
    await plant.report(plant.employee);
    await plant.report(plant[name], { confidential: true, area: plant.warehouse });
    const asking = { submittedAt: server.clock.now(), topic: "fire", topicLabel: "Fire" };
    const hidden = { ...asking, confidential: true, authorId: plant[name].user.id };
    await addReports(server, plant, [asking, hidden]);
    const overview = await plant.admin.get("/analytics");
    const lists = [
      await allRecords(plant.admin, "reports", { figure: "topic", key: "fire" }),
      await allRecords(plant.admin, "reports", { figure: "reporters" }),
    ].map(({ items }) => items.map(({ number, author }) => [number, author.displayName]));
    const withoutIds = JSON.stringify(overview).replace(/[\da-f-]{36}/g, "");
    return { lists, overview: JSON.parse(withoutIds) };
  }
  const [first, second] = [
    await seenWhenWrittenBy("employee"),
    await seenWhenWrittenBy("colleague"),
  ];
  assert.deepEqual(first, second);
  const [warehouse] = first.overview.participation;
  assert.deepEqual(warehouse.reporters, { count: 1, of: 3 });
  assert.deepEqual(warehouse.reminders, { count: 0, of: 0 });
  assert.equal(first.overview.topics[0].count, 2);
});
