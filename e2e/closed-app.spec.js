import { readFileSync } from "node:fs";
import { startMailServer } from "../server/test/mail/smtp.js";
import { march, MONDAY, withFridayCheck } from "../server/test/reminders/friday.js";
import {
  addPhoto,
  button,
  expectNothingStored,
  fillPlantForm,
  formPath,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { rung, watchNotifications } from "./support/ringing.js";
import { expect, expectAccessible, test } from "./support/test.js";

test.describe("the installed app", () => {
  test.use({ serviceWorkers: "allow", permissions: ["background-sync"] });

  test("a report queued offline arrives exactly once with no page open", async ({
    server,
    plant,
    page,
    context,
    signIn,
  }) => {
    // The line is cut at the server, so that it is cut for the service worker too.
    let line = "up";
    const arrivals = [];
    server.app.server.prependListener("request", (request, reply) => {
      if (line === "down") return request.socket.destroy();
      if (request.method !== "POST") return;
      arrivals.push(request.url);
      if (line === "losing replies" && request.url === "/reports") {
        reply.end = () => request.socket.destroy();
      }
    });

    await signIn(plant.employee, formPath(plant));
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await fillPlantForm(page, "Loose cable");
    await addPhoto(page);
    line = "down";
    await button(page, "Submit").click();
    await expect(shown(page, "Will send when online")).toBeVisible();
    const askedFor = () =>
      page.evaluate(async () => (await navigator.serviceWorker.ready).sync.getTags());
    await expect.poll(askedFor).toHaveLength(1);
    const [tag] = await askedFor();

    // DevTools stands in for the browser's own next try, which would come five minutes later.
    const blank = await context.newPage();
    await page.close();
    const devTools = await context.newCDPSession(blank);
    const registrationId = await new Promise((resolve) => {
      devTools.on("ServiceWorker.workerRegistrationUpdated", ({ registrations }) => {
        const found = registrations.find(({ scopeURL }) => scopeURL.endsWith("/app/"));
        if (found) resolve(found.registrationId);
      });
      devTools.send("ServiceWorker.enable");
    });
    await devTools.send("ServiceWorker.stopAllWorkers");
    const sync = { origin: server.url, registrationId, tag, lastChance: false };

    arrivals.length = 0;
    line = "losing replies";
    await devTools.send("ServiceWorker.dispatchSyncEvent", sync);
    await expect.poll(() => reportsOf(plant.employee)).toHaveLength(1);
    line = "up";
    await devTools.send("ServiceWorker.dispatchSyncEvent", sync);
    const [{ id }] = await reportsOf(plant.employee);
    const photos = async () => (await plant.employee.get(`/reports/${id}`)).photos;
    await expect.poll(photos).toHaveLength(1);
    expect(arrivals.filter((url) => url === "/reports").length).toBeGreaterThan(1);
    expect(arrivals).not.toContain("/auth/refresh");

    await blank.goto(`${server.url}/app/my-reports`);
    await expect(shown(blank, "Loose cable")).toHaveCount(1);
    await expectNothingStored(blank);
    expect(await reportsOf(plant.employee)).toHaveLength(1);
  });
});

test.describe("with notifications allowed", () => {
  test.use({ permissions: ["notifications"] });

  test("an open app rings for an urgent report, an assignment and a reply, and no more", async ({
    plant,
    page,
    signIn,
  }) => {
    const { employee, manager, supervisor } = plant;
    await plant.report(employee, { danger: true });
    await watchNotifications(page);
    const listening = page.waitForResponse(/\/notifications\?limit/);
    await signIn(supervisor);
    await listening;

    const { id } = await plant.report(employee);
    await plant.report(employee, { text: "Gas leak", severity: 5 });
    await expect.poll(() => rung(page)).toEqual(["Urgent report: look at it now"]);
    const action = { title: "Mop it", ownerId: supervisor.user.id, dueDate: "2099-01-01" };
    await manager.post(`/reports/${id}/actions`, action);
    await expect.poll(() => rung(page)).toHaveLength(2);
    await employee.post(`/reports/${id}/comments`, { text: "Still there" });
    await expect
      .poll(async () => (await rung(page)).slice(1))
      .toEqual(["You have a new action", "You have a new notification"]);

    await page.evaluate(() => window.rung[0].dispatchEvent(new Event("click")));
    await expect(shown(page, "Gas leak").first()).toBeVisible();
  });
});

test("Admin setup names the areas where nobody would hear of an urgent report", async ({
  plant,
  page,
  signIn,
}) => {
  await signIn(plant.admin, "admin");
  const gap = (level, areas) => shown(page, level).locator("..").getByText(areas, { exact: true });
  await expect(gap("Nobody would hear", "Warehouse, Workshop")).toBeVisible();
  await plant.supervisor.put(`/me/devices/${crypto.randomUUID()}?background=true`);
  await page.reload();
  await expect(gap("Nobody would hear", "Workshop")).toBeVisible();
  await expect(gap("Only a phone would ring", "Warehouse")).toBeVisible();
});

const withMail = test.extend({
  async mail({ browserName }, use) {
    const mail = await startMailServer();
    await use(mail);
    await mail.stop();
  },
  serverOptions: ({ mail }, use) => use({ smtpUrl: mail.url, at: MONDAY }),
});

withMail(
  "one tap turns the digest off, and Settings offers it again beside the calendar",
  async ({ mail, server, page, signIn }) => {
    const plant = await withFridayCheck(server);
    await plant.report(plant.employee);
    server.clock.set(march(2, "07:00"));
    await server.runJobs();
    await server.runJobs();
    const { text } = mail.inbox.findLast(({ to }) => to === plant.supervisor.email);
    await page.goto(text.match(/http\S+\/digest\/\S+/)[0], { waitUntil: "commit" });
    await expect(page.getByRole("heading", { name: "The morning digest is off" })).toBeVisible();
    await expectAccessible(page);

    await signIn(plant.supervisor, "settings");
    const digest = page.getByRole("switch", { name: /^Morning digest/ });
    await expect(digest).not.toBeChecked();
    await digest.click();
    await expect.poll(async () => (await plant.supervisor.get("/me")).digestEnabled).toBe(true);

    const downloading = page.waitForEvent("download");
    await button(page, /^Add to my calendar/).click();
    const file = readFileSync(await (await downloading).path(), "utf8");
    expect(file).toContain("DTSTART;TZID=America/Bogota:20270305T090000");
    await page.getByRole("switch", { name: /^Notifications/ }).click();
    await expect(button(page, /^Add to my calendar/)).toHaveCount(0);
    await expect(digest).toHaveCount(0);
  },
);
