import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import lateTexts from "../../src/locales/en/late";
import signedInTexts from "../../src/locales/en/signedIn";
import { i18n } from "../../src/locales/i18n";
import "../../src/locales/late";
import "../../src/locales/signedIn";

const SOURCE = join(__dirname, "../../src");

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = (language) =>
  new Map(
    Object.entries(i18n.getDataByLanguage(language)).flatMap(([namespace, texts]) =>
      flatten(texts, `${namespace}:`),
    ),
  );

const [en, es] = ["en", "es"].map(textsOf);
const lacking = (texts, other) => [...other.keys()].filter((key) => !texts.get(key));
const slotsOf = (text = "") => [...new Set(text.match(/{{\w+/g))].sort().join();

test("every text exists in English and in Spanish", () => {
  expect({ en: lacking(en, es), es: lacking(es, en) }).toEqual({ en: [], es: [] });
});

test("both languages fill in the same values", () => {
  const differs = (key) => !key.endsWith("_one") && slotsOf(en.get(key)) !== slotsOf(es.get(key));
  expect([...en.keys()].filter(differs)).toEqual([]);
});

/** Keys that a file passes to `t`. One that is built from a variable counts up to that variable. */
function keysIn(code) {
  const calls = [...code.matchAll(/(i18n\.)?\bt\(\s*["`]([\w.:]+)(\$\{)?/g)];
  const prefixes = prefixesIn(code);
  return calls.map(([, global, key, open]) => ({
    open,
    choices: key.includes(":")
      ? [key]
      : (global ? ["common:"] : prefixes).map((start) => start + key),
  }));
}

/** What a file's own `t` may put before a key. */
function prefixesIn(code) {
  const hooks = [...code.matchAll(/useTranslation\((?:"(\w+)")?\)/g)];
  const wrappers = [...code.matchAll(/const t = .*\.t\(`([\w.:]+)\$\{/g)];
  const found = [
    ...hooks.map(([, name = "common"]) => `${name}:`),
    ...wrappers.map(([, start]) => start),
  ];
  // A file that is handed its `t` does not say which namespace it has.
  return found.length > 0
    ? found
    : Object.keys(i18n.getDataByLanguage("en")).map((name) => `${name}:`);
}

test("every key that the code asks for is defined", () => {
  const keys = [...en.keys()];
  const defined = (key, open) =>
    keys.some((known) => known === key || known.startsWith(open ? key : `${key}_`));
  const undefinedKeys = readdirSync(SOURCE, { recursive: true })
    .filter((name) => name.endsWith(".js"))
    .map((name) => join(SOURCE, name))
    .flatMap((file) =>
      keysIn(readFileSync(file, "utf8"))
        .filter(({ choices, open }) => !choices.some((key) => defined(key, open)))
        .map(({ choices }) => `${relative(SOURCE, file)}: ${choices[0]}`),
    );
  expect(undefinedKeys).toEqual([]);
});

/** Adds to `found` a file of the web app and all that it imports, other than by `import()`. */
function addWithImports(path, found) {
  const file = [".web.js", ".js", "/index.js"].map((end) => path + end).find(existsSync);
  if (!file || found.has(file)) return found;
  const code = readFileSync(file, "utf8");
  found.set(file, code);
  for (const [, name] of code.matchAll(/(?:from|import) "(\.[^"]*)"/g)) {
    addWithImports(join(dirname(file), name), found);
  }
  return found;
}

/** The files that `entry` imports, directly or not, and that use any of these `texts`. */
function usersOf(texts, entry) {
  const names = Object.keys(texts).join("|");
  const usesThem = new RegExp(`["\`](${names}):|useTranslation\\("(${names})"`);
  const files = [...addWithImports(join(SOURCE, entry), new Map())];
  expect(files.length).toBeGreaterThan(50);
  return files.filter(([, code]) => usesThem.test(code)).map(([file]) => relative(SOURCE, file));
}

test("no screen needs texts that are added after it", () => {
  expect(usersOf({ ...signedInTexts, ...lateTexts }, "../index")).toEqual([]);
  expect(usersOf(lateTexts, "navigators/rest")).toEqual([]);
});
