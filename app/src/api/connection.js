import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

/*
 * "Online" means that the server can be reached. The device's word is the first guess, and each
 * request corrects it. react-query's onlineManager holds the result, and refetches when it turns true.
 */
const UNREACHABLE = ["offline", "notApi"];
const NOT_WORKING = [...UNREACHABLE, "timeout", "server"];

const waitingForServer = new Set();
let working = true;

/** Calls `listener` on reconnecting, and when the server answers after a time of not doing so. */
export function onServerBack(listener) {
  waitingForServer.add(listener);
  return () => void waitingForServer.delete(listener);
}

/** Records how a request ended. `kind` is that of its ApiError, or undefined for a success. */
export function noteOutcome(kind) {
  const wasWorking = working;
  working = !NOT_WORKING.includes(kind);
  if (working && !wasWorking) waitingForServer.forEach((listener) => listener());
  // A timeout does not say whether the server was reached.
  if (kind !== "timeout") onlineManager.setOnline(!UNREACHABLE.includes(kind));
}

export function watchConnection() {
  let last;
  // isInternetReachable is no guide: a plant's server may be on a network with no internet.
  function follow({ isConnected, type }) {
    // Android also reports each change of signal strength, which says nothing about the server.
    if (last && last.isConnected === isConnected && last.type === type) return;
    last = { isConnected, type };
    noteOutcome(isConnected === false ? "offline" : undefined);
  }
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
