/*
 * Installs the product outside the checkout as an operator would, and runs it. It takes minutes,
 * so it is not among the other checks. The git install takes what is committed.
 */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { ROOT } from "../scripts/commands.js";
import { createPlant } from "../server/test/support/plant.js";
import { osr, spawnServer, temporaryFolder } from "../server/test/support/process.js";

/** A folder from which SQLite's driver takes this checkout's binary instead of compiling again. */
function prebuiltSqlite() {
  const folder = temporaryFolder();
  const cwd = join(ROOT, "node_modules/better-sqlite3");
  const { version } = JSON.parse(readFileSync(join(cwd, "package.json")));
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  execFileSync("tar", ["-czf", join(folder, name), "build/Release/better_sqlite3.node"], { cwd });
  return folder;
}

const env = { ...process.env, npm_config_better_sqlite3_local_prebuilds: prebuiltSqlite() };
const npm = (cwd, ...args) =>
  execFileSync("npm", [...args, "--no-audit", "--no-fund"], { cwd, env, stdio: "pipe" });

function packed() {
  const folder = temporaryFolder();
  npm(ROOT, "pack", "--pack-destination", folder);
  return join(folder, readdirSync(folder)[0]);
}

const SOURCES = { "npm pack": packed, "a git URL": () => `git+${pathToFileURL(ROOT)}` };

async function assertServesWebApp({ guest }) {
  const { headers } = await guest.send("GET", "/");
  const page = String(await guest.get(headers.get("location")));
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => guest.get(path));
  assert.ok(Buffer.concat(await Promise.all(scripts)).length > 500_000);
}

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, osr serves, backs up and shows its demo`, async (t) => {
    const cwd = temporaryFolder();
    writeFileSync(join(cwd, "package.json"), "{}");
    npm(cwd, "install", source());
    const installed = { cwd, command: [join(cwd, "node_modules/.bin/osr")] };

    const server = await spawnServer(t, ["serve"], installed);
    await assertServesWebApp(server);
    const plant = await createPlant(server);
    await plant.report(plant.employee);
    assert.equal((await plant.manager.get("/analytics")).total, 1);
    assert.equal((await osr(["backup", "copy"], installed)).code, 0);
    assert.equal(await server.stop(), 0);

    const demo = await spawnServer(t, ["demo"], installed);
    await assertServesWebApp(demo);
    const manager = await demo.signIn(/^ +manager +(\S+)$/m.exec(demo.output())[1]);
    assert.ok((await manager.get("/analytics")).total > 10);
  });
}
