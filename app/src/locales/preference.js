import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceLanguage, i18n } from "./i18n";

const KEY = "osr:language";
export const FOLLOW_DEVICE = "device";

let preference = FOLLOW_DEVICE;

export const languagePreference = () => preference;

function apply(choice) {
  preference = choice;
  return i18n.changeLanguage(choice === FOLLOW_DEVICE ? deviceLanguage() : choice);
}

export const restoreLanguage = async () =>
  apply((await AsyncStorage.getItem(KEY)) ?? FOLLOW_DEVICE);

/** Kept for the device, since the sign-in screen needs a language before there is a user. */
export const chooseLanguage = (choice) =>
  Promise.allSettled([apply(choice), AsyncStorage.setItem(KEY, choice)]);
