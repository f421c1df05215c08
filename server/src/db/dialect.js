import { PostgresAdapter, sql } from "kysely";

/* Everything that SQLite and PostgreSQL spell differently. */

const SEQ_BITS = sql.lit(26);
const token = (id) => `_${id.replaceAll("-", "")}`;

/*
 * SQLite's word index is keyed by Inbox order, so a search stops after one page however many
 * reports match. It also holds a token for each report's organisation, area and author, which no
 * typed word can equal, so that it narrows by scope itself.
 */
const wordsRowId = (row) => sql`(${sql.raw(row)}."inboxKey" << ${SEQ_BITS} | ${sql.raw(row)}.seq)`;
const indexWords = sql`insert into "reportWords" (rowid, words) values (${wordsRowId("new")},
  new.words || replace(' _' || new."orgId" || ' _' || coalesce(new."areaId", '')
    || ' _' || coalesce(new."authorId", ''), '-', ''))`;

const sqlite = {
  name: "sqlite",
  types: { key: "text", json: sql`json_text`, bytes: "blob", serial: "integer" },
  placeholder: () => "?",
  lockRows: (query) => query,

  async createWordIndex(db) {
    const statements = [
      sql`create virtual table "reportWords" using fts5(words, content = '',
        contentless_delete = 1, detail = none, tokenize = "ascii tokenchars '_'")`,
      sql`create trigger "reportWordsAdd" after insert on reports begin ${indexWords}; end`,
      sql`create trigger "reportWordsMove" after update of "inboxKey", "areaId", "authorId"
        on reports begin
          delete from "reportWords" where rowid = ${wordsRowId("old")}; ${indexWords};
        end`,
    ];
    for (const statement of statements) await statement.execute(db);
  },

  searchReports(db, { words, within, keys, after }) {
    const match = [...words.map((word) => `"${word}"*`), `(${within.map(token).join(" OR ")})`];
    const rowId = (key, seq) => sql`(cast(${key} as integer) << ${SEQ_BITS} | ${seq})`;
    const end = after && after[0] < keys.to ? after : [keys.to, 0];
    return db
      .selectFrom("reportWords")
      .crossJoin("reports")
      .where("reports.seq", "=", sql`("reportWords".rowid & ((1 << ${SEQ_BITS}) - 1))`)
      .where(sql`"reportWords" match ${match.join(" AND ")}`)
      .where("reportWords.rowid", ">=", rowId(keys.from, 0))
      .where("reportWords.rowid", "<", rowId(...end))
      .orderBy("reportWords.rowid", "desc");
  },
};

const postgres = {
  name: "postgres",
  types: { key: sql`text collate "C"`, json: "json", bytes: "bytea", serial: "bigserial" },
  placeholder: (position) => `$${position}`,
  lockRows: (query) => query.forNoKeyUpdate(),

  createWordIndex: (db) =>
    sql`create index "reportWords" on reports
      using gin (array_to_tsvector(string_to_array(words, ' ')))`.execute(db),

  searchReports(db, { words, keys, after }) {
    const match = words.map((word) => `'${word}':*`).join(" & ");
    return db
      .selectFrom("reports")
      .where(sql`array_to_tsvector(string_to_array(words, ' ')) @@ ${match}::tsquery`)
      .where("inboxKey", ">=", keys.from)
      .where("inboxKey", "<", keys.to)
      .$if(Boolean(after), (query) =>
        query.where(sql`("inboxKey", seq) < (${after[0]}, ${after[1]})`),
      )
      .orderBy("inboxKey", "desc")
      .orderBy("seq", "desc");
  },
};

export const dialectOf = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter ? postgres : sqlite;
