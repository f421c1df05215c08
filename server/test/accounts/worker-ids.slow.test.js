import assert from "node:assert/strict";
import test from "node:test";
import { DAY } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import {
  activateWith,
  hireWorker,
  realPlant,
  refresh,
  statusOfMe,
  verify,
  WORKER_PASSWORD,
} from "./helpers.js";

const WILSON = { workerId: "CC 1.020.304-5", displayName: "Wilson Cárdenas" };
const workerId = "cc10203045";
const newPassword = WORKER_PASSWORD;
const mine = async (person) => (await person.get("/reports?mine=true")).items.map(({ id }) => id);

test("a worker activates once with a code, and then signs in by id however it is typed", async (t) => {
  const { server, plant } = await realPlant(t);
  const enrolled = await plant.admin.post("/users", WILSON);
  assert.match(enrolled.activationCode, /^(\w{4}-){2}\w{4}$/);
  assert.equal((await plant.admin.send("POST", "/users", { workerId })).status, 409);
  const activationCode = ` ${enrolled.activationCode.toLowerCase().replaceAll("0", "o")}`;
  const body = { workerId, activationCode, newPassword };
  assert.equal((await verify(server, { ...body, workerId: "77" })).status, 401);
  const replies = await Promise.all([verify(server, body), verify(server, body)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);

  const { body: again } = await verify(server, {
    workerId: "Cc-102 030 45",
    password: newPassword,
  });
  assert.deepEqual(
    [again.user.id, again.user.email, again.user.invited],
    [enrolled.id, null, false],
  );
  await plant.admin.patch(`/users/${enrolled.id}`, { active: false });
  assert.equal((await verify(server, { workerId, password: newPassword })).status, 403);
});

test("a code expires, a new one replaces it, and printing again keeps it", async (t) => {
  const { server, plant } = await realPlant(t);
  const { warehouse, workshop } = plant;
  const first = await plant.admin.post("/users", { ...WILSON, areaIds: [warehouse.id] });
  await plant.admin.post("/users", { email: "luz@north.example", areaIds: [workshop.id] });
  const status = async ({ activationCode }) =>
    (await verify(server, { workerId, activationCode, newPassword })).status;
  const { slips } = await plant.admin.post("/users/slips", { areaId: warehouse.id });
  assert.deepEqual(
    slips.map((slip) => slip.activationCode),
    [first.activationCode],
  );
  const second = await plant.admin.post(`/users/${first.id}/activation`);
  assert.equal(await status(first), 401);
  server.clock.advance(14 * DAY);
  assert.equal(await status(second), 401);

  const admin = await server.signIn(plant.admin.email);
  const all = (await admin.post("/users/slips", {})).slips;
  assert.deepEqual(
    all.map(({ usesEmail }) => usesEmail),
    [true, false],
  );
  assert.equal(await status(all[1]), 200);
  const areas = [{ areaId: workshop.id, waiting: 1 }];
  assert.deepEqual(await admin.get("/users/roll-out"), { people: 9, waiting: 1, areas });
});

test("known and unknown ids get the same replies, limits included", async (t) => {
  const { server, plant } = await realPlant(t);
  const { activationCode } = await plant.admin.post("/users", { workerId: "1" });
  const worker = await hireWorker(server, plant.admin, {
    workerId: "2",
    email: "two@north.example",
  });
  // Using up the guesses of an address must not mark its id.
  const byAddress = () => verify(server, { email: worker.user.email, password: "a guess" });
  await Promise.all(Array.from({ length: 10 }, byAddress));
  async function story(workerId) {
    const replies = [];
    for (const guess of [{ password: "a guess" }, { activationCode: "AAAA", newPassword }]) {
      for (let turn = 0; turn < 11; turn += 1)
        replies.push(await verify(server, { workerId, ...guess }));
    }
    return replies.map(({ status, body, headers }) => [status, body, headers.get("retry-after")]);
  }
  const [waiting, active, unknown] = await Promise.all(["1", "2", "3"].map(story));
  const limited = [...Array(10).fill(401), 429];
  assert.deepEqual(
    unknown.map(([status]) => status),
    [...limited, ...limited],
  );
  assert.deepEqual([waiting, active], [unknown, unknown]);
  assert.equal((await verify(server, { workerId: "1", activationCode, newPassword })).status, 200);
});

test("a common password or the id itself is refused, and the code is not spent", async (t) => {
  const { server, plant } = await realPlant(t);
  const { activationCode } = await plant.admin.post("/users", WILSON);
  const weak = ["Password123", "87654321", "Contraseña1", "cc 1.020.304-5", "CC10203045!"];
  for (const newPassword of weak) {
    const { body } = await verify(server, { workerId, activationCode, newPassword });
    assert.deepEqual(Object.keys(body.error.fields), ["newPassword"], newPassword);
  }
  const worker = await activateWith(server, { workerId, activationCode });
  for (const password of weak) {
    const change = { password, currentPassword: newPassword };
    assert.equal((await worker.send("PUT", "/me/password", change)).status, 422);
  }
});

test("only admins see a worker id, and it never becomes a name", async (t) => {
  const { server, plant } = await realPlant(t);
  const areaIds = [plant.warehouse.id];
  const worker = await hireWorker(server, plant.admin, {
    workerId,
    displayName: workerId,
    areaIds,
  });
  const { id } = await plant.report(worker);
  const replies = [worker.user, await worker.get("/me"), await plant.manager.get("/members")];
  replies.push(await plant.manager.get(`/reports/${id}`));
  assert.doesNotMatch(JSON.stringify(replies), /10203045/);
  assert.deepEqual((await plant.manager.get("/members?q=10203045")).items, []);
  assert.equal((await plant.admin.get("/users?q=1.020.304")).items[0].workerId, "CC10203045");
  await worker.post("/me/deletion");
  assert.equal((await plant.admin.send("POST", "/users", { workerId })).status, 201);
});

test("two organisations can have the same worker id", async (t) => {
  const { server, plant } = await realPlant(t, { allowNewOrgs: true });
  const south = await createPlant(server, { domain: "south.example" });
  const north = await hireWorker(server, plant.admin, WILSON);
  const orgOf = async (body) =>
    (await verify(server, { workerId, password: newPassword, ...body })).body.user?.orgId;
  assert.equal(await orgOf({}), north.user.orgId);
  assert.equal(await orgOf({ orgId: south.org.id }), undefined);
  await hireWorker(server, south.admin, WILSON);
  assert.equal(await orgOf({}), undefined);
  assert.equal(await orgOf({ orgId: south.org.id }), south.org.id);
});

for (const standIn of [false, true]) {
  test(`a reset ends the sessions, is recorded, and keeps only named reports (stand-in: ${standIn})`, async (t) => {
    const { server, plant } = await realPlant(t, { standIn });
    const worker = await hireWorker(server, plant.admin, WILSON);
    const named = await plant.report(worker);
    const hidden = await plant.report(worker, { confidential: true });
    const { activationCode } = await plant.admin.post(`/users/${worker.user.id}/activation`);
    assert.equal((await mine(worker)).length, 2);

    const reset = await activateWith(server, {
      workerId,
      activationCode,
      newPassword: "otra más larga",
    });
    assert.equal(await statusOfMe(server, worker.token), 401);
    assert.equal((await refresh(server, worker.refreshToken)).status, 401);
    assert.equal((await verify(server, { workerId, password: newPassword })).status, 401);
    assert.deepEqual((await reset.get("/me")).resets, [
      { at: "2027-03-01T12:00:00.000Z", way: "activationCode", issuedBy: "admin" },
    ]);
    assert.deepEqual(await mine(reset), [named.id]);
    const { author } = await plant.manager.get(`/reports/${hidden.id}`);
    assert.deepEqual(author, { id: null, displayName: "Name hidden" });
  });
}

test("a worker who adds an address resets their own password, and loses nothing", async (t) => {
  const { server, plant } = await realPlant(t);
  const worker = await hireWorker(server, plant.admin, WILSON);
  const hidden = await plant.report(worker, { confidential: true });
  const path = `/users/${worker.user.id}/activation`;
  const { activationCode } = await plant.admin.post(path);
  const email = "wilson@home.example";
  await worker.post("/me/email/code", { email, currentPassword: newPassword });
  await worker.put("/me/email", { email, code: server.printed.at(-1).slice(-6) });

  assert.equal((await plant.admin.send("POST", path)).status, 409);
  assert.equal((await verify(server, { workerId, activationCode, newPassword })).status, 401);
  assert.deepEqual(await mine(await server.signIn(email)), [hidden.id]);
});

test("an invitee activates by address, and whoever did so loses the account to its mailbox", async (t) => {
  const { server, plant } = await realPlant(t);
  const { id, email } = await plant.admin.post("/users", { email: "luz@north.example" });
  const { activationCode } = await plant.admin.post(`/users/${id}/activation`);
  const holder = await activateWith(server, { email, activationCode });
  await plant.report(holder, { confidential: true });
  assert.equal((await verify(server, { email, password: newPassword })).status, 200);

  // Either the code or the mailbox may be the admin's, so neither learns anything of the other.
  const byMail = await server.signIn(email);
  assert.deepEqual(await mine(byMail), []);
  assert.equal(await statusOfMe(server, holder.token), 401);
  assert.equal((await verify(server, { email, password: newPassword })).status, 401);
  assert.equal((await byMail.get("/me")).resets[0].way, "email");
  assert.equal((await plant.admin.send("POST", `/users/${id}/activation`)).status, 409);
});

test("an invitee who confirms their address while signed in keeps everything", async (t) => {
  const { server, plant } = await realPlant(t);
  const email = "luz@north.example";
  const worker = await hireWorker(server, plant.admin, { workerId, email });
  const hidden = await plant.report(worker, { confidential: true });
  await worker.post("/me/email/code", { email, currentPassword: newPassword });
  await worker.put("/me/email", { email, code: server.printed.at(-1).slice(-6) });
  assert.deepEqual(await mine(await server.signIn(email)), [hidden.id]);
});
