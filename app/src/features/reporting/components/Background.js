import { useAreas } from "../../areas";
import { usePlans } from "../../board";
import { useNotice } from "../../consent";
import { useTemplates } from "../../forms";
import { useOwnReportsAhead } from "../../reports";
import { useFormsAhead } from "../hooks/useFormsAhead";

/** Shows nothing. On a first visit, its replies are on their way while the screens are drawn. */
export function FormsAhead() {
  useFormsAhead();
  return null;
}

/** Loads what reporting offline needs, whichever screens are opened while there is a connection. */
export function OfflineSupplies() {
  const forms = useTemplates().data ?? [];
  useNotice({ enabled: forms.some(({ sensitive }) => sensitive) });
  useAreas();
  usePlans();
  useOwnReportsAhead();
  return null;
}
