import { AccessibilityInfo } from "react-native";
import { errorText } from "../api/errors";

let showing = null;
let present = null;

function show(type, message, options) {
  AccessibilityInfo.announceForAccessibility(message);
  const shown = {
    type,
    text1: message,
    visibilityTime: type === "success" ? 3000 : 6000,
    onHide() {
      if (showing === shown) showing = null;
    },
    ...options,
  };
  showing = shown;
  present?.(shown);
}

/** Shows the latest toast again, unless its time is up. */
export function repeatToast() {
  if (showing) present(showing);
}

/** Toasts.js comes in a browser's second download. A toast from before then is shown now. */
export function presentToastsWith(presenter) {
  if (present) return;
  present = presenter;
  repeatToast();
}

export const toast = {
  success: (message) => show("success", message),
  info: (message, onPress) => show("info", message, { props: { onPress } }),
  /** Takes a text or an error. */
  error: (problem) => show("error", typeof problem === "string" ? problem : errorText(problem)),
};
