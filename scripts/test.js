/* `node --test` on the *.test.js files under the given folders, which Node 20 cannot match itself. */
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { node, ROOT } from "./commands.js";

const args = process.argv.slice(2);
const isFlag = (arg) => arg.startsWith("-");
const testsIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file));

node(["--test", ...args.filter(isFlag), ...args.filter((arg) => !isFlag(arg)).flatMap(testsIn)]);
