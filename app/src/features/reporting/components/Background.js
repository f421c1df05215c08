import { useAreas } from "../../areas";
import { useTemplates } from "../../forms";
import { usePhotoCleanup, useSending } from "../../queue";
import { useOwnReportsAhead } from "../../reports";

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
