import {
  addPhoto,
  button,
  expectCached,
  expectNothingStored,
  expectSent,
  fillPlantForm,
  formPath,
  reportsOf,
  shown,
  submitPlantForm,
} from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

/** Hands each POST /reports to `handle(route, nth)`. Returns a function that counts them. */
async function onSubmissions(page, handle) {
  let count = 0;
  await page.route(/\/reports$/, (route) => handle(route, ++count));
  return () => count;
}

/** The summary and the number of photos of each of a person's reports, the newest first. */
async function summariesAndPhotos(person) {
  const reports = await reportsOf(person);
  const details = await Promise.all(reports.map(({ id }) => person.get(`/reports/${id}`)));
  return details.map(({ summary, photos }) => [summary, photos.length]);
}

/** Moves the page's clock on, a timer at a time, until `read` gives `expected`. */
const runTimersUntil = (page, read, expected) =>
  expect
    .poll(() => page.clock.fastForward(10_000).then(read), { intervals: [250] })
    .toEqual(expected);

test.describe("with the form open", () => {
  test.beforeEach(({ plant, signIn }) => signIn(plant.employee, formPath(plant)));

  test("acceptance 3: submitted offline it waits, and on reconnecting it arrives once", async ({
    page,
    context,
    plant,
  }) => {
    await fillPlantForm(page);
    await context.setOffline(true);
    await button(page, "Submit").click();
    await expect(shown(page, "Will send when online")).toBeVisible();
    expect(await reportsOf(plant.employee)).toEqual([]);

    await context.setOffline(false);
    await expectSent(page);
    await expect(shown(page, /^Submitted$/).first()).toBeVisible();
    expect(await reportsOf(plant.employee)).toMatchObject([{ status: "submitted", severity: 4 }]);
    await expectNothingStored(page);
  });

  test("five fast taps on Submit make one report", async ({ page, plant }) => {
    await fillPlantForm(page);
    await button(page, "Submit").evaluate((submit) => {
      for (let tap = 0; tap < 5; tap++) submit.click();
    });
    await expectSent(page);
    await expectNothingStored(page);
    expect(await reportsOf(plant.employee)).toHaveLength(1);
  });

  test("a refused answer brings the report back as a draft with the error at its field", async ({
    page,
  }) => {
    await onSubmissions(page, (route, nth) => {
      const body = route.request().postDataJSON();
      if (nth === 1) body.answers[1].value = 9;
      return route.continue({ postData: body });
    });
    await submitPlantForm(page);
    await expect(shown(page, "This report was not accepted")).toBeVisible();
    await expect(page.getByRole("alert")).toHaveText(/Choose a severity from 1 to 5/);
    await expect(page.getByRole("textbox")).toHaveValue("Oil on the floor");
    await button(page, "Submit").click();
    await expectSent(page);
  });

  test("two tabs see one queue, and send each report and photo once", async ({
    page,
    context,
    plant,
  }) => {
    const other = await context.newPage();
    await other.goto(formPath(plant));
    await fillPlantForm(page, "From the first tab");
    await fillPlantForm(other, "From the second tab");
    await addPhoto(other, "Gallery");
    await context.setOffline(true);
    for (const tab of [page, other]) await button(tab, "Submit").click();
    await button(page, "Done").click();
    await expect(button(page, /2 reports are waiting/)).toBeVisible();

    await context.setOffline(false);
    await expectSent(other);
    await expectNothingStored(page);
    expect((await summariesAndPhotos(plant.employee)).sort()).toEqual([
      ["From the first tab", 0],
      ["From the second tab", 1],
    ]);
  });
});

test("acceptance 4: retried after two timeouts, frozen meanwhile, stored once", async ({
  page,
  plant,
  signIn,
}) => {
  // The browser's own timeout, but sooner.
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body?.includes?.("templateVersion")) this.timeout = 2000;
      send.call(this, body);
    };
  });
  await signIn(plant.employee, formPath(plant));
  const posts = await onSubmissions(page, (route, nth) =>
    nth > 2 ? route.continue() : route.fetch(),
  );
  await submitPlantForm(page);

  await expect(shown(page, "Trying again…")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  expect(await reportsOf(plant.employee)).toHaveLength(1);
  await expect.poll(posts, { timeout: 30_000 }).toBe(3);
  await expectSent(page);
  expect(await reportsOf(plant.employee)).toHaveLength(1);
});

test("after five server errors a report shows Retry, and also goes by itself", async ({
  page,
  plant,
  signIn,
}) => {
  await page.clock.install();
  await signIn(plant.employee, formPath(plant));
  let down = true;
  const posts = await onSubmissions(page, (route) =>
    down ? route.fulfill({ status: 502 }) : route.continue(),
  );
  await submitPlantForm(page);
  await runTimersUntil(page, posts, 4);
  await expect(button(page, "Retry")).toHaveCount(0);
  // The timers stop at the fifth try, since the app would go on to a sixth by itself.
  await runTimersUntil(page, posts, 5);
  await expect(button(page, "Retry")).toBeVisible();
  expect(posts()).toBe(5);

  await page.goto("home");
  await expect.poll(posts, "a try at the next start").toBeGreaterThan(5);
  await button(page, /1 report could not be sent/).click();
  await expect(button(page, /^Oil on the floor/)).toContainText("Could not be sent");
  await expectAccessible(page);
  const before = posts();
  await button(page, "Retry").click();
  await expect.poll(posts).toBeGreaterThan(before);
  await runTimersUntil(page, () => button(page, "Retry").count(), 1);

  down = false;
  await runTimersUntil(page, async () => (await reportsOf(plant.employee)).length, 1);
  await expect(button(page, /^Oil on the floor/)).toContainText("Submitted");
});

test("a report that failed by losing five replies sends its photo once the list shows it", async ({
  page,
  plant,
  signIn,
}) => {
  await page.clock.install();
  await signIn(plant.employee, formPath(plant));
  await page.route(/\/reports\?/, (route) => route.fulfill({ status: 503 }));
  await onSubmissions(page, (route) => route.fetch().then(() => route.fulfill({ status: 504 })));
  await addPhoto(page);
  await submitPlantForm(page);
  await runTimersUntil(page, () => button(page, "Retry").count(), 1);

  await page.unrouteAll({ behavior: "wait" });
  await onSubmissions(page, (route) => route.fulfill({ status: 504 }));
  await page.goto("my-reports");
  await expectNothingStored(page);
  const [{ id }] = await reportsOf(plant.employee);
  expect((await plant.employee.get(`/reports/${id}`)).photos).toHaveLength(1);
});

test("an action's photo outlives a reload, waits for Mark done, and goes once there is a signal", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  const report = await plant.report(plant.colleague);
  const { id } = await plant.supervisor.post(`/reports/${report.id}/actions`, {
    title: "Replace the seal",
    ownerId: plant.employee.user.id,
    dueDate: "2040-01-01",
  });
  const photosOnServer = async () => (await plant.supervisor.get(`/actions/${id}`)).photos.length;
  await signIn(plant.employee, `actions/${id}`);
  await addPhoto(page);
  await page.goto("home");
  await button(page, "1 photo is still to be sent").click();
  await expect(shown(page, "Photos go when you mark the action done")).toBeVisible();

  await page.goto(`actions/${id}`);
  await expect(button(page, "Photo 1 of 1")).toBeVisible();
  expect(await photosOnServer()).toBe(0);
  await context.setOffline(true);
  await button(page, "Mark done").click();
  await expect(shown(page, "Will send when online")).toBeVisible();
  await context.setOffline(false);
  await expectNothingStored(page);
  expect(await photosOnServer()).toBe(1);
});

test("when the server is back, the report goes with no tap", async ({ page, plant, signIn }) => {
  await page.clock.install();
  await signIn(plant.employee, formPath(plant));
  await fillPlantForm(page);
  await page.route("**", (route) => route.abort("connectionrefused"));
  await button(page, "Submit").click();
  await expect(shown(page, "Will send when online")).toBeVisible();

  await page.unrouteAll();
  await runTimersUntil(page, async () => (await reportsOf(plant.employee)).length, 1);
  await expectSent(page);
});

test.describe("installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("it starts offline three times, then everything is sent once", async ({
    page,
    context,
    plant,
    signIn,
  }) => {
    await plant.report(plant.admin, { text: "Loose handrail" });
    await signIn(plant.admin);
    await expectCached(page, "What did you see?", "Workshop", "Loose handrail", "events");
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);

    for (const start of [1, 2, 3]) {
      await page.goto("home");
      await button(page, "Report an unsafe condition").click();
      await fillPlantForm(page, `Spill ${start}`);
      await button(page, /^Work area/).click();
      await page.getByRole("radio", { name: "Workshop" }).click();
      await addPhoto(page);
      await button(page, "Submit").click();
      await expect(shown(page, "Will send when online")).toBeVisible();
    }
    await page.goto("admin/import");
    await expect(
      page.getByRole("heading", { name: /Import/ }).first(),
      "a screen that loads late",
    ).toBeVisible();
    await page.goto("my-reports");
    await expect(shown(page, "Will send when online")).toHaveCount(3);
    await button(page, /^Loose handrail/).click();
    await expect(page.getByRole("heading", { name: "Answers" })).toBeVisible();

    await context.setOffline(false);
    await expectNothingStored(page);
    expect(await summariesAndPhotos(plant.admin)).toEqual([
      ["Spill 3", 1],
      ["Spill 2", 1],
      ["Spill 1", 1],
      ["Loose handrail", 0],
    ]);
  });
});
