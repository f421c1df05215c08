import { setImmediate as nextTurn } from "node:timers/promises";
import { shorten } from "@osr/domain/text";
import { dayOf } from "../../time.js";
import { areaFinder, storedAreas } from "./areas.js";
import { rowIds } from "./row-ids.js";
import { rowReader, Skip } from "./row.js";
import { recordProgress, storeRows, unstored } from "./store.js";
import { survey } from "./survey.js";
import { plain } from "../sheets/heading.js";

// A submission waits for at most one chunk.
const CHUNK_ROWS = 200;
const PREVIEW_ROWS = 5;
const MOST_WORDINGS = 20;

async function* chunksOf(rows) {
  let chunk = [];
  for await (const row of rows) {
    if (chunk.push(row) < CHUNK_ROWS) continue;
    yield chunk;
    chunk = [];
  }
  yield chunk;
}

function createTally(knownAreas, zone) {
  const areas = areaFinder(knownAreas);
  const newAreas = [];
  const wordings = new Map();
  const tally = { imported: 0, alreadyImported: 0, otherCategories: 0, skipped: [], preview: [] };
  let [first, last] = [Infinity, -Infinity];
  function widenRange({ submittedAt }) {
    first = Math.min(first, submittedAt);
    last = Math.max(last, submittedAt);
  }
  function countOther(wording) {
    tally.otherCategories += 1;
    if (wordings.size === MOST_WORDINGS || wordings.has(plain(wording))) return;
    wordings.set(plain(wording), shorten(wording, 40));
  }
  function addArea(name) {
    newAreas.push(name);
    return areas.add({ name });
  }
  function countNew(row) {
    tally.imported += 1;
    if (row.ownCategory) countOther(row.ownCategory);
    const area = row.area && (areas.find(row.area) ?? addArea(row.area)).name;
    if (tally.preview.length === PREVIEW_ROWS) return;
    const text = row.text && shorten(row.text, 100);
    tally.preview.push({ ...row, day: dayOf(row.submittedAt, zone), area, text });
  }
  return {
    skip: (row, reason) => tally.skipped.push({ row, reason }),
    count(readable, fresh) {
      tally.alreadyImported += readable.length - fresh.length;
      readable.forEach(widenRange);
      fresh.forEach(countNew);
    },
    result: () => ({
      ...tally,
      newAreas,
      otherWordings: [...wordings.values()],
      range: first <= last ? { from: dayOf(first, zone), to: dayOf(last, zone) } : null,
    }),
  };
}

/** Imports a table, or with `dryRun` only says what that would do. */
export async function importTable(ctx, { org, t, now }, { table, scratch, query }) {
  const knownAreas = await storedAreas(ctx.db, org.id);
  const { columns, rows, order } = await survey(table, query, knownAreas);
  const width = table.sheet === null ? table.names.length : Infinity;
  const read = rowReader({ columns, width, order, zone: org.timezone, now });
  const idOf = rowIds(scratch, org.id, order);
  const tally = createTally(knownAreas, org.timezone);
  let done = 0;

  function readOrSkip({ number, cells }) {
    try {
      return Object.assign(read(cells), { row: number, id: idOf(cells) });
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      tally.skip(number, t(error.key, { replace: error.values }));
      return [];
    }
  }

  const store = (readable) =>
    ctx.write(org.id, async (tx) => {
      if (query.importId) await recordProgress(tx, query.importId, { rows, done });
      return storeRows(tx, readable, t);
    });

  for await (const chunk of chunksOf(table.rows())) {
    const readable = chunk.flatMap(readOrSkip);
    done += chunk.length;
    await nextTurn();
    tally.count(readable, await (query.dryRun ? unstored(ctx.db, readable) : store(readable)));
  }
  return { ...tally.result(), sheet: table.sheet, sheets: table.sheets };
}
