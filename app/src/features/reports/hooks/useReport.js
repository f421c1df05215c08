import { stampOf } from "@osr/domain/live";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useForChosen } from "../../../hooks/useChoice";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import { addComment, fetchReport, fetchSimilar, fetchSimilarCount, sendStep } from "../api/reports";

const LOADED_AHEAD = 10;

export const reportKey = (id) => ["reports", "detail", id];

const reportQuery = (id) => ({ queryKey: reportKey(id), queryFn: () => fetchReport(id) });

export const useReport = (id) => useQuery(reportQuery(id));

/** Loads the first reports of a list in full, so that they open at once, and offline. */
export function useReportsAhead(reports) {
  const client = useQueryClient();
  // A change of stamp empties the cache.
  const stamp = stampOf(useMe());
  useEffect(() => {
    for (const { id } of reports?.slice(0, LOADED_AHEAD) ?? []) {
      if (!client.getQueryData(reportKey(id))) client.prefetchQuery(reportQuery(id));
    }
  }, [client, reports, stamp]);
}

export const useSimilarReports = (id) =>
  useQuery({ queryKey: ["reports", "similar", id], queryFn: () => fetchSimilar(id) });

/** Not under "reports": it costs the server two searches a card, so it follows at a slower pace. */
export const useSimilarCount = (id) =>
  useQuery({
    queryKey: ["similarCount", id],
    queryFn: ({ signal }) => fetchSimilarCount(id, signal),
    meta: { persist: false },
  }).data;

/** Takes the step of that name. After a refusal the report is read afresh. */
export function useReportStep(id, name) {
  const client = useQueryClient();
  return useWrite((body) => sendStep(id, name, body), {
    changes: ["reports"],
    // The reply to a second look is the new report.
    async onSuccess(report) {
      await client.cancelQueries({ queryKey: reportKey(report.id) });
      client.setQueryData(reportKey(report.id), report);
    },
  });
}

/** Takes a step on each chosen report, with the body that `bodyOf(report, input)` gives. */
export const useStepOnChosen = (choice, name, bodyOf) =>
  useForChosen(choice, (report, input) => sendStep(report.id, name, bodyOf(report, input)), [
    "reports",
  ]);

export function useAddComment(id) {
  const client = useQueryClient();
  return useWrite((body, clientId) => addComment(id, { ...body, clientId }), {
    // A comment cannot be edited, so other words after a lost reply are a second comment.
    amend: ({ input }) => addComment(id, input),
    onSuccess(added) {
      client.setQueryData(reportKey(id), (report) => ({
        ...report,
        comments: [...report.comments.filter((comment) => comment.id !== added.id), added],
      }));
    },
  });
}
