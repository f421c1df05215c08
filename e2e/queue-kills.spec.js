import { readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { chromium } from "@playwright/test";
import { startServer } from "../server/test/support/server.js";
import {
  addPhoto,
  button,
  expectNothingStored,
  fillPlantForm,
  formPath,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { test as base, expect, openAs } from "./support/test.js";

const test = base.extend({
  /** `startBrowser()` gives `{ page, context, kill }`, each time on the same profile on disk. */
  async startBrowser({ launchOptions, viewport, locale }, use, testInfo) {
    const contexts = [];
    await use(async () => {
      const options = { ...launchOptions, viewport, locale, serviceWorkers: "block" };
      const context = await chromium.launchPersistentContext(
        testInfo.outputPath("profile"),
        options,
      );
      contexts.push(context);
      const devTools = await context.browser().newBrowserCDPSession();
      async function kill() {
        const { processInfo } = await devTools.send("SystemInfo.getProcessInfo");
        const closed = context.waitForEvent("close");
        for (const { id } of processInfo) killUnlessGone(id);
        await closed;
      }
      return { page: context.pages()[0], context, kill };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

function killUnlessGone(pid) {
  try {
    process.kill(pid, "SIGKILL");
  } catch (error) {
    if (error.code !== "ESRCH") throw error;
  }
}

const detailsOf = async (person, query = "") => {
  const { items } = await person.get(`/reports?mine=true${query}`);
  return Promise.all(items.map(({ id }) => person.get(`/reports/${id}`)));
};

test("a draft, and then a report called safe, outlive the browser being killed", async ({
  server,
  plant,
  startBrowser,
}) => {
  let { page, context, kill } = await startBrowser();
  await openAs(page, server, plant.employee);
  await context.close();

  ({ page, kill } = await startBrowser());
  await page.goto(`${server.url}/app/${formPath(plant)}`);
  await fillPlantForm(page, "Oil");
  await button(page, "Save draft").click();
  await expect(shown(page, "Draft saved")).toBeVisible();
  await kill();

  ({ page, context, kill } = await startBrowser());
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToKeep = true);
  });
  await page.goto(`${server.url}/app/home`);
  await button(page, "You have 1 draft to finish").click();
  await expect(page.getByRole("textbox")).toHaveValue("Oil");
  await context.setOffline(true);
  await addPhoto(page);
  await page.getByRole("textbox").fill("Oil under the press");
  await button(page, "Submit").click();
  await expect(shown(page, "It is safe on this device")).toBeVisible();
  expect(await page.evaluate(() => window.askedToKeep)).toBe(true);
  await kill();
  expect(await reportsOf(plant.employee)).toEqual([]);

  ({ page } = await startBrowser());
  await page.goto(`${server.url}/app/`);
  await expect
    .poll(() => detailsOf(plant.employee))
    .toMatchObject([{ summary: "Oil under the press", photos: [{}] }]);
  await expectNothingStored(page);
});

test("what 1.1.0 kept in the browser is sent whole, even if the upgrade is followed by a kill", async ({
  startBrowser,
}, testInfo) => {
  const fixture = (name) =>
    readFileSync(new URL(`../upgrade-fixtures/1.1.0/${name}`, import.meta.url));
  const file = testInfo.outputPath("osr.sqlite");
  writeFileSync(file, gunzipSync(fixture("database.sqlite.gz")));
  const server = await startServer(null, { database: { file } });
  const employee = await server.signIn("employee@demo.example");

  let { page, kill } = await startBrowser();
  await openAs(page, server, employee);
  await page.goto(`${server.url}/health`);
  await page.evaluate(storeAsOldVersion, JSON.parse(fixture("phone.json")));
  await page.context().close();

  ({ page, kill } = await startBrowser());
  await page.route(/\/reports$/, (route) => route.abort());
  await page.goto(`${server.url}/app/home`);
  await expect(button(page, /2 reports are waiting/)).toBeVisible();
  await kill();

  ({ page } = await startBrowser());
  await page.goto(`${server.url}/app/home`);
  await expect(button(page, "You have 1 draft to finish")).toBeVisible();
  const arrived = await detailsOf(employee, "&q=queued");
  expect(arrived.sort((a, b) => a.summary.localeCompare(b.summary))).toMatchObject([
    { summary: "Queued with a photo", photos: [{ width: 7 }] },
    { summary: "Queued with no name", confidential: true },
  ]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(":report:");
  await server.close();
});

/** Runs in the page. Version 1.1.0 kept the phone's records in localStorage, and photos in IndexedDB. */
async function storeAsOldVersion({ storage, documents }) {
  for (const [key, text] of storage) {
    localStorage.setItem(key.replace("<server>", location.origin), text);
  }
  const opening = indexedDB.open("osr-photos");
  opening.onupgradeneeded = () => opening.result.createObjectStore("photos");
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const transaction = opening.result.transaction("photos", "readwrite");
  for (const [path, base64] of documents) {
    const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    transaction.objectStore("photos").put(bytes.buffer, path.match(/\/(.+)\.jpg/)[1]);
  }
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}
