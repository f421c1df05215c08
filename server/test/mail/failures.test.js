import assert from "node:assert/strict";
import test from "node:test";
import { MINUTE } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { startMailServer } from "./smtp.js";

const NO_TROUBLE = { server: null, people: [] };

/** A plant whose invitations have gone out. */
async function setUp(t) {
  const mail = await startMailServer(t);
  const at = "2027-03-01T12:00:00Z";
  const server = await startServer(t, { smtpUrl: mail.url, at, logger: false });
  const plant = await createPlant(server);
  await server.runJobs();
  mail.inbox.length = 0;
  const trouble = async () => (await plant.admin.get("/upkeep")).mail;
  return { mail, server, plant, trouble };
}

test("an urgent mail outlasts every refusal that is not its recipient's doing", async (t) => {
  const { mail, server, plant, trouble } = await setUp(t);
  const { email } = plant.supervisor;
  for (const [reply, codes] of [
    ["554 5.7.1 Relay access denied", "554 5.7.1"],
    ["554 Relay access denied", "554"],
    ["530 Authentication required", "530"],
    ["550 5.4.5 Daily sending quota exceeded", "550 5.4.5"],
    ["550 5.1.0 Sender address rejected: User unknown", "550 5.1.0"],
  ]) {
    mail.refusals.set(email, reply);
    await plant.report(plant.employee, { danger: true });
    await server.runJobs();
    const since = new Date(server.clock.now()).toISOString();
    assert.deepEqual(await trouble(), { server: { since, reply: codes }, people: [] });

    mail.refusals.clear();
    mail.inbox.length = 0;
    server.clock.advance(MINUTE);
    await server.runJobs();
    assert.deepEqual(
      mail.inbox.map(({ to }) => to),
      [email],
      reply,
    );
    assert.deepEqual(await trouble(), NO_TROUBLE);
  }
});

test("an admin sees whose invitation did not arrive, until it does or is withdrawn", async (t) => {
  const { mail, server, plant, trouble } = await setUp(t);
  mail.refusals
    .set("typo@north.example", "550 5.1.1 No such user")
    .set("full@north.example", "552 5.2.2 Over quota")
    .set("relayed@north.example", "554 5.7.1 Relay access denied");
  const { invited } = await plant.admin.post("/users/invitations", {
    emails: [...mail.refusals.keys(), "fine@north.example"],
  });
  const causes = async () => (await trouble()).people.map((one) => [one.email, one.cause]).sort();
  await server.runJobs();
  assert.deepEqual(await causes(), [
    ["full@north.example", "full_mailbox"],
    ["relayed@north.example", "server"],
    ["typo@north.example", "bad_address"],
  ]);

  mail.refusals.clear();
  server.clock.advance(MINUTE);
  await server.runJobs();
  assert.deepEqual(await causes(), [["typo@north.example", "bad_address"]]);
  const mistyped = invited.find(({ email }) => email.startsWith("typo"));
  await plant.admin.delete(`/users/${mistyped.id}/invitation`);
  assert.deepEqual(await server.ctx.db.selectFrom("mailFailures").selectAll().execute(), []);
});
