import {
  addStarter,
  button,
  cameraPhoto,
  choosePhotos,
  expectNothingStored,
  expectSent,
  fillPlantForm,
  formPath,
  radio,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";

test("acceptance 2: a missing severity blocks the report with an error at its field", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee);
  await expectAccessible(page);
  await button(page, /^Unsafe condition/).click();
  await page.getByRole("textbox", { name: "What did you see?" }).fill("Oil on the floor");
  await button(page, "Submit").click();

  await expect(page.getByRole("alert")).toHaveText(/Choose a severity from 1 to 5/);
  await expect(radio(page, /^1 Slight/)).toBeFocused();
  await expectAccessible(page);
  expect(await reportsOf(plant.employee)).toEqual([]);

  await radio(page, /^4 Serious/).click();
  await expect(page.getByRole("alert")).toBeHidden();
  await expect(shown(page, "Serious: someone could need hospital care")).toBeVisible();
});

test("acceptance 12: a draft survives a reload and can be deleted; a sent report cannot", async ({
  page,
  plant,
  signIn,
}) => {
  const sent = await plant.report(plant.employee, { text: "Loose handrail" });
  await signIn(plant.employee, formPath(plant));
  await fillPlantForm(page, "Half a thought");
  await expect(page).toHaveURL(/clientId=/);
  await page.reload();
  await expect(page.getByRole("textbox")).toHaveValue("Half a thought");
  await button(page, "Save draft").click();
  await button(page, "You have 1 draft to finish").click();
  await expect(page.getByRole("textbox")).toHaveValue("Half a thought");
  await button(page, "Back").click();

  await page.getByRole("tab", { name: "My reports" }).click();
  await expect(button(page, /^Half a thought/)).toContainText("Draft");
  await expect(button(page, /^Loose handrail/)).toContainText("Submitted");
  await expect(button(page, /^Delete/)).toHaveCount(1);
  await expectAccessible(page);
  await button(page, "Delete draft: Half a thought").click();
  await button(page.getByRole("dialog"), "Delete").click();

  await expect(button(page, /Half a thought/)).toHaveCount(0);
  await expectNothingStored(page);
  expect((await plant.employee.send("DELETE", `/reports/${sent.id}`)).status).toBe(404);
  expect(await reportsOf(plant.employee)).toHaveLength(1);
});

test("an unsafe condition takes five taps and one sentence from Home", async ({
  page,
  plant,
  signIn,
}) => {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await addStarter(plant, "unsafe_condition");
  await signIn(plant.employee);
  const taps = await countTaps(page);

  await button(page, "Report an unsafe condition").tap();
  await page.getByRole("textbox", { name: "What did you see?" }).tap();
  await page.keyboard.type("Oil is leaking onto the walkway by dock 2.");
  for (const control of [radio(page, /^4 Serious/), radio(page, /^No$/), button(page, "Submit")]) {
    await expect(control, "no scrolling is needed").toBeInViewport();
    await control.tap();
  }

  await expectSent(page);
  expect(await taps()).toBeLessThanOrEqual(5);
  expect(await reportsOf(plant.employee)).toMatchObject([
    { summary: "Oil is leaking onto the walkway by dock 2.", severity: 4, areaName: "Warehouse" },
  ]);
});

test("danger now shows the emergency instruction, and offline that nobody has been told", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await plant.admin.patch("/org", {
    emergencyInstruction: "Press the red button.",
    emergencyPhone: "601 555 0100",
  });
  await signIn(plant.employee, formPath(plant));
  await fillPlantForm(page);
  await radio(page, "Yes").click();
  await expect(shown(page, "Press the red button.")).toBeVisible();
  await expect(button(page, "Call 601 555 0100")).toBeVisible();
  await expect(shown(page, "nobody has been told yet")).toBeHidden();

  await context.setOffline(true);
  await expect(shown(page, "nobody has been told yet")).toBeVisible();
  await button(page, "Submit").click();
  await expect(shown(page, "Will send when online")).toBeVisible();
  await expect(shown(page, "nobody has been told yet")).toBeVisible();
  await expectAccessible(page);
});

test("a poster's area outlasts a wrong choice of form, a name can be hidden, and a hidden follow-up is not sent", async ({
  page,
  plant,
  signIn,
}) => {
  await addStarter(plant, "training_need");
  await signIn(plant.employee, `report?areaId=${plant.workshop.id}`);
  await button(page, /^Unsafe condition/).click();
  await expect(button(page, "Submit")).toBeVisible();
  await page.goBack();
  await button(page, /^Training need/).click();
  await expect(button(page, "Work area: Workshop")).toBeInViewport();
  const chooseTopic = async (name) => {
    await button(page, /^What do you need training in/).click();
    await radio(page, name).click();
  };
  await chooseTopic("Another topic");
  await page.getByRole("textbox", { name: "Which topic?" }).fill("Knife handling");
  await chooseTopic(/^First aid/);
  await radio(page, "This month").click();
  await page.getByRole("switch", { name: /Hide my name/ }).click();
  await expect(shown(page, "nobody will see your name")).toBeVisible();
  await button(page, "Submit").click();

  await expectSent(page);
  const [{ id }] = await reportsOf(plant.employee);
  const report = await plant.otherSupervisor.get(`/reports/${id}`);
  expect(report).toMatchObject({ topic: "first_aid", author: { displayName: "Name hidden" } });
  expect(JSON.stringify(report)).not.toContain("Knife");
  await button(page, "Back").click();
  await expect(page).toHaveURL(/home$/);
});

test("photos: five at most, no other files, full screen, removable, and seen by the supervisor", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await signIn(plant.employee, formPath(plant));
  await fillPlantForm(page);
  await choosePhotos(page, "Gallery", {
    name: "notes.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("text"),
  });
  await expect(shown(page, "That file could not be read as a photo")).toBeVisible();
  await choosePhotos(page, "Gallery", Array(6).fill(await cameraPhoto()));
  await expect(shown(page, "The limit is 5 photos")).toBeVisible();

  await button(page, "Photo 5 of 5").click();
  await expect(page.getByRole("img", { name: "Photo 5 of 5" })).toBeAttached();
  await expectAccessible(page);
  await button(page, "Remove photo").click();
  await button(page, "Submit").click();
  await expectSent(page);
  await expectNothingStored(page);

  const [{ id }] = await reportsOf(plant.employee);
  const supervisor = await pageFor(plant.supervisor, `reports/${id}`);
  await button(supervisor, "Photo 4 of 4").click();
  await button(supervisor, "Next photo").click();
  await expect(supervisor.getByRole("img", { name: "Photo 1 of 4" })).toHaveJSProperty(
    "naturalHeight",
    1600,
  );
});

test("My reports filters by status, and Home counts the open ones", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, "my-reports");
  await expect(shown(page, "You have not sent any reports.")).toBeVisible();
  await plant.report(plant.employee, { text: "Loose handrail" });
  const { id } = await plant.report(plant.employee, { text: "Cold coffee" });
  await plant.supervisor.post(`/reports/${id}/status`, { to: "rejected", note: "Not a hazard" });

  await page.goto("home");
  await button(page, "My open reports: 1").click();
  await expect(button(page, /^Loose handrail/)).toBeVisible();
  await expect(button(page, /^Cold coffee/)).toBeHidden();
  await button(page, "Filter by status").click();
  await radio(page, "Rejected").click();
  await expect(button(page, /^Cold coffee/)).toBeVisible();
  await expect(button(page, /^Loose handrail/)).toBeHidden();
});

test("a problem that is back is linked to its closed report, and an error far up is shown", async ({
  page,
  plant,
  signIn,
}) => {
  const template = await plant.admin.put(`/templates/${plant.form.id}`, {
    ...plant.form,
    questions: [
      ...plant.form.questions,
      ...Array.from({ length: 12 }, (_, index) => ({ kind: "text", label: `More ${index}` })),
    ],
  });
  const { id } = await plant.report(plant.employee, {
    template,
    area: plant.workshop,
    confidential: true,
  });
  await plant.manager.post(`/reports/${id}/spot-fix`, { title: "Mopped up" });
  await plant.manager.post(`/reports/${id}/status`, { to: "closed", fixWorked: true });
  await signIn(plant.employee, `reports/${id}`);
  await button(page, "The problem is back").click();
  await expect(shown(page, "This will be linked to your earlier report.")).toBeVisible();

  await page.getByRole("textbox", { name: "What did you see?" }).fill("Oil again");
  await page.getByRole("textbox", { name: "More 11" }).fill("At night");
  const question = shown(page, /^How serious is it\?/);
  await expect(question).not.toBeInViewport();
  await button(page, "Submit").click();
  for (const part of [question, page.getByRole("alert")]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await radio(page, /^4 Serious/).click();
  await button(page, "Submit").click();
  await expect(page.getByRole("heading", { name: "Report #2" })).toBeVisible();
  const [again] = await reportsOf(plant.employee);
  expect(await plant.manager.get(`/reports/${again.id}`)).toMatchObject({
    confidential: true,
    areaName: "Workshop",
    links: [{ id, relation: "earlier" }],
  });
});

test("with no forms, Home says whom to ask, and leads the admin to them", async ({
  page,
  plant,
  signIn,
}) => {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await signIn(plant.employee);
  await expect(shown(page, "No forms yet — ask your administrator.")).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, "Offline. Connect to see the latest.")).toBeVisible();
  await page.context().setOffline(false);
  await signIn(plant.admin);
  await expect(button(page, "Add forms")).toBeVisible();
  await expect(shown(page, "No forms yet — ask your administrator.")).toBeVisible();
});

test("someone with two areas is told that a report with none reaches no supervisor", async ({
  page,
  plant,
  signIn,
}) => {
  const driver = await plant.invite("driver", "employee", [plant.warehouse, plant.workshop]);
  await signIn(driver, formPath(plant));
  await expect(shown(page, "With no area, only management")).toBeVisible();
  await button(page, /^Work area/).click();
  await radio(page, "Workshop").click();
  await expect(shown(page, "With no area, only management")).toHaveCount(0);
});
