import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener) => onlineManager.subscribe(listener);

/** False with no network, and also while the server does not answer. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
