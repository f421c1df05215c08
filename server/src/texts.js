import { readdirSync, readFileSync } from "node:fs";
import { domainTexts } from "@osr/domain/locales";
import { LANGUAGES } from "@osr/domain/model";
import { createInstance } from "i18next";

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

const translators = Object.fromEntries(LANGUAGES.map((code) => [code, i18n.getFixedT(code)]));

/** The supported language for a tag or an Accept-Language header. */
export const languageOf = (tag) =>
  LANGUAGES.find((code) => tag?.toLowerCase().startsWith(code)) ?? "en";

/** `t("namespace:key", values)` in that language. It gives plain text, never escaped. */
export const translatorFor = (tag) => translators[languageOf(tag)];
