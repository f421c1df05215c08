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
    const problems = await recurring.find(db);
    return problems.find(({ records }) => records.key === key)?.numbers ?? [];
  },
  topic: async (db, view, key = "") =>
    numbersOf(await topicAskers(db, view).where("topic", "=", key).execute()),
  reporters: async (db, view, key) =>
    numbersOf(await staffWithReports(db, view, staffAreas(view, key))).filter(Boolean),
};

async function reportNumbers(db, { view, figure, key }) {
  if (figure in OTHER_FIGURES) return OTHER_FIGURES[figure](db, view, key);
  if (figure in BACKLOG_FIGURES) {
    const open = await openReports(db, view).select("number").execute();
    return numbersOf(open.filter((row) => BACKLOG_FIGURES[figure](row, key)));
  }
  const numbers = [];
  await eachFact(db, view, spanOf(view), (fact) => {
    const counted = PERIOD_FIGURES[figure](fact);
    if (counted !== null && (key === undefined || String(counted) === key)) {
      numbers.push(fact.number);
    }
  });
  return numbers;
}

/** The `total`, and the highest `limit` report numbers below `after`. */
export async function findReports(db, { after = Infinity, limit, ...figure }) {
  const numbers = await reportNumbers(db, figure);
  const rest = Int32Array.from(numbers.filter((number) => number < after)).sort();
  return { total: numbers.length, numbers: [...rest.slice(-limit).reverse()] };
}

/** The `total`, and the ids of the newest `limit` actions before `after`. */
export async function findActions(db, { view, figure, key, after, limit }) {
  const query = ACTION_FIGURES[figure](db, view, key);
  const rows = await query
    .select("actions.id")
    .$if(Boolean(after), (page) => page.where("actions.id", "<", after))
    .orderBy("actions.id", "desc")
    .limit(limit)
    .execute();
  const { total } = await query.select(sql`count(*)`.as("total")).executeTakeFirst();
  return { total, ids: rows.map(({ id }) => id) };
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
