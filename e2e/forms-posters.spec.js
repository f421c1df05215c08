import { printed, scan } from "./support/paper.js";
import { expect, expectAccessible, test } from "./support/test.js";

test("a printed poster's code opens the form with its area, through sign-in", async ({
  page,
  plant,
  signIn,
  browser,
  server,
}) => {
  await signIn(plant.admin, "admin/posters");
  await expect(page.getByText("Phones cannot open this address")).toBeVisible();
  await expect(page.getByRole("img", { name: "QR code for Workshop" })).toBeVisible();
  await expectAccessible(page);
  const paper = await printed(page, "Print the poster for Workshop");
  const link = await scan(paper.locator("svg"));
  expect(link).toBe(`${server.url}/app/report?areaId=${plant.workshop.id}`);

  const phone = await browser.newPage();
  await phone.goto(link);
  await phone.getByLabel("Email").fill(plant.employee.email);
  await phone.getByRole("button", { name: "Send code" }).click();
  await phone.getByRole("textbox", { name: "Code" }).fill("000000");
  await phone.getByRole("button", { name: "Sign in" }).click();
  await phone.getByRole("button", { name: "Unsafe condition" }).click();
  await expect(phone.getByRole("button", { name: "Work area: Workshop" })).toBeVisible();
  await phone.close();
});

test("all posters print one to a page, with names as text and the chosen form", async ({
  page,
  plant,
  signIn,
  server,
}) => {
  const name = "<b>Cold store</b> & a very long name that takes two lines up";
  const store = await plant.admin.post("/areas", { name });
  await plant.admin.patch(`/areas/${plant.workshop.id}`, { active: false });
  await plant.admin.patch("/org", {
    emergencyInstruction: "Move people away. ".repeat(16),
    emergencyPhone: "555 0100",
  });
  await signIn(plant.admin, "admin/posters");
  await page.getByRole("button", { name: "The code opens:" }).click();
  await page.getByRole("radio", { name: "Unsafe condition" }).click();
  const paper = await printed(page, "Print all posters");
  await expect(paper.locator("h2")).toHaveText([name, "Warehouse"]);
  await expect(paper.locator("h1")).toHaveText(["Unsafe condition", "Unsafe condition"]);
  await expect(paper.getByText("555 0100")).toHaveCount(2);
  expect(await scan(paper.locator("svg").first())).toBe(
    `${server.url}/app/report?areaId=${store.id}&templateId=${plant.form.id}`,
  );
  for (const format of ["A4", "Letter"]) {
    const pdf = await paper.pdf({ format });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g), format).toHaveLength(2);
  }
});
