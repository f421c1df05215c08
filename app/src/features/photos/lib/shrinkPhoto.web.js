import { PHOTO_LIMITS } from "@osr/domain/photos";

/** Gives a Blob. expo-image-manipulator resamples in script here, which freezes a phone for seconds. */
export async function shrinkPhoto({ uri, file }) {
  URL.revokeObjectURL(uri);
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LIMITS.side / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.ceil(side * scale));
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", PHOTO_LIMITS.quality / 100));
}
