/* Installs the libraries unless they already match the lockfile. */
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { requireSupportedNode } from "../server/src/cli/node-version.js";
import { npm, ROOT } from "./commands.js";

function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path)).packages : {};
}

requireSupportedNode();
const installed = packagesIn("node_modules/.package-lock.json");
const isMissing = ([path, { version, optional, devOptional }]) =>
  path.includes("node_modules/") &&
  (installed[path] ? installed[path].version !== version : !optional && !devOptional);

if (Object.entries(packagesIn("package-lock.json")).some(isMissing)) {
  console.log("Installing libraries. The first time takes a few minutes.");
  npm(["ci", "--include=dev", "--no-audit", "--no-fund"]);
}
