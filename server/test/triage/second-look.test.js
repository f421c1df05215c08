import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../src/time.js";
import { startPlant } from "./support.js";

async function startRejecting(t) {
  const plant = await startPlant(t);
  async function rejected(given, by = plant.supervisor) {
    const report = await plant.report(plant.employee, { area: plant.warehouse, ...given });
    await plant.move(by, report, { to: "rejected", note: "It is safe" });
    return report;
  }
  const appeal = ({ id }, body = { note: "It is not safe" }) =>
    plant.employee.send("POST", `/reports/${id}/appeal`, body);
  return { ...plant, rejected, appeal };
}

test("management hears when a supervisor ends a serious, dangerous or hidden report", async (t) => {
  const plant = await startRejecting(t);
  const { employee, supervisor, manager, admin, rejected, notified } = plant;
  const told = async (report) =>
    (await notified(admin, report)).filter((kind) => kind.startsWith("supervisor_"));
  for (const given of [{ severity: 4 }, { danger: true }, { confidential: true }]) {
    assert.deepEqual(await told(await rejected(given)), ["supervisor_rejected"]);
  }
  assert.deepEqual(await told(await rejected({ severity: 3 })), []);
  assert.deepEqual(await told(await rejected({ severity: 4 }, manager)), []);

  const original = await plant.report(employee);
  const lowered = await plant.report(employee, { severity: 4 });
  await supervisor.patch(`/reports/${lowered.id}`, { severity: 1 });
  await supervisor.post(`/reports/${lowered.id}/duplicate`, { originalId: original.id });
  assert.deepEqual(await told(lowered), ["supervisor_marked_duplicate"]);
  assert.equal((await plant.appeal(lowered)).body.severity, 4);
});

test("a second look is a linked report for management, as urgent and hidden as the first", async (t) => {
  const { manager, warehouse, rejected, appeal, read, notified } = await startRejecting(t);
  const first = await rejected({ severity: 4, danger: true, confidential: true });
  assert.equal((await appeal(first, { note: " " })).status, 422);
  const { status, body } = await appeal(first);
  assert.equal(status, 201);
  const second = await read(manager, body);
  assert.deepEqual(
    [second.status, second.managementOnly, second.areaId, second.severity, second.dangerNow],
    ["submitted", true, warehouse.id, 4, true],
  );
  assert.doesNotMatch(JSON.stringify(second), /Elena/);
  assert.equal(second.events[0].note, "It is not safe");
  assert.deepEqual(
    second.links.map(({ id, relation }) => [id, relation]),
    [[first.id, "first_look"]],
  );
  assert.deepEqual(await notified(manager, second), ["urgent_report"]);
  assert.ok(!second.steps.includes("ask_to_pass_on"));
  assert.equal((await read(manager, first)).status, "rejected");
});

test("it can be asked for once, within 14 days, and only of a first rejection", async (t) => {
  const plant = await startRejecting(t);
  const { server, employee, supervisor, manager, rejected, appeal, read } = plant;
  const [first, late] = [await rejected(), await rejected()];
  assert.equal((await appeal(await plant.report(employee))).status, 409);
  assert.equal((await read(employee, first)).secondLookDaysLeft, 14);
  assert.equal((await read(supervisor, first)).secondLookDaysLeft, null);

  server.clock.advance(14 * DAY);
  const replies = await Promise.all([appeal(first), appeal(first)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await read(employee, first)).secondLookDaysLeft, null);
  const second = replies.find(({ status }) => status === 201).body;
  await plant.move(manager, second, { to: "rejected", note: "It really is safe" });
  assert.equal((await appeal(second)).status, 409);
  server.clock.advance(1);
  assert.equal((await appeal(late)).status, 409);
});

test("a manager who rejected a report is told of its second look only if nobody else can be", async (t) => {
  const { manager, admin, rejected, appeal, notified } = await startRejecting(t);
  const { body: second } = await appeal(await rejected({}, manager));
  assert.deepEqual(await notified(manager, second), []);
  assert.deepEqual(await notified(admin, second), ["second_look"]);

  await admin.patch(`/users/${manager.user.id}`, { active: false });
  const { body: alone } = await appeal(await rejected({}, admin));
  assert.deepEqual(await notified(admin, alone), ["second_look"]);
});

test("analytics has each area's rejections, and its second looks by outcome", async (t) => {
  const plant = await startRejecting(t);
  const { manager, supervisor, warehouse, workshop, rejected, appeal } = plant;
  const asked = [];
  while (asked.length < 4) asked.push((await appeal(await rejected())).body);
  await rejected({ area: workshop }, manager);
  await plant.move(manager, asked[0], { to: "in_review" });
  await plant.move(manager, asked[1], { to: "rejected", note: "It really is safe" });

  const none = { waiting: 0, takenUp: 0, upheld: 0 };
  const row = ({ id, name }, count, secondLooks) => ({ areaId: id, name, count, secondLooks });
  assert.deepEqual((await manager.get("/analytics")).rejections, [
    row(warehouse, 5, { waiting: 2, takenUp: 1, upheld: 1 }),
    row(workshop, 1, none),
  ]);
  assert.deepEqual((await supervisor.get("/analytics")).rejections, [row(warehouse, 4, none)]);
  const { items } = await manager.get("/analytics/reports?figure=secondLook&key=takenUp");
  assert.deepEqual(
    items.map(({ id }) => id),
    [asked[0].id],
  );
});

test("an internal note reaches the other handlers, marked, and is no first response", async (t) => {
  const plant = await startPlant(t);
  const { employee, manager, supervisor } = plant;
  const report = await plant.report(employee);
  await manager.post(`/reports/${report.id}/comments`, { text: "Check the log", internal: true });
  const [note] = (await plant.read(supervisor, report)).comments;
  assert.deepEqual([note.text, note.internal], ["Check the log", true]);
  assert.equal((await plant.notified(supervisor, report))[0], "internal_note");
  assert.equal((await plant.stored(report)).firstResponseAt, null);
});
