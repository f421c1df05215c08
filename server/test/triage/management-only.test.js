import assert from "node:assert/strict";
import { test } from "node:test";
import { findStaleDerived } from "../../src/integrity/verify.js";
import { startMailServer } from "../mail/smtp.js";
import { startPlant } from "./support.js";

const statusOf = async (person, method, path, body) =>
  (await person.send(method, path, body)).status;

test("it keeps its area, and danger now alerts management alone, at once", async (t) => {
  const mail = await startMailServer(t);
  const plant = await startPlant(t, { smtpUrl: mail.url });
  const { server, employee, manager, admin, supervisor, warehouse, notified } = plant;
  await server.runJobs();
  mail.inbox.length = 0;
  const report = await plant.report(employee, { managementOnly: true, danger: true });
  await server.runJobs();
  assert.deepEqual([report.managementOnly, report.areaId], [true, warehouse.id]);
  assert.deepEqual(mail.inbox.map(({ to }) => to).sort(), [admin.email, manager.email]);
  assert.deepEqual(await notified(manager, report), ["urgent_report"]);
  assert.deepEqual(await notified(supervisor, report), []);
  const { items } = await manager.get(`/reports?inbox=true&areaId=${warehouse.id}`);
  assert.equal(items[0].id, report.id);
});

test("a supervisor can be given an action on it, and sees only that", async (t) => {
  const plant = await startPlant(t);
  const { employee, manager, supervisor } = plant;
  const report = await plant.report(employee, { managementOnly: true, text: "He bypasses it" });
  const { id } = await plant.addAction(report, supervisor, manager);
  const reads = ["/actions", `/actions/${id}`, "/notifications"];
  for (const reply of await Promise.all(reads.map((path) => supervisor.get(path)))) {
    assert.match(JSON.stringify(reply), /Replace the seal/);
    assert.doesNotMatch(JSON.stringify(reply), /bypasses|Elena/);
  }
  assert.equal(await statusOf(supervisor, "PATCH", `/actions/${id}`, { title: "Nothing" }), 403);
  await supervisor.patch(`/actions/${id}`, { status: "done" });
  assert.equal((await plant.read(employee, report)).status, "resolved");
  assert.equal(await statusOf(supervisor, "GET", `/reports/${report.id}`), 404);
});

test("it reaches the supervisor only once a manager has asked and its author agrees", async (t) => {
  const plant = await startPlant(t);
  const { employee, manager, supervisor, notified, read } = plant;
  const report = await plant.report(employee, { managementOnly: true });
  const path = `/reports/${report.id}`;
  const action = await plant.addAction(report, plant.colleague, manager);
  await manager.post(`${path}/comments`, { text: "Sara has form here", internal: true });
  assert.equal(await statusOf(employee, "POST", `${path}/pass-on/agreement`), 409);

  await manager.post(`${path}/pass-on/request`);
  assert.equal((await notified(employee, report))[0], "pass_on_asked");
  assert.equal(await statusOf(manager, "POST", `${path}/pass-on/agreement`), 403);
  await employee.post(`${path}/pass-on/refusal`);
  assert.equal((await notified(manager, report))[0], "pass_on_declined");
  assert.equal(await statusOf(manager, "POST", `${path}/pass-on/request`), 409);
  assert.equal(await statusOf(supervisor, "GET", path), 404);

  await employee.post(`${path}/pass-on/agreement`);
  const passed = await read(supervisor, report);
  assert.deepEqual([passed.managementOnly, passed.handled, passed.comments], [false, true, []]);
  assert.doesNotMatch(JSON.stringify(passed), /pass_on|declined/);
  assert.equal((await read(manager, report)).comments.length, 1);
  assert.deepEqual(await notified(supervisor, report), ["rerouted"]);
  assert.equal((await supervisor.get("/actions?handled=true")).items[0].id, action.id);
  assert.equal((await supervisor.get("/reports/counts?inbox=true")).action_planned, 1);
  assert.equal((await supervisor.get("/analytics")).total, 1);
  assert.deepEqual(await findStaleDerived(plant.server.ctx.db), []);
});

test("a form for management only binds every report, whichever version a phone held", async (t) => {
  const plant = await startPlant(t);
  const { admin, employee, manager, form } = plant;
  const edit = (more) =>
    admin.put(`/templates/${form.id}`, { ...form, managementOnly: undefined, ...more });
  const send = (template) => plant.report(employee, { template, managementOnly: false });
  const closed = await edit({ managementOnly: true });
  assert.equal((await edit({ title: "Renamed" })).managementOnly, true);
  const report = await send(form);
  assert.equal(report.managementOnly, true);
  assert.equal(await statusOf(manager, "POST", `/reports/${report.id}/pass-on/request`), 409);

  const opened = await edit({ managementOnly: false });
  assert.equal((await send(closed)).managementOnly, true);
  assert.equal((await send(opened)).managementOnly, false);
});

test("a link that would show it on a supervisor's report is refused", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, manager } = plant;
  const open = await plant.report(colleague);
  const secret = await plant.report(employee, { managementOnly: true, severity: 5 });
  const refusal = async ({ id }, path, body) =>
    Object.values(
      (await manager.send("POST", `/reports/${id}/${path}`, body)).body.error.fields,
    )[0];
  assert.match(await refusal(open, "duplicate", { originalId: secret.id }), /management only/);
  assert.match(await refusal(secret, "duplicate", { originalId: open.id }), /more urgent/);
  await manager.post(`/reports/${secret.id}/spot-fix`, { title: "Wiped up" });
  assert.match(await refusal(open, "repeat", { earlierId: secret.id }), /management only/);
});
