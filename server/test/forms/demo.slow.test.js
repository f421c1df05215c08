import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import {
  ACTION_STATUSES,
  CATEGORIES,
  CONTROL_LEVELS,
  ROLES,
  SENT_STATUSES,
} from "@osr/domain/model";
import { seedDemo } from "../../src/demo/index.js";
import { enrolWorkers } from "../../src/demo/workers.js";
import { onSqlite, startServer } from "../support/server.js";

// A Monday before the first shift: the longest that the staged reports can have been left waiting.
const NOW = "2027-03-08T09:00:00.000Z";

let server;
const people = {};
before(async () => {
  server = await startServer(null, { at: NOW });
  const addresses = await seedDemo(server.app);
  for (const role of ROLES) people[role] = await server.signIn(addresses[role]);
});
after(() => server.close());

async function everyItem(path, manager = people.manager) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await manager.get(`${path}?limit=100&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const missingFrom = (items, field, values) =>
  values.filter((value) => !items.some((item) => item[field] === value));

test("the demo is marked as invented, has each role, and gives the clock back", async () => {
  for (const role of ROLES) assert.equal(people[role].user.role, role);
  assert.match((await people.admin.get("/me")).org.name, /invented/);
  server.clock.advance(1);
  assert.equal(server.ctx.now(), Date.parse(NOW) + 1);
});

test("the demo's employee and supervisor each find a report in every status", async () => {
  for (const counts of [
    await people.employee.get("/reports/counts?mine=true"),
    await people.supervisor.get("/reports/counts?inbox=true"),
  ]) {
    assert.deepEqual(
      SENT_STATUSES.filter((status) => counts[status] === 0),
      [],
    );
  }
});

test("the demo has a year of every kind of report, flag and control", async () => {
  const reports = await everyItem("/reports");
  const times = reports.map(({ submittedAt }) => submittedAt).sort();
  assert.ok(times[0] < "2026-03-20" && times.at(-1) <= NOW);
  assert.deepEqual(missingFrom(reports, "category", CATEGORIES), []);
  const flags = ["confidential", "dangerNow", "overdue", "duplicate", "disputed", "riskLevel"];
  assert.deepEqual(
    flags.filter((flag) => !reports.some((report) => report[flag])),
    [],
  );
  const actions = await everyItem("/actions");
  assert.deepEqual(missingFrom(actions, "controlLevel", CONTROL_LEVELS), []);
  assert.deepEqual(missingFrom(actions, "status", ACTION_STATUSES), []);
  assert.ok(actions.some(({ onTheSpot }) => onTheSpot));
  assert.ok(actions.some(({ courseId, status }) => courseId && status === "open"));
});

test("the demo has reports for management only, a second look and an internal note", async () => {
  const { employee, supervisor, manager } = people;
  const { items } = await employee.get("/reports?mine=true&limit=20");
  const detailsFor = (person) =>
    Promise.all(items.map(({ id }) => person.send("GET", `/reports/${id}`)));
  const has = async (person, isIt) =>
    (await detailsFor(person)).some(({ status, body }) => status === 200 && isIt(body));
  assert.ok(await has(employee, ({ steps }) => steps.includes("pass_on")));
  assert.ok(await has(employee, ({ secondLookDaysLeft }) => secondLookDaysLeft));
  assert.ok(await has(manager, ({ secondLook }) => secondLook));
  assert.ok(await has(supervisor, ({ comments }) => comments.some(({ internal }) => internal)));
});

test("the demo has a health report that the manager has read, under a completed notice", async () => {
  const { employee } = people;
  const [{ reportId }] = (await employee.get("/consents")).items;
  const { answers, disclosure } = await employee.get(`/reports/${reportId}`);
  assert.equal(answers.length, 3);
  assert.equal(disclosure.readings.at(-1).by.displayName, "Ricardo Medina");
  assert.doesNotMatch((await employee.get("/privacy-notice")).text, /\[\[|undefined/);
});

async function patternsFor(manager) {
  const { patterns } = await manager.get("/analytics");
  return patterns.map(({ kind, name }) => `${kind} ${name}`).sort();
}

test("the demo's overview shows one of each pattern", async () => {
  assert.deepEqual(await patternsFor(people.manager), [
    "recurring Warehouse",
    "rising Workshop",
    "silent Paint shop",
    "stalled Loading dock",
  ]);
});

test("a reminder and an action wait on the demo employee's Home", async () => {
  assert.equal((await people.employee.get("/reminders")).items.length, 1);
  assert.ok((await people.employee.get("/actions/counts")).mine.open > 0);
});

test("the demo's board has a pictured fix, an idea, a plan with voices and a question", async () => {
  const entries = await everyItem("/board");
  assert.ok(entries.some(({ beforePhotoId, afterPhotoId }) => beforePhotoId && afterPhotoId));
  assert.ok(entries.some(({ category, state }) => category === "general" && state === "fixed"));
  assert.ok(entries.some(({ state, voices }) => state === "planned" && voices > 0));
  const news = await everyItem("/notifications", people.employee);
  assert.ok(news.some(({ kind }) => kind === "photo_request"));
});

test(
  "in Spanish the demo has the same reports and patterns, and none of the English texts",
  onSqlite,
  async (t) => {
    const spanish = await startServer(t, { at: NOW });
    const manager = await spanish.signIn((await seedDemo(spanish.app, "es")).manager);
    assert.deepEqual(await patternsFor(manager), [
      "recurring Bodega",
      "rising Taller",
      "silent Pintura",
      "stalled Muelle de carga",
    ]);
    for (const [path, field] of Object.entries({ "/reports": "summary", "/actions": "title" })) {
      const english = (await everyItem(path)).map((item) => item[field]);
      const texts = (await everyItem(path, manager)).map((item) => item[field]);
      assert.equal(texts.length, english.length);
      assert.deepEqual(
        texts.filter((text) => english.includes(text)),
        [],
      );
    }
  },
);

test("the demo's two ways in with no email work as it says", async () => {
  const said = (await enrolWorkers(server.app)).join("\n");
  const [, first, password] = /ID (\d+) with the password (\S+)/.exec(said);
  const [, second, activationCode] = /ID (\d+) with the activation code (\S+)/.exec(said);
  for (const body of [
    { workerId: first, password },
    { workerId: second, activationCode, newPassword: "tres tristes tigres" },
  ]) {
    assert.equal((await server.guest.post("/auth/verify", body)).user.email, null);
  }
});

test("the demo has two sites, each with reports, and its employee is on a shift", async () => {
  const { bySite } = await people.manager.get("/analytics");
  assert.deepEqual(
    bySite.map(({ name, count }) => [name, count > 0]),
    [
      ["Distribution centre", true],
      ["Main plant", true],
    ],
  );
  const shifts = await everyItem("/shifts");
  assert.equal(shifts.find(({ id }) => id === people.employee.user.shiftId).name, "Early");
});
