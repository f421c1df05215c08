import { saveFile } from "../../../helpers/saveFile";

// Sharp enough for a chat or a screen on the wall, whatever screen it is drawn on.
const WIDTH = 1080;

/** Draws a view as a PNG and shares it. A browser with no share sheet downloads it. */
export async function sharePicture({ current: view }, name) {
  // The library is as large as all the late screens together, so it is a download of its own.
  const { toBlob } = await import("html-to-image");
  const picture = await toBlob(view, { pixelRatio: WIDTH / view.offsetWidth });
  const file = new File([picture], `${name}.png`, { type: picture.type });
  const download = () => saveFile({ name: file.name, mimeType: file.type, data: file });
  if (!navigator.canShare?.({ files: [file] })) return download();
  // Safari refuses to share when the drawing has outlasted the tap.
  await navigator.share({ files: [file] }).catch(({ name }) => name !== "AbortError" && download());
}
