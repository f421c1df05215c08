import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { createInventor } from "../bench/invented.js";
import { createPlant } from "../server/test/support/plant.js";
import { startServer } from "../server/test/support/server.js";
import { malformedRequests } from "./support/requests.js";

const SEED = Number(process.env.SEED ?? 7);
const create = { width: 8, height: 8, channels: 3, background: "red" };
const PICTURE = await sharp({ create }).jpeg().toBuffer();
// Its first column has the name that `date` is given below.
const TABLE = "2026-06-01,x\n2026-05-02,y";

/** An organisation with real records, so that a request gets past "not found" to the database. */
async function createWorld(server) {
  const plant = await createPlant(server, { domain: `${randomUUID()}.example` });
  const { admin, employee, form, warehouse } = plant;
  const [report, other] = [await plant.report(admin), await plant.report(admin)];
  const ownerId = employee.user.id;
  const action = { title: "Mop it", ownerId, dueDate: "2026-07-01" };
  const schedule = { templateId: form.id, rule: "daily", hourLocal: 9 };
  const course = { title: "Lifting", ownerId, date: "2026-07-01", reportIds: [other.id] };
  const records = {
    reports: report,
    actions: await admin.post(`/reports/${other.id}/actions`, action),
    training: await admin.post("/training/courses", course),
    schedules: await admin.post("/schedules", schedule),
    templates: form,
    areas: warehouse,
    users: employee.user,
  };
  const named = {
    ...{ ownerId, userId: ownerId, attendeeId: ownerId, areaId: warehouse.id, templateId: form.id },
    ...{ reportId: report.id, originalId: other.id, followUpOfId: other.id, country: "CO" },
    ...{ timezone: "America/Bogota", code: "000000", date: "2026-06-01" },
    answers: plant.submission().answers,
    refreshToken: employee.refreshToken,
  };
  const knownIn = (pattern) => (name) => {
    if (name === "id") return records[pattern.split("/")[1]]?.id;
    if (name === "clientId") return randomUUID();
    return name === "email" ? `${randomUUID()}@north.example` : named[name];
  };
  return { admin, knownIn };
}

test("no malformed request gives a 5xx, or a success that the API does not describe", async (t) => {
  const server = await startServer(t, { rateLimit: false });
  const { paths } = await server.guest.get("/openapi.json");
  const { random } = createInventor(SEED);
  const failures = new Map();
  const neverAccepted = new Set();
  const counts = { routes: 0, requests: 0 };
  let world;

  for (const [pattern, operations] of Object.entries(paths)) {
    for (const [verb, operation] of Object.entries(operations)) {
      const method = verb.toUpperCase();
      if (!world || method !== "GET") world = await createWorld(server);
      const { token } =
        pattern === "/orgs" ? await server.signIn("new@south.example") : world.admin;
      const known = world.knownIn(pattern);
      const [bodyType = "application/json"] = Object.keys(operation.requestBody?.content ?? {});
      const file = pattern.startsWith("/imports") ? TABLE : PICTURE;
      const usualBody = bodyType === "application/json" ? undefined : file;
      counts.routes += 1;
      neverAccepted.add(`${method} ${pattern}`);
      for (const { path, body } of malformedRequests(pattern, operation, { known, random })) {
        const payload = method === "GET" ? undefined : (body ?? usualBody);
        const type = payload !== undefined && { "content-type": bodyType };
        const headers = { authorization: `Bearer ${token}`, ...type };
        const reply = await fetch(server.url + path, { method, headers, body: payload });
        await reply.arrayBuffer();
        counts.requests += 1;
        if (reply.ok) neverAccepted.delete(`${method} ${pattern}`);
        if (reply.ok ? reply.status in operation.responses : reply.status < 500) continue;
        const request = `${path} ${payload ?? ""}`.slice(0, 400);
        failures.set(`${method} ${pattern}`, `${reply.status} for ${request}`);
      }
      // Some routes end the session, or the account.
      if (method !== "GET") world = null;
    }
  }
  t.diagnostic(JSON.stringify({ ...counts, neverAccepted: [...neverAccepted] }));
  assert.deepEqual(failures, new Map());
  // Requests that all stopped at sign-in, or at "not found", would give no 5xx either.
  assert.ok(neverAccepted.size < counts.routes / 4, `never accepted: ${[...neverAccepted]}`);
});
