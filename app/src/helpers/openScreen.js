import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

/** Navigates from outside any screen, such as from a tapped notification. */
export function openScreen(name, params) {
  if (navigationRef.isReady()) navigationRef.navigate(name, params);
}
