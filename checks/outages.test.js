import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { withDatabase } from "../server/src/cli/storage.js";
import { startMailServer } from "../server/test/mail/smtp.js";
import { createPlant } from "../server/test/support/plant.js";
import {
  eventually,
  lastingDatabase,
  OSR,
  spawnServer,
  temporaryFolder,
} from "../server/test/support/process.js";
import { onPostgres, onSqlite } from "../server/test/support/server.js";
import { assertStoredOnce } from "./support/stored.js";

const canMount = spawnSync("unshare", ["-rm", "mount", "-t", "tmpfs", "none", temporaryFolder()]);
const onSmallDisk =
  canMount.status === 0 ? onSqlite : { skip: "NOT RUN: it needs Linux's user namespaces" };

test(
  "a full disk is said so, loses nothing, and passes without a restart",
  onSmallDisk,
  async (t) => {
    // A real disk of 12 MB that only this server sees, most of it taken by a file of ballast.
    // The log is on it too.
    const data = temporaryFolder();
    const script = `mount -t tmpfs -o size=12m none "$0" && head -c 7M /dev/zero > "$0/ballast" && exec "$@" 2> "$0/log"`;
    const command = ["unshare", "-rm", "sh", "-c", script, data, process.execPath, OSR];
    const server = await spawnServer(t, ["serve", "--data", data], { command });
    const plant = await createPlant(server);
    const { admin, employee, manager } = plant;
    const { backup, disk } = await admin.get("/upkeep");
    assert.deepEqual([backup, disk.low], [{ madeAt: null, trouble: "no_room" }, true]);

    let stored = 0;
    let submission;
    let reply;
    do {
      submission = plant.submission({ text: "Oil on the floor. ".repeat(100) });
      reply = await employee.send("POST", "/reports", submission);
    } while (reply.status === 201 && (stored += 1) < 2000);
    assert.deepEqual([reply.status, reply.body.error?.code], [507, "storage_full"]);
    assert.equal((await manager.get("/reports/counts")).submitted, stored);

    rmSync(join(`/proc/${server.pid}/root`, data, "ballast"));
    assert.equal((await employee.send("POST", "/reports", submission)).status, 201);
    assert.equal((await manager.get("/analytics")).total, stored + 1);
  },
);

const LAST_WORDS = "Sent into silence";

/**
 * A way to the database that can be cut, so that the database itself is left running. When
 * LAST_WORDS pass, the connections of that moment go silent and neither end is told.
 */
async function startCable(t, url) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  const silent = new Set();
  let whole = true;
  const cable = createServer((near) => {
    if (!whole) return near.destroy();
    const far = connect(port || 5432, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.on("error", () => {}).on("close", () => silent.has(from) || to.destroy()));
      from.on("data", (bytes) => {
        if (silent.size === 0 && bytes.includes(LAST_WORDS)) sockets.forEach(silent.add, silent);
        if (!silent.has(from)) to.write(bytes);
      });
    }
  });
  await once(cable.listen(0, "127.0.0.1"), "listening");
  t.after(() => cable.close() && sockets.forEach((socket) => socket.destroy()));
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${cable.address().port}` }).href,
    mend: () => (whole = true),
    cut() {
      whole = false;
      for (const socket of sockets) socket.destroy();
    },
  };
}

test(
  "a lost database gives 5xx, loses nothing, and comes back by itself",
  onPostgres,
  async (t) => {
    const { database } = await lastingDatabase(t);
    const cable = await startCable(t, database.url);
    const flags = ["serve", "--rate-limit", "off"];
    const server = await spawnServer(t, flags, { env: { DATABASE_URL: cable.url } });
    const plant = await createPlant(server);
    const { employee, manager } = plant;
    const acknowledged = [];
    const failed = [];

    async function sendUntilFailure() {
      for (;;) {
        const submission = plant.submission();
        const { status, body } = await employee.send("POST", "/reports", submission);
        if (status !== 201) return failed.push(submission) && [status >= 500, Boolean(body.error)];
        acknowledged.push(submission);
      }
    }

    for (let outage = 1; outage <= 5; outage += 1) {
      await manager.get("/analytics");
      const senders = Promise.all(Array.from({ length: 8 }, sendUntilFailure));
      const enough = acknowledged.length + 30;
      await Promise.race([senders, eventually(() => acknowledged.length > enough)]);
      cable.cut();
      assert.ok((await senders).flat().every(Boolean));
      for (const path of ["/health", "/me", "/analytics", "/exports/reports.csv"]) {
        assert.ok((await manager.send("GET", path)).status >= 500, path);
      }
      cable.mend();
      await eventually(async () => (await server.guest.send("GET", "/health")).status === 200);
    }

    await assertStoredOnce(database, acknowledged);
    for (const submission of failed) await employee.post("/reports", submission);
    const all = [...acknowledged, ...failed];
    assert.equal(await assertStoredOnce(database, all), all.length);
    assert.equal((await manager.get("/analytics")).total, all.length);
    assert.equal(await server.stop(), 0);
  },
);

test("a connection that goes silent is given up, and a slow one is not", onPostgres, async (t) => {
  const { database } = await lastingDatabase(t);
  const cable = await startCable(t, database.url);
  const server = await spawnServer(t, ["serve"], { env: { DATABASE_URL: cable.url } });
  const plant = await createPlant(server);
  const slow = withDatabase(database, (db) => sql`select pg_sleep(15)`.execute(db));

  const submission = plant.submission({ text: LAST_WORDS });
  const send = async () => (await plant.employee.send("POST", "/reports", submission)).status;
  assert.equal(await send(), 500);
  await eventually(async () => (await send()) === 201);
  assert.equal(await assertStoredOnce(database, [submission]), 1);
  await slow;
});

test("a dead mail server is logged, and its mail goes out once when it is back", async (t) => {
  const smtp = await startMailServer(t);
  const { env } = await lastingDatabase(t);
  const server = await spawnServer(t, ["serve", "--allow-new-orgs"], {
    env: { ...env, SMTP_URL: smtp.url },
  });
  const email = "first@north.example";
  await smtp.stop();
  await server.guest.post("/auth/code", { email });
  await eventually(() => server.output().includes("The mail server did not take a mail"));

  await smtp.start();
  const { text } = await eventually(() => smtp.inbox[0]);
  const [code] = /\b\d{6}\b/.exec(text);
  await server.guest.post("/auth/verify", { email, code });
  assert.equal(await server.stop(), 0);
  assert.equal(smtp.inbox.length, 1);
  assert.doesNotMatch(server.output(), new RegExp(`\\b${code}\\b|${email}`));
});
