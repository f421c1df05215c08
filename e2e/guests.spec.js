import { addPoster } from "../server/test/guests/support.js";
import { doubleTextSize, expectLegible, SMALL_PHONE } from "./support/legible.js";
import { printed, scan } from "./support/paper.js";
import {
  addPhoto,
  addStarter,
  button,
  expectSent,
  fillPlantForm,
  formPath,
  radio,
  shown,
  submitPlantForm,
} from "./support/reporting.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";

const posterPath = (plant, key) => `${formPath(plant)}&areaId=${plant.warehouse.id}&poster=${key}`;

test("a guest gets from a printed poster to a sent report in six taps, and reads the reply", async ({
  page,
  plant,
  pageFor,
}) => {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await addStarter(plant, "unsafe_condition");
  await addStarter(plant, "hazard");
  const office = await pageFor(plant.admin, "admin/posters");
  await office.getByRole("switch", { name: /Guest reports/ }).click();
  await expect(shown(office, "Print it to open it to guests")).toHaveCount(2);
  const paper = await printed(office, "Print the poster for Warehouse");
  await expect(paper.getByText("No account is needed")).toBeVisible();
  await expect(shown(office, /^Open to guests/)).toHaveCount(1);

  const refused = [];
  page.on("response", (reply) => reply.status() === 403 && refused.push(reply.url()));
  await page.goto(await scan(paper.locator("svg")));
  await expect(shown(page, "Plant North · Warehouse")).toBeVisible();
  await expectAccessible(page);
  const taps = await countTaps(page);
  await button(page, "Report as a guest").click();
  await button(page, /^Unsafe condition/).click();
  await page.getByRole("textbox").first().click();
  await page.keyboard.type("Pallet blocks the fire exit");
  await radio(page, /^No$/).click();
  await radio(page, /^3 /).click();
  await button(page, "Submit").click();
  await expectSent(page);
  expect(await taps()).toBeLessThanOrEqual(6);

  const [report] = (await plant.supervisor.get("/reports")).items;
  expect(report).toMatchObject({ guest: true, areaName: "Warehouse" });
  await plant.supervisor.post(`/reports/${report.id}/comments`, { text: "Which exit?" });
  const fix = { title: "Move the pallet", ownerId: plant.colleague.user.id, dueDate: "2026-01-01" };
  await plant.supervisor.post(`/reports/${report.id}/actions`, fix);
  await expect(shown(page, "Which exit?")).toBeVisible();
  await expect(shown(page, /^Move the pallet$/)).toBeVisible();
  await expect(page.getByText(/Sara|Carlos|has left/)).toHaveCount(0);

  await page.goto("notifications");
  await expect(shown(page, "New comment")).toBeVisible();
  await page.goto("settings");
  await expect(shown(page, "You are here as a guest")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "My reports" }).click();
  await expect(shown(page, "Pallet blocks the fire exit").first()).toBeVisible();
  expect(refused).toEqual([]);

  await page.goto("home");
  await button(page, "Leave, or sign in").click();
  await page.getByRole("button", { name: "Leave", exact: true }).click();
  await expect(button(page, "Send code")).toBeVisible();
});

test("a withdrawn key holds a guest's report back until a newer poster is scanned", async ({
  page,
  plant,
  pageFor,
}) => {
  const oldPoster = posterPath(plant, await addPoster(plant));
  await page.goto(oldPoster);
  await button(page, "Report as a guest").click();
  await fillPlantForm(page);
  await addPhoto(page);
  await page.getByLabel("Your name (optional)").fill("Ana Ruiz");
  await page.getByLabel("Your company (optional)").fill("Acme");

  const office = await pageFor(plant.admin, "admin/posters");
  await button(office, "Withdraw the guest key for Warehouse").click();
  await office.getByRole("button", { name: "Withdraw", exact: true }).click();
  await expect(shown(office, "The key was withdrawn")).toBeVisible();
  await button(page, "Submit").click();
  await expect(shown(page, /This poster no longer takes reports from guests/)).toBeVisible();

  await page.goto(posterPath(plant, await addPoster(plant)));
  await expect.poll(() => photosInInbox(plant)).toEqual([["Ana Ruiz, Acme (guest)", 1]]);

  await page.goto("home");
  await button(page, "Leave, or sign in").click();
  await page.getByRole("switch", { name: /Erase my name/ }).click();
  await page.getByRole("button", { name: "Leave", exact: true }).click();
  await expect(shown(page, "Your name has been erased from your reports.")).toBeVisible();
  expect(await photosInInbox(plant)).toEqual([["Guest", 1]]);
  await page.goto(oldPoster);
  await expect(page.getByRole("alert")).toHaveText(/no longer takes reports/);
  await button(page, "I work here: sign in").click();
  await expect(button(page, "Send code")).toBeVisible();
});

/** The author's name and the number of photos of each report that the supervisor has. */
async function photosInInbox({ supervisor }) {
  const { items } = await supervisor.get("/reports");
  const reports = await Promise.all(items.map(({ id }) => supervisor.get(`/reports/${id}`)));
  return reports.map(({ author, photos }) => [author.displayName, photos.length]);
}

test.describe("in a phone's browser", () => {
  test.use({ userAgent: "Mozilla/5.0 (Linux; Android 13) Chrome/120.0 Mobile Safari/537.36" });

  test("a poster's page offers the native app, with or without a key", async ({
    page,
    plant,
    server,
  }) => {
    const keyless = `report?areaId=${plant.warehouse.id}`;
    for (const path of [keyless, posterPath(plant, await addPoster(plant))]) {
      await page.goto(path);
      await expect(page.getByRole("link", { name: "Have the app? Open it there" })).toHaveAttribute(
        "href",
        `osr://${path}&server=${encodeURIComponent(server.url)}`,
      );
    }
  });
});

test.describe("in Spanish at 200% text size", () => {
  test.use({ locale: "es-CO", hasTouch: false, colorScheme: "dark", viewport: SMALL_PHONE });

  test("a guest finds the way back from signing in, and tabs to the form's first box", async ({
    page,
    plant,
  }) => {
    await doubleTextSize(page);
    await page.goto(posterPath(plant, await addPoster(plant)));
    await expect(page).toHaveTitle("¿Vio algo inseguro?");
    await button(page, "Trabajo aquí: ingresar").press("Enter");
    await expect(page).toHaveTitle("Reportes SST");
    await expectLegible(page, "signing in");
    await button(page, "No tengo cuenta").press("Enter");
    await expect(page.getByRole("heading", { name: "¿Vio algo inseguro?" })).toBeFocused();
    await expectLegible(page, "the poster");
    await button(page, "Reportar como visitante").press("Enter");

    await expect(button(page, /^Enviar$/)).toBeVisible();
    await page.getByRole("switch", { name: /Solo para la gerencia/ }).press("Tab");
    const box = page.getByRole("textbox", { name: "What did you see?" });
    await expect(box).toBeFocused();
    await expect(box).toBeInViewport({ ratio: 1 });
    await expectLegible(page, "the form");
  });
});

test("a supervisor enters a paper card with a photo, and its author follows it", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await signIn(plant.supervisor, formPath(plant));
  await button(page, "Enter it for someone else").click();
  await radio(page, /Elena Employee/).click();
  await expect(shown(page, "For Elena Employee")).toBeVisible();
  await addPhoto(page);
  await submitPlantForm(page, "Ladder has a cracked rung");
  await expectSent(page);
  await expect.poll(() => photosInInbox(plant)).toEqual([["Elena Employee", 1]]);

  const phone = await pageFor(plant.employee, "notifications");
  await button(phone, /A report was entered for you/).click();
  await expect(phone.getByRole("list", { name: "Timeline" })).toContainText(
    /Entered on the author's behalf.*Sara Supervisor/,
  );
});

test("a shared tablet signs each person out, and still sends what they queued under their name", async ({
  page,
  plant,
  signIn,
  context,
}) => {
  async function signInOnTablet({ email }) {
    await page.getByLabel("Email").fill(email);
    await button(page, "Send code").click();
    await page.getByRole("textbox", { name: "Code" }).fill("000000");
    const pass = page.waitForResponse(/sending-pass/);
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await pass;
  }
  await page.clock.install();
  await signIn(plant.supervisor, "settings");
  await button(page, /^More options/).click();
  await page.getByRole("switch", { name: /Shared device/ }).click();
  await expect(page.getByRole("switch", { name: /Shared device/ })).toBeChecked();
  await page.clock.fastForward("02:01");
  await expect(shown(page, /This device is shared/)).toBeVisible();

  await signInOnTablet(plant.employee);
  await button(page, /^Unsafe condition/).click();
  await fillPlantForm(page, "Guard is missing");
  await addPhoto(page);
  // The report's own requests stay cut off, so that the next person can sign in meanwhile.
  await context.route("**/reports", (route) => route.abort());
  await button(page, "Submit").click();
  await expect(shown(page, "Signing you out for the next person")).toBeVisible();
  await page.clock.fastForward("00:16");
  await expect(shown(page, "1 report has not been sent in full yet")).toBeVisible();

  await page.reload();
  await signInOnTablet(plant.colleague);
  await expect(shown(page, "Signed in as Carlos Colleague")).toBeVisible();
  await expect(page.getByText("Guard is missing")).toHaveCount(0);
  await context.unroute("**/reports");
  await page.clock.fastForward("00:11");
  await expect.poll(() => photosInInbox(plant)).toEqual([["Elena Employee", 1]]);

  await page.clock.fastForward("01:00");
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, /^More options/).click();
  await expect(button(page, /^Privacy and my data/)).toBeVisible();
  await expect(page.getByRole("switch", { name: /Shared device/ })).toHaveCount(0);
  await page.clock.fastForward("01:00");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await page.clock.fastForward("01:01");
  await expect(shown(page, /This device is shared/)).toBeVisible();
});
