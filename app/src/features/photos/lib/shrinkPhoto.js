import { PHOTO_LIMITS } from "@osr/domain/photos";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** A picked image as a small upright JPEG with no metadata: the address of a temporary file. */
export async function shrinkPhoto({ uri }) {
  const { side, quality } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be zero, or those from before the photo was turned.
  const original = await context.renderAsync();
  const longest = original.width >= original.height ? "width" : "height";
  if (original[longest] > side) context.resize({ [longest]: side });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
  for (const resource of [original, image, context]) resource.release();
  discard(uri);
  return saved.uri;
}

/** The picker's copy of the photo still says where it was taken. */
function discard(uri) {
  try {
    new File(uri).delete();
  } catch {
    // It is in the cache, which the system clears in time.
  }
}
