import { NO_AREA } from "@osr/domain/reports";
import { expressionBuilder, sql } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { prepared } from "../db/prepared.js";
import { addsOwnReports, filteredAreas, outside, passes, statusesOf } from "./filter.js";
import { INBOX_KEYS, keyRanges } from "./order.js";
import { summariesOf } from "./present.js";

// Past this many areas, one walk through the organisation's reports beats one for each area.
const MOST_AREA_WALKS = 8;
const IN_ORDER = sql`order by "inboxKey" desc, seq desc`;

function placesOf(orgId, areas) {
  const inOrg = sql`"orgId" = ${orgId}`;
  if (areas === null) return [inOrg];
  if (areas.length > MOST_AREA_WALKS) return [sql`${inOrg} and "areaId" in (${sql.join(areas)})`];
  return areas.map((areaId) =>
    areaId === NO_AREA
      ? sql`"areaId" is null and "orgId" || '' = ${orgId}`
      : sql`"areaId" = ${areaId}`,
  );
}

/**
 * A page in Inbox order. An index holds each place and status in that order, so the page is merged
 * from the first few entries of each: the same work on any page of any number of reports.
 */
export const inboxPage = prepared((db, viewer, filter, { after, size }) => {
  const { user } = viewer;
  const areas = filteredAreas(user, filter);
  const walk = (condition, { from, to }) => {
    const [key, seq] = after?.[0] < to ? after : [to, 0];
    return sql`select * from (select seq, "inboxKey" from reports where ${condition}
      and "inboxKey" >= ${from} and ("inboxKey", seq) < (${key}, ${seq})
      ${IN_ORDER} ${dialectOf(db).limitOfPart(size)}) as walk`;
  };

  const ofCategory = filter.category ? sql`and category = ${filter.category}` : sql``;
  const late = filter.overdue ? sql`and "nextDueDate" < ${viewer.today}` : sql``;
  const walks = placesOf(user.orgId, areas).flatMap((place) =>
    statusesOf(filter).flatMap((status) =>
      keyRanges(status, filter.severity).map((keys) =>
        walk(sql`${place} and status = ${status} ${ofCategory} ${late}`, keys),
      ),
    ),
  );
  if (addsOwnReports(user, filter)) {
    const eb = expressionBuilder();
    const own = eb.and([passes(viewer, { ...filter, mine: true })(eb), outside(areas)(eb)]);
    walks.push(walk(own, INBOX_KEYS));
  }
  if (walks.length === 0) walks.push(walk(sql`false`, INBOX_KEYS));

  const page = sql`(${sql.join(walks, sql` union all `)} ${IN_ORDER} limit ${sql.lit(size)})`;
  return summariesOf(db, page).where("reports.orgId", "=", user.orgId);
});
