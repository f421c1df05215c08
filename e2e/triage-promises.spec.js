import { HOUR } from "../server/src/time.js";
import { button, shown } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";
import { cards, dialog, radio, tab, textbox, timeline } from "./support/triage.js";

const assign = (plant, report, title, owner = plant.colleague) =>
  plant.supervisor.post(`/reports/${report.id}/actions`, {
    title,
    ownerId: owner.user.id,
    dueDate: "2040-01-01",
  });

test("a report sent after a fix is linked to it, and an urgent duplicate raises it", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  const template = await plant.addForm("Forklift check", "unsafe_condition");
  const fixed = await plant.report(plant.colleague);
  await plant.supervisor.post(`/reports/${fixed.id}/spot-fix`, { title: "Wiped up" });
  server.clock.advance(HOUR);
  const back = await plant.report(plant.employee, { template, severity: 1 });
  const urgent = await plant.report(plant.colleague, { severity: 5, danger: true });
  await signIn(plant.supervisor, "inbox");
  await cards(page).filter({ hasText: "Forklift check" }).click();
  await button(page, "Mark as duplicate").click();
  await radio(page, /#1 · Resolved/).click();
  await expect(shown(page, "#1 was resolved before this was sent")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Link as the problem coming back").click();
  await expect(shown(page, "Came back after #1")).toBeVisible();
  await expect(shown(page, "Forklift check")).toBeVisible();

  await plant.supervisor.post(`/reports/${urgent.id}/duplicate`, { originalId: back.id });
  await expect(timeline(page)).toContainText(/Urgency raised.*to 5.*Danger now/s);
  await button(page, "Reject").click();
  await expect(dialog(page)).toContainText("Those who reported the same are told too");
});

test("a check that needs no fix resolves a report, is no fix to its author, and can be disputed", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const { id } = await plant.report(plant.employee);
  await signIn(plant.supervisor, `reports/${id}`);
  await button(page, "Start review").click();
  await button(page, "Checked, no fix needed").click();
  await button(page, "Resolve").click();
  await expect(dialog(page)).toContainText("Fill this in");
  await textbox(page, "What was checked").fill("It is water from the cleaning");
  await expectAccessible(page);
  await button(page, "Resolve").click();
  await expect(timeline(page)).toContainText("Resolved with no fix");

  const author = await pageFor(plant.employee);
  await expect(button(author, /Fixed thanks to you/)).toContainText("0");
  await button(author, /^Notifications/).click();
  await button(author, /no fix is needed/).click();
  await button(author, "It needs a fix").click();
  await textbox(author, "What is still wrong?").fill("People slip on it");
  await button(author, "Send back").click();
  await expect(shown(page, "The author says it needs a fix: “People slip on it”")).toBeVisible();
});

test("cancelling the last open action warns, offers a replacement, and tells its owner why", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  const report = await plant.report(plant.employee);
  const sign = await assign(plant, report, "Put up a warning sign");
  const guard = await assign(plant, report, "Fit a guard");
  await signIn(plant.supervisor, `actions/${guard.id}`);
  await button(page, "Cancel action").click();
  await textbox(page, "Reason").fill("No guard fits");
  await plant.colleague.patch(`/actions/${sign.id}`, { status: "done" });
  await expect(dialog(page)).toContainText("This will resolve the report");
  await expectAccessible(page);
  await button(page, "Add a replacement first").click();
  await textbox(page, "What must be done?").fill("Replace the machine");
  await button(page, "Assign action").click();
  await button(page, "Cancel action").click();
  await button(page, "Cancel it").click();
  await expect(shown(page, "Action cancelled")).toBeVisible();
  const { status, actions } = await plant.manager.get(`/reports/${report.id}`);
  expect(status).toBe("action_planned");

  const change = (body) => plant.supervisor.patch(`/actions/${actions.at(-1).id}`, body);
  await change({ ownerId: plant.otherEmployee.user.id });
  await change({ ownerId: plant.colleague.user.id, reason: "Esteban is away" });
  await change({ dueDate: "2040-03-05", reason: "Delivery is late" });
  const [owner, earlier] = await Promise.all(
    [plant.colleague, plant.otherEmployee].map((person) => pageFor(person, "notifications")),
  );
  await expect(button(owner, /was cancelled/)).toContainText("No guard fits");
  await expect(button(owner, /was changed/)).toContainText(/Now due 5 Mar.*Delivery is late/s);
  await button(earlier, /given to someone else.*Esteban is away/).click();
  await expect(earlier.getByRole("img", { name: "Unread" })).toHaveCount(0);
});

test("analytics names the list of late actions, and tells a supervisor who has no area", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await signIn(plant.manager, "analytics/records?kind=actions&figure=onTime&key=true");
  await tab(page, "Late").click();
  await expect(page.getByRole("heading", { name: "Actions done late" })).toBeVisible();
  const unplaced = await pageFor(await plant.invite("new", "supervisor", []), "analytics");
  await expect(shown(unplaced, "You have no work area yet")).toBeVisible();
  await expect(shown(unplaced, "Not enough data yet")).toBeHidden();
});
