import { SENT_STATUSES } from "@osr/domain/model";
import { addsOwnReports, filteredAreas, passes, statusesOf } from "./filter.js";

const countOneByOne = (db, viewer, filter, outside = []) =>
  db
    .selectFrom("reports")
    .select((eb) =>
      statusesOf(filter).map((status) =>
        eb.fn.countAll().filterWhere("status", "=", status).as(status),
      ),
    )
    .where(passes(viewer, filter))
    .$if(outside.length > 0, (query) =>
      query.where((eb) => eb("areaId", "is", null).or("areaId", "not in", outside)),
    )
    .executeTakeFirst();

function countFromTotals(db, orgId, areas, { category, severity }) {
  if (areas?.length === 0) return {};
  return db
    .selectFrom("reportCounts")
    .select((eb) => SENT_STATUSES.map((status) => eb.fn.sum(status).as(status)))
    .where((eb) => eb.and({ orgId, category, severity }))
    .$if(areas !== null, (query) => query.where("areaKey", "in", areas))
    .executeTakeFirst();
}

/** How many reports of each status pass a filter. */
export async function countReports(db, viewer, filter) {
  const { user } = viewer;
  const areas = filteredAreas(user, filter);
  const parts =
    filter.mine || filter.overdue
      ? [await countOneByOne(db, viewer, filter)]
      : [
          await countFromTotals(db, user.orgId, areas, filter),
          addsOwnReports(user, filter) &&
            (await countOneByOne(db, viewer, { ...filter, mine: true }, areas)),
        ];
  const total = (status) => parts.reduce((sum, part) => sum + (part[status] ?? 0), 0);
  return Object.fromEntries(SENT_STATUSES.map((status) => [status, total(status)]));
}
