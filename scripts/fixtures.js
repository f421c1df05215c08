/* Stores a database, and a phone's and a browser's queue, as this version writes them. Run it once for each release. */
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { buildApp } from "../server/src/app.js";
import { manifest } from "../server/src/manifest.js";
import { snapshot } from "../server/src/cli/sqlite-files.js";
import { seedDemo } from "../server/src/demo/index.js";
import { temporaryFolder } from "../server/test/support/process.js";
import { startServer } from "../server/test/support/server.js";
import { FIXTURES, recordOf } from "../server/test/upgrade/record.js";
import { browserStorageAt } from "./browser-fixture.js";
import { node, npm, ROOT } from "./commands.js";

const folder = new URL(`${manifest.version}/`, FIXTURES);
const write = (name, content) => writeFileSync(new URL(name, folder), content);
const scratch = temporaryFolder();
const database = { file: join(scratch, "osr.sqlite") };
mkdirSync(folder, { recursive: true });

const app = await buildApp({ database, standIn: true });
await seedDemo(app);
await app.close();
snapshot(database.file, join(scratch, "compact"));
write("database.sqlite.gz", gzipSync(readFileSync(join(scratch, "compact")), { level: 9 }));

const at = new Date().toISOString();
const server = await startServer(null, { at, database });
write("database.json", `${JSON.stringify({ at, record: await recordOf(server) }, null, 2)}\n`);
await server.close();

node(["scripts/build.js"]);
const site = await startServer(null, { database });
write("browser.json.gz", gzipSync(await browserStorageAt(site.url), { level: 9 }));
await site.close();

const schema = join(scratch, "schema.sql");
execFileSync(
  join(ROOT, "scripts/with-postgres.sh"),
  ["node", "scripts/postgres-schema.js", schema],
  {
    cwd: ROOT,
  },
);
write("postgres-schema.sql.gz", gzipSync(readFileSync(schema), { level: 9 }));

const writeQueue = ["--selectProjects", "android", "--testMatch", "**/upgrade/writeQueue.js"];
npm(["test", "-w", "app", "--", ...writeQueue]);
