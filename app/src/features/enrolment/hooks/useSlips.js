import { useMutation, useQuery } from "@tanstack/react-query";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useSession } from "../../../hooks/useSession";
import { useWrite } from "../../../hooks/useWrite";
import { useAreaNames } from "../../areas";
import { fetchRollOut, issueCode, makeSlips } from "../api/enrolment";
import { printSlips } from "../lib/printSlips";

export const useRollOut = () => useQuery({ queryKey: ["users", "rollOut"], queryFn: fetchRollOut });

export const useIssueCode = () => useWrite(issueCode);

/** Gives a function that prints a list of slips. */
export function useSlipPrinter() {
  const { server } = useSession();
  const { org } = useMe();
  const areaNames = useAreaNames();
  const placed = (slip) => ({ ...slip, place: areaNames(slip.areaIds).join(", ") });
  return (slips) => printSlips({ server, org }, slips.map(placed));
}

/** `mutate({ areaId })` prints for one area, and `mutate({})` for all. Repeating it does no harm. */
export function usePrintWaiting() {
  const print = useSlipPrinter();
  return useMutation({
    mutationFn: async ({ areaId }) => print(await makeSlips(areaId)),
    onError: toast.error,
  });
}
