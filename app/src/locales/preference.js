import { LANGUAGES } from "@osr/domain/model";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceLanguage, showLanguage } from "./i18n";

/*
 * A language belongs to a person, and their account keeps it. The device keeps the last one used,
 * since the sign-in screen needs a language before there is a user.
 */
const LANGUAGE_KEY = "osr:language";
const UNSAVED_KEY = "osr:language-unsaved";

let unsaved = false;

/** Whether the language was chosen on this device and the account has not heard of it yet. */
export const isLanguageUnsaved = () => unsaved;

export async function restoreLanguage() {
  // A storage that cannot be read must not leave the app without texts.
  const pairs = await AsyncStorage.multiGet([LANGUAGE_KEY, UNSAVED_KEY]).catch(() => []);
  const { [LANGUAGE_KEY]: stored, [UNSAVED_KEY]: flag } = Object.fromEntries(pairs);
  unsaved = flag === "true";
  await showLanguage(LANGUAGES.includes(stored) ? stored : deviceLanguage());
}

function apply(language, chosenHere) {
  unsaved = chosenHere;
  return Promise.allSettled([
    showLanguage(language),
    AsyncStorage.multiSet([
      [LANGUAGE_KEY, language],
      [UNSAVED_KEY, String(chosenHere)],
    ]),
  ]);
}

export const chooseLanguage = (language) => apply(language, true);

export const followAccountLanguage = (language) => apply(language, false);
