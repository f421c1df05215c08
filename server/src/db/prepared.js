import { CompiledQuery } from "kysely";
import { LRUCache } from "lru-cache";
import { dialectOf } from "./dialect.js";

const QUOTED_ID = /(?<!\\)"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"/g;

const queries = new LRUCache({ max: 500 });
let builders = 0;

function compile(db, build, input, ids) {
  const slots = new Map(ids.map((id, place) => [id, Symbol(place)]));
  const withSlots = JSON.parse(input, (key, value) => slots.get(value) ?? value);
  const { sql, parameters } = build(db, ...withSlots).compile();
  return { sql, parameters };
}

/**
 * Building a short query takes longer than running it. This gives `run(db, ...input)`, the rows of
 * the query `build(db, ...input)`, which is built once for all inputs that differ only in their
 * ids. The input is plain JSON. `build` gets a symbol for each id, to compare or use as a value.
 */
export function prepared(build) {
  const builder = builders++;
  return async (db, ...given) => {
    const input = JSON.stringify(given);
    const ids = [];
    const shape = input.replace(QUOTED_ID, (quoted) => {
      const id = quoted.slice(1, -1);
      return `$${ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1}`;
    });
    const key = `${builder} ${dialectOf(db).name} ${shape}`;
    let query = queries.get(key);
    if (!query) queries.set(key, (query = compile(db, build, input, ids)));
    const values = query.parameters.map((value) =>
      typeof value === "symbol" ? ids[value.description] : value,
    );
    return (await db.executeQuery(CompiledQuery.raw(query.sql, values))).rows;
  };
}
