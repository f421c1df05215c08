import { createPlant } from "../support/plant.js";

/** A time on a day of March 2027 in Bogotá. The 1st is a Monday, and the 5th a Friday. */
export const march = (day, time = "09:00") =>
  new Date(`2027-03-${String(day).padStart(2, "0")}T${time}-05:00`).toISOString();

export const MONDAY = march(1);

/** A plant whose Warehouse is reminded of one form on Fridays at 09:00. */
export async function withFridayCheck(server) {
  const plant = await createPlant(server);
  const template = await plant.addForm("Weekly condition check", "general");
  const fridays = { templateId: template.id, rule: "weekly", weekday: 5, hourLocal: 9 };
  const schedule = await plant.manager.post("/schedules", {
    ...fridays,
    areaIds: [plant.warehouse.id],
  });
  const check = (person, given) => plant.report(person, { template, ...given });
  return { ...plant, template, fridays, schedule, check };
}

export const dueOnHome = async (person) =>
  (await person.get("/reminders")).items.map(({ dueAt }) => dueAt);

export const storedDues = (server) =>
  server.ctx.db.selectFrom("reminderDues").selectAll().orderBy("dueAt").orderBy("userId").execute();
