import { BACKLOG_AGES } from "@osr/domain/analytics";
import { OPEN_STATUSES, SERIOUS } from "@osr/domain/model";
import { sql } from "kysely";
import { addDays, startOfDay } from "../time.js";
import { reportsInView } from "./view.js";

/* Reports that are open today, whatever the range. */

const oneIf = (condition) => sql`case when ${condition} then 1 else 0 end`;

function ageBand({ today, zone }) {
  const bands = Object.entries(BACKLOG_AGES).map(([band, days]) =>
    days === null
      ? sql`else ${sql.lit(band)}`
      : sql`when "submittedAt" >= ${startOfDay(addDays(today, -days), zone)} then ${sql.lit(band)}`,
  );
  return sql`case ${sql.join(bands, sql` `)} end`;
}

/** Open reports with their `areaId`, `age` band, and whether they are `serious` or have a `late` action. */
export const openReports = (db, view) =>
  reportsInView(db, view)
    .where("status", "in", OPEN_STATUSES)
    .select([
      "areaId",
      ageBand(view).as("age"),
      oneIf(sql`severity >= ${SERIOUS}`).as("serious"),
      oneIf(sql`"nextDueDate" < ${view.today}`).as("late"),
    ]);

export const countOpenReports = (db, view) =>
  openReports(db, view)
    .select((eb) => eb.fn.countAll().as("count"))
    .groupBy(["areaId", "age", "serious", "late"])
    .execute();

export const isWaiting = (row) => row.serious && row.age !== "week";

/** Whether a row of `openReports`, or a count of such rows, belongs to each figure. */
export const BACKLOG_FIGURES = {
  backlog: (row, key) => key === undefined || row.age === key,
  openSerious: (row) => row.serious,
  stalled: (row) => isWaiting(row) || row.late,
};
