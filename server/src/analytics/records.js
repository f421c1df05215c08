import { sql } from "kysely";
import { ACTION_FIGURES } from "./actions.js";
import { BACKLOG_FIGURES, openReports } from "./backlog.js";
import { eachFact } from "../facts/facts.js";
import { ANSWER_COUNTS, reminderTallies, staffWithReports, topicAskers } from "./people.js";
import { isAccepted, PERIOD_FIGURES } from "./period.js";
import { windowsOf } from "./rates.js";
import { createRecurring } from "./recurring.js";
import { spanOf } from "./view.js";

/* The records behind a figure, found by the definition that counted them. All run in a worker thread. */

const SORTED_AT_ONCE = 2000;

const numbersOf = (rows) => rows.map(({ number }) => number);

/** The staff that a row of the participation table is about: `key` is its area. */
function staffAreas(view, key) {
  if (key === undefined) return view.areas;
  return (view.areas?.includes(key) ?? true) ? [key] : [];
}

const OTHER_FIGURES = {
  async recurring(db, view, key) {
    const windows = windowsOf(view);
    const recurring = createRecurring(view, windows);
    await eachFact(db, view, windows, (fact) => isAccepted(fact) && recurring.add(fact));
    return recurring.numbersBehind(db, key);
  },
  topic: async (db, view, key = "") =>
    numbersOf(await topicAskers(db, view).where("topic", "=", key).execute()),
  reporters: async (db, view, key) =>
    numbersOf(await staffWithReports(db, view, staffAreas(view, key))).filter(Boolean),
};

/** Calls `visit({ submittedAt, number })` for each report that a figure counts. */
async function eachReport(db, { view, figure, key }, visit) {
  if (figure in BACKLOG_FIGURES) {
    const open = await openReports(db, view).select(["number", "submittedAt"]).execute();
    return open.filter((row) => BACKLOG_FIGURES[figure](row, key)).forEach(visit);
  }
  if (figure in OTHER_FIGURES) {
    const numbers = new Set(await OTHER_FIGURES[figure](db, view, key));
    const span = figure === "recurring" ? windowsOf(view) : spanOf(view);
    return eachFact(db, view, span, (fact) => numbers.has(fact.number) && visit(fact));
  }
  await eachFact(db, view, spanOf(view), (fact) => {
    const counted = PERIOD_FIGURES[figure](fact);
    if (counted !== null && (key === undefined || String(counted) === key)) visit(fact);
  });
}

const byDate = (a, b) => a[0] - b[0] || a[1] - b[1];

/** The `total`, and the numbers of the `limit` newest reports before `after`: a time and a number. */
export async function findReports(db, { after = [Infinity, 0], limit, ...figure }) {
  let total = 0;
  let places = [];
  const trim = () => (places = places.sort(byDate).slice(-limit));
  await eachReport(db, figure, ({ submittedAt, number }) => {
    total++;
    const place = [submittedAt, number];
    if (byDate(place, after) < 0 && places.push(place) > limit + SORTED_AT_ONCE) trim();
  });
  return { total, numbers: trim().map(([, number]) => number) };
}

/**
 * The `total`, and `limit` actions beyond `after` with the `day` that orders them: open ones from
 * the most overdue, and done ones from the latest.
 */
export async function findActions(db, { view, figure, key, after, limit }) {
  const query = ACTION_FIGURES[figure](db, view, key);
  const [day, direction, beyond] =
    figure === "overdue" ? ["dueDate", "asc", ">"] : ["doneOn", "desc", "<"];
  const places = await query
    .select(["actions.id", `${day} as day`])
    .$if(Boolean(after), (page) =>
      page.where(sql`(${sql.ref(day)}, actions.id)`, beyond, sql`(${after[0]}, ${after[1]})`),
    )
    .orderBy(day, direction)
    .orderBy("actions.id", direction)
    .limit(limit)
    .execute();
  const { total } = await query.select(sql`count(*)`.as("total")).executeTakeFirst();
  return { total, places };
}

/**
 * The `total` of answered reminders, and `limit` occurrences before `after` with how many each had.
 * Listing them one by one would name who answered and who did not.
 */
export async function findReminders(db, { view, key, after, limit }) {
  const due = reminderTallies(db, view, staffAreas(view, key));
  const occurrences = due
    .select(["scheduleId", "dueAt", ...ANSWER_COUNTS])
    .$if(Boolean(after), (page) =>
      page.where(sql`("dueAt", "scheduleId") < (${after[0]}, ${after[1]})`),
    )
    .groupBy(["dueAt", "scheduleId"]);
  const rows = await db
    .selectFrom(occurrences.as("occurrences"))
    .innerJoin("schedules", "schedules.id", "scheduleId")
    .innerJoin("templates", "templates.id", "schedules.templateId")
    .innerJoin("templateVersions as form", (join) =>
      join
        .onRef("form.templateId", "=", "templates.id")
        .onRef("form.version", "=", "templates.version"),
    )
    .selectAll("occurrences")
    .select("form.title")
    .orderBy("dueAt", "desc")
    .orderBy("scheduleId", "desc")
    .limit(limit)
    .execute();
  return { total: (await due.select(ANSWER_COUNTS).executeTakeFirst()).answered, rows };
}
