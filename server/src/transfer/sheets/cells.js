import { setImmediate as nextTurn } from "node:timers/promises";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { overLimit } from "./refusals.js";

// Excel can save every one of its rows, empty or not.
const ROWS_OF_A_SHEET = 2 ** 20;
const TEXT_A_TURN = 64 * 1024;
// What a failed formula shows, in English and in Spanish.
const FORMULA_ERROR =
  /^(#[¡¿]?(REF|DIV\/0|VALUE|VALOR|NAME|NOMBRE|NUM|NULL|NULO)[!?]|#N\/[AD]|Err:\d{3})$/;

/** A number as a spreadsheet shows it, which is to 15 digits. */
export const numberToText = (number) => String(Number(number.toPrecision(15)));

export function checkColumn(column) {
  const { columns } = IMPORT_LIMITS;
  if (column >= columns) throw overLimit("too_many_columns", columns);
}

/**
 * Gives a function that takes each row's cells, gives their size, and refuses once there is too much
 * text. A small file can expand to any amount, since cells can share, repeat or merge one text.
 */
export function textMeter(megabytes = IMPORT_LIMITS.textMegabytes) {
  let total = 0;
  return (cells) => {
    const size = cells.reduce((sum, cell) => sum + cell.length + 1, 0);
    if (size > MEGABYTE) throw overLimit("row_too_large", 1);
    if ((total += size) > megabytes * MEGABYTE) throw overLimit("too_much_text", megabytes);
    return size;
  };
}

function tidy(cell) {
  const text = cell.trim();
  return FORMULA_ERROR.test(text) ? "" : text;
}

/**
 * The rows of a reading that hold anything of their own, with their cells trimmed. A merged cell's
 * value is repeated in each of its rows; `own` has the cells without those repeats.
 *
 * A reading's `rows()` yields `{ number, cells, merges }`, where each merge `{ column, lastRow }`
 * begins in that row.
 */
export async function* filledRows(reading, meter = textMeter()) {
  const merged = new Map();
  let [seen, sinceTurn] = [0, 0];
  for await (const { number, cells: given, merges = [] } of reading.rows()) {
    if ((seen += 1) > ROWS_OF_A_SHEET) throw overLimit("too_many_rows", IMPORT_LIMITS.rows);
    checkColumn(given.length - 1);
    const own = given.map(tidy);
    const cells = merged.size > 0 ? [...own] : own;
    for (const [column, { text, lastRow }] of merged) {
      if (number > lastRow) {
        merged.delete(column);
        continue;
      }
      while (cells.length < column) cells.push("");
      cells[column] = text;
    }
    for (const { column, lastRow } of merges) {
      if (own[column]) merged.set(column, { text: own[column], lastRow });
    }
    if ((sinceTurn += meter(cells)) > TEXT_A_TURN) sinceTurn = await nextTurn(0);
    if (own.some(Boolean)) yield { number, cells, own };
  }
}
