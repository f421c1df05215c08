import { isNumberText, withDecimalPoint } from "@osr/domain/question-kinds";
import { i18n } from "../locales/i18n";
import { madeOnce } from "./madeOnce";

const numberFormat = madeOnce(
  (language, maximumFractionDigits) =>
    new Intl.NumberFormat(language === "es" ? "es-CO" : "en", { maximumFractionDigits }),
);

/** With the language's separators; a dash where there is no figure. */
export function formatNumber(value, maximumFractionDigits = 1) {
  if (value == null) return "–";
  return numberFormat(i18n.language, maximumFractionDigits).format(value);
}

const GROUPED = /^\d{1,3}([., ]\d{3})+$/;

/**
 * A typed number: null if it is blank, and NaN if it is no number. A whole number may have its
 * thousands marked, and a `decimal` one may have a comma for its point.
 */
export function typedNumber(typed, { decimal = false } = {}) {
  const text = withDecimalPoint(typed);
  if (text === "") return null;
  if (!decimal && GROUPED.test(text)) return Number(text.replace(/\D/g, ""));
  return isNumberText(text) ? Number(text) : NaN;
}
