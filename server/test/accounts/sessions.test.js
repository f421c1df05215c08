import assert from "node:assert/strict";
import test from "node:test";
import { DAY, MINUTE } from "../../src/time.js";
import { askForCode, realPlant, refresh, statusOfMe, verify } from "./helpers.js";

test("an access token lasts 15 minutes, and a session 90 days without use", async (t) => {
  const { server, plant } = await realPlant(t);
  server.clock.advance(14 * MINUTE);
  assert.equal(await statusOfMe(server, plant.employee.token), 200);
  server.clock.advance(MINUTE);
  assert.equal(await statusOfMe(server, plant.employee.token), 401);

  server.clock.advance(89 * DAY);
  const { body: renewed } = await refresh(server, plant.employee.refreshToken);
  assert.equal(await statusOfMe(server, renewed.accessToken), 200);
  server.clock.advance(89 * DAY);
  await server.runJobs();
  assert.equal((await refresh(server, renewed.refreshToken)).status, 200);
  assert.equal((await refresh(server, plant.manager.refreshToken)).status, 401);
  assert.equal((await server.ctx.db.selectFrom("sessions").selectAll().execute()).length, 1);
});

test("a lost or doubled refresh does not sign the user out", async (t) => {
  const { server, plant } = await realPlant(t);
  const first = plant.employee.refreshToken;
  const lost = await Promise.all(Array.from({ length: 10 }, () => refresh(server, first)));
  assert.deepEqual(new Set(lost.map(({ status }) => status)), new Set([200]));

  server.clock.advance(3 * DAY);
  const { body: second } = await refresh(server, first);
  assert.notEqual(second.refreshToken, first);
  assert.equal(await statusOfMe(server, second.accessToken), 200);
  assert.equal((await refresh(server, second.refreshToken)).status, 200);
});

test("a refresh token whose successor has been used ends its session", async (t) => {
  const { server, plant } = await realPlant(t);
  const first = plant.employee.refreshToken;
  const { body: second } = await refresh(server, first);
  const { body: third } = await refresh(server, second.refreshToken);
  assert.equal((await refresh(server, first)).status, 401);
  assert.equal(await statusOfMe(server, third.accessToken), 401);
  assert.equal((await refresh(server, third.refreshToken)).status, 401);
});

test("altered tokens are refused and harm no session", async (t) => {
  const { server, plant } = await realPlant(t);
  const { token, refreshToken } = plant.employee;
  for (const altered of ["", "x", refreshToken.replace(".0.", ".7."), `${refreshToken}x`, token]) {
    assert.equal((await refresh(server, altered)).status, 401);
  }
  const [head, , signature] = token.split(".");
  const spliced = [head, plant.admin.token.split(".")[1], signature].join(".");
  for (const altered of [spliced, refreshToken])
    assert.equal(await statusOfMe(server, altered), 401);
  assert.equal(await statusOfMe(server, token), 200);
});

test("signing out ends that session at once, and no other", async (t) => {
  const { server, plant } = await realPlant(t);
  const { token, refreshToken, email } = plant.employee;
  const otherPhone = await server.signIn(email);
  await server.guest.post("/auth/sign-out", { refreshToken });
  assert.equal(await statusOfMe(server, token), 401);
  assert.equal((await refresh(server, refreshToken)).status, 401);
  assert.equal(await statusOfMe(server, otherPhone.token), 200);
});

/** A browser's cookies, and `post`, which sends them and keeps those of the reply. */
function browserAt(server) {
  const jar = {};
  async function post(path, body = {}) {
    const cookie = Object.entries(jar).map((pair) => pair.join("="));
    const reply = await server.guest.send("POST", path, body, { cookie: cookie.join("; ") });
    for (const [name, value] of reply.headers.getSetCookie().map((line) => line.split(/[=;]/))) {
      jar[name] = value;
    }
    return reply;
  }
  const signIn = async ({ email }) =>
    post("/auth/verify", { email, code: await askForCode(server, email), cookie: true });
  return { jar, post, signIn };
}

test("a browser's session is in cookies, of which scripts cannot read the one that matters", async (t) => {
  const { server, plant } = await realPlant(t);
  const { jar, post, signIn } = browserAt(server);
  const signedIn = await signIn(plant.employee);
  assert.match(
    signedIn.headers.getSetCookie()[0],
    /^osr_refresh=.*Path=\/auth; HttpOnly; SameSite=Strict/,
  );
  const renewed = await post("/auth/refresh");
  assert.deepEqual([signedIn.body.refreshToken, renewed.body.refreshToken], [null, null]);
  assert.equal(renewed.body.userId, plant.employee.user.id);
  for (const value of Object.values(jar)) assert.equal((await refresh(server, value)).status, 401);

  await post("/auth/sign-out");
  assert.deepEqual(jar, { osr_refresh: "", osr_pass: "" });
  assert.equal(await statusOfMe(server, renewed.body.accessToken), 401);
});

test("what an offline sign-out leaves in a browser only ends the session, at any next use", async (t) => {
  const { server, plant } = await realPlant(t);
  for (const [use, status] of [
    [({ post }) => post("/auth/refresh"), 401],
    [({ post }) => post("/auth/sign-out"), 204],
    [({ signIn }) => signIn(plant.colleague), 200],
  ]) {
    const browser = browserAt(server);
    const { accessToken } = (await browser.signIn(plant.employee)).body;
    delete browser.jar.osr_pass;
    assert.equal((await use(browser)).status, status);
    assert.equal(await statusOfMe(server, accessToken), 401);
  }
});

test("a refresh token is no use as a cookie", async (t) => {
  const { server, plant } = await realPlant(t);
  const { jar, post } = browserAt(server);
  jar.osr_refresh = plant.employee.refreshToken;
  assert.equal((await post("/auth/refresh")).status, 401);
});

test("deactivation bites on the next request, and old sessions stay ended", async (t) => {
  const { server, plant } = await realPlant(t);
  const { token, refreshToken, email, user } = plant.employee;
  await plant.admin.patch(`/users/${user.id}`, { active: false });
  assert.equal(await statusOfMe(server, token), 403);
  assert.equal((await refresh(server, refreshToken)).body.error.code, "deactivated");
  assert.equal((await verify(server, { email, code: "wrong" })).status, 401);
  assert.equal(
    (await verify(server, { email, code: await askForCode(server, email) })).status,
    403,
  );

  await plant.admin.patch(`/users/${user.id}`, { active: true });
  assert.equal(await statusOfMe(server, token), 401);
  assert.equal((await refresh(server, refreshToken)).status, 401);
  assert.equal((await server.signIn(email)).user.id, user.id);
});

test("a change of role bites on the next request", async (t) => {
  const { plant } = await realPlant(t);
  await plant.manager.get("/schedules");
  await plant.admin.patch(`/users/${plant.manager.user.id}`, { role: "employee" });
  assert.equal((await plant.manager.send("GET", "/schedules")).status, 403);
});

test("a failing database gives 5xx, never 401, and sessions outlive it", async (t) => {
  const { server, plant } = await realPlant(t, { logger: false });
  const { token, refreshToken } = plant.employee;
  const rename = (from, to) => server.ctx.db.schema.alterTable(from).renameTo(to).execute();
  await rename("sessions", "unreadable");
  assert.equal(await statusOfMe(server, token), 500);
  assert.equal((await refresh(server, refreshToken)).status, 500);
  await rename("unreadable", "sessions");
  assert.equal(await statusOfMe(server, token), 200);
  assert.equal((await refresh(server, refreshToken)).status, 200);
});
