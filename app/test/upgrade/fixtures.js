import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { signInAs } from "../support/app";
import { startServer } from "../support/server";

export const FIXTURES = `${__dirname}/../../../upgrade-fixtures`;

/** Stands in stored keys and records for the server's address, which differs from run to run. */
export const SERVER = "<server>";

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A server on that version's stored database, with its employee signed in on the phone. */
export async function signInOnStored(version) {
  const read = (name) => readFileSync(join(FIXTURES, version, name));
  folders.push(mkdtempSync(join(tmpdir(), "osr-test-")));
  const file = join(folders.at(-1), "osr.sqlite");
  writeFileSync(file, gunzipSync(read("database.sqlite.gz")));
  const server = await startServer({ database: { file } });
  const employee = await server.signIn("employee@demo.example");
  await signInAs(server, employee);
  return { server, employee };
}
