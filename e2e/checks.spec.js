import { readFile } from "node:fs/promises";
import { addChecklist } from "../server/test/checklists/support.js";
import { dueOnHome } from "../server/test/reminders/friday.js";
import { printed } from "./support/paper.js";
import {
  addPhoto,
  addStarter,
  button,
  expectNothingStored,
  radio,
  shown,
} from "./support/reporting.js";
import { expect, test } from "./support/test.js";

const box = (page, name) => page.getByRole("textbox", { name });

test("a check made offline is stored once, and a failure joins the report that is open", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  const { employee, colleague, supervisor } = plant;
  const { check } = await addChecklist(plant);
  const { reportId } = await check(colleague, { brakes: false });
  await signIn(employee);
  await button(page, /^Forklift check/).click();
  await expect(shown(page, /This check carries your name/)).toBeVisible();
  await context.setOffline(true);
  await radio(page, "Yes").first().click();
  await box(page, "Tyre pressure (psi)").fill("99,5");
  await button(page, "Submit").click();
  await expect(shown(page, "Will send when online").first()).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, "Check stored. Everything passed.")).toBeVisible();

  await button(page, /^Forklift check/).click();
  await radio(page, /^No$/).first().click();
  await addPhoto(page);
  await button(page, "Submit").click();
  await expect(shown(page, /added to this report, which was already open/)).toBeVisible();
  await expectNothingStored(page);
  expect((await employee.get("/checks")).items.map(({ passed }) => passed)).toEqual([false, true]);
  expect((await supervisor.get("/reports")).items.map(({ id }) => id)).toEqual([reportId]);
  expect((await supervisor.get(`/reports/${reportId}`)).photos).toHaveLength(1);

  await signIn(supervisor, `reports/${reportId}`);
  await expect(shown(page, "Found again in a check")).toBeVisible();
});

test.describe("on a Monday", () => {
  test.use({ serverOptions: { at: "2027-03-01T12:00:00Z" } });

  test("a checklist's reminder offers a day off and no skip", async ({ page, plant, signIn }) => {
    const { id } = await addStarter(plant, "equipment_check");
    await plant.manager.post("/schedules", { templateId: id, rule: "daily", hourLocal: 9 });
    await signIn(plant.employee);
    await expect(button(page, /^I am off today/)).toBeVisible();
    await expect(button(page, /^Nothing to report/)).toHaveCount(0);
    await button(page, /^I am off today/).click();
    await expect.poll(() => dueOnHome(plant.employee)).toEqual([]);
  });
});

test("an admin says which answers pass", async ({ page, plant, signIn }) => {
  const questions = [
    { kind: "yes_no", label: "Door shut?" },
    { kind: "text", label: "Temperature" },
  ];
  const { id } = await plant.admin.post("/templates", {
    title: "Freezer",
    category: "general",
    questions,
  });
  await signIn(plant.admin, `admin/forms/edit?id=${id}`);
  await button(page, /Door shut/).click();
  await page.getByRole("checkbox", { name: "Yes" }).click();
  await button(page, /^How serious is a failure/).click();
  await radio(page, "4 Serious").click();
  await button(page, /Temperature/).click();
  await button(page, /^Answer with/).click();
  await radio(page, "A number").click();
  await box(page, "Unit").fill("°C");
  await box(page, "Highest value that passes").fill("-17,5");
  await button(page, /^Save/).click();
  const saved = async () => (await plant.admin.get("/templates")).items.at(-1).questions;
  await expect.poll(saved).toMatchObject([
    { passValues: [true], failSeverity: 4 },
    { format: "number", unit: "°C", passMin: null, passMax: -17.5 },
  ]);
});

test("a supervisor goes from the figures to the checks, on paper and in a file", async ({
  page,
  plant,
  signIn,
}) => {
  const { check } = await addChecklist(plant);
  for (const answers of [{}, {}, { oil: "Low", machine: "<b>3</b>" }, {}]) {
    await check(plant.employee, answers);
  }
  await signIn(plant.supervisor, "analytics");
  await button(page, /^Answers by question/).click();
  await button(page, /^Form:/).click();
  await radio(page, "Forklift check").click();
  await expect(page.getByRole("group", { name: "Oil" })).toContainText("Full3 of 475%");
  await button(page, "Back").click();
  await button(page, /^Checks$/).click();
  await expect(button(page, /^Pass rate: 75%/)).toBeVisible();
  await button(page, /^Oil: 1/).click();
  await expect(button(page, /^Forklift check/)).toHaveCount(1);

  await button(page, "Print or export").click();
  const download = page.waitForEvent("download");
  await button(page, /^Spreadsheet/).click();
  const lines = (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
  expect(lines.slice(1)).toEqual([expect.stringContaining("Elena Employee,Failed")]);
  await button(page, "Print or export").click();
  const paper = await printed(page, /^Print The newest/);
  await expect(paper.getByRole("row").last()).toContainText("<b>3</b> · Oil: Low");
});
