import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { openLive } from "../../../api/live";
import { useLiveEvent } from "../../../hooks/useLiveEvent";
import { useOnline } from "../../../hooks/useOnline";
import { useSession } from "../../../hooks/useSession";

// What can change in the moments without a connection, and matters at once.
const CAUGHT_UP = ["reports", "actions", "training", "notifications"];

/** Reloads a resource, once more if asked meanwhile: on a slow line no load is ever cut short. */
function createReloader(client) {
  const askedAgain = new Map();
  return async function reload(resource) {
    const running = askedAgain.has(resource);
    askedAgain.set(resource, true);
    if (running) return;
    const filter = { queryKey: [resource] };
    while (askedAgain.get(resource)) {
      // A load under way may have been answered before the change, so it is only waited for.
      await client.refetchQueries({ ...filter, fetchStatus: "fetching" }, { cancelRefetch: false });
      askedAgain.set(resource, false);
      await client.invalidateQueries(filter, { cancelRefetch: false });
    }
    askedAgain.delete(resource);
  };
}

/** Holds the live connection while online, and reloads whatever it says has changed. */
export function useLiveUpdates() {
  const client = useQueryClient();
  const { server } = useSession();
  const online = useOnline();
  const [reload] = useState(() => createReloader(client));
  useLiveEvent("changed", reload);
  useLiveEvent("connected", () => CAUGHT_UP.forEach(reload));
  useLiveEvent("dropped", () => client.invalidateQueries());
  useEffect(() => (online ? openLive(server) : undefined), [online, server]);
}
