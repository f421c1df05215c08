import { ascending, range } from "d3-array";
import { insertRows } from "../db/insert.js";
import { eachBlock } from "../facts/blocks.js";
import { enlarged, entry } from "../facts/counts.js";
import { findTemplateVersion } from "../templates/versions.js";
import { stemsOf } from "./wording.js";

/*
 * The search for problems that came back compares the summaries of a whole year. Reading and
 * stemming those would take several times as long as the rest of the overview, so `reportStems`
 * keeps the stems of each run of 512 report numbers in one row. The row is written once, when the
 * run's last report arrives. A run that has no row is read from its reports.
 *
 * A row's `stems` lists each of its stems once. Its `bytes` are 32-bit numbers: first, for each
 * report and one more, where the report's list starts, and then the lists, as indexes into `stems`.
 * Changing that layout, or `stemsOf`, takes a migration that asks for a rebuild.
 */
const BLOCK = 512;

const blockOf = (number) => Math.floor(number / BLOCK);
const endsBlock = (number) => number % BLOCK === BLOCK - 1;

function encode(lists) {
  const codes = new Map();
  const starts = [BLOCK + 1];
  for (const list of lists) starts.push(starts.at(-1) + list.length);
  const coded = lists.flat().map((stem) => entry(codes, stem, () => codes.size));
  const bytes = Buffer.alloc(4 * starts.at(-1));
  [...starts, ...coded].forEach((value, at) => bytes.writeUInt32LE(value, 4 * at));
  // A stem can end in half of a character, which no database gives back as it was.
  return { stems: [...codes.keys()].join(" ").toWellFormed(), bytes };
}

const valuesOf = ({ bytes }) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const valueAt = (values, index) => values.getUint32(4 * index, true);

function decode(row) {
  const [stems, values] = [row.stems.split(" "), valuesOf(row)];
  return range(BLOCK).map((place) =>
    range(valueAt(values, place), valueAt(values, place + 1)).map(
      (index) => stems[valueAt(values, index)],
    ),
  );
}

/** A report with no text has its form's title as its summary, which says nothing of the problem. */
async function stemsOfReport(db, orgId, { summary, templateId, templateVersion }) {
  const form = await findTemplateVersion(db, orgId, templateId, templateVersion);
  return summary === form?.title ? [] : [...stemsOf(summary)];
}

async function stemBlock(db, orgId, block) {
  const reports = await db
    .selectFrom("reports")
    .select(["number", "summary", "templateId", "templateVersion"])
    .where("orgId", "=", orgId)
    .where((eb) => eb.between("number", block * BLOCK, (block + 1) * BLOCK - 1))
    .execute();
  const lists = Array(BLOCK).fill([]);
  for (const report of reports) {
    lists[report.number % BLOCK] = await stemsOfReport(db, orgId, report);
  }
  return encode(lists);
}

async function storeBlock(source, target, orgId, block) {
  const row = { orgId, block, ...(await stemBlock(source, orgId, block)) };
  await insertRows(target, "reportStems", [row]);
}

/** Follows an import that has reworded or removed reports of one run. */
async function amendBlock(db, orgId, block, changes) {
  const isBlock = (eb) => eb.and({ orgId, block });
  if (changes.some(({ before, after }) => !after && endsBlock(before.number))) {
    return db.deleteFrom("reportStems").where(isBlock).execute();
  }
  const row = await db.selectFrom("reportStems").selectAll().where(isBlock).executeTakeFirst();
  if (!row) return;
  const lists = decode(row);
  for (const { before, after } of changes) {
    lists[before.number % BLOCK] = after ? await stemsOfReport(db, orgId, after) : [];
  }
  await db.updateTable("reportStems").set(encode(lists)).where(isBlock).execute();
}

const WORDING = ["summary", "templateId", "templateVersion"];

/** Keeps the rows in `db` in step with changes to the reports, which are in `source`. */
export async function recordStems({ db, source = db, org }, changes) {
  const amended = new Map();
  for (const { before, after } of changes) {
    if (!before) {
      if (endsBlock(after.number)) await storeBlock(source, db, org.id, blockOf(after.number));
    } else if (WORDING.some((column) => before[column] !== after?.[column])) {
      entry(amended, blockOf(before.number), () => []).push({ before, after });
    }
  }
  for (const [block, inBlock] of amended) await amendBlock(db, org.id, block, inBlock);
}

/** Fills the empty table, in a fraction of the time that a whole rebuild takes. */
export async function fillStems(db) {
  const lasts = await db
    .selectFrom("reports")
    .select(["orgId", "number"])
    .where((eb) => eb(eb("number", "%", BLOCK), "=", BLOCK - 1))
    .execute();
  for (const { orgId, number } of lasts) await storeBlock(db, db, orgId, blockOf(number));
}

export const describeStems = (row) => JSON.stringify([row.orgId, row.block, decode(row)]);

/** The runs that hold any of these groups' rising numbers, in order. */
function blocksOf(groups) {
  const blocks = new Set();
  for (const numbers of groups) {
    for (let at = 0; at < numbers.length; at++) {
      const block = blockOf(numbers[at]);
      if (at === 0 || block !== blockOf(numbers[at - 1])) blocks.add(block);
    }
  }
  return [...blocks].sort(ascending);
}

// A guess at the length of a list. Longer ones only cost a copy.
const USUAL_STEMS = 6;

/** A group's lists while they are gathered. It has those of its first `count` numbers. */
const newLists = (numbers) => ({
  numbers,
  count: 0,
  starts: new Int32Array(numbers.length + 1),
  stems: new Int32Array(USUAL_STEMS * numbers.length),
});

/** Adds the lists of those of a group's numbers that are in this run. `coded` has its stems' numbers. */
function addLists(lists, block, values, coded) {
  const { numbers, starts } = lists;
  let at = lists.count;
  for (; at < numbers.length && numbers[at] < (block + 1) * BLOCK; at++) {
    const place = numbers[at] - block * BLOCK;
    let index = valueAt(values, place);
    const end = starts[at] + valueAt(values, place + 1) - index;
    if (end > lists.stems.length) lists.stems = enlarged(lists.stems, end);
    const { stems } = lists;
    for (let to = starts[at]; to < end; to++) stems[to] = coded[valueAt(values, index++)];
    starts[at + 1] = end;
  }
  lists.count = at;
}

/**
 * Reads each report's list of distinct stems, for `groups` of rising report numbers. Each group
 * gets `{ stems, starts, kinds }`. Its lists follow each other in `stems`, and that of its nth
 * report runs from `starts[n]` to just before `starts[n + 1]`. A stem is a number below `kinds`.
 */
export async function readStems(db, orgId, groups) {
  const gathered = groups.map(newLists);
  const codes = new Map();
  const nextCode = () => codes.size;
  const wanted = { table: "reportStems", column: "stems", orgId, blocks: blocksOf(groups) };
  await eachBlock(db, wanted, async (stored, block) => {
    const row = stored ?? (await stemBlock(db, orgId, block));
    const coded = row.stems.split(" ").map((stem) => entry(codes, stem, nextCode));
    const values = valuesOf(row);
    for (const lists of gathered) addLists(lists, block, values, coded);
  });
  return gathered.map(({ stems, starts }) => ({ stems, starts, kinds: codes.size }));
}
