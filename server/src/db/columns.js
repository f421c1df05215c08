import { dialectOf } from "./dialect.js";

/**
 * Creates a table from `{ column: "type" }`. A type ending in `?` can be null.
 *
 * | Type | Holds |
 * | --- | --- |
 * | id, seq | the primary key: a UUID, or a rising number |
 * | key | a UUID, code or YYYY-MM-DD day, compared byte by byte |
 * | time | epoch milliseconds |
 * | json | written with JSON.stringify, read back parsed |
 * | text, integer, bigint, boolean, bytes | as named |
 */
export function createTable(db, name, columns, primaryKey) {
  const { types } = dialectOf(db);
  const named = { ...types, id: types.key, seq: types.serial, time: "bigint" };
  let table = db.schema.createTable(name);
  for (const [column, declared] of Object.entries(columns)) {
    const type = declared.replace("?", "");
    table = table.addColumn(column, named[type] ?? type, (builder) => {
      if (type === "id" || type === "seq") return builder.notNull().primaryKey();
      return declared.endsWith("?") ? builder : builder.notNull();
    });
  }
  if (primaryKey) table = table.addPrimaryKeyConstraint(`${name}Key`, primaryKey);
  return table.execute();
}

export function createIndex(db, table, columns, { unique = false, whereSet } = {}) {
  return db.schema
    .createIndex([table, ...columns].join("_").slice(0, 63))
    .on(table)
    .columns(columns)
    .$call((index) => (unique ? index.unique() : index))
    .$call((index) => (whereSet ? index.where(whereSet, "is not", null) : index))
    .execute();
}
