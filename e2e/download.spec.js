import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

const MOST_BYTES = 600_000;

// Browsers accept Brotli over HTTPS and on localhost only. On a plant's plain HTTP they get gzip.
for (const encoding of ["br", "gzip"]) {
  test(`the first screen takes at most 600 kB with ${encoding}, fonts and pictures included`, async ({
    page,
    server,
  }) => {
    server.app.server.prependListener("request", ({ headers }) => {
      headers["accept-encoding"] = encoding;
    });
    const script = page.waitForResponse(/\/index-\w+\.js$/);
    await page.goto("", { waitUntil: "networkidle" });
    await expect(button(page, "Send code")).toBeVisible();
    expect((await script).headers()["content-encoding"]).toBe(encoding);

    const files = await page.evaluate(() => performance.getEntries().map((one) => one.toJSON()));
    const sizeOf = (some) =>
      some.reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize, 0);
    const [all, scripts] = [files, files.filter(({ name }) => name.endsWith(".js"))].map(sizeOf);
    console.log(`First screen, ${encoding}: ${all} bytes, of which ${scripts} are script`);
    expect(scripts).toBeGreaterThan(100_000);
    expect(all).toBeLessThanOrEqual(MOST_BYTES);
  });
}
