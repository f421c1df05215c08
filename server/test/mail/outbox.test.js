import assert from "node:assert/strict";
import test from "node:test";
import { queueMail } from "../../src/mail/outbox.js";
import { HOUR, MINUTE } from "../../src/time.js";
import { lastingDatabase } from "../accounts/helpers.js";
import { createClient } from "../support/server.js";
import { startMailServer } from "./smtp.js";

const ANA = "ana@south.example";
const SPANISH = { "accept-language": "es-CO" };

/** An organisation whose founder signed in with a code that came by mail. */
async function setUp(t, name = "Planta Ñ & <Sur>") {
  const mail = await startMailServer(t);
  const start = await lastingDatabase(t, {
    standIn: false,
    smtpUrl: mail.url,
    publicUrl: "https://safety.south.example",
    at: "2027-03-01T12:00:00Z",
    logger: false,
  });
  const server = await start({ allowNewOrgs: true });
  await server.guest.post("/auth/code", { email: ANA });
  await server.runJobs();
  const first = mail.inbox.pop();
  const [code] = /\d{6}/.exec(first.text);
  const { accessToken } = await server.guest.post("/auth/verify", { email: ANA, code });
  const admin = createClient(server.url, accessToken);
  await admin.post("/orgs", { name, country: "CO", firstArea: "Yard" });
  server.ctx.config.allowNewOrgs = false;
  const invite = (...emails) => admin.post("/users/invitations", { emails });
  const recipients = () => mail.inbox.map(({ to }) => to);
  return { mail, start, server, admin, first, invite, recipients };
}

test("a code goes by mail, in the person's language, and not to the terminal", async (t) => {
  const { mail, server, admin, first } = await setUp(t);
  assert.deepEqual([first.to, first.subject], [ANA, "Your sign-in code"]);
  await admin.patch("/me", { language: "es" });
  await server.guest.post("/auth/code", { email: ANA });
  await server.guest.post("/auth/code", { email: "stranger@south.example" });
  await server.runJobs();
  assert.deepEqual(
    mail.inbox.map(({ sender, to, subject }) => [sender, to, subject]),
    [["Reportes SST", ANA, "Su código de ingreso"]],
  );
  assert.deepEqual(server.printed, []);
});

test("an invitation links to both apps, and can be sent again or withdrawn", async (t) => {
  const { mail, server, admin, recipients } = await setUp(t);
  const luz = await admin.post("/users", { email: "luz+turno@south.example" }, SPANISH);
  const mistake = await admin.post("/users", { email: "mistake@south.example" });
  await admin.delete(`/users/${mistake.id}/invitation`);
  await server.runJobs();
  const [{ subject, text }] = mail.inbox;
  assert.match(subject, /^Planta Ñ & <Sur> le invita/);
  const [web, phone] = text.match(/^\w+:\/\/\S+$/gm).map((link) => new URL(link));
  assert.equal(web.origin + web.pathname, "https://safety.south.example/app/sign-in");
  assert.equal(web.searchParams.get("email"), luz.email);
  assert.deepEqual(Object.fromEntries(phone.searchParams), {
    server: web.origin,
    email: luz.email,
  });

  await admin.post(`/users/${luz.id}/invitation`);
  await admin.post(`/users/${luz.id}/invitation`);
  await server.runJobs();
  assert.deepEqual(recipients(), [luz.email, luz.email]);
});

test("an organisation's name stays text in a mail", async (t) => {
  const { mail, server, invite, recipients } = await setUp(
    t,
    "{{webLink}} $t(x)\r\nBcc: x@south.example",
  );
  await invite("luz@south.example");
  await server.runJobs();
  assert.deepEqual(recipients(), ["luz@south.example"]);
  assert.match(mail.inbox[0].subject, /^{{webLink}} \$t\(x\) +Bcc: x@south.example invites/);
  assert.match(mail.inbox[0].text, /^{{webLink}} .*In a browser:\nhttps:/s);
});

test("mail outlasts an outage and a restart, but a code that has expired is dropped", async (t) => {
  const { mail, start, server, invite, recipients } = await setUp(t);
  await mail.stop();
  await invite("luz@south.example", "bo@south.example");
  await server.guest.post("/auth/code", { email: ANA });
  for (let turn = 0; turn < 5; turn += 1) {
    await server.runJobs();
    server.clock.advance(MINUTE);
  }
  await server.close();

  await mail.start();
  const restarted = await start({ at: server.clock.now() + HOUR });
  await restarted.runJobs();
  assert.deepEqual(recipients().sort(), ["bo@south.example", "luz@south.example"]);
  assert.deepEqual(await restarted.ctx.db.selectFrom("outbox").selectAll().execute(), []);
});

test("of the codes asked for during an outage, only the one that works is mailed", async (t) => {
  const { mail, server, recipients } = await setUp(t);
  await mail.stop();
  for (let turn = 0; turn < 3; turn += 1) {
    await server.guest.post("/auth/code", { email: ANA });
    await server.runJobs();
    server.clock.advance(MINUTE);
  }
  await mail.start();
  await server.runJobs();
  assert.deepEqual(recipients(), [ANA]);
  const [code] = /\d{6}/.exec(mail.inbox[0].text);
  assert.equal((await server.guest.post("/auth/verify", { email: ANA, code })).user.email, ANA);
});

test("a full mailbox is tried again, an unknown one is not, and neither holds up others", async (t) => {
  const { mail, server, invite, recipients } = await setUp(t);
  mail.refusals
    .set("full@south.example", "452 4.2.2 Mailbox full")
    .set("unknown@south.example", "550 5.1.1 No such user");
  await invite("full@south.example", "unknown@south.example", "luz@south.example");
  await server.runJobs();
  assert.deepEqual(recipients(), ["luz@south.example"]);
  mail.refusals.clear();
  server.clock.advance(MINUTE);
  await server.runJobs();
  assert.deepEqual(recipients(), ["luz@south.example", "full@south.example"]);
});

test("a code goes ahead of invitations, and two servers send each mail once", async (t) => {
  const { start, server, invite, recipients } = await setUp(t);
  const emails = Array.from({ length: 8 }, (_, index) => `worker${index}@south.example`);
  await invite(...emails);
  server.clock.advance(MINUTE);
  await server.guest.post("/auth/code", { email: ANA });
  const second = await start({ at: server.clock.now() });
  await Promise.all([server.runJobs(), second.runJobs()]);
  assert.ok(recipients().indexOf(ANA) < 4);
  assert.deepEqual(recipients().sort(), [ANA, ...emails]);
});

test("mail that was queued while the clock was a month ahead goes once it is corrected", async (t) => {
  const { server, invite, recipients } = await setUp(t);
  server.clock.advance(30 * 24 * HOUR);
  await server.ctx.write(null, (tx) =>
    queueMail(tx, [{ email: "luz@south.example", key: "mail:invitation", values: { org: "Sur" } }]),
  );
  server.clock.advance(-30 * 24 * HOUR);
  await invite("sol@south.example");
  await server.runJobs();
  assert.deepEqual(recipients().sort(), ["luz@south.example", "sol@south.example"]);
});
