import { i18n } from "../locales/i18n";

/** With the language's separators; a dash where there is no figure. */
export function formatNumber(value, maximumFractionDigits = 1) {
  if (value == null) return "–";
  return value.toLocaleString(i18n.language === "es" ? "es-CO" : "en", { maximumFractionDigits });
}
