import { test as base, expect } from "@playwright/test";
import axe from "axe-core";
import { createPlant } from "../../server/test/support/plant.js";
import { startServer } from "../../server/test/support/server.js";

export { expect };

export const DESKTOP = { width: 1280, height: 800 };

export const test = base.extend({
  /** Options of startServer, such as `{ at }` for its clock. Set with `test.use`. */
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startServer(null, serverOptions);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(`${server.url}/app/`),

  plant: async ({ server }, use) => use(await createPlant(server)),

  async page({ page }, use) {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes, "uncaught errors in the page").toEqual([]);
  },

  /** `signIn(person, path)` opens the test's page as that person. */
  signIn: ({ page, server }, use) => use((person, path) => openAs(page, server, person, path)),

  /** `pageFor(person, path, contextOptions)` opens another browser, as on that person's own phone. */
  async pageFor({ browser, server, baseURL }, use) {
    const contexts = [];
    await use(async (person, path, options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      return openAs(await context.newPage(), server, person, path);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export async function openAs(page, server, { email }, path = "") {
  await page.goto(`${server.url}/health`);
  const reply = await page.request.post(`${server.url}/auth/verify`, {
    data: { email, code: "000000", cookie: true },
  });
  await expect(reply).toBeOK();
  const { user } = await reply.json();
  const session = JSON.stringify({ signedIn: true, userId: user?.id ?? null });
  await page.evaluate((value) => localStorage.setItem("osr:session", value), session);
  await page.goto(`${server.url}/app/${path}`);
  // The app's name is the title only while the profile or a screen's code is loading.
  await page
    .getByRole("heading", { name: /^(?!Safety Reports$|Reportes SST$)/ })
    .first()
    .waitFor();
  return page;
}

/** Counts taps from now on, until the page is reloaded. Returns a function that reads the count. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

async function violationsIn(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const runOnly = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
    return (await window.axe.run({ runOnly, resultTypes: ["violations"] })).violations;
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

/** Fails on any WCAG 2.2 AA violation that outlasts a fading toast or a pressed button. */
export const expectAccessible = (page) =>
  expect.poll(() => violationsIn(page), { timeout: 45_000 }).toEqual([]);
