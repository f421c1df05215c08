import { useMemo } from "react";
import { isQueued } from "../lib/records";
import { useLocalReports } from "./useOutbox";

/** `{ templateId, submittedAt }` of each report that was submitted here and has yet to arrive. */
export function useSentLocally() {
  const { records } = useLocalReports();
  return useMemo(
    () =>
      records
        .filter(isQueued)
        .map(({ content, submittedAt }) => ({ templateId: content.template.id, submittedAt })),
    [records],
  );
}
