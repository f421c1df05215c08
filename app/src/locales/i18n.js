import { domainTexts } from "@osr/domain/locales";
import { LANGUAGES } from "@osr/domain/model";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { deviceLanguages } from "./deviceLanguages";
import en from "./en";
import es from "./es";

export function deviceLanguage() {
  return deviceLanguages().find((code) => LANGUAGES.includes(code)) ?? "en";
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  // signedIn.js and late.js add the texts that the sign-in screen does not need.
  resources: { en: { ...en, domain: domainTexts.en }, es: { ...es, domain: domainTexts.es } },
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

export async function showLanguage(language) {
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

i18n.on("languageChanged", declareLanguage);
declareLanguage(i18n.language);

function declareLanguage(language) {
  globalThis.document?.documentElement.setAttribute("lang", language);
}
