import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { getDocumentAsync } from "expo-document-picker";
import { ApiError } from "../../../api/errors";
import { i18n } from "../../../locales/i18n";
import { readPickedFile } from "./readPickedFile";

/** The picked file as `{ name, bytes }`, or null if the user backs out. */
export async function pickFile(type = "*/*") {
  // Phones give CSV files all sorts of types, so the server is the one to judge.
  const { assets } = await getDocumentAsync({ type, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if (asset.size > IMPORT_LIMITS.megabytes * MEGABYTE) {
    throw new ApiError("refused", { reason: i18n.t("transfer:tooLarge", IMPORT_LIMITS) });
  }
  return { name: asset.name, bytes: await readPickedFile(asset) };
}
