/* Retakes the pictures in docs/pictures from the demo, whose people and reports are invented. */
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { DESKTOP, openAs } from "../e2e/support/test.js";
import config from "../playwright.config.js";
import { seedDemo } from "../server/src/demo/index.js";
import { startServer } from "../server/test/support/server.js";

const { launchOptions, viewport, locale, timezoneId, reducedMotion } = config.use;
const GAP = 24;

const server = await startServer();
const addresses = await seedDemo(server.app);
const browser = await chromium.launch(launchOptions);

async function shoot(role, path, { prepare, ...options } = {}) {
  const page = await browser.newPage({ viewport, locale, timezoneId, reducedMotion, ...options });
  await openAs(page, server, { email: addresses[role] }, path);
  await prepare?.(page);
  do await page.waitForTimeout(1500);
  while (await page.getByRole("progressbar").count());
  return page.screenshot().finally(() => page.close());
}

const save = (picture, name) =>
  picture.png({ palette: true }).toFile(`${import.meta.dirname}/../docs/pictures/${name}.png`);

const tap = (page, name) => page.getByRole("button", { name }).first().click();

async function fillIn(page) {
  await tap(page, "Report an unsafe condition");
  await page.getByRole("textbox").first().fill("Oil is leaking onto the walkway by dock 2.");
  await page.getByRole("radio", { name: /^4 Serious/ }).click();
}

const supervisor = await server.signIn(addresses.supervisor);
const [{ id }] = (await supervisor.get("/reports?q=oil+stacker&overdue=true")).items;
const phones = [
  await shoot("employee", "home"),
  await shoot("employee", "home", { prepare: fillIn }),
  await shoot("supervisor", "inbox"),
  await shoot("supervisor", `reports/${id}`),
  await shoot("manager", "analytics"),
];
await save(
  sharp(phones, { join: { across: phones.length, shim: GAP, background: "#cfd3dc" } }),
  "phone",
);
await save(
  sharp(
    await shoot("supervisor", "inbox", { viewport: DESKTOP, prepare: (page) => tap(page, /#\d+/) }),
  ),
  "inbox",
);
await save(sharp(await shoot("manager", "analytics", { viewport: DESKTOP })), "analytics");

await browser.close();
await server.close();
