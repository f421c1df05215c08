import sharp from "sharp";
import { field } from "./support/find.js";
import {
  button,
  choosePhotos,
  expectNothingStored,
  expectSent,
  formPath,
  radio,
  reportsOf,
  shown,
  submitPlantForm,
} from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

test("with the server hanging, every screen says at once that nobody knows of the danger", async ({
  page,
  plant,
  signIn,
}) => {
  const { id } = await plant.admin.post("/templates", {
    title: "Alarm",
    category: "general",
    questions: [{ kind: "yes_no", label: "In danger?", required: true, meaning: "danger_now" }],
  });
  await signIn(plant.employee, `report?templateId=${id}`);
  await page.route(/\/reports$/, () => {});
  await radio(page, "Yes").click();
  const { x, y, width } = await button(page, "Submit").boundingBox();
  const tapSubmit = () => page.mouse.click(x + width / 2, y + 20);
  await tapSubmit();
  const warning = shown(page, /not been sent: nobody has been told yet/);
  await expect(button(page, "Done")).toBeVisible();
  await tapSubmit();
  await expectAccessible(page);
  await expect(warning).toBeInViewport();
  await expect(shown(page, "You do not have to wait here")).toHaveCount(0);

  await button(page, "Done").click();
  const banner = button(page, /1 “danger now” report has not been sent/);
  await expect(banner).toContainText("Nobody has been told");
  await banner.click();
  await expect(button(page, /^Alarm/)).toContainText("Nobody has been told");
});

test("a report that the server refused can be discarded, or edited and sent", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, formPath(plant));
  const json = { error: { code: "not_allowed", message: "This was blocked." } };
  await page.route(/\/reports$/, (route) =>
    route.request().postData().includes("Blocked")
      ? route.fulfill({ status: 403, json })
      : route.continue(),
  );
  await submitPlantForm(page, "Blocked for good");
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expectNothingStored(page);

  await page.goto(formPath(plant));
  await submitPlantForm(page, "Blocked at first");
  await expect(button(page, "Edit")).toBeVisible();
  await page.goto("my-reports");
  await button(page, "Edit").click();
  await expect(shown(page, "This was blocked.")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveValue("Blocked at first");
  await submitPlantForm(page, "Oil on the floor");
  await expectSent(page);
  expect(await reportsOf(plant.employee)).toMatchObject([{ summary: "Oil on the floor" }]);
});

test("the transparent parts of a PNG arrive white", async ({ page, plant, signIn }) => {
  await signIn(plant.employee, formPath(plant));
  const create = { width: 40, height: 40, channels: 4, background: "#00000000" };
  const buffer = await sharp({ create }).png().toBuffer();
  await choosePhotos(page, "Gallery", { name: "plan.png", mimeType: "image/png", buffer });
  await expect(button(page, "Photo 1 of 1")).toBeVisible();
  await submitPlantForm(page);
  await expectSent(page);
  await expectNothingStored(page);
  const [{ id }] = await reportsOf(plant.employee);
  const [photo] = (await plant.employee.get(`/reports/${id}`)).photos;
  const pixels = await sharp(await plant.employee.get(`/photos/${photo.id}`))
    .raw()
    .toBuffer();
  expect(Math.min(...pixels)).toBeGreaterThan(250);
});

test("a page left open over an upgrade loads the new release when it needs its second download", async ({
  page,
  plant,
}) => {
  // The page comes from an earlier release, whose files had other names. Its later ones are gone.
  const earlier = (text) => text.replace(/(\/_expo\/[\w/-]+)\.js/g, "$1-earlier.js");
  const asEarlier = async (route) => {
    const response = await route.fetch({ url: route.request().url().replace("-earlier", "") });
    await route.fulfill({ response, body: earlier(await response.text()) });
  };
  await page.route(/\/app\/analytics$|-earlier\.js$/, asEarlier);
  await page.route(/\/rest-/, (route) => route.abort());
  const fetchedAhead = page.waitForEvent("requestfailed", (asked) => /\/rest-/.test(asked.url()));
  await page.goto("analytics");
  await fetchedAhead;
  await page.getByLabel("Email").fill(plant.manager.email);
  await button(page, "Send code").click();
  await page.getByLabel("Code", { exact: true }).fill("000000");
  await page.unrouteAll({ behavior: "wait" });

  const missing = page.waitForResponse(/\/rest-.*-earlier\.js$/);
  await button(page, "Sign in").click();
  expect((await missing).status()).toBe(404);
  await expect(page.getByRole("heading", { name: "Analytics" })).toBeVisible();
});

test.describe("installed", () => {
  test.use({ serviceWorkers: "allow" });

  test.describe("and too old", () => {
    test.use({ serverOptions: { oldestApp: "900.0.0" } });

    test("it offers to update, and starts again", async ({ page, plant }) => {
      await page.goto("");
      await field(page, "Email").fill(plant.employee.email);
      await button(page, "Send code").click();
      await field(page, "Code").fill("000000");
      await button(page, /^Sign in$/).click();
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await Promise.all([page.waitForEvent("load"), button(page, "Update now").click()]);
      await expect(page.getByRole("dialog", { name: "Update the app" })).toBeVisible();
    });
  });

  test("the server's bare address opens with the server gone", async ({
    page,
    server,
    plant,
    signIn,
  }) => {
    await signIn(plant.employee);
    const activeWorkers = async () =>
      (await navigator.serviceWorker.getRegistrations()).filter(({ active }) => active).length;
    await expect.poll(() => page.evaluate(activeWorkers), { timeout: 60_000 }).toBe(2);
    await server.close();
    await page.goto(server.url);
    await expect(button(page, "Report an unsafe condition")).toBeVisible();
  });
});

test("the error log is copied from Settings, without ids or what was typed", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const { id } = await plant.report(plant.employee, { text: "Oil on the floor" });
  await page.route(`**/reports/${id}?*`, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.fulfill({ status: 502 }),
  );
  await signIn(plant.employee, `reports/${id}`);
  await expect(shown(page, "The server had a problem")).toBeVisible();
  await page.goto("settings");
  await button(page, /^More options/).click();
  await button(page, /Copy the error log/).click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain("GET /reports/:id: server 502");
  expect(copied).not.toMatch(new RegExp(`Oil|${id}`));
});

test("with storage full the user is told, and the form stays filled", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize: 500_000 });
  await signIn(plant.employee, formPath(plant));
  await page.evaluate(fillStorage);
  await submitPlantForm(page);
  await expect(shown(page, "Storage may be full")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveValue("Oil on the floor");
  expect(await reportsOf(plant.employee)).toEqual([]);

  await devTools.send("Storage.overrideQuotaForOrigin", { origin: server.url });
  await button(page, "Submit").click();
  await expectSent(page);
});

/** Runs in the page. Writes to a database of its own until not one more byte fits. */
async function fillStorage() {
  const opening = indexedDB.open("filler");
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore("bytes", { autoIncrement: true });
  await new Promise((resolve) => (opening.onsuccess = resolve));
  for (let size = 2 ** 15; size >= 1;) {
    const transaction = opening.result.transaction("bytes", "readwrite");
    transaction.objectStore("bytes").add(crypto.getRandomValues(new Uint8Array(size)));
    await new Promise((resolve) => (transaction.oncomplete = transaction.onabort = resolve));
    if (transaction.error) size /= 2;
  }
}
