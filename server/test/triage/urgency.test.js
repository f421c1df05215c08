import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { DAY, HOUR } from "../../src/time.js";
import { startPlant } from "./support.js";

const mark = ({ supervisor }, report, original) =>
  supervisor.send("POST", `/reports/${report.id}/duplicate`, { originalId: original.id });

const linksOf = ({ links }) => links.map(({ relation, id }) => [relation, id]);

test("a report sent after a fix is no duplicate of it, and is linked as the problem coming back", async (t) => {
  const plant = await startPlant(t);
  const { server, employee, colleague, supervisor, manager, warehouse, report, read } = plant;
  const [fixed, before] = [await report(colleague), await report(employee, { text: "Puddle" })];
  server.clock.advance(HOUR);
  await plant.resolve(fixed);
  server.clock.advance(HOUR);
  const after = await report(employee, { text: "Wet again", area: warehouse, confidential: true });

  const refused = await mark(plant, after, fixed);
  assert.equal(refused.status, 422);
  assert.match(refused.body.error.fields.originalId, /coming back/);
  const link = (earlier) =>
    supervisor.send("POST", `/reports/${after.id}/repeat`, { earlierId: earlier.id });
  assert.equal((await link(before)).status, 422);
  const { body: linked } = await link(fixed);
  assert.deepEqual([linked.status, linksOf(linked)], ["submitted", [["repeated", fixed.id]]]);
  assert.deepEqual(linksOf(await read(supervisor, fixed)), [["repeat", after.id]]);
  assert.deepEqual((await read(employee, after)).links, []);
  assert.deepEqual(await plant.notified(employee, after), []);
  const { patterns } = await manager.get("/analytics");
  assert.deepEqual(
    patterns.map(({ summary }) => summary),
    ["Wet again"],
  );

  assert.equal((await mark(plant, before, fixed)).status, 200);
  assert.ok((await plant.notified(employee, before)).includes("original_resolved"));
});

test("a later report is not passed on to a fix by way of its original", async (t) => {
  const plant = await startPlant(t);
  const { server, employee, supervisor, report, read } = plant;
  const [fixed, before] = [await report(employee), await report(employee)];
  await plant.resolve(fixed);
  server.clock.advance(HOUR);
  const after = await report(employee);
  await mark(plant, after, before);
  assert.equal((await mark(plant, before, fixed)).status, 422);
  assert.deepEqual(linksOf(await read(supervisor, after)), [["original", before.id]]);
});

test("an original takes a duplicate's higher urgency, and never a lower one", async (t) => {
  const plant = await startPlant(t);
  const { server, employee, colleague, supervisor, manager, report, read, notified } = plant;
  const original = await report(colleague, { severity: 1 });
  const other = await report(colleague, { severity: 4 });
  await mark(plant, await report(employee, { severity: 5, danger: true }), original);
  await mark(plant, await report(employee, { severity: 2 }), original);

  const raised = await read(supervisor, original);
  assert.deepEqual([raised.severity, raised.dangerNow, raised.original.severity], [5, true, 1]);
  assert.deepEqual(
    raised.entries.map(({ kind, data }) => [kind, data.changed]),
    [["urgency_raised", ["severity", "dangerNow"]]],
  );
  const { items } = await supervisor.get("/reports?status=submitted");
  assert.deepEqual(
    items.map(({ id }) => id),
    [original.id, other.id],
  );
  server.clock.advance(2 * HOUR);
  await server.runJobs();
  assert.deepEqual(await notified(manager, original), ["report_escalated", "urgent_report"]);
});

test("the report opened by a failed fix keeps its danger, risk and photos", async (t) => {
  const plant = await startPlant(t);
  const { employee, supervisor, otherSupervisor, manager, workshop, report, read, move } = plant;
  const sent = await report(employee, { danger: true });
  const create = { width: 8, height: 8, channels: 3, background: "red" };
  const picture = await sharp({ create }).jpeg().toBuffer();
  const photo = await employee.put(`/reports/${sent.id}/photos/${randomUUID()}`, picture);
  const factors = { deficiency: "high", exposure: "frequent", consequence: "death" };
  const { risk } = await supervisor.put(`/reports/${sent.id}/risk`, factors);
  await plant.resolve(sent);
  await supervisor.put(`/reports/${sent.id}/remaining-risk`, { ...factors, deficiency: "low" });
  const [link] = (await move(supervisor, sent, { to: "closed", fixWorked: false })).body.links;

  assert.deepEqual(await plant.notified(manager, link), ["urgent_report"]);
  await manager.patch(`/reports/${link.id}`, { areaId: workshop.id });
  const next = await read(otherSupervisor, link);
  assert.deepEqual(
    [next.dangerNow, next.riskLevel, next.risk, next.remainingRisk],
    [true, "I", risk, null],
  );
  assert.deepEqual(
    await otherSupervisor.get(`/photos/${next.photos[0].id}`),
    await employee.get(`/photos/${photo.id}`),
  );
});

test("a failed fix opens no second report when its author has said that the problem is back", async (t) => {
  const plant = await startPlant(t);
  const { server, employee, colleague, supervisor, warehouse, report, read, move } = plant;
  async function closeAfter(confidential) {
    const [sent, copy] = [await report(employee), await report(colleague)];
    await mark(plant, copy, sent);
    await plant.resolve(sent);
    server.clock.advance(15 * DAY);
    const back = await report(employee, { followUpOfId: sent.id, area: warehouse, confidential });
    const { body } = await move(supervisor, sent, { to: "closed", fixWorked: false });
    assert.equal(body.links.length, 1);
    assert.deepEqual(linksOf(await read(supervisor, copy)), [["original", body.links[0].id]]);
    return { carrier: body.links[0].id, back: back.id };
  }
  const named = await closeAfter(false);
  assert.equal(named.carrier, named.back);
  assert.equal((await supervisor.get("/reports/counts")).submitted, 1);
  // Otherwise the supervisor would learn who wrote the hidden report.
  const hidden = await closeAfter(true);
  assert.notEqual(hidden.carrier, hidden.back);
});

test("a duplicate's author is told that the original was rejected, but not why", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, supervisor, report, read, move } = plant;
  const [original, copy] = [await report(colleague), await report(employee)];
  await mark(plant, copy, original);
  await move(supervisor, original, { to: "rejected", note: "Carlos, that is water" });
  assert.deepEqual(await plant.notified(employee, copy), ["original_rejected", "duplicate"]);
  const seen = [await read(employee, copy), await employee.get("/notifications")];
  assert.doesNotMatch(JSON.stringify(seen), /Carlos/);
});

test("nobody waits for a named author who has left", async (t) => {
  const { employee, supervisor, admin, warehouse, report, resolve, read } = await startPlant(t);
  const left = [];
  const sent = [
    await report(employee),
    await report(employee, { area: warehouse, confidential: true }),
  ];
  for (const one of sent) await resolve(one);
  await admin.patch(`/users/${employee.user.id}`, { active: false });
  for (const one of sent) left.push((await read(supervisor, one)).disputeDaysLeft);
  assert.deepEqual(left, [null, 14]);
});

test("a report names its form as it was when the report was sent", async (t) => {
  const { employee, supervisor, admin, addForm, report, read } = await startPlant(t);
  const template = await addForm("Forklift check", "general");
  const sent = await report(employee, { template });
  await admin.put(`/templates/${template.id}`, { ...template, title: "Truck check" });
  const [listed] = (await supervisor.get("/reports")).items;
  for (const { formTitle } of [sent, listed, await read(supervisor, sent)]) {
    assert.equal(formTitle, "Forklift check");
  }
});
