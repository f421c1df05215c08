import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { rebuildDerived } from "../../src/integrity/rebuild.js";
import { findLosses, findStaleDerived } from "../../src/integrity/verify.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { addChecklist } from "./support.js";

async function setUp(t) {
  const server = await startServer(t, { at: "2027-03-10T15:00:00Z" });
  const plant = await createPlant(server);
  const inbox = async () => (await plant.manager.get("/reports?inbox=true")).items;
  return { server, inbox, ...plant, ...(await addChecklist(plant)) };
}

test("a check that passes is stored once, with every answer, and makes no report", async (t) => {
  const { employee, supervisor, manager, body, ids, inbox, warehouse } = await setUp(t);
  const sent = body({ pressure: " 109,5 ", serviced: "2027-02-28" });
  const replies = await Promise.all([1, 2, 3].map(() => employee.send("POST", "/checks", sent)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
  const { id } = replies[0].body;
  for (const reply of replies) {
    const { clientId } = sent;
    assert.deepEqual(reply.body, {
      id,
      clientId,
      passed: true,
      reportId: null,
      reportNumber: null,
    });
  }
  const check = await supervisor.get(`/checks/${id}`);
  assert.deepEqual([check.author.displayName, check.areaId], ["Elena Employee", warehouse.id]);
  assert.deepEqual(check.answers.slice(2), [
    { questionId: ids.pressure, value: "109.5" },
    { questionId: ids.serviced, value: "2027-02-28" },
  ]);
  assert.deepEqual(await inbox(), []);
  assert.equal((await manager.get("/analytics")).total, 0);
  assert.equal((await manager.get("/checks")).items.length, 1);
});

test("what is no check is refused by its field, and POST /reports still makes a report", async (t) => {
  const { employee, body, ids, submission, inbox } = await setUp(t);
  for (const [sent, field] of [
    [body({ pressure: "1,250" }), ids.pressure],
    [body({ pressure: "high" }), ids.pressure],
    [body({ serviced: "2027-02-30" }), ids.serviced],
    [body({}, { confidential: true }), "confidential"],
    [submission(), "templateId"],
  ]) {
    const reply = await employee.send("POST", "/checks", sent);
    assert.deepEqual([reply.status, Object.keys(reply.body.error.fields)], [422, [field]]);
  }
  await employee.post("/reports", body());
  assert.equal((await inbox()).length, 1);
});

test("a form refuses passing answers that its question cannot have", async (t) => {
  const { admin } = await setUp(t);
  for (const [question, field] of [
    [{ kind: "yes_no", passValues: ["Yes"] }, "passValues"],
    [{ kind: "text", passValues: ["fine"] }, "passValues"],
    [{ kind: "text", passMin: 1 }, "passMin"],
    [{ kind: "yes_no", format: "date" }, "format"],
    [{ kind: "text", format: "number", passMin: 2, passMax: 1 }, "passMax"],
  ]) {
    const form = { title: "A", category: "general", questions: [{ label: "A", ...question }] };
    const { body } = await admin.send("POST", "/templates", form);
    assert.deepEqual(Object.keys(body.error.fields), [`questions.0.${field}`]);
  }
});

test("failures open one report, headed by the worst and as serious as it", async (t) => {
  const { employee, supervisor, check, inbox } = await setUp(t);
  const failing = { machine: "Forklift 3", oil: "Low", brakes: false, pressure: "89.9" };
  const { passed, reportId } = await check(employee, failing);
  const [report, ...others] = await inbox();
  assert.deepEqual([passed, report.id, report.severity, others], [false, reportId, 4, []]);
  assert.equal(
    report.summary,
    "Forklift 3 · Do the brakes work? No · Tyre pressure: 89.9 psi · Oil: Low",
  );
  assert.equal((await supervisor.get("/notifications")).items[0].reportId, reportId);
  assert.equal((await check(employee, { pressure: "90" })).passed, true);
  assert.equal((await check(employee, { danger: true })).passed, false);
});

test("the same failure joins its open report, and any other opens its own", async (t) => {
  const { employee, colleague, otherEmployee, supervisor, check } = await setUp(t);
  const low = { machine: "Forklift 3", oil: "Low" };
  const { reportId } = await check(employee, low);
  const again = await check(colleague, { ...low, machine: "forklift #3", remark: "Nearly dry" });
  assert.equal(again.reportId, reportId);
  const [entry] = (await supervisor.get(`/reports/${reportId}`)).entries;
  assert.deepEqual(
    [entry.kind, entry.by.displayName, entry.note, entry.data.checkId],
    ["check_failed", "Carlos Colleague", "Nearly dry", again.id],
  );
  assert.equal((await colleague.get(`/checks/${again.id}`)).seesReport, false);

  await check(colleague, { ...low, danger: true });
  const others = [
    await check(otherEmployee, low),
    await check(employee, { ...low, machine: "Forklift 4" }),
    await check(employee, { ...low, oil: "Leaking" }),
    await check(employee, { ...low, brakes: false }),
    await check(employee, low, { managementOnly: true }),
  ];
  assert.equal(new Set([reportId, ...others.map((one) => one.reportId)]).size, 6);

  const high = { pressure: "120" };
  const first = await check(employee, high);
  assert.equal((await check(employee, { pressure: "125" })).reportId, first.reportId);
  await supervisor.post(`/reports/${first.reportId}/spot-fix`, { title: "Let air out" });
  assert.notEqual((await check(employee, high)).reportId, first.reportId);
});

test("a failure follows its report to the original it duplicates, and past a failed fix", async (t) => {
  const { employee, colleague, supervisor, check, report, inbox } = await setUp(t);
  const original = await report(colleague, { text: "The forklift does not stop" });
  const failAgain = async () => (await check(employee, { brakes: false })).reportId;
  await supervisor.post(`/reports/${await failAgain()}/duplicate`, { originalId: original.id });
  assert.equal(await failAgain(), original.id);
  await supervisor.post(`/reports/${original.id}/spot-fix`, { title: "Bled the brakes" });
  const closing = { to: "closed", fixWorked: false, note: "Still soft" };
  await supervisor.post(`/reports/${original.id}/status`, closing);
  const [followUp] = await inbox();
  assert.deepEqual([followUp.status, await failAgain()], ["submitted", followUp.id]);
});

test("each failed check can add its own photos to the report", async (t) => {
  const { employee, colleague, supervisor, check } = await setUp(t);
  const create = { width: 8, height: 8, channels: 3, background: "red" };
  const picture = await sharp({ create }).jpeg().toBuffer();
  const upload = async (person, { id }) =>
    (await person.send("PUT", `/checks/${id}/photos/${randomUUID()}`, picture)).status;
  const first = await check(employee, { brakes: false });
  for (const status of [201, 201, 201, 201, 201, 409]) {
    assert.equal(await upload(employee, first), status);
  }
  assert.equal(await upload(colleague, await check(colleague, { brakes: false })), 201);
  assert.equal(await upload(colleague, await check(colleague)), 409);
  assert.equal((await supervisor.get(`/reports/${first.reportId}`)).photos.length, 6);
});

test("the list, the figures and the export hold the same checks for each reader", async (t) => {
  const plant = await setUp(t);
  const { employee, otherEmployee, supervisor, otherSupervisor, manager, check, ids } = plant;
  const site = await plant.admin.post("/sites", { name: "South" });
  await plant.admin.patch(`/areas/${plant.workshop.id}`, { siteId: site.id });
  await check(employee, { remark: "=1+1", pressure: "100.5" });
  await check(employee, { brakes: false });
  await check(employee, { brakes: false }, { managementOnly: true });
  await check(otherEmployee);
  await check(manager, { oil: "Low" });
  for (const [reader, query, total, brakes] of [
    [supervisor, "", 2, 1],
    [otherSupervisor, "", 1, 0],
    [manager, "", 5, 2],
    [manager, "areaId=none", 1, 0],
    [manager, `siteId=${site.id}`, 1, 0],
    [manager, "category=hazard", 0, 0],
    [manager, "from=2027-03-10&to=2027-03-10", 5, 2],
    [manager, "from=2027-03-09&to=2027-03-09", 0, 0],
  ]) {
    const figures = await reader.get(`/analytics/checks?${query}`);
    const listed = async (more) => (await reader.get(`/checks?${query}&${more}`)).items.length;
    const lines = String(await reader.get(`/exports/checks.csv?${query}`))
      .trim()
      .split("\r\n");
    assert.deepEqual([figures.total, await listed(""), lines.length - 1], [total, total, total]);
    assert.equal(await listed("passed=true"), figures.passed);
    const failed = figures.questions.find(({ questionId }) => questionId === ids.brakes)?.failed;
    assert.deepEqual([failed ?? 0, await listed(`questionId=${ids.brakes}`)], [brakes, brakes]);
  }
  assert.equal((await otherEmployee.get("/checks")).items.length, 1);
  const [, row] = String(await supervisor.get("/exports/checks.csv")).split("\r\n");
  assert.equal(
    row,
    "2027-03-10 10:00,Forklift check,,Warehouse,Elena Employee,Passed,,,,Yes,Full,100.5,,'=1+1,",
  );
  assert.match(String(await otherSupervisor.get("/exports/checks.csv")), /check,South,Workshop,/);
  const first = await manager.get("/checks?limit=3");
  const rest = await manager.get(`/checks?limit=3&cursor=${first.nextCursor}`);
  assert.equal(new Set([...first.items, ...rest.items].map(({ id }) => id)).size, 5);
});

test("answers are counted across versions, in checks and reports, and once each", async (t) => {
  const { admin, employee, otherEmployee, supervisor, form, body, check, ids } = await setUp(t);
  await check(employee, { oil: "Low" });
  await check(otherEmployee);
  await employee.post("/reports", body({ oil: "Leaking" }));
  const questions = form.questions.map((one) =>
    one.id === ids.oil ? { ...one, label: "Oil level", options: ["Low", "Full"] } : one,
  );
  const { version } = await admin.put(`/templates/${form.id}`, { ...form, questions });
  await check(employee, {}, { templateVersion: version });
  const figures = await supervisor.get(`/analytics/answers?templateId=${form.id}`);
  const [brakes, oil] = figures.questions;
  assert.deepEqual(brakes.answers, [
    { value: true, count: 3 },
    { value: false, count: 0 },
  ]);
  assert.deepEqual(oil, {
    ...{ questionId: ids.oil, label: "Oil level", answered: 3 },
    answers: ["Low", "Full", "Leaking"].map((value) => ({ value, count: 1 })),
  });
});

test("a sensitive form is never a check, and has no figures of its answers", async (t) => {
  const { admin, employee, form, body } = await setUp(t);
  await admin.put("/privacy-notice", { text: "An invented notice about how answers are used." });
  await admin.put(`/templates/${form.id}`, { ...form, sensitive: true });
  for (const templateVersion of [1, 2]) {
    const reply = await employee.send("POST", "/checks", body({}, { templateVersion }));
    assert.deepEqual([reply.status, Object.keys(reply.body.error.fields)], [422, ["templateId"]]);
  }
  assert.equal((await admin.send("GET", `/analytics/answers?templateId=${form.id}`)).status, 404);
});

test("the totals that are kept as checks arrive are those that a recount gives", async (t) => {
  const { server, employee, manager, check } = await setUp(t);
  for (const person of [employee, employee, manager]) await check(person, { oil: "Low" });
  await check(employee, {}, { managementOnly: true });
  assert.deepEqual(await findStaleDerived(server.ctx.db), []);
});

test("totals that disagree with the checks are found and rebuilt", async (t) => {
  const { server, employee, manager, check } = await setUp(t);
  const { db } = server.ctx;
  await check(employee);
  await check(employee, { oil: "Low" });
  assert.deepEqual(await findLosses(db), []);
  await db.updateTable("checkCounts").set({ passed: 7 }).execute();
  assert.deepEqual(await findStaleDerived(db), ["totals of checks"]);
  await db.transaction().execute(rebuildDerived);
  const { total, passed } = await manager.get("/analytics/checks");
  assert.deepEqual([total, passed], [2, 1]);
});
