import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

/** Draws a view as a PNG, and opens the share sheet with it. */
export async function sharePicture(ref, name) {
  const uri = await captureRef(ref, { format: "png", result: "tmpfile" });
  // iOS gives a bare path.
  const file = uri.startsWith("file://") ? uri : `file://${uri}`;
  await shareAsync(file, { mimeType: "image/png", UTI: "public.png", dialogTitle: name });
}
