import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { deleteSchedule, fetchSchedules, saveSchedule } from "../api/schedules";

export const useSchedules = () => useQuery({ queryKey: ["schedules"], queryFn: fetchSchedules });

function useScheduleMutation(mutationFn) {
  const client = useQueryClient();
  const stale = ({ queryKey }) => ["schedules", "reminders"].includes(queryKey[0]);
  return useMutation({
    mutationFn,
    onSuccess: () => client.invalidateQueries({ predicate: stale }),
  });
}

/** Adds a schedule, or changes the one whose `id` is given. */
export const useSaveSchedule = () => useScheduleMutation(saveSchedule);
export const useDeleteSchedule = () => useScheduleMutation(deleteSchedule);
