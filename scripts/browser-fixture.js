/* What the built web app keeps in a browser, for `npm run fixtures`. */
import { chromium, expect } from "@playwright/test";
import { addPhoto, button, radio, shown } from "../e2e/support/reporting.js";
import config from "../playwright.config.js";

async function signIn(page, email) {
  await page.goto("");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send code").click();
  await page.getByRole("textbox", { name: "Code" }).fill("000000");
  await page.keyboard.press("Enter");
  await page.getByRole("tab", { name: "Home" }).waitFor();
}

async function startReport(page, text) {
  await page.goto("home");
  await button(page, /^\W*Unsafe condition/).click();
  await page.getByRole("textbox", { name: "What did you see?" }).fill(text);
  await radio(page, /^4 /).click();
  await radio(page, /^No$/).click();
}

async function queue(page) {
  await button(page, "Submit").click();
  await expect(page).toHaveURL(/\/queued\//, config.expect);
}

/**
 * The localStorage and IndexedDB, as Playwright's `storageState` has them, of the demo's employee
 * with a draft and two queued reports. "<server>" stands for the address.
 */
export async function browserStorageAt(url) {
  const { launchOptions, ...options } = config.use;
  const browser = await chromium.launch(launchOptions);
  const context = await browser.newContext({ ...options, baseURL: `${url}/app/` });
  const page = await context.newPage();
  await page.route(`${url}/reports`, (route) => route.abort());
  await signIn(page, "employee@demo.example");

  await startReport(page, "Queued with a photo");
  await addPhoto(page);
  await queue(page);
  await startReport(page, "Queued with no name");
  await page.getByRole("switch", { name: "Hide my name" }).click();
  await queue(page);
  await startReport(page, "Left as a draft");
  await button(page, "Save draft").click();
  await shown(page, "Draft saved").waitFor();

  const { origins } = await context.storageState({ indexedDB: true });
  await browser.close();
  return JSON.stringify({ cookies: [], origins }).replaceAll(url, "<server>");
}
