import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../src/time.js";
import { kindsOf, openPlant } from "../actions/support.js";
import { startMailServer } from "../mail/smtp.js";
import { temporaryFolder } from "../support/process.js";
import { emptyDatabase, startServer } from "../support/server.js";

async function pass(server, time) {
  server.clock.advance(time);
  await server.runJobs();
}

async function escalatedNumbers(person) {
  const { items } = await person.get("/notifications");
  const escalated = items.filter((item) => item.kind === "report_escalated");
  return escalated.map((item) => item.reportNumber).sort();
}

test("an action is announced the day before, when late, and to managers at 3 days", async (t) => {
  const plant = await openPlant(t);
  const { server, colleague, supervisor, manager } = plant;
  const report = await plant.newReport();
  const action = await plant.assign(report, { dueDate: "2027-03-12" });
  const finished = await plant.assign(report, { ownerId: manager.user.id, dueDate: "2027-03-12" });
  await plant.change(finished, { status: "done" });

  const days = [];
  for (const time of [0, DAY, DAY, DAY, DAY, DAY, DAY]) {
    await pass(server, time);
    await server.runJobs();
    const lists = await Promise.all([colleague, supervisor, manager].map(kindsOf));
    days.push(lists.map((kinds) => kinds.slice(1).join()).join(" | "));
  }
  assert.deepEqual(days, [
    " |  | ",
    "due_soon |  | ",
    "due_soon |  | ",
    "due_soon,overdue | overdue | ",
    "due_soon,overdue | overdue | ",
    "due_soon,overdue | overdue | action_escalated",
    "due_soon,overdue | overdue | action_escalated",
  ]);

  await plant.change(action, { dueDate: "2027-03-20", reason: "Late part" });
  await pass(server, 30 * DAY);
  assert.deepEqual((await kindsOf(colleague)).slice(3), ["action_changed", "overdue"]);
  assert.deepEqual(await kindsOf(manager), ["assignment", "action_escalated"]);
});

test("a dispute that gets no new action goes to managers, counted from the dispute", async (t) => {
  const plant = await openPlant(t);
  const { server, manager, supervisor, employee } = plant;
  const reports = [await plant.newReport({ severity: 4 }), await plant.newReport({ severity: 4 })];
  await pass(server, HOUR);
  for (const { id } of reports) {
    await supervisor.post(`/reports/${id}/spot-fix`, { title: "Mopped" });
    await employee.post(`/reports/${id}/status`, { to: "in_review", note: "It is back" });
  }
  await plant.assign(reports[1]);
  await pass(server, DAY - 1);
  assert.deepEqual(await escalatedNumbers(manager), []);
  await pass(server, 1);
  await pass(server, DAY);
  assert.deepEqual(await escalatedNumbers(manager), [1]);
});

test("a report that waits past its response time goes to managers once", async (t) => {
  const plant = await openPlant(t);
  const { server, manager, supervisor } = plant;
  await plant.newReport({ severity: 1, danger: true });
  await plant.newReport({ severity: 4 });
  const raised = await plant.newReport({ severity: 1 });
  const answered = await plant.newReport({ severity: 5 });
  await supervisor.post(`/reports/${answered.id}/status`, { to: "in_review" });
  await supervisor.patch(`/reports/${raised.id}`, { severity: 4 });
  await plant.newReport({ severity: 1 });

  await pass(server, 2 * HOUR - 1);
  assert.deepEqual(await escalatedNumbers(manager), []);
  await pass(server, 1);
  assert.deepEqual(await escalatedNumbers(manager), [1]);

  const { hours } = await supervisor.get("/response-times");
  const put = (by, change) => by.send("PUT", "/response-times", { hours: { ...hours, ...change } });
  assert.equal((await put(supervisor, { 4: 3 })).status, 403);
  assert.ok((await put(manager, { 4: 0 })).body.error.fields["hours.4"]);
  assert.equal((await put(manager, { 4: 3 })).status, 200);
  await pass(server, HOUR);
  assert.deepEqual(await escalatedNumbers(manager), [1, 2, 3]);
  await pass(server, 30 * DAY);
  assert.deepEqual(await escalatedNumbers(plant.admin), [1, 2, 3, 5]);
  assert.deepEqual(await escalatedNumbers(supervisor), []);
});

test("urgent mail and deadlines outlive an outage and a restart, once each", async (t) => {
  const smtp = await startMailServer(t);
  const { database: postgres, drop } = await emptyDatabase();
  const database = postgres.url ? postgres : { file: join(temporaryFolder(), "osr.db") };
  const options = { database, smtpUrl: smtp.url, publicUrl: "https://safety.example" };
  const plant = await openPlant(t, options);
  await plant.server.runJobs();
  smtp.inbox.length = 0;

  await smtp.stop();
  const danger = await plant.newReport({ danger: true, text: "Live wire" });
  const raised = await plant.newReport({ severity: 4, text: "Live wire" });
  await plant.manager.patch(`/reports/${raised.id}`, { severity: 5 });
  await plant.assign(await plant.newReport({ severity: 4 }), { dueDate: "2027-03-01" });
  await plant.server.close();

  const at = plant.server.clock.now() + 3 * HOUR;
  const servers = [await startServer(t, { ...options, at })];
  if (postgres.url) servers.push(await startServer(t, { ...options, at }));
  t.after(drop);
  const runAll = (time) => Promise.all(servers.map((server) => pass(server, time)));
  await runAll(0);
  assert.deepEqual(smtp.inbox, []);
  await smtp.start();
  await runAll(10 * MINUTE);

  assert.deepEqual(smtp.inbox.map(({ to, subject }) => `${to} ${subject}`).sort(), [
    "admin@north.example Critical: report #2",
    "admin@north.example Danger now: report #1",
    "manager@north.example Danger now: report #1",
    "supervisor@north.example Critical: report #2",
    "supervisor@north.example Danger now: report #1",
  ]);
  const texts = smtp.inbox.map((mail) => mail.text).join();
  assert.match(texts, new RegExp(`https://safety.example/app/reports/${danger.id}`));
  assert.doesNotMatch(texts, /wire|Elena/);
  assert.deepEqual((await kindsOf(await servers[0].signIn(plant.manager.email))).sort(), [
    "action_escalated",
    "report_escalated",
    "report_escalated",
    "urgent_report",
  ]);
});
