import { CATEGORIES } from "@osr/domain/model";
import { addReports } from "../server/test/analytics/history.js";
import { DAY, MINUTE } from "../server/src/time.js";
import { button } from "./support/reporting.js";
import { DESKTOP, expect, expectAccessible, test } from "./support/test.js";
import { dialog, radio, tab } from "./support/triage.js";

const NOW = Date.parse("2026-11-06T20:00:00Z");

test.use({ serverOptions: { at: NOW } });

const chart = (page, name) => page.getByRole("group", { name, exact: true });

/** Taps something, expects that many records, and comes back. */
async function expectOpens(page, control, heading, texts = []) {
  await control.click();
  await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
  await expect(page.getByText(new RegExp(`^(All )?${parseInt(heading)} shown$`))).toBeVisible();
  for (const text of texts) await expect(button(page, text)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
}

/** Three reports in two categories. Two were resolved, after 2 and 5 days; one has an overdue action. */
async function liveThreeReports({ server, plant }, use) {
  // Tokens are short-lived, so after each jump of the clock people sign in anew.
  const daysAgo = (days, person) => {
    server.clock.set(NOW - days * DAY);
    return server.signIn(person.email);
  };
  const hazard = await plant.addForm("Hazard", "hazard");
  const send = async (days, given) => plant.report(await daysAgo(days, plant.employee), given);
  const act = async (days, { id }, path, body) =>
    (await daysAgo(days, plant.manager)).post(`/reports/${id}/${path}`, body);
  const oil = await send(80, { text: "Oil on the floor" });
  await act(78, oil, "spot-fix", { title: "Mopped up" });
  const cable = await send(40, { text: "Exposed cable", template: hazard, area: plant.workshop });
  await act(35, cable, "spot-fix", { title: "Covered it" });
  const exit = await send(10, { text: "Blocked exit", severity: 5 });
  const action = {
    title: "Clear the exit",
    ownerId: plant.employee.user.id,
    dueDate: "2026-11-01",
  };
  await act(9, exit, "actions", action);
  server.clock.set(NOW);
  await use(plant);
}

const withHistory = test.extend({ history: liveThreeReports });

withHistory(
  "acceptance 11: three reports in two categories give the right counts and days to close",
  async ({ page, history, signIn }) => {
    await signIn(history.manager);
    await tab(page, "Analytics").click();
    await expect(radio(page, "90 days")).toBeChecked();
    await expect(chart(page, "By category").getByRole("button")).toHaveText([
      "Unsafe condition2",
      "Hazard1",
    ]);
    await expect(button(page, /^Reports: 3,/)).toBeVisible();
    await expect(button(page, /^Days to close: 3\.5,/)).toBeVisible();
    await expect(button(page, "Overdue actions: 1, of 1 open")).toBeVisible();
    await expectAccessible(page);
  },
);

withHistory(
  "a figure, a row, a cell and a bar each open the records they count",
  async ({ page, history, signIn }) => {
    await signIn(history.manager, "analytics");
    await expectOpens(page, button(page, /^Days to close/), "2 reports", [
      /Oil on.*Took 2 days/,
      /Exposed cable.*Took 5 days/,
    ]);
    await expectOpens(page, button(page, /^Overdue actions/), "1 action", [/Clear the exit/]);
    await expectOpens(page, button(chart(page, "By area"), "Warehouse: 2"), "2 reports");
    await expectOpens(page, button(page, "Workshop, Hazard: 1"), "1 report", [/Exposed cable/]);
    await expectOpens(page, button(chart(page, "Staff who reported"), /^Warehouse/), "1 person");
    await expectOpens(page, page.getByLabel("26 Oct – 1 Nov 2026: 1"), "1 report", [
      /Blocked exit/,
    ]);

    await button(page, "Show as list").press("Enter");
    await button(page, "17 Aug – 23 Aug 2026: 1").press("Enter");
    await page.reload();
    await button(page, /Oil on the floor/).click();
    await expect(page.getByRole("heading", { name: "Report #1" })).toBeVisible();
  },
);

withHistory(
  "filters narrow the figures and survive a reload; an empty range still shows overdue actions",
  async ({ page, history, signIn }) => {
    await signIn(history.supervisor, "analytics");
    await expect(button(page, /^Reports: 2,/)).toBeVisible();
    await button(page, "Area: All my areas").click();
    await expect(dialog(page).getByRole("radio")).toHaveCount(2);
    await radio(page, "Warehouse").click();
    await radio(page, "30 days").click();
    await page.reload();
    await expect(button(page, /^Reports: 1,/)).toBeVisible();
    await expect(button(page, "Area: Warehouse")).toBeVisible();

    await radio(page, "Custom").click();
    await page.getByLabel("To", { exact: true }).fill("2026-01-31");
    await button(dialog(page), "Show").click();
    await expect(page.getByText("The start must not be after the end")).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel("From", { exact: true }).fill("2026-01-01");
    await button(dialog(page), "Show").click();
    await expect(page.getByText("Not enough data yet")).toBeVisible();
    await expect(button(page, /^Overdue actions: 1/)).toBeVisible();
    await expectAccessible(page);
  },
);

withHistory(
  "first response says how many reports have had none",
  async ({ page, history, server, signIn }) => {
    await history.report(await server.signIn(history.employee.email), { text: "Loose rail" });
    await signIn(history.manager, "analytics");
    await expect(button(page, /^First response: 2 days, 1 waiting/)).toBeVisible();
    await expectOpens(page, button(page, /^Still unanswered: 1/), "1 report", [/Loose rail/]);
  },
);

test("a new organisation is shown no figure", async ({ page, plant, signIn }) => {
  await signIn(plant.manager, "analytics");
  await expect(page.getByText("Not enough data yet")).toBeVisible();
  await expect(button(page, /^Overdue actions/)).toBeHidden();
});

test("five years of 60 areas stay readable, lead with their pattern, and print", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  const areas = [plant.warehouse, plant.workshop];
  while (areas.length < 60) {
    areas.push(await plant.admin.post("/areas", { name: `Line <b>${areas.length}</b>` }));
  }
  const reports = Array.from({ length: 1826 }, (_, age) => ({
    submittedAt: NOW - age * DAY,
    areaId: areas[age % 60].id,
    category: CATEGORIES[age % 3],
  }));
  const rise = { submittedAt: NOW - DAY, areaId: plant.workshop.id, category: "incident" };
  const sent = [...reports, ...Array(11).fill(rise)];
  await addReports(
    server,
    plant,
    sent.map((report) => ({ ...report, summary: "Invented" })),
  );
  await signIn(plant.manager, "analytics?days=1826");
  await expect(chart(page, "Reports per 26 weeks").locator("svg")).toBeInViewport({ ratio: 1 });
  await expect(chart(page, "By area").getByRole("button")).toHaveCount(6);
  await expectAccessible(page);
  await expectOpens(page, button(page, /Incidents are rising in Workshop/), "11 reports");

  await page.setViewportSize(DESKTOP);
  await expect(chart(page, "Reports per 13 weeks")).toBeVisible();
  await button(chart(page, "By area"), "Show all 60").click();
  await expect(chart(page, "By area").getByRole("button")).toHaveCount(61);
  await expectAccessible(page);

  await button(page, "Export").click();
  await button(page, /Overview \(PDF\)/).click();
  const paper = page.frameLocator("#print-frame").locator("body");
  await expect(paper).toContainText("Safety overview: Plant North");
  await expect(paper).toContainText("Incidents are rising in Workshop. 11 in the last 4 weeks");
  await expect(paper).toContainText("Open actions due before today, whatever the range.");
  await expect(paper).toContainText("Line <b>59</b>");

  await button(page, "Export").click();
  const download = page.waitForEvent("download");
  await button(page, /Report register/).click();
  expect((await download).suggestedFilename()).toMatch(/\.csv$/);
});

test("a fix made within a day took minutes or hours", async ({ page, server, plant, signIn }) => {
  const oil = await plant.report(plant.employee, { text: "Oil on the floor" });
  const exit = await plant.report(plant.employee, { text: "Blocked exit" });
  for (const [minutes, { id }] of [
    [20, oil],
    [200, exit],
  ]) {
    server.clock.set(NOW + minutes * MINUTE);
    const manager = await server.signIn(plant.manager.email);
    await manager.post(`/reports/${id}/spot-fix`, { title: "Cleared it" });
  }
  await signIn(plant.manager, "analytics");
  await button(page, /^Days to close/).click();
  await expect(button(page, /Oil on.*Took 20 min/)).toBeVisible();
  await expect(button(page, /Blocked exit.*Took 3\.3 h/)).toBeVisible();
});
