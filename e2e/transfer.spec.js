import { readFileSync } from "node:fs";
import { upload } from "../server/test/transfer/register.js";
import { workbook } from "../server/test/transfer/workbook.js";
import { loseNextReply } from "./support/network.js";
import { expect, expectAccessible, test } from "./support/test.js";

/* Every record here is invented. */

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function choose(page, name, buffer, label = "Choose a file") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

async function select(page, field, option) {
  await page.getByRole("button", { name: field }).click();
  await page.getByRole("radio", { name: option }).click();
}

test("an admin imports a file from Excel on Windows, answering what it leaves open", async ({
  page,
  plant,
  signIn,
}) => {
  const csv = `Fecha;Sede;Asunto;Nivel
03/04/2024;Baño;Señal caída;II
04/04/2024;Bodega;Piso mojado;Mortal
ayer;Baño;Hueco;IV`;
  await signIn(plant.admin, "admin/import");
  await expect(page.getByText("Safe to repeat")).toBeVisible();
  await expectAccessible(page);
  await choose(page, "historia.csv", Buffer.from(csv, "latin1"));
  await page.getByRole("radio", { name: /Excel on Windows/ }).click();

  await expect(page.getByRole("button", { name: /^Work area.*Sede/ })).toBeVisible();
  await button(page, "Continue").click();
  await page.getByRole("radio", { name: /Day first/ }).click();
  await page.getByRole("radio", { name: /I is the worst/ }).click();
  await expect(page.getByRole("button", { name: /^II \(1 row\).*4 Serious/ })).toBeVisible();
  await expect(button(page, "Preview")).toBeDisabled();
  await expectAccessible(page);
  await select(page, /^Mortal \(1 row\)/, /^5 /);
  await select(page, /^Bodega \(1 row\)/, "Warehouse");
  await button(page, "Preview").click();
  await expect(page.getByText("These reports will have no description")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Change columns").click();
  await select(page, /^Description/, /Asunto/);
  await button(page, "Continue").click();
  await button(page, "Preview").click();

  await expect(page.getByText("4 Apr 2024 · Warehouse")).toBeVisible();
  await expect(page.getByText("5 Critical")).toBeVisible();
  await expect(page.getByText("3 Apr 2024 · Baño")).toBeVisible();
  await expect(page.getByText(/“ayer” is not a date/)).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent("download");
  await button(page, "Save list").click();
  expect(readFileSync(await (await download).path(), "utf8")).toMatch(/^Row 4: “ayer”/);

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
  await button(page, "Continue").click();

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

test("open work comes along, a newer copy updates it, and both imports are undone", async ({
  page,
  plant,
  signIn,
}) => {
  const register = (closing) =>
    Buffer.from(`No.,Date,Area,Description,Date closed,Action,Responsible,Due date,Shift
1,2025-02-03,Warehouse,Bent rack,${closing},Replace the upright,E. Employee,2025-03-01,Night
2,2025-02-04,Roof,Loose sheet,2025-02-06,,,,Day`);
  async function bringIn(name, closing, adjust) {
    await choose(page, name, register(closing));
    await page.getByRole("switch", { name: /Bring in open work/ }).click();
    await adjust();
    await button(page, "Import").click();
    await expect(page.getByText("The import is finished")).toBeVisible();
    await button(page, "Past imports").click();
  }
  async function undoNewest() {
    await button(page, "Undo").first().click();
    await button(page, "Undo import").click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  const ownActions = async () =>
    (await plant.employee.get("/actions?mine=true")).items.map(({ status }) => status);

  await signIn(plant.admin, "admin/import");
  await bringIn("january.csv", "Pending", async () => {
    await page.getByRole("button", { name: /^Columns to keep/ }).click();
    await page.getByRole("checkbox", { name: /Shift/ }).click();
    await button(page, "Done").click();
    await button(page, "Continue").click();
    await select(page, /^E\. Employee \(1 row\)/, /Elena Employee/);
    await button(page, "Preview").click();
    await expect(page.getByText("Responsible: Elena Employee")).toBeVisible();
    await expect(page.getByText("Shift: Night")).toBeVisible();
    await expect(page.getByText("Average days to close: 2")).toBeVisible();
  });
  expect(await ownActions()).toEqual(["open"]);
  await bringIn("february.csv", "2025-02-07", async () => {
    await button(page, "Continue").click();
    await button(page, "Preview").click();
    await expect(page.getByText("Updates #1")).toBeVisible();
  });
  expect(await ownActions()).toEqual(["done"]);
  await expect(page.getByText(/1 updated/)).toBeVisible();
  await expectAccessible(page);

  await undoNewest();
  await expect(page.getByText("february.csv")).toBeHidden();
  expect(await ownActions()).toEqual(["open"]);
  await loseNextReply(page, /\/imports\//);
  await button(page, "Undo").click();
  await button(page, "Undo import").click();
  await expect(page.getByRole("dialog")).toContainText("connection");
  await button(page, "Undo import").click();
  await expect(page.getByText("january.csv")).toHaveCount(0);
  expect(await ownActions()).toEqual([]);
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
