import { field } from "./support/find.js";
import { button, expectCached, formPath, radio, shown } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

const tick = (page, name) => page.getByRole("checkbox", { name }).click();

/** Warehouse and Workshop are in North. East, which sorts first, has a Warehouse of its own. */
async function addSites({ admin, warehouse, workshop }) {
  await admin.patch("/org", { emergencyPhone: "555 0100", emergencyInstruction: "Move away." });
  const areaIds = [warehouse.id, workshop.id];
  await admin.post("/sites", { name: "North", emergencyPhone: "555 0111", areaIds });
  const east = await admin.post("/sites", {
    name: "East",
    emergencyInstruction: "Go to the quay.",
  });
  return admin.post("/areas", { name: "Warehouse", siteId: east.id });
}

test("an administrator adds a site with a second Warehouse, and gives it to a supervisor", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin");
  await button(page, /^More options/).click();
  await button(page, /^Sites and shifts/).click();
  await button(page, "Add a site").click();
  await page.getByRole("textbox", { name: /^Name/ }).fill("South");
  await field(page, "Emergency number").fill("555 0122");
  await button(page, /^Work areas/)
    .last()
    .click();
  await tick(page, "Workshop");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(button(page, /^South/)).toContainText("Workshop");
  await expectAccessible(page);

  await page.goto("admin/areas");
  await button(page, /^Add/).click();
  await page.getByRole("textbox").fill("Warehouse");
  await button(page, /^Site/).click();
  await radio(page, "South").click();
  await button(page, "Save").click();
  await expect(button(page, /^Warehouse/)).toHaveCount(2);

  await page.goto("admin/users");
  await button(page, /Sara Supervisor/).click();
  await button(page, /^Whole sites/).click();
  await tick(page, "South");
  await button(page, "Done").click();
  await button(page, "Save").click();
  const reach = async () => (await plant.supervisor.get("/me")).user.siteAreaIds?.length;
  await expect.poll(reach).toBe(2);
});

test("offline, the form lists one's own site first and gives the chosen site's emergency details", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await addSites(plant);
  await signIn(plant.employee, formPath(plant));
  await expectCached(page, "555 0111");
  await context.setOffline(true);
  await radio(page, "Yes").click();
  await expect(button(page, /555 0111/)).toBeVisible();
  await expect(shown(page, "Move away.")).toBeVisible();

  await button(page, /^Work area/).click();
  const picker = page.getByRole("radiogroup", { name: "Work area" });
  await expect(picker).toContainText(
    /North.*Warehouse \(North\).*Workshop.*East.*Warehouse \(East\)/,
  );
  await expectAccessible(page);
  await radio(page, "Warehouse (East)").click();
  await expect(button(page, /555 0100/)).toBeVisible();
  await expect(shown(page, "Go to the quay.")).toBeVisible();
});

test("a manager compares the sites, and narrows the figures, the Inbox and the actions to one", async ({
  page,
  plant,
  signIn,
}) => {
  const eastStore = await addSites(plant);
  const task = { ownerId: plant.employee.user.id, dueDate: "2020-01-01" };
  for (const [area, text] of [
    [plant.warehouse, "Loose rack"],
    [plant.workshop, "Frayed cable"],
    [eastStore, "Broken ramp"],
  ]) {
    const { id } = await plant.report(plant.employee, { area, text });
    await plant.admin.post(`/reports/${id}/actions`, { ...task, title: `Mend: ${text}` });
  }
  await signIn(plant.manager, "analytics");
  await button(page, "East: 1").first().click();
  await expect(shown(page, "Broken ramp")).toBeVisible();
  await expect(shown(page, "Loose rack")).toHaveCount(0);
  await page.goBack();
  await button(page, "Site: All sites").click();
  await radio(page, "North").click();
  await expect(shown(page, "Sites side by side")).toHaveCount(0);
  await expect(shown(page, "Warehouse (East)")).toHaveCount(0);

  await page.goto("inbox?segment=open");
  await expect(shown(page, "Loose rack")).toBeVisible();
  await button(page, /^Filter/).click();
  await button(page, /^Site/).click();
  await radio(page, "East").click();
  await button(page, /^Show/).click();
  await expect(shown(page, "Loose rack")).toHaveCount(0);
  await expect(shown(page, "Broken ramp")).toBeVisible();

  await page.goto("actions?view=all");
  await expect(radio(page, "Overdue 3")).toBeVisible();
  await radio(page, "North").click();
  await expect(radio(page, "Overdue 2")).toBeVisible();
  await expect(shown(page, "Mend: Loose rack")).toBeVisible();
  await expect(shown(page, "Mend: Broken ramp")).toHaveCount(0);
});

test("a weekday reminder goes to a shift, which a worker chooses", async ({
  page,
  pageFor,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin/sites");
  await button(page, "Add a shift").click();
  await page.getByRole("textbox").fill("Night");
  await button(page, "Save").click();
  await expect(button(page, "Night")).toBeVisible();

  await page.goto("reminders/edit");
  await button(page, /^Form/).click();
  await radio(page, "Unsafe condition").click();
  await radio(page, "Daily").click();
  await tick(page, "Saturday");
  await tick(page, "Sunday");
  await page.getByRole("switch", { name: /Skip public holidays/ }).click();
  await button(page, /^Shifts/).click();
  await tick(page, "Night");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(shown(page, "Monday to Friday at 09:00, except public holidays")).toBeVisible();

  const coming = async () => (await plant.employee.get("/reminders/coming?limit=1")).items.length;
  expect(await coming()).toBe(0);
  const phone = await pageFor(plant.employee, "settings", { locale: "es-CO" });
  await button(phone, /^Mi turno/).click();
  await radio(phone, "Night").click();
  await expect(button(phone, /^Mi turno/)).toContainText("Night");
  expect(await coming()).toBe(1);
});
