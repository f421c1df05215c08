import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { catchUp, catchUpOnAll } from "../api/catchUp";
import { withRetryKey } from "../api/client";
import { changesIn } from "../helpers/changes";
import { newId } from "../helpers/newId";

const ANSWERED = ["validation", "refused", "rateLimited", "unauthorized"];

const newAttempt = () => ({ key: newId(), unanswered: [] });

/**
 * A `useMutation` for a write to the server, which is safe to try again after a lost reply: every
 * try carries one key until it succeeds, so the server makes the write once and repeats its reply.
 *
 * `send(input, key)` must call the API before its first `await`; `key` can serve as a `clientId`.
 * `changes` names the resources to reload afterwards. If the input was changed after a try that the
 * server had saved, `amend({ id, changes, input })` can bring that record into line. Without it the
 * write fails with a message which says that only the first try was saved.
 */
export function useWrite(send, { changes = [], amend, onSuccess, onError } = {}) {
  const client = useQueryClient();
  const attempt = useRef(null);

  async function mutationFn(input) {
    const { key, unanswered } = (attempt.current ??= newAttempt());
    try {
      return await withRetryKey(key, () => send(input, key));
    } catch (error) {
      if (!ANSWERED.includes(error.kind)) unanswered.push(input);
      if (error.code !== "already_saved" || !amend) throw error;
      const earlier = { id: error.savedId, changes: changesIn(input, unanswered), input };
      // If the amendment is refused, the person is still told that only the first try was saved.
      return withRetryKey(`${key} amended`, () => amend(earlier)).catch((failure) => {
        throw failure.kind === "refused" ? error : failure;
      });
    }
  }

  return useMutation({
    mutationFn,
    async onSuccess(reply, input) {
      // A repeated reply describes the record as it was at the first try, so it may be out of date.
      const retried = attempt.current?.unanswered.length > 0;
      attempt.current = null;
      await onSuccess?.(reply, input);
      if (retried) catchUpOnAll(client);
      else catchUp(client, changes);
    },
    // Somebody else may have got there first, or the write may have been made after all.
    onError(error) {
      if (error.kind !== "validation") catchUp(client, changes);
      return onError?.(error);
    },
  });
}
