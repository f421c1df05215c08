import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useOutbox } from "../../queue";
import { moveToPoster } from "../api/guests";

/** A guest sends under the key that they scanned last, also what an older key was refused for. */
export function usePosterKey(key) {
  const { user } = useMe();
  const { retry } = useOutbox();
  const { error } = useQuery({
    queryKey: ["device", "posterKey", key],
    async queryFn() {
      await moveToPoster(key);
      await retry();
      return key;
    },
    enabled: Boolean(user.guest && key),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  useEffect(() => void (error?.kind === "refused" && toast.error(error)), [error]);
}
