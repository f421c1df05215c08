import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchResponseTimes, saveResponseTimes } from "../api/notifications";

const queryKey = ["responseTimes"];

export const useResponseTimes = () =>
  useQuery({ queryKey, queryFn: fetchResponseTimes, staleTime: 60_000 });

export function useSaveResponseTimes() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveResponseTimes,
    onSuccess: (saved) => client.setQueryData(queryKey, saved),
  });
}
