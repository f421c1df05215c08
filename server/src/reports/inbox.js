import { expressionBuilder, sql } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { fixed, prepared } from "../db/prepared.js";
import { asArgument, isSelectedAsOwn, statusesOf } from "./filter.js";
import { INBOX_KEYS, keyRanges } from "./order.js";
import { summariesOf } from "./present.js";
import { indexRangesOf } from "./scope.js";

// Past this many areas, one scan of the organisation's reports beats one scan for each area.
const MOST_AREA_SCANS = 8;
const IN_ORDER = sql`order by "inboxKey" desc, seq desc`;

const mergedScans = prepared((db, selection, { after, size }) => {
  const { reach, criteria } = selection;
  const eb = expressionBuilder();
  const scan = (condition, { from, to }) => {
    const [key, seq] = after?.[0] < to ? after : [to, 0];
    return sql`select * from (select seq, "inboxKey" from reports where ${condition}
      and "inboxKey" >= ${from} and ("inboxKey", seq) < (${key}, ${seq})
      ${IN_ORDER} ${dialectOf(db).limitOfPart(size)}) as scan`;
  };

  const ofCategory = criteria.category ? sql`and category = ${criteria.category}` : sql``;
  const late = criteria.overdue ? sql`and "nextDueDate" < ${selection.today}` : sql``;
  const scans = indexRangesOf(reach, "reports", MOST_AREA_SCANS).flatMap((inRange) =>
    statusesOf(criteria).flatMap((status) =>
      keyRanges(status, criteria.severity).map((keys) =>
        scan(sql`${inRange(eb)} and status = ${status} ${ofCategory} ${late}`, keys),
      ),
    ),
  );
  if (selection.authorId) scans.push(scan(isSelectedAsOwn(selection)(eb), INBOX_KEYS));
  if (scans.length === 0) scans.push(scan(sql`false`, INBOX_KEYS));

  const page = sql`(${sql.join(scans, sql` union all `)} ${IN_ORDER} limit ${sql.lit(size)})`;
  // A filter can name another organisation's area, which the scans do not notice.
  return summariesOf(db, page).where("reports.orgId", "=", selection.orgId);
});

/**
 * Up to `size` reports in Inbox order, starting below the `[inboxKey, seq]` in `after`. An index
 * holds each area and status in that order, so the page is merged from the first few entries of
 * each. That is the same work on any page of any number of reports.
 */
export const inboxPage = (db, selection, { after, size }) =>
  mergedScans(db, asArgument(selection), fixed({ after, size }));
