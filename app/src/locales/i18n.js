import { domainTexts } from "@osr/domain/locales";
import { LANGUAGES } from "@osr/domain/model";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en";
import es from "./es";

export function deviceLanguage() {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => LANGUAGES.includes(code)) ?? "en";
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en, domain: domainTexts.en }, es: { ...es, domain: domainTexts.es } },
  lng: deviceLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React escapes on screen, and the `html` tag on paper.
  interpolation: { escapeValue: false },
});

i18n.on("languageChanged", declareLanguage);
declareLanguage(i18n.language);

function declareLanguage(language) {
  globalThis.document?.documentElement.setAttribute("lang", language);
}
