import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { assessRisk } from "@osr/domain/risk";
import { startPlant } from "./support.js";

const FACTORS = { deficiency: "high", exposure: "frequent", consequence: "time_off" };

test("a correction keeps what the worker sent, and hands the report to the new area", async (t) => {
  const plant = await startPlant(t);
  const { employee, supervisor, otherSupervisor, warehouse, workshop } = plant;
  const sent = await plant.report(employee, { area: warehouse, severity: 2 });
  const path = `/reports/${sent.id}`;
  await supervisor.patch(path, { severity: 4, category: "unsafe_condition" });
  await supervisor.patch(path, { severity: 4 });
  const reply = await supervisor.patch(path, {
    areaId: workshop.id,
    category: "hazard",
    note: "Bay 2",
  });
  assert.deepEqual([reply.handled, reply.steps], [false, []]);
  assert.equal((await supervisor.send("GET", path)).status, 404);
  assert.deepEqual(await plant.notified(otherSupervisor, sent), ["rerouted"]);

  const { original, answers, entries, severity, areaName } = await employee.get(path);
  assert.deepEqual([severity, areaName, answers], [4, "Workshop", sent.answers]);
  assert.deepEqual(original, {
    areaId: warehouse.id,
    areaName: "Warehouse",
    category: "unsafe_condition",
    severity: 2,
  });
  assert.deepEqual(
    entries.map(({ data, note }) => [data.changed, note]),
    [
      [["severity"], null],
      [["areaId", "category"], "Bay 2"],
    ],
  );
  const { items } = await otherSupervisor.get("/reports?category=hazard&severity=4");
  assert.deepEqual(
    items.map(({ id }) => id),
    [sent.id],
  );
});

test("a report without an area can be corrected, and routed only to a live area", async (t) => {
  const { employee, manager, admin, workshop, warehouse, report } = await startPlant(t);
  const sent = await report(employee, { confidential: true });
  const path = `/reports/${sent.id}`;
  assert.equal((await manager.patch(path, { severity: 5 })).areaId, null);
  await admin.patch(`/areas/${workshop.id}`, { active: false });
  for (const areaId of [workshop.id, randomUUID()]) {
    const { status, body } = await manager.send("PATCH", path, { areaId });
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, ["areaId"]]);
  }
  assert.equal((await manager.patch(path, { areaId: warehouse.id })).areaName, "Warehouse");
});

test("a duplicate's author hears of the original's fix, and learns nothing else of it", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, supervisor, report, read } = plant;
  const original = await report(colleague, { text: "Forklift charger leaks" });
  const [second, third] = [await report(colleague), await report(employee)];
  const mark = (one, of) => supervisor.post(`/reports/${one.id}/duplicate`, { originalId: of.id });
  await mark(third, second);
  await mark(second, original);
  await plant.resolve(original);

  const seen = await read(employee, third);
  assert.deepEqual([seen.status, seen.duplicate, seen.links], ["rejected", true, []]);
  assert.deepEqual(
    seen.entries.map(({ kind, data }) => [kind, data]),
    [["original_ended", { status: "resolved" }]],
  );
  assert.ok((await plant.notified(employee, third)).includes("original_resolved"));
  const everything = JSON.stringify([seen, await employee.get("/notifications")]);
  for (const trace of [original.id, "Forklift", "Carlos", colleague.user.id]) {
    assert.ok(!everything.includes(trace), trace);
  }
  const { links } = await read(supervisor, original);
  assert.deepEqual(
    links.map(({ id }) => id),
    [second.id, third.id],
  );
});

test("a duplicate's author hears each time the fix fails, and of the report that carries it on", async (t) => {
  const plant = await startPlant(t);
  const { employee, colleague, supervisor, report, read, move } = plant;
  const [original, copy] = [await report(colleague), await report(employee)];
  const mark = (one) =>
    supervisor.send("POST", `/reports/${one.id}/duplicate`, { originalId: original.id });
  await mark(copy);
  await plant.resolve(original);
  await move(colleague, original, { to: "in_review", note: "Still leaks" });
  await plant.resolve(original);
  const { body: closed } = await move(supervisor, original, { to: "closed", fixWorked: false });
  await plant.resolve(closed.links.find(({ relation }) => relation === "follow_up"));

  const { entries, links } = await read(employee, copy);
  assert.deepEqual(
    [entries.map(({ data }) => data.status), links],
    [["resolved", "reopened", "resolved", "reopened", "resolved"], []],
  );
  assert.equal((await mark(await report(employee))).status, 422);
});

test("a fix that failed is no success to its author", async (t) => {
  const { employee, supervisor, report, resolve, move, read, notified } = await startPlant(t);
  const sent = [await report(employee), await report(employee)];
  for (const [at, fixWorked] of [true, false].entries()) {
    await resolve(sent[at]);
    await move(supervisor, sent[at], { to: "closed", fixWorked });
  }
  const { closed, fixFailed } = await employee.get("/reports/counts?mine=true");
  assert.deepEqual([closed, fixFailed], [2, 1]);
  const seen = await Promise.all(sent.map((one) => read(employee, one)));
  assert.deepEqual(
    seen.map((one) => [one.fixFailed, one.steps]),
    [
      [false, ["report_again"]],
      [true, []],
    ],
  );
  assert.deepEqual(await notified(employee, sent[1]), ["fix_failed"]);
});

test("an original is another live report that the triager handles", async (t) => {
  const { employee, otherEmployee, supervisor, report, move } = await startPlant(t);
  const [sent, rejected] = [await report(employee), await report(employee)];
  await move(supervisor, rejected, { to: "rejected", note: "No" });
  for (const { id } of [sent, rejected, await report(otherEmployee), { id: randomUUID() }]) {
    const reply = await supervisor.send("POST", `/reports/${sent.id}/duplicate`, {
      originalId: id,
    });
    assert.deepEqual([reply.status, Object.keys(reply.body.error.fields)], [422, ["originalId"]]);
  }
});

test("two reports marked as each other's duplicate at once leave one standing", async (t) => {
  const { employee, supervisor, report } = await startPlant(t);
  const pair = [await report(employee), await report(employee)];
  const replies = await Promise.all(
    pair.map(({ id }, at) =>
      supervisor.send("POST", `/reports/${id}/duplicate`, { originalId: pair[1 - at].id }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

test("risk, cause and remaining risk are kept side by side, each change on the timeline", async (t) => {
  const { employee, supervisor, report, resolve, stored } = await startPlant(t);
  const sent = await report(employee);
  const put = (part, body) => supervisor.send("PUT", `/reports/${sent.id}/${part}`, body);
  assert.equal((await put("remaining-risk", FACTORS)).status, 409);
  assert.equal((await put("risk", { ...FACTORS, exposure: "often" })).status, 422);
  await put("risk", { ...FACTORS, consequence: "death" });
  await put("risk", FACTORS);
  await put("risk", FACTORS);
  await put("cause", { cause: "maintenance", whys: ["The seal wore out", " ", "No plan"] });
  await resolve(sent);
  const { body } = await put("remaining-risk", { ...FACTORS, deficiency: "low" });

  assert.deepEqual(body.risk, { ...FACTORS, score: 450, level: "II" });
  assert.deepEqual([body.remainingRisk.level, body.whys], ["IV", ["The seal wore out", "No plan"]]);
  const findings = body.entries.filter(({ kind }) => !kind.startsWith("action"));
  assert.deepEqual(
    findings.map(({ kind, data }) => `${kind} ${data.level ?? data.cause}`),
    ["risk I", "risk II", "cause maintenance", "remaining_risk IV"],
  );
  const { riskLevel, cause } = await stored(sent);
  assert.deepEqual([riskLevel, cause], ["II", "maintenance"]);
});

test("changing one part of a risk or a cause keeps what a colleague changed", async (t) => {
  const { employee, supervisor, manager, report } = await startPlant(t);
  const sent = await report(employee);
  const [risk, cause] = ["risk", "cause"].map((part) => `/reports/${sent.id}/${part}`);
  const refused = async (path, body) =>
    Object.keys((await supervisor.send("PUT", path, body)).body.error.fields);
  assert.deepEqual(await refused(risk, { deficiency: "low" }), ["exposure", "consequence"]);
  assert.deepEqual(await refused(cause, { whys: ["No plan"] }), ["cause"]);

  await supervisor.put(risk, FACTORS);
  await manager.put(risk, { consequence: "death" });
  const assessed = await supervisor.put(risk, { deficiency: "very_high" });
  const factors = { ...FACTORS, consequence: "death", deficiency: "very_high" };
  assert.deepEqual(assessed.risk, assessRisk(factors));

  assert.deepEqual((await supervisor.put(cause, { cause: "design" })).whys, []);
  await manager.put(cause, { whys: ["No drip tray"] });
  const explained = await supervisor.put(cause, { cause: "maintenance" });
  assert.deepEqual([explained.cause, explained.whys], ["maintenance", ["No drip tray"]]);
});

test("a comment sent many times with one clientId is stored and announced once", async (t) => {
  const { employee, supervisor, report, read, notified } = await startPlant(t);
  const sent = await report(employee);
  const body = { text: "  <b>On my way</b> ", clientId: randomUUID() };
  const say = (person) => person.send("POST", `/reports/${sent.id}/comments`, body);
  const replies = await Promise.all([1, 2, 3, 4].map(() => say(supervisor)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 201]);
  assert.deepEqual(await notified(employee, sent), ["comment"]);
  assert.equal((await say(employee)).status, 201);
  const { comments } = await read(employee, sent);
  assert.deepEqual(
    comments.map(({ author, text }) => `${author.displayName}: ${text}`),
    ["Sara Supervisor: <b>On my way</b>", "Elena Employee: <b>On my way</b>"],
  );
});

test("a comment holds 1 to 1,000 characters, counted as people do", async (t) => {
  const { employee, report } = await startPlant(t);
  const path = `/reports/${(await report(employee)).id}/comments`;
  const statuses = [];
  for (const text of [" ", "a\ud800", "👷‍♀️".repeat(1000), "a".repeat(1001)]) {
    statuses.push((await employee.send("POST", path, { text })).status);
  }
  assert.deepEqual(statuses, [422, 422, 201, 422]);
});

test("the timeline and comments lose a former member's name", async (t) => {
  const { employee, colleague, supervisor, admin, report, resolve, read } = await startPlant(t);
  const sent = await report(employee);
  await resolve(sent);
  await supervisor.post(`/reports/${sent.id}/comments`, { text: "Done" });
  await supervisor.post("/me/deletion");
  await admin.patch(`/users/${colleague.user.id}`, { active: false });
  const seen = JSON.stringify(await read(employee, sent));
  assert.doesNotMatch(seen, new RegExp(`Sara|Carlos|${supervisor.user.id}|${colleague.user.id}`));
  assert.match(seen, /Former member/);
});
