/*
 * `node --test` on the *.test.js files under the given folders, which Node 20 cannot match itself.
 * Loading the server takes longer than most files' tests, so with --process-per-folder the files of
 * a folder share one process, each as a suite.
 */
import { readdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { temporaryFolder } from "../server/test/support/process.js";
import { node, ROOT } from "./commands.js";

const BY_FOLDER = "--process-per-folder";

const args = process.argv.slice(2);
const isFlag = (arg) => arg.startsWith("-");
const testsIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file));

const suiteOf = (file) =>
  `describe(${JSON.stringify(file)}, () => import("${pathToFileURL(join(ROOT, file))}"));`;

/** Writes one file for each folder that runs all of its tests, and gives those files. */
function joinByFolder(files) {
  const place = temporaryFolder();
  return [...new Set(files.map(dirname))].map((folder) => {
    const entry = join(place, `${folder.replace(/\W/g, "-")}.mjs`);
    const suites = files.filter((file) => dirname(file) === folder).map(suiteOf);
    writeFileSync(entry, ['import { describe } from "node:test";', ...suites].join("\n"));
    return entry;
  });
}

const files = args.filter((arg) => !isFlag(arg)).flatMap(testsIn);
const flags = args.filter((arg) => isFlag(arg) && arg !== BY_FOLDER);
node(["--test", ...flags, ...(args.includes(BY_FOLDER) ? joinByFolder(files) : files)]);
