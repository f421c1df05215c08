import { id, text } from "@osr/domain/fields";
import { fold } from "@osr/domain/text";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { invalid, Refusal } from "../refusal.js";

// Folding can make a name many times longer, and a key has to fit in an index and a cursor.
const KEY_BYTES = 480;

/** What names are sorted, searched and told apart by. */
export const nameKeyOf = (name) =>
  Buffer.from(fold(name).replace(/\s+/g, " ")).subarray(0, KEY_BYTES).toString().trim();

export const nameTaken = (key) => new Refusal(409, key, { fields: { name: { key } } });

/** Adds or changes a row whose name is unique in its organisation. `taken` words the refusal. */
export async function saveNamed(db, table, given, taken) {
  const row = { ...given, nameKey: nameKeyOf(given.name) };
  const namesake = await db
    .selectFrom(table)
    .select("id")
    .where((eb) => eb.and({ orgId: row.orgId, nameKey: row.nameKey }))
    .where("id", "!=", row.id)
    .executeTakeFirst();
  if (namesake) throw nameTaken(taken);
  await db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
  return row;
}

/** Refuses `field` with `problem` unless `given`, an id or a list of them, is the organisation's own. */
export async function checkOwned({ db, org }, table, given, field, problem) {
  const ids = [given ?? []].flat();
  if (ids.length === 0) return;
  const own = db.selectFrom(table).select("id").where("orgId", "=", org.id);
  const found = await own.where("id", "in", ids).execute();
  if (found.length < ids.length) throw invalid({ [field]: problem });
}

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
