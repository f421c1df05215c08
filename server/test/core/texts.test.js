import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import test from "node:test";
import { resources } from "../../src/texts.js";

const SOURCE = new URL("../../src/", import.meta.url);

/** Each key of a language, with the values that its text fills in. */
function slotsByKey(texts, path = []) {
  if (typeof texts !== "string") {
    const parts = Object.entries(texts).map(([key, part]) => slotsByKey(part, [...path, key]));
    return Object.assign({}, ...parts);
  }
  const [namespace, ...rest] = path;
  return { [`${namespace}:${rest.join(".")}`]: [...new Set(texts.match(/{{\w+/g))].sort() };
}

const [en, es] = [resources.en, resources.es].map((texts) => slotsByKey(texts));

test("the server's texts exist in both languages, and fill in the same values", () => {
  assert.deepEqual(es, en);
});

test("every key that the server's code names is defined", () => {
  const named = new RegExp(`(?<=")(${Object.keys(resources.en).join("|")}):[\\w.]+(?=")`, "g");
  const defined = (key) => Object.keys(en).some((known) => known.startsWith(key));
  const missing = readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .flatMap((file) => readFileSync(new URL(file, SOURCE), "utf8").match(named) ?? [])
    .filter((key) => !defined(key));
  assert.deepEqual(missing, []);
});
