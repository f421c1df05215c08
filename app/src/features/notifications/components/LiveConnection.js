import { useLiveUpdates } from "../hooks/useLiveUpdates";

export function LiveConnection() {
  useLiveUpdates();
  return null;
}
