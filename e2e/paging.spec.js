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
