import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchSchedules, saveSchedule } from "../../api/reminders";

export const useSchedules = () => useQuery({ queryKey: ["schedules"], queryFn: fetchSchedules });

/** Adds a schedule, or changes the one whose `id` is given. */
export function useSaveSchedule() {
  const client = useQueryClient();
  const refresh = (resource) => client.invalidateQueries({ queryKey: [resource] });
  return useMutation({
    mutationFn: saveSchedule,
    onSuccess: () => Promise.all([refresh("schedules"), refresh("reminders")]),
  });
}
