import { button, field } from "./support/find.js";
import { printed, scan } from "./support/paper.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";

const PASSWORD = "tres tristes tigres";

test("a person with no email gets from a printed slip to a sent report in at most 8 taps", async ({
  page,
  browser,
  plant,
  signIn,
}) => {
  const areaIds = [plant.warehouse.id];
  for (let at = 0; at < 9; at += 1) {
    const displayName = at === 0 ? "Ana <b>María</b> Rodríguez" : `Worker ${at}`;
    await plant.admin.post("/users", { workerId: `1.020.30${at}`, displayName, areaIds });
  }
  await signIn(plant.admin, "admin");
  await expect(button(page, /^9 of 16 people have not activated/)).toBeVisible();
  await button(page, /^Activation slips/).click();
  const paper = await printed(page, "Print the slips for Warehouse");
  await expect(paper.locator("h2").first()).toHaveText("Ana <b>María</b> Rodríguez");
  await expect(paper.locator("body")).not.toContainText("102030");
  for (const format of ["A4", "Letter"]) {
    const pdf = await paper.pdf({ format });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g), format).toHaveLength(2);
  }

  const device = await browser.newContext();
  const phone = await device.newPage();
  await phone.goto(await scan(paper.locator("svg").first()));
  const taps = await countTaps(phone);
  async function type(label, text) {
    await field(phone, label).click();
    await field(phone, label).fill(text);
  }
  await type("Worker ID", "1020300");
  await type("New password", PASSWORD);
  await expectAccessible(phone);
  await button(phone, "Activate and sign in").click();
  await button(phone, "Report an unsafe condition").click();
  await type("What did you see?", "Oil by dock 2");
  await phone.getByRole("radio", { name: /^3/ }).click();
  await button(phone, "Submit").click();
  await expect.poll(async () => (await plant.supervisor.get("/reports")).items.length).toBe(1);
  expect(phone.url()).not.toContain("activation");
  expect(await taps()).toBeLessThanOrEqual(8);
  await device.close();
});

test("a worker is enrolled, hides their name, forgets the password and sees the reset", async ({
  page,
  plant,
  pageFor,
}) => {
  const admin = await pageFor(plant.admin, "admin/invite");
  const shownCode = () => admin.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  async function activate(code, password) {
    await button(page, "Use my worker ID").click();
    await button(page, "I have an activation code").click();
    await field(page, "Worker ID").fill("n 77");
    await field(page, "Activation code").fill(code.toLowerCase());
    await field(page, "New password").fill(password);
    await button(page, "Activate and sign in").click();
  }
  await admin.getByRole("tab", { name: "No email" }).click();
  await field(admin, "Worker ID").fill("N-77");
  await field(admin, "Name").fill("Nora Nueva");
  await button(admin, "Enrol and show code").click();
  const firstCode = await shownCode();
  await expectAccessible(admin);
  await button(admin, "Close").click();

  await page.goto(`report?templateId=${plant.form.id}`);
  await activate(firstCode, "password123");
  await expect(page.getByText("Many people use this password")).toBeVisible();
  await field(page, "New password").fill(PASSWORD);
  await button(page, "Activate and sign in").click();
  await field(page, "What did you see?").fill("The guard is tied back");
  await page.getByRole("radio", { name: /^3/ }).click();
  await page.getByRole("switch", { name: /^Hide my name/ }).click();
  await expect(page.getByText("you lose access to this report")).toBeVisible();
  await button(page, "Submit").click();
  await expect.poll(async () => (await plant.admin.get("/reports")).items.length).toBe(1);

  await button(admin, /^Nora Nueva N77/).click();
  await button(admin, "Activation code").click();
  await expect(admin.getByText("signs them out everywhere")).toBeVisible();
  await button(admin, "Make code").click();
  const secondCode = await shownCode();
  await page.context().clearCookies();
  await page.goto("home");
  await activate(secondCode, "otra frase larga");
  await button(page, /^Your password was reset/).click();
  await expect(page.getByText("With a code from admin", { exact: true })).toBeVisible();
  await page.getByRole("tab", { name: "My reports" }).click();
  await expect(page.getByText("You have not sent any reports.")).toBeVisible();
});

test("a payroll is previewed and imported, and those who have left are deactivated", async ({
  page,
  plant,
  signIn,
}) => {
  const earlier = "Id,Name\n1001,Luz Gómez\n1002,Jairo Quintero\n1003,Paola Benítez";
  await plant.admin.post("/imports/people?workerId=Id&name=Name", Buffer.from(earlier));
  const csv = `Tipo de documento;Cédula;Nombres;Apellidos;Cargo;Área;Rol
CC;1.001;Luz;Gómez;Jefa de patio;Muelle;Supervisora
CC;1.004;Óscar;Valencia;Soldador;Workshop;
CC;;Sin;Cédula;Auxiliar;Workshop;`;
  await signIn(plant.admin, "admin");
  await button(page, /^More options/).click();
  await button(page, /^Import payroll/).click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  const buffer = Buffer.from(csv, "latin1");
  await (await chooser).setFiles({ name: "nómina.csv", mimeType: "text/csv", buffer });
  await page.getByRole("radio", { name: /Excel on Windows/ }).click();
  await expect(button(page, "Worker ID: Cédula")).toBeVisible();
  await button(page, "Preview").click();
  for (const text of [
    "Employee › Supervisor · Muelle",
    "Óscar Valencia",
    "no worker ID or email",
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, "Import").click();
  await page.getByRole("switch", { name: "Paola Benítez" }).click();
  await button(page, "Deactivate 1 person").click();
  await button(page, "Deactivate").click();
  await expect(page.getByText("1 person is deactivated")).toBeVisible();
  const { items } = await plant.admin.get("/users?active=false");
  expect(items.map(({ displayName }) => displayName)).toEqual(["Jairo Quintero"]);
  await button(page, "Print slips").click();
  await expect(button(page, "Print all 3 slips")).toBeVisible();
});
