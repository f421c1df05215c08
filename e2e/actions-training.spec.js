import { addTrainingForm } from "../server/test/actions/support.js";
import { button } from "./support/find.js";
import { expect, expectAccessible, test } from "./support/test.js";
import { pick } from "./support/triage.js";

test("one course answers a topic's requests and names no hidden author", async ({
  page,
  plant,
  signIn,
}) => {
  const ask = await addTrainingForm(plant);
  const areaId = plant.warehouse.id;
  const reports = [
    await ask(plant.employee, "forklift"),
    await ask(plant.colleague, "forklift", { confidential: true, areaId }),
    await ask(plant.otherEmployee, "forklift", { areaId }),
  ];
  await ask(plant.otherEmployee, "first_aid");
  await signIn(plant.supervisor, "inbox");
  await expect(button(page, /3 asked for this/)).toHaveCount(3);
  await page.goto("training");
  const topic = page.getByRole("button", { name: "Forklifts and vehicles" });
  await expect(topic).toContainText("3 requests");
  await expect(page.getByText("First aid")).toHaveCount(0);
  await expectAccessible(page);

  await topic.click();
  await expect(page.getByRole("switch", { name: "Name hidden" })).toBeChecked();
  await page.getByRole("switch", { name: "Esteban Employee" }).click();
  await expectAccessible(page);
  await button(page, "Plan course").click();

  await button(page, "Complete course").click();
  await expect(page.getByText("Choose who attended")).toBeVisible();
  await button(page, "Add the person who asked").click();
  await expect(page.getByText("Carlos")).toHaveCount(0);
  await page.getByRole("button", { name: "Who attended" }).click();
  await page.getByRole("checkbox", { name: "Marta Manager" }).click();
  await button(page, "Done").click();
  await expectAccessible(page);
  await button(page, "Complete course").click();
  await expect(page.getByText("2 attended")).toBeVisible();

  const after = await Promise.all(reports.map(({ id }) => plant.manager.get(`/reports/${id}`)));
  expect(after.map((report) => report.status)).toEqual(["resolved", "resolved", "submitted"]);
  await button(page, "Back").click();
  await expect(topic).toContainText("1 request");
  await page.getByRole("tab", { name: "Completed" }).click();
  await expect(topic).toContainText("2 attended");
});

test("a supervisor who handles only part of a course is told who can complete it", async ({
  page,
  plant,
  signIn,
}) => {
  const ask = await addTrainingForm(plant);
  const reports = [
    await ask(plant.employee, "forklift"),
    await ask(plant.otherEmployee, "forklift"),
  ];
  const { id } = await plant.manager.post("/training/courses", {
    title: "Forklift refresher",
    ownerId: plant.manager.user.id,
    date: "2040-01-01",
    reportIds: reports.map((report) => report.id),
  });
  await signIn(plant.supervisor, `training/${id}`);
  await expect(page.getByText("or a manager records who attended")).toBeVisible();
  await expect(button(page, "Complete course")).toBeHidden();
});

test("the planner reads what was asked, and an employee who runs the course completes it", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const ask = await addTrainingForm(plant);
  await ask(plant.employee, "first_aid");
  await ask(plant.colleague, "First aid");
  await signIn(plant.supervisor, "training");
  await button(page, /First aid.*2 requests/).click();
  await expect(page.getByRole("switch", { name: /How soon: Before/ })).toHaveCount(2);
  await pick(page, "Responsible person", "Esteban Employee");
  await button(page, "Plan course").click();
  await expect(button(page, "Complete course")).toBeVisible();

  const trainer = await pageFor(plant.otherEmployee, "actions");
  await button(trainer, /First aid/)
    .first()
    .click();
  await button(trainer, /Part of a training course/).click();
  await trainer.getByRole("button", { name: "Who attended" }).click();
  await trainer.getByRole("checkbox", { name: "Elena Employee" }).click();
  await button(trainer, "Done").click();
  await button(trainer, "Complete course").click();
  await expect(page.getByText("1 attended")).toBeVisible();
});
