import { useMutation } from "@tanstack/react-query";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useFilterNames } from "../../analytics";
import { fetchPack } from "../api/pack";
import { printPack } from "../lib/printPack";

/** `mutate(period)` prints the pack of one site, or of the whole organisation. */
export function usePrintPack(siteId) {
  const { org } = useMe();
  const place = [org.name, useFilterNames({ siteId }).site].filter(Boolean).join(" · ");
  return useMutation({
    mutationFn: async (period) => printPack(await fetchPack({ period, siteId }), place),
    onError: (error) => toast.error(error),
  });
}
