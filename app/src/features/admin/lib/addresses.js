const ADDRESS = /([^\s<>"(),;]+@[^\s<>"(),;]+)/;

/** Quoted text, or what lies between separators, as far as it has a letter. */
const cellsOf = (text) =>
  (text.match(/"[^"]*"|[^\t<>"(),;]+/g) ?? [])
    .map((cell) => cell.replaceAll('"', "").trim())
    .filter((cell) => /\p{L}/u.test(cell));

/** Such as `b.x.example`, which would otherwise pass for the name of its neighbour. */
const isBrokenAddress = (cell) => /@|\S\.\p{Ll}{2,}$|^\S+\.\S+\.\p{L}{2,}$/u.test(cell);

/** Sorts the text between two addresses into cells that can be names, and mistyped addresses. */
function sortCells(text) {
  const cells = cellsOf(text);
  // In `ana.ruiz <ana@x.example>` a mail program has said which part is the name.
  const lastIsName = /[^,;\s]\s*<$/.test(text);
  const isName = (cell, at) => !isBrokenAddress(cell) || (lastIsName && at === cells.length - 1);
  return { names: cells.filter(isName), broken: cells.filter((cell, at) => !isName(cell, at)) };
}

function peopleIn(line) {
  // Every other part is an address. A quoted address would leave half a pair of quotes on each side.
  const parts = line.replace(/"([^\s"]+@[^\s"]+)"/g, "$1").split(ADDRESS);
  if (parts.length === 1) return line;
  return parts.flatMap((part, at) => {
    if (at % 2 === 0) return sortCells(part).broken;
    const after = parts.length === 3 ? sortCells(parts[2]).names[0] : null;
    const name = sortCells(parts[at - 1]).names.join(" ") || after;
    return name ? `"${name}" <${part}>` : part;
  });
}

/**
 * The addresses in text pasted from a spreadsheet or a mail program, as `"Name" <address>` where a
 * name stands before one, or else right after it. A mistyped address, or a line with none, is kept
 * as it is, so that it is shown as a mistake and is not silently lost.
 */
export const addressesIn = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .flatMap(peopleIn);
