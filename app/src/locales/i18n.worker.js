/** The service worker shows no text, and needs only a language to name in its requests. */
export const i18n = { language: navigator.language };
