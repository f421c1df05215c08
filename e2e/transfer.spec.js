import { readFileSync } from "node:fs";
import { upload } from "../server/test/transfer/register.js";
import { workbook } from "../server/test/transfer/workbook.js";
import { expect, expectAccessible, test } from "./support/test.js";

/* Every record here is invented. */

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function choose(page, name, buffer, label = "Choose a file") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

test("an admin imports a file from Excel on Windows, answering what it leaves open", async ({
  page,
  plant,
  signIn,
}) => {
  const csv = `Fecha;Sede;Asunto;Nivel
03/04/2024;Baño;Señal caída;IV
04/04/2024;Warehouse;Piso mojado;2
05/04/2024;Patio;Hueco;VI`;
  await signIn(plant.admin, "admin/import");
  await expect(page.getByText("Safe to repeat")).toBeVisible();
  await expectAccessible(page);
  await choose(page, "historia.csv", Buffer.from(csv, "latin1"));
  await page.getByRole("radio", { name: /Excel on Windows/ }).click();

  await expect(page.getByRole("button", { name: /^Work area.*Sede/ })).toBeVisible();
  await button(page, "Preview").click();
  await page.getByRole("radio", { name: /Day first/ }).click();
  await expectAccessible(page);
  await button(page, "Preview").click();
  await expect(page.getByText("These reports will have no description")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("button", { name: /^Description/ }).click();
  await page.getByRole("radio", { name: /Asunto/ }).click();
  await button(page, "Preview").click();

  await expect(page.getByText("3 Apr 2024 · Baño")).toBeVisible();
  await expect(
    page.getByText("The severity “VI” is not 1 to 5, I to V, or low, medium or high."),
  ).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent("download");
  await button(page, "Save list").click();
  expect(readFileSync(await (await download).path(), "utf8")).toMatch(/^Row 4: The severity/);

  await button(page, "Import").click();
  await expect(page.getByText("The import is finished")).toBeVisible();
  await expectAccessible(page);
  await button(page, "See Analytics").click();
  await expect(page.getByRole("button", { name: /^Reports: 2,/ })).toBeVisible();
  await expect(page).toHaveURL(/analytics\?from=2024-04-03&to=2024-04-04$/);
});

test("a workbook's import shows progress, and can be repeated after its reply is lost", async ({
  page,
  plant,
  signIn,
}) => {
  const sheet = (text) => [
    ["Date", "Description"],
    [{ serial: 45365 }, text],
  ];
  await signIn(plant.admin, "admin/import");
  await choose(page, "log.xlsx", workbook({ North: sheet("Oil"), South: sheet("Loose rail") }));
  await page.getByRole("button", { name: /^Sheet/ }).click();
  await page.getByRole("radio", { name: "South" }).click();
  await expect(page.getByText("Loose rail")).toBeVisible();
  await button(page, "Preview").click();

  const held = [];
  const storeButHoldReply = (route) => route.fetch().then(() => held.push(route));
  await page.route(/importId=/, storeButHoldReply, { times: 1 });
  await button(page, "Import").click();
  await expect(page.getByRole("progressbar", { name: "Importing" })).toHaveAttribute(
    "aria-valuenow",
    "100",
  );
  await expectAccessible(page);
  await held[0].abort();
  await expect(page.getByRole("alert")).toContainText("needs a connection");
  await button(page, "Import").click();
  await expect(page.getByText("The import is finished")).toBeVisible();
  expect((await plant.admin.get("/analytics?from=2024-03-14&to=2024-03-14")).total).toBe(1);
});

test("in Colombia the register downloads in Spanish, with the separator that is chosen", async ({
  plant,
  pageFor,
}) => {
  await upload(plant.admin, `d\n${new Date(Date.now() - 86_400_000).toISOString()}`, { date: "d" });
  const page = await pageFor(plant.manager, "analytics", { locale: "es-CO" });
  const openMenu = () => page.getByRole("button", { name: /Exportar/ }).click();
  async function register() {
    const download = page.waitForEvent("download");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /Registro/i })
      .click();
    expect((await download).suggestedFilename()).toMatch(/^reportes-.*\.csv$/);
    return readFileSync(await (await download).path(), "utf8");
  }
  await openMenu();
  expect(await register()).toMatch(/^\uFEFFNúmero;Enviado;.*\r\n1;/);

  await openMenu();
  await page.getByRole("radio", { name: "Coma", exact: true }).click();
  await page.reload();
  await openMenu();
  expect(await register()).toMatch(/^\uFEFFNúmero,Enviado,.*\r\n1,/);
});
