import { DAY, HOUR } from "../server/src/time.js";
import {
  button,
  expectSent,
  fillPlantForm,
  formPath,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { expect, test } from "./support/test.js";
import { cards, pick } from "./support/triage.js";

test.use({ serverOptions: { at: "2027-03-01T15:00:00Z" } });

test("a report past its response time says so to those who handle it", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  const { id } = await plant.report(plant.employee, { text: "Gas leak", severity: 5 });
  await plant.report(plant.employee, { text: "Dim light", severity: 4 });
  await page.clock.install({ time: server.ctx.now() + HOUR });
  await signIn(plant.supervisor, "inbox");
  await expect(cards(page)).toHaveCount(2);
  await expect(shown(page, "Response late")).toHaveCount(0);
  await page.clock.fastForward(HOUR);
  await expect(button(page, /Response late/)).toHaveText([/Gas leak/]);
  await page.goto(`reports/${id}`);
  await expect(shown(page, "Response late")).toBeVisible();
  await button(page, "Start review").click();
  await expect(shown(page, "Response late")).toHaveCount(0);
});

test("nobody is said to be waited for who has left", async ({ page, plant, signIn, pageFor }) => {
  const { admin, employee, supervisor, colleague } = plant;
  const { id } = await plant.report(employee);
  await signIn(employee, `reports/${id}`);
  await expect(shown(page, "Waiting for the supervisor of Warehouse")).toBeVisible();
  const action = { title: "Mop it", ownerId: colleague.user.id, dueDate: "2027-03-05" };
  await supervisor.post(`/reports/${id}/actions`, action);
  for (const { user } of [supervisor, colleague])
    await admin.patch(`/users/${user.id}`, { active: false });
  await page.reload();
  await expect(shown(page, "Waiting for a manager")).toBeVisible();
  await expect(shown(page, "An action's owner has left")).toBeVisible();

  const areas = await pageFor(admin, "admin/areas");
  await expect(button(areas, /No supervisor/)).toHaveText([/Warehouse/]);
});

test("a hidden report goes to no area that its author did not choose", async ({
  page,
  plant,
  signIn,
}) => {
  const hide = page.getByRole("switch", { name: "Hide my name" });
  const ownArea = button(page, "Work area: Warehouse");
  await signIn(plant.employee, formPath(plant));
  await fillPlantForm(page);
  await hide.click();
  await expect(shown(page, "Your own area was left out")).toBeVisible();
  await hide.click();
  await expect(ownArea).toBeVisible();
  await hide.click();
  await button(page, "Submit").click();
  await expectSent(page);

  await page.goto(formPath(plant));
  await fillPlantForm(page);
  await pick(page, "Work area", "Workshop");
  await hide.click();
  await button(page, "Submit").click();
  await expectSent(page);
  const sent = await reportsOf(plant.employee);
  expect(sent.map(({ number, areaName }) => [number, areaName]).sort()).toEqual([
    [1, null],
    [2, "Workshop"],
  ]);
});

test("too late to dispute a fix that nobody closed, the author can report it again", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  const { id } = await plant.report(plant.employee);
  await plant.supervisor.post(`/reports/${id}/spot-fix`, { title: "Mopped up" });
  server.clock.advance(15 * DAY);
  await signIn(plant.employee, `reports/${id}`);
  await button(page, "The problem is back").click();
  await fillPlantForm(page);
  await button(page, "Submit").click();
  await expect(button(page, "Follows #1 · Resolved")).toBeVisible();
});
