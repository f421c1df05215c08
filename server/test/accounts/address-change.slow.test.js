import assert from "node:assert/strict";
import test from "node:test";
import { startMailServer } from "../mail/smtp.js";
import { createPlant } from "../support/plant.js";
import { createClient } from "../support/server.js";
import {
  askForCode,
  lastingDatabase,
  otherThan,
  realPlant,
  refresh,
  statusOfMe,
  verify,
} from "./helpers.js";

const NEW = "elena@home.example";
const PASSWORD = "a long password";

async function codeToConfirm(server, person, body) {
  await person.post("/me/email/code", body);
  return server.printed.at(-1).split(`Code to confirm ${body.email}: `)[1];
}

const refusedFields = async (reply) => Object.keys((await reply).body.error.fields);

test("a new address keeps the account's password, sessions and reports", async (t) => {
  const { server, plant } = await realPlant(t);
  const { employee } = plant;
  const report = await plant.report(employee, { confidential: true });
  await employee.put("/me/password", { password: PASSWORD });
  const codeToOldAddress = await askForCode(server, employee.email);

  const withoutPassword = employee.send("POST", "/me/email/code", { email: NEW });
  assert.deepEqual(await refusedFields(withoutPassword), ["currentPassword"]);
  const code = await codeToConfirm(server, employee, { email: NEW, currentPassword: PASSWORD });
  for (const wrong of [
    { email: NEW, code: otherThan(code) },
    { email: "other@home.example", code },
  ]) {
    assert.deepEqual(await refusedFields(employee.send("PUT", "/me/email", wrong)), ["code"]);
  }
  assert.equal((await verify(server, { email: NEW, code })).status, 401);

  const changed = await employee.put("/me/email", { email: NEW, code });
  assert.deepEqual(changed.user, { ...employee.user, email: NEW });
  assert.deepEqual(await employee.put("/me/email", { email: NEW, code }), changed);
  assert.equal((await refresh(server, employee.refreshToken)).status, 200);
  assert.equal((await verify(server, { email: NEW, password: PASSWORD })).status, 200);
  assert.equal((await verify(server, { email: NEW, code: codeToOldAddress })).status, 401);
  assert.equal((await verify(server, { email: employee.email, password: PASSWORD })).status, 401);
  assert.equal((await (await server.signIn(NEW)).get(`/reports/${report.id}`)).id, report.id);
});

for (const standIn of [false, true]) {
  test(`whoever gets the old address next inherits nothing (stand-in: ${standIn})`, async (t) => {
    const { server, plant } = await realPlant(t, { standIn });
    const { employee } = plant;
    await plant.report(employee);
    await employee.post("/me/email/code", { email: NEW });
    const code = standIn ? "000000" : server.printed.at(-1).slice(-6);
    await employee.put("/me/email", { email: NEW, code });
    await employee.put("/me/password", { password: PASSWORD });

    const successor = await plant.invite("employee", "employee", []);
    assert.notEqual(successor.user.authSubject, employee.user.authSubject);
    assert.deepEqual((await successor.get("/reports?mine=true")).items, []);
    assert.equal((await successor.get("/me")).hasPassword, false);
    assert.equal((await employee.get("/me")).email, NEW);
  });
}

test("a taken address gets no code and the same reply, and cannot be taken meanwhile", async (t) => {
  const { server, plant } = await realPlant(t);
  const { employee, admin } = plant;
  const lines = server.printed.length;
  const asked = await employee.send("POST", "/me/email/code", { email: admin.email });
  assert.deepEqual([asked.status, server.printed.length], [204, lines]);

  const code = await codeToConfirm(server, employee, { email: NEW });
  await admin.post("/users", { email: NEW });
  assert.equal((await employee.send("PUT", "/me/email", { email: NEW, code })).status, 409);
});

test("an earlier visitor with the new address is not let into the account", async (t) => {
  const { server, plant } = await realPlant(t, { allowNewOrgs: true });
  const visitor = await server.signIn(NEW);
  const code = await codeToConfirm(server, plant.employee, { email: NEW });
  await plant.employee.put("/me/email", { email: NEW, code });
  assert.equal(await statusOfMe(server, visitor.token), 401);
});

test("the code is mailed to the new address, and the old one is told", async (t) => {
  const mail = await startMailServer(t);
  const start = await lastingDatabase(t, { standIn: false });
  const { employee } = await createPlant(await start());
  const server = await start({ smtpUrl: mail.url });
  const person = createClient(server.url, employee.token);
  const email = "r&d@peña.example";
  await person.post("/me/email/code", { email });
  await server.runJobs();
  await person.put("/me/email", { email, code: /\d{6}/.exec(mail.inbox[0].text)[0] });
  await server.runJobs();
  assert.deepEqual(
    mail.inbox.map(({ to, subject }) => [to, subject]),
    [
      [email, "Confirm your address"],
      [employee.email, "Your sign-in address was changed"],
    ],
  );
  assert.deepEqual(server.printed, []);
});

test("addresses with an ampersand or a domain in any script sign in", async (t) => {
  const { server, plant } = await realPlant(t);
  for (const email of ["r&d@north.example", "o'neil@north.example", "ana@peña.example"]) {
    const { id } = await plant.admin.post("/users", { email: email.normalize("NFD") });
    assert.equal((await server.signIn(email)).user.id, id);
  }
  assert.equal(
    (await plant.admin.send("POST", "/users", { email: "ana@xn--pea-8ma.example" })).status,
    409,
  );
  for (const email of [
    "a@b",
    "a@xn--9.example",
    "a..b@north.example",
    "a@north..example",
    "a@b.example\nBcc: c",
  ]) {
    assert.equal((await plant.admin.send("POST", "/users", { email })).status, 422);
  }
});

test("setting a password again after a lost reply succeeds", async (t) => {
  const { employee } = (await realPlant(t)).plant;
  for (const body of [
    { password: PASSWORD },
    { password: "the next one", currentPassword: PASSWORD },
  ]) {
    await employee.put("/me/password", body);
    assert.equal((await employee.send("PUT", "/me/password", body)).status, 204);
  }
});
