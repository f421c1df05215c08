import {
  button,
  cameraPhoto,
  choosePhotos,
  fillPlantForm,
  reportsOf,
  shown,
  storedReports,
} from "./support/reporting.js";
import { countTaps, expect, expectAccessible, test } from "./support/test.js";

const addStarter = (plant, starter, language = "en") =>
  plant.admin.post("/templates/starters", { starter, language });
const radio = (page, name) => page.getByRole("radio", { name });
const sentHeading = (page) => page.getByRole("heading", { name: /#\d/ });

test("acceptance 2: a missing severity blocks the report with an error at its field", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee);
  await expectAccessible(page);
  await button(page, /^Unsafe condition/).click();
  await page.getByRole("textbox", { name: "What did you see?" }).fill("Oil on the floor");
  await button(page, "Submit").click();

  await expect(page.getByRole("alert")).toHaveText(/Choose a severity from 1 to 5/);
  await expect(radio(page, /^1 Slight/)).toBeFocused();
  await expectAccessible(page);
  expect(await reportsOf(plant.employee)).toEqual([]);

  await radio(page, /^4 Serious/).click();
  await expect(page.getByRole("alert")).toBeHidden();
  await expect(shown(page, "Serious: someone could need hospital care")).toBeVisible();
});

test("acceptance 12: a draft survives a reload and can be deleted; a sent report cannot", async ({
  page,
  plant,
  signIn,
}) => {
  const sent = await plant.report(plant.employee, { text: "Loose handrail" });
  await signIn(plant.employee, `report?templateId=${plant.form.id}`);
  await fillPlantForm(page, "Half a thought");
  await expect(page).toHaveURL(/clientId=/);
  await page.reload();
  await expect(page.getByRole("textbox")).toHaveValue("Half a thought");
  await button(page, "Save draft").click();

  await page.getByRole("tab", { name: "My reports" }).click();
  await expect(button(page, /^Half a thought/)).toContainText("Draft");
  await expect(button(page, /^Loose handrail/)).toContainText("Submitted");
  await expect(button(page, /^Delete/)).toHaveCount(1);
  await expectAccessible(page);
  await button(page, "Delete draft: Half a thought").click();
  await button(page.getByRole("dialog"), "Delete").click();

  await expect(button(page, /Half a thought/)).toHaveCount(0);
  expect(await storedReports(page)).toEqual([]);
  expect((await plant.employee.send("DELETE", `/reports/${sent.id}`)).status).toBe(404);
  expect(await reportsOf(plant.employee)).toHaveLength(1);
});

test("an unsafe condition takes five taps and one sentence from Home", async ({
  page,
  plant,
  signIn,
}) => {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await addStarter(plant, "unsafe_condition");
  await signIn(plant.employee);
  const taps = await countTaps(page);

  await button(page, "Report an unsafe condition").tap();
  await page.getByRole("textbox", { name: "What did you see?" }).tap();
  await page.keyboard.type("Oil is leaking onto the walkway by dock 2.");
  for (const control of [radio(page, /^4 Serious/), radio(page, /^No$/), button(page, "Submit")]) {
    await expect(control, "no scrolling is needed").toBeInViewport();
    await control.tap();
  }

  await expect(sentHeading(page)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(5);
  expect(await reportsOf(plant.employee)).toMatchObject([
    { summary: "Oil is leaking onto the walkway by dock 2.", severity: 4, areaName: "Warehouse" },
  ]);
});

const WORDS = {
  en: {
    locale: "en-US",
    camera: "Camera",
    submit: "Submit",
    no: "No",
    photo: "Photo 1 of 1",
    waiting: "Will send when online",
  },
  es: {
    locale: "es-CO",
    camera: "Cámara",
    submit: "Enviar",
    no: "No",
    photo: "Foto 1 de 1",
    waiting: "Se enviará cuando haya conexión",
  },
};

/** Answers every question that shows, follow-ups included, and gives the answers. */
async function answerAll(page, { questions }, plant, words) {
  const answers = [];
  for (const { id, kind, label, options, showIf } of questions) {
    const leadsHere = ({ questionId, value }) =>
      questionId === showIf.questionId && showIf.values.includes(value);
    if (showIf && !answers.some(leadsHere)) continue;
    const follower = questions.find((question) => question.showIf?.questionId === id);
    const [value, name] = {
      text: [`${label} ñandú 🦺`],
      yes_no: [false, words.no],
      severity: [3, "3 "],
      area: [plant.workshop.id, "Workshop"],
      choice: Array(2).fill(follower?.showIf.values[0] ?? options[1]),
    }[kind];
    if (kind === "area" || options.length > 4) await button(page, `${label}:`).click();
    if (kind === "text") await page.getByRole("textbox", { name: label }).fill(value);
    else await radio(page.getByRole("radiogroup", { name: label }), new RegExp(`^${name}`)).click();
    answers.push({ questionId: id, value });
  }
  return answers;
}

for (const [language, words] of Object.entries(WORDS)) {
  test.describe(() => {
    test.use({ locale: words.locale });
    for (const starter of ["unsafe_condition", "hazard", "training_need"]) {
      test(`${starter} in ${language}, filled in offline with a photo, arrives whole`, async ({
        page,
        context,
        plant,
        signIn,
      }) => {
        const template = await addStarter(plant, starter, language);
        await signIn(plant.employee);
        await button(page, template.description).click();
        await expect(button(page, words.submit)).toBeVisible();
        await context.setOffline(true);

        const answers = await answerAll(page, template, plant, words);
        await choosePhotos(page, words.camera, await cameraPhoto());
        await expect(button(page, words.photo)).toBeVisible();
        await button(page, words.submit).click();
        await expect(shown(page, words.waiting)).toBeVisible();
        await context.setOffline(false);

        await expect.poll(() => storedReports(page)).toEqual([]);
        const [{ id }, ...others] = await reportsOf(plant.employee);
        expect(others).toEqual([]);
        expect(await plant.otherSupervisor.get(`/reports/${id}`)).toMatchObject({
          category: starter,
          answers,
          photos: [{ width: 1200, height: 1600 }],
        });
      });
    }
  });
}

test("danger now shows the emergency instruction, and offline that nobody has been told", async ({
  page,
  context,
  plant,
  signIn,
}) => {
  await plant.admin.patch("/org", {
    emergencyInstruction: "Press the red button.",
    emergencyPhone: "601 555 0100",
  });
  await signIn(plant.employee, `report?templateId=${plant.form.id}`);
  await fillPlantForm(page);
  await radio(page, "Yes").click();
  await expect(shown(page, "Press the red button.")).toBeVisible();
  await expect(button(page, "Call 601 555 0100")).toBeVisible();
  await expect(shown(page, "nobody has been told yet")).toBeHidden();

  await context.setOffline(true);
  await expect(shown(page, "nobody has been told yet")).toBeVisible();
  await button(page, "Submit").click();
  await expect(shown(page, "Will send when online")).toBeVisible();
  await expect(shown(page, "nobody has been told yet")).toBeVisible();
  await expectAccessible(page);
});

test("a poster's area is set, a name can be hidden, and a hidden follow-up is not sent", async ({
  page,
  plant,
  signIn,
}) => {
  await addStarter(plant, "training_need");
  await signIn(plant.employee, `report?areaId=${plant.workshop.id}`);
  await button(page, /^Training need/).click();
  await expect(button(page, "Work area: Workshop")).toBeVisible();
  const chooseTopic = async (name) => {
    await button(page, /^What do you need training in/).click();
    await radio(page, name).click();
  };
  await chooseTopic("Another topic");
  await page.getByRole("textbox", { name: "Which topic?" }).fill("Knife handling");
  await chooseTopic(/^First aid/);
  await radio(page, "This month").click();
  await page.getByRole("switch", { name: /Hide my name/ }).click();
  await expect(shown(page, "nobody will see your name")).toBeVisible();
  await button(page, "Submit").click();

  await expect(sentHeading(page)).toBeVisible();
  const [{ id }] = await reportsOf(plant.employee);
  const report = await plant.otherSupervisor.get(`/reports/${id}`);
  expect(report).toMatchObject({ topic: "first_aid", author: { displayName: "Name hidden" } });
  expect(JSON.stringify(report)).not.toContain("Knife");
});

test("photos: five at most, no other files, full screen, removable, and seen by the supervisor", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await signIn(plant.employee, `report?templateId=${plant.form.id}`);
  await fillPlantForm(page);
  await choosePhotos(page, "Gallery", {
    name: "notes.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("text"),
  });
  await expect(shown(page, "That file could not be read as a photo")).toBeVisible();
  await choosePhotos(page, "Gallery", Array(6).fill(await cameraPhoto()));
  await expect(shown(page, "The limit is 5 photos")).toBeVisible();

  await button(page, "Photo 5 of 5").click();
  await expect(page.getByRole("img", { name: "Photo 5 of 5" })).toBeAttached();
  await expectAccessible(page);
  await button(page, "Remove photo").click();
  await button(page, "Submit").click();
  await expect(sentHeading(page)).toBeVisible();
  await expect.poll(() => storedReports(page)).toEqual([]);

  const [{ id }] = await reportsOf(plant.employee);
  const supervisor = await pageFor(plant.supervisor, `reports/${id}`);
  await button(supervisor, "Photo 4 of 4").click();
  await button(supervisor, "Next photo").click();
  await expect(supervisor.getByRole("img", { name: "Photo 1 of 4" })).toHaveJSProperty(
    "naturalHeight",
    1600,
  );
});

test("My reports filters by status, and Home counts the open ones", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.employee, "my-reports");
  await expect(shown(page, "You have not sent any reports.")).toBeVisible();
  await plant.report(plant.employee, { text: "Loose handrail" });
  const { id } = await plant.report(plant.employee, { text: "Cold coffee" });
  await plant.supervisor.post(`/reports/${id}/status`, { to: "rejected", note: "Not a hazard" });

  await page.goto("home");
  await button(page, "My open reports: 1").click();
  await expect(button(page, /^Loose handrail/)).toBeVisible();
  await expect(button(page, /^Cold coffee/)).toBeHidden();
  await button(page, "Filter by status").click();
  await radio(page, "Rejected").click();
  await expect(button(page, /^Cold coffee/)).toBeVisible();
  await expect(button(page, /^Loose handrail/)).toBeHidden();
});

test("with no forms, Home says whom to ask", async ({ page, plant, signIn }) => {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await signIn(plant.employee);
  await expect(shown(page, "No forms yet — ask your administrator.")).toBeVisible();
});
