import { useAreas } from "../../hooks/admin/useAreas";
import { useTemplates } from "../../hooks/forms/useTemplates";
import { useOwnReportsAhead } from "../../hooks/reporting/useOwnReports";
import { useSending } from "../../hooks/reporting/useSending";

export function QueueSender() {
  useSending();
  return null;
}

/** Loads what reporting offline needs, whichever screens are opened while there is a connection. */
export function OfflineSupplies() {
  useTemplates();
  useAreas();
  useOwnReportsAhead();
  return null;
}
