import { useMutation, useQueryClient } from "@tanstack/react-query";

const AFFECTED = ["actions", "reports", "training", "analytics"];

/**
 * A step on an action or a course, whose reply is kept under `keyOf(id)`. After a refusal
 * everything is read afresh too, since somebody else probably got there first.
 */
export function useFollowUpStep(send, keyOf) {
  const client = useQueryClient();
  const reload = () => AFFECTED.forEach((name) => client.invalidateQueries({ queryKey: [name] }));
  const { mutateAsync } = useMutation({
    mutationFn: send,
    onSuccess(saved) {
      client.setQueryData(keyOf(saved.id), saved);
      reload();
    },
    onError: (error) => error.kind === "refused" && reload(),
  });
  return mutateAsync;
}
