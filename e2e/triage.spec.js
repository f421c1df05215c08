import { randomUUID } from "node:crypto";
import { button, cameraPhoto, expectCached, shown } from "./support/reporting.js";
import { DESKTOP, expect, expectAccessible, test } from "./support/test.js";
import { cards, dialog, pick, radio, tab, textbox, timeline } from "./support/triage.js";

/** The supervisor opens a new report and starts to reject it. Gives the report's id. */
async function startRejecting({ page, plant, signIn }) {
  const { id } = await plant.report(plant.employee);
  await signIn(plant.supervisor, `reports/${id}`);
  await button(page, "Reject").click();
  return id;
}

test("acceptance 5: a supervisor's Inbox holds their own area's reports, the pressing first", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.supervisor, "inbox");
  await expect(shown(page, "No new reports")).toBeVisible();
  await plant.report(plant.otherEmployee, { text: "Lathe guard is off", severity: 5 });
  await plant.report(plant.employee, { text: "Blocked exit", severity: 2, danger: true });
  await plant.report(plant.employee, { text: "Oil on the floor", severity: 4 });
  await plant.report(plant.employee, { text: "Dim light", severity: 1 });

  await expect(cards(page)).toHaveText([
    /Blocked exit.*Danger now/,
    /Oil on the floor/,
    /Dim light/,
  ]);
  await expect(tab(page, "New 3")).toHaveAttribute("aria-selected", "true");
  await expect(tab(page, "Inbox, 3 pending")).toBeVisible();
  await expectAccessible(page);
});

test("a new report's card counts the similar reports in the viewer's scope", async ({
  page,
  plant,
  signIn,
}) => {
  const text = "Oil leaking from the forklift charger";
  for (const author of [plant.employee, plant.colleague, plant.otherEmployee]) {
    await plant.report(author, { text });
  }
  await plant.report(plant.employee, { text: "Dim light", severity: 5 });
  await signIn(plant.supervisor, "inbox");
  await expect(cards(page)).toHaveText([/^(?!.*similar).*Dim light/, /1 similar/, /1 similar/]);
});

test("acceptance 6: rejecting is blocked without a note, and the author reads the note", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const id = await startRejecting({ page, plant, signIn });
  await button(dialog(page), "Reject").click();
  await expect(dialog(page).getByRole("alert")).toHaveText(/Fill this in/);
  await expectAccessible(page);
  expect((await plant.employee.get(`/reports/${id}`)).status).toBe("submitted");

  await textbox(page, "Reason").fill("That floor belongs to the landlord");
  await button(dialog(page), "Reject").click();
  await expect(button(page, "Add action")).toBeHidden();
  const author = await pageFor(plant.employee, `reports/${id}`);
  await expect(shown(author, /^Rejected$/)).toBeVisible();
  await expect(timeline(author).getByRole("listitem").last()).toHaveText(
    /Report rejected.*Sara Supervisor.*That floor belongs to the landlord/,
  );
});

test("search looks in every status, and filters outlast a visit to a report and a reload", async ({
  page,
  plant,
  signIn,
}) => {
  const { employee, manager } = plant;
  const seen = await plant.report(employee, { text: "Derrame de ácido" });
  await plant.report(employee, { text: "No light", confidential: true });
  await manager.post(`/reports/${seen.id}/actions`, {
    title: "Clean it",
    ownerId: manager.user.id,
    dueDate: "2020-01-01",
  });
  await signIn(manager, "inbox");
  for (const words of ["ACIDO", "#1"]) {
    await page.getByLabel("Search text or number").fill(words);
    await expect(cards(page)).toHaveText([/Derrame/]);
    await button(page, /^Clear$/).click();
    await expect(cards(page)).toHaveText([/No light/]);
  }

  await button(page, /^Filters/).click();
  await page.getByRole("switch", { name: /overdue/ }).click();
  await expectAccessible(page);
  await button(page, "Show reports").click();
  await button(page, /^Derrame.*Overdue/).click();
  await button(page, "Back").click();
  await page.reload();
  await expect(tab(page, "Open 1")).toHaveAttribute("aria-selected", "true");
  await button(page, "Remove filter: Overdue").click();

  await tab(page, /^All/).click();
  await button(page, /^Filters/).click();
  await pick(page, "Work area", "No area");
  await button(page, "Show reports").click();
  await expect(cards(page)).toHaveText([/No light/]);

  await page.goto("inbox?segment=toString&severity=9&areaId=x&category=unsafe_condition");
  await expect(cards(page)).toHaveText([/No light/]);
  await expect(button(page, /^Remove filter/)).toHaveCount(1);
});

test("on a desktop the report opens beside the list, and is triaged by keyboard alone", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(plant.supervisor, "inbox");
  await expect(shown(page, "No new reports")).toBeVisible();
  await plant.report(plant.employee);
  async function tabTo(control) {
    await control.waitFor();
    await expect(async () => {
      await page.keyboard.press("Tab");
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await page.keyboard.press("Enter");
  }
  await tabTo(cards(page));
  await tabTo(button(page, "Start review"));
  await expect(tab(page, "Open 1")).toBeVisible();
  await page.reload();
  await expect(timeline(page)).toContainText("Review started");
  await expectAccessible(page);

  const phone = await pageFor(plant.manager, page.url().split("/app/")[1], {
    viewport: { width: 360, height: 740 },
  });
  await expect(timeline(phone)).toContainText("Review started");
  await button(phone, "Back").click();
  await expect(tab(phone, "Open 1")).toBeVisible();
});

test("re-routing hands a report over, with what the worker sent still shown", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const { id } = await plant.report(plant.employee);
  await signIn(plant.supervisor, "inbox");
  await cards(page).click();
  await button(page, "Correct details").click();
  await pick(page, "Work area", "Workshop");
  await pick(page, "Severity", /^5 Critical/);
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(shown(page, "No new reports")).toBeVisible();

  const next = await pageFor(plant.otherSupervisor, `reports/${id}`);
  await expect(shown(next, "Sent as: Warehouse · 3 Moderate")).toBeVisible();
  await expect(timeline(next)).toContainText("Work area: from Warehouse to Workshop");
  await page.goto(`reports/${id}`);
  await expect(shown(page, "This does not exist, or you cannot see it.")).toBeVisible();
  await button(page, "Go to Home").click();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test("a similar report becomes the original, and the duplicate's author hears of its fix", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const original = await plant.report(plant.colleague, { text: "Forklift charger leaking oil" });
  const { id } = await plant.report(plant.employee, { text: "Oil under the forklift charger" });
  const author = await pageFor(plant.employee, `reports/${id}`);
  await signIn(plant.supervisor, `reports/${id}`);
  await expect(page.getByRole("heading", { name: "1 similar report" })).toBeVisible();
  await button(page, "Mark as duplicate").click();
  await button(dialog(page), "Mark as duplicate").click();
  await expect(dialog(page).getByRole("alert")).toHaveText(/Choose the original report/);
  await radio(page, /Forklift charger leaking oil/).click();
  await expectAccessible(page);
  await button(dialog(page), "Mark as duplicate").click();
  await expect(button(page, /^Original: #1/)).toBeVisible();

  await expect(timeline(author)).toContainText("Already reported");
  await plant.supervisor.post(`/reports/${original.id}/spot-fix`, { title: "New seal" });
  await expect(timeline(author)).toContainText("The report that covers this was resolved");
  await expect(author.locator("body")).not.toContainText(/leaking|Rejected|Carlos/);
});

test("the slower of two triagers is told, keeps their note and sees the fresh state", async ({
  page,
  plant,
  signIn,
}) => {
  const id = await startRejecting({ page, plant, signIn });
  await textbox(page, "Reason").fill("Not ours");
  await plant.manager.post(`/reports/${id}/status`, { to: "in_review" });
  await button(dialog(page), "Reject").click();
  await expect(dialog(page)).toContainText("Someone may have just changed it");
  await expect(textbox(page, "Reason")).toHaveValue("Not ours");
  await button(page, "Cancel").click();
  await expect(timeline(page)).toContainText("Marta Manager");
  await expect(button(page, "Reject")).toBeHidden();
});

test("offline, a new report opens unvisited; a comment keeps its text and later arrives once", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  const { id } = await plant.report(plant.employee);
  await signIn(plant.supervisor, "inbox");
  await expectCached(page, "assess_risk");
  await context.setOffline(true);
  await cards(page).click();
  await button(page, "Add action").click();
  await expect(shown(page, "Some people could not be loaded")).toBeVisible();
  await button(page, "Back").click();
  await textbox(page, "Add a comment").fill("Put a cone there");
  await button(page, "Send comment").click();
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await expect(shown(page, "Steps and comments need a connection")).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(textbox(page, "Add a comment")).toHaveValue("Put a cone there");
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route("**/comments", loseReply, { times: 1 });
  await button(page, "Send comment").click();
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await button(page, "Send comment").click();
  await expect(textbox(page, "Add a comment")).toHaveValue("");
  await expect(page.getByRole("list", { name: "Comments" }).getByRole("listitem")).toHaveCount(1);
  expect((await plant.employee.get(`/reports/${id}`)).comments).toHaveLength(1);
});

test("the case file holds the whole story as text, and no hidden name", async ({
  page,
  plant,
  signIn,
}) => {
  const { employee, supervisor, warehouse } = plant;
  const text = `<img src=x onerror="document.title='run'"> & <b>oil</b>`;
  const { id } = await plant.report(employee, { text, area: warehouse, confidential: true });
  const path = `/reports/${id}`;
  await employee.put(`${path}/photos/${randomUUID()}`, (await cameraPhoto()).buffer);
  await employee.post(`${path}/comments`, { text: "</td><i>Still there</i>" });
  await supervisor.put(`${path}/risk`, {
    deficiency: "high",
    exposure: "frequent",
    consequence: "death",
  });
  await supervisor.put(`${path}/cause`, { cause: "design", whys: ["No drip tray"] });
  await supervisor.post(`${path}/spot-fix`, { title: "Fitted a tray" });
  await signIn(employee, `reports/${id}`);
  await expect(timeline(page)).toContainText("You (name hidden)");
  await expect(shown(page, "Elena")).toHaveCount(0);
  await button(page, "Print case file").click();

  const paper = page.frameLocator("#print-frame").locator("body");
  const parts = [
    text,
    "</td><i>Still there</i>",
    "Level I, score 1800",
    "1. No drip tray",
    "Fitted a tray",
    "Report sent · Name hidden",
  ];
  for (const part of parts) await expect(paper).toContainText(part);
  await expect(paper).not.toContainText("Elena");
  await expect(paper.locator("img")).toHaveAttribute("src", /^data:image\/jpeg/);
  await expect(paper.locator("b, i")).toHaveCount(0);
});
