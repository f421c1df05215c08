// A whole number has at least seven digits, so the # of a short code such as #888 starts no extension.
const WITH_EXTENSION = /^(\+?\d{7,})(?:#|ext|x)(\d+)$/;
const KEYS = /^(?=(?:\D*\d){2})\+?[\d*#][\d*#,]*$/;

/** The `tel:` address that dials a number as people write it, or null if it cannot be dialled. */
export function dialLink(typed) {
  const compact = typed.toLowerCase().replace(/[\s().\p{Pd}]/gu, "");
  // A comma is a pause, after which the phone keys in the extension.
  const keys = compact.replace(WITH_EXTENSION, "$1,$2");
  return KEYS.test(keys) ? `tel:${keys.replaceAll("#", "%23")}` : null;
}
