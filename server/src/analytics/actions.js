import { CONTROL_LEVELS } from "@osr/domain/model";
import { sql } from "kysely";
import { sumOf } from "../facts/counts.js";
import { within } from "../reports/scope.js";
import { inCategory } from "./view.js";

const actionsInView = (db, view) =>
  db
    .selectFrom("actions")
    .where(within(view.reach, "actions"))
    .$if(Boolean(view.category), (query) =>
      query.innerJoin("reports", "reports.id", "actions.reportId").where(inCategory(view)),
    );

export const openActions = (db, view) =>
  actionsInView(db, view).where("actions.status", "=", "open");
export const doneActions = (db, view) =>
  actionsInView(db, view).where("doneOn", ">=", view.from).where("doneOn", "<=", view.to);

const overdue = (view) => sql`"dueDate" < ${view.today}`;
// Against the first due date, so that moving a date cannot make an action punctual.
const ON_TIME = sql`"doneOn" <= "firstDueDate"`;

/** The actions behind each figure, as a query. */
export const ACTION_FIGURES = {
  overdue: (db, view) => openActions(db, view).where(overdue(view)),
  onTime: (db, view, key) =>
    doneActions(db, view).where(key === "false" ? sql`not (${ON_TIME})` : ON_TIME),
  controlLevel: (db, view, key) =>
    doneActions(db, view).where("controlLevel", key ? "=" : "is not", key ?? null),
};

const countIf = (condition) => sql`count(*) filter (where ${condition})`;

/** Rows of `{ key, count, passing }`: how many there are of each key, and how many meet `condition`. */
const countBy = (query, column, condition) =>
  query
    .select([`${column} as key`, sql`count(*)`.as("count")])
    .select(countIf(condition).as("passing"))
    .groupBy(column)
    .execute();

const passing = (rows) => rows.map((row) => ({ key: row.key, count: row.passing }));

/** Gives the share of actions done on time, `{ count, of }`, for any range inside the view's. */
export async function countPunctual(db, view) {
  const days = await countBy(doneActions(db, view), "doneOn", ON_TIME);
  return ({ from, to }) => {
    const inRange = days.filter(({ key }) => key >= from && key <= to);
    return { count: sumOf(passing(inRange)), of: sumOf(inRange) };
  };
}

/** Counts in one pass. To group by the level, SQLite would first sort all the actions. */
const countDone = (db, view) =>
  doneActions(db, view)
    .select([sql`count(*)`.as("all"), countIf(ON_TIME).as("onTime")])
    .select(CONTROL_LEVELS.map((level) => countIf(sql`"controlLevel" = ${level}`).as(level)))
    .executeTakeFirst();

export async function countActions(db, view) {
  const [openByArea, done] = await Promise.all([
    countBy(openActions(db, view), "actions.areaId", overdue(view)),
    countDone(db, view),
  ]);
  return {
    overdueByArea: passing(openByArea),
    overdueActions: sumOf(passing(openByArea)),
    openActions: sumOf(openByArea),
    actionsOnTime: { count: done.onTime, of: done.all },
    byControlLevel: CONTROL_LEVELS.map((key) => ({ key, count: done[key] })),
  };
}
