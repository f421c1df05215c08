import { useQuery } from "@tanstack/react-query";
import { fetchHealth, fetchSignInOptions } from "../api/signIn";

const UNTIL_KNOWN = { standIn: false, sendsMail: true };

/** Whether `server` is the stand-in, which keeps nothing and takes any address, and whether it mails. */
export function useServerFacts(server) {
  const { data } = useQuery({
    queryKey: ["health", server],
    queryFn: () => fetchHealth(server),
    enabled: Boolean(server),
    staleTime: Infinity,
    meta: { persist: false },
  });
  return data ?? UNTIL_KNOWN;
}

/** Asked afresh each time, since it changes when the server's first organisation is created. */
export function useAwaitsOperator(server) {
  const { data } = useQuery({
    queryKey: ["signInOptions", server],
    queryFn: () => fetchSignInOptions(server),
    enabled: Boolean(server),
    staleTime: 0,
    meta: { persist: false },
  });
  return data?.awaitsOperator ?? false;
}
