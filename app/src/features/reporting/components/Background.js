import { useAreas } from "../../areas/hooks/useAreas";
import { useTemplates } from "../../forms/hooks/useTemplates";
import { usePhotoCleanup } from "../../queue/hooks/usePhotoCleanup";
import { useOwnReportsAhead } from "../../reports/hooks/useOwnReports";
import { useSending } from "../../queue/hooks/useSending";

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
