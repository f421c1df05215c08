import { button, field } from "./support/find.js";
import { expect, expectAccessible, test } from "./support/test.js";

test("a person changes their address with a code, and stays signed in", async ({
  page,
  server,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, "settings");
  await button(page, /^More options/).click();
  await button(page, "Change email").click();
  await field(page, "New email").fill("Elena@Peña.example");
  await button(page, "Send code").click();
  await field(page, "Code").fill("111111");
  await button(page, "Confirm").click();
  await expect(page.getByText("That code is wrong")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Code").fill("000000");
  await button(page, "Confirm").click();
  await expect(button(page, /^Elena Employee elena@peña\.example/)).toBeVisible();
  expect((await server.signIn("elena@peña.example")).user.id).toBe(plant.employee.user.id);
});

test("a language follows its person to another device, also when chosen offline", async ({
  page,
  context,
  plant,
  signIn,
  pageFor,
}) => {
  const saved = async () => (await plant.employee.get("/me")).user.language;
  await signIn(plant.employee, "settings");
  await expect.poll(saved).toBe("en");
  await context.setOffline(true);
  await button(page, /^Language/).click();
  await page.getByRole("radio", { name: "Español" }).click();
  await context.setOffline(false);
  await expect.poll(saved).toBe("es");

  const second = await pageFor(plant.employee, "settings");
  await expect(second.getByRole("heading", { name: "Ajustes" })).toBeVisible();
  expect(await saved()).toBe("es");
  await button(second, /^Idioma/).click();
  await second.getByRole("radio", { name: "English" }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("the only member is warned before deleting the account", async ({ page, server, signIn }) => {
  const founder = await server.signIn("ana@south.example");
  await founder.post("/orgs", { name: "Plant South", country: "CO", firstArea: "Yard" });
  await signIn(founder, "settings");
  await button(page, /^Request account deletion Takes effect at once/).click();
  await expect(page.getByText("nobody can sign in to this organisation")).toBeVisible();
});

test("Invite shows what it understood of pasted text", async ({ page, plant, signIn }) => {
  await signIn(plant.admin, "admin/invite");
  await page.getByRole("tab", { name: "Many at once" }).click();
  await field(page, "Email addresses").fill("r&d@x.example, b.x.example, Luz <c@x.example>");
  for (const line of ["2 addresses found", "Not an address: b.x.example", "Luz · c@x.example"]) {
    await expect(page.getByText(line, { exact: true })).toBeVisible();
  }
  await button(page, "Invite").click();
  await expect(page.getByText("Invited: 2. Not invited: 1.")).toBeVisible();
});
