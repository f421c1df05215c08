import assert from "node:assert/strict";
import test from "node:test";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { statusOfMe } from "./helpers.js";

async function setUp(t) {
  const server = await startServer(t);
  return { server, ...(await createPlant(server)) };
}

const fieldsRefused = async (reply) => Object.keys((await reply).body.error.fields);
const names = ({ items }) => items.map(({ displayName }) => displayName);

test("pasted addresses are invited, and each bad or known one is reported", async (t) => {
  const { admin, workshop } = await setUp(t);
  const { invited, skipped } = await admin.post("/users/invitations", {
    emails: ["Luz@north.example", "luz@north.example ", "no address", "manager@north.example"],
    role: "supervisor",
    areaIds: [workshop.id],
  });
  assert.deepEqual(
    invited.map(({ email, role, areaIds, active }) => [email, role, areaIds, active]),
    [["luz@north.example", "supervisor", [workshop.id], true]],
  );
  assert.deepEqual(skipped, [
    { email: "no address", reason: "Enter an email address such as name@company.com" },
    {
      email: "manager@north.example",
      reason: "This address already has an account or an invitation.",
    },
  ]);
});

test("only an unused invitation can be withdrawn, which frees its address", async (t) => {
  const { server, admin, employee } = await setUp(t);
  const { id, email } = await admin.post("/users", { email: "luz@north.example" });
  await admin.delete(`/users/${id}/invitation`);
  assert.deepEqual((await admin.get("/users?invited=true")).items, []);
  assert.equal((await server.signIn(email)).user, null);
  await admin.post("/users", { email });
  for (const method of ["POST", "DELETE"]) {
    assert.equal((await admin.send(method, `/users/${employee.user.id}/invitation`)).status, 409);
  }
});

test("members are found by part of a name, without accents, and page in order", async (t) => {
  const { admin, supervisor, otherEmployee, workshop, invite } = await setUp(t);
  await invite("angela", "employee", [workshop], "Ángela Muñoz");
  await admin.patch(`/users/${otherEmployee.user.id}`, { active: false });
  const found = async (query) => names(await supervisor.get(`/members?${query}`));
  assert.deepEqual(await found("q=MUNOZ+ang"), ["Ángela Muñoz"]);
  assert.deepEqual(await found(`areaId=${workshop.id}`), ["Ángela Muñoz", "Simon Supervisor"]);
  for (const q of ["%25", "_", "Esteban", "north.example"])
    assert.deepEqual(await found(`q=${q}`), []);

  const paged = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await supervisor.get(`/members?limit=2&cursor=${cursor}`);
    assert.deepEqual(Object.keys(page.items[0]), ["id", "displayName", "role", "areaIds"]);
    paged.push(...names(page));
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, await found("limit=100"));
  assert.deepEqual(paged.slice(0, 3), ["admin", "Ángela Muñoz", "Carlos Colleague"]);
  assert.deepEqual(names(await admin.get("/users?active=false")), ["Esteban Employee"]);
});

test("a name that grows when folded can still be stored and paged past", async (t) => {
  const { admin } = await setUp(t);
  for (const email of ["a@north.example", "b@north.example"]) {
    await admin.post("/users", { email, displayName: "ﷺ".repeat(80) });
  }
  const { nextCursor } = await admin.get("/users?invited=true&limit=1");
  assert.equal((await admin.get(`/users?invited=true&cursor=${nextCursor}`)).items.length, 1);
});

test("the last admin cannot step down, be deactivated or leave until another has joined", async (t) => {
  const { admin, manager } = await setUp(t);
  const self = `/users/${admin.user.id}`;
  const neverCame = await admin.post("/users", { email: "typo@north.example", role: "admin" });
  for (const request of [
    ["PATCH", self, { role: "manager" }],
    ["PATCH", self, { active: false }],
    ["POST", "/me/deletion"],
  ]) {
    const { status, body } = await admin.send(...request);
    assert.deepEqual([status, body.error.code], [409, "last_admin"]);
  }

  await admin.delete(`/users/${neverCame.id}/invitation`);
  await admin.patch(`/users/${manager.user.id}`, { role: "admin" });
  const stepDown = (person) =>
    person.send("PATCH", `/users/${person.user.id}`, { role: "manager" });
  const together = await Promise.all([admin, manager].map(stepDown));
  assert.deepEqual(together.map(({ status }) => status).sort(), [200, 409]);
});

test("an admin who is the only member can delete the account", async (t) => {
  const server = await startServer(t);
  const founder = await server.signIn("ana@south.example");
  await founder.post("/orgs", { name: "Plant South", country: "CO", firstArea: "Yard" });
  await founder.post("/me/deletion");
  assert.equal(await statusOfMe(server, founder.token), 401);
});

test("an admin is told that a user's address cannot change", async (t) => {
  const { admin, employee } = await createPlant(await startServer(t));
  const promote = (email) =>
    admin.send("PATCH", `/users/${employee.user.id}`, { email, role: "manager" });
  const refused = await promote("other@north.example");
  assert.deepEqual([refused.status, Object.keys(refused.body.error.fields)], [422, ["email"]]);
  assert.equal((await employee.get("/me")).user.role, "employee");
  assert.equal((await promote(employee.user.email.toUpperCase())).body.role, "manager");
});

test("a profile changes only in name, language and notifications", async (t) => {
  const { employee } = await setUp(t);
  const wanted = { displayName: "Elena Ruiz", language: "es", pushEnabled: false };
  await employee.patch("/me", { ...wanted, role: "admin", email: "x@north.example", areaIds: [] });
  await employee.patch("/me", {});
  assert.deepEqual((await employee.get("/me")).user, { ...employee.user, ...wanted });
});

test("areas have distinct names, and another organisation's cannot be used", async (t) => {
  const { server, admin, employee, workshop } = await setUp(t);
  const south = await createPlant(server, { domain: "south.example" });
  assert.deepEqual(await fieldsRefused(admin.send("POST", "/areas", { name: "WÓRKSHOP" })), [
    "name",
  ]);
  await admin.patch(`/areas/${workshop.id}`, { name: "workshop", active: false });
  const { items } = await employee.get("/areas");
  assert.deepEqual(
    items.map(({ name, active }) => [name, active]),
    [
      ["Warehouse", true],
      ["workshop", false],
    ],
  );

  const move = admin.send("PATCH", `/users/${employee.user.id}`, { areaIds: [south.workshop.id] });
  assert.deepEqual(await fieldsRefused(move), ["areaIds"]);
});

test("the organisation's details are checked, saved and can be cleared", async (t) => {
  const { admin, employee } = await setUp(t);
  const bad = { name: "x", timezone: "Mars/Olympus", emergencyPhone: "call Ana" };
  assert.deepEqual(await fieldsRefused(admin.send("PATCH", "/org", bad)), Object.keys(bad));
  await admin.patch("/org", {
    emergencyInstruction: "Call the gate",
    emergencyPhone: "+57 601 123",
  });
  await admin.patch("/org", { timezone: "Europe/Madrid", emergencyPhone: "" });
  const { org } = await employee.get("/me");
  assert.deepEqual(
    [org.name, org.timezone, org.emergencyInstruction, org.emergencyPhone],
    ["Plant North", "Europe/Madrid", "Call the gate", null],
  );
});
