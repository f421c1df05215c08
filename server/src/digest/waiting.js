import { can } from "@osr/domain/access";
import { SEVERITIES } from "@osr/domain/model";
import { responseLevel } from "@osr/domain/notifications";
import { sum } from "d3-array";
import { handledBy } from "../reports/scope.js";
import { addDays, HOUR } from "../time.js";

/** Counted for every response time at once, so that `responseLevel` picks the one that applies. */
async function waitingReports(db, user, { now, hours }) {
  const ages = [...new Set(SEVERITIES.map((level) => hours[level]))];
  const groups = await db
    .selectFrom("reports")
    .select(["dangerNow", "severity"])
    .select(({ fn }) => [
      fn.countAll().as("all"),
      ...ages.map((age) =>
        fn
          .countAll()
          .filterWhere("receivedAt", "<=", now - age * HOUR)
          .as(`after${age}`),
      ),
    ])
    .where(handledBy(user))
    .where("status", "=", "submitted")
    .groupBy(["dangerNow", "severity"])
    .execute();
  const late = sum(groups, (group) => group[`after${hours[responseLevel(group)]}`]);
  return { lateReports: late, newReports: sum(groups, (group) => group.all) - late };
}

const openActions = (db) => db.selectFrom("actions").where("status", "=", "open");

const ownActions = (db, user, today) =>
  openActions(db)
    .select(({ fn }) => [
      fn.countAll().filterWhere("dueDate", "<", today).as("ownOverdue"),
      fn.countAll().filterWhere("dueDate", ">=", today).as("ownDue"),
    ])
    .where("ownerId", "=", user.id)
    .where("dueDate", "<=", addDays(today, 1))
    .executeTakeFirst();

const othersActions = (db, user, today) =>
  openActions(db)
    .select(({ fn }) => fn.countAll().as("othersOverdue"))
    .where(handledBy(user, "actions"))
    .where("ownerId", "!=", user.id)
    .where("dueDate", "<", today)
    .executeTakeFirst();

/** What waits for a person among what they own or handle, as `{ name, count }` with no zeros. */
async function waitingFor(db, user, moment) {
  const handles = can(user, "triage");
  const counts = {
    ...(handles && (await waitingReports(db, user, moment))),
    ...(await ownActions(db, user, moment.today)),
    ...(handles && (await othersActions(db, user, moment.today))),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => ({ name, count }));
}

/**
 * That for each of these people, in their order.
 * @public A worker thread calls it by name.
 */
export async function waitingForEach(db, { users, ...moment }) {
  const lists = [];
  for (const user of users) lists.push(await waitingFor(db, user, moment));
  return lists;
}
