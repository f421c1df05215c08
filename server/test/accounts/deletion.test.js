import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import test from "node:test";
import { startMailServer } from "../mail/smtp.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { statusOfMe, verify } from "./helpers.js";

const PERSONAL = /zuleima|quiroga/i;

/** Someone who has reported, commented, triaged, owned an action and been sent mail. */
async function busyMember(t) {
  const mail = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: mail.url });
  const plant = await createPlant(server);
  const member = await plant.invite(
    "zuleima.q",
    "supervisor",
    [plant.warehouse],
    "Zuleima Quiroga",
  );
  await member.put("/me/password", { password: "a long password" });
  await member.put(`/me/devices/${randomUUID()}`);
  const own = await plant.report(member);
  const other = await plant.report(plant.employee, { danger: true });
  for (const { id } of [own, other]) {
    await member.post(`/reports/${id}/comments`, { text: "I have seen it" });
    await member.post(`/reports/${id}/actions`, {
      title: "Mop the floor",
      ownerId: member.user.id,
      dueDate: "2027-01-01",
    });
  }
  const paths = [
    "/reports",
    `/reports/${own.id}`,
    `/reports/${other.id}`,
    "/actions",
    "/members",
    "/notifications",
    "/analytics",
    "/exports/reports.csv",
  ];

  async function whatOthersRead() {
    const replies = await Promise.all([
      ...paths.map((path) => plant.manager.get(path)),
      plant.employee.get("/notifications"),
      plant.employee.get(`/reports/${other.id}`),
    ]);
    return replies.map((body) => (Buffer.isBuffer(body) ? body : JSON.stringify(body))).join("\n");
  }
  assert.match(await whatOthersRead(), PERSONAL);
  return { server, plant, mail, member, own, whatOthersRead };
}

async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  return JSON.stringify(rows);
}

test("a deactivated member is named only in the admin's list", async (t) => {
  const { plant, member, own, whatOthersRead } = await busyMember(t);
  await plant.admin.patch(`/users/${member.user.id}`, { active: false });
  assert.doesNotMatch(await whatOthersRead(), PERSONAL);
  assert.equal((await plant.manager.get(`/reports/${own.id}`)).author.displayName, "Former member");
  assert.match(JSON.stringify(await plant.admin.get("/users")), PERSONAL);
});

test("after deletion the name and address are in no table or mail", async (t) => {
  const { server, plant, mail, member, own, whatOthersRead } = await busyMember(t);
  assert.match(await everyRow(server.ctx.db), PERSONAL);
  await member.post("/me/deletion");

  const stored = await everyRow(server.ctx.db);
  assert.doesNotMatch(stored, PERSONAL);
  assert.ok(!stored.includes(member.user.authSubject));
  assert.doesNotMatch(await whatOthersRead(), PERSONAL);
  assert.equal((await plant.manager.get(`/reports/${own.id}`)).author.displayName, "Former member");
  await server.runJobs();
  assert.ok(mail.inbox.length > 0);
  assert.doesNotMatch(JSON.stringify(mail.inbox), PERSONAL);

  assert.equal(await statusOfMe(server, member.token), 401);
  const revived = await plant.admin.send("PATCH", `/users/${member.user.id}`, { active: true });
  assert.equal(revived.status, 404);
});

test("a deleted account's devices are told so, and those that signed out are not", async (t) => {
  const server = await startServer(t, { standIn: false });
  const { employee } = await createPlant(server);
  const signedOut = await server.signIn(employee.email);
  await server.guest.post("/auth/sign-out", { refreshToken: signedOut.refreshToken });
  await employee.post("/me/deletion");
  async function refusalOf({ refreshToken }) {
    const { status, body } = await server.guest.send("POST", "/auth/refresh", { refreshToken });
    return [status, body.error.code];
  }
  assert.deepEqual(await refusalOf(employee), [401, "account_deleted"]);
  assert.deepEqual(await refusalOf(signedOut), [401, "not_signed_in"]);
});

test("someone invited again after deletion starts afresh", async (t) => {
  const { server, plant, member } = await busyMember(t);
  await member.post("/me/deletion");
  const returned = await plant.invite("zuleima.q", "employee", []);
  assert.deepEqual((await returned.get("/reports?mine=true")).items, []);
  const byPassword = await verify(server, { email: member.email, password: "a long password" });
  assert.equal(byPassword.status, 401);
});

test("a request with no body may still name the JSON type", async (t) => {
  const { employee } = await createPlant(await startServer(t));
  const post = (path) =>
    employee.send("POST", path, undefined, { "content-type": "application/json" });
  assert.equal((await post("/reports")).status, 422);
  assert.equal((await post("/me/deletion")).status, 204);
});
