import { useMutation, useQuery } from "@tanstack/react-query";
import { useLinkingURL } from "expo-linking";
import { fetchPosterPlace, signInAsGuest } from "../api/signIn";
import { guestPosterIn } from "../lib/posterLink";

/** The `poster` whose link opened the app, if it has a key, with where it hangs and the way in. */
export function usePosterVisit() {
  const poster = guestPosterIn(useLinkingURL());
  const place = useQuery({
    queryKey: ["device", "posterPlace", poster],
    queryFn: () => fetchPosterPlace(poster),
    enabled: Boolean(poster),
    staleTime: Infinity,
    meta: { persist: false },
  });
  return { poster, place, entering: useMutation({ mutationFn: () => signInAsGuest(poster) }) };
}
