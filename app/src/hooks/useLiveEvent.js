import { useEffect, useEffectEvent } from "react";
import { onLiveEvent } from "../api/live";

/** Calls `handler(payload)` whenever the server sends this person an event of that name. */
export function useLiveEvent(name, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onLiveEvent(name, (payload) => handle(payload)), [name]);
}
