import { File } from "expo-file-system";

/** The content of a file from the document picker, as an ArrayBuffer. */
export const readPickedFile = (asset) => new File(asset.uri).arrayBuffer();
