import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { button, field } from "./support/find.js";
import { printed } from "./support/paper.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";

const FIXED = "You reported it, we fixed it";
const PLANNED = "We know, and this is the plan";
const OWN_WORDS = "Oil under the stacker, and nobody listens";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const row = (page, name) => page.getByRole("button", { name: RegExp(`^${name}`) });

async function addPhoto(person, path, background) {
  const create = { width: 400, height: 300, channels: 3, background };
  await person.put(`${path}/photos/${randomUUID()}`, await sharp({ create }).jpeg().toBuffer());
}

/** A report with a red photo, fixed by an action with a blue one. */
async function fixedReport(plant, given) {
  const { employee, supervisor, warehouse } = plant;
  const report = await plant.report(employee, { text: OWN_WORDS, area: warehouse, ...given });
  await addPhoto(employee, `/reports/${report.id}`, "red");
  const fix = { title: "New hose on the stacker", doneNote: "Floor degreased <b>twice</b>." };
  const action = await supervisor.post(`/reports/${report.id}/spot-fix`, fix);
  await addPhoto(supervisor, `/actions/${action.id}`, "blue");
  return report;
}

async function choosePhotos(page) {
  const choose = (side, name) =>
    page.getByRole("radiogroup", { name: side }).getByRole("radio", { name }).click();
  await choose("Before photo", "Photo 1 of 2");
  await choose("After photo", "Photo 2 of 2");
}

/** How much of a picture is pure red, and how much pure blue. */
async function sharesOfColour(file) {
  const pixels = await sharp(file).removeAlpha().resize(100, 100).raw().toBuffer();
  const shares = { red: 0, blue: 0 };
  for (let at = 0; at < pixels.length; at += 3) {
    const [red, green, blue] = pixels.subarray(at, at + 3);
    if (green < 20 && Math.abs(red - blue) > 220) shares[red > blue ? "red" : "blue"] += 1e-4;
  }
  return shares;
}

test("a fix is published in two taps, reaches Home, prints, shares and is taken down", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const report = await fixedReport(plant);
  const worker = await pageFor(plant.otherEmployee, "home");
  await expect(row(worker, "Unsafe condition")).toBeVisible();
  await expect(heading(worker, FIXED)).toHaveCount(0);

  await signIn(plant.supervisor, `reports/${report.id}`);
  const taps = await countTaps(page);
  await row(page, "Publish to the board").click();
  await expect(field(page, "Headline")).toHaveValue("New hose on the stacker");
  await button(page, "Publish").click();
  await expect(row(page, "On the board")).toBeVisible();
  expect(await taps()).toBe(2);
  await expect(heading(worker, FIXED)).toBeVisible();

  await row(page, "On the board").click();
  await row(page, "Edit the entry").click();
  await choosePhotos(page);
  const [{ id }] = (await plant.manager.get("/board")).items;
  await plant.manager.patch(`/board/${id}`, { title: "The stacker is dry" });
  await expectAccessible(page);
  await button(page, "Save").click();

  await row(worker, "The stacker is dry").click();
  await expect(worker.getByText("After", { exact: true })).toBeVisible();
  await expect(worker.getByText(RegExp(`${OWN_WORDS}|Elena|Take down`))).toHaveCount(0);
  await expect(button(worker, "Share picture")).toHaveAttribute("aria-busy", "false");
  const download = worker.waitForEvent("download");
  await button(worker, "Share picture").click();
  const file = await (await download).path();
  expect(await sharp(file).metadata()).toMatchObject({ format: "png", width: 1080 });
  const { red, blue } = await sharesOfColour(file);
  expect(Math.min(red, blue)).toBeGreaterThan(0.05);

  await worker.goBack();
  await button(worker, "See all fixes").click();
  await expect(row(worker, "Fixed Warehouse").locator("img")).toHaveCount(2);
  const paper = await printed(worker, "Print as a notice");
  await expect(heading(paper, FIXED)).toBeVisible();
  await expect(paper.getByText("Floor degreased <b>twice</b>.")).toBeVisible();
  await expect(paper.locator("img")).toHaveCount(2);

  await row(page, "Take down").click();
  await button(page.getByRole("dialog"), "Take down").click();
  await expect(row(page, "Publish to the board")).toBeVisible();
  await expect(worker.getByText("No fixes have been posted here yet")).toBeVisible();
});

test("a hidden author is asked about the photos, and can change their mind", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const report = await fixedReport(plant, { confidential: true });
  const handler = await pageFor(plant.supervisor, `reports/${report.id}`);
  await row(handler, "Publish to the board").click();
  await choosePhotos(handler);
  await button(handler, "Publish").click();
  await expect(handler.getByText("Photos are waiting for the author's agreement.")).toBeVisible();
  const shownPhoto = async () => (await plant.colleague.get("/board")).items[0].beforePhotoId;
  expect(await shownPhoto()).toBeNull();

  await signIn(plant.employee, "notifications");
  await row(page, "May the board show photos of your report").click();
  await expect(button(page, "Show them")).toBeInViewport();
  await expectAccessible(page);
  await button(page, "Show them").click();
  await expect(page.getByText("The board shows these photos")).toBeVisible();
  expect(await shownPhoto()).not.toBeNull();
  await button(page, "Do not show them").click();
  await expect(handler.getByText("The author said no to the photos.")).toBeVisible();
  expect(await shownPhoto()).toBeNull();
});

test("the plans of a person's own area leave the first question in view on a small phone", async ({
  page,
  plant,
  signIn,
}) => {
  for (const title of ["The stacker leaks", "The ramp is slippery", "Aisle 6 is dark"]) {
    const report = await plant.report(plant.employee, { area: plant.warehouse });
    const planned = { title: "Mend it", ownerId: plant.supervisor.user.id, dueDate: "2030-03-05" };
    await plant.supervisor.post(`/reports/${report.id}/actions`, planned);
    await plant.supervisor.post("/board", { reportId: report.id, title, text: "We will mend it" });
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(plant.supervisor, `report?templateId=${plant.form.id}`);
  const titles = page.getByRole("button", { name: PLANNED });
  await expect(titles).toContainText("The ramp is slippery");
  await expect(page.getByRole("textbox").first()).toBeInViewport({ ratio: 1 });
  await titles.click();
  await expect(button(page, "Me too")).toHaveCount(2);
});

test("the form shows the area's plan, and Me too follows it to the fix with no new report", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const { supervisor, warehouse } = plant;
  const report = await plant.report(plant.employee, { text: OWN_WORDS, area: warehouse });
  const planned = { title: "Replace the hose", ownerId: supervisor.user.id, dueDate: "2030-03-05" };
  const action = await supervisor.post(`/reports/${report.id}/actions`, planned);
  const handler = await pageFor(supervisor, `reports/${report.id}`);
  await row(handler, "Post the plan").click();
  await expect(field(handler, "What is the plan?")).toHaveValue("Replace the hose, by 5 Mar 2030");
  await field(handler, "What is the problem?").fill("The stacker leaks");
  await button(handler, "Publish").click();
  await expect(row(handler, "On the board")).toBeVisible();

  await signIn(plant.otherEmployee, "home");
  await expect(heading(page, PLANNED)).toBeVisible();
  await button(page, "Report an unsafe condition").click();
  await expect(button(page, "Submit")).toBeVisible();
  await expect(button(page, "Me too")).toHaveCount(0);
  await page.getByRole("button", { name: /^Work area/ }).click();
  await page.getByRole("radio", { name: "Warehouse" }).click();
  await button(page, "Me too").click();
  await expect(handler.getByText("1 person said Me too")).toBeVisible();
  await expectAccessible(page);
  await button(page, "That is all, close the form").click();
  await button(page.getByRole("dialog"), "Delete").click();

  await supervisor.patch(`/actions/${action.id}`, { status: "done" });
  await expect(handler.getByText("It still gives the plan")).toBeVisible();
  await button(page, "Notifications, 1 unread").click();
  await row(page, "A problem you follow is fixed").click();
  await expect(page.getByText("The plan was: Replace the hose")).toBeVisible();
  expect((await plant.manager.get("/reports")).items).toHaveLength(1);
});
