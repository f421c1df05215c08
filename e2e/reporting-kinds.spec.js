import {
  addPhoto,
  addStarter,
  button,
  expectNothingStored,
  radio,
  reportsOf,
  shown,
} from "./support/reporting.js";
import { expect, test } from "./support/test.js";

const WORDS = {
  en: {
    locale: "en-US",
    camera: "Camera",
    submit: "Submit",
    no: "No",
    waiting: "Will send when online",
  },
  es: {
    locale: "es-CO",
    camera: "Cámara",
    submit: "Enviar",
    no: "No",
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
    else {
      const choices = page.getByRole("radiogroup", { name: label });
      // The form scrolls to a follow-up, and a press during that move would miss.
      if (showIf) await expect(choices).toBeInViewport({ ratio: 1 });
      await radio(choices, new RegExp(`^${name}`)).click();
    }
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
        await addPhoto(page, words.camera);
        await button(page, words.submit).click();
        await expect(shown(page, words.waiting)).toBeVisible();
        await context.setOffline(false);

        await expectNothingStored(page);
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
