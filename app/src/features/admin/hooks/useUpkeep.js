import { useQuery } from "@tanstack/react-query";
import { fetchUpkeep } from "../api/upkeep";

// Mail and backups fail in the background, some seconds after the step that asked for them.
const ASK_EVERY_MS = 10_000;

/** How the server's disk, backups and mail stand; undefined until it is known. */
export const useUpkeep = () =>
  useQuery({
    queryKey: ["upkeep"],
    queryFn: fetchUpkeep,
    refetchInterval: ASK_EVERY_MS,
    meta: { persist: false },
  }).data;
