import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { createPlant } from "../support/plant.js";
import { eventually, OSR, osr, spawnServer, temporaryFolder } from "../support/process.js";
import { onSqlite } from "../support/server.js";

async function assertFails(args, pattern, options) {
  const { code, output } = await osr(args, options);
  assert.match(output, pattern);
  const said = output.split("\n").filter((line) => line && !line.startsWith('{"level":40'));
  assert.deepEqual([code, said.length], [1, 1], output);
}

/** A POST whose headers the server has taken and whose body is still to come. */
async function heldSubmission({ url }, token, submission) {
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
  const held = request(`${url}/reports`, {
    method: "POST",
    headers: { ...headers, expect: "100-continue" },
  });
  await once(held, "continue");
  return async () => (await once(held.end(JSON.stringify(submission)), "response"))[0].statusCode;
}

test(
  "osr serve keeps its data private, logs nothing private, and drains on SIGTERM",
  onSqlite,
  async (t) => {
    const data = join(temporaryFolder(), "new", "data");
    const server = await spawnServer(t, ["serve", "--data", data, "--log-requests"]);
    const plant = await createPlant(server);
    const { employee } = plant;
    const report = await plant.report(employee, { text: "Zinc fumes", confidential: true });
    await employee.get("/reports?q=Zinc");
    await employee.get(`/reports/${report.id}`);
    await employee.send("GET", "/Zinc/%zz");
    for (const path of [data, ...readdirSync(data).map((name) => join(data, name))]) {
      if (process.platform !== "win32") assert.equal(statSync(path).mode & 0o077, 0, path);
    }

    await assertFails(["serve", "--port", "0", "--data", data], /Another osr serve is using/);
    await eventually(async () => (await plant.admin.get("/upkeep")).backup.madeAt);
    assert.equal(readdirSync(join(data, "backups")).length, 1);

    const finish = await heldSubmission(server, employee.token, plant.submission());
    const stopped = server.stop("SIGTERM");
    await eventually(() => fetch(`${server.url}/health`).then(({ ok }) => !ok, Boolean));
    assert.equal(await finish(), 201);
    assert.equal(await stopped, 0);

    const lines = server.output().split("\n");
    const log = lines.filter((line) => line.startsWith("{")).join("\n");
    assert.match(log, /"method":"GET","route":"\/reports\/:id","status":200/);
    for (const secret of ["Zinc", report.id, employee.token, employee.user.id, "@", "127.0.0.1"]) {
      assert.ok(!log.includes(secret), secret);
    }

    const again = await spawnServer(t, ["serve"], { env: { OSR_DATA: data } });
    assert.equal((await (await again.signIn(employee.email)).get("/reports")).items.length, 2);
    await again.stop();

    const database = new Database(join(data, "osr.sqlite"));
    database
      .exec("insert into kysely_migration values ('999-from-tomorrow', '2999-01-01')")
      .close();
    await assertFails(["serve", "--data", data], /newer version.*999-from-tomorrow/);
  },
);

test("what an operator can put right is said in one line", onSqlite, async (t) => {
  const folder = temporaryFolder();
  const file = join(folder, "file");
  writeFileSync(file, "");
  // It takes a port, and hangs up on whoever takes it for a database.
  const other = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(other, "listening");
  t.after(() => other.close());
  const { port } = other.address();
  const env = { DATABASE_URL: `postgres://osr:secret@127.0.0.1:${port}/osr` };
  const old =
    "data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.9.0'})";

  const refusals = [
    assertFails(["serve", "--stand-in", "--port", port], /Port \d+ is in use/),
    assertFails(["serve", "--port", "http"], /number from 0 to 65535/),
    assertFails(["serve", "--data", join(file, "data")], /Cannot write to the data folder/),
    assertFails(["serve"], /^Cannot use PostgreSQL at 127.0.0.1:\d+\/osr: /, { env }),
    assertFails(["serve"], /^DATABASE_URL .* percent-encode/i, {
      env: { DATABASE_URL: env.DATABASE_URL.replace("secret", "sec/ret") },
    }),
    assertFails(["serve", "--stand-in", "--data", folder], /stand-in .* refuses/),
    assertFails(["demo"], /stand-in .* refuses/, { env }),
    assertFails(["serve"], /needs Node 20.19/, { env: { NODE_OPTIONS: `--import=${old}` } }),
  ];
  // If one failure ended the test early, a server would find the port free and never end.
  await Promise.allSettled(refusals);
  await Promise.all(refusals);
});

const canDropRoot = spawnSync("unshare", ["-U", "true"]).status === 0;
const asOrdinaryUser = canDropRoot
  ? onSqlite
  : { skip: "NOT RUN: it needs Linux's user namespaces" };

test("a read-only database is refused at start", asOrdinaryUser, async () => {
  const data = temporaryFolder();
  writeFileSync(join(data, "osr.sqlite"), "", { mode: 0o400 });
  // In a namespace of its own, root too is bound by a file's permissions.
  const command = ["unshare", "-U", process.execPath, OSR];
  await assertFails(["serve", "--data", data], /Cannot write to .*osr.sqlite/, { command });
});

const underNpm = process.env.npm_execpath ? onSqlite : { skip: "needs to be run by npm" };

test("ending npm start ends the server", underNpm, async (t) => {
  const command = [process.execPath, process.env.npm_execpath, "--ignore-scripts", "start", "--"];
  const { url, stop } = await spawnServer(t, ["--stand-in"], { command });
  await stop("SIGTERM");
  await assert.rejects(fetch(`${url}/health`));
});
