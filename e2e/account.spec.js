import { button, field } from "./support/find.js";
import { durableEntries } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

const settingsTab = (page) => page.getByRole("tab", { name: "Settings" });

async function signInByCode(page, email, code = "000000") {
  await field(page, "Email").fill(email);
  await button(page, "Send code").click();
  await field(page, "Code").fill(code);
  await button(page, "Sign in").click();
}

async function signOut(page) {
  await settingsTab(page).click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(button(page, "Send code")).toBeVisible();
}

test("acceptance 1: a new admin creates an organisation and lands in Admin setup", async ({
  page,
}) => {
  await page.goto("");
  await expect(page.getByText("Stand-in server")).toBeVisible();
  await expectAccessible(page);
  await signInByCode(page, "founder@north.example");

  await button(page, "Create organisation").click();
  await expect(page.getByText("Fill this in")).toHaveCount(2);
  await expect(field(page, "Organisation name")).toBeFocused();
  await expectAccessible(page);

  await field(page, "Organisation name").fill("Plant North");
  await field(page, "First work area").fill("Warehouse");
  await page.getByRole("button", { name: /^Country/ }).click();
  await field(page, "Search").fill("colomb");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Colombia" }).click();
  await expect(button(page, "Time zone: America/Bogota")).toBeVisible();
  await button(page, "Create organisation").click();

  await expect(page.getByRole("heading", { name: "Admin setup" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Plant North Warehouse/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /No reports yet/ })).toBeVisible();
  await expectAccessible(page);
});

test("a wrong code is refused under its field, and offline says to connect", async ({
  page,
  context,
}) => {
  await page.goto("");
  await signInByCode(page, "someone@north.example", "123456");
  await expect(page.getByRole("alert")).toContainText("That code is wrong");
  await expectAccessible(page);

  await context.setOffline(true);
  await field(page, "Code").fill("000000");
  const failing = page.waitForEvent("requestfailed", (asked) => /verify$/.test(asked.url()));
  await button(page, "Sign in").click();
  await failing;
  await expect(button(page, "Sign in")).toHaveAttribute("aria-busy", "false");
  await expect(page.getByText("Connect to sign in")).toBeVisible();
  await context.setOffline(false);
  await button(page, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Create organisation" })).toBeVisible();
});

test("a link survives sign-in and reload, Back leads on, and no script can read a token", async ({
  page,
  plant,
}) => {
  await page.goto("admin/areas");
  await signInByCode(page, plant.admin.email);
  await expect(button(page, "Workshop")).toBeVisible();
  await page.reload();
  await expect(button(page, "Workshop")).toBeVisible();
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(
    /osr_refresh|accessToken|refreshToken/,
  );
  await button(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Admin setup" })).toBeVisible();
});

test("an invitation link fills in the address, and an employee gets no admin screen", async ({
  page,
  plant,
}) => {
  await page.goto(`sign-in?email=${encodeURIComponent(plant.employee.email)}`);
  await expect(field(page, "Email")).toHaveValue(plant.employee.email);
  await signInByCode(page, plant.employee.email);
  await settingsTab(page).click();
  await expect(page.getByRole("button", { name: /Admin setup/ })).toBeHidden();
  await page.goto("admin/users");
  await expect(settingsTab(page)).toBeVisible();
});

test("a password is set in Settings, signs in, and is reset with a code", async ({
  page,
  plant,
  signIn,
}) => {
  const { email } = plant.employee;
  async function tryPassword(password) {
    await field(page, "Email").fill(email);
    await field(page, "Password").fill(password);
    await field(page, "Password").press("Enter");
  }
  await signIn(plant.employee, "settings");
  await page.getByRole("button", { name: /Set a password/ }).click();
  await field(page, "New password").fill("short");
  await button(page, "Save").click();
  await expect(page.getByText("Use at least 8 characters")).toBeVisible();
  await expectAccessible(page);
  await field(page, "New password").fill("first password");
  await button(page, "Save").click();
  await expect(button(page, "Change password")).toBeVisible();
  await signOut(page);

  await button(page, "Use a password").click();
  await tryPassword("not the password");
  await expect(page.getByText("the password is wrong")).toBeVisible();
  await button(page, "Forgot password?").click();
  await button(page, "Send code").click();
  await field(page, "Code").fill("000000");
  await field(page, "New password").fill("second password");
  await expectAccessible(page);
  await button(page, "Save password and sign in").click();
  await signOut(page);

  await button(page, "Use a password").click();
  await tryPassword("second password");
  await expect(settingsTab(page)).toBeVisible();
});

test("the name and the language are changed in Settings and kept", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.supervisor, "settings");
  await expectAccessible(page);
  await page.getByRole("button", { name: /Sara Supervisor/ }).click();
  await field(page, "Your name").fill("Sara Peña");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByRole("button", { name: /Sara Peña/ })).toBeVisible();

  await page.getByRole("button", { name: /Language/ }).click();
  await page.getByRole("radio", { name: "Español" }).press("Space");
  await expect.poll(async () => (await plant.supervisor.get("/me")).user.language).toBe("es");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
});

test("signing out ends the session in every tab and for good", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await signIn(plant.employee);
  const second = await context.newPage();
  await second.goto("settings");
  await expect(settingsTab(second)).toBeVisible();
  await signOut(page);
  await expect(button(second, "Send code")).toBeVisible();
  expect((await page.request.post("/auth/refresh", { data: {} })).status()).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Elena");
});

test("a sign-out with no connection leaves nothing usable, and is finished when one returns", async ({
  page,
  context,
  server,
  plant,
  signIn,
}) => {
  const cookie = async () =>
    (await context.cookies()).map(({ name, value }) => `${name}=${value}`).join("; ");
  const sessions = async () =>
    (await server.ctx.db.selectFrom("sessions").select("id").execute()).length;
  const others = await sessions();
  for (const nextPersonTries of [true, false]) {
    await signIn(plant.employee, "settings");
    await context.setOffline(true);
    await signOut(page);
    expect(await sessions()).toBe(others + 1);
    if (nextPersonTries) {
      const reply = await server.guest.send(
        "POST",
        "/auth/refresh",
        {},
        { cookie: await cookie() },
      );
      expect(reply.status).toBe(401);
    }
    await context.setOffline(false);
    await expect.poll(cookie).toBe("");
    expect(await sessions()).toBe(others);
  }
});

test.describe("on a real server with no mail", () => {
  test.use({ serverOptions: { standIn: false } });

  test("sign-in says where the code is, and takes it after used-up requests and a reload", async ({
    page,
    server,
  }) => {
    const email = "founder@north.example";
    for (let turn = 0; turn < 5; turn += 1) await server.guest.post("/auth/code", { email });
    await page.goto("");
    await field(page, "Email").fill(email);
    await button(page, "Send code").click();
    await expect(page.getByText("its code is in the terminal")).toBeVisible();
    await expect(page.getByText("Enter the newest one")).toBeVisible();

    await page.reload();
    await button(page, "I have a code").click();
    await field(page, "Email").fill(email);
    await field(page, "Code").fill(server.printed.at(-1).split(": ")[1]);
    await button(page, "Sign in").click();
    await expect(page.getByRole("heading", { name: "Create organisation" })).toBeVisible();
  });
});

test("a deactivated person is signed out and told why", async ({ page, plant, signIn }) => {
  await signIn(plant.employee, "settings");
  await plant.admin.patch(`/users/${plant.employee.user.id}`, { active: false });
  await page.reload();
  await signInByCode(page, plant.employee.email);
  await expect(page.getByText("Your account has been deactivated").last()).toBeVisible();
});

test("an account is deleted on request, but not the last admin's", async ({ plant, pageFor }) => {
  async function requestDeletion(person) {
    const page = await pageFor(person, "settings");
    await button(page, /^Request account deletion/).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Delete").click();
    return page;
  }
  const admin = await requestDeletion(plant.admin);
  await expect(admin.getByText("This is the last administrator")).toBeVisible();

  const employee = await requestDeletion(plant.employee);
  await expect(employee.getByText("Your account has been deleted.")).toBeVisible();
  expect(JSON.stringify(await plant.admin.get("/users"))).not.toContain("Elena");
});

test("leaving warns of an unsent report, which deletion offers to send first", async ({
  page,
  plant,
  signIn,
}) => {
  const reports = (url) => url.pathname === "/reports";
  await signIn(plant.employee, `report?templateId=${plant.form.id}`);
  await field(page, "What did you see?").fill("Oil by dock 2");
  await page.getByRole("radio", { name: /^3/ }).click();
  await page.route(reports, (route) =>
    route.fulfill({ status: 409, json: { error: { code: "conflict", message: "Not now" } } }),
  );
  await button(page, "Submit").click();
  await expect(button(page, "Retry")).toBeVisible();

  await page.goto("settings");
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog").getByText("1 report is not fully sent")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Cancel").click();

  await button(page, /^Request account deletion/).click();
  await expect(page.getByText("Send them first")).toBeVisible();
  await page.unroute(reports);
  await button(page, "Send now").click();
  await expect(page.getByText("Send them first")).toBeHidden();
  await button(page, "Delete").click();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  expect((await plant.supervisor.get("/reports")).items).toHaveLength(1);
  const kept = [await page.evaluate(() => ({ ...localStorage })), await durableEntries(page)];
  expect(JSON.stringify(kept)).not.toContain(plant.employee.user.id);
});
