import { useAreas } from "../../areas";
import { useTemplates } from "../../forms";
import { useOwnReportsAhead } from "../../reports";

/** Loads what reporting offline needs, whichever screens are opened while there is a connection. */
export function OfflineSupplies() {
  useTemplates();
  useAreas();
  useOwnReportsAhead();
  return null;
}
