import { useLeftoverPhotos } from "../hooks/useLeftoverPhotos";
import { useSending } from "../hooks/useSending";

/** Shows nothing. It keeps sending for as long as a member is signed in. */
export function QueueSender() {
  useSending();
  useLeftoverPhotos();
  return null;
}
