import { button } from "./support/reporting.js";
import { expect, test } from "./support/test.js";
import { cards } from "./support/triage.js";

const REPORTS = 190;

/** Scrolls the list a screenful at a time until it shows a card. */
async function scrollTo(page, name, step) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(button(page, name)).toBeAttached({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await button(page, name).scrollIntoViewIfNeeded();
}

test("deep in a list, a live update reloads only what is in view, and the rest on the way back", async ({
  page,
  plant,
  signIn,
}) => {
  test.slow();
  const { employee, supervisor } = plant;
  const reports = [];
  while (reports.length < REPORTS) reports.push(await plant.report(employee));
  const numbered = (number) => new RegExp(`#${number} · `);
  const review = (number) =>
    supervisor.post(`/reports/${reports[number - 1].id}/status`, { to: "in_review" });
  await signIn(supervisor, "inbox");
  await cards(page).first().waitFor();
  await scrollTo(page, numbered(1), 1500);

  const cursors = new Set();
  page.on("request", (request) => cursors.add(new URL(request.url()).searchParams.get("cursor")));
  await review(110);
  await review(2);
  await expect(button(page, numbered(2))).toBeHidden();
  cursors.delete(null);
  expect(cursors.size).toBe(1);

  await scrollTo(page, numbered(111), -1500);
  await expect(button(page, numbered(109))).toBeVisible();
  await expect(button(page, numbered(110))).toBeHidden();
});
