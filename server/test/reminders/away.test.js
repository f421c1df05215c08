import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import ICAL from "ical.js";
import { startMailServer } from "../mail/smtp.js";
import { startServer } from "../support/server.js";
import { march, MONDAY, withFridayCheck } from "./friday.js";

test("a due reminder is mailed once to those who owe it and have notifications on", async (t) => {
  const mail = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: mail.url, at: MONDAY });
  const plant = await withFridayCheck(server);
  const areaIds = [plant.warehouse.id];
  await plant.admin.post("/users", { email: "typo@north.example", role: "employee", areaIds });
  await plant.admin.post("/users", { workerId: "1020304050", role: "employee", areaIds });
  await plant.supervisor.patch("/me", { pushEnabled: false });
  server.clock.set(march(4));
  await plant.check(plant.colleague);

  server.clock.set(march(5));
  for (let run = 0; run < 3; run++) await server.runJobs();
  const reminders = mail.inbox.filter(({ subject }) => subject.startsWith("Reminder"));
  assert.deepEqual(
    reminders.map(({ to, subject }) => [to, subject]),
    [[plant.employee.email, "Reminder: Weekly condition check"]],
  );
  assert.ok(reminders[0].text.includes(`${server.url}/app/report?templateId=${plant.template.id}`));
});

async function entriesOf(person) {
  const file = String(await person.get("/reminders/calendar.ics"));
  return new ICAL.Component(ICAL.parse(file)).getAllSubcomponents("vevent");
}

test("the calendar file holds one's own schedules, each with an alarm, while notifications are on", async (t) => {
  const plant = await withFridayCheck(await startServer(t, { at: MONDAY }));
  const title = "Ladders; ropes, and\\more";
  const { id: templateId } = await plant.addForm(title, "general");
  await plant.manager.post("/schedules", { ...plant.fridays, templateId });
  const titlesOf = async (person) =>
    (await entriesOf(person)).map((entry) => entry.getFirstPropertyValue("summary"));
  assert.deepEqual(await titlesOf(plant.employee), ["Weekly condition check", title]);
  assert.deepEqual(await titlesOf(plant.otherEmployee), [title]);

  const [entry] = await entriesOf(plant.employee);
  const alarm = entry.getFirstSubcomponent("valarm");
  assert.equal(alarm.getFirstPropertyValue("trigger").toSeconds() + 0, 0);

  await plant.employee.patch("/me", { pushEnabled: false });
  assert.equal((await plant.employee.send("GET", "/reminders/calendar.ics")).status, 409);
});

test("another program reads from the calendar file the times at which the schedule fires", async (t) => {
  const server = await startServer(t, { at: MONDAY, rateLimit: false });
  const plant = await withFridayCheck(server);
  const timings = fc.record({
    rule: fc.constantFrom("daily", "daily", "weekly", "monthly"),
    weekdays: fc.constantFrom(null, [1, 2, 3, 4, 5], [1, 7]),
    skipHolidays: fc.boolean(),
    weekday: fc.integer({ min: 1, max: 7 }),
    dayOfMonth: fc.constantFrom(1, 15, 28, 31),
    // Calendars differ over an hour that a clock skips or repeats.
    hourLocal: fc.integer({ min: 4, max: 23 }),
    timezone: fc.constantFrom("America/Bogota", "Europe/Madrid", "Asia/Calcutta", "UTC"),
  });
  async function agrees(timing) {
    await plant.manager.patch(`/schedules/${plant.schedule.id}`, timing);
    const { items } = await plant.employee.get("/reminders/coming");
    const series = new ICAL.Event((await entriesOf(plant.employee))[0]).iterator();
    assert.deepEqual(
      items.map(() => series.next().toJSDate().toISOString()),
      items.map(({ dueAt }) => dueAt),
    );
  }
  await fc.assert(fc.asyncProperty(timings, agrees), { seed: 16, numRuns: 25 });

  // ical.js cannot expand "the last of these days that the month has".
  await plant.manager.patch(`/schedules/${plant.schedule.id}`, { rule: "monthly", dayOfMonth: 30 });
  const [entry] = await entriesOf(plant.employee);
  assert.deepEqual(entry.getFirstPropertyValue("rrule").parts, {
    BYMONTHDAY: [28, 29, 30],
    BYSETPOS: [-1],
  });
});
