import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { createClient, emptyDatabase, signInWith } from "./server.js";

export const OSR = fileURLToPath(new URL("../../bin/osr.js", import.meta.url));
const SETTINGS = /^(OSR_.*|DATABASE_URL|SMTP_URL|MAIL_FROM|PORT|NODE_TEST_CONTEXT)$/;

/** A folder that is removed when this process ends, by which time no server uses it. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), "osr-test-"));
  process.setMaxListeners(process.getMaxListeners() + 1);
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty data folder's database, and the variables that point `osr` to it. */
export function inFolder() {
  const folder = temporaryFolder();
  return { database: { file: join(folder, "osr.sqlite") }, env: { OSR_DATA: folder } };
}

/** Like `inFolder`, but on PostgreSQL when the tests run on it. */
export async function lastingDatabase(test) {
  const { database, drop } = await emptyDatabase();
  test.after(drop);
  return database.url ? { database, env: { DATABASE_URL: database.url } } : inFolder();
}

/** Gives what `look` finds, once it finds something. */
export async function eventually(look, seconds = 60) {
  for (const deadline = Date.now() + seconds * 1000; Date.now() < deadline; await sleep(20)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Still nothing from ${look}`);
}

/** Starts `osr` with none of the caller's own settings. `command` replaces this checkout's. */
function launch(args, { env, cwd, command = [process.execPath, OSR] } = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !SETTINGS.test(name));
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  return { child, output: () => output, exited: once(child, "close").then(([code]) => code) };
}

/** Runs `osr` to its end. */
export async function osr(args, options) {
  const { exited, output } = launch(args, options);
  return { code: await exited, output: output() };
}

/** `osr serve` or `osr demo` as a real process on a free port, usable with `createPlant`. */
export async function spawnServer(test, args, options) {
  const { child, output, exited } = launch([args[0], "--port", "0", ...args.slice(1)], options);
  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return exited;
  }
  test?.after(() => stop("SIGKILL"));
  // On a busy machine a start can take minutes, so only the process's end or the test's ends the wait.
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", function look() {
      const [, address] = /^Listening on (\S+)\n/m.exec(output()) ?? [];
      if (!address) return;
      child.stdout.off("data", look);
      resolve(address);
    });
    exited.then(() => reject(new Error(`osr ended: ${output()}`)), reject);
  });
  const guest = createClient(url);

  async function askForCode(email) {
    const seen = output().length;
    await guest.post("/auth/code", { email });
    const printed = () => output().slice(seen).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6);
    return (await guest.get("/health")).standIn ? "000000" : eventually(printed);
  }
  const signIn = async (email) => signInWith(url, email, await askForCode(email));

  return { url, guest, askForCode, signIn, output, stop, pid: child.pid };
}
