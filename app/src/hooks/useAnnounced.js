import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Goes with `aria-live`, which iOS ignores: there VoiceOver is told the message when it appears. */
export function useAnnounced(message) {
  useEffect(() => {
    if (!message || Platform.OS !== "ios") return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
