/* The texts that only late screens show. Importing this file adds them to the others. */
import en from "./en/late";
import es from "./es/late";
import { addTexts } from "./i18n";

addTexts("en", en);
addTexts("es", es);
