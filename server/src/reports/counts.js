import { SENT_STATUSES } from "@osr/domain/model";
import { prepared } from "../db/prepared.js";
import { addsOwnReports, filteredAreas, outside, passes, scopeOf, statusesOf } from "./filter.js";

const countOneByOne = prepared((db, scope, filter, counted = []) =>
  db
    .selectFrom("reports")
    .select((eb) =>
      statusesOf(filter).map((status) =>
        eb.fn.countAll().filterWhere("status", "=", status).as(status),
      ),
    )
    .where(passes(scope, filter))
    .where(outside(counted)),
);

const totalsOfAreas = prepared((db, orgId, areas, { category, severity }) =>
  db
    .selectFrom("reportCounts")
    .select((eb) => SENT_STATUSES.map((status) => eb.fn.sum(status).as(status)))
    .where((eb) => eb.and({ orgId, category, severity }))
    .$if(areas !== null, (query) => query.where("areaKey", "in", areas)),
);

const totalsOfAuthor = prepared((db, authorId) =>
  db
    .selectFrom("authorCounts")
    .selectAll()
    .select(
      db
        .selectFrom("reports")
        .select((eb) => eb.fn.countAll().as("count"))
        .where("authorId", "=", authorId)
        .where((eb) => eb("fixWorked", "=", eb.lit(false)))
        .as("fixFailed"),
    )
    .where("authorId", "=", authorId),
);

/** Rows of counts by status that add up to the answer. */
async function partsOf(db, scope, filter) {
  const { user } = scope;
  const { mine, overdue, areaId, category, severity } = filter;
  if (mine && !(overdue || areaId || category || severity)) return totalsOfAuthor(db, user.id);
  if (mine) return countOneByOne(db, scope, filter);

  const areas = filteredAreas(user, filter);
  const parts = [];
  if (areas?.length !== 0) {
    const handled = overdue
      ? countOneByOne(db, scope, { ...filter, inbox: true })
      : totalsOfAreas(db, user.orgId, areas, { category, severity });
    parts.push(...(await handled));
  }
  if (addsOwnReports(user, filter)) {
    parts.push(...(await countOneByOne(db, scope, { ...filter, mine: true }, areas)));
  }
  return parts;
}

/** How many reports of each status pass a filter. */
export async function countReports(db, viewer, filter) {
  const parts = await partsOf(db, scopeOf(viewer), filter);
  const total = (status) => parts.reduce((sum, part) => sum + (part[status] ?? 0), 0);
  const counts = Object.fromEntries(SENT_STATUSES.map((status) => [status, total(status)]));
  return Object.assign(counts, { fixFailed: parts[0]?.fixFailed });
}
