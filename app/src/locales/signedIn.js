/* The texts that are needed once someone is signed in. Importing this file adds them. */
import en from "./en/signedIn";
import es from "./es/signedIn";
import { addTexts } from "./i18n";

addTexts("en", en);
addTexts("es", es);
