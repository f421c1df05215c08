import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { toast } from "../../../components";
import { useSession } from "../../../hooks/useSession";
import { sendLeftReports, takePass } from "../lib/passes";
import { isShared, setShared } from "../lib/turn";

const RETRY_MS = 10_000;
const ON_DEVICE = { meta: { persist: false }, refetchIntervalInBackground: true };
const sharedQuery = { ...ON_DEVICE, queryKey: ["device", "shared"], queryFn: isShared };

export const useIsShared = () => useQuery(sharedQuery);

export function useSetShared() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: setShared,
    onSuccess: () => client.invalidateQueries(sharedQuery),
    onError: toast.error,
  }).mutate;
}

/** Takes a pass at the start of a turn, since the connection may be gone by its end. */
export function useSendingPass(enabled) {
  const session = useSession();
  useQuery({
    ...ON_DEVICE,
    queryKey: ["device", "sendingPass"],
    queryFn: () => takePass(session).then(() => true),
    enabled,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
}

/** Keeps sending what earlier users left on the device, and gives how many reports wait. */
export const useLeftReports = () =>
  useQuery({
    ...ON_DEVICE,
    queryKey: ["outbox", "left"],
    queryFn: sendLeftReports,
    refetchInterval: ({ state }) => state.data !== 0 && RETRY_MS,
  }).data ?? 0;
