import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { bytesOf, filledValue, fitting, formOf, reportOf, WRITERS } from "./support/largest.js";
import { placesIn, soundValue, spoilt } from "./support/requests.js";
import { watchedServer } from "./support/watched.js";

const MEGABYTE = 1024 * 1024;
const [USUAL, LARGEST] = [40, 2000];
const [chinese] = WRITERS;
// Far above what any route takes, and far below what one letter's 31,900 marks once did.
const MOST_CPU_SECONDS = 6;
// This includes the two threads that exports and analytics use, and the one that writes workbooks.
const MOST_MEMORY = 450;
/** Their bodies are the ones that can be large, so a refusal must not pass for being cheap. */
const MUST_BE_TAKEN =
  /^(POST \/reports(\/{id}\/(comments|actions))?|POST \/templates|PUT \/templates\/{id})$/;

/** The rest needs those sessions, and these bodies are only a short code. */
const ENDS_SESSIONS = /^\/auth\/(refresh|sign-out)|^\/me\/deletion/;

const operationsOf = (paths) =>
  Object.entries(paths).flatMap(([pattern, verbs]) =>
    Object.entries(verbs).map(([verb, more]) => ({ method: verb.toUpperCase(), pattern, ...more })),
  );

function pathOf({ pattern, parameters = [] }, known) {
  const query = parameters
    .filter((each) => each.in === "query" && (each.required || ["q", "limit"].includes(each.name)))
    .map(({ name, schema }) => [
      name,
      { q: chinese(200), limit: 100 }[name] ?? soundValue(schema, name, { known, random: () => 0 }),
    ]);
  const path = pattern.replace(/{(\w+)}/g, (match, name) => known(name) ?? randomUUID());
  return `${path}?${new URLSearchParams(query)}`;
}

test("no route's largest legal input costs much, makes danger wait, or is dear to read back", async (t) => {
  const { server, world, watch, assertMemoryUnder } = await watchedServer(t);
  const { admin, records } = world;
  const longForm = await admin.post("/templates", formOf(chinese, LARGEST, "text"));
  const operations = operationsOf((await server.guest.get("/openapi.json")).paths);
  const costs = [];

  async function assertCheap(name, requests, send) {
    const cost = await watch(name, () => Promise.all(requests.map(send)));
    const statuses = cost.result.map(({ status }) => status);
    costs.push({ name, ...cost });
    assert.ok(
      statuses.every((status) => status < 500),
      `${name} gave ${statuses}`,
    );
    if (MUST_BE_TAKEN.test(name))
      assert.ok(
        statuses.every((status) => status < 300),
        `${name} gave ${statuses}`,
      );
    assert.ok(cost.seconds < MOST_CPU_SECONDS, `${name} took ${cost.seconds} s of processor time`);
    return cost;
  }

  for (const operation of operations) {
    const { method, pattern, requestBody } = operation;
    const schema = requestBody?.content["application/json"]?.schema;
    if (!schema || ENDS_SESSIONS.test(pattern)) continue;
    const known = world.knownIn(pattern);
    const name = `${method} ${pattern}`;
    function bodyOf(write, size) {
      if (name === "POST /reports") return reportOf(longForm, write, size);
      if (schema.properties?.questions) return formOf(write, size);
      return filledValue(schema, "", { known, write, size });
    }
    const sizes = [
      [chinese, USUAL],
      [chinese, 10 * USUAL],
      ...WRITERS.map((write) => [write, LARGEST]),
    ];
    const bodies = sizes.map(([write, size]) => fitting((less) => bodyOf(write, less), size));
    if (pattern.startsWith("/reports/")) records.reports = await world.report(admin);
    if (pattern.startsWith("/templates/")) records.templates = await world.addForm(name, "general");
    const path = pathOf(operation, known);
    const { grown } = await assertCheap(name, bodies, (body) => admin.send(method, path, body));
    assert.ok(grown < 3 * bytesOf(bodies) + MEGABYTE / 2, `${name} stored ${grown} bytes`);
  }

  for (const write of WRITERS) {
    records.reports = await admin.post(
      "/reports",
      fitting((size) => reportOf(longForm, write, size), LARGEST),
    );
  }
  for (const operation of operations.filter(({ method }) => method === "GET")) {
    const path = pathOf(operation, world.knownIn(operation.pattern));
    const paths = new Set([path, path.replace(/q=[^&]*/, "")]);
    const { result } = await assertCheap(`GET ${operation.pattern}`, [...paths], (one) =>
      admin.send("GET", one),
    );
    if (operation.pattern.startsWith("/exports/")) continue;
    for (const { body } of result) assert.ok(bytesOf(body) < 3 * MEGABYTE, `${path} is too large`);
  }

  for (const figure of ["seconds", "slowest", "grown"]) {
    const worst = costs.toSorted((a, b) => b[figure] - a[figure]).slice(0, 3);
    t.diagnostic(
      `${figure}: ${worst.map((cost) => `${cost.name} ${cost[figure].toFixed(1)}`).join(", ")}`,
    );
  }
  assertMemoryUnder(MOST_MEMORY);
});

test("a megabyte of marks in any one field is turned away at little cost", async (t) => {
  const { server, world, watch } = await watchedServer(t);
  const pile = JSON.stringify(`a@a${"\u0301\u0316".repeat(250_000)}`);
  for (const operation of operationsOf((await server.guest.get("/openapi.json")).paths)) {
    const schema = operation.requestBody?.content["application/json"]?.schema;
    if (!schema || ENDS_SESSIONS.test(operation.pattern)) continue;
    const known = world.knownIn(operation.pattern);
    const sound = soundValue(schema, "", { known, random: () => 0 });
    const isText = (place) => typeof place.reduce((value, key) => value[key], sound) === "string";
    const places = [...placesIn(sound)].filter(isText);
    const json = { "content-type": "application/json" };
    const send = (place) =>
      world.admin.send(
        operation.method,
        pathOf(operation, known),
        Buffer.from(spoilt(sound, place, pile)),
        json,
      );
    const name = `${operation.method} ${operation.pattern}`;
    const { seconds } = await watch(name, () => Promise.all(places.map(send)));
    assert.ok(seconds < MOST_CPU_SECONDS, `${name} took ${seconds} s of processor time`);
  }
});

test("a hundred of the largest reports at once, and several exports of them, fit in memory", async (t) => {
  const { world, watch, assertMemoryUnder } = await watchedServer(t);
  const { admin, employee, manager } = world;
  const form = await admin.post("/templates", formOf(chinese, LARGEST, "text"));
  const body = reportOf(form, chinese, LARGEST);
  async function sendUntilTaken() {
    const own = { ...body, clientId: randomUUID() };
    while ((await employee.send("POST", "/reports", own)).status === 429);
  }
  await watch("the reports", () => Promise.all(Array.from({ length: 100 }, sendUntilTaken)));
  assert.equal((await employee.get("/reports/counts?mine=true")).submitted, 100);
  const download = async () => (await manager.get("/exports/reports.csv")).length;
  const { result } = await watch("the exports", () => Promise.all([download(), download()]));
  for (const bytes of result) assert.ok(bytes > 90 * bytesOf(body.answers));
  assertMemoryUnder(MOST_MEMORY);
});

test("a report of nothing but new words stores a few times its size", async (t) => {
  const { world, watch } = await watchedServer(t);
  const form = await world.admin.post("/templates", formOf(chinese, 32, "text"));
  const bodies = Array.from({ length: 30 }, () => reportOf(form, chinese, LARGEST));
  const { grown } = await watch("the reports", () =>
    Promise.all(bodies.map((body) => world.employee.post("/reports", body))),
  );
  t.diagnostic(`${bytesOf(bodies[0])} bytes each stored ${Math.round(grown / bodies.length)}`);
  assert.ok(grown < 10 * bytesOf(bodies));
});

test("a comment costs no more for all those before it", async (t) => {
  const { world, watch } = await watchedServer(t);
  const path = `/reports/${(await world.report(world.employee)).id}/comments`;
  const comment = () =>
    world.employee.post(path, { text: "x".repeat(1000), clientId: randomUUID() });
  const seconds = [];
  while (seconds.length < 7) {
    const sendMany = () => Promise.all(Array.from({ length: 200 }, comment));
    seconds.push((await watch("comments", sendMany)).seconds);
  }
  assert.ok(seconds.at(-1) < 2 * seconds[0], `each 200 comments took ${seconds} s`);
});
