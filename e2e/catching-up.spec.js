import { readFile } from "node:fs/promises";
import { button } from "./support/find.js";
import { blockLiveUpdates } from "./support/network.js";
import { expect, test } from "./support/test.js";
import { cards, tab } from "./support/triage.js";

const HOUR = 3_600_000;
const shown = (page, words) => page.getByText(words).filter({ visible: true });
const savedCache = (page) =>
  page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith("cache"))?.[1]);

test("Analytics follows new reports, and its exports match it", async ({ page, plant, signIn }) => {
  const send = (count) =>
    Promise.all(Array.from({ length: count }, () => plant.report(plant.employee)));
  const total = button(page, /^Reports\b/).first();
  await send(8);
  await signIn(plant.manager, "analytics");
  await expect(total).toContainText("8");
  await send(3);
  await expect(total).toContainText("11", { timeout: 60_000 });

  await blockLiveUpdates(page);
  await page.reload();
  await expect(total).toContainText("11");
  await tab(page, /Inbox/).click();
  await send(1);
  await tab(page, "Analytics").click();
  await expect(total).toContainText("12");

  await send(1);
  await button(page, "Export").click();
  await button(page, /Overview \(PDF\)/).click();
  await expect(page.frameLocator("#print-frame").locator("body")).toContainText(/Reports\s*13/);
  await expect(total).toContainText("13");
  await send(1);
  await button(page, "Export").click();
  const download = page.waitForEvent("download");
  await button(page, /Report register/).click();
  const register = await readFile(await (await download).path(), "utf8");
  expect(register.trim().split("\n")).toHaveLength(1 + 14);
  await expect(total).toContainText("14");
});

test("old names and response times leave open screens and saved caches", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  const { admin, supervisor, employee, colleague, warehouse } = plant;
  server.clock.set(Date.now() - 2 * HOUR);
  await plant.report(employee, { text: "Oil" });
  await plant.report(colleague, { text: "Fumes" });
  server.clock.set(Date.now());
  await signIn(supervisor, "inbox");
  await expect(cards(page)).toHaveCount(2);
  await expect.poll(() => savedCache(page)).toContain('"detail"');

  await admin.put("/response-times", { hours: { 3: 1 } });
  await expect(shown(page, "Response late")).toHaveCount(2);
  await admin.patch(`/areas/${warehouse.id}`, { name: "Depot" });
  await employee.post("/me/deletion");
  await expect(cards(page).filter({ hasText: "Oil" })).toContainText(/Depot/);
  await expect(shown(page, /Elena|Warehouse/)).toHaveCount(0);
  await expect.poll(() => savedCache(page)).toMatch(/^(?!.*(Elena|Warehouse)).*Carlos/);

  // The app is closed while the next person leaves, and opens on a screen that never showed them.
  await page.goto(`${server.url}/health`);
  await colleague.post("/me/deletion");
  await page.goto("settings");
  await expect.poll(() => savedCache(page)).toMatch(/^(?!.*Carlos).*Depot/);
});

test("a screen that cannot be reloaded says so, and catches up without live updates", async ({
  page,
  plant,
  signIn,
}) => {
  await page.clock.install();
  await blockLiveUpdates(page);
  await plant.report(plant.employee);
  await signIn(plant.supervisor, "inbox");
  await expect(cards(page)).toHaveCount(1);

  await page.route("**/reports?*", (route) => route.fulfill({ status: 502 }));
  await plant.report(plant.employee);
  await page.clock.fastForward(60_000);
  await expect(shown(page, "What you see may be old")).toBeVisible();
  await page.unroute("**/reports?*");
  await page.clock.fastForward(60_000);
  await expect(cards(page)).toHaveCount(2);
  await expect(shown(page, "What you see may be old")).toBeHidden();
});
