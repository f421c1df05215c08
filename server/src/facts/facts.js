import { isWithin } from "@osr/domain/access";
import { CATEGORIES, SENT_STATUSES } from "@osr/domain/model";
import { ascending } from "d3-array";
import { insertRows } from "../db/insert.js";
import { prepared } from "../db/prepared.js";
import { eachBlock } from "./blocks.js";
import { entry } from "./counts.js";

/*
 * What analytics needs of a report fits in 37 bytes. `reportFacts` keeps those bytes for each run of
 * 512 report numbers in one row, written in the report's own transaction, so five years are a few
 * thousand rows to read. Unlike totals by day they give exact medians and know no time zone.
 * The layout is stored data: changing it takes a migration that asks for a rebuild.
 */
const BLOCK = 512;

const since = (report, column) =>
  report[column] === null ? NaN : report[column] - report.submittedAt;

/** Each time takes eight bytes, and NaN stands for a missing one. */
const TIMES = {
  submittedAt: (report) => report.submittedAt,
  timeToClose: (report) => since(report, "resolvedAt"),
  timeToRespond: (report) => since(report, "firstResponseAt"),
};

/** Each of these fields is stored as an index into the block's own list of that field's values. */
const CODED = [
  "areaId",
  "category",
  "severity",
  "status",
  "imported",
  "hazardClass",
  "riskLevel",
  "cause",
  "fixWorked",
  "disputed",
  "managementOnly",
  "secondLook",
];

// The area takes two bytes and the others one.
const AREA_AT = 8 * Object.keys(TIMES).length;
const codeAt = (field) => AREA_AT + 1 + field;
const ROW = codeAt(CODED.length);

const blockOf = (report) => Math.floor(report.number / BLOCK);

function encode(block, report) {
  const start = (report.number % BLOCK) * ROW;
  if (report.gone) return VACANT.copy(block.bytes, start);
  const workedOut = { disputed: report.round > 1, secondLook: Boolean(report.secondLookOfId) };
  Object.values(TIMES).forEach((time, field) => {
    block.bytes.writeDoubleLE(time(report), start + 8 * field);
  });
  CODED.forEach((name, field) => {
    const known = block.codes[field];
    const value = workedOut[name] ?? report[name];
    const found = known.indexOf(value);
    const code = found < 0 ? known.push(value) - 1 : found;
    if (field === 0) block.bytes.writeUInt16LE(code, start + AREA_AT);
    else block.bytes[start + codeAt(field)] = code;
  });
  block.earliest = Math.min(block.earliest, report.submittedAt);
  block.latest = Math.max(block.latest, report.submittedAt);
}

const emptyBlock = (orgId, block) => ({
  orgId,
  block,
  earliest: Infinity,
  latest: -Infinity,
  codes: CODED.map(() => []),
  bytes: Buffer.alloc(0),
});

// The row of a number that has no report holds a time that no range of dates includes.
const VACANT = Buffer.alloc(ROW);
VACANT.writeDoubleLE(-Infinity);

const grown = (bytes, length) =>
  Buffer.concat([bytes, Buffer.alloc(length - bytes.length, VACANT)]);

const REPLACE = `on conflict ("orgId", block) do update set earliest = excluded.earliest,
  latest = excluded.latest, codes = excluded.codes, bytes = excluded.bytes`;

const storedBlocks = prepared((db, orgId, blocks) =>
  db.selectFrom("reportFacts").selectAll().where("orgId", "=", orgId).where("block", "in", blocks),
);

/** Brings the facts of new, changed or removed reports up to date, in two statements. */
export async function recordReportChanges({ db, org }, changes) {
  const latest = changes.map(({ before, after }) => after ?? { number: before.number, gone: true });
  const groups = new Map(latest.map((report) => [blockOf(report), []]));
  for (const report of latest) groups.get(blockOf(report)).push(report);
  const stored = await storedBlocks(db, org.id, [...groups.keys()]);
  const rows = [...groups].map(([number, reports]) => {
    const block = stored.find((row) => row.block === number) ?? emptyBlock(org.id, number);
    const needed = Math.max(...reports.map((report) => (report.number % BLOCK) + 1)) * ROW;
    if (needed > block.bytes.length) block.bytes = grown(block.bytes, needed);
    for (const report of reports) encode(block, report);
    return { ...block, codes: JSON.stringify(block.codes) };
  });
  await insertRows(db, "reportFacts", rows, REPLACE);
}

/**
 * Reads one report's facts, decoding each field when it is asked for. The same object is reused for
 * the next report, so callers must not keep it.
 */
class Fact {
  number = 0;
  start = 0;
  /** A small number that stands for the report's area and category throughout one pass. */
  cell = 0;

  constructor({ orgId, codes, bytes }) {
    this.orgId = orgId;
    this.codes = codes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  get submittedAt() {
    return this.view.getFloat64(this.start, true);
  }

  get timeToClose() {
    return this.view.getFloat64(this.start + 8, true);
  }

  get timeToRespond() {
    return this.view.getFloat64(this.start + 16, true);
  }

  get areaCode() {
    return this.view.getUint16(this.start + AREA_AT, true);
  }

  get categoryCode() {
    return this.view.getUint8(this.start + codeAt(1));
  }

  get areaId() {
    return this.codes[0][this.areaCode];
  }
}
CODED.forEach((name, field) => {
  if (field === 0) return;
  const at = codeAt(field);
  Object.defineProperty(Fact.prototype, name, {
    get() {
      return this.codes[field][this.view.getUint8(this.start + at)];
    },
  });
});

/** A stored block's facts as text, which is the same in whatever order they were written. */
export function describeFacts({ orgId, block, earliest, latest, codes, bytes }) {
  const fact = new Fact({ codes, bytes });
  const names = [...Object.keys(TIMES), ...CODED];
  const lines = [];
  for (let place = 0; (place + 1) * ROW <= bytes.length; place++) {
    fact.start = place * ROW;
    const time = fact.submittedAt;
    if (!Number.isFinite(time)) continue;
    const findable = time >= earliest && time <= latest;
    lines.push([orgId, block, place, findable, ...names.map((name) => fact[name])].join());
  }
  return lines.join("\n");
}

/** `areas` numbers the areas that the pass has met. */
function visitBlock(block, areas, { reach, category }, { start, end }, visit) {
  const fact = new Fact({ ...block, orgId: reach.orgId });
  const nextArea = () => areas.size;
  const areaNumbers = block.codes[0].map((areaId) => entry(areas, areaId, nextArea));
  const categoryNumbers = block.codes[1].map((name) => CATEGORIES.indexOf(name));
  // The rule of access reads only a report's area and `managementOnly`, so it is asked once for each pair.
  const verdicts = Array(2 * block.codes[0].length).fill(null);
  for (let place = 0; place * ROW < block.bytes.length; place++) {
    fact.number = block.block * BLOCK + place;
    fact.start = place * ROW;
    const time = fact.submittedAt;
    if (time < start || time >= end) continue;
    const pair = 2 * fact.areaCode + (fact.managementOnly ? 1 : 0);
    verdicts[pair] ??= isWithin(reach, fact);
    if (!verdicts[pair] || (category && fact.category !== category)) continue;
    fact.cell = areaNumbers[fact.areaCode] * CATEGORIES.length + categoryNumbers[fact.categoryCode];
    visit(fact);
  }
}

/** Calls `visit(fact)` for each report in view that was submitted within `span`, by rising number. */
export async function eachFact(db, view, span, visit) {
  const { orgId } = view;
  const inSpan = await db
    .selectFrom("reportFacts")
    .select("block")
    .where("orgId", "=", orgId)
    .where("latest", ">=", span.start)
    .where("earliest", "<", span.end)
    .execute();
  const blocks = inSpan.map(({ block }) => block).sort(ascending);
  // One copy of each text, so that millions of comparisons need not read its letters.
  const texts = new Map([...CATEGORIES, ...SENT_STATUSES].map((text) => [text, text]));
  const shared = (values) => values.map((value) => entry(texts, value, () => value));
  const areas = new Map();
  await eachBlock(db, { table: "reportFacts", column: "codes", orgId, blocks }, (row) => {
    if (row) visitBlock({ ...row, codes: row.codes.map(shared) }, areas, view, span, visit);
  });
}

/**
 * Wraps `find(fact)` so that it is called once for each area and category, which is quicker than a
 * look-up by their texts for every report. The result serves one call of `eachFact`.
 */
export function oncePerCell(find) {
  const found = [];
  return (fact) => (found[fact.cell] ??= find(fact));
}
