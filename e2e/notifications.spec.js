import { HOUR } from "../server/src/time.js";
import { button } from "./support/find.js";
import { expect, expectAccessible, test } from "./support/test.js";

const note = (page, name) => page.getByRole("button", { name });

test("the bell and the list are live, and opening a notification reads it", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.supervisor, "home");
  await expect(button(page, "Notifications")).toBeVisible();
  await plant.report(plant.employee);
  await button(page, "Notifications, 1 unread").click();
  await expect(note(page, "New report")).toContainText("Oil on the floor");

  await plant.report(plant.employee, { text: "Live wire", danger: true });
  await expect(note(page, "Urgent report")).toContainText("Live wire");
  await expectAccessible(page);
  await note(page, "Urgent report").click();
  await expect(page.getByRole("heading", { name: "Report #2" })).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("img", { name: "Unread" })).toHaveCount(1);
  await button(page, "Mark all as read").click();
  await expect(page.getByRole("img", { name: "Unread" })).toHaveCount(0);
  await button(page, "Back").click();
  await expect(button(page, "Notifications")).toBeVisible();
});

test("a comment's notification opens the report at that comment", async ({
  page,
  plant,
  signIn,
}) => {
  await plant.report(plant.colleague);
  const { id } = await plant.report(plant.employee);
  for (const text of [...Array(12).fill("It is still there"), "Someone slipped on it"]) {
    await plant.employee.post(`/reports/${id}/comments`, { text });
  }
  await signIn(plant.supervisor, "notifications");
  await note(page, "New comment").first().click();
  await expect(page.getByRole("heading", { name: "1 similar report" })).toBeVisible();
  await expect(page.getByText("Someone slipped on it")).toBeInViewport();
  await expect(page.getByRole("textbox", { name: "Add a comment" })).toBeInViewport();
});

test("an open app follows a change of areas, and catches up after being offline", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  const person = `/users/${plant.supervisor.user.id}`;
  await plant.report(plant.employee, { text: "Loose shelf" });
  await signIn(plant.supervisor, "notifications");
  await expect(note(page, "Loose shelf")).toBeVisible();
  await plant.admin.patch(person, { areaIds: [plant.workshop.id] });
  await expect(page.getByText("No notifications")).toBeVisible();
  await plant.report(plant.otherEmployee, { text: "Missing guard" });
  await expect(note(page, "Missing guard")).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("Offline.").filter({ visible: true })).toBeVisible();
  await plant.report(plant.otherEmployee, { text: "Blocked exit" });
  await context.setOffline(false);
  await expect(note(page, "Blocked exit")).toBeVisible();

  await plant.admin.patch(person, { active: false });
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
});

test("a manager shortens a response time and is told when it has passed", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  await plant.report(plant.employee, { severity: 3 });
  await signIn(plant.manager, "response-times");
  await button(page, "3 Moderate: 2 days").click();
  await page.getByRole("radio", { name: "4 hours" }).click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(button(page, "Notifications")).toBeVisible();

  server.clock.advance(4 * HOUR);
  await server.runJobs();
  await button(page, "Notifications, 1 unread").click();
  await expect(note(page, "past its response time")).toContainText("Oil on the floor");
});
