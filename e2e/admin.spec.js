import { startMailServer } from "../server/test/mail/smtp.js";
import { button, field } from "./support/find.js";
import { expect, expectAccessible, test } from "./support/test.js";

const card = (page, name) => page.getByRole("button", { name: new RegExp(name) });

const testWithMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from the pattern
  async mail({}, use) {
    const mail = await startMailServer();
    await use(mail);
    await mail.stop();
  },
  serverOptions: ({ mail }, use) => use({ smtpUrl: mail.url }),
});

testWithMail(
  "an admin invites a supervisor for an area, resends the invitation and withdraws it",
  async ({ page, server, mail, plant, signIn }) => {
    async function mailsToNora() {
      await server.runJobs();
      return mail.inbox
        .filter(({ to }) => to === "nora@north.example")
        .map(({ subject }) => subject);
    }
    await signIn(plant.admin, "admin/users");
    await button(page, "Invite people").click();
    await field(page, "Email").fill(plant.employee.email);
    await field(page, "Name").fill("Nora Nueva");
    await button(page, "Role: Employee").click();
    await page.getByRole("radio", { name: /^Supervisor/ }).click();
    await button(page, "Work areas: None").click();
    await page.getByRole("checkbox", { name: "Workshop" }).click();
    await expectAccessible(page);
    await button(page, "Done").click();
    await button(page, "Invite").click();
    await expect(page.getByText("already has an account")).toBeVisible();
    await expectAccessible(page);

    await field(page, "Email").fill("Nora@North.example ");
    await button(page, "Invite").click();
    await page.getByRole("tab", { name: "Invited" }).click();
    await expect(card(page, "Nora Nueva nora@north.example · Workshop Supervisor")).toBeVisible();
    await expect(card(page, "Elena")).toBeHidden();
    await expectAccessible(page);

    const [invitation] = await mailsToNora();
    expect(invitation).toContain("Plant North invites you");
    await card(page, "Nora").click();
    await button(page, "Resend invitation").click();
    await expect(page.getByText("A new invitation to Nora Nueva is on its way")).toBeVisible();
    expect(await mailsToNora()).toEqual([invitation, invitation]);

    await card(page, "Nora").click();
    await button(page, "Withdraw invitation").click();
    await button(page, "Withdraw").click();
    await expect(page.getByText("Nobody is in this list.")).toBeVisible();
  },
);

test("pasted addresses are invited, and the bad ones stay in the field with their reasons", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin/invite");
  await page.getByRole("tab", { name: "Many at once" }).click();
  await field(page, "Email addresses").fill(
    `Ana Ruiz <ana@north.example>; luis@north.example\n\nno address here\n${plant.manager.email}`,
  );
  await button(page, "Invite").click();
  await expect(page.getByText("Invited: 2. Not invited: 2.")).toBeVisible();
  await expect(field(page, "Email addresses")).toHaveValue(
    `no address here\n${plant.manager.email}`,
  );
  await expectAccessible(page);
  const { items } = await plant.admin.get("/users?invited=true");
  expect(items.map(({ displayName, email }) => `${displayName} ${email}`)).toEqual([
    "Ana Ruiz ana@north.example",
    "luis luis@north.example",
  ]);
  await button(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Users" })).toBeVisible();
});

test("a user is found, promoted, deactivated and reactivated", async ({ page, plant, signIn }) => {
  await signIn(plant.admin, "admin/users");
  await field(page, "Search people").fill("carlos");
  await expect(page.getByText("1 shown")).toBeVisible();
  await card(page, "Carlos").click();
  await expectAccessible(page);
  await button(page, "Role: Employee").click();
  await page.getByRole("radio", { name: /^Manager/ }).click();
  await button(page, "Save").click();

  await card(page, "Carlos.*Manager").click();
  await button(page, "Deactivate").click();
  await button(page.getByRole("dialog", { name: /^Deactivate/ }), "Deactivate").click();
  await card(page, "Carlos.*Deactivated").click();
  expect((await plant.colleague.send("GET", "/me")).status).toBe(403);
  await button(page, "Reactivate").click();
  await expect(card(page, "Carlos.*Manager$")).toBeVisible();
});

test("work areas are added, kept distinct and retired", async ({ page, plant, signIn }) => {
  await signIn(plant.admin, "admin/areas");
  await button(page, "Add a work area").click();
  await field(page, "Name").fill("warehouse");
  await button(page, "Save").click();
  await expect(page.getByText("already has this name")).toBeVisible();
  await field(page, "Name").fill("Loading dock");
  await field(page, "Name").press("Enter");

  await button(page, /^Loading dock/).click();
  await page.getByRole("switch", { name: /In use/ }).press("Space");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Retired" })).toBeVisible();
  await expectAccessible(page);
});

test("the emergency contact keeps its text through a failed save and a slip of Back", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin");
  await card(page, "Say what to do in an emergency").click();
  await field(page, "Emergency instruction").fill("Leave by the north gate.");
  await field(page, "Emergency number").fill("call Ana");
  await button(page, "Save").click();
  await expect(page.getByText("Enter only the number to dial")).toBeVisible();
  await field(page, "Emergency number").fill("123");
  await expect(button(page, "Country: Colombia")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();

  await context.setOffline(true);
  await expect(page.getByText("Offline. Saving needs a connection")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByText("This needs a connection.")).toBeVisible();
  await context.setOffline(false);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Get started · 3 of 4 done" })).toBeVisible();
  expect((await plant.employee.get("/me")).org).toMatchObject({
    emergencyInstruction: "Leave by the north gate.",
    emergencyPhone: "123",
  });
});

test("a list that fails to load says so, and loads on Try again", async ({
  page,
  plant,
  signIn,
}) => {
  const users = (url) => url.pathname === "/users";
  await page.route(users, (route) => route.fulfill({ status: 503 }));
  await signIn(plant.admin, "admin/users");
  await expect(page.getByText("Could not load this")).toBeVisible();
  await expectAccessible(page);
  await page.unroute(users);
  await button(page, "Try again").click();
  await expect(page.getByText("All 7 shown")).toBeVisible();
});
