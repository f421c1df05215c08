/*
 * `node --test` on the *.test.js files under the given folders, which Node 20 cannot match itself.
 * A file that takes ten seconds or more is named *.slow.test.js, and `--only quick`
 * or `--only slow` chooses one sort. Loading the server takes longer than most quick files' tests,
 * so with --process-per-folder those of a folder share one process, each as a suite.
 */
import { readdirSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import { temporaryFolder } from "../server/test/support/process.js";
import { node, ROOT } from "./commands.js";

const { values: options, positionals: folders } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: "string" },
    "process-per-folder": { type: "boolean" },
    "test-concurrency": { type: "string", default: String(availableParallelism()) },
  },
});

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

const files = folders.flatMap(testsIn);
const isSlow = (file) => file.endsWith(".slow.test.js");
const slow = options.only === "quick" ? [] : files.filter(isSlow);
const quick = options.only === "slow" ? [] : files.filter((file) => !isSlow(file));
node([
  "--test",
  `--test-concurrency=${options["test-concurrency"]}`,
  ...slow,
  ...(options["process-per-folder"] ? joinByFolder(quick) : quick),
]);
