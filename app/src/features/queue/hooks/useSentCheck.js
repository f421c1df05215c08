import { useQuery } from "@tanstack/react-query";
import { findSentCheck } from "../api/submissions";

export const sentCheckKey = (clientId) => ["checks", "receipt", clientId];

/** The server's receipt for a check that has left the device; null if it has no such check. */
export const useSentCheck = (clientId, { enabled }) =>
  useQuery({
    queryKey: sentCheckKey(clientId),
    queryFn: () => findSentCheck(clientId),
    enabled,
    meta: { persist: false },
  });
