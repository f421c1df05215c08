import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { addComment, fetchReport, fetchSimilar, sendStep } from "../api/reports";

const LOADED_AHEAD = 10;

export const reportKey = (id) => ["reports", "detail", id];

const reportQuery = (id) => ({ queryKey: reportKey(id), queryFn: () => fetchReport(id) });

export const useReport = (id) => useQuery(reportQuery(id));

/** Loads the first reports of a list in full, so that they open at once, and offline. */
export function useReportsAhead(reports) {
  const client = useQueryClient();
  useEffect(() => {
    for (const { id } of reports?.slice(0, LOADED_AHEAD) ?? []) {
      if (!client.getQueryData(reportKey(id))) client.prefetchQuery(reportQuery(id));
    }
  }, [client, reports]);
}

export const useSimilarReports = (id) =>
  useQuery({ queryKey: ["reports", "similar", id], queryFn: () => fetchSimilar(id) });

/** Not under "reports", or every live update would ask once for each card in view. */
export const useSimilarCount = (id) =>
  useQuery({
    queryKey: ["similarCount", id],
    queryFn: async () => (await fetchSimilar(id)).length,
    meta: { persist: false },
  }).data;

/** Takes the step of that name. After a refusal the report is read afresh. */
export function useReportStep(id, name) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => sendStep(id, name, body),
    async onSuccess(report) {
      await client.cancelQueries({ queryKey: reportKey(id) });
      client.setQueryData(reportKey(id), report);
      client.invalidateQueries({
        queryKey: ["reports"],
        predicate: ({ queryKey }) => String(queryKey) !== String(reportKey(id)),
      });
      client.invalidateQueries({ queryKey: ["analytics"] });
    },
    onError(error) {
      if (error.kind === "refused") client.invalidateQueries({ queryKey: ["reports"] });
    },
  });
}

export function useAddComment(id) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => addComment(id, body),
    onSuccess(added) {
      client.setQueryData(reportKey(id), (report) => ({
        ...report,
        comments: [...report.comments.filter((comment) => comment.id !== added.id), added],
      }));
    },
  });
}
