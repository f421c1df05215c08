import sharp from "sharp";

/* A process of its own that draws uploads anew, one a message. See image.js for why. */

const THUMBNAIL_SIDE = 240;
const MOST_DECODER_BYTES = 90 * 1024 * 1024;
// Measured: shrinking holds about this many rows of the original.
const ROWS_HELD = 1500;

sharp.cache(false);
sharp.concurrency(1);

/** About how much memory decoding takes. Most pictures stream by rows; the others are held whole. */
function decoderBytes(header, bytes) {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = header;
  if (format === "webp") return bytes.includes("VP8L") || channels === 4 ? width * height * 4 : 0;
  if (format === "jpeg") {
    return isProgressive ? width * height * channels * (chromaSubsampling === "4:2:0" ? 1 : 2) : 0;
  }
  const rows = Math.min(3 * height, ROWS_HELD) + (isProgressive ? height : 0);
  return rows * width * channels * (depth === "ushort" ? 2 : 1);
}

async function redraw(bytes, { pixels, side, quality }) {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (header.width * header.height > pixels) return { refused: "too_many_pixels" };
  if (decoderBytes(header, bytes) > MOST_DECODER_BYTES) return { refused: "too_heavy" };

  // Some cameras write harmless flaws, which the default of "warning" would refuse.
  const { data: full, info } = await sharp(bytes, { failOn: "error", autoOrient: true })
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
  return { image: { width: info.width, height: info.height, thumbnail, full } };
}

async function readUpload(length) {
  const bytes = Buffer.alloc(length);
  let filled = 0;
  for await (const chunk of process.stdin.iterator({ destroyOnReturn: false })) {
    filled += chunk.copy(bytes, filled);
    if (filled === length) break;
  }
  return bytes;
}

process.on("disconnect", () => process.exit());
process.on("message", async ({ length, limits }) => {
  const bytes = await readUpload(length);
  const outcome = await redraw(bytes, limits).catch(() => ({ refused: "not_an_image" }));
  // Little is made here but buffers, which V8 would leave lying for dozens of photos.
  process.send(outcome, () => globalThis.gc());
});
// A signal to the whole group must let the server finish its uploads. This ends when it does.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
