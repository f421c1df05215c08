import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

// Browsers accept Brotli over HTTPS and on localhost only. On a plant's plain HTTP they get gzip.
const MOST_KB = { br: { first: 355, second: 365 }, gzip: { first: 410, second: 460 } };
const SECOND_DOWNLOAD = /\/rest-\w+\.js$/;

for (const [encoding, most] of Object.entries(MOST_KB)) {
  test(`the first screen takes at most ${most.first} kB with ${encoding}, fonts and pictures included`, async ({
    page,
    server,
  }) => {
    server.app.server.prependListener("request", ({ headers }) => {
      headers["accept-encoding"] = encoding;
    });
    const script = page.waitForResponse(/\/index-\w+\.js$/);
    const secondScript = page.waitForResponse(SECOND_DOWNLOAD);
    await page.goto("");
    await expect(button(page, "Send code")).toBeVisible();
    expect((await script).headers()["content-encoding"]).toBe(encoding);

    await (await secondScript).finished();
    const listFiles = () =>
      page.evaluate(async () => {
        await document.fonts.ready;
        return performance.getEntries().map((one) => one.toJSON());
      });
    const isSecond = ({ name }) => SECOND_DOWNLOAD.test(name);
    await expect.poll(async () => (await listFiles()).some(isSecond)).toBe(true);
    const files = await listFiles();
    const sizeOf = (some) =>
      some.reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize / 1000, 0);
    const second = sizeOf(files.filter(isSecond));
    const first = sizeOf(files) - second;
    console.log(`With ${encoding}: ${Math.round(first)} kB, and then ${Math.round(second)} kB`);
    expect(Math.min(first, second)).toBeGreaterThan(100);
    expect(first).toBeLessThanOrEqual(most.first);
    expect(second).toBeLessThanOrEqual(most.second);
  });
}
