import { button as exactly } from "./support/find.js";
import { button, shown } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";
import { cards, dialog, pick, radio, tab, textbox, timeline } from "./support/triage.js";

const LAPTOP = { width: 1366, height: 768 };
const LEAST_ROWS = 15;

const review = (by, { id }) => by.post(`/reports/${id}/status`, { to: "in_review" });
const tick = (page, name) => page.getByRole("checkbox", { name: `Choose ${name}`, exact: true });

test("a report is taken, handed on and found again, and its author reads who has it", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const partner = await plant.invite("partner", "supervisor", [plant.warehouse], "Pablo Partner");
  const forklift = await plant.addForm("Forklift check", "general");
  const report = await plant.report(plant.employee);
  await review(
    partner,
    await plant.report(plant.employee, { text: "Horn is dead", template: forklift }),
  );
  const author = await pageFor(plant.employee, `reports/${report.id}`);

  await signIn(plant.supervisor, `reports/${report.id}`);
  await button(page, "Start review").click();
  await expect(shown(page, "You have this report")).toBeVisible();
  await expect(shown(author, "Waiting for Sara Supervisor")).toBeVisible();
  await button(page, "Hand on").click();
  await expect(page.getByRole("radio")).toHaveText([/admin/, /Marta/, /Pablo/, /Sara/, /Nobody/]);
  await radio(page, /Pablo/).click();
  await expect(shown(page, "Waiting for Pablo Partner")).toBeVisible();
  await expect(timeline(page)).toContainText("Handed on");
  await button(page, "Take it").click();
  await expect(shown(page, "You have this report")).toBeVisible();

  await exactly(page, "Back").click();
  await button(page, "Filters").click();
  await radio(page, "Mine").click();
  await button(page, "Show reports").click();
  await expect(cards(page)).toHaveText([/Oil on the floor.*Sara Supervisor/]);
  await button(page, "Remove filter: Mine").click();
  await button(page, "Filters").click();
  await pick(page, "Form", "Forklift check");
  await button(page, "Show reports").click();
  await expect(cards(page)).toHaveText([/Horn is dead/]);
});

test("a cover opens a colleague's area on an open screen, and closes it again", async ({
  page,
  plant,
  server,
  signIn,
  pageFor,
}) => {
  await plant.report(plant.employee);
  const colleague = await pageFor(plant.otherSupervisor, "inbox");
  await expect(shown(colleague, "No new reports")).toBeVisible();

  await signIn(plant.supervisor, "settings");
  await button(page, /^More options/).click();
  await button(page, /^Cover/).click();
  await button(page, "Arrange cover").click();
  await pick(page, "Who covers", /Simon/);
  const lastDay = new Date(server.clock.now() + 86_400_000).toISOString().slice(0, 10);
  await page.getByLabel("Last day").fill(lastDay);
  await button(dialog(page), "Save").click();
  await expect(shown(page, "Simon Supervisor covers for Sara Supervisor")).toBeVisible();
  await expect(cards(colleague)).toHaveCount(1);
  await expect(shown(colleague, /You cover for Sara Supervisor/)).toBeVisible();

  server.clock.advance(3 * 86_400_000);
  await server.runJobs();
  await expect(shown(colleague, "No new reports")).toBeVisible();
  await expect(shown(page, "No cover is arranged")).toBeVisible();
});

test("deactivating someone offers to hand their work over", async ({ page, plant, signIn }) => {
  const { supervisor, manager } = plant;
  const { id } = await plant.report(plant.employee);
  const action = { title: "Fix the seal", ownerId: supervisor.user.id, dueDate: "2099-01-01" };
  await supervisor.post(`/reports/${id}/actions`, action);
  await signIn(plant.admin, "admin/users");
  await button(page, /Sara Supervisor/).click();
  await button(page, "Deactivate").click();
  await expect(shown(page, "Still open: 1 action · 1 report.")).toBeVisible();
  await pick(page, "Hand their work over to", /Marta/);
  await button(page.getByRole("dialog", { name: /^Deactivate/ }), "Deactivate").click();
  await expect(button(page, /Sara.*Deactivated/)).toBeVisible();
  const { handler, actions } = await manager.get(`/reports/${id}`);
  expect([handler.id, actions[0].ownerId]).toEqual([manager.user.id, manager.user.id]);
});

test("at a desk, tables show many rows beside the open record, and chosen rows move together", async ({
  page,
  plant,
  signIn,
}) => {
  const { admin, manager, supervisor } = plant;
  for (let count = 1; count <= 20; count++) {
    const { id } = await plant.report(plant.employee, {
      text: `Leak ${count} beside the press`,
      danger: count === 7,
    });
    await plant.report(plant.employee, { text: `Loose guard ${count}`, danger: count === 7 });
    const action = { title: `Seal ${count}`, ownerId: supervisor.user.id, dueDate: "2099-01-01" };
    await supervisor.post(`/reports/${id}/actions`, action);
    await admin.post("/users", { email: `worker${count}@north.example` });
  }
  const expectManyRows = () =>
    expect(
      page.getByRole("checkbox", { name: /^Choose (?!all)/ }).nth(LEAST_ROWS - 1),
    ).toBeInViewport({ ratio: 1 });
  const listed = async (query) => (await admin.get(query)).items;
  await page.setViewportSize(LAPTOP);
  await signIn(admin, "inbox");
  await expectManyRows();
  await button(page, /^Loose guard 20/).click();
  await expect(page.getByRole("heading", { name: "Report #40" })).toBeVisible();
  await expectManyRows();
  await expectAccessible(page);

  for (const number of ["#40", "#38", "#36"]) await tick(page, number).click();
  await exactly(page, "Take").click();
  await expect(shown(page, "Done for all 3")).toBeVisible();
  expect(await listed("/reports?handler=me")).toHaveLength(3);
  for (const number of ["#34", "#32"]) await tick(page, number).click();
  await exactly(page, "Route").click();
  await pick(dialog(page), "Work area", "Workshop");
  await exactly(dialog(page), "Route").click();
  await expect(shown(page, "Done for all 2")).toBeVisible();
  expect(await listed(`/reports?areaId=${plant.workshop.id}`)).toHaveLength(2);

  await tab(page, "Actions").click();
  await button(page, /^Seal 1 /).click();
  await expect(page.getByRole("heading", { name: "Corrective action", exact: true })).toBeVisible();
  await expectManyRows();
  for (const title of ["Seal 2", "Seal 3"]) await tick(page, title).click();
  await exactly(page, "Hand over").click();
  await pick(dialog(page), "Give to", /Marta/);
  await exactly(dialog(page), "Hand over").click();
  await expect(dialog(page)).toHaveCount(0);
  expect((await manager.get("/actions?mine=true")).items).toHaveLength(2);

  await tab(page, "Users").click();
  await button(page, /^Carlos/).click();
  await textbox(page, "Name").fill("Carlos Renamed");
  await expectManyRows();
  await expectAccessible(page);
  await button(page, /^Elena/).click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(button(page, /^Carlos Renamed/)).toBeVisible();

  await tab(page, /^Inbox/).click();
  await expect(page.getByRole("heading", { name: "Report #40" })).toBeVisible();
  await expect(tab(page, /^Inbox/)).toHaveAttribute("aria-selected", "true");
});
