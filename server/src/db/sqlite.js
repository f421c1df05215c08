import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";

// A report changes about fifteen pages, most of them the same ones again and again. A long log
// copies each into the database once for hundreds of reports.
const LOG_PAGES = 6000;
const LOG_BYTES = 32 * 1024 * 1024;

const DECODERS = { boolean: Boolean, json_text: JSON.parse };
const encode = (value) => (typeof value === "boolean" ? Number(value) : value);

/**
 * Gives a function from a row's values to an object. It is written as an object literal, which V8
 * builds a hundred times faster than an object whose properties are set one by one.
 */
function rowMaker(columns) {
  const decoders = columns.map(({ type }) => DECODERS[type?.toLowerCase()]);
  const fields = columns.map(({ name }, at) => {
    const value = `values[${at}]`;
    const decoded = decoders[at] ? `${value} === null ? null : decoders[${at}](${value})` : value;
    return `${JSON.stringify(name)}: ${decoded}`;
  });
  return new Function("decoders", `return (values) => ({ ${fields} })`)(decoders);
}

/** A statement that takes and gives booleans, and gives parsed JSON, as PostgreSQL's driver does. */
function prepareTyped(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return { run: (values) => statement.run(values.map(encode)) };
  const toRow = rowMaker(statement.raw().columns());
  return { reader: true, all: (values) => statement.all(values.map(encode)).map(toRow) };
}

// SQLite can roll back a schema change, but Kysely's own adapter does not ask it to.
class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Without `file` the database is in memory. It then starts as `image`, a file's bytes, or empty. */
export function openSqlite({ file, image, readonly = false }) {
  const connection = new Database(file ?? image ?? ":memory:", { readonly });
  if (!readonly) {
    connection.pragma("journal_mode = WAL");
    connection.pragma("synchronous = FULL");
    // A many-row insert keeps an undo log, which would otherwise go to a temporary file.
    connection.pragma("temp_store = MEMORY");
    connection.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
    // The log shrinks back to this size after a large write, such as an import.
    connection.pragma(`journal_size_limit = ${LOG_BYTES}`);
    // Overwrites erased rows. The copies that page splits leave go daily, in upkeep/erasure.js.
    connection.pragma("secure_delete = FAST");
  }
  const statements = new LRUCache({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (statement, text) => text.length,
    memoMethod: (text) => prepareTyped(connection, text),
  });
  const database = {
    // Only a transaction that asks for the write lock at its start waits for another process.
    prepare: (text) => statements.memo(text === "begin" && !readonly ? "begin immediate" : text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  const dialect = new SqliteDialect({ database });
  dialect.createAdapter = () => new AtomicMigrations();
  return new Kysely({ dialect });
}
