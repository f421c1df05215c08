import assert from "node:assert/strict";
import test from "node:test";
import { DAY, MINUTE } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { createClient, holdRateLimitClock, onSqlite, startServer } from "../support/server.js";
import {
  askForCode,
  lastingDatabase,
  otherThan,
  realPlant,
  statusOfMe,
  verify,
} from "./helpers.js";

const ORG = { name: "Plant South", country: "co", firstArea: "Yard" };
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const statuses = (replies) => replies.map(({ status }) => status).sort();

test("a code is shown in the terminal, works once, and expires", async (t) => {
  const { server, plant } = await realPlant(t);
  const { email } = plant.employee;
  const code = await askForCode(server, email);
  assert.match(server.printed.at(-1), /^Sign-in code for employee@north\.example: \d{6}$/);
  const together = await times(3, () => verify(server, { email, code }));
  assert.deepEqual(statuses(together), [200, 401, 401]);

  const late = await askForCode(server, email);
  server.clock.advance(10 * MINUTE);
  assert.equal((await verify(server, { email, code: late })).body.error.code, "wrong_code");
});

test("a code allows five tries, and a new one replaces it", async (t) => {
  const { server, plant } = await realPlant(t);
  const { email } = plant.employee;
  for (const [wrongTries, status] of [
    [5, 401],
    [4, 200],
  ]) {
    const code = await askForCode(server, email);
    await times(wrongTries, () => verify(server, { email, code: otherThan(code) }));
    assert.equal((await verify(server, { email, code })).status, status);
  }
});

test("known and unknown addresses get the same replies, limits included", async (t) => {
  const { server, plant } = await realPlant(t);
  async function story(email) {
    const replies = [];
    for (let turn = 0; turn < 6; turn += 1) {
      replies.push(await server.guest.send("POST", "/auth/code", { email }));
    }
    replies.push(await verify(server, { email, code: "wrong" }));
    replies.push(await verify(server, { email, password: "not the password" }));
    return replies.map(({ status, body, headers }) => [status, body, headers.get("retry-after")]);
  }
  const known = await story(plant.employee.email);
  assert.deepEqual(
    known.map(([status]) => status),
    [204, 204, 204, 204, 204, 429, 401, 401],
  );
  assert.deepEqual(await story("stranger@north.example"), known);
  assert.ok(!server.printed.join().includes("stranger"));
});

test("guessing at an address gets few tries at short codes, and never locks its owner out", async (t) => {
  const { server, plant } = await realPlant(t);
  const { email } = plant.employee;
  const guessAt = (code) => times(5, () => verify(server, { email, code: otherThan(code) }));
  for (let round = 0; round < 4; round += 1) {
    const code = await askForCode(server, email);
    assert.match(code, /^\d{6}$/);
    await guessAt(code);
  }
  const long = await askForCode(server, email);
  assert.match(long, /^(\d{4} ){3}\d{4}$/);
  for (let round = 0; round < 4; round += 1) await guessAt(long);
  assert.equal((await verify(server, { email, code: long })).status, 200);
  assert.match(await askForCode(server, email), /^\d{6}$/);
});

test("asking for code after code is refused only while the newest one still works", async (t) => {
  const { server, plant } = await realPlant(t);
  const { email } = plant.employee;
  const ask = () => server.guest.send("POST", "/auth/code", { email });
  await times(4, ask);
  const usedUp = await askForCode(server, email);
  const { status, body } = await ask();
  assert.deepEqual([status, body.error.code], [429, "code_already_sent"]);
  assert.match(body.error.message, /in 15 min/);

  await times(5, () => verify(server, { email, code: otherThan(usedUp) }));
  assert.deepEqual(statuses([await ask(), await ask()]), [204, 429]);
  server.clock.advance(10 * MINUTE);
  const code = await askForCode(server, email);
  assert.equal((await ask()).status, 429);
  assert.equal((await verify(server, { email, code })).status, 200);
});

test("a whole shift signs in from one network address, each after a typo", async (t) => {
  const { server, plant } = await realPlant(t);
  const emails = Array.from({ length: 80 }, (_, index) => `worker${index}@north.example`);
  await plant.admin.post("/users/invitations", { emails });
  for (const email of emails) {
    const code = await askForCode(server, email);
    assert.equal((await verify(server, { email, code: otherThan(code) })).status, 401);
    assert.equal((await verify(server, { email, code })).status, 200);
  }
});

test(
  "guessing at one account as fast as allowed does not shut out the shift",
  onSqlite,
  async (t) => {
    holdRateLimitClock(t);
    const { server, plant } = await realPlant(t);
    const guess = (email) =>
      server.app.inject({ method: "POST", url: "/auth/verify", payload: { email, code: "1" } });
    const { email } = plant.manager;
    const allowed = Number((await server.app.inject("/health")).headers["x-ratelimit-limit"]);
    for (let sent = 0; sent < allowed; sent += 1) await guess(email);
    assert.equal((await guess(email.toUpperCase())).statusCode, 429);

    const { refreshToken } = plant.employee;
    assert.equal((await server.guest.send("POST", "/auth/refresh", { refreshToken })).status, 200);
    assert.equal(await statusOfMe(server, (await server.signIn(plant.colleague.email)).token), 200);

    for (let sent = 0; sent < allowed; sent += 1) await guess(`nobody${sent}@north.example`);
    assert.equal((await guess("another@north.example")).statusCode, 429);
  },
);

test("a password is stored at OWASP's cost by default", async (t) => {
  const { server, plant } = await realPlant(t, { passwordCost: undefined });
  await plant.employee.put("/me/password", { password: "caña de azúcar" });
  const [{ hash }] = await server.ctx.db.selectFrom("passwords").select("hash").execute();
  assert.match(hash, /^16384\$8\$5\$/);
});

test("a password can be set, changed and reset by code, each ending the other sessions", async (t) => {
  const { server, plant } = await realPlant(t);
  const { employee } = plant;
  const { email } = employee;
  const otherPhone = await server.signIn(email);
  const short = await employee.send("PUT", "/me/password", { password: "short" });
  assert.deepEqual(short.body.error.fields, { password: "Use at least 8 characters" });

  await employee.put("/me/password", { password: "caña de azúcar" });
  assert.equal((await employee.get("/me")).hasPassword, true);
  assert.equal(await statusOfMe(server, otherPhone.token), 401);
  const decomposed = "caña de azúcar".normalize("NFD");
  assert.equal((await verify(server, { email, password: decomposed })).status, 200);

  const change = { password: "second password", currentPassword: "a guess" };
  const refused = await employee.send("PUT", "/me/password", change);
  assert.deepEqual(Object.keys(refused.body.error.fields), ["currentPassword"]);
  await employee.put("/me/password", { ...change, currentPassword: decomposed });

  const code = await askForCode(server, email);
  const reset = await verify(server, { email, code, newPassword: "third password" });
  assert.equal(await statusOfMe(server, reset.body.accessToken), 200);
  assert.equal(await statusOfMe(server, employee.token), 401);
  assert.equal((await verify(server, { email, password: change.password })).status, 401);
  assert.equal((await verify(server, { email, password: "third password" })).status, 200);
});

test("servers on one database share sessions and the count of guesses", async (t) => {
  const start = await lastingDatabase(t, { standIn: false });
  const servers = [await start(), await start()];
  const { employee } = await createPlant(servers[0]);
  const { email } = employee;
  assert.equal(await statusOfMe(servers[1], employee.token), 200);

  const guesses = await times(12, (turn) =>
    verify(servers[turn % 2], { email, password: "guess" }),
  );
  assert.deepEqual(statuses(guesses), [...Array(10).fill(401), 429, 429]);
  const code = await askForCode(servers[0], email);
  assert.equal((await verify(servers[1], { email, code })).status, 200);
});

test("an address is one account however it is typed", async (t) => {
  const { server, plant } = await realPlant(t);
  const invited = await plant.admin.post("/users", { email: "Worker@Example.com " });
  const worker = await server.signIn("worker@example.com");
  assert.equal(worker.user.id, invited.id);
  assert.deepEqual([invited.invited, worker.user.invited], [true, false]);
  const again = await plant.admin.send("POST", "/users", { email: " WORKER@example.com" });
  assert.equal(again.status, 409);
  assert.equal((await plant.admin.get("/users?q=worker@")).items.length, 1);
});

test("of two first people, one creates the organisation and the other needs inviting", async (t) => {
  const server = await startServer(t, { standIn: false });
  const people = [
    await server.signIn("ana@south.example"),
    await server.signIn("bo@south.example"),
  ];
  assert.equal(people[0].user, null);
  assert.equal((await people[0].send("GET", "/areas")).status, 403);

  const replies = await times(2, (index) => people[index].send("POST", "/orgs", ORG));
  assert.deepEqual(statuses(replies), [201, 403]);
  const [founder, other] = replies[0].status === 201 ? people : people.toReversed();
  const { user, org } = await founder.get("/me");
  assert.deepEqual([user.role, org.country], ["admin", "CO"]);
  assert.equal((await founder.send("POST", "/orgs", ORG)).status, 409);

  await founder.post("/users", { email: other.email, role: "manager" });
  assert.equal((await other.get("/me")).user.role, "manager");
});

test("the operator can allow further organisations", async (t) => {
  const { server, plant } = await realPlant(t, { allowNewOrgs: true });
  const founder = await server.signIn("ana@south.example");
  await founder.post("/orgs", ORG);
  assert.equal((await founder.send("POST", "/users", { email: plant.admin.email })).status, 409);
  assert.equal((await founder.get("/users")).items.length, 1);
});

test("the stand-in gives each address one lasting token, which a real server refuses", async (t) => {
  const server = await startServer(t);
  const first = await server.signIn("ana@south.example");
  server.clock.advance(400 * DAY);
  await server.runJobs();
  assert.equal(await statusOfMe(server, first.token), 200);
  assert.equal((await server.signIn("ana@south.example")).token, first.token);
  assert.notEqual((await server.signIn("bo@south.example")).token, first.token);
  assert.equal((await verify(server, { email: first.email, code: "000001" })).status, 401);

  const real = await startServer(t, { standIn: false });
  await real.signIn(first.email);
  assert.equal((await createClient(real.url, first.token).send("GET", "/me")).status, 401);
  assert.equal((await verify(real, { email: first.email, code: "000000" })).status, 401);
});
