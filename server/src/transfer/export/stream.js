import { sql } from "kysely";
import { pageSizeOf } from "../../db/by-bytes.js";
import { matchesFilter } from "../../reports/filter.js";
import { periodOf } from "../../reports/period.js";
import { rowByRow } from "../../reports/scope.js";
import { translatorFor } from "../../texts.js";
import { actionList } from "./actions.js";
import { checkList } from "./checks.js";
import { csv } from "./csv.js";
import { hazardMatrix } from "./hazards.js";
import { register } from "./register.js";
import { xlsx } from "./xlsx.js";

/*
 * A sheet gives its headings (`plan`), the size and columns of its records (`bytes`, `select`) and
 * their cells (`rows`). Its records are reports by date, unless it has a query of its own
 * (`recordsAfter`), which has a `start` of its own and may have its own order (`placeOf`).
 */
const SHEETS = { reports: register, actions: actionList, checks: checkList, hazards: hazardMatrix };
/** A format can `pack` a page's rows on the worker thread, and then `write`s the pages as one file. */
const FORMATS = { csv, xlsx };
const FIRST_PAGE_REPORTS = 32;
const PAGE_REPORTS = 1000;

/**
 * The spans of time that a sheet's reports come from: its period, and for a sheet that has some
 * `outsidePeriod`, the time before and after.
 */
function spansOf(sheet, period) {
  if (!sheet.outsidePeriod) return [period];
  const [before, after] = [
    { start: 0, end: period.start, outside: true },
    { start: period.end, end: Number.MAX_SAFE_INTEGER, outside: true },
  ];
  return [before, period, after].filter(({ start, end }) => start < end);
}

/** The next reports of an export, oldest first, as a query on `reports`. */
function reportsAfter(db, { outsidePeriod }, { user, today, query }, span, after) {
  const isNext = (eb) =>
    eb(eb.refTuple("reports.submittedAt", "reports.seq"), ">", eb.tuple(...after)).and(
      "reports.submittedAt",
      "<",
      span.end,
    );
  const reports = db
    .selectFrom("reports")
    .where(matchesFilter({ user, today }, { ...query, withoutOwn: true }))
    .select(["reports.submittedAt", "reports.seq"]);
  if (!span.outside)
    return reports.where(isNext).orderBy("reports.submittedAt").orderBy("reports.seq");
  // Few reports are wanted there, and the index of dates would lead through all the others.
  return reports
    .where(outsidePeriod)
    .where(rowByRow(isNext))
    .orderBy(sql`reports."submittedAt" + 0`)
    .orderBy("reports.seq");
}

const viewerFor = ({ user, org, today, language }) => ({
  user,
  org,
  today,
  t: translatorFor(language),
});

const placeByDate = ({ submittedAt, seq }) => [submittedAt, seq];

/**
 * One page, of at most `most` reports and fewer if they are large, and where the next starts.
 * Null if nothing is left.
 * @public A worker thread calls it by name.
 */
export async function exportPage(db, { kind, format, asker, layout, span, after, most }) {
  const sheet = SHEETS[kind];
  const rest =
    sheet.recordsAfter?.(db, asker, after) ?? reportsAfter(db, sheet, asker, span, after);
  const sizes = await rest.select(sheet.bytes).limit(most).execute();
  if (sizes.length === 0) return null;
  const size = pageSizeOf(sizes);
  // Finding that nothing is left can take a pass through a whole index, so it is done once.
  const isLast = sizes.length < most && size === sizes.length;
  const reports = await sheet.select(rest.limit(size), asker.user).execute();
  const rows = await sheet.rows(db, viewerFor(asker), reports, layout);
  const last = reports.at(-1);
  const { placeOf = placeByDate } = sheet;
  return {
    content: FORMATS[format].pack(rows, asker.query),
    next: !isLast && last && { after: placeOf(last), most: Math.min(2 * size, PAGE_REPORTS) },
  };
}

async function* pagesOf(ctx, job, period) {
  const sheet = SHEETS[job.kind];
  for (const span of spansOf(sheet, period)) {
    const { start = [span.start, 0] } = sheet;
    for (let place = { after: start, most: FIRST_PAGE_REPORTS }; place;) {
      const page = await ctx.offload(import.meta.url, "exportPage", { ...job, span, ...place });
      if (page) yield page.content;
      place = page?.next;
    }
  }
}

/** An export page by page, so that it holds neither memory nor a transaction. */
export async function* exportChunks(ctx, { kind, format, asker }) {
  const [sheet, period, viewer] = [SHEETS[kind], periodOf(asker), viewerFor(asker)];
  const { headings, layout } = await sheet.plan(ctx.db, viewer, period);
  const title = viewer.t(`transfer:sheet.${kind}`);
  const pages = pagesOf(ctx, { kind, format, asker, layout }, period);
  yield* FORMATS[format].write({ title, headings, query: asker.query }, pages);
}
