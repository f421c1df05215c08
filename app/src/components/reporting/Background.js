import { useAreas } from "../../hooks/admin/useAreas";
import { useTemplates } from "../../hooks/forms/useTemplates";
import { usePhotoCleanup } from "../../hooks/photos/usePhotoCleanup";
import { useOwnReportsAhead } from "../../hooks/reporting/useOwnReports";
import { useSending } from "../../hooks/reporting/useSending";

export function QueueSender() {
  useSending();
  usePhotoCleanup();
  return null;
}

/** Loads what reporting offline needs, whichever screens are opened while there is a connection. */
export function OfflineSupplies() {
  useTemplates();
  useAreas();
  useOwnReportsAhead();
  return null;
}
