const LIKE_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
// Both separators are quoted, since a spreadsheet may split on the one that was not chosen.
const NEEDS_QUOTES = /[",;\t\r\n]/;
// Without it Excel reads UTF-8 as the system's own encoding, and garbles accents.
const BYTE_ORDER_MARK = "\uFEFF";

export const isLikeAFormula = (text) => LIKE_A_FORMULA.test(text);

function cellOf(value) {
  if (typeof value !== "string") return value?.date ?? value ?? "";
  const text = isLikeAFormula(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export const lineWriter = (separator) => (values) => `${values.map(cellOf).join(separator)}\r\n`;

export const csv = {
  pack: (rows, { separator }) => rows.map(lineWriter(separator)).join(""),
  async *write({ headings, query }, pages) {
    let head = BYTE_ORDER_MARK + lineWriter(query.separator)(headings);
    for await (const text of pages) {
      // The heading waits for the first page, so that an early failure is still a proper error.
      yield head + text;
      head = "";
    }
    if (head) yield head;
  },
};
