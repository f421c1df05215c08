import { DAYS_TO_ACT } from "@osr/domain/transfer";
import { v7 as newId } from "uuid";
import { addDays } from "../../time.js";
import { exportedNumberColumn, importedBetween, recogniser } from "./earlier.js";
import { beginImport, changeImport, recordProgress } from "./history.js";
import { createMatcher } from "./match.js";
import { planPage } from "./plan.js";
import { rowReader, Skip } from "./row.js";
import { storePlans } from "./store.js";
import { presentDates, requireAnswers, survey } from "./survey.js";
import { createTally } from "./tally.js";
import { inTurn } from "./turns.js";

const CHUNK_ROWS = 200;

async function* chunksOf(rows) {
  let chunk = [];
  for await (const row of rows) {
    if (chunk.push(row) < CHUNK_ROWS) continue;
    yield chunk;
    chunk = [];
  }
  yield chunk;
}

/** Reads every row, and pairs those that it can with the reports that they stand for. */
async function readRows(db, { org, t, now }, { table, scratch, query }, surveyed, tally) {
  const zone = org.timezone;
  const read = rowReader(table, surveyed, { openRows: query.openRows, zone, now, t });
  const matcher = createMatcher(scratch, { columns: surveyed.columns, zone });
  const numberAt = exportedNumberColumn(table);
  for await (const chunk of chunksOf(table.rows())) {
    const isOurs = await recogniser(
      db,
      org,
      chunk.map(({ cells }) => cells[numberAt]),
    );
    for (const { number, cells } of chunk) {
      try {
        const row = read(cells);
        tally.read(row);
        if (isOurs(cells[numberAt], row.sent)) tally.count({ outcome: "same" });
        else matcher.add(number, row);
      } catch (error) {
        if (!(error instanceof Skip)) throw error;
        tally.skip(number, t(error.key, { replace: error.values }));
      }
    }
  }
  // A row with a number of its own may have had its date corrected to any other.
  const span = query.key ? { first: 0, last: now } : tally.span;
  if (span.first <= span.last) await matcher.pairWith(importedBetween(db, org.id, span));
  return matcher;
}

/** `carryOut` gives each page's plans to the tally, may store them, and returns the import's id. */
async function workThrough(ctx, viewer, upload, carryOut) {
  const { org, user, today, t } = viewer;
  const { table, query } = upload;
  const surveyed = await survey(ctx.db, org, table, query);
  requireAnswers(surveyed);
  const tally = createTally(surveyed, org.timezone);
  const matcher = await readRows(ctx.db, viewer, upload, surveyed, tally);
  const fallback = { ownerId: user.id, dueDate: addDays(today, DAYS_TO_ACT) };
  const plan = (db, page) => planPage(db, org.id, page, { zone: org.timezone, fallback });
  const importId = await carryOut({ pages: matcher.pages(), plan, tally, rows: surveyed.rows });
  const { sheet, sheets } = table;
  return { ...tally.result(), importId, sheet, sheets, dates: presentDates(surveyed, t) };
}

/** Says what importing a table would do. */
export const previewImport = (ctx, viewer, upload) =>
  workThrough(ctx, viewer, upload, async ({ pages, plan, tally }) => {
    for await (const page of pages) (await plan(ctx.db, page)).forEach(tally.count);
    return null;
  });

/** Imports a table, a page to a transaction, so that a submission waits for at most one page. */
export const importTable = (ctx, viewer, upload) =>
  inTurn(ctx, viewer.org.id, (write) =>
    workThrough(ctx, viewer, upload, async ({ pages, plan, tally, rows }) => {
      const { importId: id = newId(), fileName } = upload.query;
      const { skipped, alreadyImported } = tally.result();
      const start = { id, fileName, rows, skipped: skipped.length };
      await write((tx) =>
        beginImport(tx, viewer.user, { ...start, done: skipped.length + alreadyImported }),
      );
      for await (const page of pages) {
        const plans = await write(async (tx) => {
          const planned = await plan(tx.db, page);
          await recordProgress(tx, id, planned, await storePlans(tx, id, planned, viewer.t));
          return planned;
        });
        plans.forEach(tally.count);
      }
      await write((tx) => changeImport(tx, id, { finished: true }));
      return id;
    }),
  );
