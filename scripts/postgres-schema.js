/* Writes, to the file named, the SQL that makes an empty PostgreSQL database of this version. */
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { buildApp } from "../server/src/app.js";
import { emptyDatabase } from "../server/test/support/server.js";

const { database } = await emptyDatabase();
await (await buildApp({ database })).close();
const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", "--no-privileges", database.url]);
// Comments, psql's own commands, and settings that an older PostgreSQL would refuse.
writeFileSync(process.argv[2], String(dump).replace(/^(--|\\|SET ).*\n|^\n/gm, ""));
