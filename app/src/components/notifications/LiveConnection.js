import { useLiveUpdates } from "../../hooks/notifications/useLiveUpdates";

export function LiveConnection() {
  useLiveUpdates();
  return null;
}
