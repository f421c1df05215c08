import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { reportGuard } from "../server/test/hazards/story.js";
import { sheetXml } from "../server/test/transfer/register.js";
import { printed } from "./support/paper.js";
import { button } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";
import { radio } from "./support/triage.js";

test("the matrix shows what is assessed and what is not, and is saved as a workbook", async ({
  page,
  plant,
  signIn,
}) => {
  await reportGuard(plant);
  const oil = await plant.report(plant.employee);
  await signIn(plant.supervisor, "analytics");
  await button(page, /^Hazard matrix/).click();
  await expect(
    button(page, /The saw has no guard.*450.*Cutting boards.*Fit a guard/),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, "Export").click();
  await radio(page, "Excel (.xlsx)").click();
  const download = page.waitForEvent("download");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Hazard matrix/ })
    .click();
  expect((await download).suggestedFilename()).toMatch(/^hazard-matrix-.*\.xlsx$/);
  expect(sheetXml(await readFile(await (await download).path()))).toContain("Cutting boards");

  await page.getByText("To assess · 1").click();
  await expect(button(page, /Oil on the floor/)).toBeVisible();
  const factors = { deficiency: "high", exposure: "frequent", consequence: "death" };
  await plant.manager.put(`/reports/${oil.id}/risk`, factors);
  await page.reload();
  await expect(page.getByText("Nothing to assess")).toBeVisible();
});

test("an attendance sheet carries the logo and its own code and version", async ({
  page,
  plant,
  signIn,
}) => {
  const template = await plant.addForm("Training", "training_need");
  const request = await plant.report(plant.employee, { template });
  const course = await plant.admin.post("/training/courses", {
    title: "Work at heights",
    date: "2027-03-01",
    ownerId: plant.manager.user.id,
    reportIds: [request.id],
  });
  await plant.admin.patch("/letterhead/documents/poster", { code: "SST-CA-001" });
  await signIn(plant.admin, "admin");
  await button(page, /^More options/).click();
  await expect(button(page, /^Printed documents/)).toBeInViewport();
  await button(page, /^Printed documents/).click();
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose a logo").click();
  const create = { width: 300, height: 100, channels: 3, background: "teal" };
  const buffer = await sharp({ create }).png().toBuffer();
  await (await choosing).setFiles({ name: "logo.png", mimeType: "image/png", buffer });
  await expect(button(page, "Remove the logo")).toBeVisible();
  await button(page, /^Attendance sheet/).click();
  await page.getByLabel("Document code").fill("SST-FO-012");
  await page.getByLabel("Version", { exact: true }).fill("03");
  await button(page, "Save").click();
  await expect(button(page, /^Attendance sheet.*SST-FO-012/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(`training/${course.id}`);
  await button(page, "Add the person who asked").click();
  const paper = await printed(page, "Print attendance sheet");
  await expect(paper.locator(".letterhead")).toHaveText("Code: SST-FO-012 Version: 03");
  await expect(paper.locator(".letterhead img")).toHaveJSProperty("naturalWidth", 300);
  await expect(paper.getByRole("row")).toHaveCount(17);
  await expect(paper.getByRole("row").nth(1)).toContainText("Elena Employee");
});
