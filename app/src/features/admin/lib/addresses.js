const ADDRESS = /([^\s<>"(),;]+@[^\s<>"(),;]+)/;

/** Quoted text, or what lies between separators, as far as it has a letter. */
const cellsOf = (text) =>
  (text.match(/"[^"]*"|[^\t<>"(),;]+/g) ?? [])
    .map((cell) => cell.replaceAll('"', "").trim())
    .filter((cell) => /\p{L}/u.test(cell));

function peopleIn(line) {
  // Every other part is an address. A quoted address would leave half a pair of quotes on each side.
  const parts = line.replace(/"([^\s"]+@[^\s"]+)"/g, "$1").split(ADDRESS);
  if (parts.length === 1) return line;
  return parts.flatMap((address, at) => {
    if (at % 2 === 0) return [];
    const after = parts.length === 3 ? cellsOf(parts[2])[0] : null;
    const name = cellsOf(parts[at - 1]).join(" ") || after;
    return name ? `"${name}" <${address}>` : address;
  });
}

/**
 * The addresses in text pasted from a spreadsheet or a mail program, as `"Name" <address>` where a
 * name stands before one, or else right after it. A line with no address is kept whole, so that it
 * comes back as skipped and is not silently lost.
 */
export const addressesIn = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .flatMap(peopleIn);
