import { addPoster } from "../server/test/guests/support.js";
import { button } from "./support/find.js";
import { formPath } from "./support/reporting.js";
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

test("the second download comes once, and holds up neither the first screen nor the profile", async ({
  page,
  plant,
}) => {
  const held = [];
  await page.route(SECOND_DOWNLOAD, (route) => held.push(route));
  const key = await addPoster(plant);
  const poster = `${formPath(plant)}&areaId=${plant.warehouse.id}&poster=${key}`;
  await page.goto(poster, { waitUntil: "commit" });
  const profile = page.waitForResponse(/\/me$/);
  await button(page, "Report as a guest").click();
  await profile;
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(button(page, "Submit")).toBeVisible();
  expect(held).toHaveLength(1);

  const files = await page.evaluate(() =>
    performance.getEntriesByType("resource").map((one) => one.toJSON()),
  );
  const early = files.filter(({ name }) => SECOND_DOWNLOAD.test(name) || name.endsWith(".woff2"));
  // Three weights of text, the icons and the script, each asked for by the page's own list.
  expect(early.map(({ initiatorType }) => initiatorType)).toEqual(Array(5).fill("link"));
});
