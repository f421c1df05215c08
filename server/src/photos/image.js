import { PHOTO_LIMITS } from "@osr/domain/photos";
import { Refusal } from "../refusal.js";

const THUMBNAIL_SIDE = 240;
// JPEG, PNG and WebP. Checked first, so that no other decoder (SVG, TIFF, …) ever sees an upload.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

const notAnImage = () => new Refusal(422, "photos:not_an_image");

let loading;
/** sharp is loaded at the first photo, since it holds tens of megabytes. */
const loadSharp = () =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  }));

/** An upload drawn anew as two upright JPEGs, which leaves all of its metadata behind. */
export async function prepareImage(bytes) {
  if (!Buffer.isBuffer(bytes) || !SIGNATURES.test(bytes.toString("hex", 0, 12))) throw notAnImage();
  const sharp = await loadSharp();
  const refuse = () => Promise.reject(notAnImage());

  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  if (header.width * header.height > PHOTO_LIMITS.pixels) {
    const values = { megapixels: PHOTO_LIMITS.pixels / 1e6 };
    throw new Refusal(413, "photos:too_many_pixels", { values });
  }

  // Some cameras write harmless flaws, which the default of "warning" would refuse.
  const { data: full, info } = await sharp(bytes, { failOn: "error", autoOrient: true })
    .resize(PHOTO_LIMITS.side, PHOTO_LIMITS.side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: PHOTO_LIMITS.quality })
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
  return { width: info.width, height: info.height, thumbnail, full };
}
