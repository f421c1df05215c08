import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";

const DECODERS = { boolean: Boolean, json_text: JSON.parse };
const encode = (value) => (typeof value === "boolean" ? Number(value) : value);

/** A statement that takes and gives booleans, and gives parsed JSON, as PostgreSQL's driver does. */
function prepareTyped(connection, text) {
  const statement = connection.prepare(text);
  const typed = (statement.reader ? statement.columns() : [])
    .map(({ name, type }) => ({ name, decode: DECODERS[type?.toLowerCase()] }))
    .filter(({ decode }) => decode);
  const decodeRow = (row) => {
    for (const { name, decode } of typed) if (row[name] !== null) row[name] = decode(row[name]);
    return row;
  };
  return {
    reader: statement.reader,
    run: (values) => statement.run(values.map(encode)),
    all: (values) => statement.all(values.map(encode)).map(decodeRow),
  };
}

// SQLite can roll back a schema change, but Kysely's own adapter does not ask it to.
class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function openSqlite({ file = ":memory:", readonly = false }) {
  const connection = new Database(file, { readonly });
  if (!readonly) {
    connection.pragma("journal_mode = WAL");
    connection.pragma("synchronous = FULL");
    // A many-row insert keeps an undo log, which would otherwise go to a temporary file.
    connection.pragma("temp_store = MEMORY");
    // Erased names must not linger in the file's free space.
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
