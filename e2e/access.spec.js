import { STARTERS } from "@osr/domain/forms";
import { addChecklist } from "../server/test/checklists/support.js";
import { doubleTextSize, expectLegible, SMALL_PHONE } from "./support/legible.js";
import { queuePlantReport, shown } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";
import { tourOfGuest } from "./support/visits-guest.js";
import { VISITS } from "./support/visits.js";

const PAST = "2020-01-15";
// Short tours spread over the workers.
const SCREENS_PER_TOUR = 10;

/** Something for every screen to show. Gives the ids that VISITS names. */
async function furnish(plant) {
  const { admin, employee, supervisor, workshop } = plant;
  await admin.patch(`/users/${admin.user.id}`, { committee: true });
  const forms = [];
  for (const starter of STARTERS) {
    forms.push(await admin.post("/templates/starters", { starter, language: "es" }));
  }
  await admin.post("/schedules", { templateId: forms.at(-1).id, rule: "daily", hourLocal: 9 });

  const send = (text, given) => plant.report(employee, { text, ...given });
  const assign = ({ id }, owner) =>
    supervisor.post(`/reports/${id}/actions`, {
      title: "Cambiar la manguera",
      ownerId: owner.user.id,
      dueDate: PAST,
    });
  const report = await send("Aceite en el piso", { severity: 5, danger: true });
  const action = await assign(report, employee);
  await supervisor.put(`/reports/${report.id}/incident`, { type: "accident", occurredOn: PAST });
  await supervisor.post(`/reports/${report.id}/comments`, { text: "Ya pedimos el repuesto" });
  const fix = await assign(await send("Aceite en la rampa"), employee);
  await employee.patch(`/actions/${fix.id}`, { status: "done" });
  await admin.post("/board", { reportId: fix.reportId, title: "La rampa quedó limpia" });
  const plan = { reportId: report.id, title: "Piso resbaloso", text: "Cambiaremos la manguera" };
  const entry = await admin.post("/board", plan);
  await send("Aceite en el pasillo", { severity: 4, confidential: true });
  await send("Cable pelado", { area: workshop, severity: 5, danger: true });

  const template = await plant.addForm("Necesidad de capacitación", "training_need");
  await send("Primeros auxilios", { template });
  const course = await admin.post("/training/courses", {
    title: "Trabajo en alturas",
    ownerId: admin.user.id,
    date: PAST,
    reportIds: [(await send("Trabajo en alturas", { template })).id],
  });
  const check = await (await addChecklist(plant)).check(employee, { brakes: false });
  return {
    check: check.id,
    report: report.id,
    action: action.id,
    course: course.id,
    entry: entry.id,
    template: forms[1].id,
  };
}

/** A tour opens its screens in turn, and awaits `opened(name)` at each. */
async function tourOfSigningIn({ page, server, signIn }, opened) {
  await page.goto("");
  await opened("SignIn");
  await signIn(await server.signIn("founder@south.example"));
  await opened("CreateOrganisation");
}

const tourOf =
  (role, visits) =>
  async ({ page, plant, signIn }, opened) => {
    const ids = await furnish(plant);
    await signIn(plant[role]);
    if (visits.QueuedReport) ids.queued = await queuePlantReport(page, plant);
    for (const [name, pattern] of Object.entries(visits)) {
      const path = pattern.replace(/:(\w+)/g, (_, record) => ids[record]);
      await page.goto(path);
      await opened(name);
      expect(page.url()).toContain(path.split("?")[0]);
      if (name === "QueuedReport") await expect(shown(page, "Oil on the floor")).toBeVisible();
    }
  };

const TOURS = { "the screens of signing in": tourOfSigningIn, "a guest's screens": tourOfGuest };
for (const [role, visits] of Object.entries(VISITS)) {
  const left = Object.entries(visits);
  while (left.length > 0) {
    const some = left.splice(0, SCREENS_PER_TOUR);
    const title = `the ${role}'s screens from ${some[0][0]} to ${some.at(-1)[0]}`;
    TOURS[title] = tourOf(role, Object.fromEntries(some));
  }
}

const onceLoaded = (page, check) => (name) =>
  test.step(name, async () => {
    await page.waitForLoadState("networkidle");
    await expect(page.getByRole("heading").first()).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    const retry = page.getByRole("button", { name: /^(Try again|Intentar de nuevo)$/ });
    await expect(retry).toHaveCount(0);
    await check(name);
  });

test.use({ viewport: SMALL_PHONE, locale: "es-CO" });
test.slow();

for (const [screens, tour] of Object.entries(TOURS)) {
  test(`axe passes ${screens}, light and dark`, async ({ page, server, plant, signIn }) => {
    const check = onceLoaded(page, async () => {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
      }
    });
    await tour({ page, server, plant, signIn }, check);
  });

  test(`${screens} can be read at 200% text size`, async ({ page, server, plant, signIn }) => {
    await doubleTextSize(page);
    const check = onceLoaded(page, (name) => expectLegible(page, name));
    await tour({ page, server, plant, signIn }, check);
  });
}

test("an address that is not for this role gives way to Home's", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, "admin/users?email=ana@north.example");
  await expect(page).toHaveURL(/\/app\/home$/);
});

test("the theme follows the system even while the app is drawing", async ({ page }) => {
  await page.goto("");
  const title = page.getByRole("heading");
  await expect(title).toHaveCSS("color", "rgb(180, 60, 11)");
  await page.evaluate(() =>
    setInterval(() => {
      const field = document.querySelector("input");
      field.focus();
      field.blur();
    }),
  );
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", "rgb(255, 154, 107)");
});
