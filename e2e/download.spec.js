import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

test("the first screen takes at most 600 kB, fonts and pictures included", async ({ page }) => {
  await page.goto("", { waitUntil: "networkidle" });
  await expect(button(page, "Send code")).toBeVisible();
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize, 0),
  );
  console.log(`First screen: ${Math.round(bytes / 1000)} kB`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(600_000);
});
