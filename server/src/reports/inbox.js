import { expressionBuilder, sql } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { fixed, prepared } from "../db/prepared.js";
import { asArgument, isSelectedAsOwn, statusesOf } from "./filter.js";
import { INBOX_KEYS, keyRanges, startOfRank } from "./order.js";
import { summariesOf } from "./present.js";
import { inAreas, indexRangesOf, rowByRow, within } from "./scope.js";

// Past this many areas, one scan of the organisation's reports beats one scan for each area.
const MOST_AREA_SCANS = 8;
const IN_ORDER = sql`order by "inboxKey" desc, seq desc`;

/**
 * Returns one condition for each index range to scan. It uses the index by handler or by form if
 * the filter names one, and otherwise the index by area.
 */
function rangesOf({ reach, handlerId, templateId }) {
  if (!handlerId && !templateId) return indexRangesOf(reach, "reports", MOST_AREA_SCANS);
  const ofForm = (eb) => eb("templateId", "=", templateId);
  const conditions = [
    handlerId ? (eb) => eb("handlerId", "=", handlerId) : ofForm,
    handlerId && templateId && rowByRow(ofForm),
    // The form's index holds the area, so other areas' reports are passed over unread.
    reach.areaIds && rowByRow(inAreas("areaId", reach.areaIds)),
    rowByRow(within(reach)),
  ];
  return [(eb) => eb.and(conditions.filter(Boolean).map((condition) => condition(eb)))];
}

const mergedScans = prepared((db, selection, after, { rankStart, size }) => {
  const { criteria } = selection;
  const eb = expressionBuilder();
  const scan = (condition, { from, to }) => {
    const [key, seq] = after && rankStart < to ? after : [to, 0];
    return sql`select * from (select seq, "inboxKey" from reports where ${condition}
      and "inboxKey" >= ${from} and ("inboxKey", seq) < (${key}, ${seq})
      ${IN_ORDER} ${dialectOf(db).limitOfPart(size)}) as scan`;
  };

  const ofCategory = criteria.category ? sql`and category = ${sql.lit(criteria.category)}` : sql``;
  const late = criteria.overdue ? sql`and "nextDueDate" < ${selection.today}` : sql``;
  const withoutHandler = criteria.withoutHandler ? sql`and "handlerId" is null` : sql``;
  const scans = rangesOf(selection).flatMap((inRange) =>
    statusesOf(criteria).flatMap((status) =>
      keyRanges(status, criteria.severity).map((keys) =>
        scan(
          sql`${inRange(eb)} and status = ${sql.lit(status)} ${ofCategory} ${late} ${withoutHandler}`,
          keys,
        ),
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
  mergedScans(
    db,
    asArgument(selection),
    after,
    fixed({ rankStart: after && startOfRank(after[0]), size }),
  );
