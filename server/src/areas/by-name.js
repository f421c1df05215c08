import { id, text } from "@osr/domain/fields";
import { fold } from "@osr/domain/text";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";

// Folding can make a name many times longer, and a key has to fit in an index and a cursor.
const KEY_BYTES = 480;

/** What names are sorted, searched and told apart by. */
export const nameKeyOf = (name) =>
  Buffer.from(fold(name).replace(/\s+/g, " ")).subarray(0, KEY_BYTES).toString().trim();

const place = z.tuple([text(0, KEY_BYTES), id]);

/** One page of a query on a table with `nameKey`, in alphabetical order. */
export async function pageByName(query, { limit, cursor }) {
  const after = readCursor(cursor, place);
  const rows = await query
    .selectAll()
    .$if(Boolean(after), (rest) =>
      rest.where((eb) => eb(eb.refTuple("nameKey", "id"), ">", eb.tuple(...after))),
    )
    .orderBy("nameKey")
    .orderBy("id")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.nameKey, row.id]);
}
