import { doubleTextSize, expectLegible, SMALL_PHONE } from "./support/legible.js";
import { DESKTOP, expect, expectAccessible, test } from "./support/test.js";

/* Reporting and triage in Spanish, whose words are the longer, with no pointer at all. */

const MOST_TABS = 40;
const ZOOMED = { width: SMALL_PHONE.width / 2, height: SMALL_PHONE.height / 2 };

const named = (role) => (page, name) => page.getByRole(role, { name, exact: true }).last();
const [button, radio, textbox, heading] = ["button", "radio", "textbox", "heading"].map(named);
const focused = (page) => page.locator(":focus");

function showsFocus(element) {
  const box = element.getBoundingClientRect();
  const inView = (y) => element.contains(document.elementFromPoint(box.x + box.width / 2, y));
  const ringed = element.matches("input, textarea")
    ? getComputedStyle(element.parentElement).boxShadow !== "none"
    : element.matches(":focus-visible") && getComputedStyle(element).outlineStyle !== "none";
  return ringed && [box.top + 4, box.y + box.height / 2, box.bottom - 4].some(inView);
}

/** Tabs to a control, which must then be in view with its ring on. */
async function reach(control, key = "Tab") {
  const { keyboard } = control.page();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await isFocused()); tabs++) await keyboard.press(key);
  await expect(control).toBeFocused();
  await expect.poll(() => control.evaluate(showsFocus), `focus shows on ${control}`).toBe(true);
}

async function press(control, key) {
  await reach(control, key);
  await control.page().keyboard.press("Enter");
}

async function type(control, text) {
  await reach(control);
  await control.page().keyboard.type(text);
}

async function signInByCode(page, { email }, look) {
  await page.goto("");
  await type(textbox(page, "Correo electrónico"), `${email}\n`);
  await expect(textbox(page, "Código")).toBeFocused();
  await look("the code");
  await page.keyboard.type("000000\n");
  await expect(heading(page, /^Buen/)).toBeFocused();
}

async function report({ page, plant }, look) {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await plant.admin.post("/templates/starters", { starter: "unsafe_condition", language: "es" });
  await signInByCode(page, plant.employee, look);
  const start = button(page, "Reportar condición insegura");
  await press(start);
  await expect(heading(page, "Condición insegura")).toBeFocused();

  await press(button(page, "Enviar"));
  await expect(textbox(page, "¿Qué vio?")).toBeFocused();
  await expect(focused(page)).toHaveAccessibleDescription(/Con una frase basta\..+/);
  await look("the form's errors");
  await page.keyboard.type("Aceite en el piso");

  const area = button(page, /Warehouse$/);
  await press(area);
  await reach(radio(page, "Workshop"));
  await look("the areas");
  await page.keyboard.press("Escape");
  await expect(area).toBeFocused();

  await reach(radio(page, /^1 /));
  for (const key of ["ArrowLeft", "ArrowLeft", "Space"]) await page.keyboard.press(key);
  await expect(radio(page, /^4 /)).toBeChecked();
  await press(radio(page, "Sí"));
  await press(page.getByRole("switch", { name: "Ocultar mi nombre" }));
  await page.context().setOffline(true);
  await press(button(page, "Enviar"));
  await expect(focused(page)).toHaveAccessibleDescription(/Indique dónde es/);
  await look("the question about the place");
  await press(button(page, "Enviar"));
  await expect(page.getByRole("main")).toContainText("Se enviará cuando haya conexión");
  await look("the waiting report");

  await page.context().setOffline(false);
  await expect(heading(page, "Reporte #1")).toBeFocused();
  await look("the sent report");
  await press(button(page, "Atrás"), "Shift+Tab");
  await expect(start).toBeFocused();
}

async function triage({ page, plant }, look) {
  await plant.report(plant.employee, { text: "Aceite en el piso", severity: 5 });
  await plant.report(plant.employee, { text: "Quiero vacaciones", severity: 1 });
  await signInByCode(page, plant.supervisor, look);
  await press(page.getByRole("tab", { name: /^Bandeja/ }), "Shift+Tab");
  await expect(heading(page, "Bandeja")).toBeFocused();
  await press(button(page, /^Quiero vacaciones/));
  await expect(heading(page, "Reporte #2")).toBeFocused();

  const reject = button(page, "Rechazar");
  await press(reject);
  await expect(textbox(page, "Motivo")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(reject).toBeFocused();
  await press(reject);
  await press(button(page.getByRole("dialog"), "Rechazar"));
  await expect(textbox(page, "Motivo")).toBeFocused();
  await look("rejecting without a note");
  await page.keyboard.type("No es de seguridad");
  await press(button(page.getByRole("dialog"), "Rechazar"));
  await expect(page.getByText("Por qué se rechazó")).toBeVisible();
  await press(button(page, /^(Atrás|Dejar de ver este reporte)$/), "Shift+Tab");

  await press(button(page, /^Aceite en el piso/));
  await press(button(page, "Iniciar revisión"));
  await expect(button(page, "Iniciar revisión")).toBeHidden();
  await expect(focused(page)).toBeVisible();
  await look("the report in review");
  await press(button(page, "Agregar acción"));
  await expect(textbox(page, "¿Qué se debe hacer?")).toBeFocused();
  await page.keyboard.type("Cambiar la manguera");
  await press(button(page, /^Responsable/));
  await reach(radio(page, /Sara Supervisor/));
  await look("the people");
  await page.keyboard.press("Space");
  await expect(button(page, /^Responsable/)).toBeFocused();
  await press(radio(page, "En 7 días"));
  await press(button(page, "Asignar acción"));
  await expect(button(page, "Agregar acción")).toBeFocused();

  await press(button(page, /^Cambiar la manguera/), "Shift+Tab");
  await expect(heading(page, "Acción correctiva")).toBeFocused();
  await type(textbox(page, "Qué se hizo"), "Manguera nueva");
  await press(button(page, "Marcar como hecha"));
  await expect(button(page, /^Cambiar la manguera/)).toBeFocused();

  await press(button(page, "Cerrar reporte"));
  await press(radio(page, "Sí, funcionó"));
  await look("closing");
  await press(button(page.getByRole("dialog"), "Cerrar reporte"));
  await expect(page.getByText("Cerrado: la solución funcionó")).toBeVisible();
  await expect(focused(page)).toBeVisible();
  await look("the closed report");
}

test.use({ locale: "es-CO", hasTouch: false });

for (const [name, journey] of Object.entries({ reporting: report, triage })) {
  test(`${name} works by keyboard on a desktop, and axe passes each step`, async ({
    page,
    plant,
  }) => {
    await page.setViewportSize(DESKTOP);
    await journey({ page, plant }, () => expectAccessible(page));
  });

  test(`${name} works by keyboard at 200% text size on a small phone`, async ({ page, plant }) => {
    await page.setViewportSize(SMALL_PHONE);
    await doubleTextSize(page);
    await journey({ page, plant }, (step) => expectLegible(page, step));
  });

  // Chrome on Android enlarges by zooming, which leaves the page half as many points each way.
  test(`${name} works by keyboard at 200% zoom on a small phone`, async ({ page, plant }) => {
    await page.setViewportSize(ZOOMED);
    await journey({ page, plant }, (step) => expectLegible(page, step));
  });
}

test("over a phone's keyboard in landscape, the footer leaves room for the field", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, `report?templateId=${plant.form.id}`);
  await page.setViewportSize({ width: 740, height: 170 });
  await expect(button(page, "Enviar")).not.toBeInViewport();
  await type(textbox(page, "What did you see?"), "Aceite");
  await reach(button(page, "Enviar"));
});

test("a refused field comes into view with its error", async ({ page, plant, signIn }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(plant.admin, "admin/organisation");
  await type(textbox(page, "Número de emergencia"), "abc");
  await press(button(page, "Guardar"));
  await expect(textbox(page, "Número de emergencia")).toBeFocused();
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});
