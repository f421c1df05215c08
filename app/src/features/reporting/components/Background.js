import { useAreas } from "../../areas";
import { usePlans } from "../../board";
import { useTemplates } from "../../forms";
import { useOwnReportsAhead } from "../../reports";

/** Loads what reporting offline needs, whichever screens are opened while there is a connection. */
export function OfflineSupplies() {
  useTemplates();
  useAreas();
  usePlans();
  useOwnReportsAhead();
  return null;
}
