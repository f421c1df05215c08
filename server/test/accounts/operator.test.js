import assert from "node:assert/strict";
import test from "node:test";
import { startMailServer } from "../mail/smtp.js";
import { createPlant } from "../support/plant.js";
import { lastingDatabase, osr, spawnServer } from "../support/process.js";
import { signInWith, startServer } from "../support/server.js";

const ORG = { name: "Plant South", country: "CO", firstArea: "Yard" };

test("a new server shows the founder's code only in its terminal, also with mail", async (t) => {
  const mail = await startMailServer(t);
  const server = await startServer(t, { standIn: false, smtpUrl: mail.url });
  assert.equal((await server.guest.get("/auth/options")).awaitsOperator, true);
  await server.guest.post("/auth/code", { email: "stranger@elsewhere.example" });
  const founder = await server.signIn("ana@south.example");
  await server.runJobs();
  assert.deepEqual(mail.inbox, []);

  await founder.post("/orgs", ORG);
  assert.equal((await server.guest.get("/auth/options")).awaitsOperator, false);
  await server.guest.post("/auth/code", { email: founder.email });
  await server.runJobs();
  assert.deepEqual([mail.inbox.map(({ to }) => to), server.printed.length], [[founder.email], 2]);
});

test("osr add-admin lets an admin back in while the server runs", async (t) => {
  const { env } = await lastingDatabase(t);
  const server = await spawnServer(t, ["serve", "--allow-new-orgs"], { env });
  const addAdmin = (...args) => osr(["add-admin", ...args], { env });
  async function enterAs(email, ...args) {
    const { output } = await addAdmin(email, ...args);
    return signInWith(server.url, email, /^Sign-in code for .*: (\d+)$/m.exec(output)[1]);
  }
  const founder = await server.signIn("ana@south.example");
  const { org } = await founder.post("/orgs", ORG);
  await founder.post("/me/deletion");
  const { user } = await enterAs("bo@south.example");
  assert.deepEqual([user.role, user.orgId], ["admin", org.id]);

  const { admin, manager } = await createPlant(server);
  await admin.patch(`/users/${manager.user.id}`, { active: false });
  const unnamed = await addAdmin(manager.email);
  assert.equal(unnamed.code, 1);
  assert.match(unnamed.output, /--org:\n.*Plant South\n.*Plant North/);
  assert.match((await addAdmin(manager.email, "--org", org.id)).output, /another organisation/);
  const back = await enterAs(manager.email, "--org", "Plant North");
  assert.deepEqual([back.user.id, back.user.role], [manager.user.id, "admin"]);
});
