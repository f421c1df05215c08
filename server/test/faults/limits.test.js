import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { createPlant } from "../support/plant.js";
import { holdRateLimitClock, onSqlite, startServer } from "../support/server.js";

const server = await startServer(null, { trustProxy: ["loopback"] });
test.after(server.close);
const plant = await createPlant(server);

function announce(path, type, bytes) {
  const authorization = `Bearer ${plant.admin.token}`;
  const headers = { authorization, "content-type": type, "content-length": bytes };
  return request(server.url + path, { method: "POST", headers });
}

/** The status given to a request that announces a body and never sends it. */
async function statusOnAnnouncing(...announced) {
  const sent = announce(...announced).on("error", () => {});
  sent.flushHeaders();
  const [{ statusCode }] = await once(sent, "response");
  sent.destroy();
  return statusCode;
}

test("a body or a file over its limit is refused before it is read", async () => {
  assert.equal(await statusOnAnnouncing("/reports", "application/json", MEGABYTE + 1), 413);
  const tooMany = IMPORT_LIMITS.megabytes * MEGABYTE + 1;
  assert.equal(await statusOnAnnouncing("/imports/reports?date=d", "text/csv", tooMany), 413);
});

test("a sender that goes on with a body over the limit is not cut off", async () => {
  const body = Buffer.alloc(30 * MEGABYTE, " ");
  const sent = announce("/reports", "application/json", body.length);
  const [[reply]] = await Promise.all([once(sent, "response"), once(sent.end(body), "finish")]);
  assert.deepEqual([reply.resume().statusCode, reply.headers.connection], [413, undefined]);
});

test("nesting that no schema has is refused, however deep", async () => {
  const body = Buffer.from(`{"answers":${"[".repeat(400_000)}${"]".repeat(400_000)}}`);
  const reply = await plant.admin.send("POST", "/reports", body, {
    "content-type": "application/json",
  });
  assert.equal(reply.status, 422);
});

test("the API, its errors and the web app all carry the security headers", async () => {
  for (const path of ["/health", "/me", "/nowhere", "/app/"]) {
    const { headers } = await server.guest.send("GET", path);
    assert.match(headers.get("content-security-policy"), /script-src 'self';/);
    assert.match(headers.get("strict-transport-security"), /max-age/);
    assert.equal(headers.get("x-content-type-options"), "nosniff");
    assert.equal(headers.get("x-frame-options"), "SAMEORIGIN");
    assert.equal(headers.get("referrer-policy"), "no-referrer");
  }
});

test("no cache keeps a reply of the API, or gives Brotli to a browser that did not ask", async () => {
  const headerOf = async (path, name) => (await plant.admin.send("GET", path)).headers.get(name);
  for (const path of ["/me", "/reports", "/exports/reports.csv"]) {
    assert.equal(await headerOf(path, "cache-control"), "no-store");
  }
  assert.match(await headerOf("/app/", "vary"), /accept-encoding/i);
});

test("behind a trusted proxy each visitor has a rate limit of their own", onSqlite, async (t) => {
  holdRateLimitClock(t);
  const from = (address) =>
    server.app.inject({ url: "/health", headers: { "x-forwarded-for": address } });
  const allowed = Number((await from("192.0.2.1")).headers["x-ratelimit-limit"]);
  for (let sent = 1; sent < allowed; sent += 1) await from("192.0.2.1");
  // What a visitor writes in front of the proxy's own entry counts for nothing.
  const refused = await from("192.0.2.9, 192.0.2.1");
  assert.deepEqual([refused.statusCode, refused.json().error.code], [429, "too_fast"]);
  assert.ok(refused.headers["retry-after"] > 0);
  assert.equal((await from("192.0.2.2")).statusCode, 200);
});

test(
  "refused requests count toward the rate limit, and a shift behind that address works on",
  onSqlite,
  async (t) => {
    holdRateLimitClock(t);
    const ask = (url, person) => {
      const headers = { "x-forwarded-for": "192.0.2.4" };
      if (person) headers.authorization = `Bearer ${person.token}`;
      return server.app.inject({ url, headers });
    };
    const allowed = Number((await ask("/nowhere")).headers["x-ratelimit-limit"]);
    for (let sent = 1; sent < allowed; sent += 1) assert.equal((await ask("/me")).statusCode, 401);
    const replies = [await ask("/me"), await ask("/nowhere"), await ask("/users", plant.employee)];
    assert.deepEqual(
      replies.map(({ statusCode }) => statusCode),
      [429, 429, 403],
    );
    const left = (reply) => Number(reply.headers["x-ratelimit-remaining"]);
    assert.equal(left(await ask("/me", plant.employee)), left(replies[2]) - 1);
    assert.equal((await ask("/")).statusCode, 302);
  },
);

test("only a trusted proxy can say that the connection is HTTPS", async () => {
  async function cookieVia(remoteAddress) {
    const { headers } = await server.app.inject({
      method: "POST",
      url: "/auth/verify",
      remoteAddress,
      headers: { "x-forwarded-proto": "https" },
      payload: { email: plant.admin.email, code: "000000", cookie: true },
    });
    return headers["set-cookie"].join();
  }
  assert.match(await cookieVia("127.0.0.1"), /; Secure/);
  assert.doesNotMatch(await cookieVia("192.0.2.3"), /; Secure/);
});
