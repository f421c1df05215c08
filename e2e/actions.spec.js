import sharp from "sharp";
import { button, field } from "./support/find.js";
import { choosePhotos, expectNothingStored } from "./support/reporting.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";

// 10:00 in Bogotá, for the server and the browser alike.
const NOW = "2027-03-10T15:00:00Z";
test.use({ serverOptions: { at: NOW } });
test.beforeEach(({ context }) => context.clock.install({ time: NOW }));

const card = (page, title) => page.getByRole("button", { name: title });
const shown = (page, words) => page.getByText(words).filter({ visible: true }).first();
const dueDate = (page) => page.getByLabel("Due date");

const assign = (plant, report, given) =>
  plant.supervisor.post(`/reports/${report.id}/actions`, {
    title: "Replace the seal",
    ownerId: plant.supervisor.user.id,
    dueDate: "2027-03-15",
    ...given,
  });

test("acceptance 7: an action due yesterday plans the report and is overdue", async ({
  page,
  plant,
  signIn,
}) => {
  const report = await plant.report(plant.employee, { severity: 4 });
  await signIn(plant.supervisor, `reports/${report.id}`);
  await button(page, "Add action").click();
  await expect(dueDate(page)).toHaveValue("2027-03-13");
  await button(page, "Assign action").click();
  await expect(shown(page, "Fill this in")).toBeVisible();
  await field(page, "What must be done?").fill("Hand out gloves");
  await dueDate(page).fill("2027-03-09");
  await card(page, "Level of control").click();
  await page.getByRole("radio", { name: "Protective equipment" }).click();
  await expect(shown(page, "Protective equipment is the only control")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Assign action").click();

  await expect(card(page, "Hand out gloves")).toContainText("Overdue1 day late");
  await expect(shown(page, "Action planned")).toBeVisible();
  expect(await plant.manager.get(`/reports/${report.id}`)).toMatchObject({
    status: "action_planned",
    actions: [{ overdue: true, controlLevel: "protective_equipment" }],
  });
});

test("acceptance 8: marking every action done resolves the report", async ({
  page,
  plant,
  signIn,
}) => {
  const report = await plant.report(plant.employee);
  await assign(plant, report);
  await assign(plant, report, { title: "Mop the floor" });
  await signIn(plant.supervisor, `reports/${report.id}`);
  for (const [index, title] of ["Replace the seal", "Mop the floor"].entries()) {
    await card(page, title).click();
    await field(page, "What was done").fill("Finished this morning");
    await button(page, "Mark done").click();
    await expect(shown(page, `${index + 1} of 2 done`)).toBeVisible();
  }
  await expect(shown(page, /^Resolved$/)).toBeVisible();
  expect(await plant.manager.get(`/reports/${report.id}`)).toMatchObject({
    status: "resolved",
    resolvedAt: "2027-03-10T15:00:00.000Z",
  });
});

test("from the Inbox, five taps assign an action, and its owner finishes it", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const report = await plant.report(plant.employee, { text: "Private words" });
  const owner = await pageFor(plant.otherEmployee, "home");
  await signIn(plant.supervisor, "inbox");
  const taps = await countTaps(page);
  await card(page, "Private words").click();
  await button(page, "Add action").click();
  await expect(field(page, "What must be done?")).toBeFocused();
  await page.keyboard.type("Replace the seal");
  await card(page, "Responsible person").click();
  await page.getByRole("dialog").getByLabel("Search").fill("esteb");
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveCount(1);
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Esteban Employee" }).click();
  await button(page, "Assign action").click();
  await expect(shown(page, "0 of 1 done")).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(5);

  await card(owner, "My actions").click();
  await expect(card(owner, "Replace the seal")).toContainText("#1 · Warehouse");
  await expectAccessible(owner);
  await card(owner, "Replace the seal").click();
  const canvas = { width: 80, height: 60, channels: 3, background: "teal" };
  const buffer = await sharp({ create: canvas }).jpeg().toBuffer();
  await choosePhotos(owner, "Gallery", [{ name: "seal.jpg", mimeType: "image/jpeg", buffer }]);
  await expect(card(owner, "Photo 1 of 1")).toBeVisible();
  await field(owner, "What was done").fill("New seal fitted");
  await expect(owner.getByText(/Private words|Elena/)).toHaveCount(0);
  await expectAccessible(owner);
  await button(owner, "Mark done").click();
  await expect(shown(owner, "No open actions")).toBeVisible();

  await expect(card(page, "Replace the seal")).toContainText("New seal fitted");
  await expectNothingStored(owner);
  const { status, photos, actions } = await plant.manager.get(`/reports/${report.id}`);
  expect([status, photos[0].actionId]).toEqual(["resolved", actions[0].id]);
});

test("a manager hands on an action whose owner left, moves it and cancels it", async ({
  page,
  plant,
  signIn,
}) => {
  const report = await plant.report(plant.employee);
  await assign(plant, report, { ownerId: plant.colleague.user.id });
  await plant.admin.patch(`/users/${plant.colleague.user.id}`, { active: false });
  await signIn(plant.manager, "actions?view=all");
  await page.getByRole("radio", { name: "Owner has left 1" }).click();
  await expectAccessible(page);
  await card(page, "Replace the seal").click();
  await button(page, "Edit action").click();
  await card(page, "Responsible person").click();
  await page.getByRole("radio", { name: "Sara Supervisor" }).click();
  await page.getByRole("radio", { name: "7 days" }).click();
  await button(page, "Save").click();
  await expect(shown(page, "Fill this in")).toBeVisible();
  await field(page, "Why does the date move?").fill("The part is late");
  await button(page, "Save").click();
  await expect(shown(page, "Due 17 Mar 2027")).toBeVisible();
  await expect(shown(page, "15 Mar 2027")).toBeVisible();

  await button(page, "Cancel action").click();
  await button(page, "Cancel it").click();
  await expect(shown(page, "Fill this in")).toBeVisible();
  await field(page, "Reason").fill("The machine was sold");
  await expectAccessible(page);
  await button(page, "Cancel it").click();
  await card(page, "Report #1").click();
  await expect(shown(page, "Every action was cancelled")).toBeVisible();

  await button(page, "Fixed on the spot").click();
  await field(page, "What was done?").fill("Mopped the floor");
  await expectAccessible(page);
  await button(page, "Record as done").click();
  await expect(shown(page, "1 of 1 done")).toBeVisible();
});

test("offline an action still opens, and a note waits for the connection", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await assign(plant, await plant.report(plant.employee));
  await signIn(plant.supervisor, "actions");
  await card(page, "Replace the seal").waitFor();
  await context.setOffline(true);
  await card(page, "Replace the seal").click();
  await field(page, "What was done").fill("New seal fitted");
  await button(page, "Mark done").click();
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await button(page, "Back").click();
  await card(page, "Replace the seal").click();
  await expect(field(page, "What was done")).toHaveValue("New seal fitted");

  await context.setOffline(false);
  await button(page, "Mark done").click();
  await expect(shown(page, "No open actions")).toBeVisible();
  expect((await plant.manager.get("/actions")).items[0].doneNote).toBe("New seal fitted");
});

test("a note outlasts its action's going to someone else", async ({ page, plant, signIn }) => {
  const report = await plant.report(plant.employee);
  const { id } = await assign(plant, report, { ownerId: plant.otherEmployee.user.id });
  await signIn(plant.otherEmployee, `actions/${id}`);
  await field(page, "What was done").fill("New seal fitted");
  await plant.supervisor.patch(`/actions/${id}`, { ownerId: plant.colleague.user.id });
  await expect(shown(page, "Your note was not saved")).toBeVisible();
  await expect(shown(page, "New seal fitted")).toBeVisible();
  await button(page, "Discard the note").click();
  await expect(shown(page, "New seal fitted")).toBeHidden();
});

for (const [timezoneId, offset] of [
  ["America/Bogota", "-05:00"],
  ["Europe/Madrid", "+01:00"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a due date picked at 00:15 or 23:45 keeps its day", async ({
      page,
      context,
      plant,
      signIn,
    }) => {
      const report = await plant.report(plant.employee);
      await signIn(plant.supervisor, `reports/${report.id}`);
      for (const time of ["00:15", "23:45"]) {
        await context.clock.setSystemTime(`2027-03-11T${time}:00${offset}`);
        await button(page, "Add action").click();
        await field(page, "What must be done?").fill(`Picked at ${time}`);
        await dueDate(page).fill("2027-03-28");
        await button(page, "Assign action").click();
        await expect(card(page, `Picked at ${time}`)).toContainText("Due 28 Mar 2027");
      }
      const { items } = await plant.manager.get("/actions");
      expect(items.map((action) => action.dueDate)).toEqual(["2027-03-28", "2027-03-28"]);
    });
  });
}
