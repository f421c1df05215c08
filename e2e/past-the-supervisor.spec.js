import {
  addStarter,
  button,
  expectSent,
  fillPlantForm,
  formPath,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";
import { cards, dialog, pick, textbox, timeline } from "./support/triage.js";

const toggle = (page, name) => page.getByRole("switch", { name });

test("a report for management stays from the supervisor until its author agrees", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await signIn(plant.employee, formPath(plant));
  await toggle(page, /^Management only/).click();
  await expect(shown(page, "Only managers and administrators will read it.")).toBeVisible();
  await fillPlantForm(page, "We are told to bypass the sensor");
  await button(page, "Submit").click();
  await expectSent(page);
  await expect(shown(page, "Waiting for a manager")).toBeVisible();
  const supervisor = await pageFor(plant.supervisor, "inbox");
  await expect(shown(supervisor, "No new reports")).toBeVisible();

  const manager = await pageFor(plant.manager, "inbox");
  await cards(manager).filter({ hasText: "Management only" }).click();
  await button(manager, "Pass to the supervisor").click();
  await button(manager, "Ask the author").click();
  await button(page, "Keep it with management").click();
  await expect(shown(manager, "The author wants it kept with management")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Pass it on").click();
  await expect(dialog(page)).toContainText("The supervisor of Warehouse will see your name");
  await button(page, "I agree").click();
  await expect(timeline(page)).toContainText("The author agreed");
  await cards(supervisor).filter({ hasText: "bypass the sensor" }).click();
  await expect(timeline(supervisor).getByRole("listitem")).toHaveCount(1);
});

test("a psychosocial hazard suggests management only, and an admin can set it for a form", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const hazard = await addStarter(plant, "hazard");
  await signIn(plant.employee, `report?templateId=${hazard.id}`);
  await pick(page, "What kind of hazard", /^Stress, workload/);
  await button(page, "Send to management only").click();
  await expect(toggle(page, /^Management only/)).toBeChecked();

  const admin = await pageFor(plant.admin, `admin/forms/edit?id=${plant.form.id}`);
  await toggle(admin, /^For management only/).click();
  await button(admin, "Save form").click();
  await expect(shown(admin, "Form saved")).toBeVisible();
  await page.goto(formPath(plant));
  await expect(shown(page, "This form is for management only")).toBeVisible();
  await expect(toggle(page, /^Management only/)).toHaveCount(0);
  await fillPlantForm(page);
  await button(page, "Submit").click();
  await expectSent(page);
  expect(await reportsOf(plant.employee)).toMatchObject([{ managementOnly: true }]);
});

test("a rejection gets a second look, beside a note that its author never sees", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const { id } = await plant.report(plant.employee, { severity: 4 });
  const supervisor = await pageFor(plant.supervisor, `reports/${id}`);
  await toggle(supervisor, /^Internal note/).click();
  await textbox(supervisor, "Add an internal note").fill("They always exaggerate");
  await supervisor.reload();
  await expect(textbox(supervisor, "Add an internal note")).toHaveValue("They always exaggerate");
  await button(supervisor, "Save internal note").click();
  await expect(shown(supervisor, "Internal note: hidden from the author")).toBeVisible();
  await expectAccessible(supervisor);
  await plant.supervisor.post(`/reports/${id}/status`, {
    to: "rejected",
    note: "It is only water",
  });

  await signIn(plant.employee, `reports/${id}`);
  await expect(shown(page, "You have 14 days to ask management")).toBeVisible();
  await expect(shown(page, "exaggerate")).toHaveCount(0);
  await button(page, "Ask for a second look").click();
  await textbox(page, "What was missed?").fill("Two people slipped on it");
  await dialog(page).getByRole("button", { name: "Send" }).click();
  await expect(page.getByRole("heading", { name: "Report #2" })).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, "Second look: #2")).toBeVisible();
  await expect(button(page, "Ask for a second look")).toHaveCount(0);

  const manager = await pageFor(plant.manager, "notifications");
  await expect(shown(manager, "A supervisor rejected a report")).toBeVisible();
  await button(manager, /An author asks for a second look/).click();
  await button(manager, "Start review").click();
  await expect(timeline(manager)).toContainText(/Two people slipped on it.*Review started/s);
  await manager.goto("analytics");
  await button(manager, "Warehouse: 1, 1 taken up").click();
  await expect(cards(manager)).toContainText("Second look");
});
