import { domainTexts } from "@osr/domain/locales";
import { LANGUAGES } from "@osr/domain/model";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { bundledTexts, fetchTexts } from "./texts";

export function deviceLanguage() {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => LANGUAGES.includes(code)) ?? "en";
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { ...bundledTexts[code], domain: domainTexts[code] }]),
  ),
  lng: deviceLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React escapes on screen, and the `html` tag on paper.
  interpolation: { escapeValue: false },
});

export function addTexts(language, namespaces) {
  for (const [name, texts] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, name, texts);
  }
}

let wantedLanguage = i18n.language;

/** Whether a language has been asked for and its texts are still on their way. */
export const isLanguagePending = () => wantedLanguage !== i18n.language;

/** Changes to a language once its texts are here, unless another has been asked for meanwhile. */
export async function showLanguage(language) {
  wantedLanguage = language;
  addTexts(language, await fetchTexts(language));
  if (language === wantedLanguage && language !== i18n.language)
    await i18n.changeLanguage(language);
}

i18n.on("languageChanged", declareLanguage);
declareLanguage(i18n.language);

function declareLanguage(language) {
  globalThis.document?.documentElement.setAttribute("lang", language);
}
