import { areasInFilter, handlingReach, readingReach } from "@osr/domain/access";
import { day, id } from "@osr/domain/fields";
import { ACTION_STATUSES } from "@osr/domain/model";
import { sql } from "kysely";
import { z } from "zod";
import { prepared } from "../db/prepared.js";
import { readCursor, toPage } from "../http/paging.js";
import { handledBy, inAreas, indexRangesOf } from "../reports/scope.js";
import { presentAction, selectActions } from "./present.js";

const PLACE = z.tuple([z.enum(ACTION_STATUSES), day, id]);

const ownerLeft = (orgId) => (eb) =>
  eb(
    "ownerId",
    "in",
    eb
      .selectFrom("users")
      .select("id")
      .where("orgId", "=", orgId)
      .where(sql`not active`),
  );

const inPlace = (areaIds) => (query) => (areaIds ? query.where(inAreas("areaId", areaIds)) : query);

/** The conditions that together give a list, each the start of an index in list order. */
function partsOf(user, { mine, handled }) {
  const own = (eb) => eb("ownerId", "=", user.id);
  if (mine) return [own];
  if (handled) return indexRangesOf(handlingReach(user), "actions");
  return [own, ...indexRangesOf(readingReach(user), "actions")];
}

/** Open actions run from the most overdue; finished ones from the latest. */
async function firstOfStatus(db, { user, today }, filter, status, after, limit) {
  const [direction, beyond, sign] = status === "open" ? ["asc", ">", 1] : ["desc", "<", -1];
  const query = db
    .selectFrom("actions")
    .select(["status", "dueDate", "id"])
    .where("status", "=", status)
    .$if(filter.overdue === true, (q) => q.where("dueDate", "<", today))
    .$if(filter.overdue === false && status === "open", (q) => q.where("dueDate", ">=", today))
    .$if(filter.ownerLeft === true, (q) => q.where(ownerLeft(user.orgId)))
    .$if(Boolean(filter.mine && filter.handled), (q) => q.where(handledBy(user, "actions")))
    .$call(inPlace(areasInFilter(filter)))
    .$if(Boolean(after), (q) =>
      q.where(sql`("dueDate", id)`, beyond, sql`(${after[1]}, ${after[2]})`),
    )
    .orderBy("dueDate", direction)
    .orderBy("id", direction)
    .limit(limit);
  const parts = partsOf(user, filter).map((part) => query.where(part));
  const rows = (await Promise.all(parts.map((part) => part.execute()))).flat();
  const byPlace = new Map(rows.map((row) => [row.dueDate + row.id, row]));
  return [...byPlace].sort(([a], [b]) => (a < b ? -sign : sign)).map(([, row]) => row);
}

export async function listActions(db, viewer, { limit, cursor, ...filter }) {
  const after = readCursor(cursor, PLACE);
  const statuses = ACTION_STATUSES.slice(after ? ACTION_STATUSES.indexOf(after[0]) : 0)
    .filter((status) => status === (filter.status ?? status))
    .filter((status) => status === "open" || !(filter.overdue || filter.ownerLeft));
  const found = [];
  for (const status of statuses) {
    if (found.length > limit) break;
    const from = after?.[0] === status ? after : undefined;
    found.push(...(await firstOfStatus(db, viewer, filter, status, from, limit + 1)));
  }
  const page = toPage(found, limit, (row) => [row.status, row.dueDate, row.id]);
  if (page.items.length === 0) return page;
  const ids = page.items.map((row) => row.id);
  const rows = await selectActions(db).where("actions.id", "in", ids).execute();
  const byId = new Map(rows.map((row) => [row.id, presentAction(viewer, row)]));
  return { ...page, items: ids.map((each) => byId.get(each)) };
}

const countOpen = (db, today, areaIds) =>
  db
    .selectFrom("actions")
    .select(({ fn }) => [
      fn.countAll().as("open"),
      fn.countAll().filterWhere("dueDate", "<", today).as("overdue"),
    ])
    .where("status", "=", "open")
    .$call(inPlace(areaIds));

const countOwned = prepared((db, today, areaIds, ownerId) =>
  countOpen(db, today, areaIds).where("ownerId", "=", ownerId),
);

/** Home asks only for `mine`, which stays small however many actions the organisation has. */
export async function countActions(db, { user, today }, filter) {
  const { handled } = filter;
  const areaIds = areasInFilter(filter);
  const [mine] = await countOwned(db, today, areaIds, user.id);
  if (!handled) return { mine, all: null };
  const all = await countOpen(db, today, areaIds)
    .select(({ fn }) => fn.countAll().filterWhere(ownerLeft(user.orgId)).as("ownerLeft"))
    .where((eb) => eb.or(partsOf(user, { handled }).map((part) => part(eb))))
    .executeTakeFirst();
  return { mine, all };
}
