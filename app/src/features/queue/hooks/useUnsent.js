import { useMutation } from "@tanstack/react-query";
import { isUnsent } from "../lib/records";
import { useLocalReports, useOutbox } from "./useOutbox";

/**
 * `count` is the reports that the server does not have in full, photos included. `sendNow` resolves
 * with how many are left. `erase` removes them and the drafts for good.
 */
export function useUnsent() {
  const { outbox, retry } = useOutbox();
  const { records } = useLocalReports();
  const countUnsent = (list) => list.filter(isUnsent).length;
  const sending = useMutation({
    mutationFn: () => retry().then(() => countUnsent(outbox.getState().records)),
  });
  return {
    count: countUnsent(records),
    sending: sending.isPending,
    sendNow: sending.mutateAsync,
    erase: outbox.erase,
  };
}
