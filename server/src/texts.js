import { readdirSync, readFileSync } from "node:fs";
import { domainTexts } from "@osr/domain/locales";
import { LANGUAGES } from "@osr/domain/model";
import { createInstance } from "i18next";
import { LRUCache } from "lru-cache";

function namespacesOf(language) {
  const folder = new URL(`locales/${language}/`, import.meta.url);
  const read = (file) => [
    file.replace(".json", ""),
    JSON.parse(readFileSync(new URL(file, folder))),
  ];
  return { domain: domainTexts[language], ...Object.fromEntries(readdirSync(folder).map(read)) };
}

export const resources = Object.fromEntries(LANGUAGES.map((code) => [code, namespacesOf(code)]));

const i18n = createInstance({
  resources,
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.init();

/** Remembers the texts that take no values, since a list can show the same one in every row. */
function translatorOf(code) {
  const translate = i18n.getFixedT(code);
  const plain = new LRUCache({ max: 1000, memoMethod: (key) => translate(key) });
  return (key, values) => (values ? translate(key, values) : plain.memo(key));
}

const translators = Object.fromEntries(LANGUAGES.map((code) => [code, translatorOf(code)]));

/** The supported language for a tag or an Accept-Language header. */
export const languageOf = (tag) =>
  LANGUAGES.find((code) => tag?.toLowerCase().startsWith(code)) ?? "en";

/** `t("namespace:key", values)` in that language. It gives plain text, never escaped. */
export const translatorFor = (tag) => translators[languageOf(tag)];
