import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { addComment, fetchReport, fetchSimilar, sendStep } from "../../api/reports";

export const reportKey = (id) => ["reports", "detail", id];

export const useReport = (id) =>
  useQuery({ queryKey: reportKey(id), queryFn: () => fetchReport(id) });

export const useSimilarReports = (id) =>
  useQuery({ queryKey: ["reports", "similar", id], queryFn: () => fetchSimilar(id) });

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
