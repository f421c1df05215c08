import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { chownSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { createPlant } from "../support/plant.js";
import {
  inFolder,
  lastingDatabase,
  osr,
  spawnServer,
  temporaryFolder,
} from "../support/process.js";
import { createClient, onPostgres, onSqlite } from "../support/server.js";
import { contentsOf } from "./contents.js";

const SERVICE_USER = 65534;

async function succeeds(args, place) {
  const { code, output } = await osr(args, place);
  assert.equal(code, 0, output);
}

async function refuses(args, place, pattern) {
  const { code, output } = await osr(args, place);
  assert.match(output, pattern);
  assert.equal(code, 1);
}

/** A running server with a report and its photo, and a check that another place serves both. */
async function installation(t, place) {
  const server = await spawnServer(t, ["serve"], place);
  const plant = await createPlant(server);
  const { employee } = plant;
  const report = await plant.report(employee, { text: "Señal caída 👷🏽", danger: true });
  const create = { width: 40, height: 30, channels: 3, background: "orange" };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  const photo = await employee.put(`/reports/${report.id}/photos/${randomUUID()}`, jpeg);
  const picture = await employee.get(`/photos/${photo.id}`);

  async function assertServedFrom(other) {
    const { url, stop } = await spawnServer(t, ["serve"], other);
    const sameSession = createClient(url, employee.token);
    assert.deepEqual(await sameSession.get(`/photos/${photo.id}`), picture);
    assert.equal((await sameSession.get("/reports?q=senal")).items[0].id, report.id);
    assert.ok((await sameSession.post("/reports", plant.submission())).number > report.number);
    await stop();
  }
  return { server, plant, assertServedFrom };
}

test(
  "a backup made while serving restores everything, and overwrites nothing unasked",
  onSqlite,
  async (t) => {
    const [home, elsewhere, folder] = [inFolder(), inFolder(), temporaryFolder()];
    const file = join(folder, "backup");
    const { server, plant, assertServedFrom } = await installation(t, home);
    let backingUp = true;
    const load = (async () => {
      while (backingUp) await plant.report(plant.colleague);
    })();
    await succeeds(["backup", file], home).finally(() => (backingUp = false));
    await load;
    assert.deepEqual(readdirSync(folder), ["backup"]);
    if (process.platform !== "win32") assert.equal(statSync(file).mode & 0o077, 0);

    const [cut, junk] = [join(folder, "cut"), join(folder, "junk")];
    writeFileSync(cut, readFileSync(file).subarray(0, 100_000));
    writeFileSync(junk, "not a database at all");
    if (process.getuid?.() === 0) chownSync(elsewhere.env.OSR_DATA, SERVICE_USER, SERVICE_USER);
    await Promise.all([
      refuses(["backup", file], home, /exists/),
      refuses(["backup", join(folder, "none")], inFolder(), /does not exist/),
      refuses(["restore", file], home, /already holds data/),
      refuses(["restore", file, "--force"], home, /Stop it first/),
      succeeds(["restore", file], elsewhere),
    ]);
    assert.equal(statSync(elsewhere.database.file).uid, statSync(elsewhere.env.OSR_DATA).uid);
    const restored = await contentsOf(elsewhere.database);
    assert.equal(restored.reports.length, restored.reportEvents.length);
    await refuses(["restore", cut, "--force"], elsewhere, /malformed/);
    await refuses(["restore", junk, "--force"], elsewhere, /not a database/);
    await assertServedFrom(elsewhere);

    // A killed server leaves a log behind, which must not be played onto the restored file.
    await server.stop("SIGKILL");
    await succeeds(["restore", file, "--force"], home);
    assert.deepEqual(await contentsOf(home.database), restored);
  },
);

test(
  "everything moves to PostgreSQL, and its backup restores into either",
  onPostgres,
  async (t) => {
    const [home, moved, back] = [inFolder(), await lastingDatabase(t), inFolder()];
    const { server, assertServedFrom } = await installation(t, home);
    const both = { env: { ...home.env, ...moved.env } };
    await refuses(["move-to-postgres"], both, /Stop it first/);
    await server.stop();
    await succeeds(["move-to-postgres"], both);
    const contents = await contentsOf(home.database);
    assert.deepEqual(await contentsOf(moved.database), contents);
    await refuses(["move-to-postgres"], both, /already holds data/);

    const file = join(temporaryFolder(), "backup");
    const serving = await spawnServer(t, ["serve"], moved);
    await succeeds(["backup", file], moved);
    await refuses(["restore", file, "--force"], moved, /Stop it first/);
    await serving.stop();
    await assertServedFrom(moved);

    await succeeds(["restore", file], back);
    await succeeds(["restore", file, "--force"], moved);
    assert.deepEqual(await contentsOf(back.database), contents);
    assert.deepEqual(await contentsOf(moved.database), contents);
    await assertServedFrom(back);
  },
);
