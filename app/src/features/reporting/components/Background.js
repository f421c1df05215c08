import { useAreas } from "../../areas";
import { usePlans } from "../../board";
import { useNotice } from "../../consent";
import { useTemplates } from "../../forms";
import { useOwnReportsAhead } from "../../reports";

/** Loads what reporting offline needs, whichever screens are opened while there is a connection. */
export function OfflineSupplies() {
  const forms = useTemplates().data ?? [];
  useNotice({ enabled: forms.some(({ sensitive }) => sensitive) });
  useAreas();
  usePlans();
  useOwnReportsAhead();
  return null;
}
