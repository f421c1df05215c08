import { pageSizeOf } from "../../db/by-bytes.js";
import { matchesFilter } from "../../reports/filter.js";
import { translatorFor } from "../../texts.js";
import { addDays, startOfDay } from "../../time.js";
import { actionList } from "./actions.js";
import { lineWriter } from "./cells.js";
import { checkList } from "./checks.js";
import { register } from "./register.js";

const SHEETS = { reports: register, actions: actionList, checks: checkList };
const FIRST_PAGE_REPORTS = 32;
const PAGE_REPORTS = 1000;
// Without it Excel reads UTF-8 as the system's own encoding, and garbles accents.
const BYTE_ORDER_MARK = "\uFEFF";

const periodOf = ({ query: { from, to }, org }) => ({
  start: from ? startOfDay(from, org.timezone) : 0,
  end: to ? startOfDay(addDays(to, 1), org.timezone) : Number.MAX_SAFE_INTEGER,
});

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

/**
 * One page of CSV, of at most `most` reports and fewer if they are large, and where the next starts.
 * @public A worker thread calls it by name.
 */
export async function csvPage(db, { kind, asker, layout, after, most }) {
  const sheet = SHEETS[kind];
  const rest = sheet.recordsAfter?.(db, asker, after) ?? reportsAfter(db, sheet, asker, after);
  const size = pageSizeOf(await rest.select(sheet.bytes).limit(most).execute());
  const reports = await sheet.select(rest.limit(size), asker.user).execute();
  const rows = await sheet.rows(db, viewerFor(asker), reports, layout);
  const last = reports.at(-1);
  return {
    text: rows.map(lineWriter(asker.query.separator)).join(""),
    next: last && { after: [last.submittedAt, last.seq], most: Math.min(2 * size, PAGE_REPORTS) },
  };
}

/** An export page by page, so that it holds neither memory nor a transaction. */
export async function* csvChunks(ctx, kind, asker) {
  const [sheet, period] = [SHEETS[kind], periodOf(asker)];
  const { headings, layout } = await sheet.plan(ctx.db, viewerFor(asker), period);
  let head = BYTE_ORDER_MARK + lineWriter(asker.query.separator)(headings);
  let place = {
    after: [sheet.outsidePeriod || sheet.recordsAfter ? 0 : period.start, 0],
    most: FIRST_PAGE_REPORTS,
  };
  while (place) {
    const page = await ctx.offload(import.meta.url, "csvPage", { kind, asker, layout, ...place });
    // The heading waits for the first page, so that an early failure is still a proper error.
    yield head + page.text;
    [head, place] = ["", page.next];
  }
}
