import { letSignalsPass } from "./support/network.js";
import {
  addStarter,
  button,
  expectCached,
  expectSent,
  fillPlantForm,
  formPath,
  radio,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

const hideName = (page) => page.getByRole("switch", { name: /Hide my name/ });
const posterPath = (area, form) => `report?areaId=${area.id}&templateId=${form.id}`;

/** Leaves the app, with the forms and areas of this moment saved on the device. */
async function visitAndLeave({ page, plant, signIn, server }) {
  // A person with no language gets one on a first visit, which this may be too short to finish.
  await plant.employee.patch("/me", { language: "en" });
  await signIn(plant.employee);
  await expectCached(page, "What did you see?", "Workshop");
  await page.goto(`${server.url}/health`);
}

test("on Hazard the danger question and its notice come into view, and the place is asked for", async ({
  page,
  plant,
  signIn,
}) => {
  await plant.admin.patch("/org", { emergencyPhone: "#888" });
  const hazard = await addStarter(plant, "hazard");
  const [kind, , exposure, harm] = hazard.questions;
  await signIn(plant.employee, formPath({ form: hazard }));
  await hideName(page).click();
  await button(page, `${kind.label}:`).click();
  await radio(page, new RegExp(`^${kind.options[0]}`)).click();
  await page.getByRole("textbox").first().fill("The press has no guard");
  for (const { options } of [exposure, harm])
    await radio(page, new RegExp(`^${options[0]}`)).click();

  await expect(radio(page, /^Yes$/)).toBeInViewport({ ratio: 1 });
  await radio(page, /^Yes$/).click();
  const notice = page.getByRole("alert").filter({ hasText: "Get help first", visible: true });
  await expect(notice).toBeInViewport({ ratio: 1 });
  await button(page, "Submit").click();
  await expect(shown(page, "Say where it is.")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, "Submit").click();

  await expectSent(page);
  await expect(notice).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Call #888")).toBeVisible();
  expect(await reportsOf(plant.employee)).toMatchObject([{ dangerNow: true, areaId: null }]);
});

test("a form with no area question says who is sending and who gets it, and lets the area be chosen", async ({
  page,
  plant,
  signIn,
}) => {
  const questions = plant.form.questions.filter(({ kind }) => kind !== "area");
  await plant.admin.put(`/templates/${plant.form.id}`, { ...plant.form, questions });
  await plant.admin.post("/areas", { name: "Lab" });
  await signIn(plant.employee);
  await expect(shown(page, "Signed in as Elena Employee")).toBeInViewport();
  await button(page, "Report an unsafe condition").click();
  await expect(hideName(page)).toBeInViewport({ ratio: 1 });
  await expect(hideName(page)).toContainText("Elena Employee");
  await expect(shown(page, "It goes to the supervisor of Warehouse")).toBeVisible();
  await expect(button(page, "Work area: Warehouse")).toBeVisible();

  await hideName(page).click();
  await expect(shown(page, "With no work area it goes to management")).toBeVisible();
  await button(page, /^Work area/).click();
  await radio(page, "Lab").click();
  await expect(shown(page, "since Lab has no supervisor yet")).toHaveCount(2);
  await fillPlantForm(page);
  await button(page, "Submit").click();
  await expectSent(page);
  expect(await reportsOf(plant.employee)).toMatchObject([{ areaName: "Lab", confidential: true }]);
});

test("a poster opens today's form and area, and says when either is retired", async ({
  page,
  plant,
  signIn,
  server,
}) => {
  const { admin, form } = plant;
  await visitAndLeave({ page, plant, signIn, server });
  const lab = await admin.post("/areas", { name: "Lab" });
  await admin.put(`/templates/${form.id}`, { ...form, title: "Unsafe condition 2" });
  await page.goto(posterPath(lab, form));
  await expect(page.getByRole("heading", { name: "Unsafe condition 2" })).toBeVisible();
  await expect(button(page, "Work area: Lab")).toBeVisible();

  await page.goto(`${server.url}/health`);
  await admin.patch(`/areas/${lab.id}`, { active: false });
  await page.goto(posterPath(lab, form));
  await expect(shown(page, "This poster is for Lab, which is no longer in use")).toBeInViewport();

  await page.goto(`${server.url}/health`);
  await admin.delete(`/templates/${form.id}`);
  await page.goto(posterPath(plant.workshop, form));
  await expect(shown(page, "That form is no longer in use")).toBeVisible();
});

test("a poster's saved form opens at once, keeps what is typed when it turns out old, and asks for nothing twice", async ({
  page,
  plant,
  signIn,
  server,
}) => {
  const { admin, form } = plant;
  await visitAndLeave({ page, plant, signIn, server });
  const questions = [...form.questions, { kind: "text", label: "Which machine?", required: true }];
  await admin.put(`/templates/${form.id}`, { ...form, questions });
  await letSignalsPass(server, plant);
  // However slow this machine is, the app's patience with the server must not run out.
  await page.addInitScript(() => {
    const real = window.setTimeout;
    window.setTimeout = (work, ms, ...rest) => real(work, ms >= 2000 ? 100 * ms : ms, ...rest);
  });
  const asked = [];
  page.on("request", (request) => request.resourceType() === "xhr" && asked.push(request.url()));
  const formsAsked = new Promise((resolve) => page.route(/\/templates\?/, resolve, { times: 1 }));

  await page.goto(posterPath(plant.workshop, form));
  await fillPlantForm(page);
  await expect(button(page, "Updating…")).toBeVisible();
  await expect(button(page, "Submit")).toBeHidden();
  await (await formsAsked).continue();
  await page.getByRole("textbox", { name: "Which machine?" }).fill("The press");
  expect(asked).toEqual([...new Set(asked)]);

  await button(page, "Submit").click();
  await expectSent(page);
  const [{ id }] = await reportsOf(plant.employee);
  expect(await plant.employee.get(`/reports/${id}`)).toMatchObject({
    areaName: "Workshop",
    summary: "Oil on the floor",
    severity: 4,
    templateVersion: form.version + 1,
  });
});

test("with no connection a poster keeps its new area, and its new form is not called retired", async ({
  page,
  context,
  plant,
  signIn,
  server,
}) => {
  await visitAndLeave({ page, plant, signIn, server });
  const lab = await plant.admin.post("/areas", { name: "Lab" });
  const fresh = await plant.addForm("Spill", "incident");
  await context.route(
    (url) => !url.pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.goto(posterPath(lab, fresh));
  await expect(shown(page, "That form is not on this device yet")).toBeVisible();
  await button(page, /^Unsafe condition/).click();
  await expect(button(page, "Work area: The chosen area")).toBeVisible();
  await fillPlantForm(page);
  await button(page, "Submit").click();
  await expect(page).not.toHaveURL(/\/report\?/);

  await context.unrouteAll();
  await page.reload();
  await expect.poll(() => reportsOf(plant.employee)).toMatchObject([{ areaName: "Lab" }]);
});

test("retiring an area says who and what depends on it", async ({ page, plant, signIn }) => {
  await plant.report(plant.otherEmployee);
  await signIn(plant.admin, "admin/areas");
  await button(page, /^Workshop/).click();
  await page.getByRole("switch", { name: /In use/ }).click();
  await expect(shown(page, "no other area: Esteban Employee, Simon Supervisor")).toBeVisible();
  await expect(shown(page, "1 open report stays in it.")).toBeVisible();
});

test.describe(() => {
  test.use({ locale: "es-CO" });
  test("a Spanish speaker gets the Spanish ready-made form, once", async ({
    page,
    plant,
    signIn,
  }) => {
    await addStarter(plant, "unsafe_condition", "en");
    const spanish = await addStarter(plant, "unsafe_condition", "es");
    await signIn(plant.employee);
    await expect(button(page, /^Condición insegura/)).toBeVisible();
    await expect(button(page, /^Unsafe condition/)).toHaveCount(1);
    await button(page, "Formularios en otros idiomas").click();
    await expect(button(page, /^Unsafe condition/)).toHaveCount(2);
    await button(page, "Reportar condición insegura").click();
    await expect(page.getByRole("heading", { name: spanish.title })).toBeVisible();
  });
});
