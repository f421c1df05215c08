import { scrollerOf } from "./support/find.js";
import { button } from "./support/reporting.js";
import { expect, test } from "./support/test.js";
import { cards } from "./support/triage.js";

const REPORTS = 190;

const card = (page, number) => button(page, new RegExp(`#${number} · `));

/** Only rows near the view are drawn, so this goes to the nearest of them until it is the one. */
async function scrollTo(page, number) {
  const approach = (drawn, wanted) => {
    const distance = (row) => Math.abs(/#(\d+)/.exec(row.textContent)[1] - wanted);
    const [nearest] = drawn.sort((a, b) => distance(a) - distance(b));
    nearest?.scrollIntoView({ block: "center" });
    return nearest && distance(nearest);
  };
  await expect
    .poll(() => cards(page).evaluateAll(approach, number), { intervals: [200], timeout: 120_000 })
    .toBe(0);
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
  const review = (number) =>
    supervisor.post(`/reports/${reports[number - 1].id}/status`, { to: "in_review" });
  await signIn(supervisor, "inbox");
  await scrollTo(page, 1);

  const cursors = new Set();
  page.on("request", (request) => cursors.add(new URL(request.url()).searchParams.get("cursor")));
  await review(110);
  await review(2);
  await expect(card(page, 2)).toBeHidden();
  cursors.delete(null);
  expect(cursors.size).toBe(1);

  await scrollTo(page, 111);
  await expect(card(page, 109)).toBeVisible();
  await expect(card(page, 110)).toBeHidden();
});

test("a jump to the end of a list skips the rows between, loads one page, and is kept", async ({
  page,
  plant,
  signIn,
}) => {
  test.slow();
  const [all, firstPage, laterPage] = [340, 25, 100];
  for (let sent = 0; sent < all; sent++) await plant.report(plant.employee);
  // As on a busy phone, a page that has arrived waits a while before it is drawn.
  await page.addInitScript(() => {
    const real = window.setTimeout;
    window.setTimeout = (work, ms, ...rest) => real(work, ms === 0 ? 150 : ms, ...rest);
  });
  await signIn(plant.supervisor, "inbox");
  await expect(card(page, all)).toBeVisible();
  const list = await scrollerOf(card(page, all));

  for (const loaded of [firstPage, firstPage + laterPage, firstPage + 2 * laterPage]) {
    const height = await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect
      .poll(() => list.evaluate((element) => element.scrollHeight))
      .toBeGreaterThan(height * 1.2);
    await expect(card(page, all - loaded + 1)).toBeVisible();
    expect(await cards(page).count()).toBeLessThan(60);
  }

  const last = card(page, all - firstPage - 2 * laterPage + 1);
  await last.click();
  await button(page, "Back").click();
  await expect(last).toBeInViewport();
});
