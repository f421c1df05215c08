import { pageSizeOf } from "../../db/by-bytes.js";
import { matchesFilter } from "../../reports/filter.js";
import { periodOf } from "../../reports/period.js";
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
 * (`recordsAfter`), which may have an order of its own (`start`, `placeOf`).
 */
const SHEETS = { reports: register, actions: actionList, checks: checkList, hazards: hazardMatrix };
/** A format can `pack` a page's rows on the worker thread, and then `write`s the pages as one file. */
const FORMATS = { csv, xlsx };
const FIRST_PAGE_REPORTS = 32;
const PAGE_REPORTS = 1000;

/** The next reports of an export, oldest first, as a query on `reports`. */
function reportsAfter(db, { outsidePeriod }, asker, [time, seq]) {
  const { user, today, query } = asker;
  const { start, end } = periodOf(asker);
  const beforeEnd = (eb) => eb("reports.submittedAt", "<", end);
  const inPeriodOrWanted = (eb) =>
    eb.or([beforeEnd(eb).and("reports.submittedAt", ">=", start), outsidePeriod(eb)]);
  return db
    .selectFrom("reports")
    .where(matchesFilter({ user, today }, { ...query, withoutOwn: true }))
    .where((eb) => eb(eb.refTuple("reports.submittedAt", "reports.seq"), ">", eb.tuple(time, seq)))
    .where(outsidePeriod ? inPeriodOrWanted : beforeEnd)
    .select(["reports.submittedAt", "reports.seq"])
    .orderBy("reports.submittedAt")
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
 * @public A worker thread calls it by name.
 */
export async function exportPage(db, { kind, format, asker, layout, after, most }) {
  const sheet = SHEETS[kind];
  const rest = sheet.recordsAfter?.(db, asker, after) ?? reportsAfter(db, sheet, asker, after);
  const size = pageSizeOf(await rest.select(sheet.bytes).limit(most).execute());
  const reports = await sheet.select(rest.limit(size), asker.user).execute();
  const rows = await sheet.rows(db, viewerFor(asker), reports, layout);
  const last = reports.at(-1);
  const { placeOf = placeByDate } = sheet;
  return {
    content: FORMATS[format].pack(rows, asker.query),
    next: last && { after: placeOf(last), most: Math.min(2 * size, PAGE_REPORTS) },
  };
}

async function* pagesOf(ctx, job, after) {
  let place = { after, most: FIRST_PAGE_REPORTS };
  while (place) {
    const page = await ctx.offload(import.meta.url, "exportPage", { ...job, ...place });
    yield page.content;
    place = page.next;
  }
}

/** An export page by page, so that it holds neither memory nor a transaction. */
export async function* exportChunks(ctx, { kind, format, asker }) {
  const [sheet, period, viewer] = [SHEETS[kind], periodOf(asker), viewerFor(asker)];
  const { headings, layout } = await sheet.plan(ctx.db, viewer, period);
  const { start = [sheet.outsidePeriod || sheet.recordsAfter ? 0 : period.start, 0] } = sheet;
  const title = viewer.t(`transfer:sheet.${kind}`);
  const pages = pagesOf(ctx, { kind, format, asker, layout }, start);
  yield* FORMATS[format].write({ title, headings, query: asker.query }, pages);
}
