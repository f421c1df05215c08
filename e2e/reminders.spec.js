import { dueOnHome, march, MONDAY, withFridayCheck } from "../server/test/reminders/friday.js";
import {
  addStarter,
  button,
  expectCached,
  expectNothingStored,
  fillPlantForm,
  radio,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { rung, watchNotifications } from "./support/ringing.js";
import { expect, expectAccessible, test } from "./support/test.js";

const REMINDER = /^Weekly condition check due Friday/;
const BANNER = "Reminders only appear in the app";

test.use({ serverOptions: { at: MONDAY } });

/** Moves the clocks of the server and the browser together, and lets the server's jobs run. */
async function travel({ server, page }, time) {
  server.clock.set(time);
  await page.clock.setSystemTime(time);
  await server.runJobs();
}

const devicesOf = (server) => server.ctx.db.selectFrom("devices").selectAll().execute();

/** Opens Home on the Monday, and waits until a change on the server reaches the page. */
async function openHome({ server, page, signIn }) {
  const plant = await withFridayCheck(server);
  await watchNotifications(page);
  await travel({ server, page }, MONDAY);
  await signIn(plant.employee);
  await plant.admin.patch("/org", { name: "Plant Live" });
  await expect(shown(page, /Plant Live/)).toBeVisible();
  return plant;
}

test.describe("with notifications allowed", () => {
  test.use({ permissions: ["notifications"] });

  test("acceptance 9: the push comes on Friday at 09:00, and the report clears Home", async ({
    server,
    page,
    signIn,
  }) => {
    const plant = await openHome({ server, page, signIn });
    await expect.poll(() => devicesOf(server)).toHaveLength(1);
    await travel({ server, page }, march(5, "08:59"));
    expect(await rung(page)).toEqual([]);

    await travel({ server, page }, march(5));
    await expect.poll(() => rung(page)).toEqual(["Weekly condition check"]);
    await expect(button(page, REMINDER)).toBeVisible();
    await expect(shown(page, BANNER)).toHaveCount(0);
    await expectAccessible(page);

    await page.evaluate(() => window.rung[0].dispatchEvent(new Event("click")));
    await fillPlantForm(page);
    await button(page, "Submit").click();
    await expect(page.getByRole("heading", { name: /#\d/ })).toBeVisible();
    await button(page, "Back").click();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await expect(button(page, REMINDER)).toHaveCount(0);
    expect(await dueOnHome(plant.employee)).toEqual([]);
    expect(await rung(page)).toHaveLength(1);
  });

  test("switched off, a reminder only shows, and Nothing to report clears it", async ({
    server,
    page,
    signIn,
  }) => {
    const plant = await openHome({ server, page, signIn });
    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("switch", { name: /^Notifications/ }).click();
    await expect.poll(async () => (await plant.employee.get("/me")).user.pushEnabled).toBe(false);
    await page.getByRole("tab", { name: "Home" }).click();

    await travel({ server, page }, march(5));
    await button(page, /^Nothing to report/).click();
    await expect(button(page, REMINDER)).toHaveCount(0);
    expect(await rung(page)).toEqual([]);
    expect((await plant.manager.get("/reports")).items).toEqual([]);
  });
});

test("acceptance 10: with permission denied there is no push, but a banner and the reminder", async ({
  server,
  page,
  signIn,
  context,
}) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openHome({ server, page, signIn });
  await travel({ server, page }, march(5));
  await expect(button(page, REMINDER)).toBeVisible();
  await expect(shown(page, BANNER)).toBeVisible();
  expect([await rung(page), await devicesOf(server)]).toEqual([[], []]);
  await expectAccessible(page);
});

test("a report queued offline clears its reminder", async ({ server, page, signIn, context }) => {
  const plant = await openHome({ server, page, signIn });
  await travel({ server, page }, march(5));
  await expectCached(page, plant.template.questions[0].id);
  await button(page, REMINDER).click();
  await context.setOffline(true);
  await fillPlantForm(page);
  await button(page, "Submit").click();
  await expect(shown(page, "Will send when online").first()).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect(button(page, REMINDER)).toHaveCount(0);

  await context.setOffline(false);
  await expect.poll(() => dueOnHome(plant.employee)).toEqual([]);
});

test("on a form that is no checklist, no answer is guessed to be good", async ({
  server,
  page,
  signIn,
}) => {
  const plant = await openHome({ server, page, signIn });
  const { id, ...form } = await addStarter(plant, "weekly_check");
  const questions = form.questions.map((question) => ({ ...question, passValues: null }));
  await plant.admin.put(`/templates/${id}`, { ...form, questions });
  await plant.manager.delete(`/schedules/${plant.schedule.id}`);
  await plant.manager.post("/schedules", { ...plant.fridays, templateId: id });
  await travel({ server, page }, march(5));
  await button(page, REMINDER).click();
  for (const at of [0, 1, 2, 3]) await radio(page, "Yes").nth(at).click();
  for (const name of ["Save draft", "Submit"]) await expect(button(page, name)).toBeInViewport();
  await button(page, /^Nothing to report$/).click();
  await expect(shown(page, "will not be sent to anyone")).toBeVisible();
  await button(page, "All in order").click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect.poll(() => dueOnHome(plant.employee)).toEqual([]);
  await expectNothingStored(page);
  expect(await reportsOf(plant.employee)).toEqual([]);
});

test("a late reminder says how late, and several leave the forms on Home's first screen", async ({
  server,
  page,
  signIn,
}) => {
  const plant = await openHome({ server, page, signIn });
  for (const weekday of [3, 4])
    await plant.manager.post("/schedules", { ...plant.fridays, weekday });
  await travel({ server, page }, march(9));
  await page.reload();
  await expect(button(page, /^Weekly condition check is 6 days late/)).toBeVisible();
  await expect(button(page, /^Unsafe condition/)).toBeInViewport();
  await button(page, "Show all 3").click();
  await expect(button(page, /days late/)).toHaveCount(3);
});

test("a manager adds, changes, pauses and deletes a schedule", async ({ page, plant, signIn }) => {
  async function choose(field, option, role = "radio") {
    await button(page, new RegExp(`^${field}`)).click();
    await page.getByRole("dialog").getByRole(role, { name: option, exact: true }).click();
  }
  await signIn(plant.manager, "reminders");
  await expect(shown(page, "No reminders are scheduled")).toBeVisible();
  await button(page, "Add a schedule").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveCount(1);
  await expectAccessible(page);

  await choose("Form", "Unsafe condition");
  await choose("Work areas", "Warehouse", "checkbox");
  await button(page, "Done").click();
  await button(page, "Save").click();
  const card = button(page, /^Unsafe condition/);
  await expect(card).toContainText(/Every Friday at 09:00.*Warehouse.*Next: 5 Mar/);
  await expectAccessible(page);

  await card.click();
  await page.getByRole("radio", { name: "Monthly" }).click();
  await choose("Day of the month", "31");
  await choose("Time", "07:00");
  await page.getByRole("switch", { name: /^Active/ }).click();
  await button(page, "Save").click();
  await expect(card).toContainText(/Day 31 of each month at 07:00.*Paused/);
  expect((await plant.manager.get("/schedules")).items).toMatchObject([
    { weekday: null, dayOfMonth: 31, hourLocal: 7, areaIds: [plant.warehouse.id], active: false },
  ]);

  await card.click();
  await button(page, "Delete schedule").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(shown(page, "No reminders are scheduled")).toBeVisible();
});
