import { useQueryClient } from "@tanstack/react-query";
import { useWrite } from "../../../hooks/useWrite";

/** A `useWrite` on an action or a course, whose reply is kept under `keyOf(id)`. */
export function useFollowUpStep(send, keyOf, amend) {
  const client = useQueryClient();
  return useWrite(send, {
    changes: ["actions", "reports", "training"],
    amend,
    onSuccess: (saved) => client.setQueryData(keyOf(saved.id), saved),
  }).mutateAsync;
}
