import { isDeepStrictEqual } from "node:util";
import { fieldProblems, problem } from "@osr/domain/fields";
import { wholeSchedule } from "@osr/domain/reminders";
import { v7 } from "uuid";
import { signalMembers } from "../live/signals.js";
import { checkAreaIds } from "../areas/areas.js";
import { invalid, notFound } from "../refusal.js";
import { checkShifts } from "../shifts/shifts.js";
import { findTemplate } from "../templates/queries.js";
import { nextOccurrence, TIMING } from "./occurrences.js";
import { schedulesOf } from "./queries.js";

/** The columns that make a schedule count from `now`, with nothing owed from before. */
export const startingAt = (schedule, now) => ({
  startsAt: now,
  openDueAt: null,
  deliverAt: nextOccurrence(schedule, now - 1),
  deliveredTo: "",
});

async function findSchedule({ db, org }, id) {
  const found = await schedulesOf(db, org.id).where("schedules.id", "=", id).executeTakeFirst();
  if (!found) throw notFound();
  return found;
}

async function checkForm({ db, org }, templateId) {
  const form = await findTemplate(db, org.id, templateId);
  if (!form) throw invalid({ templateId: problem("unknown_form") });
  if (!form.active) throw invalid({ templateId: { key: "reminders:form_retired" } });
}

async function checkAudience(tx, { areaIds, shiftIds }) {
  await checkAreaIds(tx, areaIds);
  await checkShifts(tx, shiftIds, "shiftIds");
}

/** A schedule holds the country whose holidays it skips, so that its own row says when it falls due. */
const withCountry = ({ skipHolidays, ...schedule }, org) => ({
  ...schedule,
  holidaysOf: skipHolidays ? org.country : null,
});

const listsOf = ({ areaIds, shiftIds, weekdays }) => ({
  areaIds: JSON.stringify(areaIds),
  shiftIds: JSON.stringify(shiftIds),
  weekdays: weekdays && JSON.stringify(weekdays),
});

const announce = (tx) => signalMembers(tx, "schedules", "reminders");

function saved(tx, id) {
  announce(tx);
  return findSchedule(tx, id);
}

/**
 * Adds a schedule. If the `clientId` was used before, it returns the schedule that was made then.
 */
export async function addSchedule(tx, given) {
  const earlier = await tx.db
    .selectFrom("schedules")
    .select("id")
    .where("orgId", "=", tx.org.id)
    .where("clientId", "=", given.clientId ?? null)
    .executeTakeFirst();
  if (earlier) return { created: false, row: await findSchedule(tx, earlier.id) };
  await checkForm(tx, given.templateId);
  await checkAudience(tx, given);
  const schedule = {
    ...withCountry(given, tx.org),
    id: v7(),
    timezone: given.timezone ?? tx.org.timezone,
  };
  await tx.db
    .insertInto("schedules")
    .values({
      ...schedule,
      ...startingAt(schedule, tx.now),
      orgId: tx.org.id,
      ...listsOf(schedule),
    })
    .execute();
  return { created: true, row: await saved(tx, schedule.id) };
}

/**
 * Deletes answers that were given ahead of time. Call it when their occurrences will never come.
 */
const dropEarlyAnswers = ({ db, now }, id) =>
  db.deleteFrom("reminderAnswers").where("scheduleId", "=", id).where("dueAt", ">", now).execute();

export async function changeSchedule(tx, id, change) {
  const before = await findSchedule(tx, id);
  const skipHolidays = before.holidaysOf !== null;
  const { data, error } = wholeSchedule.safeParse({ ...before, skipHolidays, ...change });
  if (error) throw invalid(fieldProblems(error));
  const after = withCountry(data, tx.org);
  const differs = (field) => !isDeepStrictEqual(after[field], before[field]);
  if (differs("templateId")) await checkForm(tx, after.templateId);
  await checkAudience(tx, change);

  const reshaped = [...TIMING, "templateId"].some(differs);
  if (reshaped) await dropEarlyAnswers(tx, id);
  await tx.db
    .updateTable("schedules")
    .set({
      ...after,
      ...((reshaped || differs("active")) && startingAt(after, tx.now + 1)),
      ...listsOf(after),
    })
    .where("id", "=", id)
    .execute();
  return saved(tx, id);
}

/** The row stays, since past reminders go on counting in Analytics under its form's name. */
export async function deleteSchedule(tx, id) {
  await findSchedule(tx, id);
  await dropEarlyAnswers(tx, id);
  await tx.db
    .updateTable("schedules")
    .set({ active: false, openDueAt: null, deletedAt: tx.now })
    .where("id", "=", id)
    .execute();
  announce(tx);
}

/** Schedules follow the changed organisation's holidays, and its time zone if they were on it. */
export async function moveSchedulesTo(tx, org) {
  for (const { id, timezone } of await schedulesOf(tx.db, org.id).execute()) {
    const change = timezone === tx.org.timezone ? { timezone: org.timezone } : {};
    await changeSchedule({ ...tx, org }, id, change);
  }
}
