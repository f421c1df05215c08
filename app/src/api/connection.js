import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

/*
 * "Online" means that the server answers. The device's word is the first guess, and each request
 * corrects it. react-query's onlineManager holds the result, and refetches when it turns true.
 */
export const noteReachable = (reachable) => onlineManager.setOnline(reachable);

export function watchConnection() {
  // isInternetReachable is no guide: a plant's server may be on a network with no internet.
  const follow = ({ isConnected }) => noteReachable(isConnected !== false);
  getNetworkStateAsync().then(follow, () => {});
  const network = addNetworkStateListener(follow);
  const app = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    network.remove();
    app?.remove();
  };
}
