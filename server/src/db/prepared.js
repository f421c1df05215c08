import { CompiledQuery } from "kysely";
import { LRUCache } from "lru-cache";
import { dialectOf } from "./dialect.js";

const queries = new LRUCache({ max: 500 });
let builders = 0;

class Fixed {
  constructor(value) {
    this.value = value;
  }
}

/** Marks JSON that decides a prepared query's text, such as a column name or a literal limit. */
export const fixed = (value) => new Fixed(value);

/** Stands for a value while a query is built. */
class Parameter {
  constructor(position) {
    this.position = position;
  }

  [Symbol.toPrimitive]() {
    throw new Error("A prepared query's builder tried to read a parameter. Pass it as fixed().");
  }
}

/** Copies the arguments, with `onValue` applied to each parameter and `onFixed` to all else. */
function mapArguments(given, onValue, onFixed) {
  if (given instanceof Fixed) return onFixed(given.value);
  if (given === null || given === undefined || typeof given === "boolean") return onFixed(given);
  if (typeof given !== "object") return onValue(given);
  if (Array.isArray(given)) return given.map((part) => mapArguments(part, onValue, onFixed));
  if (given.constructor !== Object) throw new Error("A prepared query takes only plain data.");
  const copy = { ...given };
  for (const name in given) copy[name] = mapArguments(given[name], onValue, onFixed);
  return copy;
}

function compile(db, build, given) {
  let position = 0;
  const forBuilder = mapArguments(
    given,
    () => new Parameter(position++),
    (value) => value,
  );
  const { sql, parameters } = build(db, ...forBuilder).compile();
  return { sql, parameters };
}

/**
 * Building a short query takes longer than running it. This returns `run(db, ...given)`, which
 * gives the rows of the query `build(db, ...given)` without building it each time.
 * Every text and number in `given`, also inside lists and objects, is a parameter: `build` gets a
 * placeholder that it can only hand to Kysely as a value. Booleans, nulls, object keys, the lengths
 * of lists and values wrapped in `fixed` reach `build` as they are, and a separate query is built
 * for each combination of them. So nothing that one caller gave can stay in the query that another
 * caller runs.
 */
export function prepared(build) {
  const builder = builders++;
  return async (db, ...given) => {
    const values = [];
    const shape = mapArguments(
      given,
      (value) => values.push(value),
      (value) => `fixed ${JSON.stringify(value)}`,
    );
    const key = `${builder} ${dialectOf(db).name} ${JSON.stringify(shape)}`;
    let query = queries.get(key);
    if (!query) queries.set(key, (query = compile(db, build, given)));
    const bound = query.parameters.map((value) =>
      value instanceof Parameter ? values[value.position] : value,
    );
    return (await db.executeQuery(CompiledQuery.raw(query.sql, bound))).rows;
  };
}
