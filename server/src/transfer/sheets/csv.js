import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { CsvError, parse } from "csv-parse";
import { askFor, unreadable } from "./refusals.js";

const SEPARATORS = [",", ";", "\t", "|"];

// What the parser makes of a quote that is never closed: one cell that swallows the next rows.
const ranOn = (cell) => cell[0] === '"' && cell.includes("\n") && cell.split('"').length % 2 === 0;

async function* rowsOf(path, encoding, delimiter) {
  const records = pipeline(
    createReadStream(path, { highWaterMark: 16 * 1024 }),
    new TextDecoderStream(encoding, { fatal: true }),
    parse({
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      ltrim: delimiter !== "\t",
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MEGABYTE,
      // Empty cells do not count toward that size, so their number needs a bound of its own.
      ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
    }),
    () => {},
  );
  let number = 0;
  try {
    for await (const cells of records) {
      number += 1;
      if (cells.some(ranOn)) throw unreadable("broken_row", { row: number });
      yield { number, cells };
    }
  } catch (error) {
    if (error.code === "ERR_ENCODING_INVALID_ENCODED_DATA") throw askFor("encoding", "encoding");
    throw error instanceof CsvError ? unreadable("broken_row", { row: error.records + 1 }) : error;
  }
}

/** A CSV file as a table, once for each separator that it might use. */
export const csvReadings = ({ path }, { encoding }) =>
  SEPARATORS.map((separator) => ({ sheet: null, rows: () => rowsOf(path, encoding, separator) }));
