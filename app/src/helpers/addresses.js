const ADDRESS = /[^\s<>"(),;]+@[^\s<>"(),;]+/g;

/**
 * The addresses in text pasted from a spreadsheet or a mail program. A line with none is kept
 * whole, so that it comes back as skipped and is not silently lost.
 */
export const addressesIn = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .flatMap((line) => line.match(ADDRESS) ?? line);
