import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands `data` (text or a Uint8Array) to the user: the share sheet on a phone, a download on the web. */
export async function saveFile({ name, mimeType, data }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(data);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
