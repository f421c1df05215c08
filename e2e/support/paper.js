import readCode from "jsqr";
import sharp from "sharp";

/** What a phone's camera would read from an element as it is drawn. */
export async function scan(element) {
  const picture = sharp(await element.screenshot()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return readCode(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Presses a print button, and opens what it sent to the printer as a page. */
export async function printed(page, name) {
  // The new page takes a moment to come, and an earlier one must not be taken for it.
  await page.evaluate(() => document.getElementById("print-frame")?.remove());
  await page.getByRole("button", { name }).click();
  const paper = await page.context().newPage();
  await paper.setContent(await page.locator("iframe").getAttribute("srcdoc"));
  return paper;
}
