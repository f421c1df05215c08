import { addHealth, SECRET } from "../server/test/privacy/support.js";
import { button } from "./support/find.js";
import { addPhoto, durableEntries, expectCached, expectSent, shown } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

const row = (page, name) => page.getByRole("button", { name });

/** All that a browser would still hold after its tab is closed. */
const savedOn = async (page) =>
  JSON.stringify([await page.evaluate(() => ({ ...localStorage })), await durableEntries(page)]);

async function fillIn(page) {
  await page.getByRole("radio", { name: "Yes", exact: true }).first().click();
  await page.getByLabel("What do you feel, and since when?").fill(SECRET);
}

test("a worker consents offline, sees who read the answers, and has them erased", async ({
  page,
  context,
  plant,
  signIn,
  pageFor,
}) => {
  await addHealth(plant);
  await signIn(plant.employee, "report");
  await expectCached(page, "We look after your data.");
  await context.setOffline(true);
  await row(page, /Health self-report/).click();
  await expect(shown(page, "We look after your data.")).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await button(page, "I agree").click();
  await fillIn(page);
  await addPhoto(page);
  await button(page, "Submit").click();
  await context.setOffline(false);
  await expectSent(page);
  await expect(shown(page, "Nobody so far.")).toBeVisible();
  await expect(row(page, /^Photo 1/)).toBeVisible();

  const manager = await pageFor(plant.manager, "inbox");
  await row(manager, /Health self-report/)
    .first()
    .click();
  await expect(button(manager, "Read the answers")).toBeVisible();
  await expect(shown(page, "Nobody so far.")).toBeVisible();
  await button(manager, "Read the answers").click();
  await expect(shown(manager, SECRET)).toBeVisible();
  await expect(row(manager, /^Photo 1/).locator("img")).toBeAttached();
  await button(manager, "Start review").click();
  await expectCached(manager, "in_review");
  await expect(shown(page, "Marta Manager").first()).toBeVisible();
  const [{ id }] = (await plant.employee.get("/reports")).items;
  expect((await plant.employee.get(`/reports/${id}`)).disclosure.readingCount).toBe(1);
  for (const device of [page, manager]) expect(await savedOn(device)).not.toContain(SECRET);
  await expectAccessible(page);

  await page.goto("settings");
  await row(page, /More options/).click();
  await row(page, /Privacy and my data/).click();
  const downloading = page.waitForEvent("download");
  await row(page, /Download my data/).click();
  const file = Buffer.concat(await (await (await downloading).createReadStream()).toArray());
  expect(JSON.parse(file).reports[0].answers[1].answer).toBe(SECRET);
  await row(page, /Withdraw my consent/).click();
  await button(page, "Withdraw and erase").click();
  await expect(shown(page, "None are held.")).toBeVisible();
  await manager.reload();
  await button(manager, "Read the answers").click();
  await expect(shown(manager, /were erased when consent was withdrawn/)).toBeVisible();
});

test("an admin completes the notice, and declining it settles the reminder", async ({
  page,
  plant,
  server,
  signIn,
  pageFor,
}) => {
  const { admin, employee } = plant;
  await signIn(admin, "admin/forms");
  await row(page, /More options/).click();
  await row(page, /Add .*Health self-report/).click();
  await expect(row(page, /Complete the privacy notice/)).toBeVisible();
  const form = (await admin.get("/templates")).items.find(({ sensitive }) => sensitive);
  await admin.post("/schedules", { templateId: form.id, rule: "weekly", weekday: 1, hourLocal: 9 });
  server.clock.advance(7 * 24 * 60 * 60 * 1000);
  await server.runJobs();
  const worker = await pageFor(employee, `report?templateId=${form.id}`);
  await expect(shown(worker, "This form is not open yet")).toBeVisible();

  await row(page, /Complete the privacy notice/).click();
  await button(page, "Publish").click();
  await expect(shown(page, /Replace \[\[tax number and address\]\]/)).toBeVisible();
  const text = page.getByLabel("Text of the notice");
  await text.fill((await text.inputValue()).replace(/\[\[.*?\]\]/g, "Ask Ana"));
  await button(page, "Publish").click();
  await expect(shown(page, "Version 1 is published")).toBeVisible();

  await expect(shown(worker, "Plant North, Ask Ana.")).toBeVisible();
  await expectAccessible(worker);
  const waiting = async () => (await (await server.signIn(employee.email)).get("/reminders")).items;
  expect(await waiting()).toHaveLength(1);
  await button(worker, "No, thanks").click();
  await expect(shown(worker, "That is fine. Nothing more is needed.")).toBeVisible();
  await expect.poll(waiting).toEqual([]);
  await expect(button(worker, "No, thanks")).toBeHidden();
});

test("a draft asks again under a newer notice, and goes when consent is withdrawn", async ({
  page,
  plant,
  signIn,
}) => {
  const { form } = await addHealth(plant);
  await signIn(plant.employee, `report?templateId=${form.id}`);
  await button(page, "I agree").click();
  await fillIn(page);
  await button(page, "Save draft").click();
  await plant.admin.put("/privacy-notice", { text: "A newer notice" });
  await expectCached(page, "A newer notice");
  await page.goto("my-reports");
  await row(page, /^Health self-report/).click();
  await expect(shown(page, /The notice has changed/)).toBeVisible();
  await button(page, "I agree").click();
  await expect(page.getByLabel("What do you feel, and since when?")).toHaveValue(SECRET);

  await page.goto("privacy");
  await row(page, /Withdraw my consent/).click();
  await button(page, "Withdraw and erase").click();
  await expect(shown(page, "None are held.")).toBeVisible();
  expect(await savedOn(page)).not.toContain(SECRET);
});
