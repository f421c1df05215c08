/* Installs the libraries unless they already match the lockfile, and names each slow step. */
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { requireSupportedNode } from "../server/src/cli/node-version.js";
import { npm, ROOT } from "./commands.js";

function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path)).packages : {};
}

/** False too after an install that was interrupted, or made under another version of Node. */
const sqliteOpens = () =>
  import("better-sqlite3").then(({ default: Sqlite }) => new Sqlite().close()).catch(() => false);

requireSupportedNode();
const installed = packagesIn("node_modules/.package-lock.json");
const isMissing = ([path, { version, optional, devOptional }]) =>
  path.includes("node_modules/") &&
  (installed[path] ? installed[path].version !== version : !optional && !devOptional);

if (Object.entries(packagesIn("package-lock.json")).some(isMissing)) {
  console.log("Installing the libraries. This takes a few minutes.");
  npm(["ci", "--include=dev", "--ignore-scripts", "--no-audit", "--no-fund"]);
}

if (!(await sqliteOpens())) {
  console.log(
    "Compiling SQLite. Unless a ready-made build can be downloaded, this takes a few minutes " +
      "and needs Python, make and a C++ compiler.",
  );
  npm(["rebuild", "better-sqlite3"]);
}
