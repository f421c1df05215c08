/*
 * `node --test` on the *.test.js files under the given folders, which Node 20 cannot match itself.
 *
 * A file is `slow` if it is named *.slow.test.js, for taking ten seconds or more; `timed` if it is
 * named *.timed.test.js, for having a time limit that needs an idle machine; and otherwise `quick`.
 * `--only SORT` and `--except SORT` choose among them.
 *
 * Loading the server and warming it up takes longer than most files' tests, so with
 * --share-processes the files are dealt out to a few processes, each as a suite. With
 * TEST_DATABASE_URL, a file that cannot reach that database is left to the run without it.
 */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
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
    except: { type: "string" },
    "share-processes": { type: "boolean" },
    "test-concurrency": { type: "string", default: String(availableParallelism()) },
  },
});

const testsIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file));

/** Whether a file imports the tests' databases, itself or through other files. */
function usesDatabase(file) {
  const reached = new Set([file]);
  for (const each of reached) {
    const source = readFileSync(join(ROOT, each), "utf8");
    for (const [, path] of source.matchAll(/(?:from |import\()"(\.[^"]+\.js)"/g)) {
      if (!path.includes("/src/")) reached.add(join(dirname(each), path));
    }
  }
  return reached.has(join("server", "test", "support", "databases.js"));
}

const suiteOf = (file) =>
  `describe(${JSON.stringify(file)}, () => import("${pathToFileURL(join(ROOT, file))}"));`;

/** Deals the files out to `count` new ones that run them, and gives those. */
function dealOut(files, count) {
  const place = temporaryFolder();
  return Array.from({ length: Math.min(count, files.length) }, (_, share) => {
    const entry = join(place, `share-${share + 1}.mjs`);
    const suites = files.filter((file, at) => at % count === share).map(suiteOf);
    writeFileSync(entry, ['import { describe } from "node:test";', ...suites].join("\n"));
    return entry;
  });
}

const sortOf = (file) => /\.(slow|timed)\.test\.js$/.exec(file)?.[1] ?? "quick";
const isChosen = (sort) => sort === (options.only ?? sort) && sort !== options.except;

const found = folders.flatMap(testsIn).sort();
const files = ["timed", "slow", "quick"]
  .filter(isChosen)
  .flatMap((sort) => found.filter((file) => sortOf(file) === sort))
  .filter((file) => !process.env.TEST_DATABASE_URL || usesDatabase(file));
// Given no files, Node would look for tests by itself.
if (files.length === 0) throw new Error("No test file is of that sort.");

const processes = Number(options["test-concurrency"]);
node([
  "--test",
  `--test-concurrency=${processes}`,
  ...(options["share-processes"] ? dealOut(files, processes) : files),
]);
