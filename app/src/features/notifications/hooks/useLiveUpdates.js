import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { catchUp, catchUpOnAll, catchUpOnFailed } from "../../../api/catchUp";
import { holdReads, takeResourcesRead } from "../../../api/firstReads";
import { openLive } from "../../../api/live";
import { useLiveEvent } from "../../../hooks/useLiveEvent";
import { useOnline } from "../../../hooks/useOnline";
import { useSession } from "../../../hooks/useSession";

const CHECK_EVERY_MS = 60_000;

/**
 * Signals are missed while there is no connection, so each new one reloads everything. The first
 * reloads only what was read before it, since the saved copy is asked for again in any case.
 */
function useCatchingUpOnConnect(client) {
  const connectedBefore = useRef(false);
  const releaseReads = useRef(null);
  useEffect(() => {
    // Not `me`, which a first visit may have read already.
    const hasSavedCopy = Boolean(client.getQueryData(["templates"]));
    if (hasSavedCopy && onlineManager.isOnline()) releaseReads.current = holdReads();
    return () => releaseReads.current?.();
  }, [client]);
  useLiveEvent("notConnected", () => releaseReads.current?.());
  useLiveEvent("connected", () => {
    if (connectedBefore.current) catchUpOnAll(client);
    else catchUp(client, takeResourcesRead());
    connectedBefore.current = true;
    releaseReads.current?.();
  });
}

/**
 * Holds the live connection while online, and reloads whatever it says has changed. Where it cannot
 * be had, as behind a proxy that passes no WebSocket, the screens reload on a timer instead.
 */
export function useLiveUpdates() {
  const client = useQueryClient();
  const { server } = useSession();
  const online = useOnline();
  useLiveEvent("changed", (signal) => catchUp(client, [signal]));
  useCatchingUpOnConnect(client);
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
