import { reloadIfReplaced } from "../helpers/newRelease";

const RETRY_MS = 2000;
const DOWNLOADS = { en: () => import("./en"), es: () => import("./es") };

/** A browser starts with no texts, and downloads only the language that it shows. */
export const bundledTexts = {};

/** Nothing can be shown without texts, so this keeps trying until they arrive. */
export async function fetchTexts(language) {
  for (;;) {
    try {
      return (await DOWNLOADS[language]()).default;
    } catch {
      await reloadIfReplaced().catch(() => {});
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

/** Tries once to download every language, so that another can be chosen with no signal. */
export const fetchEveryLanguage = () => Promise.all(Object.values(DOWNLOADS).map((load) => load()));
