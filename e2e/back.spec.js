import { addPhoto, button } from "./support/reporting.js";
import { DESKTOP, expect, test } from "./support/test.js";
import { cards, dialog, tab, textbox } from "./support/triage.js";

/** Playwright's own goBack waits for a navigation, which a caught Back never becomes. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

async function typeCause({ page, plant, signIn }) {
  await plant.report(plant.employee);
  await signIn(plant.supervisor, "home");
  await tab(page, "Inbox").click();
  await cards(page).click();
  await button(page, "Record cause").click();
  await textbox(page, "Why did it happen?").fill("The seal wore out");
}

const expectCauseKept = (page) =>
  expect(textbox(page, "Why did it happen?")).toHaveValue("The seal wore out");

test("Back closes a sheet or a photo, and only then leaves the screen", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, "home");
  await button(page, "Report an unsafe condition").click();
  await addPhoto(page);
  for (const opener of [/^Work area/, "Photo 1 of 1"]) {
    await button(page, opener).click();
    await expect(dialog(page)).toBeVisible();
    await pressBack(page);
    await expect(dialog(page)).toHaveCount(0);
    await expect(button(page, "Submit")).toBeVisible();
  }
  await pressBack(page);
  await expect(page).toHaveURL(/\/home$/);
});

test("Back closes only the upper of two sheets", async ({ page, plant, signIn }) => {
  await signIn(plant.manager, "home");
  await tab(page, "Inbox").click();
  await button(page, "Filters").click();
  await button(page, /^Work area/).click();
  await expect(page.getByRole("dialog", { name: "Work area" })).toBeVisible();
  await pressBack(page);
  await expect(page.getByRole("dialog", { name: "Work area" })).toHaveCount(0);
  await expect(page.getByRole("dialog", { name: "Filters" })).toBeVisible();
  await expect(page).toHaveURL(/\/inbox$/);
});

test("after a reload, an editor returns to its report and a report to its list", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const { id } = await plant.report(plant.employee);
  await signIn(plant.supervisor, `action-editor?reportId=${id}`);
  await textbox(page, "What must be done?").fill("Replace the seal");
  await button(page, "Assign action").click();
  await expect(page.getByRole("heading", { name: "Report #1" })).toBeVisible();
  await expect(button(page, "Replace the seal")).toBeVisible();
  await button(page, "Back").click();
  await expect(page).toHaveURL(/\/inbox$/);

  const author = await pageFor(plant.employee, `reports/${id}`);
  await button(author, "Back").click();
  await expect(author).toHaveURL(/\/my-reports$/);
});

test("after a reload, the setup screens lead back through their lists to Settings", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin/invite");
  await textbox(page, "Email").fill("nuria@north.example");
  await button(page, "Invite").click();
  await expect(button(page, /nuria@north.example/)).toBeVisible();

  for (const [start, ...way] of [
    [`admin/forms/edit?id=${plant.form.id}`, "Forms", "Admin setup", "Settings"],
    ["reminders/edit", "Reminder schedules", "Settings"],
    ["course-editor?topic=heights", "Training", "Settings"],
  ]) {
    await page.goto(start);
    for (const name of way) {
      await button(page, "Back").click();
      await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
    }
  }
});

test.describe("on a desktop", () => {
  test.use({ viewport: DESKTOP });

  test("Back asks before it drops what was typed in a sheet", async ({ page, plant, signIn }) => {
    await typeCause({ page, plant, signIn });
    await pressBack(page);
    await button(page, "Keep editing").click();
    await expectCauseKept(page);
    await pressBack(page);
    await button(page, "Discard").click();
    await expect(dialog(page)).toHaveCount(0);
    await expect(page.getByRole("heading", { name: "Report #1" })).toBeVisible();
  });

  test("narrowing the window keeps the open report and what was typed there", async ({
    page,
    plant,
    signIn,
  }) => {
    await typeCause({ page, plant, signIn });
    await page.setViewportSize({ width: 800, height: 1280 });
    await expect(page.getByPlaceholder("Search text or number")).toBeHidden();
    await expectCauseKept(page);
    await page.keyboard.press("Escape");
    await button(page, "Discard").click();
    await button(page, "Put this report away").click();
    await expect(cards(page)).toBeVisible();
  });
});

test.describe("in a browser that lets no page catch Back", () => {
  test.beforeEach(({ page }) => page.addInitScript(() => (window.navigation = undefined)));

  test("Back asks before it drops what was typed in a sheet", async ({ page, plant, signIn }) => {
    await typeCause({ page, plant, signIn });
    await pressBack(page);
    await button(page, "Keep editing").click();
    await expectCauseKept(page);
    await expect(page).toHaveURL(/\/reports\//);
    await pressBack(page);
    await button(page, "Discard").click();
    await expect(cards(page)).toBeVisible();
    await expect(dialog(page)).toHaveCount(0);
  });

  test("a tab's sheet does not stay over another tab", async ({ page, plant, signIn }) => {
    await signIn(plant.manager, "home");
    await tab(page, "Inbox").click();
    await button(page, "Filters").click();
    await expect(dialog(page)).toBeVisible();
    await pressBack(page);
    await expect(page).toHaveURL(/\/home$/);
    await expect(dialog(page)).toHaveCount(0);
  });
});
