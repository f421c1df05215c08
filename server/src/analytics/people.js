import { sql } from "kysely";
import { inArea, isMember } from "../accounts/users.js";
import { entry } from "../facts/counts.js";
import { inAreas, rowByRow, within } from "../reports/scope.js";
import { inCategory, reportsInView, spanOf, submittedInRange } from "./view.js";

/*
 * Figures that count people. None of them tells the author of a confidential report from anyone
 * else: if one did, comparing it with the named reports on screen would tell who that author is.
 * To the committee, every report outside `view.named` is such a report.
 */

const MOST_TOPICS = 20;

const isNamed =
  ({ named }) =>
  (eb) =>
    eb.and([sql`not confidential`, ...(named ? [rowByRow(within(named))(eb)] : [])]);

/**
 * A follow-up that a supervisor opened on closing keeps the first author, who did not send it, and
 * a second look asks nothing new. Those few
 * are left out by number, so that the topics are still counted from their index alone.
 */
const sentByAuthor = ({ orgId }) =>
  sql`number not in (select number from reports
    where "orgId" = ${orgId} and "followUpOfId" is not null and "clientId" is null
    union all select number from reports where "orgId" = ${orgId} and "secondLookOfId" is not null)`;

/** One row for each topic and person asking, with their latest report. A hidden name counts by itself. */
export const topicAskers = (db, view) =>
  reportsInView(db, view)
    .where(submittedInRange(view))
    .where("topic", "is not", null)
    .where(sentByAuthor(view))
    .select(["topic", sql`max(number)`.as("number")])
    .groupBy((eb) => [
      "topic",
      sql`coalesce(case when ${isNamed(view)(eb)} then "authorId" end, cast(number as text))`,
    ]);

export async function countTopics(db, view) {
  const topics = db
    .selectFrom(topicAskers(db, view).as("askers"))
    .select(["topic", sql`count(*)`.as("count"), sql`max(number)`.as("latest")])
    .groupBy("topic")
    .orderBy("count", "desc")
    .orderBy("topic")
    .limit(MOST_TOPICS);
  const label = db
    .selectFrom("reports")
    .select("topicLabel")
    .where("orgId", "=", view.orgId)
    .whereRef("number", "=", "topics.latest");
  return db
    .selectFrom(topics.as("topics"))
    .select(["topic as key", "count", sql`coalesce(${label}, topic)`.as("label")])
    .orderBy("count", "desc")
    .orderBy("topic")
    .execute();
}

/** Active members who belong to one of `areas` (null for any), as a query. */
const staffOf = (db, orgId, areas) =>
  db
    .selectFrom("users")
    .where("users.orgId", "=", orgId)
    .where("users.active", "=", true)
    .where(isMember)
    .$if(areas !== null, (query) => query.where((eb) => eb.or(areas.filter(Boolean).map(inArea))));

/** Those of `areas` (null for all) in which the viewer may know who reported. */
const knownAmong = ({ named }, areas) =>
  named ? named.areaIds.filter((areaId) => areas?.includes(areaId) ?? true) : areas;

/** The named reports in view of the person in the enclosing query's row of `users`. */
const reportsOfUser = (db, view) =>
  db
    .selectFrom("reports")
    .select("number")
    .whereRef("authorId", "=", "users.id")
    .where(submittedInRange(view))
    .where(rowByRow(within(view.reach)))
    .where(inCategory(view))
    .where(isNamed(view))
    .where(sentByAuthor(view));

/** The staff of `areas`, each with the `number` of their latest named report in view, or null. */
export function staffWithReports(db, view, areas) {
  const latest = reportsOfUser(db, view).orderBy("submittedAt", "desc").limit(sql.lit(1));
  return staffOf(db, view.orgId, knownAmong(view, areas)).select(latest.as("number")).execute();
}

/** For each list of areas, as JSON: how many of the staff have it, and how many of those reported. */
const countStaff = (db, view) =>
  staffOf(db, view.orgId, knownAmong(view, view.areas))
    .select((eb) => [
      sql`cast("areaIds" as text)`.as("areas"),
      eb.fn.countAll().as("staff"),
      eb.fn
        .countAll()
        .filterWhere(eb.exists(reportsOfUser(db, view)))
        .as("reported"),
    ])
    .groupBy("areas")
    .execute();

/** The tallies of the reminders that fell due in range in `areas`; see reminders/tallies.js. */
export function reminderTallies(db, view, areas) {
  const { start, end } = spanOf(view);
  return db
    .selectFrom("reminderTallies")
    .where("reminderTallies.orgId", "=", view.orgId)
    .where("dueAt", ">=", start)
    .where("dueAt", "<", Math.min(end, view.now + 1))
    .$if(areas !== null, (query) => query.where(inAreas("reminderTallies.areaId", areas)));
}

export const ANSWER_COUNTS = ["due", "answered"].map((column) =>
  sql`coalesce(sum(${sql.ref(column)}), 0)`.as(column),
);

/** For each area: how many of its staff reported, and how many of its reminders were answered. */
export async function countParticipation(db, view) {
  const [groups, tallies] = await Promise.all([
    countStaff(db, view),
    reminderTallies(db, view, view.areas)
      .select(["areaId", ...ANSWER_COUNTS])
      .groupBy("areaId")
      .execute(),
  ]);
  const areas = new Map();
  const rowOf = (areaId) =>
    entry(areas, areaId, () => ({
      areaId,
      reporters: { count: 0, of: 0 },
      reminders: { count: 0, of: 0 },
    }));
  const known = knownAmong(view, view.areas);
  for (const group of groups) {
    for (const areaId of JSON.parse(group.areas).filter((each) => known?.includes(each) ?? true)) {
      const { reporters } = rowOf(areaId);
      reporters.of += group.staff;
      reporters.count += group.reported;
    }
  }
  for (const { areaId, due, answered } of tallies) {
    rowOf(areaId).reminders = { count: answered, of: due };
  }
  return [...areas.values()];
}
