import { useQuery } from "@tanstack/react-query";
import { fetchUrgentReach } from "../api/urgentReach";

// Nothing signals that a phone has woken or that a mail has failed.
const ASK_EVERY_MS = 60_000;

export const useUrgentReach = () =>
  useQuery({ queryKey: ["urgentReach"], queryFn: fetchUrgentReach, refetchInterval: ASK_EVERY_MS })
    .data?.areas ?? [];
