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
    sharp.concurrency(1);
    return sharp;
  }));

const MOST_DECODER_BYTES = 100 * 1024 * 1024;
// Measured: the shrinking holds about this many rows of the original.
const ROWS_HELD = 1500;

/** About how much memory decoding takes. Most pictures stream by rows; the others are held whole. */
function decoderBytes(
  { format, width, height, channels, depth, isProgressive, chromaSubsampling },
  bytes,
) {
  if (format === "webp") return bytes.includes("VP8L") || channels === 4 ? width * height * 4 : 0;
  if (format === "jpeg") {
    return isProgressive ? width * height * channels * (chromaSubsampling === "4:2:0" ? 1 : 2) : 0;
  }
  const rows = Math.min(3 * height, ROWS_HELD) + (isProgressive ? height : 0);
  return rows * width * channels * (depth === "ushort" ? 2 : 1);
}

async function redraw(bytes) {
  const sharp = await loadSharp();
  const refuse = () => Promise.reject(notAnImage());

  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  if (header.width * header.height > PHOTO_LIMITS.pixels) {
    const values = { megapixels: PHOTO_LIMITS.pixels / 1e6 };
    throw new Refusal(413, "photos:too_many_pixels", { values });
  }
  if (decoderBytes(header, bytes) > MOST_DECODER_BYTES) throw new Refusal(413, "photos:too_heavy");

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

let lastDrawing = Promise.resolve();

/**
 * An upload drawn anew as two upright JPEGs, which leaves all of its metadata behind. Pictures are
 * drawn one at a time: token checks and the web app's files need the same four threads.
 */
export async function prepareImage(bytes) {
  if (!Buffer.isBuffer(bytes) || !SIGNATURES.test(bytes.toString("hex", 0, 12))) throw notAnImage();
  const drawing = lastDrawing.then(() => redraw(bytes));
  lastDrawing = drawing.then(
    () => {},
    () => {},
  );
  return drawing;
}
