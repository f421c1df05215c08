import sharp from "sharp";
import { expect } from "./test.js";

export const button = (page, name) => page.getByRole("button", { name });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const radio = (page, name) => page.getByRole("radio", { name });

export const addStarter = (plant, starter, language = "en") =>
  plant.admin.post("/templates/starters", { starter, language });

export const reportsOf = async (person) => (await person.get("/reports?mine=true")).items;

/** Answers the required questions of createPlant's form. */
export async function fillPlantForm(page, text = "Oil on the floor") {
  await page.getByRole("textbox", { name: "What did you see?" }).fill(text);
  await page.getByRole("radio", { name: /^4 Serious/ }).click();
}

export const formPath = (plant) => `report?templateId=${plant.form.id}`;

export async function submitPlantForm(page, text) {
  await fillPlantForm(page, text);
  await button(page, "Submit").click();
}

export const expectSent = (page) =>
  expect(page.getByRole("heading", { name: /^Report #\d/ })).toBeVisible();

export const expectNothingStored = (page) => expect.poll(() => storedReports(page)).toEqual([]);

/** Every `[key, text]` that the app keeps in IndexedDB. */
export const durableEntries = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("osr-storage"));
    const store = database.transaction("texts").objectStore("texts");
    const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
    database.close();
    return keys.map((key, index) => [key, texts[index]]);
  });

const storedReports = async (page) =>
  (await durableEntries(page))
    .filter(([key]) => key.includes(":report:"))
    .map(([, text]) => JSON.parse(text));

/** Waits until the device has what it needs to start offline. */
export const expectCached = (page, ...texts) =>
  expect
    .poll(async () => {
      const stored = await page.evaluate(() => JSON.stringify(localStorage));
      return texts.filter((text) => !stored.includes(text));
    })
    .toEqual([]);

/** As a phone held upright takes it: stored sideways, with a note to turn it and a location. */
export async function cameraPhoto(name = "photo.jpg") {
  const buffer = await sharp({
    create: { width: 3200, height: 2400, channels: 3, background: "teal" },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "4/1 36/1 0/1" } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: "image/jpeg", buffer };
}

export async function choosePhotos(page, source, files) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, source).click();
  await (await chooser).setFiles(files);
}

export async function addPhoto(page, source = "Camera") {
  await choosePhotos(page, source, await cameraPhoto());
  await expect(button(page, /^(Photo 1 of|Foto 1 de) 1/)).toBeVisible();
}

/**
 * Submits createPlant's form, in either language, while the server cannot be reached for reports.
 * Returns the clientId of the report, which stays in the queue for the rest of the test.
 */
export async function queuePlantReport(page, plant) {
  await page.route(/\/reports$/, (route) => route.abort());
  await page.goto(formPath(plant));
  await page.getByRole("textbox", { name: "What did you see?" }).fill("Oil on the floor");
  await radio(page, /^4 /).click();
  await button(page, /^(Submit|Enviar)$/).click();
  await expect(page).toHaveURL(/\/queued\//);
  return new URL(page.url()).pathname.split("/").at(-1);
}
