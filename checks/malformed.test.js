import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { createInventor } from "../bench/invented.js";
import { exchange } from "../server/test/support/http.js";
import { startServer } from "../server/test/support/server.js";
import { malformedRequests } from "./support/requests.js";
import { schemaRefuses } from "./support/schemas.js";
import { createWorld } from "./support/world.js";

const SEED = Number(process.env.SEED ?? 7);
const create = { width: 8, height: 8, channels: 3, background: "red" };
const PICTURE = await sharp({ create }).jpeg().toBuffer();
// Its first column has the name that `date` is given below.
const TABLE = "2026-06-01,x\n2026-05-02,y";

/** Adds the records and values that the routes of sites, shifts, handover and headcounts need. */
async function createWiderWorld(server) {
  const world = await createWorld(server);
  for (const list of ["sites", "shifts"]) {
    world.records[list] = await world.admin.post(`/${list}`, { name: "North" });
  }
  const named = { toId: world.manager.user.id, month: "2026-06" };
  return { ...world, knownIn: (pattern) => (name) => named[name] ?? world.knownIn(pattern)(name) };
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
      if (!world || method !== "GET") world = await createWiderWorld(server);
      const { token } =
        pattern === "/orgs" ? await server.signIn("new@south.example") : world.admin;
      const known = world.knownIn(pattern);
      const [bodyType = "application/json"] = Object.keys(operation.requestBody?.content ?? {});
      const file = pattern.startsWith("/imports") ? TABLE : PICTURE;
      const usualBody = bodyType === "application/json" ? undefined : file;
      counts.routes += 1;
      neverAccepted.add(`${method} ${pattern}`);
      for (const { path, body } of malformedRequests(pattern, operation, { known, random })) {
        // The database has no part in such a refusal, so the run on SQLite is enough.
        if (server.ctx.config.database.url && schemaRefuses(`${method} ${pattern}`, { path, body }))
          continue;
        const payload = method === "GET" ? undefined : (body ?? usualBody);
        const type = payload !== undefined && { "content-type": bodyType };
        const headers = { authorization: `Bearer ${token}`, ...type };
        const { status } = await exchange(server.url + path, { method, headers, body: payload });
        const accepted = status < 300;
        counts.requests += 1;
        if (accepted) neverAccepted.delete(`${method} ${pattern}`);
        if (accepted ? status in operation.responses : status < 500) continue;
        const request = `${path} ${payload ?? ""}`.slice(0, 400);
        failures.set(`${method} ${pattern}`, `${status} for ${request}`);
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
