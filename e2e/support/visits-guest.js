import { addPoster } from "../../server/test/guests/support.js";
import { button, radio } from "./reporting.js";
import { expect } from "./test.js";

/** A tour, in Spanish, of what someone with no account sees: a slip's link, and a guest's screens. */
export async function tourOfGuest({ page, plant }, opened) {
  await page.goto("sign-in#activation=AAAA-BBBB-CCCC");
  await expect(button(page, "Activar e ingresar")).toBeVisible();
  await opened("Activation");

  const key = await addPoster(plant);
  await page.goto(`report?templateId=${plant.form.id}&areaId=${plant.warehouse.id}&poster=${key}`);
  await opened("Poster");
  await button(page, "Reportar como visitante").click();
  await page.getByRole("textbox", { name: "What did you see?" }).fill("Cable pelado");
  await radio(page, /^4 /).click();
  await opened("GuestForm");
  await button(page, /^Enviar$/).click();
  await expect(page).toHaveURL(/\/reports\//);
  await opened("GuestReport");
  await page.goto("home");
  await opened("GuestHome");
  await button(page, "Salir o ingresar con cuenta").click();
  await opened("GuestLeaving");
}
