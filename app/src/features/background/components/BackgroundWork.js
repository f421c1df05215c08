import { useBackgroundWork } from "../hooks/useBackgroundWork";

/** Shows nothing. It has the system carry on for the app once that is closed. */
export function BackgroundWork() {
  useBackgroundWork();
  return null;
}
