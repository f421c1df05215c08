import { useMutation, useQuery } from "@tanstack/react-query";
import { useLinkingURL } from "expo-linking";
import { useEffect } from "react";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { signInAsGuest } from "../../account";
import { useOutbox } from "../../queue";
import { fetchPosterPlace, moveToPoster } from "../api/guests";
import { guestPosterIn } from "../lib/posterLink";

const ONCE = { staleTime: Infinity, meta: { persist: false } };

/** The `poster` whose link opened the app, if it has a key, with where it hangs and the way in. */
export function usePosterVisit() {
  const poster = guestPosterIn(useLinkingURL());
  const place = useQuery({
    ...ONCE,
    queryKey: ["device", "posterPlace", poster],
    queryFn: () => fetchPosterPlace(poster),
    enabled: Boolean(poster),
  });
  return { poster, place, entering: useMutation({ mutationFn: () => signInAsGuest(poster) }) };
}

/** A guest sends under the key that they scanned last, also what an older key was refused for. */
export function usePosterKey(key) {
  const { user } = useMe();
  const { retry } = useOutbox();
  const { error } = useQuery({
    ...ONCE,
    queryKey: ["device", "posterKey", key],
    async queryFn() {
      await moveToPoster(key);
      await retry();
      return key;
    },
    enabled: Boolean(user.guest && key),
    gcTime: 0,
  });
  useEffect(() => void (error?.kind === "refused" && toast.error(error)), [error]);
}
