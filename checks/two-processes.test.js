import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { io } from "socket.io-client";
import { withDatabase } from "../server/src/cli/storage.js";
import { DAY } from "../server/src/time.js";
import { startMailServer } from "../server/test/mail/smtp.js";
import { createPlant } from "../server/test/support/plant.js";
import { eventually, lastingDatabase, spawnServer } from "../server/test/support/process.js";
import { createClient, onPostgres, signInWith } from "../server/test/support/server.js";
import { assertStoredOnce } from "./support/stored.js";

async function listenAs(t, { url }, { token }) {
  const socket = io(url, { transports: ["websocket"], auth: { token }, forceNew: true });
  t.after(() => socket.close());
  const heard = [];
  socket.onAny((...message) => heard.push(message));
  await once(socket, "connect");
  return { socket, heard };
}

test("two processes share one PostgreSQL database", onPostgres, async (t) => {
  const { database, env } = await lastingDatabase(t);
  const { inbox, url: SMTP_URL } = await startMailServer(t);
  // Started together on an empty database, so both try to migrate it.
  const servers = await Promise.all(
    [0, 1].map(() => spawnServer(t, ["serve", "--allow-new-orgs"], { env: { ...env, SMTP_URL } })),
  );
  const [first, second] = servers;
  const on = (server, { token }) => createClient(server.url, token);
  const alternately = (times, work) =>
    Promise.all(Array.from({ length: times }, (_, at) => work(servers[at % 2], at)));
  const query = (build) => withDatabase(database, (db) => build(db).execute());
  const mailSent = () =>
    eventually(
      async () => (await query((db) => db.selectFrom("outbox").select("id"))).length === 0,
    );

  async function codeFor(email) {
    await mailSent();
    await first.guest.post("/auth/code", { email });
    await mailSent();
    return /\b\d{6}\b/.exec(inbox.findLast(({ to }) => to === email).text)[0];
  }

  async function signIn(email) {
    const person = await signInWith(second.url, email, await codeFor(email));
    return { ...person, ...on(first, person) };
  }

  const plant = await createPlant({ signIn });
  const { admin, supervisor, employee, colleague } = plant;

  await t.test("a code works once, and a session ends on both", async () => {
    const body = { email: colleague.email, code: await codeFor(colleague.email) };
    const replies = await alternately(4, ({ guest }) => guest.send("POST", "/auth/verify", body));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401, 401]);
    const { refreshToken } = replies.find(({ status }) => status === 200).body;
    const renewed = await first.guest.post("/auth/refresh", { refreshToken });
    await second.guest.post("/auth/sign-out", { refreshToken: renewed.refreshToken });
    assert.equal((await first.guest.send("POST", "/auth/refresh", renewed)).status, 401);
  });

  await t.test("guesses at both count toward one limit", async () => {
    const guess = { email: plant.otherEmployee.email, password: "not the password" };
    const replies = await alternately(16, ({ guest }) => guest.send("POST", "/auth/verify", guess));
    assert.equal(replies.filter(({ status }) => status === 401).length, 10);
    assert.equal(replies.filter(({ status }) => status === 429).length, 6);
  });

  await t.test("a report sent to both is stored once, and heard of on the other", async () => {
    const { heard } = await listenAs(t, second, supervisor);
    const submissions = Array.from({ length: 21 }, () => plant.submission());
    await employee.post("/reports", submissions[20]);
    await eventually(() => heard.some(([, resource]) => resource === "reports"));
    await alternately(40, (server, at) =>
      on(server, employee).post("/reports", submissions[at >> 1]),
    );
    assert.equal(await assertStoredOnce(database, submissions), 21);
    const totals = await alternately(2, (server) => on(server, admin).get("/analytics"));
    assert.deepEqual(
      totals.map(({ total }) => total),
      [21, 21],
    );
  });

  await t.test(
    "a deactivation bites on the other process, and ends its live connection",
    async () => {
      await on(second, colleague).get("/me");
      const { socket } = await listenAs(t, second, colleague);
      await admin.patch(`/users/${colleague.user.id}`, { active: false });
      assert.equal((await on(second, colleague).send("GET", "/me")).status, 403);
      await eventually(() => socket.disconnected);
    },
  );

  await t.test("each mail goes out once", async () => {
    await mailSent();
    inbox.length = 0;
    const emails = Array.from({ length: 20 }, (_, at) => `new${at + 10}@north.example`);
    await alternately(20, (server, at) => on(server, admin).post("/users", { email: emails[at] }));
    await mailSent();
    assert.deepEqual(inbox.map(({ to }) => to).sort(), emails);
  });

  await t.test("a reminder is pushed once to each connection", async () => {
    await employee.put(`/me/devices/${randomUUID()}`, {});
    const phones = await alternately(2, (server) => listenAs(t, server, employee));
    const form = await plant.addForm("Daily check", "general");
    await admin.post("/schedules", { templateId: form.id, rule: "daily", hourLocal: 9 });
    // Real processes run on the real clock, so the schedule is made older instead.
    const longAgo = Date.now() - 3 * DAY;
    await query((db) => db.updateTable("users").set({ createdAt: longAgo }));
    await query((db) => db.updateTable("schedules").set({ startsAt: longAgo, deliverAt: longAgo }));
    const pushes = ({ heard }) => heard.filter(([name]) => name === "reminder").length;
    await eventually(() => phones.every(pushes));
    // Stopping waits for each process's jobs, so a second push would have been sent by now.
    assert.deepEqual(await alternately(2, (server) => server.stop()), [0, 0]);
    assert.deepEqual(phones.map(pushes), [1, 1]);
    const dues = await query((db) => db.selectFrom("reminderDues").select("userId"));
    assert.equal(dues.filter(({ userId }) => userId === employee.user.id).length, 1);
  });

  for (const server of servers) assert.doesNotMatch(server.output(), /"level":50/);
});
