import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { sql } from "kysely";
import { createCoalescer } from "../../src/live/coalesce.js";
import { sendEvent, signal, signalMembers } from "../../src/live/signals.js";
import { openPlant } from "../actions/support.js";
import { eventually } from "../support/process.js";
import { startServer } from "../support/server.js";
import { listen } from "./listen.js";

test("signals reach only those in scope, and say only what kind of thing changed", async (t) => {
  const plant = await openPlant(t);
  const { server } = plant;
  const stranger = await server.signIn("admin@south.example");
  await stranger.post("/orgs", { name: "Plant South", country: "CO", firstArea: "Yard" });
  const names = "manager supervisor otherSupervisor employee colleague otherEmployee".split(" ");
  const lines = await Promise.all(names.map((name) => listen(t, server, plant[name])));
  const outside = await listen(t, server, stranger);

  await plant.assign(await plant.newReport());
  await server.ctx.write(plant.org.id, (tx) => signalMembers(tx, "end"));
  await Promise.all(lines.map((line) => line.hears("end")));

  const about = ["actions", "notifications", "reports"];
  const heard = lines.map((line) => about.filter((name) => line.heard.includes(name)).join());
  assert.deepEqual(Object.fromEntries(names.map((name, index) => [name, heard[index]])), {
    manager: "actions,reports",
    supervisor: "actions,notifications,reports",
    otherSupervisor: "",
    employee: "actions,notifications,reports",
    colleague: "actions,notifications",
    otherEmployee: "",
  });
  assert.ok(lines.every((line) => line.heard.every((payload) => /^[a-z]+$/.test(payload))));
  assert.ok(!outside.heard.includes("reports") && !outside.heard.includes("end"));
});

test("a connection needs a session, and ends with a role, a session or the server", async (t) => {
  const plant = await openPlant(t, { standIn: false });
  const { server, supervisor, employee, colleague } = plant;
  for (const token of [undefined, "made.up.token", { not: "text" }]) {
    await assert.rejects(listen(t, server, { token }), /not_signed_in/);
  }
  assert.equal((await fetch(`${server.url}/socket.io/?EIO=4&transport=polling`)).status, 400);

  async function droppedBy(person, step) {
    const dropped = once((await listen(t, server, person)).socket, "disconnect");
    await step();
    return (await dropped)[0];
  }
  await droppedBy(supervisor, () => plant.editUser(supervisor, { role: "employee" }));
  const demoted = await listen(t, server, supervisor);
  await plant.newReport();
  await server.ctx.write(plant.org.id, (tx) => signalMembers(tx, "end"));
  await demoted.hears("end");
  assert.ok(!demoted.heard.includes("reports"));

  await droppedBy(employee, () => plant.editUser(employee, { active: false }));
  await assert.rejects(listen(t, server, employee), /deactivated/);
  const { refreshToken } = colleague;
  await droppedBy(colleague, () => server.guest.post("/auth/sign-out", { refreshToken }));
  await assert.rejects(listen(t, server, colleague), /not_signed_in/);
  // For this reason, and not for the others, a client comes back by itself.
  assert.equal(await droppedBy(plant.manager, server.close), "transport close");
});

test("a flood of signals leaves as one a second for each resource", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const sent = [];
  const signals = createCoalescer((resource, rooms) => sent.push(`${resource} ${rooms}`));
  for (let step = 0; step < 2500; step++) {
    signals.add([`room${step % 2}`], ["reports"]);
    t.mock.timers.tick(1);
  }
  assert.deepEqual(sent, Array(3).fill("reports room0,room1"));
});

const skip = !process.env.TEST_DATABASE_URL && "several servers need PostgreSQL";

test(
  "signals, events and drops cross between servers, also after an outage",
  { skip },
  async (t) => {
    const plant = await openPlant(null);
    const { ctx } = plant.server;
    const second = await startServer(t, { database: ctx.config.database });
    t.after(plant.server.close);
    const { socket, heard, hears } = await listen(t, second, plant.supervisor);
    const userId = plant.supervisor.user.id;
    const write = (work) => ctx.write(plant.org.id, work);

    await plant.newReport();
    await hears("reports");
    const crowd = [...Array.from({ length: 500 }, () => crypto.randomUUID()), userId];
    await write((tx) => signal(tx, crowd, "crowd"));
    await hears("crowd");
    const rung = once(socket, "ring");
    await write((tx) => sendEvent(tx, userId, "ring", { times: 1 }));
    assert.deepEqual(await rung, [{ times: 1 }]);

    const cut = await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`.execute(ctx.db);
    assert.equal(cut.rows.length, 2);
    await eventually(async () => {
      await write((tx) => signal(tx, [userId], "again"));
      return heard.includes("again");
    }, 20);

    const dropped = once(socket, "disconnect");
    await plant.editUser(plant.supervisor, { active: false });
    await dropped;
  },
);
