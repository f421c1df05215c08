import { fieldProblems, problem } from "@osr/domain/fields";
import { wholeSchedule } from "@osr/domain/reminders";
import { v7 } from "uuid";
import { signalMembers } from "../live/signals.js";
import { checkAreaIds } from "../areas/areas.js";
import { invalid, notFound } from "../refusal.js";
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

const announce = (tx) => signalMembers(tx, "schedules", "reminders");

function saved(tx, id) {
  announce(tx);
  return findSchedule(tx, id);
}

/** A repeated `clientId` gives the schedule that it made. */
export async function addSchedule(tx, given) {
  const earlier = await tx.db
    .selectFrom("schedules")
    .select("id")
    .where("orgId", "=", tx.org.id)
    .where("clientId", "=", given.clientId ?? null)
    .executeTakeFirst();
  if (earlier) return { created: false, row: await findSchedule(tx, earlier.id) };
  await checkForm(tx, given.templateId);
  await checkAreaIds(tx, given.areaIds);
  const schedule = { ...given, id: v7(), timezone: given.timezone ?? tx.org.timezone };
  await tx.db
    .insertInto("schedules")
    .values({
      ...schedule,
      ...startingAt(schedule, tx.now),
      orgId: tx.org.id,
      areaIds: JSON.stringify(schedule.areaIds),
    })
    .execute();
  return { created: true, row: await saved(tx, schedule.id) };
}

/** For when the occurrences that they answered will never come. */
const dropEarlyAnswers = ({ db, now }, id) =>
  db.deleteFrom("reminderAnswers").where("scheduleId", "=", id).where("dueAt", ">", now).execute();

export async function changeSchedule(tx, id, change) {
  const before = await findSchedule(tx, id);
  const { data: after, error } = wholeSchedule.safeParse({ ...before, ...change });
  if (error) throw invalid(fieldProblems(error));
  const differs = (field) => after[field] !== before[field];
  if (differs("templateId")) await checkForm(tx, after.templateId);
  await checkAreaIds(tx, change.areaIds);

  const reshaped = [...TIMING, "templateId"].some(differs);
  if (reshaped) await dropEarlyAnswers(tx, id);
  await tx.db
    .updateTable("schedules")
    .set({
      ...after,
      ...((reshaped || differs("active")) && startingAt(after, tx.now + 1)),
      areaIds: JSON.stringify(after.areaIds),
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

/** Schedules on the organisation's time zone move with it. */
export async function moveSchedulesTo(tx, timezone) {
  const local = schedulesOf(tx.db, tx.org.id).where("timezone", "=", tx.org.timezone);
  for (const { id } of await local.execute()) await changeSchedule(tx, id, { timezone });
}
