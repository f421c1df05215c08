import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { DAY, HOUR } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { inFolder } from "../support/process.js";
import { administer, emptyDatabase, onPostgres, onSqlite, startServer } from "../support/server.js";

const START = "2027-03-01T12:00:00Z";

async function serveFolder(t, { database } = inFolder()) {
  const folder = dirname(database.file);
  const backupFolder = join(folder, "backups");
  const server = await startServer(t, { database, backupFolder, at: START, logger: false });
  const backups = () => readdirSync(backupFolder).sort();
  async function pass(time) {
    server.clock.advance(time);
    await server.runJobs();
  }
  return { server, database, folder, backupFolder, backups, pass };
}

const stateOf = async (server, { email }) => (await server.signIn(email)).get("/upkeep");

test(
  "a backup is made every day, the last three are kept, and the admin sees the latest",
  onSqlite,
  async (t) => {
    const { server, backupFolder, backups, pass } = await serveFolder(t);
    const plant = await createPlant(server);
    await plant.report(plant.employee);
    assert.deepEqual((await stateOf(server, plant.admin)).backup, { madeAt: null, trouble: null });
    await pass(0);
    writeFileSync(join(backupFolder, "mine.sqlite"), "");
    for (let turn = 0; turn < 7; turn += 1) await pass(12 * HOUR);
    const kept = ["02", "03", "04"].map((day) => `osr-daily-2027-03-${day}T1200Z.sqlite`);
    assert.deepEqual(backups(), ["mine.sqlite", ...kept]);

    const { backup, disk } = await stateOf(server, plant.admin);
    assert.deepEqual(backup, { madeAt: "2027-03-04T12:00:00.000Z", trouble: null });
    assert.ok(disk.freeBytes > 0);
    const restored = await startServer(t, { database: { file: join(backupFolder, kept[2]) } });
    assert.equal(
      (await (await restored.signIn(plant.manager.email)).get("/reports")).items.length,
      1,
    );
  },
);

test(
  "a backup dated by a clock that ran ahead does not stop the daily ones",
  onSqlite,
  async (t) => {
    const { server, backups, pass } = await serveFolder(t);
    await pass(31 * DAY);
    server.clock.set(START);
    await pass(DAY);
    assert.deepEqual(backups(), ["osr-daily-2027-03-02T1200Z.sqlite"]);
  },
);

test(
  "a deleted name leaves the database's free pages, its log and the backups",
  onSqlite,
  async (t) => {
    const { server, database, folder, backupFolder, backups, pass } = await serveFolder(t);
    const { admin, employee } = await createPlant(server);
    await employee.patch("/me", { displayName: "Zoraida Quintanilla" });
    const emails = Array.from({ length: 200 }, (_, place) => `worker${place}@north.example`);
    await admin.post("/users/invitations", { emails });
    // Freed pages keep what they held.
    await sql`create table earlier as select users.* from users, areas`.execute(server.ctx.db);
    await sql`drop table earlier`.execute(server.ctx.db);
    await employee.post("/me/deletion");
    const holdingName = () =>
      [
        ...readdirSync(folder).filter((name) => name.startsWith("osr.")),
        ...backups().map((name) => join("backups", name)),
      ].filter((name) => {
        const bytes = readFileSync(join(folder, name));
        return bytes.includes("Quintanilla") || bytes.includes(employee.email);
      });
    mkdirSync(backupFolder);
    writeFileSync(join(backupFolder, "osr-daily-2027-03-01T1100Z.sqlite"), "Quintanilla");
    await sql`pragma wal_checkpoint`.execute(server.ctx.db);
    assert.ok(holdingName().includes("osr.sqlite"));

    await pass(29 * DAY);
    assert.deepEqual(holdingName(), []);
    assert.equal(statSync(`${database.file}-wal`).size, 0);
    assert.equal(
      (await (await server.signIn(admin.email)).get("/users?q=worker199")).items.length,
      1,
    );
  },
);

test(
  "what an ended process left behind is cleared, and work under way is not",
  onSqlite,
  async (t) => {
    const { folder, pass } = await serveFolder(t);
    const ended = spawnSync(process.execPath, ["--version"]).pid;
    const running = `.osr-${process.ppid}-Runs00`;
    for (const name of [
      `.osr-${ended}-Ended0`,
      `.osr-${process.pid}-Prior0`,
      ".osr-Older0",
      running,
    ]) {
      mkdirSync(join(folder, name));
      writeFileSync(join(folder, name, "osr.sqlite"), "");
    }
    await pass(0);
    assert.deepEqual(
      readdirSync(folder).filter((name) => name.startsWith(".")),
      [running],
    );
  },
);

/** Overwrites the first page of a table or an index in a closed database. */
function damage({ file }, name) {
  const opened = new Database(file);
  const size = opened.pragma("page_size", { simple: true });
  const page = opened
    .prepare("select rootpage from sqlite_schema where name = ?")
    .pluck()
    .get(name);
  opened.close();
  writeFileSync(file, readFileSync(file).fill(0xff, (page - 1) * size, page * size));
}

const healthOf = async ({ guest }) => (await guest.send("GET", "/health")).status;

test("/health fails for a damaged database, which replaces no good backup", onSqlite, async (t) => {
  for (const [table, atOnce] of [
    ["reports", true],
    ["comments", false],
  ]) {
    const first = await serveFolder(t);
    await first.pass(0);
    const good = first.backups();
    assert.equal(await healthOf(first.server), 200);
    await first.server.close();
    damage(first.database, table);

    const { server, backups, pass } = await serveFolder(t, first);
    if (atOnce) assert.equal(await healthOf(server), 503);
    await pass(DAY).catch(() => {});
    assert.deepEqual([await healthOf(server), backups()], [503, good]);
  }
});

test("/health fails while SQLite takes no writes", onSqlite, async (t) => {
  const { server } = await serveFolder(t);
  await sql`pragma query_only = on`.execute(server.ctx.db);
  assert.equal(await healthOf(server), 503);
  await sql`pragma query_only = off`.execute(server.ctx.db);
  assert.equal(await healthOf(server), 200);
});

test("a read-only PostgreSQL fails /health, and is refused at start", onPostgres, async (t) => {
  const { database, drop } = await emptyDatabase();
  const server = await startServer(t, { database, logger: false });
  t.after(drop);
  const name = new URL(database.url).pathname.slice(1);
  await administer(`alter database ${name} set default_transaction_read_only = on`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  assert.deepEqual([await healthOf(server), await healthOf(server)], [503, 503]);
  await assert.rejects(startServer(t, { database }), /read-only/);
});
