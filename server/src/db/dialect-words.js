import { sql } from "kysely";

/*
 * This is the index of the words in reports. `matchReports(db, search)` returns a query on
 * `reports`, in Inbox order. The fields of `search` are:
 * - `sought`: the words to find, as `toSearchSyntax` describes them.
 * - `keys`: `{ from, to }`, the range in which a report's `inboxKey` must lie.
 * - `after`: the `[inboxKey, seq]` of the last report on the page before, if there is one.
 * - `orgId` and `hints`: copies of conditions that the caller also adds to the query, for an index
 *   that can use them. A hint is a list of ids or codes, one of which the report must have.
 */

/**
 * Writes `sought` in a database's search syntax. `sought` is one of:
 * - a word;
 * - `{ startingWith }`, with all the words that start so in `words` if they are known;
 * - `{ all }` or `{ any }`, each a list of any of these.
 */
function toSearchSyntax(sought, syntax) {
  if (typeof sought === "string") return syntax.quote + sought + syntax.quote;
  if (sought.words) return toSearchSyntax({ any: sought.words }, syntax);
  if (sought.startingWith) return toSearchSyntax(sought.startingWith, syntax) + syntax.startingWith;
  const [[operator, parts]] = Object.entries(sought);
  return `(${parts.map((part) => toSearchSyntax(part, syntax)).join(syntax[operator])})`;
}

/*
 * SQLite's index is keyed by Inbox order, so a search stops after one page however many reports
 * match. It holds the hints as tokens that no typed word can equal.
 */
const FTS5 = { quote: '"', startingWith: "*", all: " AND ", any: " OR " };
const SEQ_BITS = sql.lit(26);
const HINTED = ["orgId", "areaId", "authorId", "status", "category", "severity"];
const hintToken = (value) => `_${String(value).replaceAll("-", "")}`;
const rowId = (key, seq) => sql`(cast(${key} as integer) << ${SEQ_BITS} | ${seq})`;
const rowIdOf = (row) => rowId(sql.ref(`${row}.inboxKey`), sql.ref(`${row}.seq`));

const FTS5_TABLE = sql`fts5(words, content = '', contentless_delete = 1, detail = none,
  tokenize = "ascii tokenchars '_'")`;

/** A row of `reports` as the index's row id and text. */
function entryOf(row) {
  const hints = HINTED.map((column) => sql`' _' || coalesce(${sql.id(row, column)}, 'none')`);
  const tokens = sql`replace(${sql.join(hints, sql` || `)}, '-', '')`;
  return sql`${rowIdOf(row)}, ${sql.id(row, "words")} || ${tokens}`;
}

const fill = (table) =>
  sql`insert into ${sql.id(table)} (rowid, words) select ${entryOf("reports")} from reports order by 1`;

const ADD_ENTRY = sql`insert into "reportWords" (rowid, words) values (${entryOf("new")})`;
const DROP_ENTRY = sql`delete from "reportWords" where rowid = ${rowIdOf("old")}`;
const INDEXED = sql.join(["inboxKey", "words", ...HINTED].map((column) => sql.id(column)));
const TRIGGERS = Object.entries({
  reportWordsAdd: sql`after insert on reports begin ${ADD_ENTRY}; end`,
  reportWordsMove: sql`after update of ${INDEXED} on reports begin ${DROP_ENTRY}; ${ADD_ENTRY}; end`,
  reportWordsRemove: sql`after delete on reports begin ${DROP_ENTRY}; end`,
});

async function runAll(db, statements) {
  for (const statement of statements) await statement.execute(db);
}

/** Each word of an index, with how many reports hold it and a checksum of which. */
const tally = (terms) =>
  sql`select term, count(*), sum(doc % 1000000007) from ${sql.id(terms)} group by term`;

export const sqliteWords = {
  createWordIndex: (db) =>
    runAll(db, [
      sql`create virtual table "reportWords" using ${FTS5_TABLE}`,
      fill("reportWords"),
      ...TRIGGERS.map(([name, body]) => sql`create trigger ${sql.id(name)} ${body}`),
    ]),

  dropWordIndex: (db) =>
    runAll(db, [
      ...TRIGGERS.map(([name]) => sql`drop trigger if exists ${sql.id(name)}`),
      sql`drop table if exists "reportWords"`,
    ]),

  /** Compares the index with a temporary one made afresh. Call it once on a connection. */
  async isWordIndexSound(db) {
    const parts = ["reportWords", ...TRIGGERS.map(([name]) => name)];
    const found = await db
      .selectFrom("sqlite_schema")
      .select("name")
      .where("name", "in", parts)
      .execute();
    if (found.length < parts.length) return false;
    await runAll(db, [
      sql`create virtual table temp.fresh using ${FTS5_TABLE}`,
      fill("fresh"),
      sql`create virtual table temp."freshTerms" using fts5vocab(temp, fresh, instance)`,
      sql`create virtual table temp."keptTerms" using fts5vocab(main, "reportWords", instance)`,
    ]);
    const { rows } = await sql`with a as (${tally("freshTerms")}), b as (${tally("keptTerms")})
      select 1 where exists (select * from a except select * from b)
      or exists (select * from b except select * from a)`.execute(db);
    return rows.length === 0;
  },

  matchReports(db, { sought, orgId, hints, keys, after }) {
    const all = [sought, ...hints.map((values) => ({ any: values.map(hintToken) }))];
    // A hint that every report has rules out none, and makes a search eight times slower.
    const match = sql`iif((select count(*) from (select 1 from orgs limit 2)) = 1,
      ${toSearchSyntax({ all }, FTS5)}, ${toSearchSyntax({ all: [...all, hintToken(orgId)] }, FTS5)})`;
    return db
      .selectFrom("reportWords")
      .crossJoin("reports")
      .where("reports.seq", "=", sql`("reportWords".rowid & ((1 << ${SEQ_BITS}) - 1))`)
      .where(sql`"reportWords" match ${match}`)
      .where("reportWords.rowid", ">=", rowId(keys.from, 0))
      .where("reportWords.rowid", "<", rowId(...(after ?? [keys.to, 0])))
      .orderBy("reportWords.rowid", "desc");
  },
};

const TSQUERY = { quote: "'", startingWith: ":*", all: " & ", any: " | " };
const VECTOR = sql`array_to_tsvector(string_to_array(words, ' '))`;

/** The runs of letters that every match holds. */
function lettersOf(sought) {
  if (typeof sought === "string") return [sought];
  if (sought.any?.length === 1) return lettersOf(sought.any[0]);
  return sought.startingWith ? [sought.startingWith] : (sought.all?.flatMap(lettersOf) ?? []);
}

// When PostgreSQL scans reports in order, this rules out most of them at a quarter of the cost of
// splitting their words. Unlike `like`, it does not change the planner's estimate of the matches.
const containsLetters = (letters) => sql`strpos(words, ${sql.lit(letters)}) <> 0`;

export const postgresWords = {
  async createWordIndex(db) {
    // The planner finds rare words with the first index. For common words it scans the second one
    // until it has a full page.
    await sql`create index "reportWords" on reports using gin (${VECTOR})`.execute(db);
    await sql`create index "reportOrder" on reports ("inboxKey", seq)`.execute(db);
  },

  dropWordIndex: (db) => sql`drop index if exists "reportWords", "reportOrder"`.execute(db),

  /** PostgreSQL keeps an index in step by itself, so it only has to be there. */
  async isWordIndexSound(db) {
    const { rows } = await sql`select from pg_index where indisvalid and indexrelid in
      (to_regclass('"reportWords"'), to_regclass('"reportOrder"'))`.execute(db);
    return rows.length === 2;
  },

  matchReports(db, { sought, keys, after }) {
    // The words are a literal and not a parameter, so that each search gets a plan of its own.
    const match = sql.lit(toSearchSyntax(sought, TSQUERY));
    const [key, seq] = after ?? [keys.to, 0];
    return db
      .selectFrom("reports")
      .where((eb) => eb.and(lettersOf(sought).map(containsLetters)))
      .where(sql`${VECTOR} @@ ${match}::tsquery`)
      .where("inboxKey", ">=", keys.from)
      .where(sql`("inboxKey", seq) < (${key}, ${seq})`)
      .orderBy("inboxKey", "desc")
      .orderBy("seq", "desc");
  },
};
