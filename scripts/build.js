/* Builds the web app unless the build is newer than everything that goes into it. */
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { npm, ROOT } from "./commands.js";

const SOURCES = ["app", "domain", "package-lock.json"];
const NOT_SOURCE = /^(\..*|node_modules|dist|test|ios|android)$/;

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => lastChange(join(path, name))));
}

const built = lastChange(join(ROOT, "app/dist/index.html"));
if (SOURCES.some((path) => lastChange(join(ROOT, path)) > built)) {
  console.log("Building the web app. This takes a minute or two.");
  npm(["run", "build"]);
}
