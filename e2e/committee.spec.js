import { DAY } from "../server/src/time.js";
import { printed } from "./support/paper.js";
import { expect, expectAccessible, test } from "./support/test.js";

const AT = "2027-03-10T15:00:00Z";
test.use({ serverOptions: { at: AT } });

const button = (page, name) => page.getByRole("button", { name });

test("an admin seats a worker, who reads another area without names and prints the pack", async ({
  page,
  signIn,
  pageFor,
  plant,
  server,
}) => {
  const { admin, supervisor, employee, otherEmployee } = plant;
  const report = await plant.report(employee, { text: "Loose <b>rail</b>", severity: 5 });
  await employee.post(`/reports/${report.id}/comments`, { text: "It is worse today" });
  await supervisor.post(`/reports/${report.id}/actions`, {
    ...{ title: "Weld the rail", ownerId: supervisor.user.id, dueDate: "2027-03-12" },
    purpose: "corrective",
  });
  await plant.report(otherEmployee, { text: "My supervisor shouts", managementOnly: true });
  server.clock.advance(25 * DAY);
  await page.clock.setFixedTime(Date.parse(AT) + 25 * DAY);
  await signIn(otherEmployee);

  const adminPage = await pageFor(admin, "admin/users");
  await adminPage.getByText("Esteban Employee").click();
  await adminPage.getByRole("switch", { name: /On the safety committee/ }).click();
  await button(adminPage, "Save").click();

  await page.getByRole("tab", { name: "Committee" }).click();
  await expect(page.getByText("Loose <b>rail</b>")).toBeVisible();
  await expect(page.getByText("My supervisor shouts").filter({ visible: true })).toHaveCount(0);
  await expectAccessible(page);
  await button(page, "Print a pack").click();
  const paper = await printed(page, /Monthly pack: March 2027/);
  await expect(paper.getByRole("row", { name: /^Reports 1 0/ })).toBeVisible();
  await expect(paper.getByRole("row", { name: /Loose <b>rail<\/b>/ })).toBeVisible();
  await expect(
    paper.getByRole("row", { name: /Weld the rail.*Corrective.*Overdue/ }),
  ).toBeVisible();
  await expect(paper.getByText("Elena")).toHaveCount(0);

  await page.getByText("Loose <b>rail</b>").click();
  await expect(page.getByText("It is worse today")).toBeVisible();
  await expect(page.getByText(/Elena/)).toHaveCount(0);
  await expect(page.getByRole("textbox", { name: /comment/i })).toHaveCount(0);
});

test("a manager marks an action, looks at last month and prints the year", async ({
  page,
  signIn,
  plant,
  server,
}) => {
  const report = await plant.report(plant.employee);
  server.clock.advance(25 * DAY);
  await page.clock.setFixedTime(Date.parse(AT) + 25 * DAY);
  await signIn(plant.manager, `action-editor?reportId=${report.id}`);
  await page.getByRole("textbox").first().fill("Fit a drip tray");
  await button(page, /Type of action/).click();
  await page.getByRole("radio", { name: /Preventive/ }).click();
  await button(page, /^Assign/).click();
  await page.getByText("Fit a drip tray").first().waitFor();

  await signIn(plant.manager, "analytics");
  await page.getByRole("radio", { name: "Custom" }).click();
  await page.getByRole("radio", { name: "Last month" }).click();
  await expect(page).toHaveURL(/from=2027-03-01&to=2027-03-31/);
  await button(page, "Export").click();
  const paper = await printed(page, /Yearly pack: 2027/);
  await expect(paper.getByRole("row", { name: /^Mar 1 0/ })).toBeVisible();
  await expect(paper.getByRole("row", { name: /Fit a drip tray.*Preventive/ })).toBeVisible();
});
