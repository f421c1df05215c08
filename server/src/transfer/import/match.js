import { setImmediate as nextTurn } from "node:timers/promises";
import { distance } from "fastest-levenshtein";
import { dayOf } from "../../time.js";
import { foldedLine } from "./words.js";

/*
 * Pairs a file's rows with the reports of earlier imports, in the scratch database. Each rule runs
 * over all rows before the next, looser one, and a report is paired only once. So identical rows stay
 * separate reports, and a near match never takes the report of an exact one.
 */
const PAGE = 200;
const MOST_CANDIDATES = 20;
const TYPO_SHARE = 0.1;
// "Line A" is not a misspelling of "Line B", nor "Rack 12" of "Rack 13".
const MARKS = /\d+|(?<=\p{L} )\p{Lu}(?!\p{L})/gu;

const marksOf = (text) => text.match(MARKS)?.join() ?? "";

function isTypo(a, b) {
  const allowed = Math.min(Math.max(2, a.length * TYPO_SHARE), a.length / 4);
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

/** `free` is false for a report whose number in the register belongs to no row of this file. */
const TABLES = `
  create table rows (number, key, day, area, text, marks, said, reportId);
  create table stored (reportId, importId, key, free, day, area, text, marks)`;
const INDEXES = `
  create index storedByKey on stored (key, text, day) where key <> '';
  create index storedByContent on stored (free, day, area, text)`;

/** The rules that can apply: `keyed` if the file has row numbers, `sparse` if a report lacks a field. */
function rulesFor(scratch, { keyed, sparse, agreeing }) {
  const firstWhere = (condition, limit) =>
    `select rowid, * from stored where ${condition} limit ${limit}`;
  const select = (condition, limit) => scratch.prepare(firstWhere(condition, limit));
  const sameKey = select("key = :key and key <> '' and text = :text and day = :day", 1);
  const sameContent = select("free = 1 and day = :day and area = :area and text = :text", 1);
  const withKey = select("key = :key and key <> ''", MOST_CANDIDATES);
  const nearby = scratch.prepare(`select * from
    (${firstWhere("free = 1 and day = :day and area = :area", MOST_CANDIDATES)})
    where marks = :marks and abs(length(text) - length(:text)) <= 2 + length(text) * ${TYPO_SHARE}`);
  const hasTypoOf = (row) => (stored) =>
    stored.marks === row.marks && isTypo(stored.text, row.text);
  const agreesWith = (row) => (stored) =>
    (stored.day === row.day && stored.area === row.area) || (row.text && hasTypoOf(row)(stored));
  return [
    keyed && ((row) => sameKey.get(row)),
    (row) => sameContent.get(row),
    keyed && ((row) => withKey.all(row).find(agreesWith(row))),
    // Every year's sheet may count from 1, so a number alone pairs only within the same register.
    keyed && ((row) => withKey.all(row).find(({ importId }) => agreeing(importId))),
    // The earlier import may have gone without the description, the area or both.
    sparse &&
      ((row) =>
        sameContent.get({ ...row, text: "" }) ??
        sameContent.get({ ...row, area: "" }) ??
        sameContent.get({ ...row, area: "", text: "" })),
    (row) => nearby.all(row).find(hasTypoOf(row)),
  ].filter(Boolean);
}

export function createMatcher(scratch, { columns, zone }) {
  scratch.exec(TABLES);
  const addRow = scratch.prepare(
    "insert into rows values (:number, :key, :day, :area, :text, :marks, :said, null)",
  );
  const addStored = scratch.prepare(`insert into stored values (:reportId, :importId, :key, :free,
    :day, :area, :text, :marks)`);
  const hasKey = scratch.prepare("select 1 from rows where key = ? and key <> ''");
  const pair = scratch.prepare("update rows set reportId = ? where rowid = ?");
  const take = scratch.prepare("delete from stored where rowid = ?");

  /** Only the fields that this file has are compared. */
  function comparable(submittedAt, { key, areaId, text }) {
    const given = (field, value) => (field in columns && value) || "";
    const written = given("text", text);
    const [day, area] = [dayOf(submittedAt, zone), given("area", areaId)];
    return {
      key: given("key", key),
      day,
      area,
      text: foldedLine(written),
      marks: marksOf(written),
    };
  }

  async function* pagesOf(selected, condition = "true") {
    const next = scratch.prepare(`select rowid, ${selected} from rows
      where rowid > ? and ${condition} order by rowid limit ${PAGE}`);
    for (let page = next.all(0); page.length > 0; page = next.all(page.at(-1).rowid)) {
      yield page;
      await nextTurn();
    }
  }

  /** An import is of the same register if most of its numbers that this file has were paired. */
  function createAgreement() {
    const paired = new Map();
    let unpaired;
    const countUnpaired = scratch.prepare(`select importId, count(*) from stored
      where key <> '' and key in (select key from rows where reportId is null) group by importId`);
    return {
      note: (importId) => paired.set(importId, (paired.get(importId) ?? 0) + 1),
      agreeing: (importId) =>
        paired.get(importId) >= (unpaired ??= new Map(countUnpaired.raw().all())).get(importId),
    };
  }

  return {
    add: (number, row) =>
      addRow.run({ number, said: JSON.stringify(row), ...comparable(row.sent.at, row) }),

    /** `candidates` yields pages of `{ id, importId, submittedAt, key, areaId, text }`. */
    async pairWith(candidates) {
      scratch.exec(`create index rowsByKey on rows (key) where key <> ''; ${INDEXES}`);
      let [any, sparse] = [false, false];
      for await (const page of candidates) {
        for (const report of page) {
          const seen = comparable(report.submittedAt, report);
          const free = !seen.key || hasKey.get(seen.key) ? 1 : 0;
          addStored.run({ reportId: report.id, importId: report.importId, free, ...seen });
          any = true;
          sparse ||= !seen.text || !seen.area;
        }
        await nextTurn();
      }
      const { note, agreeing } = createAgreement();
      for (const rule of any
        ? rulesFor(scratch, { keyed: "key" in columns, sparse, agreeing })
        : []) {
        for await (const page of pagesOf("key, day, area, text, marks", "reportId is null")) {
          for (const row of page) {
            const stored = rule(row);
            if (!stored) continue;
            pair.run(stored.reportId, row.rowid);
            take.run(stored.rowid);
            note(stored.importId);
          }
        }
      }
    },

    /** The rows in the file's order, in pages of `{ number, row, reportId }`. */
    async *pages() {
      for await (const page of pagesOf("number, said, reportId")) {
        yield page.map(({ number, said, reportId }) => ({
          number,
          reportId,
          row: JSON.parse(said),
        }));
      }
    },
  };
}
