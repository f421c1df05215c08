import { sql } from "kysely";

/*
 * The index of reports' words. `matchReports` gives a query on `reports`, in Inbox order, of those
 * whose words fit `sought`, with an `inboxKey` in `keys` and a place after `after`. The caller adds
 * its own conditions; `orgId` and `hints` repeat them for an index that can use them. A hint is a
 * list of ids or codes of which a report has one.
 */

/**
 * Writes out `sought`: a word; `{ startingWith }`, with every such word as `words` if they are
 * known; or `{ all }` or `{ any }` of more such.
 */
function spell(sought, syntax) {
  if (typeof sought === "string") return syntax.quote + sought + syntax.quote;
  if (sought.words) return spell({ any: sought.words }, syntax);
  if (sought.startingWith) return spell(sought.startingWith, syntax) + syntax.startingWith;
  const [[operator, parts]] = Object.entries(sought);
  return `(${parts.map((part) => spell(part, syntax)).join(syntax[operator])})`;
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

export const sqliteWords = {
  async createWordIndex(db) {
    const hints = HINTED.map((column) => `' _' || coalesce(new."${column}", 'none')`).join(" || ");
    const add = sql`insert into "reportWords" (rowid, words)
      values (${rowIdOf("new")}, new.words || replace(${sql.raw(hints)}, '-', ''))`;
    const statements = [
      sql`create virtual table "reportWords" using fts5(words, content = '',
        contentless_delete = 1, detail = none, tokenize = "ascii tokenchars '_'")`,
      sql`create trigger "reportWordsAdd" after insert on reports begin ${add}; end`,
      sql`create trigger "reportWordsMove"
        after update of "inboxKey", ${sql.join(HINTED.map((column) => sql.id(column)))} on reports
        begin delete from "reportWords" where rowid = ${rowIdOf("old")}; ${add}; end`,
    ];
    for (const statement of statements) await statement.execute(db);
  },

  matchReports(db, { sought, orgId, hints, keys, after }) {
    const all = [sought, ...hints.map((values) => ({ any: values.map(hintToken) }))];
    // A hint that every report has rules out none, and makes a search eight times slower.
    const match = sql`iif((select count(*) from (select 1 from orgs limit 2)) = 1,
      ${spell({ all }, FTS5)}, ${spell({ all: [...all, hintToken(orgId)] }, FTS5)})`;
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
  return sought.startingWith ? [sought.startingWith] : (sought.all?.flatMap(lettersOf) ?? []);
}

// Rules out most rows of a walk at a quarter of the cost of splitting their words. Unlike `like`,
// it leaves the planner's estimate of the matches as it was.
const holds = (letters) => sql`strpos(words, ${sql.lit(letters)}) <> 0`;

export const postgresWords = {
  async createWordIndex(db) {
    // The planner finds rare words by the first, and walks the second until common ones fill a page.
    await sql`create index "reportWords" on reports using gin (${VECTOR})`.execute(db);
    await sql`create index "reportOrder" on reports ("inboxKey", seq)`.execute(db);
  },

  matchReports(db, { sought, keys, after }) {
    // A literal, so that each search is planned for its own words.
    const match = sql.lit(spell(sought, TSQUERY));
    const [key, seq] = after ?? [keys.to, 0];
    return db
      .selectFrom("reports")
      .where((eb) => eb.and(lettersOf(sought).map(holds)))
      .where(sql`${VECTOR} @@ ${match}::tsquery`)
      .where("inboxKey", ">=", keys.from)
      .where(sql`("inboxKey", seq) < (${key}, ${seq})`)
      .orderBy("inboxKey", "desc")
      .orderBy("seq", "desc");
  },
};
