import { button, shown } from "./support/reporting.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";
import { dialog, pick, radio, tab, textbox, timeline } from "./support/triage.js";

/* Each kind from report to closed. Everyone keeps their own browser open, and never reloads it. */

async function startForm({ plant, signIn }, starter) {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  const form = await plant.admin.post("/templates/starters", { starter, language: "en" });
  return signIn(plant.employee, `report?templateId=${form.id}`);
}

async function assign(page, title) {
  await button(page, "Add action").click();
  await textbox(page, "What must be done?").fill(title);
  await pick(page, "Responsible person", /Carlos Colleague/);
  await button(page, "Assign action").click();
  await expect(shown(page, "Waiting for Carlos Colleague")).toBeVisible();
}

async function finish(page, title) {
  await button(page, title).click();
  await button(page, "Mark done").click();
  await expect(button(page, title)).toBeHidden();
}

async function close(page) {
  await button(page, "Close report").click();
  await radio(page, "Yes, it worked").click();
  await button(dialog(page), "Close report").click();
  await expect(timeline(page)).toContainText("Closed: the fix worked");
}

test("an unsafe condition is assigned in five taps, disputed, fixed again and closed", async ({
  plant,
  signIn,
  pageFor,
}) => {
  const supervisor = await pageFor(plant.supervisor, "inbox");
  const owner = await pageFor(plant.colleague, "actions");
  const author = await startForm({ plant, signIn }, "unsafe_condition");
  await textbox(author, "What did you see?").fill("Oil leaks by dock 2");
  await radio(author, /^4 Serious/).click();
  await radio(author, /^No$/).click();
  await button(author, "Submit").click();
  await expect(shown(author, "Waiting for the supervisor of Warehouse")).toBeVisible();

  const taps = await countTaps(supervisor);
  await button(supervisor, /^Oil leaks by dock 2/).click();
  await assign(supervisor, "Tighten the hose");
  expect(await taps()).toBeLessThanOrEqual(5);
  await finish(owner, "Tighten the hose");

  await expect(shown(author, "You have 14 days left to answer")).toBeVisible();
  await expectAccessible(author);
  await button(author, "Not fixed").click();
  await textbox(author, "What is still wrong?").fill("It drips again");
  await button(author, "Send back").click();

  await expect(shown(supervisor, "The fix was disputed: “It drips again”")).toBeVisible();
  await assign(supervisor, "Replace the hose");
  await finish(owner, "Replace the hose");
  await button(author, "It is fixed").click();
  await expect(shown(supervisor, "The fix was confirmed")).toBeVisible();
  await close(supervisor);

  await expect(shown(author, "Thank you for reporting it")).toBeVisible();
  await expect(timeline(author).getByRole("listitem")).toContainText([
    "Report sent",
    "Review started",
    "Tighten the hose · Carlos Colleague",
    "Resolved",
    "Disputed: it is not fixed",
    "Replace the hose",
    "Resolved",
    "The author confirmed the fix",
    "Closed: the fix worked",
  ]);
});

test("a hazard gets its risk from its answers, a cause, a fix and a remaining risk", async ({
  plant,
  signIn,
  pageFor,
}) => {
  const author = await startForm({ plant, signIn }, "hazard");
  await pick(author, "What kind of hazard", /^Machines and tools/);
  await textbox(author, "What could harm people?").fill("Unguarded belt");
  for (const answer of [
    "Several times a shift",
    /^An injury with time off/,
    "The protection is weak",
  ]) {
    await radio(author, answer).click();
  }
  await author.getByRole("switch", { name: /Hide my name/ }).click();
  await pick(author, "Work area", "Warehouse");
  await button(author, "Submit").click();

  const supervisor = await pageFor(plant.supervisor, "inbox");
  const taps = await countTaps(supervisor);
  await button(supervisor, /^Unguarded belt.*Machines and tools/).click();
  await button(supervisor, "Assess risk").click();
  await expect(dialog(supervisor)).toContainText("Level II, score 450");
  await expectAccessible(supervisor);
  await button(supervisor, "Save").click();
  await expect(shown(supervisor, "Risk II · 450")).toBeVisible();
  await expect(shown(supervisor, /^Correct it now/)).toBeVisible();
  expect(await taps()).toBe(3);

  await button(supervisor, "Record cause").click();
  await radio(supervisor, "Missed maintenance").click();
  await textbox(supervisor, /Why did it happen/).fill("The guard was removed");
  await button(supervisor, "Ask why again").click();
  await supervisor.keyboard.type("Nobody signs off repairs");
  await expectAccessible(supervisor);
  await button(supervisor, "Save").click();
  await expect(shown(supervisor, "2. Nobody signs off repairs")).toBeVisible();
  await assign(supervisor, "Refit the guard");
  await finish(await pageFor(plant.colleague, "actions"), "Refit the guard");

  await expect(shown(supervisor, "Risk before the fix: Level II")).toBeVisible();
  await expect(shown(supervisor, /^Correct it now/)).toHaveCount(0);
  await button(supervisor, "Remaining risk").click();
  await radio(supervisor, "It is well controlled").click();
  await button(supervisor, "Save").click();
  await expect(shown(supervisor, "Remaining risk: Level IV")).toBeVisible();
  await close(supervisor);
  await expect(supervisor.locator("body")).not.toContainText("Elena");
  await expect(timeline(author)).toContainText("Closed: the fix worked");
});

test("a training need is answered by a course, and closed by a manager after a warning", async ({
  plant,
  signIn,
  pageFor,
}) => {
  const author = await startForm({ plant, signIn }, "training_need");
  await pick(author, "What do you need training in", /^First aid/);
  await radio(author, "This month").click();
  await button(author, "Submit").click();

  const supervisor = await pageFor(plant.supervisor, "inbox");
  const taps = await countTaps(supervisor);
  await button(supervisor, /^First aid/).click();
  await button(supervisor, "Plan a course").click();
  await button(supervisor, "Plan course").click();
  await expect(shown(author, "Waiting for Sara Supervisor")).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(5);
  await button(supervisor, /^Add the person who asked/).click();
  await button(supervisor, "Complete course").click();

  const manager = await pageFor(plant.manager, "inbox");
  await tab(manager, "Resolved 1").click();
  await button(manager, /^First aid/).click();
  await button(manager, "Close report").click();
  await expect(dialog(manager)).toContainText("The author has 14 days left to dispute");
  await button(dialog(manager), "Close report").click();
  await expect(dialog(manager).getByRole("alert")).toHaveText(/Choose one of the options/);
  await expectAccessible(manager);
  await manager.keyboard.press("Escape");
  await close(manager);

  await button(author, "The problem is back").click();
  await expect(shown(author, "This will be linked to your earlier report.")).toBeVisible();
});
