import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { catchUp, catchUpOnAll, catchUpOnFailed } from "../../../api/catchUp";
import { openLive } from "../../../api/live";
import { useLiveEvent } from "../../../hooks/useLiveEvent";
import { useOnline } from "../../../hooks/useOnline";
import { useSession } from "../../../hooks/useSession";

const CHECK_EVERY_MS = 60_000;

/**
 * Holds the live connection while online, and reloads whatever it says has changed. Where it cannot
 * be had, as behind a proxy that passes no WebSocket, the screens reload on a timer instead.
 */
export function useLiveUpdates() {
  const client = useQueryClient();
  const { server } = useSession();
  const online = useOnline();
  useLiveEvent("changed", (signal) => catchUp(client, [signal]));
  useLiveEvent("connected", () => catchUpOnAll(client));
  useLiveEvent("dropped", () => catchUpOnAll(client));
  useEffect(() => {
    if (!online) return undefined;
    const live = openLive(server);
    const check = () => (live.isConnected() ? catchUpOnFailed : catchUpOnAll)(client);
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => {
      clearInterval(timer);
      live.close();
    };
  }, [client, online, server]);
}
