import { getLocales } from "expo-localization";

/** The codes of the languages that the device is set to, the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
