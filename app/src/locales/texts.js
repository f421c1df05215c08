import en from "./en";
import es from "./es";

/** The app's own texts that are at hand from the start, by language. A phone has them all. */
export const bundledTexts = { en, es };

/** Gives the texts of one language. */
export const fetchTexts = async (language) => bundledTexts[language];

/** Gives the texts of every language. */
export const fetchEveryLanguage = async () => Object.values(bundledTexts);
