import en from "./locales/en.js";
import es from "./locales/es.js";

/** The `domain` namespace: words that the app, mail and exports share. */
export const domainTexts = { en, es };
